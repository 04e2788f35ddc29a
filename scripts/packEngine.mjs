// Packs the engine for its own runtime on a phone. A worklet would arrive there as source text, which Hermes does not
// optimise: it runs at half the speed, and every call allocates. So the engine goes as bytecode.
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, watchFile, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const script = fileURLToPath(import.meta.url);
const root = path.join(path.dirname(script), '..');
const ENGINE = 'entry/phone/engineThread.ts';
const PACKED = path.join(root, 'entry/phone/generated/packedEngine.js');

/** Hermes's programs have no build for Linux on Arm, and nor have the tools that make a phone app. */
export const hasHermes = /^(darwin|win32|linux-x64)/.test(`${process.platform}-${process.arch}`);

/** The folder of this system's programs in a package of Hermes. */
export const HERMES_BUILD = { darwin: 'osx-bin', win32: 'win64-bin' }[String(process.platform)] ?? 'linux64-bin';

/** @param {string} entry */
function bundle(entry) {
  const { outputFiles, metafile } = buildSync({
    absWorkingDir: root,
    entryPoints: [entry],
    bundle: true,
    format: 'iife',
    globalName: 'packed',
    target: 'es2020',
    // Plain assignments, where defined class fields would each cost a call.
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false, alwaysStrict: true } },
    metafile: true,
    write: false,
  });
  return { text: outputFiles[0].text, files: Object.keys(metafile.inputs) };
}

/** @param {string} text */
function forHermes(text) {
  // Hermes gives all the closures made in a loop one shared `let`, and the version that runs the tests has no classes.
  const plugins = ['@babel/transform-classes', '@babel/transform-block-scoping'];
  const result = transformSync(text, { cwd: root, configFile: false, babelrc: false, sourceType: 'script', plugins });
  return `(function () {\n${result?.code}\nreturn packed;\n})()`;
}

/**
 * An entry and all that it imports as one expression, which gives the entry's exports.
 * @param {string} entry A path from the project's root.
 */
export const packScript = (entry) => forHermes(bundle(entry).text);

/**
 * React Native's own compiler makes it, so it always suits the app's Hermes.
 * @param {string} source @param {string} file
 */
function writeBytecode(source, file) {
  const reactNative = createRequire(script).resolve('react-native/package.json');
  const compiler = path.dirname(createRequire(reactNative).resolve('hermes-compiler/package.json'));
  const options = ['-O', '-w', '-emit-binary', '-out', file, '-'];
  execFileSync(path.join(compiler, 'hermesc', HERMES_BUILD, 'hermesc'), options, { input: source });
}

/** Writes the module that the phone app imports, unless it is current. Returns the files that the engine is made of. */
export function packEngine() {
  const { text, files } = bundle(ENGINE);
  const hash = createHash('sha256').update(`${hasHermes}${text}`);
  for (const file of [script, path.join(root, 'package-lock.json')]) hash.update(readFileSync(file));
  const heading = `// Made by scripts/packEngine.mjs from ${hash.digest('hex')}\n`;
  if (existsSync(PACKED) && readFileSync(PACKED, 'utf8').startsWith(heading)) return files;

  // Renamed into place, since another build may be reading the module.
  const draft = path.join(root, 'build', `engine-${process.pid}`);
  mkdirSync(path.dirname(draft), { recursive: true });
  if (hasHermes) writeBytecode(forHermes(text), draft);
  else writeFileSync(draft, forHermes(text));
  writeFileSync(draft, `${heading}export const PACKED_ENGINE = '${readFileSync(draft, 'base64')}';\n`);
  renameSync(draft, PACKED);
  return files;
}

/** Packs the engine now, and again whenever one of its files changes while this process runs. */
export function keepEnginePacked() {
  const watched = new Set();

  /** @param {string[]} files */
  function watch(files) {
    for (const file of files.filter((name) => !watched.has(name))) {
      watched.add(file);
      watchFile(path.resolve(root, file), { persistent: false, interval: 300 }, repack);
    }
  }

  function repack() {
    try {
      watch(packEngine());
    } catch (error) {
      // With no module Metro reports a failure, where it would otherwise serve the old engine.
      rmSync(PACKED, { force: true });
      const { message, errors = [] } = /** @type {import('esbuild').BuildFailure} */ (error);
      console.error(`The engine was not packed. ${message}`);
      watch(errors.flatMap(({ location }) => location?.file ?? []));
    }
  }

  repack();
}
