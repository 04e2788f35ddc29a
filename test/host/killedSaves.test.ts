import { buildSync } from 'esbuild';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, it } from 'vitest';

import { formatProject } from '../../src/model/projectFile';
import { readProject } from '../../src/show/projectText';
import { putFile, startHost, tempFolder } from '../support/cli';
import { connect } from '../support/connect';

const LANES = 4;
const KILLS_PER_LANE = 50;

/** The host's own storage, saving two versions of a project in turn with no pause, so that any kill lands in a save. */
const SAVER = `
  import { readFileSync } from 'node:fs';
  import { createStorage } from '../../host/disk/storage';
  const [home, ...files] = process.argv.slice(2);
  const versions = files.map((file) => readFileSync(file, 'utf8'));
  console.log('saving');
  (async () => {
    for (let count = 1; ; count++) await createStorage(home).write('projects/a.dapple', versions[count % 2]);
  })();`;

it('leaves a whole project when killed in the middle of a save, 200 times over', { timeout: 400_000 }, async () => {
  const folder = tempFolder();
  const outfile = join(folder, 'saver.cjs');
  buildSync({ stdin: { contents: SAVER, resolveDir: __dirname }, bundle: true, platform: 'node', outfile });
  const versions = [400, 500].map((count) =>
    formatProject(readProject(JSON.stringify({ fixtures: Array(count).fill({ profileId: 'bundled:generic/rgb' }) }))),
  );
  const files = versions.map((text, at) => putFile(join(folder, `${at}`), text));

  const homes = Array.from({ length: LANES }, tempFolder);
  await Promise.all(
    homes.map(async (home) => {
      const saved = putFile(join(home, 'projects/a.dapple'), versions[0]);
      for (let kill = 0; kill < KILLS_PER_LANE; kill++) {
        const saver = spawn(process.execPath, [outfile, home, ...files]);
        await once(saver.stdout, 'data');
        await sleep(kill);
        saver.kill('SIGKILL');
        await once(saver, 'exit');
        expect(versions.includes(readFileSync(saved, 'utf8'))).toBe(true);
      }
    }),
  );

  const filesIn = (home) => readdirSync(join(home, 'projects'));
  const home = homes.find((each) => filesIn(each).length > 1);
  expect(home, 'a folder with an unfinished save').toBeDefined();
  const host = await startHost({ home });
  expect(await (await connect(host.address)).requests.listProjects()).toMatchObject([{ id: 'a', fault: null }]);
  expect(filesIn(home)).toEqual(['a.dapple']);
  await host.stop();
});
