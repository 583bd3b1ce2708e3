import { and, eq, lt } from 'drizzle-orm';

import { cardsOfOutput, cardTypes, copyParamsSchema, type CutoutShape } from '#contract';

import { hashOf } from '../accounts/tokens';
import { copyResults, jobs, type JobRow } from '../db/schema';
import type { Output } from '../jobs/settle';
import { getProduct } from '../products/products';
import { factsOf, getProject } from '../projects/projects';
import type { Services } from '../services';
import { findCards, findNearbyCards } from './cards';

const VERSIONS_AVOIDED = 12;

/** The same photo starts from the same cards, and two products of one kind and colour do not. */
function seedOf({ footing }: CutoutShape): number {
  return parseInt(hashOf(footing.join()).slice(0, 6), 16);
}

export async function writeCards(services: Services, job: JobRow): Promise<Output> {
  const { database, engine, settings } = services;
  const { userId, projectId, brand } = job;
  const { language, marketplace, outputs, regenerate, steer } = copyParamsSchema.parse(job.params);
  const chosen = regenerate ? [regenerate] : outputs.flatMap((output) => cardsOfOutput[output]);

  const earlierJobs = and(
    eq(jobs.projectId, projectId),
    eq(jobs.tool, 'copy'),
    lt(jobs.position, job.position),
  );
  const versions = regenerate
    ? await findCards(
        database,
        userId,
        and(
          eq(copyResults.projectId, projectId),
          eq(copyResults.type, regenerate),
          eq(copyResults.language, language),
        ),
        VERSIONS_AVOIDED,
      )
    : [];
  const { reading, shape } = await getProduct(services, job);
  const request = {
    reading,
    facts: factsOf(await getProject(database, userId, projectId)),
    brand,
    types: cardTypes.filter((type) => chosen.includes(type)),
    language,
    marketplace,
    steer,
    seed: seedOf(shape) + (await database.orm.$count(jobs, earlierJobs)),
    avoid: versions.map(({ text }) => text).reverse(),
    nearby: await findNearbyCards(database, userId, shape, language),
  };
  const cards = await engine.text.writeCards(request, settings.largerModel);
  return { cards: cards.map(({ type, text }) => ({ type, text, language, marketplace })) };
}
