import { defineConfig } from 'drizzle-kit';

// After changing a table, run `npx drizzle-kit generate --name <what changed>` in this folder.
export default defineConfig({ dialect: 'postgresql', schema: './*/tables.ts', out: './db/migrations' });
