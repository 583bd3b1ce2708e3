import { useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { costs, type ProjectDetail, type ReadyProduct } from '#contract';
import { WithCutout } from '@/components/cutout/with-cutout';
import { CostFooter } from '@/components/layout/cost-footer';
import { Screen } from '@/components/layout/screen';
import { EmptyState, LoadingState, QueryState } from '@/components/ui/states';
import { Tabs } from '@/components/ui/tabs';
import { useCopyJob, useCopyResults } from '@/hooks/use-copy';
import { useCopyDesk } from '@/store/copy-desk';
import { space } from '@/theme';
import { copyText } from '@/utils/device/clipboard';

import { allCardsText, describeOrder, stackCards } from './cards';
import { CopyBrief } from './copy-brief';
import { CopyCard } from './copy-card';
import { RefundNotice } from './refund-notice';

const header = { title: 'Shop', script: 'copy' };

type Tab = 'details' | 'cards';

export function CopyScreen() {
  return (
    <WithCutout {...header}>
      {(project, product) => <CopyTool project={project} product={product} />}
    </WithCutout>
  );
}

function CopyTool({ project, product }: { project: ProjectDetail; product: ReadyProduct }) {
  const { assetId = project.sourceAssetId } = useLocalSearchParams<{ assetId?: string }>();
  const written = project.jobs.some(({ tool, state }) => tool === 'copy' && state !== 'refunded');
  const [tab, setTab] = useState<Tab>(written ? 'cards' : 'details');
  const results = useCopyResults(project.id);
  const { otherLanguage, ...choices } = useCopyDesk((desk) => desk.choices);
  const shownIds = useCopyDesk((desk) => desk.shown);
  const stacks = stackCards(results.data ?? [], shownIds);
  const editing = useCopyDesk(({ edits }) =>
    stacks.some(({ shown }) => edits[shown.id] !== undefined),
  );
  const writing = useCopyJob({ project, assetId, onStarted: () => setTab('cards') });

  const tabs = (
    <Tabs<Tab>
      label="Copy"
      options={[
        { value: 'details', label: 'Details' },
        { value: 'cards', label: stacks.length > 0 ? `Cards (${stacks.length})` : 'Cards' },
      ]}
      value={tab}
      onChange={setTab}
    />
  );

  if (tab === 'details') {
    const nothingChosen = choices.outputs.length === 0;
    const order = { ...choices, language: otherLanguage.trim() || choices.language };
    const footer = (
      <CostFooter
        cost={costs.copy}
        busy={writing.working}
        disabled={nothingChosen}
        note={nothingChosen ? 'Choose at least one thing to write.' : describeOrder(order)}
        error={writing.error}
        onPress={() => writing.write(order)}
      />
    );
    return (
      <Screen tab={tab} {...header} pinned={tabs} footer={footer}>
        <CopyBrief project={project} assetId={assetId} product={product} />
      </Screen>
    );
  }

  const arriving = writing.working || (stacks.length === 0 && writing.job?.state === 'succeeded');
  // An open editor needs the room, and its own Save is the main action.

  const footer = stacks.length > 0 && !editing && (
    <CostFooter
      cost={costs.copy}
      costOf="Regenerate"
      label="Copy all"
      icon={Copy}
      worksOffline
      onPress={() => copyText(allCardsText(stacks))}
    />
  );
  return (
    <Screen tab={tab} {...header} pinned={tabs} footer={footer}>
      <RefundNotice job={writing.job} />
      {arriving ? (
        <LoadingState label="Writing" />
      ) : (
        <QueryState query={results}>
          {() =>
            stacks.length === 0 ? (
              <EmptyState
                icon={PenLine}
                title="Nothing written yet"
                message="Check what the photo shows, then tap Generate."
                action={{ label: 'Go to details', onPress: () => setTab('details') }}
              />
            ) : (
              <View style={styles.cards}>
                {stacks.map((stack) => (
                  <CopyCard
                    key={stack.shown.type}
                    project={project}
                    assetId={assetId}
                    stack={stack}
                  />
                ))}
              </View>
            )
          }
        </QueryState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.md } });
