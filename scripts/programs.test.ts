import { spawnSync } from 'node:child_process';
import { chmodSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';

import { putFile, tempFolder } from '../test/support/cli';

/** What asking for ffmpeg prints on a system that has only these shell scripts as its programs. */
function installWith(programs) {
  const PATH = tempFolder();
  for (const [name, script] of Object.entries({ sudo: 'shift 2; exec /bin/sh "$@"', ...programs })) {
    chmodSync(putFile(join(PATH, name), `#!/bin/sh\n${script}`), 0o755);
  }
  const code = `import('./programs.mjs').then(({ installPrograms }) => installPrograms(['ffmpeg']))`;
  return spawnSync(process.execPath, ['-e', code], { cwd: __dirname, env: { PATH }, encoding: 'utf8' }).stderr;
}

describe.runIf(process.platform !== 'win32')('a system program', () => {
  it('is left alone where it is there', () => {
    expect(installWith({ ffmpeg: '', dnf: 'echo "dnf $*"' })).toBe('');
  });

  it("is installed by the system's package manager", () => {
    expect(installWith({ dnf: 'echo "dnf $*"' })).toBe('Installing ffmpeg…\ndnf install -y ffmpeg\n');
  });

  it('is otherwise named with the line that installs it', () => {
    expect(installWith({ brew: 'exit 1' })).toContain('To install, run:\n  brew install ffmpeg\n');
  });
});

// A link to nothing stands in for winget's alias: like it, it can be seen but not followed.
it.runIf(process.platform !== 'win32')('on Windows, winget is found, and so is what it has just installed', () => {
  const [PATH, installed] = [tempFolder(), tempFolder()];
  const programs = {
    winget: `: >${installed}/ffmpeg.exe`,
    'powershell.exe': `printf '/system\\r\\n'; [ -e ${installed}/ffmpeg.exe ] && printf '/user;${installed}\\r\\n'`,
  };
  for (const [name, script] of Object.entries(programs))
    chmodSync(putFile(join(PATH, name), `#!/bin/sh\n${script}`), 0o755);
  symlinkSync('nothing', join(PATH, 'winget.exe'));
  const code = `
    const { spawnSync } = child_process;
    child_process.spawnSync = (line, ...rest) => (rest[0].shell ? spawnSync('/bin/sh', ['-c', line]) : spawnSync(line, ...rest));
    fs.accessSync = fs.lstatSync;
    require('node:module').syncBuiltinESMExports();
    import('./programs.mjs').then(({ installPrograms, findProgram }) => {
      Object.defineProperty(process, 'platform', { value: 'win32' });
      installPrograms(['ffmpeg']);
      console.error(findProgram('ffmpeg'));
    })`;
  const run = () =>
    spawnSync(process.execPath, ['-e', code], { cwd: __dirname, env: { PATH }, encoding: 'utf8' }).stderr;
  expect(run()).toBe(`Installing Gyan.FFmpeg…\n${installed}/ffmpeg.exe\n`);
  expect(run(), 'a terminal with the old PATH installs nothing').toBe(`${installed}/ffmpeg.exe\n`);
});
