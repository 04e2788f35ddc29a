import { existsSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';

import { pickPath } from '../../host/disk/places';
import { putFile, tempFolder } from '../../test/support/cli';
import { startShow } from '../../test/support/show';

it.each([
  ['by this release', () => undefined],
  ['by a release that kept no record', (record) => rmSync(record)],
  ['whose record is damaged', (record) => putFile(record, '{')],
])('keeps the clip of a show saved elsewhere %s, until asked to remove just that', async (_, change) => {
  const before = await startShow();
  const { home } = before;
  const [copy, folder] = [putFile(join(home, 'clips/sample.mov'), '01234'), tempFolder()];
  putFile(join(home, 'projects/a.dapple'), { source: { videoUri: copy } });
  await before.saveToFolder('a', pickPath(folder));
  await before.close();
  change(join(home, 'saved-elsewhere.json'));
  renameSync(join(folder, 'Untitled.dapple'), join(folder, 'Moved.dapple'));

  const show = await startShow(home);
  await show.deleteProject('a');
  expect(await show.measureStorage()).toMatchObject({ unused: 0, elsewhere: 5 });
  await show.freeStorage();
  expect(existsSync(copy)).toBe(true);

  await show.freeSavedElsewhere();
  expect(existsSync(copy)).toBe(false);
  putFile(copy, 'new');
  expect(await show.measureStorage()).toMatchObject({ unused: 3, elsewhere: 0 });
});
