import type { View } from 'react-native';

import type { AdCardDraft, Asset } from '#contract';
import { queueAdCard } from '@/store/ad-outbox';
import { saveToDevice } from '@/utils/device/files';
import { flatten } from '@/utils/device/flatten';

import { exportSize } from './ad-design';

interface AdExport {
  canvas: View;
  picture: Asset;
  draft: AdCardDraft;
}

/** Needs no network: the card is saved on the device, and queued to join its project. */
export async function exportAd({ canvas, picture, draft }: AdExport) {
  const file = await flatten(canvas, exportSize(picture));
  const name = picture.fileName.replace(/\.\w+$/, '-ad.jpg');
  await queueAdCard(picture.projectId, draft, file);
  return { file, name, outcome: await saveToDevice(file, name) };
}
