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
} from '#contract';
import { parseFacts } from '#copywriter';
import { takeIn } from '#imaging';

import { recognise } from '../engine/recognise';
import { writeCards } from '../engine/tasks/text';
import { readSettings } from '../settings';
import { forEachPhoto } from './batch';

interface CopyOptions {
  language: string;
  marketplace: string;
  facts?: string;
  tone?: string;
  seed: number;
  json?: boolean;
}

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
  const request = { facts, brand, language, marketplace, seed: options.seed };

  await forEachPhoto(photos, async (bytes, index) => {
    const found = await recognise(await takeIn(bytes), largerModel);
    const { product, category, colours } = found.reading;
    const reading = { product, category, colours };
    const cards = await writeCards({ ...request, reading, types: [...cardTypes] }, largerModel);
    const photo = photos[index];
    return options.json ? JSON.stringify({ photo, reading, cards }) : readable(photo, cards);
  });
}
