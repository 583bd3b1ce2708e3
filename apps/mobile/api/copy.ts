import {
  copyHistorySchema,
  copyResultSchema,
  factsSchema,
  labelTextSchema,
  readyProductSchema,
  type Facts,
  type ReadingCorrection,
} from '#contract';

import { request } from './client';

export async function getCopyResults(projectId: string) {
  return (await request(copyHistorySchema, { url: `/projects/${projectId}/copy` })).copyResults;
}

export function editCopyResult(id: string, editedText: string | null) {
  const url = `/copy-results/${id}`;
  return request(copyResultSchema, { method: 'PATCH', url, data: { editedText } });
}

export function saveFacts(projectId: string, data: Facts) {
  return request(factsSchema, { method: 'PUT', url: `/projects/${projectId}/facts`, data });
}

export function correctReading(assetId: string, data: ReadingCorrection) {
  return request(readyProductSchema, { method: 'PATCH', url: `/assets/${assetId}/reading`, data });
}

/** The server reads labels after all other work, and allows that two minutes. */
const LABEL_TIMEOUT_MS = 120_000;

export async function readLabel(assetId: string) {
  const url = `/assets/${assetId}/label`;
  return (await request(labelTextSchema, { method: 'POST', url, timeout: LABEL_TIMEOUT_MS }))
    .labelText;
}
