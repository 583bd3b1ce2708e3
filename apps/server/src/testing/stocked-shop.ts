import { randomUUID } from 'node:crypto';

import { form } from './client';
import type { Harness } from './harness';

export const adDraft = (assetId: string) => ({
  assetId,
  headline: 'Summer sale',
  badge: '-30%',
  cta: 'Shop now',
  layout: {
    x: 0.1,
    y: 0.6,
    width: 0.8,
    fontFamily: 'Oswald',
    cardColour: '#ffffff',
    accentColour: '#1e9bff',
  },
});

/** A seller with one of everything. */
export async function stockedShop(h: Harness) {
  const { seller, project } = await h.shop();
  const projectId = project.id;
  const receipt = `credits_60:${randomUUID()}`;
  await seller.ok('POST', '/credits/verify', { store: 'local', receipt });
  await seller.ok('PUT', '/brand', { name: 'Fernleaf' });
  await seller.ok('PUT', `/projects/${projectId}/facts`, { material: 'Irish linen' });
  await seller.ok('POST', '/account/recovery-code');
  const job = await h.finished(seller, project);
  const [image] = job.assets;
  const [film] = (await h.finished(seller, project, 'proVideo', {}, [image.id])).assets;
  const [card] = (await h.finished(seller, project, 'copy')).copyResults;
  const { asset: reference } = await seller.ok(
    'POST',
    '/assets',
    form({ projectId, kind: 'reference' }, 'mood'),
  );
  const { asset: ad } = await seller.ok(
    'POST',
    '/ad-cards',
    form({ projectId, card: JSON.stringify(adDraft(image.id)) }, 'ad'),
  );
  const catalogue = await seller.ok('POST', '/catalogues', {
    title: 'Spring',
    assetIds: [image.id, ad.id],
  });
  const records = { project, job, image, film, card, reference, ad, catalogue };
  const ids = [project.sourceAssetId, ...Object.values(records).map(({ id }) => id)];
  return { seller, receipt, ids, ...records };
}
