export interface Frame {
  width: number;
  height: number;
  /** Rec.709 code values as RGBA, top row first, with no padding. Alpha is ignored. */
  pixels: Uint8Array;
  /** Differs from the previous frame's whenever the pixels may. */
  serial: number;
}

/** `hold` stays on the current frame, and `cue` on the first. */
export type Playback = 'play' | 'hold' | 'cue';

/** The engine's side of a clip, camera or generator. No call blocks; times are monotonic milliseconds. */
export interface FrameSource {
  /** The analysis frame for `time`, valid until the next call. A late decoder repeats its last frame. */
  frameAt(time: number): Frame;
  /** Playing a clip that has ended starts it again. */
  setPlayback(playback: Playback, loop: boolean): void;
  /** Whether a clip that does not loop is holding its last frame. */
  ended(): boolean;
}
