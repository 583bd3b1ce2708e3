export function dot(a: Float32Array, b: Float32Array): number {
  let sum = 0;
  for (let at = 0; at < a.length; at++) sum += a[at] * b[at];
  return sum;
}

/**
 * Moves `solution` towards the x with A x = target, for a symmetric positive definite A that is
 * given as `multiply`. A's diagonal, if known, makes it converge sooner.
 */
export function conjugateGradient(
  solution: Float32Array,
  target: Float32Array,
  steps: number,
  multiply: (vector: Float32Array, out: Float32Array) => void,
  diagonal: Float32Array = new Float32Array(solution.length).fill(1),
): void {
  const { length } = solution;
  const [residual, direction, image] = [0, 1, 2].map(() => new Float32Array(length));
  multiply(solution, image);
  for (let at = 0; at < length; at++) residual[at] = target[at] - image[at];

  for (let step = 0, previous = Infinity; step < steps; step++) {
    let energy = 0;
    for (let at = 0; at < length; at++) energy += residual[at] ** 2 / diagonal[at];
    if (energy < Number.EPSILON) return;
    const carried = energy / previous;
    previous = energy;
    for (let at = 0; at < length; at++) {
      direction[at] = residual[at] / diagonal[at] + carried * direction[at];
    }

    multiply(direction, image);
    const stride = energy / dot(direction, image);
    for (let at = 0; at < length; at++) {
      solution[at] += stride * direction[at];
      residual[at] -= stride * image[at];
    }
  }
}
