import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

import { Refusal, type ApiErrorBody } from '#contract';

/** Any other refusal is a 422: the request is well formed, and its message says what is wrong. */
const statusOfCode: Record<string, number> = {
  invalid_request: 400,
  signed_out: 401,
  insufficient_credits: 402,
  not_found: 404,
  key_reused: 409,
  source_photo: 409,
  product_pending: 409,
  cutout_changed: 409,
  file_too_large: 413,
  rate_limited: 429,
  busy: 503,
  starting: 503,
};

type Reply = ApiErrorBody & { status: number };

/** Our own messages are whole sentences. Zod's are not, and need to be told which field they mean. */
function invalid(path: string, message = 'Invalid input'): Reply {
  const field = path && `${path}: `;
  const sentence = message.endsWith('.') ? message : `${field}${message}.`;
  return { status: 400, code: 'invalid_request', message: sentence };
}

function replyTo(error: FastifyError): Reply {
  const { code, message, statusCode = 500, validation, validationContext } = error;
  if (error instanceof Refusal) return { status: statusOfCode[code] ?? 422, code, message };
  if (error instanceof ZodError)
    return invalid(error.issues[0].path.join('.'), error.issues[0].message);
  if (validationContext === 'params') {
    return { status: 404, code: 'not_found', message: 'There is nothing at that address.' };
  }
  if (validation) {
    return invalid(validation[0].instancePath.slice(1).replaceAll('/', '.'), validation[0].message);
  }
  if (statusCode < 500) return { status: statusCode, code: 'invalid_request', message };
  return {
    status: 500,
    code: 'server_error',
    message: 'Something went wrong on our side. Try again.',
  };
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, ...body } = replyTo(error);
  if (status === 500) request.log.error({ req: request, err: error }, 'A request failed');
  reply.code(status).send(body);
}
