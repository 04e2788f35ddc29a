import { expect, it, jest } from '@jest/globals';
import { File, Paths } from 'expo-file-system';

import { createStorage } from '../../../modules/places/storage';
import { device, lastLevels } from './device';
import { answer, namesIn, pass, startShow } from './startShow';

const renamed =
  (name: string) =>
  ({ project }) => ({ project: { ...project, name } });
const diskFull = () => {
  throw new Error('write failed: ENOSPC (No space left on device)');
};

it('keeps projects, clips, the licence and the CID over a restart', async () => {
  const before = await startShow();
  await before.playClip();
  const [{ id }] = await answer(before.requests.listProjects());
  const { cid } = device.frames[0];
  jest.clearAllTimers();
  device.frames = [];

  const { openProject, command } = await startShow({ licensed: false });
  const {
    sources: [source],
  } = await answer(openProject(id));
  command({ type: 'output', on: true });
  await pass(500);
  expect(source.videoUri).toBe('clips/Drive.mov');
  expect(lastLevels()).toEqual([200, 100, 50]);
  expect(device.frames.at(-1).cid).toBe(cid);
});

it('finishes a save that a crash cut short between deleting and moving', async () => {
  await createStorage().write('projects/a.dapple', 'old');
  const { moveSync } = File.prototype;
  const crash = jest.spyOn(File.prototype, 'moveSync').mockImplementation(function (target, options) {
    if (!target.exists) return moveSync.call(this, target, options);
    target.delete();
    throw new Error('Killed.');
  });
  await expect(createStorage().write('projects/a.dapple', 'new')).rejects.toThrow();
  crash.mockRestore();
  expect(await createStorage().read('projects/a.dapple')).toBe('new');
});

it('says that the device is full, and keeps the last save and the source', async () => {
  const show = await startShow();
  await show.playClip();
  await show.edit(renamed('Kept'));
  const full = ['write', 'move'].map((method) => jest.spyOn(File.prototype, method).mockImplementation(diskFull));
  await show.edit(renamed('Lost'));
  const importing = answer(show.requests.importClip(show.place, { uri: `${Paths.cache.uri}Big.mov`, name: 'Big.mov' }));
  await expect(importing).rejects.toThrow('Big.mov was not saved. The device is full.');
  full.forEach((spy) => spy.mockRestore());

  expect(show.seen.state.saveFault).toMatch(/The device is full/);
  expect(new File(Paths.document, 'projects', namesIn('projects')[0]).textSync()).toContain('"Kept"');
  expect(namesIn('clips')).toEqual(['Drive.mov']);
  expect(lastLevels()).toEqual([200, 100, 50]);
});

it('never lets one clip replace another of its name, or leave its folder', async () => {
  const { importClip } = await startShow();
  expect([await importClip(), await importClip()]).toEqual(['clips/Drive.mov', 'clips/Drive 2.mov']);
  expect(await importClip({}, '..%2F50%25%20%231.mov')).toBe('clips/.._50_ _1.mov');
});

it('opens a project from Files, and refuses one past the limit unread', async () => {
  const { platform, requests } = await startShow();
  expect(await answer(platform.files.pick('project'))).toBeNull();
  device.picked = { uri: `${Paths.cache.uri}Night.dapple`, name: 'Night.dapple' };
  new File(device.picked.uri).write('{"project":{"name":"Night"}}');
  await answer(platform.files.pick('project').then(requests.importProject));
  expect((await answer(requests.listProjects())).map(({ name }) => name)).toContain('Night');

  new File(device.picked.uri).write(new Uint8Array(21e6));
  await expect(answer(requests.importProject(device.picked))).rejects.toThrow('too big');
});

it('keeps saving to a chosen folder, and saves locally with a warning once it is lost', async () => {
  const { platform, requests, place, edit, seen } = await startShow();
  await answer(platform.files.pick('folder').then((folder) => requests.saveToFolder(place.projectId, folder)));
  await edit(renamed('There'));
  expect(Object.values(device.folder)).toEqual([expect.stringContaining('"There"')]);

  device.folder = null;
  await edit(renamed('Here'));
  expect(seen.state.saveFault).toEqual(expect.any(String));
  expect(await answer(requests.listProjects())).toMatchObject([{ name: 'Here' }]);
});
