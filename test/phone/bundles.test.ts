import { appendFileSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, expect, it } from 'vitest';

import { hasHermes } from '../support/hermes';
import { cleanClone, tool } from './run';

const PACKED = '/entry/phone/generated/packedEngine.js';
const COLD_EXPORT_MS = 1_800_000;
const clone = cleanClone();

function exportApp(...platforms: string[]) {
  const options = [...platforms.flatMap((name) => ['--platform', name]), ...(hasHermes ? [] : ['--no-bytecode'])];
  return tool('expo/bin/cli', ['export', ...options, '--source-maps'], { cwd: clone, yields: true });
}

function exported(platform: string) {
  const folder = path.join(clone, 'dist/_expo/static/js', platform);
  const map = readdirSync(folder).find((name) => name.endsWith('.map'))!;
  const sources: string[] = JSON.parse(readFileSync(path.join(folder, map), 'utf8')).sources;
  const app = readFileSync(path.join(folder, path.basename(map, '.map')));
  const [, base64] = readFileSync(path.join(clone, PACKED), 'utf8').split("'");
  expect(app.includes(base64), 'the app holds the packed engine').toBe(true);
  return { sources, app, engine: Buffer.from(base64, 'base64') };
}

beforeAll(() => exportApp('ios', 'android'), COLD_EXPORT_MS);

it.each(['ios', 'android'])(
  'the %s bundle holds the phone app and nothing of the computer or the tests',
  (platform) => {
    const { sources } = exported(platform);
    expect(sources).toEqual(
      expect.arrayContaining(['/entry/platform.native.ts', PACKED, '/src/components/picture/PictureView.native.tsx']),
    );
    const foreign =
      /^\/(host|test|bench|scripts|modules\/[^/]+\/(node|page))\/|\/node_modules\/(ws|react-native-web|mediabunny)\//;
    expect(sources.filter((source) => foreign.test(source))).toEqual([]);
  },
);

it.runIf(hasHermes)("the engine is bytecode of the same version as the app's", () => {
  const { app, engine } = exported('ios');
  const magicAndVersion = (bytes: Buffer) => bytes.toString('hex', 0, 12);
  expect(magicAndVersion(engine)).toBe(magicAndVersion(app));
});

it("ships a change to one of the engine's imports, though Metro's cache is warm", { timeout: 600_000 }, async () => {
  appendFileSync(path.join(clone, 'src/engine/index.ts'), "globalThis.edited = 'since the last export';");
  await exportApp('ios');
  expect(exported('ios').engine.includes('since the last export')).toBe(true);
});
