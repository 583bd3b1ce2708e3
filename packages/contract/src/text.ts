import { z } from 'zod';

/** Control characters and half emoji cannot be stored in PostgreSQL or printed. */
const unprintable = /(?![\n\t])[\p{Cc}\p{Cs}]|\u200b|\ufeff/gu;

function tidy(text: string): string {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').replace(unprintable, '').trim();
}

function overLimit(label: string, max: number): string {
  return `${label} can be at most ${max} characters.`;
}

/** Text as a seller types or pastes it, with its line breaks. */
export function typedText(label: string, max: number) {
  return z.string().overwrite(tidy).max(max, overLimit(label, max));
}

/** Text as a seller types or pastes it, on one line. */
export function typedLine(label: string, max: number) {
  return z
    .string()
    .overwrite((text) => tidy(text).replace(/\s+/g, ' '))
    .max(max, overLimit(label, max));
}
