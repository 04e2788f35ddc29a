import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { startClock } from './clock';

const PERIOD = 1000 / 44;

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'setImmediate', 'performance'] }));
afterEach(() => vi.useRealTimers());

it.each([false, true])('ticks at each deadline, though its timer fires early (listening: %s)', (isListening) => {
  const ticks = [];
  const clock = startClock(
    (now) => ticks.push(now) * PERIOD,
    () => isListening,
  );
  vi.advanceTimersByTime(100);
  clock.stop();
  vi.advanceTimersByTime(100);
  expect(ticks.slice(1)).toEqual([1, 2, 3, 4].map((count) => count * PERIOD));
});

it('holds a job that comes just before a deadline until after it, unless it is quick or an urgent one follows', () => {
  const log = [];
  const clock = startClock(
    (now) => log.push('tick') && now + PERIOD,
    () => false,
  );
  const job = (name, pace = 'slow') => clock.between(() => log.push(name), pace);
  vi.advanceTimersByTime(2);
  job('early');
  vi.advanceTimersByTime(16);
  job('red', 'quick');
  expect(log.at(-1)).toBe('red');
  job('load');
  job('off', 'urgent');
  job('late');
  job('blue', 'quick');
  vi.advanceTimersByTime(6);
  expect(log).toEqual(['tick', 'early', 'red', 'load', 'off', 'tick', 'late', 'blue']);
});
