import { expect, test } from 'vitest';

import { openPage } from '../../test/support/page';
import { startShow } from '../../test/support/show';
import { solid } from '../../test/support/take';
import { withDetails } from '../model/details';
import { goLive, removeSource, updateFixtures } from '../model/edits';
import { liveSource } from '../model/sources';
import { currentProject, edit, redo, undo } from './project';

const liveId = () => liveSource(currentProject()).id;

async function editing() {
  const show = await startShow();
  const lamp = { profileId: 'bundled:generic/rgb' };
  await show.openWritten('p', {
    sources: [solid('a', 10), solid('b', 100), solid('c', 200)],
    fixtures: [
      { ...lamp, id: 'key' },
      { ...lamp, startAddress: 4, sourceId: 'a' },
    ],
  });
  show.command({ type: 'output', on: true });
  const page = openPage(show);
  await page.settle();
  return async (...reds) => {
    await page.settle();
    await expect.poll(() => [0, 3].map((slot) => show.levels(6)[slot])).toEqual(reds);
  };
}

test('Undo and Redo of a fixture’s edit leave the live source, the master and the fade alone', async () => {
  const expectReds = await editing();
  edit((project) => updateFixtures(project, ['key'], { dimmer: 0.5 }));
  edit((project) => withDetails(goLive(project, 'c'), { master: 0.5, fade: 0.1 }));
  undo();
  await expectReds(100, 5);
  edit((project) => goLive(project, 'b'));
  redo();
  await expectReds(25, 5);
  expect(currentProject().project.fade).toBe(0.1);
});

test('Undo brings a deleted source back with its pins, and live unless another has been chosen since', async () => {
  const expectReds = await editing();
  edit((project) => removeSource(project, 'a'));
  await expectReds(100, 100);
  undo();
  await expectReds(10, 10);
  redo();
  expect(liveId()).toBe('b');
  edit((project) => goLive(project, 'c'));
  undo();
  await expectReds(200, 10);
});
