import { spawn } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

import { cleanClone } from './run';

const clone = cleanClone();

it('packs the engine again as its files change, and leaves no old one while they are broken', async () => {
  const packed = path.join(clone, 'entry/phone/generated/packedEngine.js');
  const engine = () => Buffer.from(readFileSync(packed, 'utf8').split("'")[1], 'base64');
  const file = path.join(clone, 'src/engine/index.ts');
  const original = readFileSync(file, 'utf8');

  const script = "require('./scripts/packEngine.mjs').keepEnginePacked(); process.stdin.resume();";
  const watcher = spawn(process.execPath, ['-e', script], { cwd: clone });
  onTestFinished(() => void watcher.kill());
  await expect.poll(() => existsSync(packed), { timeout: 90_000 }).toBe(true);

  /** Saves again at each look, because watching starts a moment after packing. */
  function afterAdding(line: string, look: () => boolean) {
    return expect.poll(() => (writeFileSync(file, original + line), look()), { interval: 500, timeout: 90_000 });
  }
  await afterAdding('globalThis.edited = ;', () => existsSync(packed)).toBe(false);
  await afterAdding("globalThis.edited = 'while it ran';", () => engine().includes('while it ran')).toBe(true);
});
