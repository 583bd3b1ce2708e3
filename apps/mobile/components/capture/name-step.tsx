import { CommonActions, type NavigationState } from '@react-navigation/native';
import { Redirect, useNavigation } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { fitInto, projectNameSchema } from '#contract';
import { Footer } from '@/components/layout/footer';
import { NameField } from '@/components/project/name-field';
import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { useOnline } from '@/hooks/use-online';
import { useCreateProject } from '@/hooks/use-uploads';
import { useNewProduct } from '@/store/new-product';
import { colours, radii } from '@/theme';

import { CroppedPhoto } from './cropped-photo';
import { StepFrame } from './step-frame';

const PREVIEW_ROOM = { width: 280, height: 240 };

/** Back from a new project leads to where Capture was opened, not through its steps. */
const replaceCaptureWith = (projectId: string) => (stack: NavigationState) => {
  const earlier = stack.routes.filter(({ name }) => !name.startsWith('capture/'));
  const routes = [...earlier, { name: 'product/[projectId]/index', params: { projectId } }];
  // The stack keeps its key, so that a browser drops the steps from its history too.
  return CommonActions.reset({ ...stack, index: earlier.length, routes } as NavigationState);
};

export function NameStep() {
  const navigation = useNavigation();
  const { photo, crop, name } = useNewProduct();
  const create = useCreateProject();
  const online = useOnline();
  const [tried, setTried] = useState(false);

  if (!photo) return <Redirect href="/capture" />;

  const submit = () => {
    setTried(true);
    const valid = projectNameSchema.safeParse(name);
    if (!valid.success || create.isPending) return;
    create.mutate(
      { photo, crop, name: valid.data },
      {
        onSuccess: (project) => {
          navigation.dispatch(replaceCaptureWith(project.id));
          useNewProduct.setState({ name: '' });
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
    <StepFrame step={3} title="Name" script="it" footer={footer}>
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
      <NameField
        name={name}
        tried={tried}
        onChange={(typed) => useNewProduct.setState({ name: typed })}
        onSubmit={submit}
      />
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'center',

    borderRadius: radii.card,
    backgroundColor: colours.chequer,
    overflow: 'hidden',
  },
});
