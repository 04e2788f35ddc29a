import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';

import { compile } from './compile';
import { run, scratchFolder } from './run';

const program = path.join(scratchFolder(), 'texture');
// Mesa keeps some memory until the process ends.
const env = { EGL_PLATFORM: 'surfaceless', LIBGL_ALWAYS_SOFTWARE: '1', ASAN_OPTIONS: 'detect_leaks=0' };

describe.runIf(process.platform === 'linux')("Android's texture reader, on Mesa,", () => {
  beforeAll(() =>
    compile(program, 'video/android/src/main', ['TextureReader'], ['-Imodules/video/cpp', '-lEGL', '-lGLESv2']),
  );

  it.each([
    ['reads padded and whole frames pixel for pixel on two threads, and throws if it cannot', 'read'],
    ["gives back the edge pixels that Android's transform trims, but keeps a real crop", 'restoreEdges'],
  ])('%s', (_, name) => expect(run(program, [name], { env })).resolves.toBe(''));
});
