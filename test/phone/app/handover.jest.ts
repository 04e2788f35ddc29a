import { afterEach, expect, it, jest } from '@jest/globals';
import { Directory, File, Paths } from 'expo-file-system';

import { entriesOf } from '../../../modules/places/directories';
import { lastLevels } from './device';
import { answer, namesIn, pass, startShow } from './startShow';

afterEach(() => void jest.restoreAllMocks());

function pickFolder({ platform }, path: string) {
  const directory = new Directory(Paths.cache, path);
  directory.create({ idempotent: true });
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  return answer(platform.files.pick('showFolder'));
}

it('exports a show, and opens that folder with a copy of its clip', async () => {
  const show = await startShow();
  await show.playClip();
  await answer(show.requests.exportProject(show.place.projectId, await pickFolder(show, 'drive')));
  expect(show.seen.state.exportFault).toBeNull();
  expect(namesIn('drive/Untitled', Paths.cache).sort()).toEqual([
    'Dapple.gdtf',
    'Untitled.dapple',
    'media',
    'patch.csv',
  ]);
  expect(lastLevels()).toEqual([200, 100, 50]);

  const id = await answer(show.requests.importFolder(await pickFolder(show, 'drive/Untitled')));
  const { project, sources } = await answer(show.openProject(id));
  expect([project.name, project.fileUri, sources[0].videoUri]).toEqual(['Untitled 2', null, 'clips/Drive 2.mov']);
  const [exported, kept] = [
    new File(Paths.cache, 'drive/Untitled/media/Drive.mov'),
    new File(Paths.document, sources[0].videoUri),
  ];
  expect(kept.bytesSync()).toEqual(exported.bytesSync());
});

it('leaves nothing of an export that fails, or is cancelled while a copy runs', async () => {
  const show = await startShow();
  await show.playClip();
  const start = async () => show.requests.exportProject(show.place.projectId, drive);
  const drive = await pickFolder(show, 'drive');
  const copy = jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('ENOSPC'));
  await answer(start());
  expect([show.seen.state.exportFault, namesIn('drive', Paths.cache)]).toEqual(['drive is out of reach or full.', []]);

  copy.mockImplementation(function (folder) {
    new File(folder, this.name).write(this.bytesSync().subarray(0, Math.ceil(this.size / 2)));
    return new Promise(() => undefined);
  });
  void start();
  await pass(600);
  expect(show.seen.state.handover.progress).toBeCloseTo(0.5, 1);
  await answer(show.requests.cancelHandover());
  expect([show.seen.state.handover, namesIn('drive', Paths.cache)]).toEqual([null, []]);
});

it('keeps saving into a folder that Expo picked, as on Android', async () => {
  const show = await startShow();
  await answer(show.requests.saveToFolder(show.place.projectId, await pickFolder(show, 'drive')));
  await show.edit(({ project }) => ({ project: { ...project, name: 'A' } }));
  expect(JSON.parse(new File(Paths.cache, 'drive/Untitled.dapple').textSync()).project.name).toBe('A');

  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('The file picker was cancelled by the user'));
  expect(await answer(show.platform.files.pick('showFolder'))).toBeNull();
});

it.each([
  'content://com.android.externalstorage.documents/tree/primary%3AShows/document/primary%3AShows%2FNight%201.dapple',
  'content://com.android.externalstorage.documents/tree/1A2B-3C4D%3A/document/1A2B-3C4D%3ANight%201.dapple',
  'content://com.android.providers.downloads.documents/tree/msd%3A7/document/msf%3A12',
])('finds the name of %s', (uri) => {
  const info = () => ({ files: uri.includes('Night') ? [] : ['Night 1.dapple'] });
  expect([...entriesOf({ exists: true, list: () => [{ uri }], info }).keys()]).toEqual(['Night 1.dapple']);
});
