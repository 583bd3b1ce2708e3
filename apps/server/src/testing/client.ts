/* eslint-disable @typescript-eslint/no-explicit-any -- tests read replies as the wire gives them */
import { randomBytes } from 'node:crypto';

import { isSettled } from '#contract';

type Headers = Record<string, string>;

export interface Reply {
  status: number;
  headers: globalThis.Headers;
  bytes: Buffer;
  body: any;
}

export const newCredential = () => randomBytes(24).toString('hex');

export function form(fields: Record<string, string>, file: Buffer | string): FormData {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) data.append(name, value);
  data.append('file', new Blob([new Uint8Array(Buffer.from(file))]), 'photo.jpg');
  return data;
}

/** Talks to a server over real HTTP, as the app does. */
export class Client {
  id = '';
  token = '';
  credential = newCredential();

  constructor(public url: string) {}

  async send(method: string, path: string, body?: unknown, headers: Headers = {}): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData) && typeof body !== 'string';
    const response = await fetch(new URL(path, this.url), {
      method,
      body: isJson ? JSON.stringify(body) : (body as FormData | string | undefined),
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: hasJson ? JSON.parse(String(bytes)) : undefined,
    };
  }

  /** The reply's JSON, or its bytes; anything but success throws. */
  async ok(method: string, path: string, body?: unknown, headers?: Headers): Promise<any> {
    const reply = await this.send(method, path, body, headers);
    if (reply.status >= 300) throw new Error(`${method} ${path}: ${reply.status} ${reply.bytes}`);
    return reply.body ?? reply.bytes;
  }

  get = (path: string) => this.ok('GET', path);
  balance = async (): Promise<number> => (await this.get('/credits')).balance;

  async signIn(): Promise<this> {
    const { token, user } = await this.ok('POST', '/auth/session', { credential: this.credential });
    return Object.assign(this, { token, id: user.id });
  }

  async upload(file: Buffer | string = 'photo', name = 'Linen tote') {
    return (await this.ok('POST', '/assets', form({ name }, file))).project;
  }

  order(
    project: any,
    tool = 'studio',
    params = {},
    inputAssetIds = [project.sourceAssetId],
    headers?: Headers,
  ) {
    return this.send(
      'POST',
      '/jobs',
      { tool, projectId: project.id, inputAssetIds, params },
      headers,
    );
  }

  async start(...order: Parameters<Client['order']>) {
    const { status, body } = await this.order(...order);
    if (status !== 200) throw new Error(`POST /jobs: ${status} ${body.message}`);
    return body;
  }

  async outcome(id: string) {
    let job = await this.get(`/jobs/${id}?seen=queued`);
    while (!isSettled(job.state)) job = await this.get(`/jobs/${id}?seen=${job.state}`);
    return job;
  }

  async run(...order: Parameters<Client['order']>) {
    return this.outcome((await this.start(...order)).id);
  }

  async product(assetId: string) {
    for (;;) {
      const product = await this.get(`/assets/${assetId}/product?seen=pending`);
      if (product.state !== 'pending') return product;
    }
  }
}
