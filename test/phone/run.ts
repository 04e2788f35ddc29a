import { execFile } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { constants, getPriority, setPriority } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const root = path.join(__dirname, '../..');

/**
 * Resolves to the program's standard output, and rejects with its errors. One that `yields` leaves the cores to the
 * real-time tests beside it.
 */
export async function run(program: string, args: string[], { cwd = root, env = {}, yields = false } = {}) {
  const options = { cwd, env: { ...process.env, ...env }, maxBuffer: 2 ** 28 };
  const running = promisify(execFile)(program, args, options);
  if (yields) setPriority(running.child.pid!, Math.min(getPriority() + 5, constants.priority.PRIORITY_LOW));
  return (await running).stdout;
}

/** Runs a package's command as a developer's shell would, without the test runner's settings. */
export function tool(script: string, args: string[], { env, ...options }: Parameters<typeof run>[2] = {}) {
  const plain = { NODE_ENV: undefined, DAPPLE_LICENCE: undefined, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return run(process.execPath, [path.join(root, 'node_modules', script), ...args], {
    ...options,
    env: { ...plain, ...env },
  });
}

export function scratchFolder() {
  mkdirSync(path.join(root, 'build'), { recursive: true });
  const folder = mkdtempSync(path.join(root, 'build/phone-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}

const MADE = /^(\..+|node_modules|build|dist|ios|android)$/;

/** The project as a fresh clone has it, with nothing that a build made. It borrows the libraries. */
export function cleanClone() {
  const folder = scratchFolder();
  const options = { recursive: true, filter: (file: string) => !file.endsWith('packedEngine.js') };
  for (const name of readdirSync(root)) {
    if (!MADE.test(name)) cpSync(path.join(root, name), path.join(folder, name), options);
  }
  symlinkSync(path.join(root, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  return folder;
}
