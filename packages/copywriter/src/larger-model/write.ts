import { z } from 'zod';

import {
  listingRules,
  listingText,
  type Card,
  type CardType,
  type CopyRequest,
  type ListRules,
} from '#contract';

import { cardBrief } from '../check/card-brief';
import { checkCard } from '../check/check-card';
import { converse, FailedAttempt, type LargerModel } from './chat';
import { withOneRetry } from './retry';
import { productRecord, writingInstructions, type Rejection } from './write-prompt';

/** A word or a phrase four times in a row. */
const LOOP = /(\p{L}.{2,200}?)\1{3}/su;
/** This much of a card's brief in the card shows that the model copied it. */
const ECHO_LENGTH = 20;
const TEMPERATURE = 0.7;
/** Two attempts must end before a job is given up, at ten minutes. */
const MAX_SECONDS = 280;

/** About three times a good card in English, since some scripts take that many more tokens. */
const tokenAllowance: Record<CardType, number> = {
  description: 600,
  seoTitle: 80,
  keywords: 150,
  instagram: 350,
  tiktok: 200,
  x: 200,
  facebook: 350,
  marketplace: 700,
};

type Field = string | { title: string; bullets: string[]; tags: string[] };

function schemaFor(type: CardType, { marketplace }: CopyRequest): z.ZodType<Field> {
  if (type !== 'marketplace') return z.string();
  // The counts guide the server but are left to the checks, which can say what is wrong.
  const list = ({ min, max }: ListRules) =>
    z.array(z.string()).meta({ minItems: min, maxItems: max });
  const { bullets, tags } = listingRules[marketplace];
  return z.object({ title: z.string(), bullets: list(bullets), tags: list(tags) });
}

function cardText(field: Field, { marketplace }: CopyRequest): string {
  if (typeof field === 'string') return field.trim();
  const line = (text: string) => text.replace(/\s+/g, ' ').trim();
  return listingText({
    title: line(field.title),
    bullets: field.bullets.map((bullet) => line(bullet).replace(/^[•*-] /, '')),
    tags: field.tags.map(line).join(listingRules[marketplace].tagSeparator),
  });
}

/** The faults of any card, and then those that only a model has. */
function problemsOf(card: Card, request: CopyRequest): string[] {
  const brief = cardBrief(card.type, request.marketplace).slice(0, ECHO_LENGTH);
  return [
    ...checkCard(card, request),
    ...(card.text.includes(brief) ? ['It repeats the instructions.'] : []),
    ...(request.avoid?.includes(card.text) ? ['It repeats an earlier version.'] : []),
    ...(LOOP.test(`${card.text} `) ? ['It repeats itself.'] : []),
  ];
}

/** Cards that pass the checks are kept; the one retry asks only for the rest, and says why. */
export async function writeWithLargerModel(
  request: CopyRequest,
  server: LargerModel,
): Promise<Card[]> {
  const passed = new Map<CardType, Card>();
  let rejected: Rejection[] = [];

  await withOneRetry(async (attempt) => {
    const types = request.types.filter((type) => !passed.has(type));
    const reply = await converse(server, {
      system: writingInstructions(request, types),
      user: productRecord(request, rejected),
      schema: z.object(Object.fromEntries(types.map((type) => [type, schemaFor(type, request)]))),
      maxTokens: types.reduce((sum, type) => sum + tokenAllowance[type], 0),
      maxSeconds: MAX_SECONDS,
      temperature: TEMPERATURE,
      seed: request.seed + attempt,
    });
    rejected = [];
    for (const type of types) {
      const card = { type, text: cardText(reply[type], request).normalize('NFC') };
      const problems = problemsOf(card, request);
      if (problems.length > 0) rejected.push({ ...card, problems });
      else passed.set(type, card);
    }
    if (rejected.length > 0) {
      const [problem] = rejected[0].problems;
      throw new FailedAttempt(`wrote text that failed the checks: ${problem.replace(/\.$/, '')}`);
    }
  });
  return request.types.flatMap((type) => passed.get(type) ?? []);
}
