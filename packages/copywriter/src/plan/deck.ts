import type { Card } from '#contract';

import { wordsIn } from '../grammar/words';
import type { Chance } from './chance';

/** A card has used a template when it holds this share of the template's longer words. */
const RECOGNISED = 0.75;

/** Shorter words change with agreement and contractions. */
const SHORTEST_TELLING_WORD = 4;

/** Shoppers compare descriptions side by side, and seldom posts. */
const DESCRIPTION_WEIGHT = 4;

/** How much use a shop's other products have already made of a template. */
export function wearIn(nearby: Card[]): (template: string) => number {
  const cards = nearby.map(({ type, text }) => ({
    words: new Set(wordsIn(text)),
    weight: type === 'description' ? DESCRIPTION_WEIGHT : 1,
  }));
  return (template) => {
    const own = wordsIn(template.replace(/\{\w+\}|\w*\[[^\]]*\]/g, ' ')).filter(
      (word) => word.length >= SHORTEST_TELLING_WORD,
    );
    const isIn = (words: Set<string>) =>
      own.filter((word) => words.has(word)).length >= RECOGNISED * own.length;
    return cards.reduce((wear, { words, weight }) => wear + (isIn(words) ? weight : 0), 0);
  };
}

/** Puts templates in one order for a whole set, so that each card can take what the others leave. */
export class Deck {
  private readonly orders = new Map<string, string[]>();

  constructor(
    private readonly chance: Chance,
    private readonly wearOf: (template: string) => number,
  ) {}

  /** The least worn first, and equals by chance. */
  deal(templates: string[]): string[] {
    if (templates.length < 2) return templates;
    const key = templates.join();
    const order =
      this.orders.get(key) ??
      this.chance
        .branch(key)
        .shuffle(templates)
        .map((template) => ({ template, wear: this.wearOf(template) }))
        .sort((a, b) => a.wear - b.wear)
        .map(({ template }) => template);
    this.orders.set(key, order);
    return order;
  }
}
