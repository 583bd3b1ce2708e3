import type { Metadata } from 'sharp';

const START_OF_SCAN = 0xffda;
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
/** The frame header, the Huffman and quantisation tables, and the restart interval. */
const PICTURE_SEGMENTS = new Set([0xffc0, 0xffc1, 0xffc4, 0xffdb, 0xffdd]);
/** Adobe's segment can change what the three channels mean. */
const ADOBE_SEGMENT = 0xffee;
const STANDARD_SRGB = 'IEC 61966-2.1 Default RGB colour space - sRGB';

function isUprightSrgb({ format, isProgressive, channels, orientation = 1, icc }: Metadata) {
  const isSrgb = channels === 3 && (!icc || icc.includes(STANDARD_SRGB));
  return format === 'jpeg' && !isProgressive && orientation === 1 && isSrgb;
}

/**
 * A JPEG that is already upright sRGB keeps its own compressed pixels, which is lossless and
 * quick. Every tag goes, and so does anything appended, such as a motion photo's film.
 * Null means that the file has to be decoded and saved anew.
 */
export function bareJpeg(bytes: Buffer, header: Metadata): Buffer | null {
  if (!isUprightSrgb(header)) return null;

  const kept = [bytes.subarray(0, 2)];
  for (let at = 2; at + 4 <= bytes.length && bytes[at] === 0xff;) {
    const marker = bytes.readUInt16BE(at);
    if (marker === ADOBE_SEGMENT) return null;
    if (marker === START_OF_SCAN) {
      const end = bytes.indexOf(END_OF_IMAGE, at);
      return end < 0 ? null : Buffer.concat([...kept, bytes.subarray(at, end), END_OF_IMAGE]);
    }
    const next = at + 2 + bytes.readUInt16BE(at + 2);
    if (PICTURE_SEGMENTS.has(marker)) kept.push(bytes.subarray(at, next));
    at = next;
  }
  return null;
}
