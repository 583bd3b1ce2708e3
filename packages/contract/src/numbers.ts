export const clamp = (value: number, low = 0, high = 1) =>
  value < low ? low : value > high ? high : value;

/** The value `share` of the way from `from` to `to`. */
export const mix = (from: number, to: number, share: number) => from + (to - from) * share;
