import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig } from 'vitest/config';
import { BaseSequencer, type Reporter, type TestSpecification } from 'vitest/node';

import { closedPool } from './test/support/closedPool.mts';

const ALL = '{src,modules,host,dev,scripts,entry}/**/*.test.ts';
/** The tests that need a build, a browser, a system program or a fixed port. */
const SYSTEM = [
  'test/**/*.test.ts',
  'modules/video/node/**/*.test.ts',
  'src/components/picture/painters.test.ts',
  ALL.replace('.test', '.system.test'),
];
/** These layers keep no state but caches, so their test files can share loaded modules. */
const PURE = '{src/{colour,model,fixtures,sampling,engine},modules/dmx-transport/src}/**/*.test.ts';

const UNIT = {
  exclude: [...defaultExclude, ...SYSTEM],
  // A test that needs a system program then fails even on a machine that has it.
  env: { PATH: '' },
  maxWorkers: availableParallelism(),
};

/** In a new clone Vitest starts the largest files first, and these small ones would then run on alone at the end. */
const SLOWEST = /test\/(phone\/(bundles|app)|everyScreen)\.test/;

class SlowestFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const rank = ({ moduleId }: TestSpecification) => (SLOWEST.test(moduleId) ? 0 : 1);
    return (await super.sort(files)).sort((a, b) => rank(a) - rank(b));
  }
}

const flakyTests: Reporter = {
  onTestRunEnd(files) {
    for (const test of files.flatMap((file) => [...file.children.allTests('passed')])) {
      if (!test.diagnostic()?.flaky) continue;
      console.warn(`Flaky: ${test.module.relativeModuleId} > ${test.fullName}: ${test.result().errors?.[0].message}`);
    }
  },
};

export default defineConfig({
  test: {
    setupFiles: ['test/support/seed.ts', 'test/support/tidy.ts'],
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 30_000 } },
    reporters: ['default', flakyTests],
    sequence: { sequencer: SlowestFirst },
    projects: [
      { extends: true, test: { ...UNIT, name: 'unit:pure', include: [PURE], isolate: false } },
      { extends: true, test: { ...UNIT, name: 'unit', include: [ALL], exclude: [...UNIT.exclude, PURE] } },
      {
        extends: true,
        test: {
          name: 'system',
          include: SYSTEM,
          pool: closedPool,
          // They spend part of their time waiting, so one more than the cores. Sharing one network, they take turns.
          maxWorkers: closedPool ? availableParallelism() + 1 : 1,
          // A shared machine can stall for longer than a frame or a toast lasts.
          retry: process.env.CI ? 1 : 0,
          sequence: { groupOrder: 1 },
        },
      },
    ],
  },
});
