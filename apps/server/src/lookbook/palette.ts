export interface Palette {
  paper: string;
  ink: string;
  cover: string;
  onCover: string;
  accent: string;
}

const PAPER = '#faf8f4';
const INK = '#1c1b1a';
/** Above this WCAG luminance, dark type has more contrast than white. */
const LIGHT_GROUND = 0.2;

function luminance(hex: string): number {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), 'hex')].map((v) => (v / 255) ** 2.2);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function paletteOf([first = INK, second = first]: string[]): Palette {
  const onCover = luminance(first) > LIGHT_GROUND ? INK : '#ffffff';
  return { paper: PAPER, ink: INK, cover: first, onCover, accent: second };
}
