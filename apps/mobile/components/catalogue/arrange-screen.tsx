import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalogueLimits, catalogueRequestSchema } from '#contract';
import { CostFooter } from '@/components/layout/cost-footer';
import { Screen } from '@/components/layout/screen';
import { Field } from '@/components/ui/field';
import { Section } from '@/components/ui/section';
import { useCreateCatalogue } from '@/hooks/use-catalogues';
import { blankCatalogue, useCatalogueDraft } from '@/store/catalogue-draft';
import { space } from '@/theme';
import { fieldErrors } from '@/utils/field-errors';

import { CatalogueSheet } from './catalogue-sheet';
import { PageOrder } from './page-order';
import { useChosenPictures } from './use-chosen-pictures';

const header = { title: 'Brand', script: 'catalogue' };

export function ArrangeScreen() {
  const { title, coverId } = useCatalogueDraft();
  const pictures = useChosenPictures();
  const creating = useCreateCatalogue();
  const [submitted, setSubmitted] = useState(false);

  if (creating.data) {
    return (
      <Screen {...header}>
        <CatalogueSheet catalogue={creating.data} onClose={() => router.dismissTo('/lookbook')} />
      </Screen>
    );
  }

  const assetIds = pictures.map(({ id }) => id);
  const coverAssetId = assetIds.includes(coverId) ? coverId : assetIds[0];
  const request = catalogueRequestSchema.safeParse({ title, assetIds, coverAssetId });
  const create = () => {
    if (!request.success) return setSubmitted(true);
    creating.mutate(request.data, {
      onSuccess: () => useCatalogueDraft.setState({ ...blankCatalogue, tab: 'made' }),
    });
  };

  // Pinned, so that its error is seen from the end of a long list.
  const titleField = (
    <View style={styles.title}>
      <Field
        label="Title"
        placeholder="e.g. Spring collection"
        value={title}
        limit={catalogueLimits.title}
        error={submitted ? fieldErrors(request.error).title : undefined}
        onChangeText={(typed) => useCatalogueDraft.setState({ title: typed })}
      />
    </View>
  );
  const footer = (
    <CostFooter
      cost={0}
      label="Create PDF"
      icon={BookOpen}
      note={pictures.length === 0 ? 'Go back and choose some pictures.' : undefined}
      disabled={pictures.length === 0}
      busy={creating.isPending}
      error={creating.error}
      onPress={create}
    />
  );

  return (
    <Screen {...header} pinned={titleField} footer={footer}>
      <Section title="Order and cover" hint="Set in your brand's font and colours.">
        <PageOrder
          pictures={pictures}
          coverId={coverAssetId}
          onReorder={(ids) => useCatalogueDraft.setState({ ids })}
          onCover={(id) => useCatalogueDraft.setState({ coverId: id })}
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
