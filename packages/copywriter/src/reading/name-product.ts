import type { Reading } from '#contract';

import type { Fit } from './meanings';
import { vocabulary, type Entry } from './vocabulary';

export type Naming = Pick<Reading, 'product' | 'category' | 'alternatives'>;

/** A product, with the belief in each of its names. */
interface Candidate extends Pick<Entry, 'product' | 'category'> {
  belief: number;
}

/** Log-odds for each unit of fit. At the model's own 117, a kind's synonyms would add little. */
const SHARPNESS = 70;
const ALTERNATIVES = 4;
/** As shares of the best belief: enough to be offered, and enough for a wider name to be used. */
const WORTH_OFFERING = 0.03;
const WIDER_SHARE = 0.35;

/** Narrower kinds whose names do not end in the wider one's. */
const widerKinds: Record<string, string> = {
  'running shoes': 'sneakers',
  'high-tops': 'sneakers',
  'football boots': 'sneakers',
  'crop top': 't-shirt',
  'teddy bear': 'soft toy',
  cologne: 'perfume',
  armchair: 'chair',
  succulent: 'plant',
  // A pot with a plant in it is sold as the plant.
  'plant pot': 'plant',
};
/** True of too much to be worth saying, while any narrower kind fits better. */
const tooWide = new Set(['bag', 'shoes', 'top', 'toy', 'ball']);

/** An instant camera is a camera, and an armchair is a chair. */
function isWider({ product: wide }: Candidate, { product: narrow }: Candidate): boolean {
  return widerKinds[narrow] === wide || (narrow.endsWith(` ${wide}`) && !tooWide.has(wide));
}

/** The likeliest first. */
function candidatesFor(fit: Fit): Candidate[] {
  const byProduct = new Map<string, Candidate>();
  for (const { name, product, category, weight } of vocabulary) {
    const candidate = byProduct.get(product) ?? { product, category, belief: 0 };
    candidate.belief += weight * Math.exp(SHARPNESS * fit(name));
    byProduct.set(product, candidate);
  }
  return [...byProduct.values()].sort((a, b) => b.belief - a.belief);
}

/** The name that fits best. Torn between a narrower and a wider one, it takes the one true of both. */
export function nameProduct(fit: Fit): Naming {
  const all = candidatesFor(fit);
  const [best] = all;
  const likely = all.filter(({ belief }) => belief >= WORTH_OFFERING * best.belief);
  const winner =
    likely.find((other) => other.belief >= WIDER_SHARE * best.belief && isWider(other, best)) ??
    best;
  return {
    product: winner.product,
    category: winner.category,
    alternatives: likely
      .filter((other) => other !== winner)
      .slice(0, ALTERNATIVES)
      .map(({ product }) => product),
  };
}
