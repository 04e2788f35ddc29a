// All that a platform does for a clip or camera. It decides nothing: when to read, seek, loop, rest and start again is
// the playhead's business. The engine's thread makes every call, so none may block, and results are polled.
import type { Grade } from '../../colour/colour';

/** A mean at full. */
export const FULL_MEAN = 65535;

/** The engine never waits for more samples than this from one decoder. */
export const MOST_SAMPLES = 6;

/**
 * One pass over a clip, or one connection to a camera. It decodes ahead until it holds `capacity` frames at their own
 * size. Then a clip's waits for `release`, and a camera's drops what arrives. Frames are numbered from 0, in the order
 * in which they are shown.
 */
export interface FrameReader {
  /** At least 4. A loop that fits in one reader is decoded only once. */
  readonly capacity: number;
  /** `ended` is the clip's true end, with every frame counted. A reader keeps its frames in any state, until closed. */
  state(): 'reading' | 'ended' | 'failed';
  /** How many frames it has delivered, released ones included. */
  count(): number;
  /**
   * When a held frame starts, in milliseconds after the clip's first frame, the same from every reader. Once the reader
   * has ended, `timeOf(count())` is when the last frame is over. A camera is never asked.
   */
  timeOf(frame: number): number;
  /** Queues the pixel loop over a held frame, with the latest `aim`. The job outlasts `release` and `close`. */
  sample(frame: number): void;
  /** Puts a held frame on the preview and the external display, where it stays until the next one. */
  show(frame: number): void;
  /** Lets go of every frame before this one. */
  release(frame: number): void;
  close(): void;
}

/** The engine's side of a decoder. */
export interface DecoderPort {
  /** A camera has no timeline: its newest frame is the one that is due. */
  readonly isCamera: boolean;
  /** Whether a new reader reaches any frame sooner than an open one decodes a few, as when all are key frames. */
  readonly seeksQuickly?: boolean;
  /** Whether the preview or the external display wants its frames. While neither does, a loop plays from memory. */
  isWatched(): boolean;
  /**
   * Starts a reader whose first frame is the one that is on at `from` milliseconds, or any earlier one. Past the clip's
   * end, that is its last. A clip has up to three readers at once (playing, waiting at In, and replacing a failed one),
   * and a camera two, of which the older has failed or stalled.
   */
  read(from: number): FrameReader;
  /** What later samples read. `grids` comes from `gridsOf`. Neither argument is changed afterwards. */
  aim(grids: Float64Array, grade: Grade): void;
  /**
   * The answer to the oldest `sample` that has had none, or null while it is not ready: red, green and blue for each
   * cell, from 0 to FULL_MEAN, valid until the next call. A job that was lost is answered with an empty array. So may
   * one be that a job with a later `aim` is waiting behind.
   */
  nextMeans(): Uint16Array | null;
  /** The engine has closed its readers and is done. The show closes the decoder itself, before or after this. */
  close(): void;
}
