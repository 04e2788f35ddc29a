import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import settings from './buildSettings.cjs';
import { EXPO, root, step } from './runProgram.mjs';

const SHARED_INPUTS = ['package.json', 'package-lock.json', 'tsconfig.json', 'scripts', 'src'];
const NEVER_BUILT = /^(phone|ios|android)$|\.(test|native)\.tsx?$/;
const APP_SETTINGS = ['app.json', 'app.config.ts', 'babel.config.js', 'metro.config.js', 'tailwind.config.ts'];

/** @param {string} folder @param {string} licence */
async function bundleHost(folder, licence) {
  const { build } = await import('esbuild');
  await build({
    absWorkingDir: root,
    entryPoints: { cli: settings.commandModule, worker: 'host/engine/worker.ts' },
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

/** @type {Record<string, { inputs: string[], output: string, make(): void | Promise<void> }>} */
const PARTS = {
  web: {
    inputs: ['App.tsx', 'index.ts', 'global.css', 'assets', 'entry', ...APP_SETTINGS],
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
    inputs: ['host', 'modules', 'dev', 'entry', settings.licenceModule()],
    output: 'dist/cli.cjs',
    make: () => bundleHost('dist', settings.licenceModule()),
  },
  /** The host with the scripted LicenceService. It stays out of dist/, and so out of the package. */
  'test-host': {
    inputs: ['host', 'modules', 'dev', settings.licenceModule('test')],
    output: 'build/test-host/cli.cjs',
    async make() {
      const folder = path.join(root, 'build/test-host');
      rmSync(folder, { recursive: true, force: true });
      await bundleHost(folder, settings.licenceModule('test'));
      symlinkSync(path.join(root, 'dist/web'), path.join(folder, 'web'), 'junction');
    },
  },
};

/** @param {string} input @returns {string[]} */
function filesOf(input) {
  if (NEVER_BUILT.test(path.basename(input))) return [];
  const stats = statSync(input, { throwIfNoEntry: false });
  if (stats?.isDirectory())
    return readdirSync(input)
      .sort()
      .flatMap((name) => filesOf(path.join(input, name)));
  return stats ? [input] : [];
}

/** @param {string[]} inputs */
function fingerprintOf(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesOf(path.resolve(root, input)))) {
    hash.update(path.relative(root, file)).update(readFileSync(file));
  }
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
    const fingerprint = fingerprintOf([...SHARED_INPUTS, ...inputs]);
    if (existsSync(path.join(root, output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint)
      continue;
    console.error(`Building ${name}…`);
    rmSync(stamp, { force: true });
    await make();
    mkdirSync(path.dirname(stamp), { recursive: true });
    writeFileSync(stamp, fingerprint);
  }
}
