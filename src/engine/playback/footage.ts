import type { Aim } from './aim';
import type { Means } from './means';

/** Some containers round timestamps to whole milliseconds, so a time this close to a frame's start is in that frame. */
export const ROUNDING_MS = 0.501;

/** A position without the rounding errors of the steps that led to it, which differ from take to take. */
export const exactly = (position: number): number => Math.round(position * 1024) / 1024;

/** When a frame is on, in milliseconds. */
export interface Span {
  start: number;
  end: number;
}

export const isOn = ({ start, end }: Span, time: number): boolean =>
  start <= time + ROUNDING_MS && time + ROUNDING_MS < end;

/** The one frame of a source that has no timeline of frames. */
export const ENDLESS: Span = { start: 0, end: Infinity };

/** While `interrupted`, the last frame is held and the decoder is started again and again. */
export type SourceHealth = 'ready' | 'slow' | 'interrupted';

/** Where a playhead stands and is going. Times are the source's own milliseconds. */
export interface Course {
  readonly position: number;
  /** Where a lap starts and ends. */
  readonly first: number;
  readonly end: number;
  readonly loop: boolean;
  readonly speed: number;
  readonly isPlaying: boolean;
  readonly isCued: boolean;
  /** Whether it could not move as far as it should have, for want of a frame. */
  readonly isWaiting: boolean;
}

/** Who may change the aim at any moment. */
export interface Attendance {
  /** Someone may, from a screen or a console. No decoder rests meanwhile. */
  isAttended: boolean;
  /** A console may, even in the frame in which it cues. */
  hasConsole: boolean;
}

export const UNATTENDED: Readonly<Attendance> = { isAttended: false, hasConsole: false };

/** What a playhead moves over: a clip, a camera or a generator. A tick calls `poll`, `supply` and `collect` in turn. */
export interface Footage {
  /** Infinity while no end is known. */
  readonly length: number;
  /** How fast its own time runs at a speed of 1. */
  readonly pace: number;
  /** Those of the last frame that reached the lamps. */
  readonly means: Means | null;
  health(): SourceHealth;
  /** Notes what has been decoded in the last `elapsed` milliseconds. */
  poll(course: Course, elapsed: number): void;
  /** The frame that is on at a time, or null if it is not at hand. It is valid until the next call. */
  frameAt(time: number): Span | null;
  /** Whether `means` are those of the frame that is on at a time. */
  isShowing(time: number): boolean;
  /** Asks for what the course needs. */
  supply(course: Course, aim: Aim, attendance: Attendance): void;
  /** Brings `means` as near to the course as the answers so far allow. It is quick enough for the deadline. */
  collect(course: Course): void;
  close(): void;
}
