import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { anyFrame, anyGrade, anyPlace } from '../../test/support/arbitraries';
import { lampOf, levelsFor, paintFrame, startEngine } from '../../test/support/engine';
import { cellMeans } from '../../test/support/reference';
import { standInCamera } from '../../test/support/standInDecoders';

const greys = (...rows: number[][]) => paintFrame(rows[0].length, rows.length, (x, y) => Array(3).fill(rows[y][x]));

function dimmers(picture, fixture, grade = {}) {
  const cells = (fixture.pixelCols ?? 1) * (fixture.pixelRows ?? 1);
  const draft = { ...lampOf(['dimmer'], fixture, { pixelChannels: [0] }), project: { grade } };
  return levelsFor(draft, picture).slice(0, cells);
}

describe('the grade', () => {
  test.each([
    ['exposure doubles linear light and clips', { exposure: 1 }, [255, 138, 71]],
    ['lift', { lift: [0.5, -0.5, -1] }, [228, 23, 0]],
    ['gain clips', { gain: [2, 0.5, 1] }, [255, 50, 50]],
    ['gamma', { gamma: [2, 0.5, 1] }, [226, 39, 50]],
    ['no saturation leaves the luminance', { saturation: 0 }, [118, 118, 118]],
    ['saturation clips', { saturation: 2 }, [255, 82, 0]],
  ])('%s', (_, grade, levels) => {
    expect(levelsFor({ project: { grade } }, [200, 100, 50]).slice(0, 3)).toEqual(levels);
  });

  test('acts on each pixel before the mean', () => {
    expect(dimmers(greys([0, 200]), {}, { gain: [2, 2, 2] })).toEqual([128]);
  });

  test('pan slides the picture right and wraps', () => {
    const picture = greys([10, 20, 30, 40]);
    expect(dimmers(picture, { pixelCols: 4 }, { pan: 90 })).toEqual([40, 10, 20, 30]);
    expect(dimmers(picture, { pixelCols: 4 }, { pan: -45 })).toEqual([15, 25, 35, 25]);
  });

  test('tilt slides it up, and the edge row fills the gap', () => {
    const picture = greys([10], [20], [30], [40]);
    expect(dimmers(picture, { pixelRows: 4 }, { tilt: 45 })).toEqual([20, 30, 40, 40]);
    expect(dimmers(picture, { pixelRows: 4 }, { tilt: -90 })).toEqual([10, 10, 10, 20]);
  });
});

describe('the mean', () => {
  test('weights part-covered pixels by area', () => {
    expect(dimmers(greys([0, 200]), { rect: { x: 0.125, w: 0.5 } })).toEqual([50]);
  });

  test('counts the nearest edge pixel beyond the picture', () => {
    expect(dimmers(greys([0, 200]), { rect: { x: 0.25, y: 0.5, w: 1, h: 1 } })).toEqual([150]);
  });

  test.each([
    [90, [20, 40, 10, 30]],
    [180, [40, 30, 20, 10]],
    [-90, [30, 10, 40, 20]],
    [89.999, [20, 40, 10, 30]],
  ])('turns clockwise by %d degrees', (rotation, levels) => {
    expect(dimmers(greys([10, 20], [30, 40]), { pixelCols: 2, pixelRows: 2, rotation })).toEqual(levels);
  });

  test('is pixel-exact for a 64 by 40 clip on a 64 by 40 grid', () => {
    const picture = paintFrame(64, 40, (x, y) => [(x * 37 + y) % 256, (y * 91 + x) % 256, (x * y) % 256]);
    const run = startEngine({ fixtures: [{ pixelCols: 64, pixelRows: 40 }] }, picture);
    const sent = Array.from({ length: 15 }, (_, at) => run.levels(512, at + 1)).flat();
    expect(sent).toEqual([...picture.pixels].filter((_, at) => at % 4 < 3));
  });

  test.each([0, 30])('of a fixture with no size, at %d degrees, is the pixel under it', (rotation) => {
    const picture = paintFrame(256, 144, (x) => (x < 240 ? [255, 255, 255] : [255, 77, 0]));
    for (const [pixelCols, pixelRows] of [
      [1, 1],
      [64, 40],
      [2560, 1],
    ]) {
      const fixtures = [{ rect: { x: 0.99, y: 0.99, w: 0, h: 0 }, rotation, pixelCols, pixelRows }];
      const count = Math.min(pixelCols * pixelRows, 170);
      expect(levelsFor({ fixtures }, picture).slice(0, 3 * count)).toEqual(Array(count).fill([255, 77, 0]).flat());
    }
  });

  test.each([0, 30])('of tiny cells at %d degrees stays within a 16-bit channel', (rotation) => {
    const fixture = { rect: { x: 0.99, y: 0.99, w: 0, h: 0 }, rotation, pixelCols: 64, pixelRows: 40 };
    const lamp = lampOf(['red', { type: 'red', fineOf: 0 }], fixture, { pixelChannels: [0, 1] });
    const levels = levelsFor(
      lamp,
      paintFrame(256, 144, () => [255, 255, 255]),
    );
    expect(levels).toEqual(Array(512).fill(255));
  });

  test('matches a plain calculation to 16 bits, for any picture, grade and place', () => {
    const channels = ['red', 'green', 'blue'].flatMap((type, at) => [type, { type, fineOf: 2 * at }]);
    fc.assert(
      fc.property(anyFrame, anyGrade, anyPlace, fc.constantFrom(16 / 9, 1, 0.5), (frame, grade, place, aspect) => {
        const draft = { ...lampOf(channels, place, { pixelChannels: [0, 1, 2, 3, 4, 5] }), project: { grade } };
        const { project, command, levels } = startEngine(draft, null);
        command({ type: 'media', sourceId: 's0', media: standInCamera(() => frame), aspect });
        const sent = levels();
        cellMeans(frame, aspect, project.project.grade, project.fixtures[0])
          .flat()
          .forEach((mean, at) =>
            expect(Math.abs(256 * sent[2 * at] + sent[2 * at + 1] - 65535 * mean)).toBeLessThan(0.52),
          );
      }),
      { numRuns: 500 },
    );
  });

  test('stays within a code value where hundreds of large rotated fixtures take longer steps', () => {
    const picture = paintFrame(256, 144, (x, y) => [x, y > 50 ? 255 : 0, Math.hypot(x - 60, y - 90) < 45 ? 255 : 0]);
    const fixtures = Array.from({ length: 170 }, (_, at) => ({ startAddress: 1 + 3 * at, rotation: at + 0.5 }));
    const { project, levels } = startEngine({ fixtures, project: { grade: { pan: 33, tilt: 7 } } }, picture);
    const sent = levels();
    for (const at of [0, 17, 44, 89, 130]) {
      const [mean] = cellMeans(picture, 16 / 9, project.project.grade, project.fixtures[at]);
      mean.forEach((value, colour) => expect(Math.abs(sent[3 * at + colour] - 255 * value)).toBeLessThan(1));
    }
  });
});
