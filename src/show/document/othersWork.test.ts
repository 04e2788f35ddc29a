// Dapple never writes over what it did not write, and never says "saved" of a file that is behind.
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, vi } from 'vitest';

import { pickPath } from '../../../host/disk/places';
import { putFile, tempFolder } from '../../../test/support/cli';
import { dimLamp, oneLamp } from '../../../test/support/oneLamp';
import { startShow } from '../../../test/support/show';

const textOf = (...path) => readFileSync(join(...path), 'utf8');
const dimmerIn = (...path) => JSON.parse(textOf(...path)).fixtures[0].dimmer;
const dim = (show, dimmer) => show.change(dimLamp(dimmer)).then(show.flush);

const WITH_NOTES = [
  ['comments', `// Ask before changing\n${JSON.stringify(oneLamp())}`],
  ['notes', JSON.stringify({ ...oneLamp(), fixtures: [{ ...oneLamp().fixtures[0], notes: 'Behind the sofa' }] })],
];

it.each([
  ['fixtures that were imported into it', JSON.stringify({ fixtures: Array(3).fill(oneLamp().fixtures[0]) }), 3],
  ['a newer format', '{"formatVersion": 3, "layers": []}', 0],
])('keeps the open project’s file when it has gained %s', async (_, theirs, fixtureCount) => {
  const show = await startShow();
  await show.openWritten('car', oneLamp());
  await dim(show, 0.75);
  putFile(join(show.home, 'projects/car.dapple'), theirs);
  for (const dimmer of [0.5, 0.25]) await dim(show, dimmer);
  expect(textOf(show.home, 'projects/car (changed elsewhere).dapple')).toBe(theirs);
  expect(dimmerIn(show.home, 'projects/car.dapple')).toBe(0.25);
  const counts = (await show.listProjects()).map((summary) => [summary.id, summary.fixtureCount]);
  expect(Object.fromEntries(counts)).toEqual({ car: 1, 'car (changed elsewhere)': fixtureCount });
  expect(show.notices()).toEqual([expect.stringContaining('both are kept')]);
});

it.each(WITH_NOTES)('keeps one copy of a stored project’s %s', async (_, text) => {
  const show = await startShow();
  await show.openWritten('car', text);
  for (const dimmer of [0.5, 0.25]) await dim(show, dimmer);
  expect(readdirSync(join(show.home, 'projects')).sort()).toEqual(['car (as written).dapple', 'car.dapple']);
  expect(textOf(show.home, 'projects/car (as written).dapple')).toBe(text);
});

it.each(WITH_NOTES)('keeps one copy of an outside file’s %s', async (_, text) => {
  const [show, folder] = [await startShow(), tempFolder()];
  await show.openProject(await show.importProject(pickPath(putFile(join(folder, 'Car.dapple'), text))));
  for (const dimmer of [0.5, 0.25]) await dim(show, dimmer);
  await expect.poll(() => dimmerIn(folder, 'Car.dapple')).toBe(0.25);
  expect(readdirSync(folder).sort()).toEqual(['Car (as written).dapple', 'Car.dapple']);
  expect(textOf(folder, 'Car (as written).dapple')).toBe(text);
});

async function savingOutside() {
  const [show, drive] = [await startShow(), join(tempFolder(), 'drive')];
  mkdirSync(drive);
  await show.openWritten('a', oneLamp());
  await show.saveToFolder('a', pickPath(drive));
  await show.flush();
  return { show, drive, file: join(drive, 'Night.dapple') };
}

it('says that a file is behind while its folder is gone, and catches it up though the project has closed', async () => {
  const { show, drive, file } = await savingOutside();
  renameSync(drive, `${drive}-unplugged`);
  await show.listProjects();
  await expect
    .poll(() => show.state.links.a)
    .toMatchObject({ fault: expect.stringContaining('not found'), isBehind: false });
  await dim(show, 0.5);
  await show.openWritten('b', oneLamp());
  expect([show.state.links.a.isBehind, show.state.saveFault]).toEqual([true, null]);

  renameSync(`${drive}-unplugged`, drive);
  await show.listProjects();
  await expect.poll(() => show.state.links.a).toMatchObject({ fault: null, isBehind: false });
  expect(dimmerIn(file)).toBe(0.5);
});

it('writes a deleted outside file again', async () => {
  const { show, file } = await savingOutside();
  rmSync(file);
  await dim(show, 0.5);
  await expect.poll(() => existsSync(file) && dimmerIn(file)).toBe(0.5);
  expect(show.state.saveFault).toBeNull();
});

it.each([
  ['anything', /./],
  ['the record of that save', /^links/],
])('knows its own outside save, though the data folder had no room for %s', async (_, refused) => {
  const { show, drive, file } = await savingOutside();
  const { write } = show.storage;
  vi.spyOn(show.storage, 'write').mockImplementation((path, text) =>
    refused.test(path) ? Promise.reject(new Error('The disk is full.')) : write(path, text),
  );
  await show.change(dimLamp(0.5));
  await Promise.allSettled([show.close()]);

  const again = await startShow(show.home);
  await again.listProjects();
  expect((await again.openProject('a')).fixtures[0].dimmer).toBe(0.5);
  await expect.poll(async () => (await again.saved('a')).fixtures[0].dimmer).toBe(0.5);
  await expect.poll(() => JSON.parse(textOf(show.home, 'links/a.json')).text === textOf(file)).toBe(true);
  await dim(again, 0.25);
  expect([readdirSync(drive), dimmerIn(file), again.notices()]).toEqual([['Night.dapple'], 0.25, []]);
});

it('saves a closed project to a folder, and follows its renaming, while the open one goes on sending', async () => {
  const [show, folder] = [await startShow(), tempFolder()];
  await show.openWritten('closed', oneLamp());
  await show.openWritten('live', oneLamp());
  show.command({ type: 'output', on: true });
  await show.saveToFolder('closed', pickPath(folder));
  await show.renameProject('closed', 'Dawn');
  await expect.poll(() => textOf(folder, 'Night.dapple')).toContain('"Dawn"');
  expect(show.engines[0].transport).toMatchObject({ ended: [], settings: { active: true } });
});

it('stops saving to a folder for good, though the record of the last save was still being written', async () => {
  const { show } = await savingOutside();
  const { write } = show.storage;
  let stopping;
  vi.spyOn(show.storage, 'write').mockImplementation(async (path, text) => {
    if (path.startsWith('links')) stopping ??= show.stopSavingToFolder('a');
    await write(path, text);
  });
  await dim(show, 0.5);
  await stopping;
  expect([show.state.links.a, await show.storage.list('links')]).toEqual([undefined, []]);
});
