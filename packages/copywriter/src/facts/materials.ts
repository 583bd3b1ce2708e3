import { knownMaterials } from '#contract';

import { wordsIn } from '../grammar/words';

const substances = new Set(wordsIn(knownMaterials.join(' ')));
const finishes = wordsIn(
  'full top grain solid pure brushed washed waxed glazed polished reclaimed vegetable tanned genuine real vegan filled k ct carat and',
);
/** Halves of a material's name that name none alone. */
const halves = wordsIn('organic recycled faux stainless cast plated sterling');

/** Whether English text names materials and nothing else, as "18k gold plated brass" does. */
export function isOrdinaryMaterial(text: string): boolean {
  const words = text.toLowerCase().match(/\p{L}+/gu) ?? [];
  return (
    /^[\w %-]+$/.test(text) &&
    words.some((word) => substances.has(word) && !halves.includes(word)) &&
    words.every((word) => substances.has(word) || finishes.includes(word))
  );
}
