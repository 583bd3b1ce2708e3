import { conjugateGradient, dot } from '../../pixels/solve';

/** `count` feature vectors of `depth` values each. */
export interface Samples {
  count: number;
  depth: number;
  values: Float32Array;
}

const STEPS = 8;

/** Each sample's dot product with `vector`. */
export function project({ count, depth, values }: Samples, vector: Float32Array): Float32Array {
  const result = new Float32Array(count);
  for (let sample = 0, at = 0; sample < count; sample++) {
    let sum = 0;
    for (let axis = 0; axis < depth; axis++) sum += values[at++] * vector[axis];
    result[sample] = sum;
  }
  return result;
}

function weightedSum({ count, depth, values }: Samples, weights: Float32Array): Float32Array {
  const result = new Float32Array(depth);
  for (let sample = 0; sample < count; sample++) {
    const weight = weights[sample];
    if (weight === 0) continue;
    for (let axis = 0, at = sample * depth; axis < depth; axis++)
      result[axis] += weight * values[at++];
  }
  return result;
}

function normalised(weights: Float32Array): Float32Array {
  const total = weights.reduce((sum, weight) => sum + weight, Number.EPSILON);
  return weights.map((weight) => weight / total);
}

/**
 * Fits a linear classifier to this photo alone, with both classes weighing the same, and scores
 * every sample with it: about 1 for the product and -1 for the ground.
 */
export function classify(
  samples: Samples,
  product: Float32Array,
  ground: Float32Array,
  smoothness: number,
): Float32Array {
  const [positive, negative] = [normalised(product), normalised(ground)];
  const weights = positive.map((weight, at) => (weight + negative[at]) / 2);
  // Measuring from the point midway between the classes takes the place of an intercept.
  const midpoint = weightedSum(samples, weights);
  const scoresFor = (vector: Float32Array) => {
    const offset = dot(midpoint, vector);
    return project(samples, vector).map((score) => score - offset);
  };

  const target = weightedSum(
    samples,
    positive.map((weight, at) => weight - negative[at]),
  );
  const solution = new Float32Array(samples.depth);
  conjugateGradient(solution, target, STEPS, (vector, out) => {
    const scores = scoresFor(vector).map((score, at) => 2 * score * weights[at]);
    weightedSum(samples, scores).forEach((sum, at) => (out[at] = sum + smoothness * vector[at]));
  });
  return scoresFor(solution);
}
