import { crc32, deflateSync } from 'node:zlib';

import sharp from 'sharp';

import { openRaster } from '../pixels/raster';
import { refusals } from './refusals';

/** The signature and the header chunk, after which a colour profile may go. */
const PNG_HEADER_BYTES = 33;
/** A HEIF colour box that names Display P3's primaries instead of holding a profile. */
const P3_BY_NUMBER = Buffer.from('colrnclx\x00\x0c', 'latin1');
const HEIF_HEADER_BYTES = 65_536;
const LONG_BOX_HEADER = 16;

function profileChunk(profile: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from('iCCPicc\0\0', 'latin1'), deflateSync(profile)]);
  const chunk = Buffer.alloc(body.length + 8);
  chunk.writeUInt32BE(body.length - 'iCCP'.length);
  body.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(body), body.length + 4);
  return chunk;
}

/** The decoder paints missing tiles blank instead of failing, so the file's length is checked. */
function isWhole(bytes: Buffer): boolean {
  for (let at = 0; at + LONG_BOX_HEADER <= bytes.length;) {
    const short = bytes.readUInt32BE(at);
    const length = short === 1 ? Number(bytes.readBigUInt64BE(at + 8)) : short;
    // A length of 0 stands for the rest of the file.
    if (length === 0) return true;
    if (bytes.toString('latin1', at + 4, at + 8) === 'mdat') return at + length <= bytes.length;
    at += length;
  }
  return false;
}

async function impliedProfile(bytes: Buffer): Promise<Buffer | undefined> {
  if (!bytes.subarray(0, HEIF_HEADER_BYTES).includes(P3_BY_NUMBER)) return undefined;
  const dot = sharp({ create: { width: 1, height: 1, channels: 3, background: 'white' } });
  return (await sharp(await dot.withIccProfile('p3').png().toBuffer()).metadata()).icc;
}

/**
 * sharp reads a HEIC's header but not its pixels, and cannot be told the profile of raw pixels.
 * So they come back, upright, in an uncompressed PNG that carries the photo's own profile.
 */
export async function heicToPng(bytes: Buffer, header: { icc?: Buffer; hasAlpha: boolean }) {
  if (!isWhole(bytes)) throw refusals.damaged();
  const { default: decode } = await import('heic-decode');
  const { data, width, height } = await decode({ buffer: bytes });
  const pixels = openRaster({ data: new Uint8Array(data.buffer), width, height, channels: 4 });
  const png = await (header.hasAlpha ? pixels : pixels.removeAlpha())
    .png({ compressionLevel: 0 })
    .toBuffer();

  const profile = header.icc ?? (await impliedProfile(bytes));
  if (!profile) return png;
  const [head, rest] = [png.subarray(0, PNG_HEADER_BYTES), png.subarray(PNG_HEADER_BYTES)];
  return Buffer.concat([head, profileChunk(profile), rest]);
}
