// What package.json's scripts run. Each task first installs and builds what it lacks, so this imports no library.
import { spawn } from 'node:child_process';

import { xcodeFault } from '../plugins/xcode.js';
import { build } from './buildParts.mjs';
import { closedNetwork, installPrograms, TEST_PROGRAMS } from './programs.mjs';
import { EXPO, installLibraries, root, step } from './runProgram.mjs';

const node = process.execPath;
const VITEST = ['node_modules/vitest/vitest.mjs', 'run'];

/** Runs the task's own program, passes signals on to it, and takes its exit status. @param {string[]} command */
function handOver([program, ...args]) {
  const child = spawn(program, args, { cwd: root, stdio: 'inherit' });
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
    // Windows gives Ctrl-C to the child as well, and a signal sent there would end it with no goodbye packets.
    process.on(signal, () => process.platform === 'win32' || child.kill(signal));
  }
  child.on('exit', (status) => process.exit(status ?? 1));
}

/** @param {string[]} args */
async function dapple(...args) {
  installPrograms(['ffmpeg']);
  await build();
  handOver([node, 'dist/cli.cjs', ...args]);
}

/** @param {string[]} args */
async function check(...args) {
  installPrograms(TEST_PROGRAMS);
  await build(['web', 'host', 'test-host']);
  handOver([...closedNetwork(), node, ...args]);
}

/** @param {string} platform @param {string[]} args */
function phone(platform, args) {
  process.env.EXPO_NO_TELEMETRY = '1';
  step(node, [EXPO, 'prebuild', '--clean', '--no-install', '--platform', platform]);
  handOver([node, EXPO, `run:${platform}`, ...args]);
}

/** @type {Record<string, (args: string[]) => void | Promise<void>>} */
const TASKS = {
  start: (args) => dapple('start', ...args),
  demo: (args) => dapple('demo', ...args),
  build: (parts) => (parts.length > 0 ? build(parts) : build()),
  test: (args) => check(...VITEST, ...args),
  'test:unit': (args) => handOver([node, ...VITEST, '--project', 'unit*', ...args]),
  bench: (args) => check('--import', 'tsx', 'bench/index.ts', ...args),
  endurance: (args) => check('--import', 'tsx', 'bench/endurance.ts', ...args),
  screenshots: (args) => check('--import', 'tsx', 'scripts/screenshots.ts', ...args),
  ios: (args) => phone('ios', args),
  android: (args) => phone('android', args),
};

const [task, ...args] = process.argv.slice(2);
const fault = task === 'ios' && xcodeFault();
if (fault) {
  console.error(fault);
  process.exit(1);
}
installLibraries();
await TASKS[task](args);
