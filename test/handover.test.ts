import { existsSync, readdirSync, readFileSync, renameSync, rmSync, symlinkSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';

import { homeWith, putFile, runDapple, spawnDapple, tempFolder } from './support/cli';
import { generatedClip } from './support/clips';
import { startReceiver } from './support/receiver';
import { goTo, openRig } from './support/rig';

const KEY = { name: 'Key', profileId: 'bundled:generic/rgb' };
const projectWith = (videoUri, fields = {}) =>
  putFile(join(tempFolder(), 'Night.dapple'), { source: { videoUri }, fixtures: [KEY], ...fields });
const namesOf = (path) => JSON.parse(readFileSync(path, 'utf8')).fixtures.map(({ name }) => name);
const redClip = () => generatedClip(join(tempFolder(), 'red.mp4'), 'color=red:s=64x36:d=1');

describe('dapple export', () => {
  it('writes a folder that plays after a move, and whose sheet imports once', async () => {
    const wire = await startReceiver();
    onTestFinished(() => wire.close());
    const [clip, drive] = [await redClip(), tempFolder()];
    const project = projectWith(clip, { output: { targets: [wire.target] } });
    const exported = await runDapple(['export', project, join(drive, 'out')]);
    expect(exported).toMatchObject({ status: 0, stderr: expect.stringContaining('100%') });
    const again = await runDapple(['export', project, join(drive, 'out')]);
    expect(again).toMatchObject({ status: 1, stderr: 'out already exists. Name a new folder.\n' });

    rmSync(clip);
    renameSync(join(drive, 'out'), join(drive, 'moved'));
    await runDapple(['play', join(drive, 'moved/Night.dapple'), '--seconds', '0.3'], { home: homeWith('pro') });
    expect([...wire.frames[0].levels.subarray(0, 3)].map((level) => Math.round(level / 255))).toEqual([1, 0, 0]);

    const empty = putFile(join(drive, 'empty.dapple'), {});
    const importSheet = (...options) =>
      runDapple(['import', join(drive, 'moved/patch.csv'), '--into', empty, ...options]);
    await importSheet();
    expect((await importSheet()).stderr).toContain('Left out 1 row already in the show.');
    expect(namesOf(empty)).toEqual(['Key']);
    await importSheet('--again');
    expect(namesOf(empty)).toEqual(['Key', 'Key']);
  });

  it('leaves nothing after Ctrl-C', async () => {
    const [clip, drive] = [putFile(join(tempFolder(), 'long.mov'), ''), tempFolder()];
    truncateSync(clip, 1e9);
    const { child, ended } = spawnDapple(['export', projectWith(clip), join(drive, 'out')]);
    child.stderr.once('data', () => child.kill('SIGINT'));
    expect(await ended).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Cancelled. Nothing was written.'),
    });
    expect(readdirSync(drive)).toEqual([]);
  });

  it('hands on no file that is not a clip', async () => {
    const [link, drive] = [join(tempFolder(), 'clip.mov'), tempFolder()];
    symlinkSync(putFile(join(tempFolder(), 'diary'), 'Private'), link);
    expect((await runDapple(['export', projectWith(link), join(drive, 'out')])).status).toBe(1);
    expect(readdirSync(drive)).toEqual([]);
  });
});

describe('paperwork in the app', () => {
  const typePath = (app, path) => app.page.getByRole('textbox', { name: 'Path' }).last().fill(path);

  it('corrects a row, keeps that over a reload, and counts what it leaves out', async () => {
    const { app } = await openRig({ fixtures: [KEY] }, { size: 'tablet' });
    const rows = ['Name,Art-Net,Address,Type', 'Key,0,1,RGB', 'Rim,0,600,Glow', 'Spare,0,,RGB'];
    const sheet = putFile(join(tempFolder(), 'patch.csv'), rows.join('\n'));
    await goTo(app, 'Add fixture');
    await app.press('Import CSV');
    await app.press('Choose file');
    await typePath(app, sheet);
    await app.press('Go');
    await app.text('Art-Net universe 0 is Dapple’s universe 1').waitFor();

    await app.press('Correct Rim');
    await app.setNumber('Address', 2);
    await app.press(/^Glow/);
    await app.page.getByRole('textbox').last().fill('generic');
    await app.press(/^RGBW Generic/);
    await app.press('Use this mode');
    await app.text('Overlaps "Key" in the show').waitFor();
    await expect.poll(app.axe).toEqual([]);
    await app.press('Done');

    putFile(sheet, [rows[0], 'New,1,1,RGB', ...rows.slice(1)].join('\n'));
    await app.press('Read the file again');
    await app.control('Import 2 rows').waitFor();
    await expect.poll(app.axe).toEqual([]);
    const closing = app.text('Imported 2 fixtures. Left out 1 row with errors, 1 row already in the show.');
    await Promise.all([closing.waitFor(), app.press('Import 2 rows')]);
    await expect
      .poll(() => app.saved().fixtures)
      .toMatchObject([KEY, { startUniverse: 2 }, { startAddress: 2, profileId: 'bundled:generic/rgbw' }]);
    expect(app.errors).toEqual([]);
  });

  it('exports from Projects, and opens the folder', async () => {
    const { app } = await openRig({
      project: { name: 'Night' },
      source: { videoUri: await redClip() },
      fixtures: [KEY],
    });
    const drive = tempFolder();
    await app.press('Back');
    await app.press('Options for Night');
    await app.press(/^Export/);
    await typePath(app, drive);
    await app.press('Use this folder');
    await expect.poll(() => existsSync(join(drive, 'Night/media/red.mp4'))).toBe(true);

    await app.press('Open an exported folder');
    await typePath(app, join(drive, 'Night'));
    await app.press('Use this folder');
    await app.press('Back');
    await app.text('Also saved to Night.dapple').waitFor();
    expect(app.errors).toEqual([]);
  });
});
