import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [{ test: { name: 'core', root: 'core', setupFiles: ['testing/seedProperties.ts'] } }, 'server'],
  },
});
