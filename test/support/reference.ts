// From picture to colours, the plain slow way. It shares no arithmetic with the engine.
import type { Grade } from '../../src/colour/colour';
import type { PixelFrame } from '../../src/sampling/frame';
import type { Placement } from '../../src/sampling/grids';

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

const MATRICES = { rec601: [0.299, 0.587, 0.114], rec709: [0.2126, 0.7152, 0.0722], rec2020: [0.2627, 0.678, 0.0593] };

/** A pixel's red, green and blue, from 0 to 255 and not rounded. */
function colourAt({ width, height, pixels, planar }: PixelFrame, x: number, y: number): number[] {
  if (!planar) return [0, 1, 2].map((colour) => pixels[4 * (y * width + x) + colour]);
  const { layout, bits } = planar;
  const [across, down] = { yuv420: [2, 2], yuv422: [2, 1], yuv444: [1, 1], gbr: [1, 1] }[layout];
  const [wide, high] = [Math.ceil(width / across), Math.ceil(height / down)];
  const inSecond = width * height + Math.floor(y / down) * wide + Math.floor(x / across);
  const [first, second, third] = [y * width + x, inSecond, inSecond + wide * high].map((at) =>
    bits > 8 ? pixels[2 * at] + 256 * pixels[2 * at + 1] : pixels[at],
  );
  const largest = 2 ** bits - 1;
  if (planar.layout === 'gbr') return [third, first, second].map((sample) => (255 * sample) / largest);

  const byte = 2 ** (bits - 8);
  const bright = planar.fullRange ? first / largest : (first / byte - 16) / 219;
  const [cb, cr] = [second, third].map((sample) => (sample - 128 * byte) / (planar.fullRange ? largest : 224 * byte));
  const [kr, kg, kb] = MATRICES[planar.matrix];
  const [r, b] = [bright + 2 * (1 - kr) * cr, bright + 2 * (1 - kb) * cb];
  return [r, (bright - kr * r - kb * b) / kg, b].map((value) => 255 * within(value));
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
function strips(size: number, roughShift: number, pixelAt: (place: number) => number) {
  const shift = Number(roughShift.toFixed(10));
  const inner = Array.from({ length: size }, (_, at) => at + shift - Math.floor(shift));
  const edges = [0, ...inner.filter((edge) => edge > 0), size];
  return edges.slice(1).map((end, at) => ({
    start: at === 0 ? -1e6 : edges[at],
    end: end === size ? 1e6 : end,
    pixel: pixelAt(Math.floor((edges[at] + end) / 2 - shift)),
  }));
}

/** The strips that a polygon reaches along an axis. */
function reached(all: ReturnType<typeof strips>, polygon: Point[], axis: 0 | 1) {
  const places = polygon.map((point) => point[axis]);
  const [least, most] = [Math.min(...places), Math.max(...places)];
  return all.filter(({ start, end }) => end > least && start < most);
}

/** Each cell's mean, 0–1, in reading order: its outline is cut against each pixel in turn. */
export function cellMeans(frame: PixelFrame, aspect: number, grade: Grade, fixture: Placement): number[][] {
  const { width, height } = frame;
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
    for (const y of reached(rows, outline, 1)) {
      const band = cut(cut(outline, 1, y.start, 1), 1, y.end, -1);
      for (const x of reached(columns, band, 0)) {
        const share = areaOf(cut(cut(band, 0, x.start, 1), 0, x.end, -1)) / areaOf(outline);
        graded(colourAt(frame, x.pixel, y.pixel), grade).forEach((value, colour) => (mean[colour] += share * value));
      }
    }
    return mean;
  });
}
