import { expect, it } from 'vitest';

import { lampOf, startEngine } from '../../test/support/engine';

const BLUE = [0, 0, 200];

it('flashes white once a second with the first cell on the wire red, whatever is set, and then hands back', () => {
  const colour = { use: 'fixed', value: { model: 'rgb', r: 0, g: 255, b: 0 } };
  const tube = { pixelCols: 2, wiring: { start: 'topRight' }, dimmer: 0.2, cellDimmers: [0, 1], colour };
  const rig = startEngine({ fixtures: [tube, { startAddress: 7 }] }, BLUE);
  const usual = rig.levels(9);
  rig.command({ type: 'identify', ids: ['f0', 'gone'] });
  for (let second = 0; second < 2; second++) {
    expect(rig.levels(9)).toEqual([255, 0, 0, 255, 255, 255, ...BLUE]);
    rig.wait(500);
    expect(rig.levels(9)).toEqual([0, 0, 0, 0, 0, 0, ...BLUE]);
    rig.wait(450);
  }
  expect(rig.status().test.identified).toBe(1);

  rig.command({ type: 'identify', ids: ['f1'] });
  expect(rig.levels(9)).toEqual([...usual.slice(0, 6), 255, 255, 255]);
  rig.command({ type: 'identify', ids: [] });
  expect(rig.levels(9)).toEqual(usual);
  expect(rig.status().test.identified).toBe(0);
});

it('follows a new address, lies under Blackout, and shows on the Stage', () => {
  const rig = startEngine({}, BLUE);
  rig.command({ type: 'watch', watch: { cells: true, picture: false, control: false, universes: [] } });
  rig.command({ type: 'identify', ids: ['f0'] });
  rig.change({ fixtures: [{ id: 'f0', startAddress: 2 }] });
  expect(rig.levels(4)).toEqual([0, 255, 255, 255]);
  expect([...rig.eventsOf('cells').at(-1).colours]).toEqual([255, 255, 255, 255]);
  rig.command({ type: 'blackout', on: true });
  expect(rig.levels(4)).toEqual([0, 0, 0, 0]);
});

it('takes a lamp out of its own white, and leaves its fan alone', () => {
  const colour = { use: 'fixed', value: { model: 'cct', kelvin: 3200, duv: 0, intensity: 0.1 } };
  const channels = ['dimmer', 'crossfade', 'red', 'green', 'blue', 'fan', { type: 'cct', kelvinRange: [2800, 10000] }];
  const rig = startEngine(lampOf(channels, { colour, channelValues: { 5: 77 } }), BLUE);
  rig.command({ type: 'identify', ids: ['f0'] });
  expect(rig.levels(6)).toEqual([255, 255, 255, 255, 255, 77]);
  rig.wait(500);
  expect(rig.levels(6)).toEqual([0, 255, 0, 0, 0, 77]);
});

it('is sent while the clip is missing, but never for a fixture whose Send is off', () => {
  const rig = startEngine({ fixtures: [{}, { startAddress: 4, send: false }] }, null);
  rig.command({ type: 'sourceMissing', sourceId: 's0' });
  rig.command({ type: 'identify', ids: ['f0', 'f1'] });
  expect(rig.levels(6)).toEqual([255, 255, 255, 0, 0, 0]);
});
