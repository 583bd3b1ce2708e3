import html2canvas from 'html2canvas';

import type * as Phone from './flatten';

export const layoutSizeFor: typeof Phone.layoutSizeFor = (pixels) => pixels;

export const flatten: typeof Phone.flatten = async (view, { width, height }) => {
  const element = view as unknown as HTMLElement;
  const canvas = await html2canvas(element, {
    width,
    height,
    windowWidth: width,
    windowHeight: height,
    scale: 1,
    logging: false,
    ignoreElements: (other) =>
      document.body.contains(other) && !other.contains(element) && !element.contains(other),
    // Out of its parents, it is free of the preview's scale and clipping.
    onclone: (page, clone) => page.body.replaceChildren(clone),
  });
  return { uri: canvas.toDataURL('image/jpeg', 0.95), mimeType: 'image/jpeg' };
};
