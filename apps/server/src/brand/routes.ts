import { eq } from 'drizzle-orm';

import { brandSchema } from '#contract';

import { users } from '../db/schema';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { getBrand } from './brand';

export function brandRoutes(api: Api, services: Services): void {
  api.get(
    '/brand',
    {
      schema: { summary: 'The brand memory, or neutral defaults', response: { 200: brandSchema } },
    },
    ({ userId }) => getBrand(services, userId),
  );

  api.put(
    '/brand',
    {
      schema: {
        summary: 'Replace the brand memory',
        body: brandSchema,
        response: { 200: brandSchema },
      },
    },
    async ({ userId, body: brand }) => {
      await services.database.orm.update(users).set({ brand }).where(eq(users.id, userId));
      return brand;
    },
  );
}
