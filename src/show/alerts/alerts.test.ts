import { expect, test } from 'vitest';

import { NO_LICENCE } from '../licenceService';
import { alertsOf } from '.';

function alerts(idle, phase, merges = []) {
  const input = { state: 'off', master: 1, playback: 'app', overrides: [], sourceId: null, speed: null, fade: null };
  const take = { wantedId: 'a', liveId: 'a', fadingIds: [], pinnedIds: [] };
  const status = {
    output: true,
    idle,
    input,
    take,
    merges,
    universes: [],
    network: { targets: [] },
    test: { set: [] },
  };
  return [...alertsOf({ status, media: { phase, name: 'drive.mov' }, licence: NO_LICENCE })];
}

test.each([
  ['noPicture', 'opening', ['No picture yet']],
  ['noPicture', 'missing', ['Clip is missing']],
  ['noLicence', 'missing', ['No licence', 'Clip is missing']],
  [null, 'interrupted', ['Holding last frame']],
  [null, 'ready', []],
])('idle for %s with a clip that is %s gives each cause once', (idle, phase, expected) => {
  expect(alerts(idle, phase).map(({ title }) => title)).toEqual(expected);
});

test('the merges that are heard are named, with no warning', () => {
  const merges = ['live', 'live', 'waiting', 'live'].map((state, at) => ({ universe: at + 1, state }));
  expect(alerts(null, 'ready', merges)).toMatchObject([
    { detail: 'A console’s levels are merged into universes 1-2, 4.', isAdvice: true, isRoutine: true },
  ]);
  expect(alerts(null, 'ready', [merges[2]])).toEqual([]);
});
