import type { Graph, Value } from '../onnx/graph';
import { attention, convolution, layerNorm, linear, linearInt8 } from '../onnx/layers';

export const CHANNELS = { coarse: 256, middle: 64, fine: 32 };
export const MASKS_PER_PROMPT = 4;

const DECODER = 'mask_decoder.';
const HEADS = 8;
const NORM_EPSILON = 1e-5;
const QUALITY_TOKEN = 1;
const FIRST_MASK_TOKEN = 2;

/** Random Fourier features of places given as fractions of the picture. */
function encodePlaces(graph: Graph, places: Value, basis: string): Value {
  const centred = graph.add(
    graph.mul(places, graph.floats(4 * Math.PI)),
    graph.floats(-2 * Math.PI),
  );
  const angles = graph.matMul(centred, graph.weight(`${basis}.positional_embedding`));
  return graph.concat([graph.op('Sin', [angles]), graph.op('Cos', [angles])], -1);
}

/** The learned output tokens, then one token a point, then the padding token. */
function promptTokens(graph: Graph): Value {
  const places = graph.input('points', ['points', 2]);
  const roles = graph.input('roles', ['points'], 'I32');
  const points = graph.add(
    encodePlaces(graph, places, 'prompt_encoder.shared_embedding'),
    graph.op('Gather', [graph.weight('prompt_encoder.point_embed.weight'), roles]),
  );
  const outputs = ['obj_score_token', 'iou_token', 'mask_tokens'].map((name) =>
    graph.weight(`${DECODER}${name}.weight`),
  );
  const padding = graph.weight('prompt_encoder.not_a_point_embed.weight');
  return graph.reshape(graph.concat([...outputs, points, padding], 0), [1, -1, CHANNELS.coarse]);
}

function feedForward(graph: Graph, x: Value, name: string): Value {
  const hidden = ['proj_in', 'layers.0']
    .filter((layer) => graph.has(`${name}.${layer}.weight`))
    .reduce((input, layer) => graph.op('Relu', [linear(graph, input, `${name}.${layer}`)]), x);
  return linear(graph, hidden, `${name}.proj_out`);
}

/** The prompt's tokens and the picture's attend to each other in turn. */
function twoWayTransformer(graph: Graph, prompt: Value, start: Value, positions: Value) {
  const attend = (name: string, inputs: Value[]) => {
    const projected = inputs.map((x, at) => linearInt8(graph, x, `${name}.${'qkv'[at]}_proj`));
    return linear(graph, attention(graph, projected, HEADS), `${name}.o_proj`);
  };
  const norm = (x: Value, name: string) => layerNorm(graph, x, name, NORM_EPSILON);

  let tokens = prompt;
  let picture = start;
  for (const layer of [0, 1]) {
    const at = `${DECODER}transformer.layers.${layer}.`;
    const own = layer === 0 ? tokens : graph.add(tokens, prompt);
    const mixed = attend(`${at}self_attn`, [own, own, tokens]);
    tokens = norm(layer === 0 ? mixed : graph.add(tokens, mixed), `${at}layer_norm1`);

    const placed = graph.add(picture, positions);
    const read = attend(`${at}cross_attn_token_to_image`, [
      graph.add(tokens, prompt),
      placed,
      picture,
    ]);
    tokens = norm(graph.add(tokens, read), `${at}layer_norm2`);
    tokens = norm(graph.add(tokens, feedForward(graph, tokens, `${at}mlp`)), `${at}layer_norm3`);

    const written = attend(`${at}cross_attn_image_to_token`, [
      placed,
      graph.add(tokens, prompt),
      tokens,
    ]);
    picture = norm(graph.add(picture, written), `${at}layer_norm4`);
  }
  const last = attend(`${DECODER}transformer.final_attn_token_to_image`, [
    graph.add(tokens, prompt),
    graph.add(picture, positions),
    picture,
  ]);
  tokens = norm(graph.add(tokens, last), `${DECODER}transformer.layer_norm_final_attn`);
  return { tokens, picture };
}

/** A 2 x 2 transposed convolution with channels last, added to the encoder's finer features. */
function upscale(graph: Graph, x: Value, name: string, detail: Value): Value {
  const [inWidth, width] = graph.shapeOf(`${name}.weight`);
  const kernel = graph.transpose(graph.weight(`${name}.weight`), [0, 2, 3, 1]);
  const quads = graph.matMul(x, graph.reshape(kernel, [inWidth, -1]));
  const rows = graph.transpose(graph.reshape(quads, [0, 0, 2, 2 * width]), [0, 2, 1, 3]);
  const doubled = graph.op('Reshape', [rows, graph.op('Shape', [detail])]);
  return graph.add(graph.add(doubled, detail), graph.weight(`${name}.bias`));
}

/** SAM 2's prompt encoder and mask decoder, for one prompt. */
export function buildDecoder(graph: Graph): void {
  const [coarse, middle, fine] = Object.entries(CHANNELS).map(([name, channels]) =>
    graph.input(name, [`${name}Rows`, `${name}Columns`, channels]),
  );
  const unmasked = graph.add(coarse, graph.weight('prompt_encoder.no_mask_embed.weight'));
  const { tokens, picture } = twoWayTransformer(
    graph,
    promptTokens(graph),
    graph.reshape(unmasked, [1, -1, CHANNELS.coarse]),
    graph.input('positions', [1, 'tokens', CHANNELS.coarse]),
  );

  const grid = graph.op('Reshape', [picture, graph.op('Shape', [coarse])]);
  const doubled = upscale(graph, grid, `${DECODER}upscale_conv1`, middle);
  const settled = graph.op('Gelu', [layerNorm(graph, doubled, `${DECODER}upscale_layer_norm`)]);
  const pixels = graph.op('Gelu', [upscale(graph, settled, `${DECODER}upscale_conv2`, fine)]);

  const token = (at: number) => graph.reshape(graph.slice(tokens, 1, at, at + 1), [1, -1]);
  const classifiers = Array.from({ length: MASKS_PER_PROMPT }, (_, mask) =>
    feedForward(
      graph,
      token(FIRST_MASK_TOKEN + mask),
      `${DECODER}output_hypernetworks_mlps.${mask}`,
    ),
  );
  const flat = graph.reshape(pixels, [-1, CHANNELS.fine]);
  graph.output('logits', graph.op('Gemm', [graph.concat(classifiers, 0), flat], { transB: 1 }));

  const quality = feedForward(graph, token(QUALITY_TOKEN), `${DECODER}iou_prediction_head`);
  graph.output('quality', graph.op('Sigmoid', [quality]));
}

/** Writes an earlier outline into the picture's tokens, where the decoder expects to find none. */
export function buildReminder(graph: Graph): void {
  const at = 'prompt_encoder.mask_embed.';
  const [channelsFirst, channelsLast] = [
    (x: Value) => graph.transpose(x, [0, 3, 1, 2]),
    (x: Value) => graph.transpose(x, [0, 2, 3, 1]),
  ];
  const shrunk = [1, 2].reduce(
    (x, step) => {
      const halved = channelsLast(convolution(graph, x, `${at}conv${step}`, 2));
      return channelsFirst(graph.op('Gelu', [layerNorm(graph, halved, `${at}layer_norm${step}`)]));
    },
    graph.input('logits', [1, 1, 'height', 'width']),
  );
  const reminder = graph.op('Sub', [
    channelsLast(convolution(graph, shrunk, `${at}conv3`)),
    graph.weight('prompt_encoder.no_mask_embed.weight'),
  ]);
  const coarse = graph.input('coarse', [1, 'rows', 'columns', CHANNELS.coarse]);
  graph.output('reminded', graph.add(coarse, reminder));
}

/** The positions of the picture's tokens, which depend on its size alone. */
export function buildPositions(graph: Graph): void {
  const places = graph.input('places', [1, 'tokens', 2]);
  graph.output('positions', encodePlaces(graph, places, 'shared_image_embedding'));
}
