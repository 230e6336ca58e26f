import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: { name: 'core', root: 'core', testTimeout: 60_000, setupFiles: ['testing/seedProperties.ts'] },
      },
      'server',
    ],
  },
});
