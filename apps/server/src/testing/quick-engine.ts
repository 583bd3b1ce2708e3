import { setTimeout as sleep } from 'node:timers/promises';

import { neutralMood, Refusal } from '#contract';

import { assetFiles, productFiles } from '../storage/files';

const shape = { width: 800, height: 900, footing: [1], cutEdges: [], warmth: 0, doubtful: false };
const stance = { angle: 'eyeLevel', sizeCm: 30 };
const reading = {
  product: 'tote bag',
  category: 'bag',
  colours: ['beige'],
  alternatives: ['handbag'],
  labelText: [],
};
const preview = { image: 'data:image/png;base64,', width: 64, height: 64 };

const media = (main: string, content: Buffer | string) => ({
  width: 1640,
  height: 2050,
  files: { [main]: Buffer.from(content), [assetFiles.thumbnail]: Buffer.from('thumbnail') },
});
const cutoutFiles = (content: string) =>
  Object.fromEntries(Object.values(productFiles).map((name) => [name, Buffer.from(content)]));

/**
 * An engine with no pixels, for tests of money and order. What it makes describes what it was
 * asked for, and a photo that reads "blank" has no product.
 */
export function quickEngine({ workMs = 0 } = {}) {
  const work = async <T>(result: T) => (workMs ? sleep(workMs, result) : result);
  const makePicture = (staging) => work(media(assetFiles.picture, JSON.stringify(staging)));
  const makeFilm = (...request) => work(media(assetFiles.film, JSON.stringify(request)));
  const warmUp = async () => {};
  return {
    intake: {
      takePhoto: async (bytes) => media(assetFiles.picture, bytes),
      takeAdCard: async (_, provenance) => media(assetFiles.picture, JSON.stringify(provenance)),
      takeReference: async (bytes) => ({
        ...media(assetFiles.picture, bytes),
        mood: { ...neutralMood, tint: '#aa5500', tintFrom: 'reference' },
      }),
    },
    cutter: {
      warmUp,
      async cutOutPhoto({ jpeg }) {
        if (String(jpeg) === 'blank')
          throw new Refusal('no_product', 'No product found in this photo.');
        return work({
          files: cutoutFiles('cut-out'),
          cutout: { shape: { ...shape, footing: [jpeg.length] } },
        });
      },
      previewCutout: async () => preview,
      editCutout: async () => ({
        files: cutoutFiles('edited'),
        shape: { ...shape, width: 700 },
        stance,
      }),
    },
    reader: {
      warmUp,
      recognise: async () => ({ reading, stance }),
      readLabel: async () => ['Fernleaf'],
    },
    studio: {
      warmUp,
      makePicture,
      chooseStance: async () => ({ ...stance, sizeCm: 2 }),
      previewPicture: async () => preview,
      previewBackdrop: async (plate) => Buffer.from(JSON.stringify(plate)),
    },
    long: {
      makePicture,
      makeProVideo: makeFilm,
      makeGridVideo: makeFilm,
      makeCatalogue: async ({ title }) => Buffer.from(`%PDF ${title}`),
    },
    text: {
      warmUp,
      writeCards: (request) =>
        work(
          request.types.map((type) => ({
            type,
            text: `${type} ${request.seed} ${request.reading.product}`,
          })),
        ),
    },
    canMakeFilms: async () => true,
    close() {},
  };
}
