import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

/** The kill tests take minutes. Started last, they would run alone while the other workers idle. */
class KillTestsFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const rank = ({ moduleId }: TestSpecification): number => (moduleId.endsWith('crash.test.ts') ? 0 : 1);
    return (await super.sort(files)).sort((a, b) => rank(a) - rank(b));
  }
}

export default defineConfig({
  test: {
    sequence: { sequencer: KillTestsFirst },
    projects: [
      {
        test: { name: 'core', root: 'core', testTimeout: 60_000, setupFiles: ['testing/seedProperties.ts'] },
      },
      'server',
    ],
  },
});
