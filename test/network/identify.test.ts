import { expect, it } from 'vitest';

import { startWiredShow } from '../support/wiredShow';

it('flashes over a console’s merged levels, and goes on through an engine restart', async () => {
  const show = await startWiredShow({
    fixtures: [{ id: 'key', profileId: 'bundled:generic/rgb' }],
    mergeRules: [{ universe: 1, mode: 'htp' }],
  });
  show.command({ type: 'output', on: true });
  await show.wait(100);
  show.desk().hold(1, [9, 9, 9, 40]);
  await show.wait(200);
  show.command({ type: 'identify', ids: ['key'] });
  await show.wait(700);
  show.breakEngine('kill');
  await show.wait(3000);
  show.command({ type: 'identify', ids: [] });
  await show.wait(100);

  const [before, ...flashes] = show.history(1, 4);
  expect([before, flashes.pop()]).toEqual(['9,9,9,40', '9,9,9,40']);
  expect([...new Set(flashes)]).toEqual(['255,255,255,40', '0,0,0,40']);
  expect(flashes.length).toBeGreaterThan(5);
});
