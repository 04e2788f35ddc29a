// Packs the engine for its own runtime on a phone. A worklet would arrive there as source text, which Hermes does not
// optimise: it runs at half the speed, and every call allocates. So the engine goes as bytecode.
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const script = fileURLToPath(import.meta.url);
const root = path.join(path.dirname(script), '..');

/** Hermes's programs have no build for Linux on Arm, and nor have the tools that make a phone app. */
export const hasHermes = process.platform !== 'linux' || process.arch === 'x64';

/** The folder of this system's programs in a package of Hermes. */
export const HERMES_BUILD = { darwin: 'osx-bin', win32: 'win64-bin' }[String(process.platform)] ?? 'linux64-bin';

/**
 * An entry and all that it imports as one expression, which gives the entry's exports.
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
  // Hermes gives all the closures made in a loop one shared `let`, and the version that runs the tests has no classes.
  const plugins = ['@babel/transform-classes', '@babel/transform-block-scoping'];
  const result = transformSync(text, { cwd: root, configFile: false, babelrc: false, sourceType: 'script', plugins });
  return `(function () {\n${result?.code}\nreturn packed;\n})()`;
}

/**
 * React Native's own compiler makes it, so it always suits the app's Hermes.
 * @param {string} source
 */
function bytecodeOf(source) {
  const reactNative = createRequire(script).resolve('react-native/package.json');
  const compiler = path.dirname(createRequire(reactNative).resolve('hermes-compiler/package.json'));
  const file = path.join(root, 'build', `engine-${process.pid}.hbc`);
  mkdirSync(path.dirname(file), { recursive: true });
  const options = ['-O', '-w', '-emit-binary', '-out', file, '-'];
  execFileSync(path.join(compiler, 'hermesc', HERMES_BUILD, 'hermesc'), options, { input: source });
  const bytecode = readFileSync(file);
  rmSync(file);
  return bytecode;
}

if (process.argv[1] && realpathSync(process.argv[1]) === script) {
  const source = packScript('entry/phone/engineThread.ts');
  const bytes = hasHermes ? bytecodeOf(source) : Buffer.from(source);
  const module = `export const PACKED_ENGINE = '${bytes.toString('base64')}';\n`;
  writeFileSync(path.join(root, 'entry/phone/generated/packedEngine.js'), module);
}
