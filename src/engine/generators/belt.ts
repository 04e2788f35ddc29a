import { DEFAULT_ASPECT, MAX_CELLS } from '../../model/limits';
import { GRID_LENGTH } from '../../sampling/grids';
import { rowsOf, type FoldedFrame } from './folded';
import type { GeneratedFrame } from './generator';

/** A segment's shades, which are enough for every code value between any two colours. */
const SHADES = 256;

/** Two steps for each cell of the longest strip, from one side of the picture to the other. */
const MOST_STEPS = 2 * MAX_CELLS;
/** A slanting belt needs a pixel for each pair of steps. This many give each such cell a step at 45°, the worst angle. */
const MOST_PIXELS = MAX_CELLS ** 2 / DEFAULT_ASPECT / 2;
/** Pixels take time to sample, so the lamps' picture has more than this only for a rig whose cells need them. */
const USUAL_PIXELS = 2 ** 17;

/** How many of the rig's narrowest cells would span the picture's width. */
function cellsPerWidth(grids: Float64Array): number {
  let most = 1;
  for (let at = 0; at < grids.length; at += GRID_LENGTH) {
    if (grids[at] > 1) most = Math.max(most, 1 / Math.hypot(grids[at + 4], grids[at + 5] / DEFAULT_ASPECT));
    if (grids[at + 1] > 1) most = Math.max(most, 1 / Math.hypot(grids[at + 6], grids[at + 7] / DEFAULT_ASPECT));
  }
  return most;
}

/**
 * A picture whose pixels are shaped so that a step right and a step down go equally far along a direction. Each row is
 * then the row above moved by one pixel, so one line holds them all. Lengths are in picture widths.
 */
function createLine(degrees: number, stepsPerWidth: number) {
  const across = Math.cos((degrees * Math.PI) / 180);
  const down = Math.sin((degrees * Math.PI) / 180) / DEFAULT_ASPECT;
  const within = (pixels: number) => Math.sqrt(pixels / Math.abs(across * down));
  const finest = Math.min(MOST_STEPS / (Math.abs(across) + Math.abs(down)), within(MOST_PIXELS));
  const perWidth = Math.min(finest, Math.max(stepsPerWidth, within(USUAL_PIXELS)));
  const [width, height] = [across, down].map((side) => Math.max(1, Math.round(Math.abs(side) * perWidth)));
  const colours = new Int32Array(width + height - 1);
  const slant = width > 1 && across * down < 0 ? -1 : 1;
  const folded: FoldedFrame = { width, height, pixels: new Uint8Array(colours.buffer), serial: 0, slant };
  const step = Math.sign(width > 1 ? across : down) / perWidth;
  return { colours, folded, step, start: (across + down - step * (colours.length - 1)) / 2 };
}

/** An endless band of equal segments that travels across the picture. */
export function createBelt() {
  const frame: GeneratedFrame = { width: 0, height: 0, pixels: new Uint8Array(0), serial: 0 };
  let direction = 0;
  let stepsPerWidth = 0;
  let shown: ReturnType<typeof createLine>;
  let sampled: typeof shown;
  let rows: Uint8Array[];
  let shades = new Int32Array(0);
  let segmentLength = 1;
  let blendFrom = 0;
  let blendTo = 1;

  function resize(): void {
    shown = createLine(direction, Infinity);
    sampled = createLine(direction, stepsPerWidth);
    if (sampled.step === shown.step) sampled = shown;
    const { width, height, pixels } = sampled.folded;
    const isOneLine = width === 1 || height === 1;
    rows = isOneLine ? [] : rowsOf(sampled.folded);
    Object.assign(frame, { width, height, folded: shown.folded });
    frame.pixels = isOneLine ? pixels : new Uint8Array(4 * width * height);
  }
  resize();

  function paintLine({ colours, start, step }: typeof shown, turns: number): void {
    // Hermes reads a local variable faster than a captured one.
    const table = shades;
    const from = blendFrom;
    const segments = table.length / SHADES;
    const steepness = 255 / (blendTo - from);
    const stride = step / segmentLength;
    let place = (start / segmentLength - (turns % 1) * segments) % segments;
    for (let at = 0, end = colours.length; at < end; at++, place += stride) {
      if (place < 0) place += segments;
      if (place >= segments) place -= segments;
      const segment = place | 0;
      const shade = (place - segment - from) * steepness + 0.5;
      colours[at] = table[(segment << 8) | (shade < 1 ? 0 : shade < 255 ? shade : 255)];
    }
  }

  return {
    /** The parts of a Painter that every belt has. */
    canvas: {
      frame,
      resolve(grids: Float64Array): void {
        // Powers of two, so that the picture stays as it is while a fixture is resized.
        const needed = 2 ** Math.ceil(Math.log2(2 * cellsPerWidth(grids)));
        if (needed === stepsPerWidth) return;
        stepsPerWidth = needed;
        resize();
      },
    },
    /** `length` is a segment's, in picture widths. `degrees` runs clockwise from left-to-right. */
    lay(length: number, degrees: number): void {
      segmentLength = length;
      if (degrees === direction) return;
      direction = degrees;
      resize();
    },
    /** `fill` gives each segment its shades. They pass between the shares `from` and `to` of it, and hold beyond. */
    colour(segments: number, fill: (shades: Int32Array, segment: number) => void, from = 0, to = 1): void {
      shades = new Int32Array(segments * SHADES);
      for (let at = 0; at < segments; at++) fill(shades.subarray(at * SHADES, (at + 1) * SHADES), at);
      blendFrom = from;
      blendTo = to;
    },
    /** `turns` is how far the belt has run. */
    paint(turns: number): void {
      paintLine(shown, turns);
      if (sampled !== shown) paintLine(sampled, turns);
      for (let row = 0; row < rows.length; row++) frame.pixels.set(rows[row], 4 * row * frame.width);
    },
  };
}
