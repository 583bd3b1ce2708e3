import type { Setting, SlotValue } from '../grammar/template';
import { present, runTogether, wordsIn } from '../grammar/words';
import { looksPlural } from './naming';
import type { Subject } from './subject';

/** A longer blend reads better in the list of details than inside a sentence. */
const LONGEST_WOVEN_MATERIAL = 32;

/** A longer name is a title, and heads the card instead. */
const MOST_WORDS_IN_NAME = 5;

/** "This red Coach genuine leather handbag" is a mouthful: the colour goes, then the material. */
const MOST_WORDS_BEFORE_NOUN = 3;

/** "A red and gold-tone handbag" reads badly, so these are never one of a pair. */
const finishes = ['gold', 'silver', 'clear'];

export const typed = (text: string | undefined): SlotValue => (text ? { typed: text } : undefined);

const wordCount = (...texts: (string | undefined)[]) => present(texts).join(' ').split(' ').length;

function colourPhrases({ colours, lexicon }: Subject, colourCount: number): Setting['phrases'] {
  const [first, second] = colours.map((colour) => lexicon.wording.colours[colour]);
  const hasFinish = colours.slice(0, 2).some((colour) => finishes.includes(colour));
  if (colourCount < 2 || colours.length < 2 || hasFinish) {
    return { colour: first?.[0] };
  }
  return { first: first[0], firstName: first[1], second: second[0], secondName: second[1] };
}

/** Whether the name can stand inside a sentence at all. */
const readsAsName = (name: string) =>
  name !== '' && wordCount(name) <= MOST_WORDS_IN_NAME && !/[,;:|!?()]| [-–] |\.$/.test(name);

/** Whether the language can put the name in place of "this mug", as in "the Luna necklace". */
function nameStandsAsNoun({ facts: { name }, lexicon, noun, nameSaysKind }: Subject): boolean {
  return (
    'named' in lexicon.grammar.phrases &&
    readsAsName(name) &&
    !/^(the|an?|our|my) /i.test(name) &&
    (!nameSaysKind || looksPlural(name) === noun.plural)
  );
}

function materialValues({ material, noun, lexicon, facts }: Subject, inSentence: boolean) {
  const { short = '' } = material;
  const crowds = inSentence && wordCount(facts.brand, short) > MOST_WORDS_BEFORE_NOUN;
  if (crowds || short.length > LONGEST_WOVEN_MATERIAL || noun.text.includes(short)) return {};
  const isBlend = /[%,]/.test(short) || short.includes(` ${lexicon.grammar.phrases.and} `);
  return isBlend ? { blend: short } : { material: short };
}

/** What a card says of the product once only: its name, brand, colour and material. */
export function firstMention(
  subject: Subject,
  mention: 'sentence' | 'phrase',
  colourCount: number,
): Pick<Setting, 'values' | 'phrases'> {
  const { facts, noun, nameSaysKind, colours, ownColour, quality, lexicon } = subject;
  const byName = mention === 'sentence' && nameStandsAsNoun(subject);
  const besideNoun = !nameSaysKind && readsAsName(facts.name);
  const brandInName = byName && runTogether(facts.name).includes(runTogether(facts.brand));
  const qualityInNoun = wordsIn(noun.text).includes(quality ?? '');
  const { material, blend } = materialValues(subject, mention === 'sentence');
  const withColour =
    mention === 'phrase' || wordCount(facts.brand, material, blend) < MOST_WORDS_BEFORE_NOUN;
  return {
    values: {
      brand: brandInName ? undefined : typed(facts.brand),
      name: byName || besideNoun ? typed(facts.name) : undefined,
      colour: withColour ? ownColour : undefined,
      colourName: colours.length > 0 ? lexicon.wording.colours[colours[0]][1] : ownColour,
      material,
      blend,
      ...(byName && nameSaysKind && { noun: undefined }),
    },
    phrases: {
      it: '{this}',
      them: '{thisObject}',
      quality: quality && !qualityInNoun ? `{${quality}}` : undefined,
      ...(withColour && colourPhrases(subject, colourCount)),
      ...(byName && { this: '{named}' }),
      ...((byName || !noun.countable) && { a: undefined }),
    },
  };
}
