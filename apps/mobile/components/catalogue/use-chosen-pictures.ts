import type { Asset } from '#contract';
import { useAllStills } from '@/hooks/use-catalogues';
import { useCatalogueDraft } from '@/store/catalogue-draft';

/** In page order, without any that have been deleted since they were chosen. */
export function useChosenPictures(): Asset[] {
  const stills = useAllStills().data ?? [];
  const ids = useCatalogueDraft((draft) => draft.ids);
  return ids.flatMap((id) => stills.find((asset) => asset.id === id) ?? []);
}
