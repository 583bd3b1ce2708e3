import { defineConfig } from 'drizzle-kit';

// After changing the schema: npx drizzle-kit generate --config apps/server/drizzle.config.ts
export default defineConfig({
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './apps/server/src/db/schema.ts',
  out: './apps/server/src/db/migrations',
});
