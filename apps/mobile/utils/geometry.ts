import type { Size } from '#contract';

export interface Point {
  x: number;
  y: number;
}

/** The largest size with the proportions of `picture` that fits in `room`. */
export function fitWithin(picture: Size, room: Size): Size {
  const scale = Math.min(room.width / picture.width, room.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}
