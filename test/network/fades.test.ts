import { expect, test } from 'vitest';

import { alertsOf } from '../../src/show/alerts';
import { controlLevels } from '../support/console';
import { solid, stepsOf } from '../support/take';
import { startWiredShow } from '../support/wiredShow';

const PROJECT = {
  project: { fade: 2 },
  sources: [solid('a', 0, 200), solid('b', 176, 200), solid('c', 88, 200), { id: 'gone', videoUri: '/gone.mov' }],
  fixtures: [{ profileId: 'bundled:generic/rgb' }],
};

test.each(['throw', 'kill'])('an interrupted fade from a deleted source goes on through a fault (%s)', async (how) => {
  const show = await startWiredShow(PROJECT);
  const { sources } = (await show.attach()).project;
  show.command({ type: 'output', on: true });
  await show.wait(200);
  show.change({ sources: sources.slice(1), project: { sourceId: 'c' } });
  await show.wait(600);
  show.change({ project: { sourceId: 'b' } });
  for (const afterMs of [10, 1300, 500]) await show.wait(afterMs).then(() => show.breakEngine(how));
  await show.wait(4000);

  const channel = (slot) => show.packets.map(({ levels }) => levels[slot]);
  expect([...new Set(stepsOf(channel(0)))].sort()).toEqual([0, 1, 2]);
  expect([channel(0).at(-1), ...new Set(channel(1))]).toEqual([176, 200]);
});

test('the status names the master, what a console sets, and a source that could not go live', async () => {
  const show = await startWiredShow({ ...PROJECT, project: { master: 0.4 }, input: { enabled: true, channels: 19 } });
  show.command({ type: 'output', on: true });
  show.desk().hold(10, [...controlLevels(), 4, 64, 16]);
  while (show.state.sources.gone.phase !== 'missing') await show.wait(20);
  await show.wait(1200);
  expect([...alertsOf({ ...show.state, status: show.status() })].map(({ title }) => title)).toEqual([
    'Master 40%',
    'Console sets the source',
    'Console speed 50%',
    'Console fade 1.5 s',
    'Clip is missing',
  ]);
  expect(show.history()).toEqual(['0,80,0']);
});
