import { readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';

import { claim } from '../../host/claim';
import { runDapple, startHost, tempFolder } from '../support/cli';

const claimsIn = (home) => readdirSync(home).filter((name) => /^\.(editor|sender)-/.test(name));

async function expectRefused(options, { address }) {
  const second = await runDapple(['--no-open', '--port', '0'], options);
  expect(second).toMatchObject({ status: 1, stderr: expect.stringContaining(address) });
}

describe.runIf(process.platform !== 'win32')('one app runs on a data folder', () => {
  it.each([
    ['short', 'data'],
    ['long', 'Bühne '.repeat(30)],
  ])('with a %s path, whatever TMPDIR is and however the folder is named', async (_, name) => {
    const home = join(tempFolder(), name);
    const first = await startHost({ home, env: { TMPDIR: tempFolder() } });
    const alias = join(tempFolder(), 'alias');
    symlinkSync(home, alias);
    await expectRefused({ home: alias, env: { TMPDIR: tempFolder() } }, first);

    await first.stop('SIGKILL');
    const next = await startHost({ home });
    expect(readFileSync(join(home, 'address'), 'utf8')).toBe(next.address);
    await next.stop();
    expect(claimsIn(home)).toEqual([]);
  });

  it.runIf(process.platform === 'linux')('also from another network and user namespace', async () => {
    const home = tempFolder();
    const first = await startHost({ home });
    await expectRefused({ home, wrapper: ['unshare', '--net', '--map-root-user'] }, first);
    await first.stop();
  });

  it('also when several start at the same moment', async () => {
    const home = tempFolder();
    const claimed = await Promise.all([1, 2, 3].map(() => claim(home, 'editor')));
    expect(claimed.filter(Boolean)).toHaveLength(1);
  });
});
