import type { ComponentProps } from 'react';

import type { Asset, ProjectDetail } from '#contract';
import { MoreButton } from '@/components/ui/more-button';
import { useAsset, useProjectAssets } from '@/hooks/use-assets';
import { stillsOf } from '@/utils/assets';

import { AssetPicker } from './asset-picker';

interface Wanted {
  /** Whether ad cards count as pictures. */
  cards?: boolean;
  /** Listed even if it is on a page that has not been fetched. */
  including?: string | null;
}

export function useProjectPictures(project: ProjectDetail, { cards, including }: Wanted = {}) {
  const { assets, older } = useProjectAssets(project);
  const missing = Boolean(including) && !assets.some(({ id }) => id === including);
  const extra = useAsset(including ?? '', { enabled: missing }).data;
  return { assets: stillsOf(missing && extra ? [extra, ...assets] : assets, { cards }), older };
}

/** The newest picture that a tool made, or failing that the photo. */
export function likeliestPicture({ assets, sourceAsset }: ProjectDetail): Asset {
  return assets.find(({ kind }) => kind === 'image') ?? sourceAsset;
}

type ProjectPicturesProps = ComponentProps<typeof AssetPicker> &
  Pick<ReturnType<typeof useProjectPictures>, 'older'>;

export function ProjectPictures({ older, ...picker }: ProjectPicturesProps) {
  return (
    <>
      <AssetPicker {...picker} />
      <MoreButton label="Show older pictures" pages={older} />
    </>
  );
}
