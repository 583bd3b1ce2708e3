import type { ReadyProduct } from '#contract';
import { cutoutKey } from '@/utils/assets';

import { CachedImage, type CachedImageProps } from './cached-image';

interface CutoutImageProps extends Pick<CachedImageProps, 'fit' | 'style' | 'label'> {
  product: ReadyProduct;
}

export function CutoutImage({ product, fit = 'contain', ...image }: CutoutImageProps) {
  return (
    <CachedImage
      url={product.cutoutThumbnailUrl}
      cacheKey={cutoutKey(product)}
      fit={fit}
      {...image}
    />
  );
}
