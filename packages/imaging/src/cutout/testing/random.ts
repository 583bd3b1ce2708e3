import { createHash } from 'node:crypto';

/** Numbers between `low` and `high`, the same on every run. */
export type Random = (low?: number, high?: number) => number;

export function seeded(seed: number): Random {
  let draws = 0;
  return (low = 0, high = 1) => {
    const bits = createHash('md5').update(`${seed}/${draws++}`).digest().readUInt32BE();
    return low + (bits / 2 ** 32) * (high - low);
  };
}
