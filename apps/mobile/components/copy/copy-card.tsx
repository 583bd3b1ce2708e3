import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { countCard, type ProjectDetail } from '#contract';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ErrorNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useCopyJob } from '@/hooks/use-copy';
import { jot, useCopyDesk } from '@/store/copy-desk';
import { space } from '@/theme';

import { CardActions } from './card-actions';
import { CardEditor } from './card-editor';
import { CardVersions } from './card-versions';
import { cardName, textOf, type CardStack } from './cards';
import { Counter } from './counter';
import { Listing } from './listing';
import { RefundNotice } from './refund-notice';

interface CopyCardProps {
  project: ProjectDetail;
  assetId: string;
  stack: CardStack;
}

export function CopyCard({ project, assetId, stack }: CopyCardProps) {
  const { shown } = stack;
  const { type, language, marketplace } = shown;
  const draft = useCopyDesk((desk) => desk.edits[shown.id]);
  const rewriting = useCopyJob({ project, assetId, regenerate: type });
  const name = cardName(shown);
  const text = textOf(shown);
  const editing = draft !== undefined;

  return (
    <Card role="group" aria-label={name} testID={`card-${type}`}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text variant="section" colour="accent" role="heading">
            {name}
          </Text>
          {(editing || type !== 'marketplace') && (
            <Counter {...countCard(type, draft ?? text, marketplace)} />
          )}
        </View>
        {!editing && (
          <View style={styles.edit}>
            <IconButton
              quiet
              icon={Pencil}
              label={`Edit ${name}`}
              onPress={() => jot('edits', shown.id, text)}
            />
          </View>
        )}
      </View>
      {editing ? (
        <CardEditor projectId={project.id} result={shown} draft={draft} />
      ) : (
        <>
          {type === 'marketplace' ? (
            <Listing text={text} marketplace={marketplace} />
          ) : (
            <Text selectable testID="card-text">
              {text}
            </Text>
          )}
          <CardVersions {...stack} />
          <RefundNotice job={rewriting.job} />
          <ErrorNotice error={rewriting.error} />
          <CardActions
            name={name}
            text={text}
            working={rewriting.working}
            onRegenerate={(steer) => rewriting.write({ language, marketplace, steer })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center' },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  edit: { marginVertical: -15, marginRight: -space.md },
});
