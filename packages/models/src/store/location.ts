import { homedir } from 'node:os';
import { join } from 'node:path';

import type { PinnedModel } from './manifest';

function hubCache(): string {
  const { HF_HUB_CACHE, HF_HOME, XDG_CACHE_HOME } = process.env;
  const home = HF_HOME || join(XDG_CACHE_HOME || join(homedir(), '.cache'), 'huggingface');
  return HF_HUB_CACHE || join(home, 'hub');
}

/** Where a model's file belongs: in the operator's folder, or where Hugging Face's tools put it. */
export function localPath({ repo, revision }: PinnedModel, file: string): string {
  const folder = process.env.PRODUCT_PHOTO_MODELS;
  if (folder) return join(folder, repo, file);
  return join(hubCache(), `models--${repo.replace('/', '--')}`, 'snapshots', revision, file);
}

export function remoteUrl({ repo, revision }: PinnedModel, file: string): string {
  const endpoint = process.env.HF_ENDPOINT || 'https://huggingface.co';
  return `${endpoint.replace(/\/+$/, '')}/${repo}/resolve/${revision}/${file}`;
}

export function hubIsOffline(): boolean {
  return /^(1|on|yes|true)$/i.test(process.env.HF_HUB_OFFLINE ?? '');
}
