import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { chooseFile, drawToFile } from '@/utils/device/photos.web';
import { wholeOf } from '@/utils/photo/crop';

import type { Camera } from './use-camera';

/** In a browser expo-camera gives 640 px and calls a CDN, so the stream is opened here. */
const sharpestRearCamera = {
  video: { facingMode: 'environment', width: { ideal: 4032 }, height: { ideal: 3024 } },
};

const systemCamera: Camera = {
  state: 'system',
  view: null,
  take: () => chooseFile({ accept: 'image/*', capture: 'environment' }),
};

function release(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export function useCamera(): Camera {
  const [state, setState] = useState<Camera['state']>('starting');
  const video = useRef<HTMLVideoElement>(null);
  const inFront = useIsFocused();

  useEffect(() => {
    if (!isSecureContext || !inFront) return;
    const opening = navigator.mediaDevices.getUserMedia(sharpestRearCamera);
    opening.then(
      (stream) => video.current && (video.current.srcObject = stream),
      (error: DOMException) => setState(error.name === 'NotAllowedError' ? 'denied' : 'missing'),
    );
    return () => {
      setState('starting');
      void opening.then(release, () => undefined);
    };
  }, [inFront]);

  // Over plain http a page gets no stream.
  if (!isSecureContext) return systemCamera;

  const view = (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      onPlaying={() => setState('live')}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
  const take = async () => {
    if (!video.current) return null;
    const size = { width: video.current.videoWidth, height: video.current.videoHeight };
    return drawToFile(video.current, { crop: wholeOf(size), size, format: 'jpeg', quality: 1 });
  };
  return { state, view, take };
}
