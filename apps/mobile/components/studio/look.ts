import {
  entersFromTheTop,
  findBackdrop,
  studioLookSchema,
  suggestBackdrop,
  untouchedPlacement,
  type Brand,
  type ReadyProduct,
  type StudioLook,
} from '#contract';

/** Width over height, past which a product that hangs from the top leaves half a square empty. */
const TOO_WIDE_FOR_A_SQUARE = 1.6;

/** Blades of grass over a product's base look like damage anywhere but on the lawn. */
export function openingLook(brand: Brand | undefined, { shape }: ReadyProduct): StudioLook {
  const isWide = shape.width > TOO_WIDE_FOR_A_SQUARE * shape.height;
  return studioLookSchema.parse({
    backdrop: suggestBackdrop(brand)?.id ?? (shape.inGrass ? 'lawn' : undefined),
    aspectRatio: isWide && entersFromTheTop(shape) ? '16:9' : undefined,
  });
}

/** The scale and baseline carry over to the next product. The angle and turn were that photo's own. */
export function carriedOver({ backdrop, colour, aspectRatio, placement }: StudioLook): StudioLook {
  return { backdrop, colour, aspectRatio, placement: placement && { ...placement, rotation: 0 } };
}

export function looksAlike(a: StudioLook, b: StudioLook): boolean {
  const essence = ({ backdrop, colour, aspectRatio, placement = untouchedPlacement }: StudioLook) =>
    [backdrop, colour, aspectRatio, placement.x, placement.y, placement.scale].join();
  return essence(a) === essence(b);
}

export function describeLook(look: StudioLook): string {
  return `${findBackdrop(look).name}, ${look.aspectRatio}`;
}
