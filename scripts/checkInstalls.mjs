// Installs Dapple outside the checkout, from `npm pack` and from the last commit, and sees each one's demo send sACN.
import { spawn } from 'node:child_process';
import { createSocket } from 'node:dgram';
import { on, once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';

import { npm, root } from './runProgram.mjs';

const SACN_PORT = 5568;
const FIRST_LEVEL = 126;
const TIME_LIMIT_MS = 180_000;
const SIZE_LIMIT_MB = 20;

const scratch = mkdtempSync(path.join(tmpdir(), 'dapple-install-'));
process.once('exit', () => rmSync(scratch, { recursive: true, force: true }));

/** @param {string} prefix */
async function checkDemo(prefix) {
  const receiver = createSocket({ type: 'udp4', reuseAddr: true }).bind(SACN_PORT, '127.0.0.1');
  const [program, ...args] =
    process.platform === 'win32'
      ? [process.execPath, path.join(prefix, 'node_modules/dapple/dist/cli.cjs')]
      : [path.join(prefix, 'bin/dapple')];
  const env = { ...process.env, DAPPLE_HOME: path.join(prefix, 'data') };
  const demo = spawn(program, [...args, 'demo', '--no-open'], {
    cwd: scratch,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(demo, 'exit');
  const signal = AbortSignal.timeout(TIME_LIMIT_MS);

  async function servesAndSends() {
    const [address] = await once(createInterface(demo.stdout), 'line', { signal });
    const script = /<script src="([^"]+)"/.exec(await (await fetch(address, { signal })).text())?.[1];
    if (!script || !(await fetch(new URL(script, address), { method: 'HEAD', signal })).ok) return false;
    for await (const [packet] of on(receiver, 'message', { signal })) {
      if (packet.includes('ASC-E1.17') && packet.subarray(FIRST_LEVEL).some(Boolean)) return true;
    }
  }

  try {
    if (!(await Promise.race([servesAndSends(), ended.then(() => false)]))) throw new Error('The demo does not run.');
  } finally {
    receiver.close();
    demo.kill();
    await ended;
  }
}

/** Every library is bundled, so an install that pulls one in is far larger. @param {string} prefix */
function checkSize(prefix) {
  const files = readdirSync(prefix, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
  const megabytes = files.reduce((sum, file) => sum + statSync(path.join(file.parentPath, file.name)).size, 0) / 1e6;
  if (megabytes > SIZE_LIMIT_MB) throw new Error(`The install takes ${megabytes} MB; the limit is ${SIZE_LIMIT_MB}.`);
  return megabytes.toFixed(1);
}

npm('pack', '--silent', '--pack-destination', scratch);
const sources = { tarball: path.join(scratch, readdirSync(scratch)[0]), git: `git+${pathToFileURL(root)}` };
for (const [name, source] of Object.entries(sources)) {
  const prefix = path.join(scratch, name);
  npm('install', '--global', '--prefix', prefix, source);
  const megabytes = checkSize(prefix);
  await checkDemo(prefix);
  console.log(`Installed from ${name}, in ${megabytes} MB: dapple demo serves the app and sends sACN.`);
}
