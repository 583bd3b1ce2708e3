import { extname } from 'node:path';

import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';

import { notFound } from '../refusals';
import type { MediaStore } from '../storage/store';

const contentTypes: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.webp': 'image/webp',
  '.mp4': 'video/mp4',
  '.pdf': 'application/pdf',
};
const UNSATISFIABLE = -1;

interface StoredFile {
  folder: string;
  file: string;
  name?: string;
  cacheControl: string;
}

/** Sends a file or the range of it that was asked for, without which iOS plays no film. */
export async function sendFile(reply: FastifyReply, store: MediaStore, stored: StoredFile) {
  const { folder, file, name, cacheControl } = stored;
  const size = await store.size(folder, file);
  if (size === null) throw notFound('file');

  const ranges = parseRange(size, reply.request.headers.range ?? '', { combine: true });
  if (ranges === UNSATISFIABLE) {
    return reply.code(416).header('content-range', `bytes */${size}`).send();
  }
  const isOneRange = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1;
  const range = isOneRange ? ranges[0] : undefined;
  const bytes = await store.open(folder, file, range);
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  return reply
    .type(contentTypes[extname(file)])
    .headers({
      'accept-ranges': 'bytes',
      'cache-control': cacheControl,
      'content-disposition': contentDisposition(name, { type: 'inline' }),
      'content-length': range ? range.end - range.start + 1 : size,
    })
    .send(bytes);
}
