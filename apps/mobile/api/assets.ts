import { assetPageSchema, assetSchema, uploadReplySchema, type AssetQuery } from '#contract';
import type { LocalFile } from '@/utils/device/local-file';

import { http, request, retryHeader } from './client';
import { fileForm } from './form';

/** 20 MB takes this long on a weak mobile signal. */
const UPLOAD_TIMEOUT_MS = 180_000;

interface UploadOptions {
  url?: string;
  idempotencyKey?: string;
  onProgress?: (fraction: number) => void;
}

export async function uploadAsset(
  file: LocalFile,
  fields: Record<string, string>,
  { url = '/assets', idempotencyKey, onProgress }: UploadOptions = {},
) {
  return request(uploadReplySchema, {
    method: 'POST',
    url,
    data: await fileForm(fields, file),
    headers: retryHeader(idempotencyKey),
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
}

export function addReferenceLink(projectId: string, url: string) {
  return request(uploadReplySchema, {
    method: 'POST',
    url: '/references',
    data: { projectId, url },
  });
}

export function getAssets(params: AssetQuery) {
  return request(assetPageSchema, { url: '/assets', params });
}

export function getAsset(id: string) {
  return request(assetSchema, { url: `/assets/${encodeURIComponent(id)}` });
}

export function deleteAsset(id: string) {
  return http.delete(`/assets/${id}`);
}
