// From picture to colours, the plain slow way. It shares no arithmetic with the engine.
import type { Grade } from '../../src/colour/colour';
import type { Frame } from '../../src/engine/frameSource';
import type { Fixture } from '../../src/model/types';

type Point = [x: number, y: number];

const within = (value: number, min = 0, max = 1) => Math.min(Math.max(value, min), max);
export const decode = (code: number) => (code <= 0.04045 ? code / 12.92 : ((code + 0.055) / 1.055) ** 2.4);
export const encode = (light: number) => (light <= 0.0031308 ? 12.92 * light : 1.055 * light ** (1 / 2.4) - 0.055);
export const luma = ([r, g, b]: number[]) => 0.2126 * r + 0.7152 * g + 0.0722 * b;

export function graded(bytes: number[], { exposure, lift, gamma, gain, saturation }: Grade): number[] {
  const toned = bytes
    .map((byte) => encode(within(decode(byte / 255) * 2 ** exposure)))
    .map((value, at) => within(gain[at] * (value + lift[at] * (1 - value))) ** (1 / gamma[at]));
  return toned.map((value) => within(luma(toned) + saturation * (value - luma(toned))));
}

/** The part of a polygon on one side of a line across an axis. */
function cut(polygon: Point[], axis: 0 | 1, line: number, side: 1 | -1): Point[] {
  return polygon.flatMap((from, at): Point[] => {
    const to = polygon[(at + 1) % polygon.length];
    const [fromIn, toIn] = [from, to].map((point) => (point[axis] - line) * side >= 0);
    const share = (line - from[axis]) / (to[axis] - from[axis]);
    const crossing: Point = [from[0] + share * (to[0] - from[0]), from[1] + share * (to[1] - from[1])];
    return [...(fromIn ? [from] : []), ...(fromIn === toIn ? [] : [crossing])];
  });
}

const areaOf = (polygon: Point[]) =>
  polygon.reduce((sum, [x, y], at) => {
    const [nextX, nextY] = polygon[(at + 1) % polygon.length];
    return sum + (x * nextY - nextX * y) / 2;
  }, 0);

/** One axis of the Stage in strips that each show one pixel. The outer two reach far beyond it. */
function strips(size: number, shift: number, pixelAt: (place: number) => number) {
  const inner = Array.from({ length: size }, (_, at) => at + shift - Math.floor(shift));
  const edges = [0, ...inner.filter((edge) => edge > 0), size];
  return edges.slice(1).map((end, at) => ({
    start: at === 0 ? -1e6 : edges[at],
    end: end === size ? 1e6 : end,
    pixel: pixelAt(Math.floor((edges[at] + end) / 2 - shift)),
  }));
}

/** Each cell's mean, 0–1, in reading order: its outline is cut against every pixel in turn. */
export function cellMeans(
  { width, height, pixels }: Frame,
  aspect: number,
  grade: Grade,
  fixture: Fixture,
): number[][] {
  const { rect, pixelCols, pixelRows } = fixture;
  const columns = strips(width, (grade.pan * width) / 360, (x) => (x + width) % width);
  const rows = strips(height, (-grade.tilt * height) / 180, (y) => within(y, 0, height - 1));
  const angle = (fixture.rotation * Math.PI) / 180;
  const corner = (col: number, row: number): Point => {
    const right = (col / pixelCols - 0.5) * rect.w * aspect;
    const down = (row / pixelRows - 0.5) * rect.h;
    return [
      (rect.x + rect.w / 2 + (right * Math.cos(angle) - down * Math.sin(angle)) / aspect) * width,
      (rect.y + rect.h / 2 + right * Math.sin(angle) + down * Math.cos(angle)) * height,
    ];
  };

  return Array.from({ length: pixelCols * pixelRows }, (_, cell) => {
    const [col, row] = [cell % pixelCols, Math.floor(cell / pixelCols)];
    const outline = [corner(col, row), corner(col + 1, row), corner(col + 1, row + 1), corner(col, row + 1)];
    const mean = [0, 0, 0];
    for (const y of rows) {
      const band = cut(cut(outline, 1, y.start, 1), 1, y.end, -1);
      for (const x of band.length > 0 ? columns : []) {
        const share = areaOf(cut(cut(band, 0, x.start, 1), 0, x.end, -1)) / areaOf(outline);
        const at = 4 * (y.pixel * width + x.pixel);
        if (share !== 0)
          graded([...pixels.subarray(at, at + 3)], grade).forEach((value, colour) => (mean[colour] += share * value));
      }
    }
    return mean;
  });
}
