import { EventSourceParserStream } from 'eventsource-parser/stream';
import { z } from 'zod';

/** The operator's own OpenAI-compatible server, such as llama-server, Ollama or vLLM. */
export interface LargerModel {
  url: string;
  model: string;
  apiKey?: string;
  /** How long the server may stay silent, which includes loading its model and reading a prompt. */
  stallSeconds?: number;
}

type Part = { type: 'text'; text: string } | { type: 'image_url'; image_url: { url: string } };

export interface Chat<Reply> {
  /** Our own instructions. Nothing that a seller typed goes here. */
  system: string;
  user: string | Part[];
  /** The server holds the reply to this shape but does not show it, so `system` must describe it. */
  schema: z.ZodType<Reply>;
  maxTokens: number;
  maxSeconds: number;
  temperature: number;
  frequencyPenalty?: number;
  seed: number;
}

/** Why an attempt gave nothing usable, in words that follow "The model" and suit the seller. */
export class FailedAttempt extends Error {
  constructor(
    message: string,
    readonly worthRetrying = true,
  ) {
    super(message);
  }
}

const DEFAULT_STALL_SECONDS = 120;
/** Ends the reply of a server that ignores `max_tokens`. */
const CHARACTERS_PER_TOKEN = 10;
const SEED_RANGE = 2 ** 31;
const SERVER_ERROR = 500;
const TOO_MANY_REQUESTS = 429;

const eventSchema = z.object({
  choices: z.array(
    z.object({
      delta: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).nullish(),
      finish_reason: z.string().nullish(),
    }),
  ),
});

/** Operators copy the address from their server's log or manual, with or without its path. */
function completionsUrl(address: string): URL {
  const url = new URL(address);
  const base = url.pathname.replace(/(\/chat\/completions)?\/*$/, '');
  url.pathname = `${base || '/v1'}/chat/completions`;
  return url;
}

function send(server: LargerModel, chat: Chat<unknown>, signal: AbortSignal): Promise<Response> {
  return fetch(completionsUrl(server.url), {
    method: 'POST',
    signal,
    headers: {
      'content-type': 'application/json',
      ...(server.apiKey && { authorization: `Bearer ${server.apiKey}` }),
    },
    body: JSON.stringify({
      model: server.model,
      messages: [
        { role: 'system', content: chat.system },
        { role: 'user', content: chat.user },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'reply', strict: true, schema: z.toJSONSchema(chat.schema) },
      },
      // Only a stream tells a slow model from a stalled one.
      stream: true,
      max_tokens: chat.maxTokens,
      temperature: chat.temperature,
      frequency_penalty: chat.frequencyPenalty,
      seed: Math.abs(chat.seed) % SEED_RANGE,
      // A model that reasons aloud would spend the whole allowance before it answered.
      chat_template_kwargs: { enable_thinking: false },
    }),
  });
}

function parseJson<T>(schema: z.ZodType<T>, text: string, complaint: string): T {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new FailedAttempt(complaint);
  }
}

async function receive(response: Response, maxTokens: number, onText: () => void): Promise<string> {
  const { ok, status, body } = response;
  if (!ok || !body) {
    const passing = status >= SERVER_ERROR || status === TOO_MANY_REQUESTS;
    throw new FailedAttempt(`turned the request down with status ${status}`, passing);
  }
  let text = '';
  const events = body
    .pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream());
  for await (const { data } of events) {
    if (data === '[DONE]') break;
    onText();
    const [choice] = parseJson(eventSchema, data, 'broke off with an error').choices;
    if (choice?.delta?.refusal || choice?.finish_reason === 'content_filter') {
      throw new FailedAttempt('refused to answer');
    }
    text += choice?.delta?.content ?? '';
    if (choice?.finish_reason === 'length' || text.length > maxTokens * CHARACTERS_PER_TOKEN) {
      throw new FailedAttempt('ran on without finishing');
    }
  }
  return text;
}

/** One request. Whatever goes wrong with it is thrown as a `FailedAttempt`. */
export async function converse<Reply>(server: LargerModel, chat: Chat<Reply>): Promise<Reply> {
  const stop = new AbortController();
  const giveUpAfter = (seconds: number, why: string) =>
    setTimeout(() => stop.abort(new FailedAttempt(why)), seconds * 1000);
  const stall = giveUpAfter(server.stallSeconds ?? DEFAULT_STALL_SECONDS, 'stopped answering');
  const deadline = giveUpAfter(chat.maxSeconds, 'took too long');
  try {
    const response = await send(server, chat, stop.signal);
    const text = await receive(response, chat.maxTokens, () => stall.refresh());
    // A server that ignores the schema lets its model wrap the object in a code fence or a remark.
    const json = text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1);
    return parseJson(chat.schema, json, 'did not answer in the form that was asked for');
  } catch (error) {
    throw error instanceof FailedAttempt ? error : new FailedAttempt('could not be reached');
  } finally {
    clearTimeout(stall);
    clearTimeout(deadline);
    // Closing the connection is what makes the server stop generating.
    stop.abort();
  }
}
