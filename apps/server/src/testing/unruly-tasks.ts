import { Refusal } from '#contract';

export const pid = () => process.pid;
export const echo = (value: unknown) => value;
export const crash = () => process.kill(process.pid, 'SIGKILL');
export function hang() {
  for (;;);
}
export function refuse() {
  throw new Refusal('no_product', 'No product found in this photo.');
}
export function fail() {
  throw new RangeError('out of range');
}
