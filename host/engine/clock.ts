import type { ThreadClock } from '../../src/engine/thread';

/** A timer can fire a millisecond or more late, so it wakes the thread early and a blocking wait does the rest. */
const EARLY_MS = 2;
/** Sockets are read only while the event loop turns, so it turns once more this close to the deadline. */
const LAST_READ_MS = 0.3;

const neverSignalled = new Int32Array(new SharedArrayBuffer(4));

function blockUntil(time: number): void {
  const left = time - performance.now();
  if (left > 0) Atomics.wait(neverSignalled, 0, 0, left);
}

export const createNodeClock = (isListening: () => boolean): ThreadClock => ({
  now: () => performance.now(),
  at(time, job) {
    function finish() {
      blockUntil(time);
      job();
    }
    function wake() {
      if (!isListening()) return finish();
      blockUntil(time - LAST_READ_MS);
      setImmediate(finish);
    }
    setTimeout(wake, Math.max(1, Math.round(time - performance.now() - EARLY_MS)));
  },
});
