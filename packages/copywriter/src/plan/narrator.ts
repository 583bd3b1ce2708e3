import type { CopyRequest, Tone } from '#contract';

import type { Grammar, Voice } from '../grammar/pack';
import { type Casing, fill, type Setting, type SlotValue } from '../grammar/template';
import type { Chance } from './chance';
import type { Subject } from './subject';

/** A longer blend reads better in the list of details than inside a sentence. */
const LONGEST_WOVEN_MATERIAL = 32;

export const typed = (text: string | undefined): SlotValue => (text ? { typed: text } : undefined);

/** Writes the sentences of one card in order, and remembers what they have already said. */
export class Narrator {
  readonly voice: Voice;
  readonly uses: string[];
  private readonly grammar: Grammar;
  private readonly said = new Set<string>();

  constructor(
    readonly subject: Subject,
    readonly tone: Tone,
    readonly chance: Chance,
    private readonly asked: Pick<CopyRequest, 'steer' | 'avoid'>,
  ) {
    this.voice = subject.lexicon.voices[tone];
    const { grammar } = subject.lexicon;
    const informal = tone === 'luxurious' ? [] : (grammar.informal ?? []);
    this.grammar = { ...grammar, polish: [...grammar.polish, ...informal] };
    this.uses = chance.shuffle(subject.kind.uses);
  }

  get brief(): boolean {
    return this.asked.steer === 'shorter';
  }

  /** A first version makes the best choice; a later one makes any good one, so as to differ. */
  get rewriting(): boolean {
    return Boolean(this.asked.avoid?.length);
  }

  /** Whether a card may open with a line that is not about the product itself. */
  get setsScene(): boolean {
    return !this.brief && this.asked.steer !== 'plainer';
  }

  hasSaid(slot: string): boolean {
    return this.said.has(slot);
  }

  get hasSaidMaterial(): boolean {
    return this.said.has('material') || this.said.has('blend');
  }

  /** One of the templates that can be filled, as a sentence. */
  say(templates: string | string[], colourCount = 1): string | undefined {
    const setting = this.setting(this.said.has('noun'), colourCount);
    // Several shares would trip the sentence up, so they wait for the list of details.
    if (/%.*%/.test(this.subject.material ?? '')) setting.values.blend = undefined;
    const options = this.chance
      .shuffle([templates].flat())
      .flatMap((template) => fill(template, setting, 'sentence') ?? []);
    const unsaid = ['name', 'shop'].filter((slot) => !this.said.has(slot));
    const chosen =
      options.find(({ slots }) => unsaid.some((slot) => slots.has(slot))) ?? options.at(0);
    chosen?.slots.forEach((slot) => this.said.add(slot));
    return chosen?.text;
  }

  /** A title or search term, which stands alone whatever the card has said. */
  phrase(template: string, casing: Casing, values: Setting['values'] = {}): string | undefined {
    const setting = this.setting(false, 1);
    const phrases =
      'colour' in values ? { ...setting.phrases, colour: undefined } : setting.phrases;
    return fill(template, { ...setting, phrases, values: { ...setting.values, ...values } }, casing)
      ?.text;
  }

  /** In the order given, which is the best one, unless this is a rewrite. */
  varied<Item>(items: readonly Item[]): Item[] {
    return this.rewriting ? this.chance.shuffle(items) : [...items];
  }

  hook(): string | undefined {
    return this.say(this.subject.family.hooks[this.tone]);
  }

  /** What the product is for, or just the product where its uses are not known. */
  pitch(templates: string[], colourCount = 1): string | undefined {
    return (
      this.say(templates, colourCount) ??
      (this.said.has('noun') ? undefined : this.say(this.voice.intros, colourCount))
    );
  }

  colourAdvice(): string | undefined {
    const { colours, traits, lexicon } = this.subject;
    if (colours.length === 0 || !traits.setting) return undefined;
    const [, , worn, home] = lexicon.wording.colours[colours[0]];
    return this.say(traits.setting === 'worn' ? worn : home);
  }

  private colourPhrases(colourCount: number): Record<string, string | undefined> {
    const { colours, lexicon } = this.subject;
    const [first, second] = colours.map((colour) => lexicon.wording.colours[colour]);
    if (colourCount < 2 || colours.length < 2 || colours.slice(0, 2).includes('clear')) {
      return { colour: first?.[0] };
    }
    return {
      first: first[0],
      firstName: first[1],
      second: second[0],
      secondName: second[1],
    };
  }

  private setting(introduced: boolean, colourCount: number): Setting {
    const { lexicon, noun, facts, material = '', shop, nameSaysKind, colours } = this.subject;
    const [use, use2, use3] = this.uses;
    const woven = material.length <= LONGEST_WOVEN_MATERIAL && !noun.text.includes(material);
    const isBlend = /[\d,]/.test(material) || material.includes(` ${lexicon.grammar.phrases.and} `);
    const firstMention = {
      brand: typed(facts.brand),
      name: nameSaysKind ? undefined : typed(facts.name),
      ...(woven && { [isBlend ? 'blend' : 'material']: material }),
      colourName: colours.length > 0 ? lexicon.wording.colours[colours[0]][1] : undefined,
    };
    return {
      grammar: this.grammar,
      noun,
      values: {
        noun: noun.text,
        use,
        use2,
        use3,
        size: typed(facts.size),
        shop: this.said.has('shop') ? undefined : typed(shop),
        ...(introduced ? {} : firstMention),
      },
      phrases: {
        it: introduced ? '{pronoun}' : '{this}',
        them: introduced ? '{object}' : '{thisObject}',
        ...(introduced ? {} : this.colourPhrases(colourCount)),
        ...(introduced || !noun.countable ? { a: undefined } : {}),
      },
    };
  }
}
