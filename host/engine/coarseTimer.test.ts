// Windows wakes a waiting thread only on its timer's interrupts, which by default are 15.625 ms apart.
import { expect, test, vi } from 'vitest';

import { createClock } from '../../src/engine/clock';
import { createNodeClock } from './clock';

const INTERRUPT_MS = 15.625;
const SECONDS = 10;

function frameTimes(fps: number, isListening: boolean): number[] {
  let now = 3;
  let waiting: () => void;
  const sleep = (ms: number) => (now = Math.ceil((now + Math.ceil(ms)) / INTERRUPT_MS) * INTERRUPT_MS + 0.2);
  vi.stubGlobal('performance', { now: () => now });
  vi.stubGlobal('Atomics', { wait: (_array, _index, _value, ms) => sleep(ms) });
  vi.stubGlobal('setTimeout', (job, ms) => (waiting = () => (sleep(ms), job())));
  vi.stubGlobal('setImmediate', (job) => (waiting = job));

  const [thread, clock] = [createNodeClock(() => isListening), createClock()];
  const times = [];
  clock.setRate(fps);
  waiting = function tick() {
    if (clock.startTick(now) && clock.startFrame()) times.push(now);
    now += 1;
    thread.at(clock.deadline(), tick);
  };
  while (now < 1000 * SECONDS) waiting();
  vi.unstubAllGlobals();
  return times;
}

test.each([44, 40, 30, 25, 22].flatMap((fps) => [false, true].map((isListening) => [fps, isListening])))(
  'keeps %i Hz, with no burst (listening: %s)',
  (fps, isListening) => {
    const times = frameTimes(fps, isListening);
    expect(Math.abs(times.length / SECONDS - fps)).toBeLessThanOrEqual(0.2);
    expect(Math.min(...times.slice(1).map((time, at) => time - times[at]))).toBeGreaterThan(15);
  },
);
