// Runs code on Hermes, the phones' JavaScript engine. This command-line build is older than theirs.
import { transformSync } from '@babel/core';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { runInNewContext } from 'node:vm';

import { packScript, packWorklet } from '../../scripts/packWorklet.mjs';

const root = path.join(__dirname, '../..');
const build = { darwin: 'osx-bin', win32: 'win64-bin' }[String(process.platform)] ?? 'linux64-bin';
const hermes = path.join(root, 'node_modules/hermes-engine-cli', build, 'hermes');

/** The package has no build for Linux on Arm. */
export const hasHermes = process.platform !== 'linux' || process.arch === 'x64';

function withFile<T>(text: string, work: (file: string) => T): T {
  mkdirSync(path.join(root, 'build'), { recursive: true });
  const folder = mkdtempSync(path.join(root, 'build/hermes-'));
  try {
    const file = path.join(folder, 'script.js');
    writeFileSync(file, text);
    return work(file);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** Returns what a script wrote with `print`. */
export const runOnHermes = (script: string): string =>
  withFile(script, (file) => execFileSync(hermes, ['-w', file], { encoding: 'utf8', maxBuffer: 2 ** 28 }));

function callExport<Result>(exports: string, name: string, argument: unknown): Result {
  const call = `${exports}.${name}(JSON.parse(${JSON.stringify(JSON.stringify(argument))}))`;
  return JSON.parse(runOnHermes(`print(JSON.stringify(${call}));`));
}

const scripts = new Map<string, string>();

/** Calls a function that a TypeScript file exports. Its argument and its result cross as JSON. */
export function callOnHermes<Result>(entry: string, name: string, argument: unknown = null): Result {
  const script = scripts.get(entry) ?? packScript(entry);
  scripts.set(entry, script);
  return callExport(`(function () {\n${script}\nreturn packed;\n})()`, name, argument);
}

/** The same for `workletOf`'s code, loaded as a worklet runtime loads it: by `eval`, which Hermes does not optimise. */
export const callWorklet = <Result>(code: string, name: string, argument: unknown): Result =>
  callExport(`(0, eval)(${JSON.stringify(`(${code})`)})()`, name, argument);

/** An entry's worklet as the app's own Babel step leaves it. `(code)()` gives the entry's exports. */
export function workletOf(entry: string): { code: string; closure: object } {
  const source = packWorklet(entry);
  const caller = { name: 'metro', bundler: 'metro', platform: 'ios' };
  const compiled = withFile(source, (filename) => transformSync(source, { cwd: root, filename, caller })?.code ?? '');
  const context = { exports: {}, require: createRequire(__filename), global: { Error } };
  const { __initData, __closure } = runInNewContext(`${compiled}\nexports.loadEngine`, context);
  return { code: __initData.code, closure: { ...__closure } };
}
