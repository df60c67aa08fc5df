import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: './apps/api/src/**/*.tables.ts',
  out: './db/migrations',
  casing: 'snake_case',
});
