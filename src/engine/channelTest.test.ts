import { expect, test } from 'vitest';

import { lampOf, startEngine } from '../../test/support/engine';

const LAMP = lampOf(['reserved', 'red', { type: 'fan', defaultValue: 40 }, { type: 'green', inverted: true }]);

test('set values lie over the picture and the merge until they are released', () => {
  const run = startEngine({ mergeRules: [{ universe: 1 }] }, [200, 100, 50]);
  run.transport.script({ universe: 1, levels: [0, 255, 0, 9] });
  for (const address of [1, 2, 4]) run.command({ type: 'testSet', universe: 1, address, value: address - 1 });
  expect(run.levels(4)).toEqual([0, 1, 50, 3]);
  run.command({ type: 'testSet', universe: 1, address: 2, value: null });
  expect(run.levels(4)).toEqual([0, 255, 50, 3]);
  expect(run.status().test.set.map(({ address }) => address)).toEqual([1, 4]);
  run.command({ type: 'testRelease' });
  expect(run.levels(4)).toEqual([200, 255, 50, 9]);
});

test('a universe with no fixtures is sent while it is tested, and is left dark', () => {
  const run = startEngine({ fixtures: [] }, [0, 0, 0]);
  run.tick();
  expect(run.status().idle).toBe('noUniverses');
  run.command({ type: 'testSet', universe: 7, address: 512, value: 99 });
  run.tick();
  run.command({ type: 'testRelease' });
  run.tick(9);
  expect(run.transport.frames.map(({ levels }) => levels[511])).toEqual([99, 0, 0, 0]);
  expect(run.transport.ended).toEqual([7]);
});

test('the chase steps through light channels and unpatched ones only', () => {
  const run = startEngine(LAMP, [0, 0, 0]);
  const step = (by: number) => (run.command({ type: 'testStep', by }), run.levels(5));
  run.command({ type: 'testChase', chase: { universe: 1, stepsPerSecond: 0 } });
  run.wait(2000);
  expect(run.levels(5)).toEqual([0, 255, 40, 255, 0]);
  expect(step(1)).toEqual([0, 0, 40, 0, 0]);
  expect(step(1)).toEqual([0, 0, 40, 255, 255]);
  [-1, -1, -1].forEach(step);
  expect(run.status().test.chase.address).toBe(512);
});

test('the chase runs at its speed, and a new speed carries on from the same channel', () => {
  const run = startEngine({ fixtures: [] }, [0, 0, 0]);
  run.command({ type: 'testChase', chase: { universe: 2, stepsPerSecond: 10 } });
  run.wait(3050);
  expect(run.status().test.chase).toEqual({ universe: 2, stepsPerSecond: 10, address: 31 });
  run.command({ type: 'testChase', chase: { universe: 2, stepsPerSecond: 1 } });
  run.wait(2100);
  expect(run.levels(512, 2).indexOf(255) + 1).toBe(33);
});

test('the chase shows over a white picture, through the dimmer of its own fixture only', () => {
  const lamp = lampOf(['dimmer', 'red', 'green', { type: 'fan', defaultValue: 40 }]);
  const run = startEngine({ ...lamp, fixtures: [{}, { startAddress: 5 }, { startUniverse: 2 }] }, [255, 255, 255]);
  run.command({ type: 'testChase', chase: { universe: 1, stepsPerSecond: 0 } });
  expect(run.levels(8)).toEqual([255, 0, 0, 40, 0, 0, 0, 40]);
  run.command({ type: 'testStep', by: 1 });
  expect(run.levels(8)).toEqual([255, 255, 0, 40, 0, 0, 0, 40]);
  expect(run.levels(4, 2)).toEqual([255, 255, 255, 40]);
  run.command({ type: 'testSet', universe: 1, address: 7, value: 9 });
  expect(run.levels(8)).toEqual([255, 255, 0, 40, 0, 0, 9, 40]);
});
