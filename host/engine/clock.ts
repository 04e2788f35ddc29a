/** A timer can fire a millisecond or more late, so it wakes the thread early and a blocking wait does the rest. */
const EARLY_MS = 2;
/** Sockets are read only while the event loop turns, so it turns once more this close to the deadline. */
const LAST_READ_MS = 0.3;
/** Work that arrives this close to a deadline waits until after it. */
const QUIET_MS = { urgent: -Infinity, quick: 1, slow: 8 };

export type Pace = keyof typeof QUIET_MS;

const neverSignalled = new Int32Array(new SharedArrayBuffer(4));

function blockUntil(time: number): void {
  const left = time - performance.now();
  if (left > 0) Atomics.wait(neverSignalled, 0, 0, left);
}

export interface Clock {
  /** Runs a job where it cannot delay a tick, or at once if it is urgent. Jobs keep their order. */
  between(job: () => void, pace: Pace): void;
  stop(): void;
}

/** Calls `tick` at each time that it asks for, on the monotonic clock, and lets the event loop turn in between. */
export function startClock(tick: (now: number, lateBy: number) => number, isListening: () => boolean): Clock {
  const waiting: (() => void)[] = [];
  let deadline = performance.now();
  let isRunning = true;

  function runWaiting() {
    while (isRunning && waiting.length > 0) waiting.shift()?.();
  }

  function finish() {
    if (!isRunning) return;
    blockUntil(deadline);
    const now = Math.max(performance.now(), deadline);
    deadline = tick(now, now - deadline);
    runWaiting();
    setTimeout(wake, Math.max(1, Math.round(deadline - performance.now() - EARLY_MS)));
  }

  function wake() {
    if (!isListening()) return finish();
    blockUntil(deadline - LAST_READ_MS);
    setImmediate(finish);
  }

  setTimeout(wake);
  return {
    between(job, pace) {
      const isHeldUp = waiting.length > 0 && pace !== 'urgent';
      waiting.push(job);
      if (!isHeldUp && deadline - performance.now() > QUIET_MS[pace]) runWaiting();
    },
    stop: () => void (isRunning = false),
  };
}
