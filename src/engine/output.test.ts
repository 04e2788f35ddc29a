import { describe, expect, test } from 'vitest';

import { lampOf, startEngine } from '../../test/support/engine';

const PICTURE = [200, 100, 50];
const LAMP = lampOf([{ type: 'dimmer', inverted: true }, 'red', { type: 'fan', defaultValue: 40 }]);
const on = (...universes: number[]) => universes.map((startUniverse) => ({ startUniverse }));

/** The frames of the next few ticks. */
function next({ transport, tick }, ticks = 1) {
  transport.frames.length = 0;
  tick(ticks);
  return transport.frames;
}
const universesOf = (run) => next(run).map(({ universe }) => universe);

describe('the Output switch', () => {
  test('a project opens playing, with Output and Blackout off, and ends the last one', () => {
    const run = startEngine({ source: null }, null);
    run.command({ type: 'blackout', on: true });
    run.command({ type: 'play', on: false });
    run.command({ type: 'testSet', universe: 1, address: 1, value: 5 });
    run.tick();
    run.command({ type: 'load', project: run.project });
    expect(next(run, 5)).toEqual([]);
    expect(run.transport).toMatchObject({ ended: [1], settings: { active: false } });
    expect(run.status()).toMatchObject({ output: false, playing: true, blackout: false, test: { set: [] } });
  });

  test.each([
    ['Off', (run) => run.command({ type: 'output', on: false })],
    ['the Off protocol', (run) => run.change({ output: { ...run.project.output, protocol: 'off' } })],
    ['a lapse', (run) => run.command({ type: 'tier', tier: 'none' })],
    ['closing the project', (run) => run.command({ type: 'load', project: null })],
    ['quitting', (run) => run.engine.close()],
  ])('%s ends every stream at once, and is no blackout', (_, stop) => {
    const run = startEngine({ fixtures: on(1, 2) }, PICTURE);
    run.tick();
    stop(run);
    expect(run.transport).toMatchObject({ ended: [1, 2], settings: { active: false } });
    expect(next(run, 10)).toEqual([]);
    expect(run.transport.last(1)[0]).toBe(200);
  });

  test('the first frame after switching on again is the picture of now', () => {
    const run = startEngine({}, PICTURE);
    run.tick();
    run.command({ type: 'output', on: false });
    run.show([1, 2, 3]);
    run.tick(3);
    run.command({ type: 'output', on: true });
    expect(next(run)[0].levels[0]).toBe(1);
  });
});

describe('a universe that an edit takes out of use', () => {
  test.each([
    ['Send off', { fixtures: [{ id: 'f0', send: false }] }],
    ['a deletion', { order: [] }],
    ['a new address', { fixtures: [{ id: 'f0', startUniverse: 2 }] }],
  ])('gets three dark frames and then ends, after %s', (_, change) => {
    const run = startEngine(LAMP, PICTURE);
    run.tick();
    run.change(change);
    const frames = next(run, 8).filter(({ universe }) => universe === 1);
    expect(frames.map(({ levels }) => [...levels.subarray(0, 3)])).toEqual([
      [0, 200, 40],
      ...Array(3).fill([255, 0, 40]),
    ]);
    expect(run.transport.ended).toEqual([1]);
  });

  test('carries on if the edit is undone in time', () => {
    const run = startEngine(LAMP, PICTURE);
    run.tick();
    run.change({ fixtures: [{ id: 'f0', send: false }] });
    run.tick(2);
    run.change({ fixtures: [{ id: 'f0', send: true }] });
    expect(next(run, 6).map(({ levels }) => levels[1])).toEqual([0, 200, 200, 200, 200, 200]);
    expect(run.transport.ended).toEqual([]);
  });
});

describe('tiers', () => {
  test('count universes down the list, and send a fixture whole or not at all', () => {
    const fixtures = [
      ...on(101),
      { startUniverse: 5, startAddress: 512 },
      ...on(102, 103),
      { startUniverse: 101, startAddress: 4 },
    ];
    const run = startEngine({ fixtures }, PICTURE, 'player');
    expect(universesOf(run)).toEqual([101, 102]);
    expect(run.levels(7, 101)).toEqual([...PICTURE, ...PICTURE, 0]);
  });

  test("count merges and tests after the fixtures' universes", () => {
    const run = startEngine({ fixtures: on(9), mergeRules: [{ universe: 3 }] }, PICTURE, 'player');
    run.command({ type: 'testSet', universe: 1, address: 1, value: 5 });
    run.wait(1300);
    expect(universesOf(run)).toEqual([3, 9]);
    run.command({ type: 'tier', tier: 'artist' });
    expect(universesOf(run)).toEqual([1, 3, 9]);
  });

  test('a lower one ends the streams beyond it without darkening them', () => {
    const run = startEngine({ fixtures: on(1, 2, 3) }, PICTURE);
    run.tick();
    run.command({ type: 'tier', tier: 'player' });
    expect(universesOf(run)).toEqual([1, 2]);
    expect(run.transport.ended).toEqual([3]);
  });

  test('with no licence nothing is sent, but the screens have live values', () => {
    const run = startEngine({}, PICTURE, 'none');
    run.command({ type: 'watch', watch: { cells: true, picture: false, control: false, universes: [1] } });
    expect(next(run, 3)).toEqual([]);
    expect(run.transport.settings.active).toBe(false);
    expect(run.status()).toMatchObject({ idle: 'noLicence', universes: [] });
    expect([...run.eventsOf('levels')[0].levels.subarray(0, 3)]).toEqual(PICTURE);
    expect([...run.eventsOf('cells')[0].colours]).toEqual([...PICTURE, 255]);
  });
});

test('a universe that Art-Net cannot address is never sent', () => {
  const draft = { fixtures: on(32768, 32769), mergeRules: [{ universe: 40000 }], output: { protocol: 'artnet' } };
  const run = startEngine(draft, PICTURE);
  run.wait(4600);
  expect(universesOf(run)).toEqual([32768]);
  expect(run.status().universes).toMatchObject([{ universe: 32768, deliveries: [{ wireUniverse: 32767 }] }]);
});

test("Blackout lies over merge and Test, and leaves fans and the console's own lamps alone", () => {
  const run = startEngine({ ...LAMP, mergeRules: [{ universe: 1 }] }, PICTURE);
  run.transport.script({ universe: 1, levels: [0, 250, 0, 70, 0] });
  for (const address of [1, 3, 5]) run.command({ type: 'testSet', universe: 1, address, value: 99 });
  expect(run.levels(5)).toEqual([99, 250, 99, 70, 99]);
  run.command({ type: 'blackout', on: true });
  expect([...next(run)[0].levels.subarray(0, 5)]).toEqual([255, 0, 99, 70, 0]);
  run.command({ type: 'blackout', on: false });
  expect(run.levels(5)).toEqual([99, 250, 99, 70, 99]);
});

test('of the edits to the project’s own fields, only a new name reaches the transport', () => {
  const run = startEngine({}, PICTURE);
  const { project } = run.project;
  run.tick();
  const { settings } = run.transport;
  run.change({ project: { ...project, grade: { ...project.grade, gain: [0.5, 0.5, 0.5] } } });
  expect(run.levels(3)).toEqual([100, 50, 25]);
  expect(run.transport.settings).toBe(settings);
  run.change({ project: { ...project, name: 'Night' } });
  run.tick();
  expect(run.transport.settings.sourceName).toBe('Dapple: Night');
});

test('health has the measured rate, and counts failed sends', () => {
  const run = startEngine({ output: { fps: 30, targets: ['127.0.0.1'] } }, PICTURE);
  run.wait(1300);
  expect(run.status().universes).toEqual([
    {
      universe: 1,
      deliveries: [{ protocol: 'sacn', wireUniverse: 1, to: ['127.0.0.1'] }],
      rate: 30,
      result: 'ok',
      faults: 0,
    },
  ]);
  run.transport.result = 'blocked';
  run.tick(90);
  expect(run.status().universes).toMatchObject([{ rate: 0, result: 'blocked' }]);
  run.transport.result = 'ok';
  run.wait(2300);
  expect(run.status().universes).toMatchObject([{ rate: 30, result: 'ok', faults: 90 }]);
});
