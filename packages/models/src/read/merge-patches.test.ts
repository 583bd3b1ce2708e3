import { Tensor } from 'onnxruntime-node';
import { expect, it } from 'vitest';

import { Graph } from '../onnx/graph';
import { createSession } from '../onnx/session';
import { mergePatches } from './merge-patches';

const SIDE = 4;
const [ground, cloth, button] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

/** Merges the patches, doubles each group as if later blocks had, and unmerges them. */
async function doubled(rows: number[][], count: number) {
  const graph = new Graph();
  const patches = graph.input('patches', [1, SIDE * SIDE, 3]);
  const merged = mergePatches(graph, { patches, looks: patches, side: SIDE }, graph.ints([count]));
  graph.output('after', merged.unmerge(graph.add(merged.groups, merged.groups)));
  graph.output('sizes', graph.op('Exp', [merged.attentionBias]));
  const session = await createSession(graph);
  const { after, sizes } = await session.run({
    patches: new Tensor('float32', rows.flat(), [1, SIDE * SIDE, 3]),
  });
  return {
    after: [...(after.data as Float32Array)],
    sizes: [...(sizes.data as Float32Array)].slice(0, count).map(Math.round),
  };
}

it('keeps a lone patch apart, and weighs each group by its size', async () => {
  const rows = [...Array(10).fill(ground), cloth, button, cloth, cloth, cloth, cloth];
  const { after, sizes } = await doubled(rows, 3);
  expect(sizes.toSorted((a, b) => a - b)).toEqual([1, 5, 10]);
  expect(after).toEqual(rows.flat().map((value) => expect.closeTo(2 * value)));
});

it('makes numbers of a picture that is all the same', async () => {
  const rows = Array(SIDE * SIDE).fill(ground);
  const { after } = await doubled(rows, 3);
  expect(after).toEqual(rows.flat().map((value) => expect.closeTo(2 * value)));
});
