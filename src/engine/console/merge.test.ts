import { expect, test } from 'vitest';

import { startEngine } from '../../../test/support/engine';

function start(mode: string, draft = {}) {
  const run = startEngine({ mergeRules: [{ universe: 1, mode }], ...draft }, [200, 100, 50]);
  const after = (...levels: number[]) => (run.transport.script({ universe: 1, levels }), run.levels(4));
  return { ...run, after };
}

test('HTP takes the higher value of each channel, even with Input Control off', () => {
  const run = start('htp');
  expect(run.after(10, 250, 50, 7)).toEqual([200, 250, 50, 7]);
  expect(run.after(0, 0, 0, 0)).toEqual([200, 100, 50, 0]);
});

test('a rule that is off listens to nothing', () => {
  expect(start('off').after(255, 255, 255, 255)).toEqual([200, 100, 50, 0]);
});

test("LTP takes the side that changed last, also during a dropout, and a stream's very first packet is no change", () => {
  const run = start('ltp');
  expect(run.after(1, 2, 3, 4)).toEqual([200, 100, 50, 4]);
  expect(run.after(0, 9, 3, 4)).toEqual([0, 9, 50, 4]);
  run.show([201, 100, 50]);
  expect(run.after(0, 9, 3, 5)).toEqual([201, 9, 50, 5]);
  run.show([200, 100, 50]);
  expect(run.levels(4)).toEqual([200, 9, 50, 5]);
  run.wait(3100);
  expect(run.after(30, 9, 3, 5)).toEqual([30, 9, 50, 5]);
});

test('a slot that a short frame lacked is no change either', () => {
  const run = start('ltp');
  run.after(1);
  expect(run.after(2, 2, 2, 2)).toEqual([2, 100, 50, 2]);
});

test.each(['htp', 'ltp'])('in %s the master never dims the incoming side', (mode) => {
  const run = start(mode, { input: { enabled: true, universe: 10 } });
  run.transport.script({ universe: 10, levels: [0, 0] });
  expect(run.after(0, 0, 0, 77)).toEqual([0, 0, 0, 77]);
});

test.each(['htp', 'ltp'])('in %s a lost side holds until Take control', (mode) => {
  const run = start(mode);
  run.after(0, 0, 0, 7);
  run.after(0, 250, 0, 7);
  run.wait(3200);
  expect(run.status().merges).toEqual([{ universe: 1, state: 'lost', sourceName: 'Console' }]);
  expect(run.levels(4)).toEqual([200, 250, 50, 7]);
  run.command({ type: 'takeControl' });
  expect(run.levels(4)).toEqual([200, 100, 50, 0]);
});

test('Take control leaves a console that is still sending its LTP channels', () => {
  const run = start('ltp');
  run.after(0, 0, 0, 7);
  run.after(5, 0, 0, 7);
  run.command({ type: 'takeControl' });
  expect(run.levels(4)).toEqual([5, 100, 50, 7]);
  expect(run.after(5, 0, 0, 7)).toEqual([5, 100, 50, 7]);
});

test('a universe with no fixtures passes the console on', () => {
  expect(start('ltp', { fixtures: [] }).after(1, 2, 3, 4)).toEqual([1, 2, 3, 4]);
});
