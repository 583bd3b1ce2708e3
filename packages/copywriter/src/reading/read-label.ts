import { lookAt } from '#models';

import { portraitOf } from './portrait';

export async function readLabel(cutoutPng: Buffer): Promise<string[]> {
  const ask = await lookAt(await portraitOf(cutoutPng));
  const [[answer]] = await ask([
    {
      text: 'What brand name is written on the product? Answer briefly.',
      beams: 1,
      maxTokens: 8,
      stop: /\./,
    },
  ]);
  return answer.probability > 0.8 ? [answer.text] : [];
}
