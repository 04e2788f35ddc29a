import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyFrame, anyGrade, anyShading, anyPlace } from '../../test/support/arbitraries';
import { lampOf, levelsFor, paintFrame, startEngine } from '../../test/support/engine';
import { applyChange } from '../model/change';

const PICTURE = [200, 100, 50];

test('channels run on past 512, even in the middle of a pixel', () => {
  const { levels } = startEngine({ fixtures: [{ startAddress: 508, pixelCols: 2 }] }, PICTURE);
  expect(levels().slice(506)).toEqual([0, 200, 100, 50, 200, 100]);
  expect(levels(2, 2)).toEqual([50, 0]);
});

test('whole pixels start a split cell in the next universe, and leave the gap to others', () => {
  const fixtures = [
    { profileId: 'bundled:generic/dimmer', startAddress: 512 },
    { startAddress: 508, pixelCols: 2, wholePixels: true },
  ];
  const { levels } = startEngine({ fixtures }, PICTURE);
  expect(levels().slice(507)).toEqual([200, 100, 50, 0, 118]);
  expect(levels(4, 2)).toEqual([200, 100, 50, 0]);
});

test.each([
  [{}, [1, 2, 3, 4, 5, 6]],
  [{ snake: true }, [1, 2, 3, 6, 5, 4]],
  [{ direction: 'columns' }, [1, 4, 2, 5, 3, 6]],
  [{ start: 'bottomRight', direction: 'columns', snake: true }, [6, 3, 2, 5, 4, 1]],
])('cells are sent along the wiring %j', (wiring, levels) => {
  const lamp = lampOf(['red'], { pixelCols: 3, pixelRows: 2, wiring }, { pixelChannels: [0] });
  expect(
    levelsFor(
      lamp,
      paintFrame(3, 2, (x, y) => [1 + x + 3 * y, 0, 0]),
    ).slice(0, 6),
  ).toEqual(levels);
});

test('of two overlapping fixtures the later wins, also after an edit of the earlier', () => {
  const fixtures = [{ profileId: 'bundled:generic/rgb' }, { startAddress: 2 }];
  const run = startEngine({ ...lampOf([{ type: 'fan', defaultValue: 9 }, 'red']), fixtures }, PICTURE);
  expect(run.levels(3)).toEqual([200, 9, 200]);
  run.change({ fixtures: [{ id: 'f0', dimmer: 0.5 }] });
  expect(run.levels(3)).toEqual([100, 9, 200]);
  run.change({ order: ['f1', 'f0'] });
  expect(run.levels(3)).toEqual([100, 50, 25]);
});

test('a colour reaches the very next frame', () => {
  const run = startEngine({}, PICTURE);
  run.tick();
  run.change({ fixtures: [{ id: 'f0', colour: { use: 'fixed', value: { model: 'rgb', r: 1, g: 2, b: 3 } } }] });
  run.tick();
  expect([...run.transport.last(1).subarray(0, 3)]).toEqual([1, 2, 3]);
});

test('a new grid, tier or output setting never sends a black frame', () => {
  const run = startEngine({}, PICTURE);
  run.tick();
  run.change({ fixtures: [{ id: 'f0', pixelCols: 2 }] });
  run.tick(2);
  run.change({ fixtures: [{ id: 'f0', pixelCols: 3 }], output: { ...run.project.output, priority: 5 } });
  run.tick(2);
  run.change({ fixtures: [{ id: 'f0', pixelCols: 4 }] });
  run.command({ type: 'tier', tier: 'player' });
  run.tick(2);
  expect(run.transport.frames.map(({ levels }) => levels[0])).toEqual(Array(7).fill(200));
});

test('after any edits, the levels are those of the same project freshly opened', () => {
  const address = fc.record(
    {
      startUniverse: fc.integer({ min: 1, max: 2 }),
      startAddress: fc.constantFrom(1, 5, 20, 490, 505, 511),
      wholePixels: fc.boolean(),
      send: fc.boolean(),
      channelValues: fc.record({ 5: fc.nat(255) }),
      wiring: fc.record({
        start: fc.constantFrom('topLeft', 'bottomRight'),
        direction: fc.constantFrom('rows', 'columns'),
        snake: fc.boolean(),
      }),
    },
    { requiredKeys: [] },
  );
  const moved = anyPlace.map(({ rect, rotation }) => ({ rect, rotation }));
  const aimed = anyGrade.map(({ pan = 0, tilt = 0 }) => ({ pan, tilt }));
  const regraded = fc.oneof(anyGrade, aimed, fc.constant({}));
  const edit = fc.tuple(fc.nat(2), fc.oneof(anyPlace, moved, anyShading, address), regraded, fc.nat(2));
  const edits = fc.array(edit, { maxLength: 8 });
  const lamp = lampOf(['dimmer', 'red', 'green', 'blue', 'white', 'fan'], {}, { pixelChannels: [1, 2, 3] });
  const framesOf = ({ tick, transport }) => {
    tick(5);
    transport.frames.length = 0;
    tick();
    return transport.frames.map(({ universe, levels }) => `${universe}: ${levels}`);
  };

  fc.assert(
    fc.property(anyFrame, edits, (frame, steps) => {
      const run = startEngine({ ...lamp, fixtures: [{}, { startAddress: 7 }, { startAddress: 500 }] }, frame);
      let { project } = run;
      for (const [at, fields, grade, ticks] of steps) {
        const details = { ...project.project, grade: { ...project.project.grade, ...grade } };
        const change = { fixtures: [{ id: `f${at}`, ...fields }], ...('pan' in grade && { project: details }) };
        project = applyChange(project, change);
        run.tick(ticks);
        run.change(change);
      }
      expect(framesOf(run)).toEqual(framesOf(startEngine(project, frame)));
    }),
    { numRuns: 300 },
  );
});
