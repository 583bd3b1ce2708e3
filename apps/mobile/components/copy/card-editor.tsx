import { StyleSheet, View } from 'react-native';

import { copyEditSchema, type CopyResult } from '#contract';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Field } from '@/components/ui/field';
import { ErrorNotice } from '@/components/ui/notice';
import { useEditCard } from '@/hooks/use-copy';
import { useOnline } from '@/hooks/use-online';
import { useRoom } from '@/hooks/use-room';
import { jot } from '@/store/copy-desk';
import { space } from '@/theme';

import { cardName } from './cards';

interface CardEditorProps {
  projectId: string;
  result: CopyResult;
  draft: string;
}

const LISTING_HINT = 'The first line is the title and the last holds the tags.';
const LONG_TEXT = 80;
const TALLEST_FIELD = 260;
/** The header, the tabs, the label and the buttons, which stay in view above the keyboard. */
const BESIDE_FIELD = 240;

export function CardEditor({ projectId, result, draft }: CardEditorProps) {
  const edit = useEditCard(projectId, result.id);
  const online = useOnline();
  const height = Math.min(useRoom().height - BESIDE_FIELD, TALLEST_FIELD);
  const typed = copyEditSchema.safeParse({ editedText: draft });
  const editedText = typed.data?.editedText;

  return (
    <View style={styles.editor}>
      <Field
        label={`Your ${cardName(result)} text`}
        multiline
        autoFocus
        value={draft}
        hint={result.type === 'marketplace' ? LISTING_HINT : undefined}
        error={typed.error?.issues[0].message}
        onChangeText={(text) => jot('edits', result.id, text)}
        style={result.text.length > LONG_TEXT && { height }}
      />
      <ErrorNotice error={edit.error} />
      <ButtonRow>
        <Button
          kind="secondary"
          label="Cancel"
          onPress={() => jot('edits', result.id, undefined)}
        />
        <Button
          label="Save"
          busy={edit.isPending}
          disabled={!online || !editedText}
          onPress={() => edit.mutate(editedText === result.text ? null : draft)}
        />
      </ButtonRow>
      {draft !== result.text && (
        <Button
          kind="quiet"
          label="Restore the original"
          onPress={() => jot('edits', result.id, result.text)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: space.md },
});
