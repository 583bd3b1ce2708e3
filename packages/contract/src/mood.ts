import { z } from 'zod';

import { backdrops, type Backdrop } from './backdrops';
import { hexColourSchema, type Brand } from './brand';
import { clamp } from './numbers';
import type { CutoutShape, Stance } from './product';

const amount = z.coerce.number().min(-1).max(1).default(0);

/** How a set is graded and dressed; it never touches the product. Parses from a query string too. */
export const moodSchema = z.object({
  warmth: amount.describe('From cold to warm light'),
  brightness: amount.describe('From dim to bright'),
  vividness: amount.describe('From muted to vivid'),
  tint: hexColourSchema.optional(),
  tintFrom: z
    .enum(['brand', 'reference'])
    .optional()
    .describe("A brand's tint colours only walls; a reference's colours the whole backdrop"),
  props: z.enum(['shown', 'hidden']).default('shown'),
  ground: z.literal('floor').optional().describe("In place of the set's table, where it has one"),
});
export type Mood = z.infer<typeof moodSchema>;

export const neutralMood: Mood = moodSchema.parse({});

type Grade = 'warmth' | 'brightness' | 'vividness';

const gradeCues: Record<Grade, { more: string[]; less: string[] }> = {
  warmth: {
    more: ['warm', 'golden', 'sunny', 'cosy', 'cozy', 'earthy', 'sunset'],
    less: ['cool', 'cold', 'icy', 'crisp', 'fresh'],
  },
  brightness: {
    more: ['bright', 'airy', 'luminous', 'clean'],
    less: ['dark', 'moody', 'dramatic', 'night', 'noir'],
  },
  vividness: {
    more: ['vivid', 'vibrant', 'bold', 'colourful', 'colorful'],
    less: ['muted', 'pastel', 'faded', 'neutral', 'monochrome'],
  },
};
const bareCues = ['minimal', 'minimalist', 'minimalistic', 'uncluttered'];
const CUE_WEIGHT = 0.5;
const PRODUCT_LIGHT_WEIGHT = 0.5;
/** In a set brighter than its own photo, a white shirt looks grey. */
const PRODUCT_DIMNESS_WEIGHT = 0.35;

/** Beside a cup or a vase, a product outside this range would look like a toy or a monument. */
const PROP_SCALE_CM = { min: 7, max: 45 };
const TOO_LARGE_FOR_A_TABLE_CM = 55;

/** "No marble" and "not too dark" ask for the opposite, so the rest of that clause is dropped. */
const refusedClause =
  /\b(?:no|not|never|avoid|without|nothing|don['’]t)\b.*?(?=[.,;\n]|\bbut\b|$)/g;

/** The words of a brand's visual notes that ask for something, in order and without accents. */
export function wishesOf({ visualNotes }: Pick<Brand, 'visualNotes'>): string[] {
  const plain = visualNotes
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  return plain.replace(refusedClause, ' ').match(/[a-z]+/g) ?? [];
}

export interface MoodSources {
  brand?: Brand | null;
  /** What `referenceMood` read from the seller's reference image. It wins over the brand. */
  reference?: Mood | null;
  shape?: Pick<CutoutShape, 'warmth'> | null;
  stance?: Pick<Stance, 'sizeCm' | 'dimness'> | null;
}

export function moodFor({ brand, reference, shape, stance }: MoodSources): Mood {
  const wishes = brand ? wishesOf(brand) : [];
  const wishesFor = (cues: string[]) => cues.some((cue) => wishes.includes(cue));
  const asked = (grade: Grade) => {
    const { more, less } = gradeCues[grade];
    return reference?.[grade] ?? CUE_WEIGHT * (Number(wishesFor(more)) - Number(wishesFor(less)));
  };
  const outOfScale =
    stance && (stance.sizeCm < PROP_SCALE_CM.min || stance.sizeCm > PROP_SCALE_CM.max);
  const tint = reference ? reference.tint : brand?.colours[0];

  return {
    warmth: tidyAmount(asked('warmth') + PRODUCT_LIGHT_WEIGHT * (shape?.warmth ?? 0)),
    brightness: tidyAmount(asked('brightness') - PRODUCT_DIMNESS_WEIGHT * (stance?.dimness ?? 0)),
    vividness: tidyAmount(asked('vividness')),
    ...(tint && { tint, tintFrom: reference ? 'reference' : 'brand' }),
    props: outOfScale || wishesFor(bareCues) ? 'hidden' : 'shown',
    ...(stance && stance.sizeCm >= TOO_LARGE_FOR_A_TABLE_CM && { ground: 'floor' }),
  };
}

/** Coarse steps let similar products share one cached preview of the backdrop. */
function tidyAmount(value: number): number {
  return Math.round(clamp(value, -1, 1) * 20) / 20 || 0;
}

/** The backdrop that the brand's notes ask for: a set before a colour, a name before a hint. */
export function suggestBackdrop(brand: Brand | null | undefined): Backdrop | undefined {
  const wishes = brand ? wishesOf(brand) : [];
  const sets = backdrops.filter(({ group }) => group !== 'colour');
  const firstWished = (among: readonly Backdrop[], cuesOf: (backdrop: Backdrop) => string[]) =>
    wishes.flatMap((wish) => among.filter((backdrop) => cuesOf(backdrop).includes(wish))).at(0);
  return (
    firstWished(sets, ({ id }) => [id]) ??
    firstWished(sets, ({ cues }) => cues) ??
    firstWished(backdrops, ({ cues }) => cues)
  );
}
