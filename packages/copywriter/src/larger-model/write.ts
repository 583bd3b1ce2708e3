import { z } from 'zod';

import { listingRules, listingText, type Card, type CardType, type CopyRequest } from '#contract';

import { checkCard } from '../check/check-card';
import { converse, FailedAttempt, type LargerModel } from './chat';
import { withOneRetry } from './retry';
import { productRecord, writingInstructions, type Rejection } from './write-prompt';

const TEMPERATURE = 0.7;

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

const listingSchema = z.object({
  title: z.string(),
  bullets: z.array(z.string()),
  tags: z.array(z.string()),
});
type Field = string | z.infer<typeof listingSchema>;

function cardText(field: Field, { marketplace }: CopyRequest): string {
  if (typeof field === 'string') return field.trim();
  const line = (text: string) => text.replace(/\s+/g, ' ').trim();
  return listingText({
    title: line(field.title),
    bullets: field.bullets.map((bullet) => line(bullet).replace(/^[•*-] /, '')),
    tags: field.tags.map(line).join(listingRules[marketplace].tagSeparator),
  });
}

/** The faults of a model that the built-in writer cannot have, and then those of any card. */
function problemsOf(card: Card, request: CopyRequest): string[] {
  return [
    ...(request.avoid?.includes(card.text) ? ['It repeats an earlier version.'] : []),
    ...(/(\S.{2,200}?)\1{3}/su.test(`${card.text} `) ? ['It repeats itself.'] : []),
    ...checkCard(card, request),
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
    const fields = types.map((type): [CardType, z.ZodType<Field>] => [
      type,
      type === 'marketplace' ? listingSchema : z.string(),
    ]);
    const reply = await converse(server, {
      system: writingInstructions(request, types),
      user: productRecord(request, rejected),
      schema: z.object(Object.fromEntries(fields)),
      maxTokens: types.reduce((sum, type) => sum + tokenAllowance[type], 0),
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
