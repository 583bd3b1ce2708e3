/** Enough to get past a photo's metadata. */
export const HEAD_BYTES = 128 * 1024;

export interface FileTraits {
  format: 'jpeg' | 'png' | 'webp' | 'heif' | undefined;
  /** It has an alpha channel, which a JPEG would turn black. */
  transparent: boolean;
  /** Print colours, which only the server converts by their profile. */
  cmyk: boolean;
}

const signatures = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  webp: /^RIFF[^]{4}WEBP/,
  heif: /^[^]{4}ftyp(hei|hev|mif1|msf1|avi)/,
} as const;

const PNG_COLOUR_TYPE = 25;
const PNG_ALPHA_BIT = 0x04;
const WEBP_FLAGS = 20;
const WEBP_ALPHA_BIT = 0x10;

/** Reads the bytes themselves, since a file's name and declared type may be wrong or missing. */
export function traitsOf(head: Uint8Array): FileTraits {
  const text = Array.from(head, (byte) => String.fromCharCode(byte)).join('');
  const formats = Object.keys(signatures) as (keyof typeof signatures)[];
  const format = formats.find((name) => signatures[name].test(text));
  const transparency = {
    jpeg: false,
    png: (head[PNG_COLOUR_TYPE] & PNG_ALPHA_BIT) > 0 || text.includes('tRNS'),
    webp:
      text.startsWith('VP8L', 12) ||
      (text.startsWith('VP8X', 12) && (head[WEBP_FLAGS] & WEBP_ALPHA_BIT) > 0),
    heif: text.includes('auxiliary:alpha'),
  };
  return {
    format,
    transparent: format !== undefined && transparency[format],
    cmyk: format === 'jpeg' && text.includes('prtrCMYK'),
  };
}
