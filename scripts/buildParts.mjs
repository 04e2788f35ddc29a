import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import settings from './buildSettings.cjs';
import { EXPO, root, step } from './runProgram.mjs';

const BUILD_SETTINGS = ['package-lock.json', 'tsconfig.json', 'scripts/buildParts.mjs'];
const APP_SETTINGS = ['app.json', 'assets/favicon.png', 'babel.config.js', 'metro.config.js'];
const HOST_ENTRIES = {
  cli: settings.commandModule,
  worker: 'host/engine/worker.ts',
  decoder: 'modules/video/node/decoderThread.ts',
  launcher: 'modules/video/node/launcherProcess.ts',
};

/**
 * The entries, and every file of the project that they import.
 * @param {string[]} entryPoints @param {string} licence @param {string[]} [resolveExtensions]
 */
async function importedBy(entryPoints, licence, resolveExtensions) {
  const { build } = await import('esbuild');
  const { metafile } = await build({
    absWorkingDir: root,
    entryPoints,
    resolveExtensions,
    alias: { '@dapple/licence': licence },
    loader: { '.css': 'empty', '.png': 'empty', '.ttf': 'empty' },
    packages: 'external',
    platform: 'node',
    bundle: true,
    metafile: true,
    outdir: 'build',
    write: false,
    logLevel: 'error',
  }).catch(() => process.exit(1));
  return Object.keys(metafile.inputs);
}

/** @param {string} folder @param {string} licence */
async function bundleHost(folder, licence) {
  const { build } = await import('esbuild');
  await build({
    absWorkingDir: root,
    entryPoints: HOST_ENTRIES,
    outdir: folder,
    outExtension: { '.js': '.cjs' },
    alias: { '@dapple/licence': licence },
    external: ['bufferutil', 'utf-8-validate'],
    banner: { js: '#!/usr/bin/env node' },
    bundle: true,
    minifyWhitespace: true,
    platform: 'node',
    target: 'node20',
    logLevel: 'warning',
  }).catch(() => process.exit(1));
}

/** @type {Record<string, { inputs(): Promise<string[]>, output: string, make(): void | Promise<void> }>} */
const PARTS = {
  web: {
    async inputs() {
      const extensions = ['.web.ts', '.ts', '.web.tsx', '.tsx', '.js', '.json'];
      const code = await importedBy(['index.ts', 'tailwind.config.ts'], settings.licenceModule(), extensions);
      return [...APP_SETTINGS, ...code];
    },
    output: 'dist/web/index.html',
    make() {
      const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
      step(process.execPath, [EXPO, 'export', '-p', 'web', '--output-dir', 'dist/web'], {
        env,
        stdio: [0, 'ignore', 2],
      });
    },
  },
  host: {
    inputs: () => importedBy(Object.values(HOST_ENTRIES), settings.licenceModule()),
    output: 'dist/cli.cjs',
    make: () => bundleHost('dist', settings.licenceModule()),
  },
  /** The host with the scripted LicenceService. It stays out of dist/, and so out of the package. */
  'test-host': {
    inputs: () => importedBy(Object.values(HOST_ENTRIES), settings.licenceModule('test')),
    output: 'build/test-host/cli.cjs',
    async make() {
      const folder = path.join(root, 'build/test-host');
      rmSync(folder, { recursive: true, force: true });
      await bundleHost(folder, settings.licenceModule('test'));
      symlinkSync(path.join(root, 'dist/web'), path.join(folder, 'web'), 'junction');
    },
  },
};

/** @param {string[]} files */
function fingerprintOf(files) {
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(file).update(readFileSync(path.resolve(root, file)));
  return hash.digest('hex');
}

/** Builds each part whose inputs have changed since it was last built. */
export async function build(names = ['web', 'host']) {
  for (const name of names) {
    if (!(name in PARTS)) {
      console.error(`The build has no part "${name}". Choose from: ${Object.keys(PARTS).join(', ')}.`);
      process.exit(1);
    }
    const { inputs, output, make } = PARTS[name];
    const stamp = path.join(root, 'build/stamps', name);
    const fingerprint = fingerprintOf([...BUILD_SETTINGS, ...(await inputs())]);
    if (existsSync(path.join(root, output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint)
      continue;
    console.error(`Building ${name}…`);
    rmSync(stamp, { force: true });
    await make();
    mkdirSync(path.dirname(stamp), { recursive: true });
    writeFileSync(stamp, fingerprint);
  }
}
