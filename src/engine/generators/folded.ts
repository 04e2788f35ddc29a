import type { Frame } from '../frameSource';

/** A generator's frame as it leaves the engine. */
export interface FoldedFrame extends Frame {
  /**
   * With it, `pixels` is one line of `width + height - 1`, and each row starts this far along it from the row above.
   * So a picture of megabytes crosses between threads as kilobytes.
   */
  slant?: 1 | -1;
}

/** Each row of a folded frame, as a view of its line. */
export function rowsOf({ width, height, pixels, slant }: FoldedFrame): Uint8Array[] {
  const rows = Array.from({ length: height }, (_, row) => pixels.subarray(4 * row, 4 * (row + width)));
  return slant === 1 ? rows : rows.reverse();
}

/** Keeps the middle pixel of each square of `factor` by `factor`. */
function thin(frame: FoldedFrame, factor: number): FoldedFrame {
  const [width, height] = [frame.width, frame.height].map((side) => Math.max(1, Math.floor(side / factor)));
  const line = new Int32Array(new Uint8Array(frame.pixels).buffer);
  const kept = new Int32Array(width + height - 1);
  const first = (line.length - 1 - (kept.length - 1) * factor) >> 1;
  for (let at = 0; at < kept.length; at++) kept[at] = line[first + at * factor];
  return { ...frame, width, height, pixels: new Uint8Array(kept.buffer) };
}

/** A frame to show, whose width and height add up to about `mostSteps` or less. */
export function unfold(frame: FoldedFrame, mostSteps: number): Frame {
  if (!frame.slant) return frame;
  const thinned = thin(frame, Math.ceil(frame.pixels.length / 4 / mostSteps));
  const { width, height, serial } = thinned;
  const pixels = new Uint8Array(4 * width * height);
  rowsOf(thinned).forEach((row, at) => pixels.set(row, at * row.length));
  return { width, height, pixels, serial };
}
