import { readdirSync, readFileSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';

import { pickPath, places } from '../../../host/disk/places';
import { putFile, tempFolder } from '../../../test/support/cli';
import { dimLamp, oneLamp } from '../../../test/support/oneLamp';
import { startShow } from '../../../test/support/show';

const readJson = (...path) => JSON.parse(readFileSync(join(...path), 'utf8'));
const dimmerIn = (...path) => readJson(...path).fixtures[0].dimmer;

async function savingOutside(ports = {}) {
  const show = await startShow(undefined, ports);
  const drive = join(tempFolder(), 'drive');
  putFile(join(drive, 'Other.dapple'), 'theirs');
  const project = await show.openWritten('a', oneLamp());
  await show.saveToFolder('a', pickPath(drive));
  const edit = async (change) => {
    show.change(change);
    await show.flush();
  };
  return { show, drive, project, edit };
}

it('keeps saving to a chosen folder, also after a restart, until told to stop', async () => {
  const { show, drive, edit } = await savingOutside();
  await edit(dimLamp(0.5));
  await expect.poll(() => dimmerIn(drive, 'Night.dapple')).toBe(0.5);
  await show.close();

  const again = await startShow(show.home);
  expect((await again.openProject('a')).project.fileUri).toBe(join(drive, 'Night.dapple'));
  again.change(dimLamp(0.25));
  await expect.poll(() => dimmerIn(drive, 'Night.dapple')).toBe(0.25);
  await again.stopSavingToFolder('a');
  again.change(dimLamp(0.75));
  await again.close();
  expect([again.state.links.a, dimmerIn(drive, 'Night.dapple')]).toEqual([undefined, 0.25]);
  expect(await again.storage.list('links')).toEqual([]);
});

it.each([
  ['Other', 'Other 2.dapple'],
  ['../Int. car: night?', '-Int. car- night-.dapple'],
  ['💡'.repeat(70), `${'💡'.repeat(45)}.dapple`],
  ['Take\u0085\u202e2\x7f', 'Take 2.dapple'],
  ['NUL', 'NUL show.dapple'],
])('saves a project named %j as %j, inside the folder and over no other file', async (name, fileName) => {
  const { show, drive } = await savingOutside();
  await show.renameProject('a', name);
  await show.saveToFolder('a', pickPath(drive));
  expect(show.state.links.a.file).toEqual({ uri: join(drive, fileName), name: fileName });
  expect(readFileSync(join(drive, 'Other.dapple'), 'utf8')).toBe('theirs');
});

it('saves locally and warns while the place is lost, and catches up after a restart', async () => {
  const { show, drive, edit } = await savingOutside();
  renameSync(drive, `${drive}-unplugged`);
  await edit(dimLamp(0.5));
  await expect
    .poll(() => show.state.saveFault)
    .toContain('Saved on this device only. Night.dapple can’t be written: its folder was not found.');
  expect((await show.saved('a')).fixtures[0].dimmer).toBe(0.5);
  await show.close();

  renameSync(`${drive}-unplugged`, drive);
  await (await startShow(show.home)).openProject('a');
  await expect.poll(() => dimmerIn(drive, 'Night.dapple')).toBe(0.5);
});

it('goes on saving locally while the outside drive hangs', async () => {
  const drive = { ...places };
  const { show } = await savingOutside({ places: drive });
  let giveUp;
  const hang = new Promise((resolve) => (giveUp = resolve));
  drive.read = () => hang;
  for (const dimmer of [0.5, 0.25]) {
    show.change(dimLamp(dimmer));
    await expect.poll(async () => (await show.saved('a')).fixtures[0].dimmer).toBe(dimmer);
  }
  giveUp(null);
});

it('keeps both when the file was changed from elsewhere', async () => {
  const { show, drive, edit } = await savingOutside();
  putFile(join(drive, 'Night.dapple'), 'their version');
  await edit({ ...dimLamp(0.5), project: { name: 'Dawn' } });
  await expect.poll(() => show.state.links.a.file.name).toBe('Night 2.dapple');
  expect(readFileSync(join(drive, 'Night.dapple'), 'utf8')).toBe('their version');
  expect(dimmerIn(drive, 'Night 2.dapple')).toBe(0.5);
  expect(show.notices()).toEqual([expect.stringContaining('changed elsewhere, so both are kept')]);
});

it('says on opening that the file was changed elsewhere', async () => {
  const { show, drive } = await savingOutside();
  await show.close();
  putFile(join(drive, 'Night.dapple'), 'their version');
  const again = await startShow(show.home);
  await again.openProject('a');
  await expect.poll(again.notices).toEqual([expect.stringContaining('Open it from Files')]);
});

it('keeps its own version locally where it may not write beside the changed file', async () => {
  const { show, drive, edit } = await savingOutside({ places: { ...places, folderOf: () => null } });
  putFile(join(drive, 'Night.dapple'), 'their version');
  await edit(dimLamp(0.5));
  await expect.poll(() => show.state.links.a).toBeUndefined();
  expect(readFileSync(join(drive, 'Night.dapple'), 'utf8')).toBe('their version');
  expect((await show.saved('a')).fixtures[0].dimmer).toBe(0.5);
});

it('lets neither a file nor an edit choose where Dapple writes', async () => {
  const { show, drive, project, edit } = await savingOutside();
  const details = { ...project.project, id: '../../escape', fileUri: join(drive, 'Other.dapple') };
  await edit({ project: details });
  const file = putFile(join(drive, 'Sly.dapple'), { ...oneLamp(), project: details });
  await show.openProject(await show.importProject(pickPath(file)));
  await edit(dimLamp(0.5));
  expect(readFileSync(join(drive, 'Other.dapple'), 'utf8')).toBe('theirs');
  expect(readdirSync(join(show.home, 'projects'))).toHaveLength(2);
});

it('opens a file in place: untouched until edited, with its clip still named from its folder', async () => {
  const show = await startShow();
  const folder = tempFolder();
  const written = { fixtures: oneLamp().fixtures, source: { videoUri: 'clips\\drive.mov' } };
  const file = pickPath(putFile(join(folder, 'Car.dapple'), written));
  const id = await show.importProject(file);
  expect(await show.openProject(id)).toMatchObject({
    project: { name: 'Car' },
    sources: [{ videoUri: join(folder, 'clips', 'drive.mov') }],
  });
  await show.flush();
  expect(readJson(file.uri)).toEqual(written);

  show.change(dimLamp(0.5));
  await expect
    .poll(() => readJson(file.uri))
    .toMatchObject({ sources: [{ videoUri: 'clips/drive.mov' }], fixtures: [{ dimmer: 0.5 }] });
  expect(await show.importProject(file)).toBe(id);
});

it('keeps the earlier project when its file is opened again after a change elsewhere', async () => {
  const { show, drive } = await savingOutside();
  const file = putFile(join(drive, 'Night.dapple'), { ...oneLamp(), fixtures: [] });
  await show.importProject(pickPath(file));
  const counts = Object.fromEntries((await show.listProjects()).map(({ name, fixtureCount }) => [name, fixtureCount]));
  expect([counts, show.state.links.a]).toEqual([{ Night: 0, 'Night (earlier)': 1 }, undefined]);
});
