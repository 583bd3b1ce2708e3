/** sRGB from 0 to 255, or a gain for each channel. */
export type Rgb = [number, number, number];

export const LUMA: Rgb = [0.3, 0.59, 0.11];

export const rgbOf = (hex: string) => [...Buffer.from(hex.slice(1), 'hex')] as Rgb;

export const lumaOf = ([red, green, blue]: Rgb) => LUMA[0] * red + LUMA[1] * green + LUMA[2] * blue;

export const blend = (from: Rgb, to: Rgb, share: number) =>
  from.map((value, channel) => value + (to[channel] - value) * share) as Rgb;

export const dividedBy = (colour: Rgb, value: number) => colour.map((part) => part / value) as Rgb;
