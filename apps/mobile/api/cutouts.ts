import {
  editListSchema,
  previewSchema,
  productStateSchema,
  readyProductSchema,
  type CutoutEdit,
} from '#contract';

import { request } from './client';

/** With `seen`, the server holds the request for up to 3 s while the cut-out is being made. */
export function getProduct(assetId: string, seen: 'pending' | undefined) {
  return request(productStateSchema, { url: `/assets/${assetId}/product`, params: { seen } });
}

export async function getCutoutEdits(assetId: string) {
  return (await request(editListSchema, { url: `/assets/${assetId}/cutout-edits` })).edits;
}

export function previewCutoutEdits(assetId: string, edits: CutoutEdit[], signal: AbortSignal) {
  const url = `/assets/${assetId}/cutout-preview`;
  return request(previewSchema, { method: 'POST', url, data: { edits }, signal });
}

export function saveCutoutEdits(assetId: string, edits: CutoutEdit[]) {
  const url = `/assets/${assetId}/cutout-edits`;
  return request(readyProductSchema, { method: 'PUT', url, data: { edits } });
}
