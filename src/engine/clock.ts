/** Receivers allow 800 ms between frames, so the lowest rate repeats a little sooner. */
const LONGEST_FRAME_MS = 750;
/** At low frame rates there are ticks between the frames, so that the screens and the switches stay quick. */
const LONGEST_TICK_MS = 45;
const RESTING_TICK_MS = 100;
/** A tick that is later than this share of its period takes the next one's place. Windows' timer is up to 0.7 late. */
const LATEST_SHARE = 0.9;
/** A caller's own arithmetic may land a hair short of the deadline. */
const SLACK_MS = 0.001;

/** Each tick has a slot, a whole number of ticks from an origin, so the rate never drifts. */
export function createClock() {
  let deadline = -Infinity;
  let slot = -Infinity;
  let origin = NaN;
  let tickMs = RESTING_TICK_MS;
  let frameMs = RESTING_TICK_MS;
  let lastFrame = -Infinity;

  return {
    deadline: () => deadline,
    /** The times that the last tick and the next one stand for, however late they run. */
    slot: () => slot - tickMs,
    nextSlot: () => slot,

    /** With no rate the clock rests. */
    setRate(fps: number | null): void {
      frameMs = fps === null ? RESTING_TICK_MS : Math.min(1000 / fps, LONGEST_FRAME_MS);
      const nextTickMs = fps === null ? RESTING_TICK_MS : frameMs / Math.ceil(frameMs / LONGEST_TICK_MS);
      if (nextTickMs === tickMs) return;
      if (tickMs === RESTING_TICK_MS) deadline = -Infinity;
      tickMs = nextTickMs;
      origin = NaN;
    },

    /** Returns whether a tick is due, and if so moves on to the next. That waits at least half a tick, so none come in a burst. */
    startTick(now: number): boolean {
      if (now + SLACK_MS < deadline) return false;
      if (Number.isNaN(origin)) origin = now;
      slot = origin + Math.ceil((now - origin) / tickMs + 1 - LATEST_SHARE) * tickMs;
      deadline = Math.max(slot, now + tickMs / 2);
      return true;
    },

    /** Returns whether this tick is one that sends. */
    startFrame(): boolean {
      const tickTime = slot - tickMs;
      if (tickTime - lastFrame < frameMs - tickMs / 2) return false;
      lastFrame = tickTime;
      return true;
    },
  };
}
