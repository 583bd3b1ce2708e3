const EVEN_BYTES = 0x00ff00ff;
const HALF = 0x00800080;

/** Mixes the four bytes of two words by a share out of 256: the even bytes at once, then the odd. */
export function mixBytes(a: number, b: number, share: number): number {
  const rest = 256 - share;
  const even = Math.imul(a & EVEN_BYTES, rest) + Math.imul(b & EVEN_BYTES, share) + HALF;
  const odd =
    Math.imul((a >>> 8) & EVEN_BYTES, rest) + Math.imul((b >>> 8) & EVEN_BYTES, share) + HALF;
  return ((even >>> 8) & EVEN_BYTES) | (odd & ~EVEN_BYTES);
}
