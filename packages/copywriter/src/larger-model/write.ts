import { z } from 'zod';

import type { Card, CardType, CopyRequest } from '#contract';

import { cardBrief } from '../check/card-brief';
import { problemsOf, subjectToCheck, UNSUPPORTED } from '../check/check-card';
import type { Subject } from '../plan/subject';
import { converse, FailedAttempt, type LargerModel } from './chat';
import { unstatedPromises } from './promises';
import { cardText, schemaFor } from './reply';
import { withOneRetry } from './retry';
import { productRecord, writingInstructions, type Rejection } from './write-prompt';

/** A word or a phrase four times in a row. */
const LOOP = /(\p{L}.{2,200}?)\1{3}/su;
/** This much of a card's brief in the card shows that the model copied it. */
const ECHO_LENGTH = 20;
const TEMPERATURE = 0.5;
/** Without it a small model repeats a few words until its allowance runs out. */
const FREQUENCY_PENALTY = 0.3;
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

/** The faults of any card, and then those that only a model has. */
function faultsOf(card: Card, request: CopyRequest, subject: Subject, passed: Card[]): string[] {
  const brief = cardBrief(card.type, request.marketplace).slice(0, ECHO_LENGTH);
  return [
    ...problemsOf(card, request, subject),
    ...unstatedPromises(card.text, request, subject).map((words) => `"${words}" ${UNSUPPORTED}`),
    ...(card.text.includes(brief) ? ['It repeats the instructions.'] : []),
    ...(request.avoid?.includes(card.text) ? ['It repeats an earlier version.'] : []),
    ...(passed.some(({ text }) => text === card.text) ? ['It repeats another field.'] : []),
    ...(LOOP.test(`${card.text} `) ? ['It repeats itself.'] : []),
  ];
}

/** Cards that pass the checks are kept; the one retry asks only for the rest, and says why. */
export async function writeWithLargerModel(
  request: CopyRequest,
  server: LargerModel,
): Promise<Card[]> {
  const passed = new Map<CardType, Card>();
  const subject = subjectToCheck(request);
  let rejected: Rejection[] = [];

  await withOneRetry(async (attempt) => {
    const types = request.types.filter((type) => !passed.has(type));
    const reply = await converse(server, {
      system: writingInstructions(request, types),
      user: productRecord(request, subject.kind.uses, rejected),
      schema: z.object(
        Object.fromEntries(types.map((type) => [type, schemaFor(type, request.marketplace)])),
      ),
      maxTokens: types.reduce((sum, type) => sum + tokenAllowance[type], 0),
      maxSeconds: MAX_SECONDS,
      temperature: TEMPERATURE,
      frequencyPenalty: FREQUENCY_PENALTY,
      seed: request.seed + attempt,
    });
    rejected = [];
    for (const type of types) {
      const card = { type, text: cardText(type, reply[type], request, subject).normalize('NFC') };
      const problems = faultsOf(card, request, subject, [...passed.values()]);
      if (problems.length > 0) rejected.push({ type, problems });
      else passed.set(type, card);
    }
    if (rejected.length > 0) {
      const [problem] = rejected[0].problems;
      throw new FailedAttempt(`wrote text that failed the checks: ${problem.replace(/\.$/, '')}`);
    }
  });
  return request.types.flatMap((type) => passed.get(type) ?? []);
}
