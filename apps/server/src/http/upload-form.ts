import type { FastifyRequest } from 'fastify';

import { photoLimits, Refusal } from '#contract';

export const formLimits = { fileSize: photoLimits.maxBytes, files: 1, fields: 8, fieldSize: 8192 };
const FORM_OVERHEAD = formLimits.fields * formLimits.fieldSize;

export interface UploadForm {
  fields: Record<string, unknown>;
  file: Buffer;
}

function tooLarge(): Refusal {
  const megabytes = photoLimits.maxBytes / 2 ** 20;
  return new Refusal('file_too_large', `That file is too large. The limit is ${megabytes} MB.`);
}

function unreadable(error: unknown): never {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  if (code === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
  if (code === 'FST_FILES_LIMIT') throw new Refusal('invalid_request', 'Send one photo at a time.');
  throw new Refusal('invalid_request', 'The upload is not a complete multipart form. Try again.');
}

async function readParts(request: FastifyRequest): Promise<Partial<UploadForm>> {
  const fields: UploadForm['fields'] = {};
  let file: Buffer | undefined;
  for await (const part of request.parts()) {
    if (part.type === 'file') file = await part.toBuffer();
    else fields[part.fieldname] = part.value;
  }
  return { fields, file };
}

/** The file stays in memory, so one that is refused never touches the disk. */
export async function readUploadForm(request: FastifyRequest): Promise<UploadForm> {
  if (Number(request.headers['content-length']) > formLimits.fileSize + FORM_OVERHEAD)
    throw tooLarge();
  const { fields = {}, file } = await readParts(request).catch(unreadable);
  if (!file) throw new Refusal('invalid_request', 'Send the photo in the form field `file`.');
  return { fields, file };
}
