import {
  findBackdrop,
  studioLookSchema,
  suggestBackdrop,
  untouchedPlacement,
  type Brand,
  type StudioLook,
} from '#contract';

export function openingLook(brand: Brand | undefined): StudioLook {
  return studioLookSchema.parse({ backdrop: suggestBackdrop(brand)?.id });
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
