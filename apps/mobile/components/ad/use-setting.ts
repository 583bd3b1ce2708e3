import {
  findBackdrop,
  layoutStudio,
  studioLookSchema,
  type Asset,
  type ProjectDetail,
} from '#contract';
import { useProduct } from '@/hooks/use-product';

import { unknownSetting, type Setting } from './ad-design';

/** Finds the product in a Studio picture by laying it out again as its job did. */
export function useSetting(project: ProjectDetail, picture: Asset): Setting {
  const product = useProduct(project.sourceAssetId).data;
  const job = project.jobs.find(({ id, tool }) => id === picture.jobId && tool === 'studio');
  const look = studioLookSchema.safeParse(job?.params).data;
  if (!look || product?.state !== 'ready') return unknownSetting;

  const { frame, product: box } = layoutStudio(product.shape, product.stance, look);
  return {
    above: box.y / frame.height,
    below: 1 - (box.y + box.height) / frame.height,
    ground: findBackdrop(look).swatch,
  };
}
