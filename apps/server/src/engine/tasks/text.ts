import type { Card, CopyRequest } from '#contract';
import { writeCopy, writeWithLargerModel, type LargerModel } from '#copywriter';

export function warmUp(): void {}

export async function writeCards(request: CopyRequest, largerModel?: LargerModel): Promise<Card[]> {
  return largerModel ? writeWithLargerModel(request, largerModel) : writeCopy(request);
}
