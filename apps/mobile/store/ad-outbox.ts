import type { AdCardDraft } from '#contract';
import type { LocalFile } from '@/utils/device/local-file';
import { dropFromOutbox, emptyOutbox, keepInOutbox } from '@/utils/device/outbox-files';
import { randomHex } from '@/utils/random';

import { createStored } from './stored';
import { onSignOut } from './session';

export interface QueuedAdCard {
  /** Names its file, and makes its upload safe to repeat. */
  key: string;
  projectId: string;
  draft: AdCardDraft;
}

/** Exported ad cards that have not reached the server yet, oldest first. */
export const useAdOutbox = createStored('ad-outbox', { cards: [] as QueuedAdCard[] });

export async function queueAdCard(projectId: string, draft: AdCardDraft, file: LocalFile) {
  const key = randomHex(16);
  await keepInOutbox(key, file);
  useAdOutbox.setState(({ cards }) => ({ cards: [...cards, { key, projectId, draft }] }));
}

export async function unqueueAdCard(key: string): Promise<void> {
  useAdOutbox.setState(({ cards }) => ({ cards: cards.filter((card) => card.key !== key) }));
  await dropFromOutbox(key);
}

onSignOut(() => void emptyOutbox());
