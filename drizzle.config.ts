import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: './apps/api/src/**/*.tables.ts',
  out: process.env.MIGRATIONS_OUT ?? './db/migrations',
  casing: 'snake_case',
});
