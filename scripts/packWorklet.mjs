// Packs the engine into one worklet, for its own runtime on a phone.
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { mkdirSync, realpathSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const script = fileURLToPath(import.meta.url);
const root = path.join(path.dirname(script), '..');

/**
 * An entry and all that it imports as one script, which leaves the entry's exports in `packed`.
 * @param {string} entry A path from the project's root.
 */
export function packScript(entry) {
  const [{ text }] = buildSync({
    absWorkingDir: root,
    entryPoints: [entry],
    bundle: true,
    format: 'iife',
    globalName: 'packed',
    target: 'es2020',
    // Plain assignments, where defined class fields would each cost a call.
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false, alwaysStrict: true } },
    write: false,
  }).outputFiles;
  // A worklet ships as source text, and Hermes gives all the closures made in a loop one shared `let`.
  const plugins = ['@babel/transform-classes', '@babel/transform-block-scoping'];
  return (
    transformSync(text, { cwd: root, configFile: false, babelrc: false, sourceType: 'script', plugins })?.code ?? ''
  );
}

/**
 * A module whose `loadEngine` worklet returns the entry's exports.
 * @param {string} entry
 */
export const packWorklet = (entry) =>
  `export function loadEngine() {\n'worklet';\n${packScript(entry)}\nreturn packed;\n}\n`;

if (process.argv[1] && realpathSync(process.argv[1]) === script) {
  const folder = path.join(root, 'entry/phone/generated');
  mkdirSync(folder, { recursive: true });
  writeFileSync(path.join(folder, 'engineWorklet.js'), packWorklet('entry/phone/engineThread.ts'));
}
