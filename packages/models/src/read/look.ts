import { readFile } from 'node:fs/promises';

import { Tokenizer } from '@huggingface/tokenizers';
import { Tensor } from 'onnxruntime-node';

import { pictureTensor, type Picture } from '../onnx/picture';
import { openWeights } from '../onnx/safetensors';
import { createSession, loadOnce } from '../onnx/session';
import { modelFile } from '../store/fetch-models';
import { manifest } from '../store/manifest';
import { compactWeights } from './compact-weights';
import { decoderGraph, decoderShape } from './decoder';
import { searchTogether, type SearchLimits } from './search';
import { TokenTree } from './token-tree';
import { PICTURE_TOKENS, visionGraph } from './vision';

interface Prompt {
  text: string;
  /** Words that the answer is made to begin with. They are not given back. */
  start?: string;
}

export interface Question extends Prompt {
  /** How many of the likeliest answers to look for. */
  beams: number;
  maxTokens: number;
  /** Text that ends an answer early. */
  stop?: RegExp;
  /** Words that are passed over in the middle of a sentence. Only those of one token can be. */
  avoid?: string[];
}

export interface Answer {
  text: string;
  probability: number;
}

export interface Look {
  /** Answers several questions at once, each with its likeliest answer first. */
  ask: (questions: Question[]) => Promise<Answer[][]>;
  /** How likely each of `words` is to come next, going by its first token. It takes one run. */
  weigh: (prompt: Prompt, words: string[]) => Promise<Answer[]>;
}

/** How many of the picture's 1,024 patches are kept apart. The time goes by it. */
const GROUPS = { shape: 512, lettering: 640 };

const END_OF_TURN = '<end_of_utterance>';
const PICTURE_EDGE = '<fake_token_around_image>';
const OPENING = `<|im_start|>User:${PICTURE_EDGE}<global-img>${'<image>'.repeat(PICTURE_TOKENS)}${PICTURE_EDGE}`;

async function readJson(file: string): Promise<object> {
  return JSON.parse(await readFile(await modelFile(manifest.read, file), 'utf8')) as object;
}

const smolVlm = loadOnce(async () => {
  const compact = await compactWeights(await openWeights(manifest.read), manifest.read.revision);
  return {
    tokenizer: new Tokenizer(
      await readJson('tokenizer.json'),
      await readJson('tokenizer_config.json'),
    ),
    shape: decoderShape(compact),
    vision: await createSession(visionGraph(compact)),
    decoder: await createSession(decoderGraph(compact)),
  };
});

/** Loads the model ahead of the first picture. */
export async function loadReader(): Promise<void> {
  await smolVlm();
}

/** Shows SmolVLM a square picture, `LOOK_SIDE` wide. Questions about it then cost far less. */
export async function lookAt(
  picture: Picture,
  detail: keyof typeof GROUPS = 'shape',
): Promise<Look> {
  const { tokenizer, shape, vision, decoder } = await smolVlm();
  const encode = (text: string) => tokenizer.encode(text, { add_special_tokens: false }).ids;
  const encodeWord = (word: string) => encode(` ${word}`);
  const decode = (ids: number[]) =>
    ids.length > 0
      ? tokenizer.decode(ids, { skip_special_tokens: true, clean_up_tokenization_spaces: false })
      : '';
  const [endOfTurn] = encode(END_OF_TURN);

  const { tokens } = await vision.run({
    picture: pictureTensor(picture),
    groups: new Tensor('int32', [GROUPS[detail]]),
  });
  const tree = new TokenTree(decoder, shape, tokens);
  const opening = tree.grow(encode(OPENING));

  const pose = ({ text, start }: Prompt) =>
    tree.grow(encode(`${text}${END_OF_TURN}\nAssistant:${start ? ` ${start}` : ''}`), opening);
  const limitsOf = ({ beams, maxTokens, stop, avoid = [] }: Question): SearchLimits => ({
    beams,
    maxTokens,
    avoided: new Set(avoid.map(encodeWord).flatMap((ids) => (ids.length === 1 ? ids : []))),
    ends: (id) => id === endOfTurn || !!stop?.test(decode([id])),
  });

  return {
    async ask(questions) {
      const starts = questions.map((question) => ({
        node: pose(question),
        limits: limitsOf(question),
      }));
      return (await searchTogether(tree, starts)).map((paths) =>
        paths.map(({ ids, probability }) => ({ text: decode(ids).trim(), probability })),
      );
    },
    async weigh(prompt, words) {
      const [next] = await tree.predict([pose(prompt)]);
      return words.map((text) => ({ text, probability: Math.exp(next[encodeWord(text)[0]]) }));
    },
  };
}
