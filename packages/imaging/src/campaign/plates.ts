import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import type { ModelLook, Point, Size } from '#contract';

export type PlateName =
  | 'carry'
  | 'walk'
  | 'forearm'
  | 'back'
  | 'palm'
  | 'raised'
  | 'cradle'
  | 'face'
  | 'glance'
  | 'profile'
  | 'neck'
  | 'portrait'
  | 'stride'
  | 'stand'
  | 'skip'
  | 'top-front'
  | 'top-away'
  | 'dress-front'
  | 'dress-away';

/** The figure's own left and right. */
export type Side = 'L' | 'R';
type Paired =
  'temple' | 'lobe' | 'neck' | 'shoulder' | 'elbow' | 'wrist' | 'knee' | 'ankle' | 'heel' | 'toe';
type Single = 'nose' | 'grip' | 'forearm' | 'palm' | 'palms' | 'nape' | 'chest' | 'waist';
export type Anchor = Single | `${Paired}${Side}`;

/** As tools/plates/figures writes it. */
interface PlateRecord extends Size {
  pixelsPerMetre: number;
  topHeight: number;
  anchors: Record<Anchor, [number, number]>;
}

/** A rendered figure. Lengths are metres from the picture's top left, after any mirroring. */
export interface Plate extends Size {
  name: PlateName;
  picture: string;
  /** Red and green are the left and right arm; blue is what passes in front of the product. */
  masks: string;
  mirrored: boolean;
  /** The top edge's height above the floor. */
  topHeight: number;
  at: (anchor: Anchor) => Point;
  /** The sides as they are seen: the one on the picture's left first. */
  sides: [Side, Side];
}

export function platePath(name: string): string {
  return fileURLToPath(new URL(`../../plates/figures/${name}`, import.meta.url));
}

export async function loadPlate(
  look: ModelLook,
  name: PlateName,
  mirrored: boolean,
): Promise<Plate> {
  const record = JSON.parse(
    await readFile(platePath(`${look}/${name}.json`), 'utf8'),
  ) as PlateRecord;
  const { pixelsPerMetre, topHeight, anchors } = record;
  return {
    name,
    picture: platePath(`${look}/${name}.webp`),
    masks: platePath(`masks/${name}.webp`),
    mirrored,
    topHeight,
    width: record.width / pixelsPerMetre,
    height: record.height / pixelsPerMetre,
    sides: mirrored ? ['L', 'R'] : ['R', 'L'],
    at(anchor) {
      const [x, y] = anchors[anchor];
      return { x: (mirrored ? record.width - x : x) / pixelsPerMetre, y: y / pixelsPerMetre };
    },
  };
}
