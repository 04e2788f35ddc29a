import { expect, test } from 'vitest';

import { clipSource, solid, startTake, stepsOf, withoutRepeats } from '../../../test/support/take';

function start({ channels = 19, ...draft } = {}) {
  const sources = [solid('a', 10), solid('b', 110), solid('c', 210), clipSource('clip')];
  const run = startTake({ sources, input: { enabled: true, channels }, output: { fps: 25 }, ...draft });
  const desk = ({ master = 255, source = 0, speed = 0, fade = 0 }) =>
    run.transport.script({ universe: 10, levels: [0, master, ...Array(14).fill(0), source, speed, fade] });
  return { ...run, desk, after: (values) => (desk(values), run.record(2).at(-1)) };
}

test('channel 17 chooses a source within two frames, and a number with no source changes nothing', () => {
  const run = start();
  expect([0, 2, 7, 200, 3, 0].map((source) => run.after({ source }))).toEqual([10, 110, 110, 110, 210, 10]);
});

test('a show with 16 channels leaves the next three to others', () => {
  const run = start({ channels: 16 });
  expect(run.after({ source: 2, speed: 9, fade: 9 })).toBe(10);
  expect(run.status().input).toMatchObject({ sourceId: null, speed: null, fade: null });
});

test('the console’s source outlasts a tap, a reorder and a loss, until Take control', () => {
  const run = start();
  run.after({ source: 2 });
  run.change({ sources: run.project.sources.slice(1), project: { sourceId: 'c' } });
  expect(run.after({ source: 2 })).toBe(110);
  expect(withoutRepeats(run.record(100))).toEqual([110]);
  expect(run.status().input).toMatchObject({ state: 'lost', sourceId: 'b' });
  run.command({ type: 'takeControl' });
  expect(run.record(1)).toEqual([210]);
});

test('the first frame is the console’s source, with no fade, even if that takes longer to open', () => {
  const run = start({ project: { fade: 5 } });
  run.tick(3);
  run.desk({ source: 4 });
  run.tick(10);
  run.handIn('clip', { green: 99 });
  run.tick(10);
  expect(withoutRepeats(run.transport.frames.map(({ levels }) => levels[1]))).toEqual([99]);
});

test('a cue that raises the master and changes the source never shows the old one', () => {
  const run = start();
  run.after({ master: 0, source: 3 });
  run.desk({ source: 2 });
  expect(withoutRepeats(run.record(4))).toEqual([0, 110]);
});

test('channels 18 and 19 set the speed and the fade', () => {
  const run = start();
  run.handIn('clip', { step: 4 });
  run.after({});
  run.desk({ source: 2, fade: 3 });
  expect(withoutRepeats(run.record(10))).toEqual([10, 30, 50, 70, 90, 110]);
  run.after({ source: 4, speed: 64, fade: 1 });
  run.tick(2);
  expect(stepsOf(run.record(5))).toEqual([2, 2, 2, 2]);
  expect(run.status().input).toMatchObject({ sourceId: 'clip', speed: 0.5, fade: 0 });
});

test('the app’s master multiplies with the console’s', () => {
  const run = start({ project: { sourceId: 'c', master: 0.5 } });
  expect([255, 51].map((master) => run.after({ master }))).toEqual([105, 21]);
  expect(run.status().master).toBe(0.5);
});
