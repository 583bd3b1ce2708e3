import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { Box } from '#contract';

import { wholeOf } from '@/utils/photo/crop';
import type { Photo } from '@/utils/photo/intake';

import { CropStep } from './crop-step';
import { NameStep } from './name-step';
import { ShootStep } from './shoot-step';

/** Photo, crop, name. Going back a step keeps what the later ones held. */
export function CaptureScreen() {
  const [photo, setPhoto] = useState<Photo>();
  const [crop, setCrop] = useState<Box>();
  const [cropped, setCropped] = useState(false);
  const [name, setName] = useState('');

  const stepBack = () => (cropped ? setCropped(false) : setPhoto(undefined));
  useEffect(() => {
    if (!photo || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      stepBack();
      return true;
    });
    return () => listener.remove();
  });

  if (!photo) {
    const begin = (taken: Photo) => {
      setPhoto(taken);
      setCrop(taken.size && wholeOf(taken.size));
    };
    return <ShootStep onPhoto={begin} />;
  }
  if (photo.size && crop && !cropped) {
    return (
      <CropStep
        uri={photo.uri}
        photo={photo.size}
        crop={crop}
        onChange={setCrop}
        onBack={stepBack}
        onDone={() => setCropped(true)}
      />
    );
  }
  return <NameStep photo={photo} crop={crop} name={name} onChange={setName} onBack={stepBack} />;
}
