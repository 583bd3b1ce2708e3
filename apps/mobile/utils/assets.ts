import { stillKinds, type Asset, type AssetKind, type ReadyProduct } from '#contract';

export type PictureSize = 'thumbnail' | 'full';

export const assetKindNames: Record<AssetKind, string> = {
  source: 'Original photo',
  image: 'Image',
  video: 'Film',
  adCard: 'Ad card',
  reference: 'Reference',
};

export function stillsOf(assets: readonly Asset[], { cards = true } = {}): Asset[] {
  return assets.filter(({ kind }) => stillKinds.includes(kind) && (cards || kind !== 'adCard'));
}

/** Signed addresses change by the hour, so pictures are cached under their asset's id. */
export function pictureKey(assetId: string, size: PictureSize): string {
  return `${assetId}.${size}`;
}

export function cutoutKey({ photoAssetId, revision }: ReadyProduct): string {
  return `${photoAssetId}.cutout.${revision}`;
}

export function describeAsset({ kind, aspectRatio }: Asset): string {
  return kind === 'source' ? assetKindNames.source : `${assetKindNames[kind]}, ${aspectRatio}`;
}
