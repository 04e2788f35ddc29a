import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';

import { putFile, spawnDapple, tempFolder } from '../support/cli';

const NOBODY = 65534;
/** Only root can act as another user, and only where the user namespace has one. */
const canChangeUser = () =>
  process.platform === 'linux' &&
  process.getuid() === 0 &&
  Number(readFileSync('/proc/self/uid_map', 'utf8').trim().split(/\s+/)[2]) > NOBODY;

it.runIf(process.platform !== 'win32')('the browser gets a ticket that works once, and never the token', async () => {
  const log = putFile(join(tempFolder(), 'log'), '');
  const host = spawnDapple(['--port', '0'], { env: { STAND_IN_LOG: log } });
  await expect.poll(() => readFileSync(log, 'utf8') && host.output.stdout).toContain('token=');
  const [given, address] = [readFileSync(log, 'utf8').trim(), host.output.stdout.trim()];
  expect(given).not.toContain(new URL(address).searchParams.get('token'));

  expect((await fetch(`${given}0`)).status).toBe(403);
  expect((await fetch(given, { headers: { Origin: 'http://other.example' } })).status).toBe(403);
  if (canChangeUser()) {
    const script = `process.setuid(${NOBODY}); require('node:http').get(process.argv[1], (answer) => { console.log('%s', String(answer.statusCode)); process.exit(); })`;
    expect((await promisify(execFile)(process.execPath, ['-e', script, given])).stdout).toBe('403\n');
  }
  expect(await fetch(given)).toMatchObject({ status: 200, url: address });
  expect((await fetch(given)).status).toBe(403);
  await host.stop();
});
