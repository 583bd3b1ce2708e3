import type { CameraAngle } from './product';

export const backdropGroups = ['colour', 'concept', 'location'] as const;
export type BackdropGroup = (typeof backdropGroups)[number];

export interface Backdrop {
  id: string;
  name: string;
  group: BackdropGroup;
  /** A surface's own colour, or the colour that stands for a set until its picture loads. */
  swatch: string;
  /** Words in a brand's visual notes that ask for this backdrop. */
  cues: string[];
  /** How wide the plate looks, in a set with things whose size everyone knows. */
  spanCm?: Partial<Record<CameraAngle, number>>;
  /** The edge of the plate at which a prop or some other feature stands. */
  dressedSide?: Partial<Record<CameraAngle, 'left' | 'right'>>;
  /** Things too large for its table stand on the plates in `<id>-floor`. */
  hasFloor?: boolean;
}

function colour(id: string, name: string, swatch: string): Backdrop {
  return { id, name, group: 'colour', swatch, cues: [id] };
}

function set(group: BackdropGroup, id: string, name: string, swatch: string, cues: string) {
  return { id, name, group, swatch, cues: [id, ...cues.split(' ')] };
}

const onTheLeft = { eyeLevel: 'left', above: 'left' } as const;

/** The marketplace backdrop: pure white at the borders, whatever the mood. */
export const WHITE_BACKDROP = 'white';

/** A concept or location needs three plates under its id; tools/plates renders them. */
export const backdrops: readonly Backdrop[] = [
  colour(WHITE_BACKDROP, 'Pure white', '#ffffff'),
  colour('cream', 'Cream', '#f3ead9'),
  colour('sand', 'Sand', '#dfc9ab'),
  colour('blush', 'Blush', '#efc9c2'),
  colour('terracotta', 'Terracotta', '#c4714f'),
  colour('butter', 'Butter', '#f5dc8c'),
  colour('sage', 'Sage', '#b4c2a5'),
  colour('forest', 'Forest', '#33564a'),
  colour('sky', 'Sky', '#bdd6e8'),
  colour('navy', 'Navy', '#283a5e'),
  colour('lilac', 'Lilac', '#cfc3e3'),
  colour('grey', 'Soft grey', '#d9d9da'),
  colour('charcoal', 'Charcoal', '#38393c'),
  {
    ...set('concept', 'marble', 'Marble', '#e6e0d8', 'luxury luxurious elegant classic spa'),
    // At eye level the frame stays on the middle of the plinth.
    dressedSide: { above: 'left' },
  },
  {
    ...set('concept', 'wood', 'Oak', '#c4a27a', 'oak wooden rustic handmade scandinavian nordic'),
    dressedSide: onTheLeft,
  },
  set('concept', 'linen', 'Linen', '#ddd2c0', 'fabric soft natural cosy cozy boho'),
  {
    ...set('concept', 'concrete', 'Concrete', '#b0aeaa', 'industrial brutalist modern streetwear'),
    dressedSide: onTheLeft,
  },
  set('concept', 'slate', 'Slate', '#2e3134', 'dark moody black dramatic noir'),
  {
    ...set('location', 'cafe', 'Café', '#8a6a4c', 'coffee bistro parisian vintage'),
    spanCm: { eyeLevel: 52, above: 52, flatLay: 52 },
    dressedSide: { ...onTheLeft, flatLay: 'right' },
  },
  set('location', 'garden', 'Garden', '#7f9a54', 'botanical plants organic outdoor nature'),
  set('location', 'lawn', 'Lawn', '#6b8c3a', 'grass park picnic meadow'),
  {
    ...set('location', 'coast', 'Coast', '#8fc0cf', 'beach sea ocean coastal summer mediterranean'),
    dressedSide: { flatLay: 'left' },
  },
  {
    ...set('location', 'loft', 'Loft', '#d8cdbd', 'home interior apartment homely lifestyle'),
    hasFloor: true,
  },
];

export interface BackdropChoice {
  backdrop: string;
  /** A brand colour, which stands in for the chosen surface colour. */
  colour?: string;
}

export function findBackdrop({ backdrop, colour: brandColour }: BackdropChoice): Backdrop {
  const found = backdrops.find(({ id }) => id === backdrop);
  if (!found) throw new RangeError(`There is no backdrop "${backdrop}".`);
  if (!brandColour || found.group !== 'colour') return found;
  return colour('brand', 'Brand colour', brandColour);
}
