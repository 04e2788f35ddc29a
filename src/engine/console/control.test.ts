import { expect, test } from 'vitest';

import { lampOf, paintFrame, startEngine } from '../../../test/support/engine';

const PICTURE = [200, 100, 50];
const NEUTRAL = [0, 255, ...Array(10).fill(128), 128, 0, 128, 0];

function start(draft = {}, picture = PICTURE) {
  const run = startEngine({ ...draft, input: { enabled: true, universe: 10, startAddress: 3 } }, picture);
  while (run.transport.frames.length === 0) run.tick();
  /** `changes` are by offset, counted from 1. */
  const desk = (changes = {}, base = NEUTRAL) =>
    run.transport.script({ universe: 10, levels: [7, 7, ...base.map((level, at) => changes[at + 1] ?? level)] });
  return { ...run, desk };
}

test('the master is full before the first packet, and reaches the wire in the same tick', () => {
  const run = start(lampOf(['dimmer', 'red', { type: 'fan', defaultValue: 40 }]));
  for (const master of [51, 0]) {
    run.desk({ 2: master });
    run.tick();
  }
  expect(run.transport.frames.map(({ levels }) => levels.subarray(0, 3).join())).toEqual([
    '255,200,40',
    '255,40,40',
    '0,0,40',
  ]);
});

test.each([
  ['the defaults change nothing', {}, PICTURE],
  ['lift', { 3: 255, 4: 1 }, [255, 0, 50]],
  ['gamma', { 7: 255, 8: 1 }, [200, 202, 0]],
  ['gain', { 9: 1, 11: 255 }, [0, 100, 100]],
  ['saturation', { 12: 1 }, [118, 118, 118]],
])('%s', (_, changes, levels) => {
  const run = start();
  run.desk(changes);
  expect(run.levels(3)).toEqual(levels);
});

test('pan and tilt are 16-bit', () => {
  const lamp = lampOf(['red'], { pixelCols: 2, pixelRows: 2 }, { pixelChannels: [0] });
  const run = start(
    lamp,
    paintFrame(2, 2, (x, y) => [10 + 10 * x + 20 * y, 0, 0]),
  );
  run.desk({ 13: 255, 14: 255 });
  expect(run.levels(4)).toEqual([20, 10, 40, 30]);
  run.desk({ 15: 0, 16: 1 });
  expect(run.levels(4)).toEqual([10, 20, 10, 20]);
});

test("a value takes over once it has been above 0, and the app's return when its whole group is 0", () => {
  const run = start({ project: { grade: { gain: [0.5, 0.5, 0.5] } } });
  const after = (changes) => (run.desk({ 2: 255, ...changes }, Array(16).fill(0)), run.levels(3));
  expect(after({})).toEqual([100, 50, 25]);
  expect(after({ 9: 128 })).toEqual([200, 50, 25]);
  expect(after({ 10: 128 })).toEqual([0, 100, 25]);
  expect(after({ 13: 128 })).toEqual([100, 50, 25]);
  expect(after({ 10: 128 })).toEqual([100, 100, 25]);
});

test('channels past the end of a short frame are absent, not 0', () => {
  const run = start();
  run.desk({}, [0]);
  expect(run.levels(1)).toEqual([200]);
  run.desk({ 2: 51 });
  run.tick();
  run.desk({}, [0]);
  expect(run.levels(1)).toEqual([40]);
});

test('after 3 s of silence the input is lost and its values hold, until Take control', () => {
  const run = start();
  expect(run.status().input.state).toBe('waiting');
  run.desk({ 1: 130, 2: 51, 10: 255 });
  run.wait(2950);
  expect(run.status().input).toEqual({
    state: 'live',
    sourceName: 'Console',
    sourceId: null,
    speed: null,
    fade: null,
    master: 0.2,
    playback: 'stop',
    overrides: ['gain'],
  });
  run.wait(150);
  expect(run.status().input.state).toBe('lost');
  expect(run.levels(3)).toEqual([40, 40, 10]);
  run.command({ type: 'takeControl' });
  expect(run.levels(3)).toEqual(PICTURE);
  expect(run.status().input).toEqual({
    sourceId: null,
    speed: null,
    fade: null,
    state: 'waiting',
    sourceName: null,
    master: 1,
    playback: 'app',
    overrides: [],
  });
});

test('Take control does not flash a rig that a live console holds down', () => {
  const run = start();
  run.desk({ 2: 0 });
  run.tick();
  run.command({ type: 'takeControl' });
  expect(run.levels(1)).toEqual([0]);
});

test('switching input off releases the console, and other edits do not', () => {
  const run = start();
  run.desk({ 2: 0 });
  run.change({ input: { ...run.project.input }, fixtures: [{ id: 'f0', pixelCols: 2 }] });
  expect(run.levels(1)).toEqual([0]);
  run.change({ input: { ...run.project.input, enabled: false } });
  run.wait(200);
  expect(run.levels(1)).toEqual([200]);
  expect(run.status().input.state).toBe('off');
  expect(run.transport.settings.listen.universes).toEqual([]);
});
