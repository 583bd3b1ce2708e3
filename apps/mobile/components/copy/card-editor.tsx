import { StyleSheet, View } from 'react-native';

import { copyEditSchema, type CopyResult } from '#contract';

import { Button } from '@/components/ui/button';
import { Columns } from '@/components/ui/columns';
import { Field } from '@/components/ui/field';
import { ErrorNotice } from '@/components/ui/notice';
import { useEditCard } from '@/hooks/use-copy';
import { useOnline } from '@/hooks/use-online';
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

export function CardEditor({ projectId, result, draft }: CardEditorProps) {
  const edit = useEditCard(projectId, result.id);
  const online = useOnline();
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
        style={result.text.length > LONG_TEXT && styles.tall}
      />
      <ErrorNotice error={edit.error} />
      <Columns count={2}>
        <Button
          kind="secondary"
          label="Cancel"
          onPress={() => jot('edits', result.id, undefined)}
          style={styles.button}
        />
        <Button
          label="Save"
          busy={edit.isPending}
          disabled={!online || !editedText}
          onPress={() => edit.mutate(editedText === result.text ? null : draft)}
        />
      </Columns>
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
  tall: { height: 220 },
  button: { flexGrow: 1 },
});
