import { chmodSync, readFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { putFile, tempFolder } from '../test/support/cli';
import { createKeepAwake } from './keepAwake';

afterEach(() => vi.unstubAllEnvs());

function withStandIns(platform, refuses = '') {
  const folder = tempFolder();
  const log = putFile(join(folder, 'log'), '');
  const powershell = '#!/bin/sh\necho "held $*" >>"$STAND_IN_LOG"; cat; echo released >>"$STAND_IN_LOG"';
  chmodSync(putFile(join(folder, 'powershell.exe'), powershell), 0o755);
  vi.stubEnv('PATH', [folder, join(__dirname, '../test/support/standIns'), process.env.PATH].join(delimiter));
  vi.stubEnv('STAND_IN_LOG', log);
  vi.stubEnv('STAND_IN_REFUSES', refuses);
  const refused = vi.fn();
  const lines = () => readFileSync(log, 'utf8').split('\n').slice(0, -1);
  return { keepAwake: createKeepAwake(refused, platform), refused, lines };
}

describe.runIf(process.platform !== 'win32')('keeping a computer awake', () => {
  it.each([
    ['darwin', /^held -dis cat$/],
    ['linux', /^held --what=idle:sleep --who=Dapple --why=Output is on cat$/],
    ['win32', /^held -NoProfile -NonInteractive -Command .*::SetThreadExecutionState\(\[uint32\]2147483651\)/],
  ])('holds once on %s, and lets go', async (platform, command) => {
    const { keepAwake, refused, lines } = withStandIns(platform);
    keepAwake(true);
    keepAwake(true);
    await expect.poll(lines).toEqual([expect.stringMatching(command)]);
    keepAwake(false);
    await expect.poll(lines).toEqual([expect.stringMatching(command), 'released']);
    expect(refused).not.toHaveBeenCalled();
  });

  it('holds off idling where it may not hold off sleep', async () => {
    const { keepAwake, refused, lines } = withStandIns('linux', 'sleep');
    keepAwake(true);
    await expect.poll(lines).toEqual([expect.stringContaining('--what=idle --who')]);
    keepAwake(false);
    expect(refused).not.toHaveBeenCalled();
  });

  it.each(['refused', 'missing'])('says so once when the program is %s', async (fault) => {
    const { keepAwake, refused } = withStandIns('linux', 'Dapple');
    if (fault === 'missing') vi.stubEnv('PATH', tempFolder());
    keepAwake(true);
    await expect.poll(() => refused.mock.calls).toEqual([['systemd-inhibit']]);
  });
});
