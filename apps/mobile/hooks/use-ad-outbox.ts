import { skipToken, useQuery } from '@tanstack/react-query';

import { uploadAsset } from '@/api/assets';
import { ApiError } from '@/api/errors';
import { passing } from '@/api/query-client';
import { unqueueAdCard, useAdOutbox, type QueuedAdCard } from '@/store/ad-outbox';
import { showToast } from '@/store/toast';
import { readFromOutbox } from '@/utils/device/outbox-files';

import { refreshProject } from './use-projects';

/** Answers that the same upload would get again, as when its project has been deleted. */
const finalStatuses = [400, 404, 409, 413, 422];

async function deliver({ key, projectId, draft }: QueuedAdCard): Promise<null> {
  const file = await readFromOutbox(key);
  try {
    const fields = { projectId, card: JSON.stringify(draft) };
    if (file) await uploadAsset(file, fields, { url: '/ad-cards', idempotencyKey: key });
  } catch (error) {
    if (!(error instanceof ApiError) || !finalStatuses.includes(error.status ?? 0)) throw error;
    showToast(`An ad card couldn't join its project. ${error.message}`);
  }
  await unqueueAdCard(key);
  void refreshProject(projectId);
  return null;
}

/** Sends queued cards one at a time. As a query, each waits for the network and backs off. */
export function useAdOutboxDelivery(): void {
  const next = useAdOutbox((outbox) => outbox.cards.at(0));
  useQuery({
    ...passing,
    queryKey: ['ad card delivery', next?.key],
    queryFn: next ? () => deliver(next) : skipToken,
    retry: true,
  });
}
