import { describe, expect, test } from 'vitest';

import { lampOf, rowOf, startEngine } from '../../test/support/engine';

const PICTURE = [200, 100, 50];
const EVERYTHING = { type: 'watch', watch: { cells: true, picture: true, control: true, universes: [1, 9] } };
const TYPES = ['status', 'cellLayout', 'cells', 'levels', 'picture', 'control'];
const countsOf = (run) => TYPES.map((type) => run.eventsOf(type).length);

test('only what is watched is told, once until it changes, and all of it again for each watch', () => {
  const run = startEngine({ source: { generatorType: 'colourBars' } }, null);
  run.command({ type: 'output', on: false });
  run.wait(3000);
  expect(countsOf(run)).toEqual([1, 0, 0, 0, 0, 0]);
  run.command(EVERYTHING);
  run.wait(3000);
  expect(countsOf(run)).toEqual([2, 1, 1, 1, 1, 1]);
  run.command(EVERYTHING);
  run.wait(3000);
  expect(countsOf(run)).toEqual([3, 2, 2, 2, 2, 2]);
  run.change({ fixtures: [{ id: 'f0', dimmer: 0.5 }] });
  run.wait(3000);
  expect(countsOf(run)).toEqual([3, 2, 3, 3, 2, 2]);
});

test('rates are bounded while everything changes on every frame', () => {
  const run = startEngine({ source: { generatorType: 'noiseFire' }, input: { enabled: true } }, null);
  run.command(EVERYTHING);
  for (let frame = 0; frame < 44; frame++) {
    run.transport.script({ universe: 10, levels: [0, 255 - 5 * frame] });
    run.tick();
  }
  const [status, , cells, levels, picture, control] = countsOf(run);
  expect({ status, picture, control }).toEqual({ status: 11, picture: 43, control: 22 });
  expect(cells).toBeLessThanOrEqual(44);
  expect(levels).toBeLessThanOrEqual(22);
});

test('levels are those on the wire, and 0 for a universe that is not in use', () => {
  const run = startEngine({}, PICTURE);
  run.command({ type: 'testSet', universe: 1, address: 9, value: 7 });
  run.command(EVERYTHING);
  const sent = run.levels();
  expect([...run.eventsOf('levels').at(-1).levels]).toEqual([...sent, ...Array(512).fill(0)]);
});

test("the control event has the console's levels, and its grade over the app's", () => {
  const run = startEngine({ input: { enabled: true } }, PICTURE);
  const latest = () => (run.wait(200), run.eventsOf('control').at(-1));
  run.command(EVERYTHING);
  expect(latest()).toMatchObject({ levels: null, grade: null });
  run.transport.script({ universe: 10, levels: [0, 9, 255] });
  expect([...latest().levels.subarray(0, 4)]).toEqual([0, 9, 255, 0]);
  const { project } = run.project;
  run.change({ project: { ...project, grade: { ...project.grade, exposure: 2 } } });
  expect(latest().grade).toMatchObject({ lift: [1, 0, 0], exposure: 2 });
});

describe('a cell has the colour that its lamp shows', () => {
  const cellsOf = (run) => (run.command(EVERYTHING), run.tick(2), [...run.eventsOf('cells').at(-1).colours]);
  const white = (kelvin: number) => ({ colour: { use: 'fixed', value: { model: 'cct', kelvin } } });

  test.each([
    ['in Rec.709, whatever the primaries', { fixtures: [{ primaries: '2020', dimmer: 0.5 }] }, [100, 50, 25]],
    ['with its white put back', lampOf(['red', 'green', 'blue', 'white'], { whiteMix: 'replace' }), PICTURE],
    ['even if it is not sent', { fixtures: [{ send: false }] }, PICTURE],
    ['grey for tungsten', lampOf(['dimmer']), [118, 118, 118]],
    [
      "within a white lamp's range",
      lampOf(['dimmer', { type: 'cct', kelvinRange: [3200, 5600] }], white(2000)),
      [255, 190, 122],
    ],
  ])('%s', (_, draft, colour) => {
    expect(cellsOf(startEngine(draft, PICTURE))).toEqual([...colour, 255]);
  });

  test('in reading order, and black in Blackout', () => {
    const run = startEngine(
      { fixtures: [{ pixelCols: 2, wiring: { start: 'topRight' } }] },
      rowOf([1, 2, 3], [4, 5, 6]),
    );
    expect(cellsOf(run)).toEqual([1, 2, 3, 255, 4, 5, 6, 255]);
    expect(run.eventsOf('cellLayout')).toMatchObject([{ ids: ['f0'], counts: [2] }]);
    for (const on of [true, false]) {
      run.command({ type: 'blackout', on });
      run.tick(3);
    }
    expect(run.eventsOf('cells').map(({ colours }) => colours[4])).toEqual([4, 0, 4]);
  });
});
