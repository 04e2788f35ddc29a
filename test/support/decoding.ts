import { tmpdir } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { onTestFinished } from 'vitest';

import { createNodeMedia } from '../../modules/video/node';
import { openFrames } from '../../modules/video/node/openFrames';
import type { SharedFrames } from '../../modules/video/node/sharedFrames';
import type { Frame } from '../../src/engine/frameSource';
import type { Image } from '../../src/services/previewWire';
import type { DecoderHealth, MediaInput } from '../../src/show/media/service';
import { ffmpeg, frameNumber } from './clips';

export const pixelAt = ({ width, pixels }: Frame, x: number, y: number): number[] => [
  ...pixels.subarray((y * width + x) * 4, (y * width + x) * 4 + 3),
];

/** An image as RGBA, whatever its encoding. */
export async function frameOf({ encoding, width, height, bytes }: Image): Promise<Frame> {
  const isJpeg = encoding === 'jpeg';
  const input = [...(isJpeg ? [] : ['-f', 'rawvideo', '-s', `${width}x${height}`]), '-i', 'pipe:0'];
  const read = `in_range=pc:in_color_matrix=${isJpeg ? 'bt601' : 'bt709'}`;
  const output = ['-vf', `scale=flags=accurate_rnd+full_chroma_int:${read},format=rgba`, '-f', 'rawvideo', 'pipe:1'];
  const pixels = encoding === 'rgba' ? bytes : await ffmpeg([...input, ...output], bytes);
  return { width, height, pixels, serial: 0 };
}

/** The RGB of an image's first pixel. */
export const cornerOf = async (image: Image): Promise<number[]> => pixelAt(await frameOf(image), 0, 0);

/** The largest difference between two lists of values. */
export const distance = (a: ArrayLike<number>, b: ArrayLike<number>): number =>
  Array.from(b).reduce((most, value, at) => Math.max(most, Math.abs(value - a[at])), 0);

/** `count` frame numbers in a row, on a loop of `lap` frames. */
export const counting = (from: number, count: number, lap: number): number[] =>
  Array.from({ length: count }, (_, at) => (from + at) % lap);

/** Plays a decoder's frames as the engine would, on a clock that the test moves. */
export function playFrames(media: SharedFrames) {
  const source = openFrames(media);
  source.setPlayback('play', true);
  let time = 0;
  const frameAfter = (milliseconds: number) => source.frameAt((time += milliseconds));

  /** The numbers of a numbered clip's next frames. The clock's steps are shorter than any frame, so it skips none. */
  async function nextNumbers(count: number): Promise<number[]> {
    const numbers: number[] = [];
    for (let seen = frameAfter(0).serial, idle = 0; numbers.length < count; idle++) {
      const { serial, pixels } = frameAfter(4);
      if (serial !== seen) {
        numbers.push(frameNumber(pixels));
        [seen, idle] = [serial, 0];
      }
      if (idle > 50) await sleep(5);
    }
    return numbers;
  }

  return { source, frameAfter, nextNumbers };
}

/** Opens a clip or camera for one test, and plays it. */
export async function openMedia(from: string | MediaInput) {
  const service = createNodeMedia({ optimizedFolder: tmpdir(), clipsFolder: tmpdir() });
  const health: DecoderHealth[] = [];
  const input: MediaInput = typeof from === 'string' ? { kind: 'video', uri: from } : from;
  const decoder = await service.open(input, (now) => health.push(now));
  onTestFinished(() => decoder.close());
  decoder.present();
  return { service, decoder, health, ...playFrames(decoder.media) };
}
