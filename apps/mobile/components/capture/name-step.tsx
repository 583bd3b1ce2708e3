import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { fitInto, projectNameSchema } from '#contract';

import { Footer } from '@/components/layout/footer';
import { NameField } from '@/components/project/name-field';
import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useOnline } from '@/hooks/use-online';
import { useCreateProject, type NewProduct } from '@/hooks/use-uploads';
import { colours, radii } from '@/theme';
import { projectPath } from '@/utils/navigation';

import { CroppedPhoto } from './cropped-photo';
import { StepFrame } from './step-frame';

interface NameStepProps extends NewProduct {
  onChange: (name: string) => void;
  onBack: () => void;
}

const PREVIEW_ROOM = { width: 280, height: 240 };

export function NameStep({ photo, crop, name, onChange, onBack }: NameStepProps) {
  const create = useCreateProject();
  const online = useOnline();
  const [tried, setTried] = useState(false);
  const { dialog, allowLeaving } = useLeaveGuard(name !== '');

  const submit = () => {
    setTried(true);
    const valid = projectNameSchema.safeParse(name);
    if (!valid.success || create.isPending) return;
    create.mutate(
      { photo, crop, name: valid.data },
      {
        onSuccess: (project) => {
          allowLeaving();
          router.replace(projectPath(project.id));
        },
      },
    );
  };

  const footer = (
    <Footer>
      <ErrorNotice error={create.error} />
      {create.isPending && (
        <View>
          <ProgressBar accessibilityLabel="Uploading" animatedValue={create.progress} />
        </View>
      )}
      <Button label="Create project" busy={create.isPending} disabled={!online} onPress={submit} />
    </Footer>
  );
  return (
    <StepFrame step={3} title="Name" script="it" onBack={onBack} footer={footer}>
      {photo.size && crop ? (
        <View style={styles.preview}>
          <CroppedPhoto
            uri={photo.uri}
            photo={photo.size}
            crop={crop}
            scale={fitInto(crop, PREVIEW_ROOM).width / crop.width}
          />
        </View>
      ) : (
        <Notice message="This photo's format can't be shown or cropped here, so it goes up whole. You will see it in a moment." />
      )}
      <NameField name={name} tried={tried} onChange={onChange} onSubmit={submit} />
      {dialog}
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',
    marginTop: 12,
    borderRadius: radii.card,
    backgroundColor: colours.chequer,
    overflow: 'hidden',
  },
});
