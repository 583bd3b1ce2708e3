import { withoutDenials } from '../check/claims';
import type { SortedFacts } from '../facts/sort-facts';
import type { Lexicon, Noun } from '../grammar/lexicon';
import { fill } from '../grammar/template';
import { present, runTogether, wholeWords, wordsIn } from '../grammar/words';
import { packs } from '../languages';

export type Quality = 'vintage' | 'handmade' | 'secondHand';

/** What the seller's facts say about the product that changes how it may be sold. */
export interface Circumstances {
  /** Buyers search by it, so it goes into titles and tags. */
  quality?: Quality;
  /** Nothing may be promised about using it. */
  broken: boolean;
  /** Its kind's sentences about work and evenings out would not hold. */
  forChildren: boolean;
}

const LONGEST_ADJECTIVE = 3;

/** "Handmade in Leeds" and "vintage, 1970s" count; "vintage style" and "handmade box" do not. */
function opensWith(clause: string, adjectives: string[], mayFollow: string[]): boolean {
  const words = wordsIn(clause);
  return words.slice(0, LONGEST_ADJECTIVE).some((_, index) => {
    const next = words.at(index + 1);
    return (
      adjectives.includes(runTogether(words.slice(0, index + 1).join(''))) &&
      (next === undefined || /^\d/.test(next) || mayFollow.includes(next))
    );
  });
}

export function circumstancesOf(facts: SortedFacts, noun: Noun, lexicon: Lexicon): Circumstances {
  const { name, size, condition, flawNotes, proseNotes, labelledNotes } = facts;
  // Sellers often type their facts in English, whatever the language of the cards.
  const languages = [lexicon, packs.en];
  const says = (words: 'usedWords' | 'brokenWords' | 'childWords', text: string) =>
    present(languages.map(({ wording }) => wording[words])).some((pattern) =>
      wholeWords(pattern).test(text),
    );
  const wear = [condition, ...flawNotes].join('\n');
  const notes = [...proseNotes, ...labelledNotes].join('\n');
  const clauses = `${wear}\n${notes}`.split(/[\n,.;!]/);
  const mayFollow = [...languages.flatMap(({ grammar }) => grammar.smallWords), noun.text];
  const isStated = (quality: Quality) => {
    const adjectives = languages.map(
      ({ grammar }) => fill(`{${quality}}`, { grammar, noun, values: {} }, 'asWritten')?.text,
    );
    return clauses.some((clause) =>
      opensWith(clause, present(adjectives).map(runTogether), mayFollow),
    );
  };
  // "Kids tee" counts, and "from a home without kids" does not.
  const openings = clauses.map((clause) => clause.trim().split(' ', 2).join(' '));
  const secondHand = says('usedWords', withoutDenials(wear)) ? 'secondHand' : undefined;
  return {
    quality: (['vintage', 'handmade'] as const).find(isStated) ?? secondHand,
    broken: says('brokenWords', `${wear}\n${notes}`),
    forChildren: says('childWords', [name, size, ...openings].join('\n')),
  };
}
