/** The name of every file that the store holds, by the kind of row that owns its folder. */
export const assetFiles = {
  picture: 'picture.jpg',
  alpha: 'alpha.png',
  film: 'film.mp4',
  thumbnail: 'thumbnail.webp',
} as const;

export const productFiles = {
  cutout: 'cutout.png',
  thumbnail: 'cutout.webp',
  editState: 'edit-state.bin',
} as const;

export const CATALOGUE_FILE = 'catalogue.pdf';

export type Files = Record<string, Buffer>;
