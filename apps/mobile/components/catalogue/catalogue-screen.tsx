import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalogueLimits, catalogueRequestSchema, type Catalogue } from '#contract';

import { AssetPicker } from '@/components/assets/asset-picker';
import { CostFooter } from '@/components/layout/cost-footer';
import { Footer } from '@/components/layout/footer';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { MoreButton } from '@/components/ui/more-button';
import { Section } from '@/components/ui/section';
import { EmptyState, QueryState } from '@/components/ui/states';
import { Tabs } from '@/components/ui/tabs';
import { useAllStills, useCreateCatalogue } from '@/hooks/use-catalogues';
import { space } from '@/theme';
import { fieldErrors } from '@/utils/field-errors';
import { counted } from '@/utils/words';

import { CatalogueSheet } from './catalogue-sheet';
import { MadeCatalogues } from './made-catalogues';
import { PageOrder } from './page-order';

const header = { title: 'Brand', script: 'catalogue' };

const tabs = [
  { value: 'choose', label: 'New' },
  { value: 'made', label: 'Created' },
] as const;

const blank = { title: '', ids: [] as string[], coverId: '', submitted: false };

export function CatalogueScreen() {
  const stills = useAllStills();
  const creating = useCreateCatalogue();
  const [step, setStep] = useState<'choose' | 'arrange' | 'made'>('choose');
  const [draft, setDraft] = useState(blank);
  const [opened, setOpened] = useState<Catalogue>();
  const change = (changes: Partial<typeof blank>) => setDraft({ ...draft, ...changes });

  // A chosen picture may have been deleted since.
  const pictures = draft.ids.flatMap((id) => stills.data?.find((asset) => asset.id === id) ?? []);
  const assetIds = pictures.map(({ id }) => id);

  if (step === 'arrange' && pictures.length > 0) {
    const coverAssetId = assetIds.includes(draft.coverId) ? draft.coverId : assetIds[0];
    const request = catalogueRequestSchema.safeParse({
      title: draft.title,
      assetIds,
      coverAssetId,
    });
    const titleError = draft.submitted ? fieldErrors(request.error).title : undefined;
    const create = () => {
      if (!request.success) return change({ submitted: true });
      creating.mutate(request.data, {
        onSuccess: (catalogue) => {
          setDraft(blank);
          setStep('made');
          setOpened(catalogue);
        },
      });
    };
    // Pinned, so that its error is seen from the end of a long list.
    const titleField = (
      <View style={styles.title}>
        {' '}
        <Field
          label="Title"
          placeholder="e.g. Spring collection"
          value={draft.title}
          limit={catalogueLimits.title}
          error={titleError}
          onChangeText={(title) => change({ title })}
        />
      </View>
    );
    const footer = (
      <CostFooter
        cost={0}
        label="Create PDF"
        icon={BookOpen}
        busy={creating.isPending}
        error={creating.error}
        onPress={create}
      />
    );
    return (
      <Screen
        key={step}
        {...header}
        onBack={() => setStep('choose')}
        pinned={titleField}
        footer={footer}
      >
        <Section title="Order and cover" hint="Set in your brand's font and colours.">
          <PageOrder
            pictures={pictures}
            coverId={coverAssetId}
            onReorder={(ids) => change({ ids })}
            onCover={(coverId) => change({ coverId })}
          />
        </Section>
      </Screen>
    );
  }

  const showMade = step === 'made';
  const footer = !showMade && Boolean(stills.data?.length) && (
    <Footer>
      <Button
        label={
          pictures.length > 0 ? `Continue with ${counted(pictures.length, 'picture')}` : 'Continue'
        }
        disabled={pictures.length === 0}
        onPress={() => setStep('arrange')}
      />
    </Footer>
  );
  return (
    <Screen
      key={step}
      {...header}
      leading="menu"
      footer={footer}
      pinned={
        <Tabs
          label="Catalogues"
          options={tabs}
          value={showMade ? 'made' : 'choose'}
          onChange={setStep}
        />
      }
    >
      {showMade ? (
        <MadeCatalogues onOpen={setOpened} onNew={() => setStep('choose')} />
      ) : (
        <PictureChoice ids={assetIds} onChange={(ids) => change({ ids })} />
      )}
      {opened && <CatalogueSheet catalogue={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}

function PictureChoice({ ids, onChange }: { ids: string[]; onChange: (ids: string[]) => void }) {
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
              onChange={onChange}
            />
            <MoreButton label="Show older pictures" pages={stills} />
          </Section>
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
