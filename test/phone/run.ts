import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const root = path.join(__dirname, '../..');

/** Resolves to the program's standard output, and rejects with its errors. */
export async function run(program: string, args: string[], { cwd = root, env = {} } = {}) {
  const options = { cwd, env: { ...process.env, ...env }, maxBuffer: 2 ** 28 };
  return (await promisify(execFile)(program, args, options)).stdout;
}

/** Runs a package's command as a developer's shell would, without the test runner's settings. */
export function tool(script: string, args: string[], { cwd = root, env = {} } = {}) {
  const plain = { NODE_ENV: undefined, DAPPLE_LICENCE: undefined, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return run(process.execPath, [path.join(root, 'node_modules', script), ...args], { cwd, env: { ...plain, ...env } });
}

export function scratchFolder() {
  mkdirSync(path.join(root, 'build'), { recursive: true });
  const folder = mkdtempSync(path.join(root, 'build/phone-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return folder;
}
