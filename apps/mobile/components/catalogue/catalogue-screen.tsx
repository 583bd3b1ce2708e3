import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';

import { catalogueLimits } from '#contract';
import { AssetPicker } from '@/components/assets/asset-picker';
import { Footer } from '@/components/layout/footer';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { MoreButton } from '@/components/ui/more-button';
import { Section } from '@/components/ui/section';
import { EmptyState, QueryState } from '@/components/ui/states';
import { Tabs } from '@/components/ui/tabs';
import { useAllStills } from '@/hooks/use-catalogues';
import { useProductNames } from '@/hooks/use-projects';
import { useCatalogueDraft } from '@/store/catalogue-draft';
import { counted } from '@/utils/words';

import { MadeCatalogues } from './made-catalogues';
import { useChosenPictures } from './use-chosen-pictures';

const tabs = [
  { value: 'new', label: 'New' },
  { value: 'made', label: 'Created' },
] as const;

export function CatalogueScreen() {
  const tab = useCatalogueDraft((draft) => draft.tab);
  const show = (chosen: typeof tab) => useCatalogueDraft.setState({ tab: chosen });
  const anyPictures = Boolean(useAllStills().data?.length);
  const ids = useChosenPictures().map(({ id }) => id);

  const footer = tab === 'new' && anyPictures && (
    <Footer>
      <Button
        label={ids.length > 0 ? `Continue with ${counted(ids.length, 'picture')}` : 'Continue'}
        disabled={ids.length === 0}
        onPress={() => router.push('/lookbook-order')}
      />
    </Footer>
  );

  return (
    <Screen
      title="Brand"
      script="catalogue"
      leading="menu"
      tab={tab}
      pinned={<Tabs label="Catalogues" options={tabs} value={tab} onChange={show} />}
      footer={footer}
    >
      {tab === 'made' ? <MadeCatalogues onNew={() => show('new')} /> : <PictureChoice ids={ids} />}
    </Screen>
  );
}

function PictureChoice({ ids }: { ids: string[] }) {
  const productOf = useProductNames();
  const stills = useAllStills();
  return (
    <QueryState query={stills}>
      {(assets) =>
        assets.length === 0 ? (
          <EmptyState
            icon={Images}
            title="No pictures yet"
            message="A catalogue is made from the pictures in your projects."
            action={{ label: 'Photograph a product', onPress: () => router.push('/capture') }}
          />
        ) : (
          <Section title="Pictures" hint={`Tap up to ${catalogueLimits.pages}, from any project.`}>
            <AssetPicker
              assets={assets}
              numbered
              max={catalogueLimits.pages}
              selectedIds={ids}
              productOf={productOf}
              onChange={(chosen) => useCatalogueDraft.setState({ ids: chosen })}
            />
            <MoreButton label="Show older pictures" pages={stills} />
          </Section>
        )
      }
    </QueryState>
  );
}
