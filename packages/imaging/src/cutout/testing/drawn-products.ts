import sharp from 'sharp';

import { seeded, type Random } from './random';

const SIDE = 1000;

const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const hsl = (hue: number, saturation: number, light: number) =>
  `hsl(${Math.round(hue)},${Math.round(saturation)}%,${Math.round(light)}%)`;

/** Fills named `body` and `bead`, lit from the upper left. */
const shading = (hue: number, saturation: number, light: number) => `<defs>
  <linearGradient id="body"><stop stop-color="${hsl(hue, saturation, light - 10)}"/>
    <stop offset=".3" stop-color="${hsl(hue, saturation, light + 7)}"/>
    <stop offset="1" stop-color="${hsl(hue, saturation, light - 16)}"/></linearGradient>
  <radialGradient id="bead" cx=".35" cy=".3"><stop stop-color="${hsl(hue, saturation, light + 32)}"/>
    <stop offset="1" stop-color="${hsl(hue, saturation, light - 12)}"/></radialGradient></defs>`;

const bagBody = `<path d="M190 450H810L860 900Q860 950 810 950H190Q140 950 140 900Z" fill="url(#body)"/>
  <path d="M190 450H810L825 640Q500 740 175 640Z" fill="#0003" stroke="#0005" stroke-width="4"/>
  <rect x="455" y="640" width="90" height="70" rx="10" fill="#c9a544" stroke="#7d6320" stroke-width="5"/>`;

const bottle = (
  label: string,
) => `<rect x="430" y="40" width="140" height="120" rx="12" fill="url(#body)"/>
  <path d="M445 160H555V210Q690 250 690 380V920Q690 960 650 960H350Q310 960 310 920V380Q310 250 445 210Z" fill="url(#body)"/>
  <rect x="345" y="470" width="310" height="330" fill="${label}"/>
  ${times(4, (row) => `<path d="M390 ${560 + row * 45}h${220 - row * 35}" stroke="#333" stroke-width="${row ? 7 : 22}" stroke-dasharray="17 5 9 4"/>`)}`;

function fur(random: Random): string {
  const hue = random(0, 360);
  const tufts = [
    [500, 650, 230],
    [500, 330, 165],
    [365, 190, 50],
    [635, 190, 50],
  ].map(([x, y, radius]) => {
    const hairs = times(radius * 14, () => {
      const [angle, from] = [random(0, 2 * Math.PI), radius * Math.sqrt(random())];
      const [lean, length] = [angle + random(-0.5, 0.5), random(25, 85)];
      const [dx, dy] = [Math.cos(lean) * length, Math.sin(lean) * length];
      return `<path d="M${x + Math.cos(angle) * from} ${y + Math.sin(angle) * from}q${dx / 2 + random(-9, 9)} ${dy / 2} ${dx} ${dy}"
        fill="none" stroke="${hsl(hue, 50, random(35, 62))}" stroke-width="${random(0.6, 2)}"/>`;
    });
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${hsl(hue, 50, 40)}"/>${hairs}`;
  });
  return `${tufts.join('')}<circle cx="440" cy="310" r="19"/><circle cx="560" cy="310" r="19"/>
    <ellipse cx="500" cy="385" rx="32" ry="22" fill="#211"/>`;
}

function plant(random: Random): string {
  const stems = times(13, (stem) => {
    const length = random(380, 600);
    const leaves = times(7, (leaf) => {
      const turn = (leaf % 2 ? 1 : -1) * random(25, 65);
      return `<g transform="translate(0 ${-length * (1 - leaf * 0.1)}) rotate(${turn}) scale(${random(0.7, 1.2)})">
        <path d="M0 0Q34 -45 0 -100Q-34 -45 0 0" fill="${hsl(random(90, 135), 50, random(20, 42))}"/>
        <path d="M0 0V-90" stroke="#cfa5" stroke-width="2"/></g>`;
    });
    return `<g transform="translate(500 730) rotate(${(stem - 6) * 7 + random(-4, 4)})">
      <path d="M0 0V${-length}" stroke="#3d5a22" stroke-width="5"/>${leaves}</g>`;
  });
  return `${shading(18, 55, 48)}${stems}<path d="M350 700H650L610 970H390Z" fill="url(#body)"/>
    <rect x="335" y="690" width="330" height="55" rx="8" fill="url(#body)" stroke="#0003"/>`;
}

const onLoop = (share: number, across: number, down: number) => [
  500 + Math.sin(share * 2 * Math.PI) * across,
  480 - Math.cos(share * 2 * Math.PI) * down,
];

/** One drawing for each kind of outline that is hard to cut. `ground` is the backdrop's colour. */
const drawings = {
  handle: (random: Random) => `${shading(random(0, 360), 50, 35)}
    <path d="M320 470C300 -20 700 -20 680 470" fill="none" stroke="url(#body)" stroke-width="30"/>${bagBody}`,
  chain: (random: Random) =>
    shading(random(0, 360), 60, 40) +
    times(41, (link) => {
      const [x, y] = onLoop(link / 80 - 0.25, 290, 420);
      const turn = (link / 80 - 0.25) * 360;
      return `<ellipse rx="19" ry="${link % 2 ? 4 : 10}" transform="translate(${x} ${y}) rotate(${turn})"
        fill="none" stroke="${link % 2 ? '#8d6f22' : '#b8933a'}" stroke-width="6"/>`;
    }) +
    bagBody,
  necklace: (random: Random) =>
    shading(random(0, 360), 55, 42) +
    times(72, (bead) => {
      const [x, y] = onLoop(bead / 72, 330, 410);
      return `<circle cx="${x}" cy="${y}" r="18" fill="url(#bead)"/>`;
    }) +
    '<ellipse cx="500" cy="940" rx="34" ry="50" fill="url(#bead)"/>',
  cord: (random: Random) => `${shading(random(0, 360), 70, 42)}
    <path d="M330 200C200 600 250 940 520 920S820 560 660 190" fill="none" stroke="url(#body)" stroke-width="9"/>
    <rect x="255" y="420" width="34" height="120" rx="14" fill="url(#body)"/>
    <ellipse cx="335" cy="160" rx="52" ry="66" fill="url(#bead)"/><ellipse cx="655" cy="150" rx="52" ry="66" fill="url(#bead)"/>`,
  mesh: (random: Random) => `${shading(random(0, 360), 35, 35)}
    <clipPath id="basket"><path d="M130 250H870L770 860H230Z"/></clipPath>
    <g clip-path="url(#basket)" stroke="url(#body)" stroke-width="8">
    ${times(26, (wire) => `<path d="M${wire * 56 - 480} 250l610 610M${wire * 56 + 130} 250l-610 610"/>`)}</g>
    <path d="M130 250H870L770 860H230Z" fill="none" stroke="url(#body)" stroke-width="26" stroke-linejoin="round"/>`,
  label: (random: Random, ground: string) => shading(random(0, 360), 55, 32) + bottle(ground),
  print: (random: Random, ground: string) => `${shading(random(0, 360), 55, 30)}
    <path d="M360 130Q500 210 640 130L900 280 820 430 720 380V900H280V380L180 430 100 280Z" fill="url(#body)"/>
    ${times(48, (dot) => `<circle cx="${320 + (dot % 6) * 68 + (Math.floor(dot / 6) % 2) * 22}" cy="${270 + Math.floor(dot / 6) * 82}" r="15" fill="${ground}"/>`)}`,
  white: () => shading(40, 8, 91) + bottle('#f6f6f4'),
  pair: (random: Random) => `${shading(random(0, 360), 55, 40)}
    ${times(2, (side) => `<g transform="translate(${side * 440 - 120} 100) scale(.8)">${bottle('#e8d9a8')}</g>`)}`,
  fur,
  plant,
};

export type DrawnKind = keyof typeof drawings;
export const drawnKinds = Object.keys(drawings) as DrawnKind[];

/** A PNG of a drawn product, whose alpha is its exact mask. */
export function drawProduct(kind: DrawnKind, seed: number, ground = '#eee'): Promise<Buffer> {
  const drawing = drawings[kind](seeded(seed), ground);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">${drawing}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
}
