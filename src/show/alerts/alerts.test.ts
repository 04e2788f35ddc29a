import { expect, test } from 'vitest';

import { NO_LICENCE } from '../licenceService';
import { alertsOf } from '.';

function titles(idle, phase) {
  const input = { state: 'off', master: 1, playback: 'app', overrides: [], sourceId: null, speed: null, fade: null };
  const take = { wantedId: 'a', liveId: 'a', fadingIds: [], pinnedIds: [] };
  const status = {
    output: true,
    idle,
    input,
    take,
    merges: [],
    universes: [],
    network: { targets: [] },
    test: { set: [] },
  };
  const alerts = alertsOf({ status, media: { phase, name: 'drive.mov' }, licence: NO_LICENCE });
  return [...alerts].map(({ title }) => title);
}

test.each([
  ['noPicture', 'opening', ['No picture yet']],
  ['noPicture', 'missing', ['Clip is missing']],
  ['noLicence', 'missing', ['No licence', 'Clip is missing']],
  [null, 'interrupted', ['Holding last frame']],
  [null, 'ready', []],
])('idle for %s with a clip that is %s gives each cause once', (idle, phase, expected) => {
  expect(titles(idle, phase)).toEqual(expected);
});
