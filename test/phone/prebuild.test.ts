import { chmodSync, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';

import { putFile, tempFolder } from '../support/cli';
import { cleanClone, root, tool } from './run';

const clone = cleanClone();

it.runIf(process.platform !== 'win32')(
  'prebuild makes both native projects, has Skia installed and leaves package.json as it was',
  async () => {
    // A stand-in for npm, because Skia's step copies more than a gigabyte.
    const bin = tempFolder();
    chmodSync(putFile(path.join(bin, 'npm'), '#!/bin/sh\necho "$*" >> "$0.log"'), 0o755);
    const env = { PATH: `${bin}:${process.env.PATH}` };
    await tool('expo/bin/cli', ['prebuild', '--no-install'], { cwd: clone, env });

    const expected = ['ios/Podfile', 'android/app/build.gradle', 'android/app/src/main/assets/transcode.js'];
    expect(expected.filter((file) => !existsSync(path.join(clone, file)))).toEqual([]);
    expect(readFileSync(path.join(bin, 'npm.log'), 'utf8')).toContain('install-skia');
    const manifestIn = (folder: string) => readFileSync(path.join(folder, 'package.json'), 'utf8');
    expect(manifestIn(clone)).toBe(manifestIn(root));
  },
);
