import sharp from 'sharp';

/** A cut-out of SVG shapes on a 600 px square. */
export function drawn(shapes: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="600">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).trim({ background: '#0000' }).png().toBuffer();
}

export function drawnMug(colour: string): Promise<Buffer> {
  const body = 'M80 130V460Q80 520 240 520T400 460V130z';
  return drawn(`
    <linearGradient id="shade">
      <stop stop-opacity=".3"/><stop offset=".3" stop-opacity="0"/><stop offset="1" stop-opacity=".35"/>
    </linearGradient>
    <path d="M390 200C560 170 560 440 390 420" fill="none" stroke="${colour}" stroke-width="40"/>
    <path d="${body}" fill="${colour}"/><path d="${body}" fill="url(#shade)"/>
    <ellipse cx="240" cy="130" rx="160" ry="42" fill="${colour}"/>
    <ellipse cx="240" cy="130" rx="146" ry="32" fill-opacity=".4"/>`);
}

export function closeUpOn(background: string, cutoutPng: Buffer): Promise<Buffer> {
  const margins = { top: 80, right: 80, bottom: 80, left: 80 };
  return sharp(cutoutPng)
    .flatten({ background })
    .extend({ ...margins, background })
    .jpeg()
    .toBuffer();
}
