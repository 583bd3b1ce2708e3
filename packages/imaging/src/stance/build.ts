import { findKind, type Kind } from '#contract';

/** What the stance needs to know of a product. */
export type Build = Pick<Kind, 'sizeCm' | 'rests'> &
  Partial<Pick<Kind, 'id' | 'category' | 'wear'>>;

const TABLE_TOP: Build = { sizeCm: 25, rests: 'either' };

/** Goods that are no kind of their own, and would look wrong as table-top things. */
const others: [Build, string][] = [
  [
    { sizeCm: 150, rests: 'stands' },
    'bench, cabinet, cupboard, wardrobe, closet, armoire, tv stand, coat rack, room divider, mattress, crib, cot, piano, fridge, refrigerator, scooter, motorcycle, car, wheelbarrow, ladder, cat tree, christmas tree, treadmill, trampoline, kayak, hammock, ironing board, clothes airer',
  ],
  [
    { sizeCm: 80, rests: 'stands' },
    'ottoman, pouf, pouffe, footstool, bean bag, storage chest, shoe rack, rocking horse, tricycle, wheelchair, deckchair, washing machine, dishwasher, oven, vacuum cleaner, lawn mower, barbecue, golf bag, punching bag',
  ],
  [
    { sizeCm: 45, rests: 'stands' },
    'microwave, microwave oven, mixer, printer, typewriter, toolbox, dollhouse, bin, crate, aquarium, exercise ball, air conditioner',
  ],
  [
    { sizeCm: 10, rests: 'stands' },
    'golf ball, spinning top, napkin ring, soap dish, padlock, light bulb, hip flask',
  ],
  [{ sizeCm: 25, rests: 'stands' }, 'paper towels, tea set, gift bag'],
  [
    { sizeCm: 80, rests: 'lies' },
    'poncho, cape, jersey, kaftan, romper, sari, kilt, kurta, abaya, wetsuit, leotard, corset, nightdress, nightgown, sarong, bath mat, pillowcase',
  ],
  [
    { sizeCm: 22, rests: 'lies' },
    'wrench, spanner, pliers, saw, chisel, trowel, shears, scissors, paintbrush, pencil, ruler, comb, toothbrush, fork, spoon, chopsticks, whisk, spatula, ladle, tongs, peeler, napkin, briefs, underwear, lanyard, cable, magnifying glass',
  ],
];

const otherBuild = (fits: (name: string) => boolean) =>
  others.find(([, names]) => names.split(', ').some(fits))?.[0];

export function buildOf(product: string | null): Build {
  if (!product) return TABLE_TOP;
  const noun = ` ${product.trim().toLowerCase()}`;
  const endsIn = (name: string) => noun.endsWith(` ${name}`) || noun.endsWith(` ${name}s`);
  return (
    // A spinning top is no top, and a toy piano is no piano.
    otherBuild((name) => name.includes(' ') && endsIn(name)) ??
    findKind(product) ??
    (noun.startsWith(' toy ') ? undefined : otherBuild(endsIn)) ??
    TABLE_TOP
  );
}
