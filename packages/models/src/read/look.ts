import { compactWeights } from '../onnx/compact-weights';
import { pictureTensor, type Picture } from '../onnx/picture';
import { openWeights } from '../onnx/safetensors';
import { createSession, loadOnce } from '../onnx/session';
import { manifest } from '../store/manifest';
import { openTokenizer } from '../store/tokenizer';
import { answerTogether } from './answer';
import { decoderGraph, decoderShape } from './decoder';
import { TokenTree } from './token-tree';
import { PICTURE_TOKENS, visionGraph } from './vision';

export interface Question {
  text: string;
  maxTokens: number;
}

export interface Answer {
  text: string;
  probability: number;
}

export interface Look {
  /** Answers several questions at once. */
  ask: (questions: Question[]) => Promise<Answer[]>;
  /** How likely the answer to a question is to begin with "Yes". It takes one run. */
  chanceOfYes: (question: string) => Promise<number>;
}

const END_OF_TURN = '<end_of_utterance>';
const PICTURE_EDGE = '<fake_token_around_image>';
const OPENING = `<|im_start|>User:${PICTURE_EDGE}<global-img>${'<image>'.repeat(PICTURE_TOKENS)}${PICTURE_EDGE}`;

const smolVlm = loadOnce(async () => {
  const compact = await compactWeights(await openWeights(manifest.read));
  return {
    tokenizer: await openTokenizer(manifest.read),
    shape: decoderShape(compact),
    vision: await createSession(visionGraph(compact)),
    decoder: await createSession(decoderGraph(compact)),
  };
});

/** Shows SmolVLM a square picture, `LOOK_SIDE` wide. Questions about it then cost far less. */
export async function lookAt(picture: Picture): Promise<Look> {
  const { tokenizer, shape, vision, decoder } = await smolVlm();
  const encode = (text: string) => tokenizer.encode(text, { add_special_tokens: false }).ids;
  const decode = (ids: number[]) =>
    ids.length > 0
      ? tokenizer.decode(ids, { skip_special_tokens: true, clean_up_tokenization_spaces: false })
      : '';

  const { tokens } = await vision.run({ picture: pictureTensor(picture) });
  const tree = new TokenTree(decoder, shape, tokens);
  const opening = tree.grow(encode(OPENING));
  const pose = (text: string) => tree.grow(encode(`${text}${END_OF_TURN}\nAssistant:`), opening);

  return {
    async ask(questions) {
      const starts = questions.map(({ text, maxTokens }) => ({ node: pose(text), maxTokens }));
      const paths = await answerTogether(tree, starts, encode(END_OF_TURN)[0]);
      return paths.map(({ ids, probability }) => ({ text: decode(ids).trim(), probability }));
    },
    async chanceOfYes(question) {
      const [next] = await tree.predict([pose(question)]);
      return Math.exp(next[encode(' Yes')[0]]);
    },
  };
}
