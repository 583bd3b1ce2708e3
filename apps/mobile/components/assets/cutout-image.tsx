import type { ReadyProduct } from '#contract';

import { CachedImage, type CachedImageProps } from './cached-image';

interface CutoutImageProps extends Pick<CachedImageProps, 'fit' | 'style' | 'label'> {
  product: ReadyProduct;
}

export function CutoutImage({ product, fit = 'contain', ...image }: CutoutImageProps) {
  const cacheKey = `${product.photoAssetId}.cutout.${product.revision}`;
  return <CachedImage url={product.cutoutThumbnailUrl} cacheKey={cacheKey} fit={fit} {...image} />;
}
