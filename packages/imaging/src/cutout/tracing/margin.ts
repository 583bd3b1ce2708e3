import { boundsOf, maskOf, quantile, wholeOf, type Box } from '../../pixels/plane';
import { openRaster } from '../../pixels/raster';
import type { Raster, StoredPhoto } from '../../types';

/** Added on each side, as a share of the photo's long side. */
const MARGIN = 0.25;
/** A plain ground takes this share of the border, and this many corners. */
const PLAIN = { share: 0.5, corners: 3 };
/**
 * Levels by which a ground may vary, and by which a product then stands out. On a retouched ground
 * even a white product shows. On a lit one, less would take shading for the product.
 */
const GROUNDS = [
  { varies: 1, standsOut: 10 },
  { varies: 10, standsOut: 60 },
];
/** What lies on it spans this share of the width and of the height in a tight crop. */
const TIGHT = 0.9;

/** The colour of the picture's ground, if that is plain and what lies on it leaves little free. */
function groundOfTightCrop(picture: Raster) {
  const { data, width, height } = picture;
  const across = Array.from({ length: width }, (_, x) => [x, (height - 1) * width + x]);
  const down = Array.from({ length: height }, (_, y) => [y * width, (y + 1) * width - 1]);
  const border = [...across, ...down].flat();
  const corners = [...across[0], ...across[width - 1]];
  const [r, g, b] = [0, 1, 2].map((band) =>
    quantile(
      Float32Array.from(border, (at) => data[at * 3 + band]),
      0.5,
    ),
  );
  const differenceAt = (at: number) =>
    Math.max(
      Math.abs(data[at * 3] - r),
      Math.abs(data[at * 3 + 1] - g),
      Math.abs(data[at * 3 + 2] - b),
    );
  const isTight = GROUNDS.some(({ varies, standsOut }) => {
    const plain = (places: number[]) => places.filter((at) => differenceAt(at) <= varies).length;
    if (plain(border) < PLAIN.share * border.length || plain(corners) < PLAIN.corners) return false;
    const filled = boundsOf(maskOf(picture, (at) => differenceAt(at) > standsOut));
    return filled && filled.width >= TIGHT * width && filled.height >= TIGHT * height;
  });
  return isTight ? { r, g, b } : null;
}

/** A tight crop with more of its plain ground all round, and the place of the original in that. */
export async function withMargin(
  picture: Raster,
): Promise<{ photo: StoredPhoto; inner: Box } | null> {
  const ground = groundOfTightCrop(picture);
  if (!ground) return null;
  const side = Math.round(MARGIN * Math.max(picture.width, picture.height));
  const { data: jpeg, info } = await openRaster(picture)
    .extend({ left: side, top: side, right: side, bottom: side, background: ground })
    .jpeg({ quality: 95 })
    .toBuffer({ resolveWithObject: true });
  return {
    photo: { jpeg, alpha: null, width: info.width, height: info.height },
    inner: { ...wholeOf(picture), left: side, top: side },
  };
}
