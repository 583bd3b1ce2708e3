import type { Graph, Value } from '../onnx/graph';
import {
  attention,
  convolution,
  layerNorm,
  linear,
  linearInt8,
  resizePositions,
  sizeAlong,
  type Layer,
} from '../onnx/layers';
import { imageNetInput } from '../onnx/picture';
import { mlpBranch } from '../onnx/transformer';

const BACKBONE = 'vision_encoder.backbone.';
const STAGES = [
  { blocks: 1, width: 96, window: 8, batches: 7 },
  { blocks: 2, width: 192, window: 4, batches: 7 },
  { blocks: 7, width: 384, window: 14, batches: 1 },
  { blocks: 2, width: 768, window: 7, batches: 1 },
];
const GLOBAL_BLOCKS = [5, 7, 9];
const HEAD_WIDTH = 96;
const POSITION_GRID = 7;

interface Block {
  prefix: string;
  inWidth: number;
  width: number;
  /** The side of the squares within which tokens attend, or 0 for the whole picture. */
  window: number;
  /** The windows go through in this many batches, so that each stays in the processor's cache. */
  batches: number;
  dense: Layer;
}

function embed(graph: Graph): Value {
  const picture = imageNetInput(graph, 'height', 'width');
  const patches = convolution(graph, picture, `${BACKBONE}patch_embed.projection`, 4, 3);
  const channelsLast = (x: Value) =>
    graph.op('Squeeze', [graph.transpose(x, [0, 2, 3, 1]), graph.ints([0])]);
  const tokens = channelsLast(patches);
  const shape = graph.op('Shape', [tokens]);

  const table = channelsLast(graph.weight(`${BACKBONE}pos_embed`));
  const size = [0, 1].map((axis) => sizeAlong(graph, tokens, axis));
  const spread = resizePositions(graph, table, POSITION_GRID, size);

  const tile = channelsLast(graph.weight(`${BACKBONE}pos_embed_window`));
  const tiled = graph.op('Tile', [tile, graph.op('Div', [shape, graph.op('Shape', [tile])])]);
  return graph.add(graph.add(tokens, graph.op('Reshape', [spread, shape])), tiled);
}

/** The larger value of each 2 x 2 tokens, in rows of `columns` tokens. Gives `[-1, width]`. */
function pool(graph: Graph, x: Value, columns: number, width: number): Value {
  const quads = graph.reshape(x, [-1, 2, columns / 2, 2 * width]);
  const larger = (pair: Value, axis: number) =>
    graph.op('Max', graph.opWithOutputs(2, 'Split', [pair], { axis, num_outputs: 2 }));
  return larger(larger(quads, 1), 3);
}

/** One block over `[windows, tokens, width]`. A block that widens also halves each window's sides. */
function transform(graph: Graph, windows: Value, plan: Block): Value {
  const { prefix, inWidth, width, window, dense } = plan;
  const shrinks = inWidth !== width;
  const shrink = (tokens: Value) =>
    graph.reshape(pool(graph, tokens, window, width), [-1, (window / 2) ** 2, width]);

  const normed = layerNorm(graph, windows, `${prefix}layer_norm1`);
  const [query, key, value] = graph
    .splitLayer(`${prefix}attn.qkv`, 3)
    .map((name) => dense(graph, normed, name));
  const mixed = attention(graph, [shrinks ? shrink(query) : query, key, value], width / HEAD_WIDTH);
  const attended = graph.add(
    shrinks ? shrink(dense(graph, normed, `${prefix}proj`)) : windows,
    dense(graph, mixed, `${prefix}attn.proj`),
  );
  return graph.add(
    attended,
    mlpBranch(graph, attended, prefix, {
      mlpNorm: 'layer_norm2',
      mlp: ['mlp.proj_in', 'mlp.proj_out'],
      gelu: 'none',
      dense,
    }),
  );
}

/** Takes and gives `[rows, columns, width]`. */
function block(graph: Graph, x: Value, plan: Block): Value {
  const { inWidth, width, window, batches } = plan;
  if (!window) {
    const output = transform(graph, graph.reshape(x, [1, -1, inWidth]), plan);
    return graph.op('Reshape', [output, graph.op('Shape', [x])]);
  }

  const strips = graph.reshape(x, [0, -1, window, inWidth]);
  const windows = graph.reshape(graph.transpose(strips, [1, 0, 2, 3]), [-1, window ** 2, inWidth]);
  const output =
    batches === 1
      ? transform(graph, windows, plan)
      : graph.concat(
          graph
            .opWithOutputs(batches, 'Split', [windows], { num_outputs: batches })
            .map((batch) => transform(graph, batch, plan)),
          0,
        );

  const outWindow = inWidth === width ? window : window / 2;
  const stripShape = graph.concat(
    [sizeAlong(graph, strips, 1), graph.ints([-1, outWindow, width])],
    0,
  );
  const rows = graph.transpose(graph.op('Reshape', [output, stripShape]), [1, 0, 2, 3]);
  return graph.reshape(rows, [0, -1, width]);
}

/** SAM 2's backbone. Gives each stage's output, at 1/4 to 1/32 of the picture's size. */
export function hiera(graph: Graph): Value[] {
  let x = embed(graph);
  let index = 0;
  return STAGES.map((stage, stageIndex) => {
    for (let step = 0; step < stage.blocks; step++, index++) {
      const from = step === 0 && stageIndex > 0 ? STAGES[stageIndex - 1] : stage;
      x = block(graph, x, {
        prefix: `${BACKBONE}blocks.${index}.`,
        inWidth: from.width,
        width: stage.width,
        window: GLOBAL_BLOCKS.includes(index) ? 0 : from.window,
        batches: from.batches,
        // The first block sees the finest detail, and gains little speed from 8 bits.
        dense: index === 0 ? linear : linearInt8,
      });
    }
    return x;
  });
}
