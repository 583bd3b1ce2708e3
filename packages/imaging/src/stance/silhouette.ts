import sharp from 'sharp';

const WORKING_SIDE = 160;
const OPAQUE = 128;

/** A cut-out's outline, small, with y pointing down. */
export interface Silhouette {
  width: number;
  height: number;
  /** For each column, one past its lowest opaque row; 0 if it is empty. */
  bottoms: number[];
  /** Where its weight acts, in columns. */
  centreX: number;
  /** The share of its bounding box that it covers. */
  fill: number;
  /** Its long axis divided by its short one. */
  elongation: number;
  /** Degrees between its long axis and the nearer of level and upright. */
  tilt: number;
}

export async function traceSilhouette(png: Buffer): Promise<Silhouette> {
  const { data, info } = await sharp(png)
    .ensureAlpha()
    .resize(WORKING_SIDE, WORKING_SIDE, { fit: 'inside' })
    .extractChannel('alpha')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const points = [...data.keys()]
    .filter((at) => data[at] >= OPAQUE)
    .map((at) => ({ x: at % width, y: Math.floor(at / width) }));
  const bottoms = new Array<number>(width).fill(0);
  for (const { x, y } of points) bottoms[x] = y + 1;

  const mean = (of: (point: { x: number; y: number }) => number) =>
    points.reduce((sum, point) => sum + of(point), 0) / Math.max(points.length, 1);
  const centreX = mean(({ x }) => x);
  const centreY = mean(({ y }) => y);
  const across = mean(({ x }) => (x - centreX) ** 2);
  const down = mean(({ y }) => (y - centreY) ** 2);
  const skew = mean(({ x, y }) => (x - centreX) * (y - centreY));
  const contrast = Math.hypot(across - down, 2 * skew) / (across + down + 1);
  const axis = Math.abs((Math.atan2(2 * skew, across - down) * 90) / Math.PI);
  return {
    width,
    height,
    bottoms,
    centreX,
    fill: points.length / data.length,
    elongation: Math.sqrt((1 + contrast) / (1 - contrast)),
    tilt: Math.min(axis, 90 - axis),
  };
}
