import type { CopyRequest, Tone } from '#contract';

import { alternativesIn } from '../grammar/lexicon';
import type { Grammar, Voice } from '../grammar/pack';
import { type Casing, fill, type Setting } from '../grammar/template';
import { echoes, opensAlike, sharesWord, wordsIn } from '../grammar/words';
import type { Chance } from './chance';
import type { Deck } from './deck';
import { firstMention, typed } from './mention';
import type { Subject } from './subject';

/** A sentence that names one use takes it from the first few of the row. */
const MAIN_USES = 3;

export interface Draft {
  /** This card's own choices. */
  chance: Chance;
  deck: Deck;
}

export interface Saying {
  /** Cards that draw on the same templates take different places among them. */
  place?: number;
  colourCount?: number;
}

/** Writes the sentences of one card in order, and remembers what they have already said. */
export class Narrator {
  readonly voice: Voice;
  readonly chance: Chance;
  readonly deck: Deck;
  private readonly grammar: Grammar;
  private readonly shuffledUses: string[];
  private readonly said = new Set<string>();
  private written = '';
  private latest = '';

  constructor(
    readonly subject: Subject,
    readonly tone: Tone,
    { chance, deck }: Draft,
    private readonly asked: Pick<CopyRequest, 'steer' | 'avoid'>,
  ) {
    this.chance = chance;
    this.deck = deck;
    this.voice = subject.lexicon.voices[tone];
    const { grammar } = subject.lexicon;
    const informal = tone === 'luxurious' ? [] : (grammar.informal ?? []);
    this.grammar = { ...grammar, polish: [...grammar.polish, ...informal] };
    const { uses } = subject.kind;
    const main = chance.shuffle(uses.slice(0, MAIN_USES)).slice(0, 1);
    this.shuffledUses = [...main, ...chance.shuffle(uses.filter((use) => use !== main[0]))];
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
    return !this.brief && this.asked.steer !== 'plainer' && !this.subject.broken;
  }

  /** Those that the card has not touched on come first. */
  get uses(): string[] {
    const echoed = this.shuffledUses.filter((use) => sharesWord(use, this.written, this.grammar));
    return [...this.shuffledUses.filter((use) => !echoed.includes(use)), ...echoed];
  }

  hasSaid(slot: string): boolean {
    return this.said.has(slot);
  }

  /** Whether a sentence gave the material in full, shares included. */
  get hasSaidMaterial(): boolean {
    const { whole, short } = this.subject.material;
    return whole === short && (this.said.has('material') || this.said.has('blend'));
  }

  /** One of the templates that can be filled, as a sentence. */
  say(
    templates: string | string[] | undefined,
    { place = 0, colourCount = 1 }: Saying = {},
  ): string | undefined {
    const setting = this.setting(this.introduced ? undefined : 'sentence', colourCount);
    const options = this.deck
      .deal([templates ?? []].flat())
      .flatMap((template) => fill(template, setting, 'sentence') ?? []);
    const unsaid = ['name', 'shop'].filter((slot) => !this.said.has(slot));
    const adds = ({ slots }: (typeof options)[number]) =>
      Number(unsaid.some((slot) => slots.has(slot)));
    const ranked = options.sort((a, b) => adds(b) - adds(a));
    // The next template is another card's, so the stand-in is the one after it.
    const due = ranked.at(place % ranked.length);
    const chosen = due && opensAlike(due.text, this.latest) ? (ranked.at(place + 2) ?? due) : due;
    if (!chosen) return undefined;
    chosen.slots.forEach((slot) => this.said.add(slot));
    this.written += ` ${chosen.text}`;
    this.latest = chosen.text;
    return chosen.text;
  }

  /** Like `say`, for a sentence that the card can do without: none that echoes it is used. */
  add(templates: string | string[] | undefined): string | undefined {
    const { noun, colours, lexicon } = this.subject;
    const colourNames = colours.map((colour) => lexicon.wording.colours[colour][1]);
    const named = wordsIn([noun.text, ...colourNames].join(' '));
    const isFresh = (template: string) =>
      !opensAlike(template, this.latest) &&
      echoes(template, this.written).every((word) => named.includes(word));
    return this.say([templates ?? []].flat().filter(isFresh));
  }

  /** A title or search term, which stands alone whatever the card has said. */
  phrase(template: string, casing: Casing, values: Setting['values'] = {}): string | undefined {
    const setting = this.setting('phrase', 1);
    const withheld = Object.fromEntries(Object.keys(values).map((slot) => [slot, undefined]));
    const phrases = { ...setting.phrases, ...withheld };
    return fill(template, { ...setting, phrases, values: { ...setting.values, ...values } }, casing)
      ?.text;
  }

  /** In the order given, which is the best one, unless this is a rewrite. */
  varied<Item>(items: readonly Item[]): Item[] {
    return this.rewriting ? this.chance.shuffle(items) : [...items];
  }

  hook(place = 0): string | undefined {
    return this.say(this.deck.deal(this.subject.family.hooks[this.tone])[place]);
  }

  /** What the product is for, or just the product where its uses are not known. */
  pitch(templates: string[], saying: Saying = {}): string | undefined {
    return (
      this.say(templates, saying) ??
      (this.introduced ? undefined : this.say(this.voice.intros, saying))
    );
  }

  colourAdvice(place = 0): string | undefined {
    const { colours, traits, lexicon } = this.subject;
    // What goes with white says little of a dress that is white, pink and red.
    if (colours.length !== 1 || !traits.setting) return undefined;
    const [, , worn, home] = lexicon.wording.colours[colours[0]];
    return this.add(this.deck.deal(alternativesIn(traits.setting === 'worn' ? worn : home))[place]);
  }

  private get introduced(): boolean {
    return this.said.has('noun') || this.said.has('name');
  }

  private setting(mention: 'sentence' | 'phrase' | undefined, colourCount: number): Setting {
    const { noun, facts, shop } = this.subject;
    const [use, use2, use3] = this.uses;
    const first = mention && firstMention(this.subject, mention, colourCount);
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
        ...first?.values,
      },
      phrases: first?.phrases ?? { it: '{pronoun}', them: '{object}', a: undefined },
    };
  }
}
