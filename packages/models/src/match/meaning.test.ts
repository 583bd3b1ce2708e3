import { expect, it } from 'vitest';

import { redDisc } from '../testing/red-disc';
import { meaningOfPhrase } from './phrase-meaning';
import { MATCH_SIDE, meaningOfPicture } from './picture-meaning';

// From transformers' SiglipModel in float32.
it.each([
  ['a red circle', 0.1335],
  ['a blue square', 0.0107],
  ['a photo of a t-shirt', -0.0132],
])('fits "%s" to a red disc as PyTorch does', async (phrase, fit) => {
  const picture = await meaningOfPicture(redDisc(MATCH_SIDE));
  const meaning = await meaningOfPhrase(phrase);
  expect(meaning.reduce((sum, value, at) => sum + value * picture[at], 0)).toBeCloseTo(fit, 2);
});
