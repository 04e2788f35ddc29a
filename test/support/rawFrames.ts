// Reads a clip as the lamps get it, with no playhead in between.
import { readClip } from '../../modules/video/node/clipFile';
import { rawFrames } from '../../modules/video/node/filters';
import { optimizeClip } from '../../modules/video/node/optimize';
import { gradeSchema } from '../../src/model/schema/colour';
import { frameBytes, type PixelFrame } from '../../src/sampling/frame';
import { gridsOf } from '../../src/sampling/grids';
import { Sampler } from '../../src/sampling/sampler';
import { ffmpeg } from './clips';

export async function allFrames(path: string): Promise<PixelFrame[]> {
  const clip = await readClip(path);
  const { format, filters, options } = rawFrames(clip);
  const bytes = await ffmpeg([...clip.input, '-map', '0:V:0', '-vf', filters, ...options, 'pipe:1']);
  const size = frameBytes(format);
  if (bytes.length % size !== 0) throw new Error(`${bytes.length} bytes are not whole frames of ${size}.`);
  return Array.from({ length: bytes.length / size }, (_, at) => ({
    ...format,
    pixels: new Uint8Array(bytes.subarray(at * size, (at + 1) * size)),
  }));
}

export const firstFrame = async (path: string): Promise<PixelFrame> => (await allFrames(path))[0];

/** Red, green and blue from 0 to 255, unrounded, for each cell of a grid. */
export function meansOf(frame: PixelFrame, pixelCols: number, pixelRows: number, rect = { x: 0, y: 0, w: 1, h: 1 }) {
  const means = new Float64Array(3 * pixelCols * pixelRows);
  new Sampler().sample(frame, gridsOf([{ rect, rotation: 0, pixelCols, pixelRows }], 1), gradeSchema.parse({}), means);
  return Array.from(means, (mean) => 255 * mean);
}

export function colourAt(frame: PixelFrame, x: number, y: number): number[] {
  const [w, h] = [1 / frame.width, 1 / frame.height];
  return meansOf(frame, 1, 1, { x: x * w, y: y * h, w, h }).map(Math.round);
}

/** Pre-optimizes a clip, and returns the copy's path. */
export async function optimized(clip: string): Promise<string> {
  await optimizeClip(clip, `${clip}.copy.mov`, () => {}, new AbortController().signal);
  return `${clip}.copy.mov`;
}
