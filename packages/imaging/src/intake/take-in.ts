import sharp, { type Metadata, type Sharp } from 'sharp';

import { photoLimits } from '#contract/plain';

import type { StoredPhoto } from '../types';
import { bareJpeg } from './bare-jpeg';
import { heicToPng } from './heic';
import { refusals } from './refusals';
import { checkSignature } from './signature';

/** Less than this is a screenshot's rounded corners or a stray edge, not a cut-out. */
const MIN_TRANSPARENT_SHARE = 0.02;
const PROBE_SIDE = 64;

/** Decoder warnings that some phones' and editors' sound files draw. */
const HARMLESS = /invalid SOS|extraneous bytes|JFIF revision|Adobe color transform|bad ICC|iCCP/i;

function asDamaged(): never {
  throw refusals.damaged();
}

/** Refuses from the header alone, before any memory goes to pixels. */
async function checkedHeader(bytes: Buffer, minSide: number): Promise<Metadata> {
  if (bytes.length === 0) throw refusals.empty();
  if (bytes.length > photoLimits.maxBytes) throw refusals.tooHeavy(bytes.length);
  checkSignature(bytes);

  const header = await sharp(bytes, { failOn: 'error', limitInputPixels: false })
    .metadata()
    .catch(asDamaged);
  const longSide = Math.max(header.width, header.height);
  if (longSide < minSide) throw refusals.tooSmall(longSide);
  if (longSide > photoLimits.maxSide) throw refusals.tooLarge(longSide);
  return header;
}

/** Taking one column decodes every row, without holding the picture in memory. */
function decodesCleanly(jpeg: Buffer, height: number): Promise<boolean> {
  const column = sharp(jpeg).extract({ left: 0, top: 0, width: 1, height });
  return column
    .raw()
    .toBuffer()
    .then(Boolean, () => false);
}

async function ownTransparency(picture: Sharp): Promise<Buffer | null> {
  const alpha = await picture.extractChannel('alpha').png({ compressionLevel: 3 }).toBuffer();
  const small = await sharp(alpha).resize(PROBE_SIDE, PROBE_SIDE, { fit: 'fill' }).raw().toBuffer();
  const clear = small.filter((value) => value < 128).length;
  return clear >= small.length * MIN_TRANSPARENT_SHARE ? alpha : null;
}

async function saveAnew(bytes: Buffer, hasAlpha: boolean, failOn: 'warning' | 'error') {
  const open = () => sharp(bytes, { failOn, autoOrient: true }).toColourspace('srgb');
  const [{ data: jpeg, info }, alpha] = await Promise.all([
    open()
      .flatten({ background: 'white' })
      .jpeg({ quality: 95, chromaSubsampling: '4:4:4', optimiseCoding: false })
      .toBuffer({ resolveWithObject: true }),
    hasAlpha ? ownTransparency(open()) : null,
  ]);
  return { jpeg, alpha, width: info.width, height: info.height };
}

async function convert(bytes: Buffer, header: Metadata): Promise<StoredPhoto> {
  const bare = bareJpeg(bytes, header);
  if (bare && (await decodesCleanly(bare, header.height))) {
    return { jpeg: bare, alpha: null, width: header.width, height: header.height };
  }

  const readable = header.compression === 'hevc' ? await heicToPng(bytes, header) : bytes;
  return saveAnew(readable, header.hasAlpha, 'warning').catch((error: Error) => {
    if (!HARMLESS.test(error.message)) throw error;
    return saveAnew(readable, header.hasAlpha, 'error');
  });
}

/** Any photo that a phone or editor saves, made upright sRGB with no metadata, or a `Refusal`. */
export async function takeIn(
  bytes: Buffer,
  { minSide = photoLimits.minSide } = {},
): Promise<StoredPhoto> {
  return convert(bytes, await checkedHeader(bytes, minSide)).catch(asDamaged);
}

/** A WebP of a stored picture, with its transparency. */
export function thumbnail(bytes: Buffer, longSide: number): Promise<Buffer> {
  return sharp(bytes)
    .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 82, effort: 2 })
    .toBuffer();
}
