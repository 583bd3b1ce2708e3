import { Tensor } from 'onnxruntime-node';

import { Graph } from '../onnx/graph';
import { layerNorm, linear } from '../onnx/layers';
import { openWeights } from '../onnx/safetensors';
import { createSession, loadOnce } from '../onnx/session';
import { SIGLIP, siglipLayout } from '../onnx/siglip';
import { transformerBlock } from '../onnx/transformer';
import { manifest } from '../store/manifest';
import { openTokenizer } from '../store/tokenizer';

const PREFIX = 'text_model.';
/** The model was trained on phrases padded to this length, and reads its answer off the last place. */
const TOKENS = 64;
const PADDING = 1;

const textModel = loadOnce(async () => {
  const graph = new Graph(await openWeights(manifest.match));
  const words = graph.op('Gather', [
    graph.weight(`${PREFIX}embeddings.token_embedding.weight`),
    graph.input('ids', [1, TOKENS], 'I32'),
  ]);
  let tokens = graph.add(words, graph.weight(`${PREFIX}embeddings.position_embedding.weight`));
  for (let index = 0; index < SIGLIP.blocks; index++) {
    const prefix = `${PREFIX}encoder.layers.${index}.`;
    tokens = transformerBlock(graph, tokens, prefix, siglipLayout(linear)).output;
  }
  const last = layerNorm(graph, graph.slice(tokens, 1, TOKENS - 1), `${PREFIX}final_layer_norm`);
  graph.output('meaning', graph.op('LpNormalization', [linear(graph, last, `${PREFIX}head`)]));
  return { tokenizer: await openTokenizer(manifest.match), session: await createSession(graph) };
});

/** The twin of `meaningOfPicture`, for a short English phrase. */
export async function meaningOfPhrase(phrase: string): Promise<Float32Array> {
  const { tokenizer, session } = await textModel();
  const ids = new Int32Array(TOKENS).fill(PADDING);
  ids.set(tokenizer.encode(phrase).ids);
  const { meaning } = await session.run({ ids: new Tensor('int32', ids, [1, TOKENS]) });
  return meaning.data as Float32Array;
}
