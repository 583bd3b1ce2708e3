import { findKind, type Kind } from '#contract';

/** What the stance needs to know of a product. */
export type Build = Pick<Kind, 'sizeCm' | 'rests'> &
  Partial<Pick<Kind, 'id' | 'category' | 'wear'>>;

const TABLE_TOP: Build = { sizeCm: 25, rests: 'either' };

/** Goods that are no kind of their own, and would look wrong as table-top things. */
const others: [Build, string][] = [
  [
    { sizeCm: 150, rests: 'stands' },
    'bed, bed frame, bench, cabinet, cupboard, sideboard, wardrobe, tv stand, coat rack, crib, cot, piano, fridge, refrigerator, scooter, motorcycle, wheelbarrow, ladder, cat tree',
  ],
  [
    { sizeCm: 80, rests: 'stands' },
    'ottoman, pouf, pouffe, footstool, stroller, pram, pushchair, rocking horse, washing machine, lawn mower, barbecue, tv, television',
  ],
  [
    { sizeCm: 45, rests: 'stands' },
    'microwave, mixer, air fryer, printer, sewing machine, toolbox, dollhouse, monitor',
  ],
  [
    { sizeCm: 80, rests: 'lies' },
    'poncho, cape, kimono, gilet, fleece, jersey, kaftan, dungarees, overalls, romper, sari, nightdress, nightgown, tracksuit, tights, sarong, shawl, doormat, bath mat, pillowcase',
  ],
  [
    { sizeCm: 22, rests: 'lies' },
    'wrench, spanner, pliers, saw, chisel, trowel, shears, scissors, paintbrush, pencil, ruler, comb, toothbrush, fork, spoon, chopsticks, whisk, spatula, ladle, tongs, peeler, napkin, placemat, briefs, underwear, lanyard, watch strap, cable',
  ],
];

export function buildOf(product: string | null): Build {
  if (!product) return TABLE_TOP;
  const noun = ` ${product.trim().toLowerCase()}`;
  const endsIn = (name: string) => noun.endsWith(` ${name}`) || noun.endsWith(` ${name}s`);
  const other = others.find(([, names]) => names.split(', ').some(endsIn));
  // A toy piano is no piano.
  return findKind(product) ?? (noun.startsWith(' toy ') ? undefined : other?.[0]) ?? TABLE_TOP;
}
