import {
  previewSchema,
  type BackdropChoice,
  type CameraAngle,
  type Mood,
  type StudioPreviewRequest,
} from '#contract';

import { http, request } from './client';

export interface Plate extends BackdropChoice {
  angle: CameraAngle;
  mood: Mood;
}

/** The address of a backdrop's empty square picture. */
export function plateUrl({ backdrop, colour, angle, mood }: Plate, side: 256 | 512 | 1024): string {
  const params = { angle, side, colour, ...mood };
  return http.getUri({ url: `/backdrops/${backdrop}`, params });
}

export function previewStudio(data: StudioPreviewRequest, signal: AbortSignal) {
  return request(previewSchema, { method: 'POST', url: '/previews/studio', data, signal });
}
