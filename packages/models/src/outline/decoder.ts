import { Tensor } from 'onnxruntime-node';

import type { Size } from '#contract';

import { Graph } from '../onnx/graph';
import { openWeights } from '../onnx/safetensors';
import { createSession, loadOnce } from '../onnx/session';
import { manifest } from '../store/manifest';
import {
  buildDecoder,
  buildPositions,
  buildReminder,
  CHANNELS,
  MASKS_PER_PROMPT,
} from './decoder-graph';
import type { Embedding } from './encoder';

const ROLES = ['outside', 'inside', 'topLeft', 'bottomRight'] as const;
export const CELLS_PER_TOKEN = 4;

/** A place, in fractions of the picture. A box is its two corners, and comes first. */
export interface PromptPoint {
  x: number;
  y: number;
  role: (typeof ROLES)[number];
}

/** One reading of a prompt: logits, positive inside, at a quarter of the picture's size. */
export interface Outline extends Size {
  data: Float32Array;
  /** The model's own guess at its overlap with the true outline, from 0 to 1. */
  quality: number;
}

const sessionOf = (build: (graph: Graph) => void) =>
  loadOnce(async () => {
    const graph = new Graph(await openWeights(manifest.outline));
    build(graph);
    return createSession(graph);
  });
export const loadDecoder = sessionOf(buildDecoder);
const positioner = sessionOf(buildPositions);
const reminder = sessionOf(buildReminder);

const positionsBySize = new Map<string, Tensor>();

async function tokenPositions({ columns, rows }: Embedding): Promise<Tensor> {
  const size = `${columns}x${rows}`;
  const known = positionsBySize.get(size);
  if (known) return known;

  const centres = Array.from({ length: columns * rows }, (_, at) => [
    ((at % columns) + 0.5) / columns,
    (Math.floor(at / columns) + 0.5) / rows,
  ]);
  const places = new Tensor('float32', centres.flat(), [1, centres.length, 2]);
  const { positions } = await (await positioner()).run({ places });
  positionsBySize.set(size, positions);
  return positions;
}

/** An embedding whose prompts correct an earlier outline, and do not start afresh. */
export async function remindedOf(embedding: Embedding, earlier: Float32Array): Promise<Embedding> {
  const { columns, rows, coarse } = embedding;
  const [height, width] = [rows, columns].map((tokens) => tokens * CELLS_PER_TOKEN);
  const { reminded } = await (
    await reminder()
  ).run({
    logits: new Tensor('float32', earlier, [1, 1, height, width]),
    coarse: new Tensor('float32', coarse, [1, rows, columns, CHANNELS.coarse]),
  });
  return { ...embedding, coarse: reminded.data as Float32Array };
}

/**
 * Four outlines of what the points mean. The first suits a prompt of several points; the others
 * are the rival readings of one point, such as a buckle, its strap and the bag.
 */
export async function outline(embedding: Embedding, points: PromptPoint[]): Promise<Outline[]> {
  const { columns, rows } = embedding;
  const level = (name: keyof typeof CHANNELS, scale: number) =>
    new Tensor('float32', embedding[name], [rows * scale, columns * scale, CHANNELS[name]]);
  const places = points.flatMap(({ x, y }) => [x, y]);
  const roles = points.map(({ role }) => ROLES.indexOf(role));

  const session = await loadDecoder();
  const { logits, quality } = await session.run({
    coarse: level('coarse', 1),
    middle: level('middle', 2),
    fine: level('fine', CELLS_PER_TOKEN),
    positions: await tokenPositions(embedding),
    points: new Tensor('float32', places, [points.length, 2]),
    roles: new Tensor('int32', roles, [points.length]),
  });

  const [width, height] = [columns * CELLS_PER_TOKEN, rows * CELLS_PER_TOKEN];
  const cells = width * height;
  return Array.from({ length: MASKS_PER_PROMPT }, (_, mask) => ({
    width,
    height,
    data: (logits.data as Float32Array).subarray(mask * cells, (mask + 1) * cells),
    quality: (quality.data as Float32Array)[mask],
  }));
}
