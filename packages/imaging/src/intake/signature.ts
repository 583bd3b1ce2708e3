import { refusals } from './refusals';

const SIGNATURE_BYTES = 256;

const READABLE = [
  /^\xff\xd8\xff/,
  /^\x89PNG/,
  /^RIFF.{4}WEBP/s,
  /^.{4}ftyp(hei[cx]|hev[cx]|m[is]f1|avi[fs])/s,
];

/** Files that sellers pick by mistake, so that the message can name them. */
const UNREADABLE = {
  GIF: /^GIF8/,
  BMP: /^BM.{4}\0{4}/s,
  'TIFF and camera RAW': /^(II\*\0|MM\0\*|.{4}ftypcrx)/s,
  PDF: /^%PDF/,
  SVG: /<svg/,
  Video: /^.{4}ftyp/s,
};

/** Goes by the first bytes, so that no other kind of file ever reaches a decoder. */
export function checkSignature(bytes: Buffer): void {
  const start = bytes.toString('latin1', 0, SIGNATURE_BYTES);
  if (READABLE.some((signature) => signature.test(start))) return;
  throw refusals.notAPhoto(Object.entries(UNREADABLE).find(([, kind]) => kind.test(start))?.[0]);
}
