// Runs code on Hermes, the phones' JavaScript engine. This command-line build is older than theirs.
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { HERMES_BUILD, packScript } from '../../scripts/packEngine.mjs';

export { hasHermes } from '../../scripts/packEngine.mjs';

const root = path.join(__dirname, '../..');
const hermes = path.join(root, 'node_modules/hermes-engine-cli', HERMES_BUILD, 'hermes');

/** Returns what a script wrote with `print`. The script is optimized first, as it is for a phone. */
export function runOnHermes(script: string): string {
  mkdirSync(path.join(root, 'build'), { recursive: true });
  const folder = mkdtempSync(path.join(root, 'build/hermes-'));
  try {
    const file = path.join(folder, 'script.js');
    writeFileSync(file, script);
    return execFileSync(hermes, ['-O', '-w', file], { encoding: 'utf8', maxBuffer: 2 ** 28 });
  } finally {
    rmSync(folder, { recursive: true });
  }
}

const scripts = new Map<string, string>();

/** Calls a function that a TypeScript file exports. Its argument and its result cross as JSON. */
export function callOnHermes<Result>(entry: string, name: string, argument: unknown = null): Result {
  const script = scripts.get(entry) ?? packScript(entry);
  scripts.set(entry, script);
  const call = `${script}.${name}(JSON.parse(${JSON.stringify(JSON.stringify(argument))}))`;
  return JSON.parse(runOnHermes(`print(JSON.stringify(${call}));`));
}
