import { readdirSync, readFileSync, rmSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, expect, it, vi } from 'vitest';

import { putFile } from '../../../test/support/cli';
import { dimLamp, LAMP_LEVELS, oneLamp } from '../../../test/support/oneLamp';
import { startShow } from '../../../test/support/show';
import { patchOf } from '../../model/patch';

afterEach(() => vi.useRealTimers());

const namesIn = async (show) => (await show.listProjects()).map(({ name }) => name).sort();

it('creates, renames, duplicates and deletes projects, and has them after a restart', async () => {
  const show = await startShow();
  expect(await show.listProjects()).toEqual([]);
  const [first, second] = await Promise.all([show.createProject(), show.createProject()]);
  expect(await namesIn(show)).toEqual(['Untitled', 'Untitled 2']);
  await show.renameProject(first, ' Car ');
  await expect(show.renameProject(first, ' ')).rejects.toThrow('needs a name');
  await expect(show.renameProject(second, 'car')).rejects.toThrow('Another project has this name.');
  await show.duplicateProject(first);
  await show.deleteProject(second);
  expect(await namesIn(await startShow(show.home))).toEqual(['Car', 'Car copy']);
});

it('never gives a new project a name that Rename would refuse', async () => {
  const show = await startShow();
  await show.renameProject(await show.createProject(), 'untitled');
  await show.createProject();
  expect(await namesIn(show)).toEqual(['Untitled 2', 'untitled']);
});

it('makes a sample show that fits the smallest licence with no overlap', async () => {
  const show = await startShow();
  const sample = await show.openProject(await show.createSample());
  expect(sample.sources[0].generatorType).toBe('noiseFire');
  expect(patchOf(sample, 'player').fixtures.filter(({ withheld, overlaps }) => !withheld && !overlaps)).toHaveLength(
    12,
  );
});

it('starts to save within a second of an edit, even while edits keep coming', async () => {
  const show = await startShow();
  await show.openWritten('a', oneLamp());
  const savedDimmer = async () => (await show.saved('a')).fixtures[0].dimmer;
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  for (let step = 1; step <= 9; step++) {
    show.change(dimLamp(step / 10));
    await vi.advanceTimersByTimeAsync(100);
  }
  // This drops the timers still pending, so only a save that has begun can reach the disk, however slow that is.
  vi.useRealTimers();
  await expect.poll(savedDimmer).toBeLessThan(1);
  await show.close();
  expect(await savedDimmer()).toBe(0.9);
});

it('lists, copies and leaves the open project with its unsaved edits', async () => {
  const show = await startShow();
  await show.openWritten('a', oneLamp());
  show.change(dimLamp(0.5));
  await show.renameProject('a', 'Dawn');
  await show.duplicateProject('a');
  const copy = (await show.listProjects()).find(({ name }) => name === 'Dawn copy');
  expect((await show.openProject(copy.id)).fixtures[0].dimmer).toBe(0.5);
  expect(await show.saved('a')).toMatchObject({ project: { name: 'Dawn' }, fixtures: [{ dimmer: 0.5 }] });
});

it('opens another project with Output off, but leaves the open one running', async () => {
  const show = await startShow();
  await show.openWritten('a', oneLamp());
  show.command({ type: 'output', on: true });
  await expect.poll(show.levels).toEqual(LAMP_LEVELS);
  const [{ transport }] = show.engines;
  await show.openProject('a');
  await expect(show.openProject('gone')).rejects.toThrow('no longer there');
  expect(transport.ended).toEqual([]);
  await show.openWritten('b', oneLamp());
  expect([transport.ended, transport.settings.active]).toEqual([[1], false]);
});

it('never brings back an open project that was deleted with a save pending', async () => {
  const show = await startShow();
  await show.openWritten('a', oneLamp());
  show.change(dimLamp(0.5));
  await show.deleteProject('a');
  await expect(show.edit({ id: 'late', projectId: 'a', revision: 1, change: dimLamp(0.2) })).rejects.toThrow(
    'no longer there',
  );
  await show.close();
  expect(readdirSync(join(show.home, 'projects'))).toEqual([]);
});

it.each([
  ['damaged', '{"project": {"name": "Night"}, "fixt', 'Night', 'damaged'],
  ['newer', '{"formatVersion": 3}', 'bad.dapple', 'A newer Dapple'],
])('refuses a %s project, leaves it untouched and lists the others', async (_, text, name, cause) => {
  const show = await startShow();
  const file = putFile(join(show.home, 'projects/bad.dapple'), text);
  await show.createProject();
  const faults = Object.fromEntries((await show.listProjects()).map(({ name, fault }) => [name, fault]));
  expect(faults).toEqual({ Untitled: null, [name]: expect.stringContaining(cause) });
  await expect(show.openProject('bad')).rejects.toThrow(cause);
  await expect(show.renameProject('bad', 'Mended')).rejects.toThrow(cause);
  expect(readFileSync(file, 'utf8')).toBe(text);
});

it('refuses a project past 20 MB without reading it', async () => {
  const show = await startShow();
  truncateSync(putFile(join(show.home, 'projects/big.dapple'), '{}'), 20_000_001);
  const read = vi.spyOn(show.storage, 'read');
  await expect(show.openProject('big')).rejects.toThrow('the limit is 20 MB');
  expect(read).not.toHaveBeenCalledWith('projects/big.dapple');
});

it('opens a project whose clip is missing, and asks for the clip', async () => {
  const show = await startShow();
  await show.openWritten('a', { ...oneLamp(), source: { videoUri: join(show.home, 'gone.mov') } });
  await expect.poll(() => show.state.media).toMatchObject({ phase: 'missing', name: 'gone.mov' });
});

it.each([
  [dimLamp(NaN), 'dimmer must be a number'],
  [{ fixtures: [{ id: 'lamp', pixelCols: 2560, pixelRows: 2 }] }, 'at most 2,560 cells'],
  [{ fixtures: [{ id: 'half', dimmer: 1 }] }, 'is missing'],
  [{ order: ['lamp', 'lamp'] }, 'one id'],
  [{ profiles: [] }, 'no profile'],
  [{ sources: [{ generatorType: 'solid', params: { speed: 1 } }] }, 'speed is unknown'],
])('refuses the edit %j, which would not open again', async (change, cause) => {
  const show = await startShow();
  const project = await show.openWritten('a', oneLamp());
  await expect(show.change(change)).rejects.toThrow(cause);
  expect((await show.attach()).project).toBe(project);
});

it('keeps edits that cannot be saved, rather than opening another project over them', async () => {
  const show = await startShow();
  const other = await show.createProject();
  await show.openWritten('a', oneLamp());
  const write = vi.spyOn(show.storage, 'write').mockRejectedValue(new Error('The disk is full.'));
  show.change(dimLamp(0.5));
  await expect(show.openProject(other)).rejects.toThrow('The latest edits to Night could not be saved');
  expect(show.state.saveFault).toContain('The disk is full.');
  write.mockRestore();
  await expect.poll(() => show.state.saveFault).toBeNull();
  expect((await show.saved('a')).fixtures[0].dimmer).toBe(0.5);
});

it('still lists the open project when its file is removed, and writes it again', async () => {
  const show = await startShow();
  await show.openWritten('a', oneLamp());
  rmSync(join(show.home, 'projects'), { recursive: true });
  expect(await namesIn(show)).toEqual(['Night']);
  await show.openProject(await show.createProject());
  expect((await show.saved('a')).fixtures).toMatchObject([{ name: 'Key' }]);
});
