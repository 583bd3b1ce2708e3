import { StyleSheet, View } from 'react-native';

import type { ProjectDetail, ReadyProduct } from '#contract';
import { AssetImage } from '@/components/assets/asset-image';
import { Card } from '@/components/ui/card';
import { ErrorNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useFacts, useReading } from '@/hooks/use-copy';
import { radii, space } from '@/theme';
import { capitalised, listed } from '@/utils/words';

import { CopyChoices } from './copy-choices';
import { FactsForm } from './facts-form';
import { ReadingChips } from './reading-chips';

interface CopyBriefProps {
  project: ProjectDetail;
  assetId: string;
  product: ReadyProduct;
}

/** Everything that the cards are written from. */
export function CopyBrief({ project, assetId, product }: CopyBriefProps) {
  const { reading, correct, error } = useReading(assetId, product);
  const facts = useFacts(project);
  const photo = project.assets.find(({ id }) => id === assetId) ?? project.sourceAsset;

  return (
    <>
      <Card style={styles.summary}>
        <AssetImage asset={photo} label={project.name} style={styles.photo} />
        <View style={styles.words}>
          <Text variant="section" colour="accent">
            In the photo
          </Text>
          <Text variant="title">
            {capitalised(reading.product)}
            {reading.colours.length > 0 && `, ${listed(reading.colours)}`}
          </Text>
          <Text variant="small">Not right? Correct it below.</Text>
        </View>
      </Card>
      <View style={styles.chips}>
        <ErrorNotice error={error} />
        <ReadingChips reading={reading} onCorrect={correct} />
      </View>
      <FactsForm project={project} product={product} />
      <CopyChoices facts={facts} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.lg, padding: space.md },
  photo: { width: 84, height: 84, borderRadius: radii.thumbnail },
  words: { flex: 1, gap: 2 },
  chips: { gap: space.lg, marginTop: -space.sm },
});
