import { tmpdir } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { onTestFinished } from 'vitest';

import { shrink } from '../../host/shrink';
import { createNodeMedia } from '../../modules/video/node';
import type { DecoderAddress } from '../../modules/video/node/decoderMessages';
import { openFrames } from '../../modules/video/node/openFrames';
import { neutralGrade } from '../../src/colour/colour';
import { gradeFrame } from '../../src/components/picture/gradeFrame';
import { gradeTablesOf } from '../../src/components/picture/gradeTables';
import type { Frame } from '../../src/engine/frameSource';
import type { SourceHealth } from '../../src/engine/playback/footage';
import { playerOf } from '../../src/engine/playback/player';
import type { Playback } from '../../src/engine/playback/playhead';
import type { PixelFrame } from '../../src/sampling/frame';
import { imageHeader, readImage } from '../../src/services/previewWire';
import type { Decoder, MediaInput } from '../../src/show/media/service';
import { aspectOf } from '../../src/show/media/sizes';
import { BUILT_LAUNCHER } from './cli';
import { frameNumber } from './clips';
import { makeProject, type Draft } from './engine';
import { onThisThread } from './onThisThread';

const WAIT_MS = 3;
const UNGRADED = gradeTablesOf(neutralGrade());

export const pixelAt = ({ width, pixels }: Frame, x: number, y: number): number[] => [
  ...pixels.subarray((y * width + x) * 4, (y * width + x) * 4 + 3),
];

/** A decoder's frame as a page paints it, with no grade. */
export function frameOf(frame: PixelFrame, factor = 1): Frame {
  const small = shrink(frame, factor);
  const message = Buffer.concat([new Uint8Array(imageHeader(small, 1).buffer), small.pixels]);
  const { image } = readImage(new Uint8Array(message).buffer);
  const painted = new Int32Array(image.width * image.height);
  gradeFrame(image, UNGRADED, painted);
  return { width: image.width, height: image.height, pixels: new Uint8Array(painted.buffer), serial: 0 };
}

/** The largest difference between two lists of values. */
export const distance = (a: ArrayLike<number>, b: ArrayLike<number>): number =>
  Array.from(b).reduce((most, value, at) => Math.max(most, Math.abs(value - a[at])), 0);

/** `count` frame numbers in a row, on a loop of `lap` frames. */
export const counting = (from: number, count: number, lap: number): number[] =>
  Array.from({ length: count }, (_, at) => (from + at) % lap);

/** Plays a decoder as the engine would, on a clock that the test moves. Resolves on its first frame. */
export async function playFrames({ media, size, seconds }: Decoder<DecoderAddress>, draft: Draft = {}) {
  const { fixtures, project } = makeProject(draft);
  const scene = { fixtures, grade: project.grade, isAttended: false, hasConsole: false };
  const player = playerOf(openFrames(media), { aspect: aspectOf(size), seconds });
  const { playhead, footage } = player;
  const health: SourceHealth[] = [];
  let playback: Playback = 'play';
  let time = 0;
  onTestFinished(() => footage.close());

  /** Red, green and blue for each cell, from 0 to 255. */
  function meansAfter(milliseconds: number): number[] {
    playhead.advance((time += milliseconds), playback);
    player.supply(scene);
    player.collect();
    if (footage.health() !== (health.at(-1) ?? 'ready')) health.push(footage.health());
    return Array.from(footage.means?.values ?? [], (value) => value / 257);
  }

  /** The same, once the playhead's frame has been sampled. */
  async function settled(): Promise<number[]> {
    while (!(meansAfter(0) && player.isReady())) await sleep(1);
    return meansAfter(0);
  }

  /** The numbers of a numbered clip's next frames. The clock jumps from frame to frame, or waits in real time. */
  async function nextNumbers(count: number): Promise<number[]> {
    const numbers: number[] = [];
    while (numbers.length < count) {
      const { start, end = 0 } = footage.frameAt(playhead.position) ?? {};
      meansAfter(Math.max(WAIT_MS, end - playhead.position));
      if (start === undefined || footage.frameAt(playhead.position)?.start === start) await sleep(WAIT_MS);
      else numbers.push(frameNumber(await settled()));
    }
    return numbers;
  }

  await settled();
  const setPlayback = (next: Playback) => void (playback = next);
  return { playhead, footage, scene, health, meansAfter, settled, nextNumbers, setPlayback };
}

/** Opens a clip or camera for one test, and plays it onto a rig: by default, one cell over the whole picture. */
export async function openMedia(from: string | MediaInput, draft?: Draft) {
  const service = createNodeMedia({ optimizedFolder: tmpdir(), clipsFolder: tmpdir() }, onThisThread, BUILT_LAUNCHER);
  const decoder = await service.open(typeof from === 'string' ? { kind: 'video', uri: from } : from);
  onTestFinished(() => decoder.close());
  service.present({ preview: decoder, display: decoder });
  return { service, decoder, ...(await playFrames(decoder, draft)) };
}
