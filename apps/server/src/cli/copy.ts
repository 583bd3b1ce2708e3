import {
  brandSchema,
  type Card,
  cardTypes,
  claimsLeftOut,
  copyParamsSchema,
  factsKeptAsTyped,
  findLanguage,
  languageNotOffered,
  Refusal,
  type Size,
} from '#contract';
import { parseFacts } from '#copywriter';

import { writeCards } from '../engine/tasks/text';
import { readSettings } from '../settings';
import { forEachPhoto } from './batch';
import { withReader } from './with-reader';

interface CopyOptions {
  language: string;
  marketplace: string;
  facts?: string;
  tone?: string;
  seed: number;
  json?: boolean;
}

/**
 * Two red mugs should not get the same text. Rough proportions tell most products apart and,
 * unlike the file's bytes, stay the same when a photo is saved in another format.
 */
const proportionsOf = ({ width, height }: Size) => Math.round((40 * width) / (width + height));

function readable(photo: string, cards: Card[]): string {
  const blocks = cards.map(({ type, text }) => `[${type}]\n${text}\n`);
  return [`=== ${photo} ===\n`, ...blocks].join('\n');
}

export async function copy(photos: string[], options: CopyOptions): Promise<void> {
  const { largerModel } = readSettings(process.env);
  const { language, marketplace } = copyParamsSchema.parse(options);
  if (!largerModel && !findLanguage(language)) {
    throw new Refusal('language_not_offered', languageNotOffered(language));
  }
  const facts = parseFacts(options.facts ?? '');
  const [leftOut, untranslated] = [claimsLeftOut(facts), factsKeptAsTyped(facts, language)];
  if (leftOut.length > 0) console.error(`Left out, as the EU bans it: ${leftOut.join(', ')}`);
  if (untranslated.length > 0 && !largerModel) {
    console.error(`Printed as typed, not translated: ${untranslated.join(', ')}`);
  }
  const brand = brandSchema.parse({ toneWords: options.tone?.split(/[,;\n]/) });
  const request = { facts, brand, language, marketplace, types: [...cardTypes] };

  await withReader(largerModel, (recognise) =>
    forEachPhoto(photos, async (bytes, index) => {
      const found = await recognise(bytes);
      const { product, category, colours } = found.reading;
      const reading = { product, category, colours };
      const seed = options.seed + proportionsOf(found.cutout.shape);
      const cards = await writeCards({ ...request, reading, seed }, largerModel);
      const photo = photos[index];
      return options.json ? JSON.stringify({ photo, reading, cards }) : readable(photo, cards);
    }),
  );
}
