import Images from 'lucide-react-native/icons/images';
import Link from 'lucide-react-native/icons/link';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Asset, ProjectDetail } from '#contract';
import { messageOf } from '@/api/errors';
import { AssetImage } from '@/components/assets/asset-image';
import { AssetPicker } from '@/components/assets/asset-picker';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Dialog } from '@/components/ui/dialog';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { ErrorNotice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { useOnline } from '@/hooks/use-online';
import { useAddReference } from '@/hooks/use-uploads';
import { radii } from '@/theme';
import { pickPhoto } from '@/utils/device/photos';

interface ReferencePickerProps {
  project: ProjectDetail;
  reference: Asset | undefined;
  /** Pure white stays pure, so a reference has nothing to change there. */
  onPureWhite: boolean;
  onChange: (reference: Asset | undefined) => void;
}

export function ReferencePicker({
  project,
  reference,
  onPureWhite,
  onChange,
}: ReferencePickerProps) {
  const add = useAddReference(project.id, onChange);
  const [linking, setLinking] = useState(false);
  const offline = !useOnline();
  const earlier = project.assets.filter(({ kind }) => kind === 'reference');

  const fromGallery = async () => {
    const file = await pickPhoto();
    if (file) add.mutate(file);
  };

  return (
    <Section
      title="Reference image"
      hint="Optional. The backdrop takes on its colours and mood. Your product stays as it is."
    >
      {reference ? (
        <ListRow
          title={onPureWhite ? 'Not used on pure white' : 'Reference applied'}
          subtitle={onPureWhite ? 'Choose another backdrop to see it.' : undefined}
          leading={<AssetImage asset={reference} style={styles.thumbnail} />}
          trailing={
            <IconButton icon={X} label="Remove reference" onPress={() => onChange(undefined)} />
          }
        />
      ) : (
        <>
          <ButtonRow>
            <Button
              kind="secondary"
              icon={Images}
              label="From gallery"
              busy={add.isPending}
              disabled={offline}
              onPress={fromGallery}
            />
            <Button
              kind="secondary"
              icon={Link}
              label="From a link"
              disabled={offline}
              onPress={() => setLinking(true)}
            />
          </ButtonRow>
          <ErrorNotice error={add.error} />
          {earlier.length > 0 && (
            <AssetPicker
              assets={earlier}
              selectedIds={[]}
              max={1}
              onChange={([id]) => onChange(earlier.find((asset) => asset.id === id))}
            />
          )}
        </>
      )}
      {linking && (
        <LinkDialog projectId={project.id} onAdded={onChange} onClose={() => setLinking(false)} />
      )}
    </Section>
  );
}

interface LinkDialogProps {
  projectId: string;
  onAdded: (reference: Asset) => void;
  onClose: () => void;
}

function LinkDialog({ projectId, onAdded, onClose }: LinkDialogProps) {
  const [url, setUrl] = useState('');
  const add = useAddReference(projectId, onAdded);
  const submit = () => add.mutate(url, { onSuccess: onClose });
  return (
    <Dialog
      visible
      title="Reference from a link"
      confirm={{ label: 'Use image', busy: add.isPending, disabled: !url.trim(), onPress: submit }}
      onClose={onClose}
    >
      <Field
        label="Image link"
        placeholder="https://"
        hint="An https link to the image itself, not to a page."
        value={url}
        onChangeText={setUrl}
        onSubmitEditing={submit}
        error={add.error && messageOf(add.error)}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: radii.control },
});
