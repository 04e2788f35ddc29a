import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterEach, expect, it, vi } from 'vitest';

import { xcodeFault } from '../../plugins/xcode';
import { root, scratchFolder } from './run';

const scratch = scratchFolder();
afterEach(() => void vi.unstubAllEnvs());

function answerWith(script: string) {
  writeFileSync(path.join(scratch, 'xcodebuild'), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
  vi.stubEnv('PATH', scratch);
}

it.each(['26.4', '26.4.1', '26.10', '27.0'])('accepts Xcode %s', (version) => {
  answerWith(`echo Xcode ${version}; echo Build version 17E192`);
  expect(xcodeFault()).toBeNull();
});

it.each(['26.3.9', '26', '9.4'])('refuses Xcode %s', (version) => {
  answerWith(`echo Xcode ${version}`);
  expect(xcodeFault()).toContain(`Xcode 26.4 or later, and Xcode ${version} is selected`);
});

it('stops `npm run ios` before any other step where there is no Xcode', () => {
  answerWith('exit 1');
  const result = spawnSync(process.execPath, ['scripts/run.mjs', 'ios'], { cwd: root, encoding: 'utf8' });
  expect(result).toMatchObject({ status: 1, stdout: '', stderr: expect.stringMatching(/^.*none is selected.*\n$/) });
});
