import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { copyLanguages, costs, countCard, steers, type ProjectDetail, type Steer } from '#contract';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ErrorNotice } from '@/components/ui/notice';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCopyJob } from '@/hooks/use-copy';
import { useOnline } from '@/hooks/use-online';
import { jot, useCopyDesk } from '@/store/copy-desk';
import { colours, MIN_TOUCH, space } from '@/theme';
import { copyText } from '@/utils/device/clipboard';
import { creditsText } from '@/utils/format';
import { capitalised } from '@/utils/words';

import { CardEditor } from './card-editor';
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
        <Text variant="section" colour="accent" role="heading" style={styles.grow}>
          {name}
        </Text>
        {(editing || type !== 'marketplace') && (
          <Counter {...countCard(type, draft ?? text, marketplace)} />
        )}
        {!editing && (
          <Touchable
            label={`Edit ${name}`}
            onPress={() => jot('edits', shown.id, text)}
            style={styles.edit}
          >
            <Pencil size={18} color={colours.link} />
          </Touchable>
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
          <Versions {...stack} />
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

function Versions({ versions, shown }: CardStack) {
  const oldestFirst = [...versions].reverse();
  const index = oldestFirst.indexOf(shown);
  const mixed = versions.some(({ language }) => language !== shown.language);
  const language =
    copyLanguages.find(({ code }) => code === shown.language)?.name ?? shown.language;
  const notes = [mixed && language, shown.editedText !== null && 'Edited by you'].filter(Boolean);
  const caption = notes.length > 0 && (
    <Text variant="caption" centred={versions.length > 1}>
      {notes.join(' · ')}
    </Text>
  );
  if (versions.length === 1) return caption;

  return (
    <Stepper
      noun="version"
      index={index}
      count={versions.length}
      onChange={(chosen) => jot('shown', versions[0].id, oldestFirst[chosen].id)}
    >
      <Text variant="label" centred>
        Version {index + 1} of {versions.length}
      </Text>
      {caption}
    </Stepper>
  );
}

interface CardActionsProps {
  name: string;
  text: string;
  working: boolean;
  onRegenerate: (steer?: Steer) => void;
}

function CardActions({ name, text, working, onRegenerate }: CardActionsProps) {
  const online = useOnline();
  const [steering, setSteering] = useState(false);

  return (
    <>
      <View style={styles.actions}>
        <Button
          kind="secondary"
          label="Copy"
          icon={Copy}
          onPress={() => copyText(text)}
          style={styles.action}
        />
        <Button
          kind="secondary"
          label="Regenerate"
          icon={RefreshCw}
          busy={working}
          disabled={!online}
          onPress={onRegenerate}
          style={styles.action}
        />
        <IconButton
          icon={SlidersHorizontal}
          label={`Steer ${name}`}
          selected={steering}
          disabled={!online}
          onPress={() => setSteering(!steering)}
        />
      </View>
      {steering && (
        <>
          <Text variant="small">Rewrite it for {creditsText(costs.copy)}, and make it:</Text>
          <View style={styles.actions}>
            {steers.map((steer) => (
              <Button
                key={steer}
                kind="secondary"
                label={capitalised(steer)}
                disabled={working || !online}
                onPress={() => onRegenerate(steer)}
                style={styles.action}
              />
            ))}
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  grow: { flex: 1 },
  edit: {
    width: MIN_TOUCH,
    height: MIN_TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -15,
    marginRight: -space.md,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  action: { flexGrow: 1, paddingHorizontal: 10 },
});
