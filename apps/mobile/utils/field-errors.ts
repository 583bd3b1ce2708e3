import type { ZodError } from 'zod';

/** The first complaint about each field of a form. */
export function fieldErrors<Form>(error: ZodError<Form> | undefined) {
  const messages: Partial<Record<keyof Form, string>> = {};
  for (const { path, message } of error?.issues ?? []) messages[path[0] as keyof Form] ??= message;
  return messages;
}
