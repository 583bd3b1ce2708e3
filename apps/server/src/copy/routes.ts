import { and, eq } from 'drizzle-orm';

import { copyEditSchema, copyHistorySchema, copyResultSchema } from '#contract';

import { copyResults } from '../db/schema';
import { byId, type Api } from '../http/api';
import { getProject } from '../projects/projects';
import { onlyRow } from '../refusals';
import type { Services } from '../services';
import { copyView, findCards } from './cards';

export function copyRoutes(api: Api, { database }: Services): void {
  api.get(
    '/projects/:id/copy',
    {
      schema: {
        summary: "Every version of the project's cards",
        params: byId,
        response: { 200: copyHistorySchema },
      },
    },
    async ({ userId, params: { id } }) => {
      await getProject(database, userId, id);
      const cards = await findCards(database, userId, eq(copyResults.projectId, id));
      return { copyResults: cards.map(copyView) };
    },
  );

  api.patch(
    '/copy-results/:id',
    {
      schema: {
        summary: "Keep the seller's edit of a card; null drops it",
        params: byId,
        body: copyEditSchema,
        response: { 200: copyResultSchema },
      },
    },
    async ({ userId, params: { id }, body }) => {
      const own = and(eq(copyResults.id, id), eq(copyResults.userId, userId));
      return copyView(
        onlyRow(await database.orm.update(copyResults).set(body).where(own).returning(), 'card'),
      );
    },
  );
}
