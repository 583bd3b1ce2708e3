import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

export type Behaviour = (response: ServerResponse) => void;

export interface SeenRequest {
  path?: string;
  authorization?: string;
  body: {
    seed: number;
    messages: { content: string }[];
    response_format: { json_schema: { schema: { required: string[] } } };
  };
}

const event = (body: object) => `data: ${JSON.stringify(body)}\n\n`;
const piece = (content: string) => event({ choices: [{ delta: { content } }] });
const ending = (reason: string) =>
  `${event({ choices: [{ delta: {}, finish_reason: reason }] })}data: [DONE]\n\n`;

function repeat(response: ServerResponse, text: string, everyMs: number) {
  const timer = setInterval(() => response.write(text), everyMs);
  response.on('close', () => clearInterval(timer));
}

/** Sends the text in small pieces, with packets that end in the middle of a character. */
export const says =
  (text: string, reason = 'stop'): Behaviour =>
  (response) => {
    const bytes = Buffer.from((text.match(/.{1,5}/gsu) ?? []).map(piece).join('') + ending(reason));
    for (let at = 0; at < bytes.length; at += 37) response.write(bytes.subarray(at, at + 37));
    response.end();
  };

export const answers = (reply: object) => says(JSON.stringify(reply));

export const fails =
  (status: number): Behaviour =>
  (response) =>
    response.writeHead(status).end('{"error":{"message":"no"}}');

export const misbehaviours = {
  saysNothing: () => {},
  stallsMidway: (response) => response.write(piece('{"')),
  onlyKeepsAlive: (response) => repeat(response, ': ping\n\n', 20),
  loopsForEver: (response) => repeat(response, piece('and more '.repeat(200)), 1),
  loopsToTheLimit: says('{"x": "mug mug mug', 'length'),
  refuses: (response) => response.end(event({ choices: [{ delta: { refusal: 'No.' } }] })),
  apologises: says("I'm sorry, I can't help with that."),
  breaksItsJson: says('{"x": "A mug", }'),
  leavesFieldsOut: says('{}'),
  failsMidway: (response) => response.end(piece('{') + event({ error: { message: 'no memory' } })),
  hangsUp: (response) => response.destroy(),
} satisfies Record<string, Behaviour>;

/** A server on loopback that meets each request with the next behaviour, then repeats the last. */
export async function mockModel(...behaviours: Behaviour[]) {
  const requests: SeenRequest[] = [];
  const http = createServer(async (request, response) => {
    const { url: path, headers } = request;
    requests.push({
      path,
      authorization: headers.authorization,
      body: (await json(request)) as SeenRequest['body'],
    });
    behaviours[Math.min(requests.length, behaviours.length) - 1](response);
  });
  await new Promise<void>((listening) => http.listen(0, '127.0.0.1', listening));
  onTestFinished(() => {
    http.close();
    http.closeAllConnections();
  });
  const url = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;
  return { server: { url, model: 'mock' }, requests };
}
