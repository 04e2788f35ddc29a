import { expect, test } from 'vitest';

import { lampOf, makeProject } from '../../../test/support/engine';
import { chipOf } from './chipOf';

const named = (name, more = {}) => ({ type: 'generic', name, ...more });

test('a chip names what its channel does, and tells whether it is held', () => {
  const movement = [named('Pan'), named('Pan fine', { fineOf: 0 }), named('TILT 2'), named('Pan/Tilt Speed')];
  const [mode] = makeProject(lampOf([...movement, 'dimmer', 'cct', 'crossfade', 'hue', 'saturation'])).profiles[0]
    .modes;
  const labels = (colour) =>
    mode.channels
      .map((_, at) => chipOf(mode, at, colour))
      .map(({ label, held }) => (held ? `(${label})` : label))
      .join(' ');
  expect(labels(null)).toBe('(Pan) (PanF) (Tilt) (Gen) Dim (CCT) (Xfd) Hue Sat');
  expect(labels({ use: 'fixed', value: { model: 'cct' } })).toBe('(Pan) (PanF) (Tilt) (Gen) Dim CCT Xfd Hue Sat');
});
