import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, expect, it } from 'vitest';

import { hasHermes } from '../support/hermes';
import { scratchFolder, tool } from './run';

const scratch = scratchFolder();

beforeAll(async () => {
  const bytecode = hasHermes ? [] : ['--no-bytecode'];
  await tool('expo/bin/cli', [
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--source-maps',
    '--output-dir',
    scratch,
    ...bytecode,
  ]);
}, 1_800_000);

it.each(['ios', 'android'])(
  'the %s bundle holds the phone app and nothing of the computer or the tests',
  (platform) => {
    const folder = path.join(scratch, '_expo/static/js', platform);
    const map = readdirSync(folder).find((name) => name.endsWith('.map'))!;
    const sources: string[] = JSON.parse(readFileSync(path.join(folder, map), 'utf8')).sources;

    expect(sources).toEqual(
      expect.arrayContaining([
        '/entry/platform.native.ts',
        '/entry/phone/generated/packedEngine.js',
        '/src/components/picture/PictureView.native.tsx',
      ]),
    );
    const foreign =
      /^\/(host|test|bench|scripts|modules\/[^/]+\/(node|page)|node_modules\/(ws|react-native-web|mediabunny))\//;
    expect(sources.filter((source) => foreign.test(source))).toEqual([]);
  },
);

it.runIf(hasHermes)("the engine is bytecode of the same version as the app's", async () => {
  const folder = path.join(scratch, '_expo/static/js/ios');
  const app = readdirSync(folder).find((name) => name.endsWith('.hbc'))!;
  const { PACKED_ENGINE } = await import('../../entry/phone/generated/packedEngine');
  const magicAndVersion = (bytes: Buffer) => bytes.toString('hex', 0, 12);
  expect(magicAndVersion(Buffer.from(PACKED_ENGINE, 'base64'))).toBe(
    magicAndVersion(readFileSync(path.join(folder, app))),
  );
});
