import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { runEngineThread } from '../../src/engine/thread';
import { createNodeClock } from './clock';

const PERIOD = 1000 / 44;

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'setImmediate', 'performance'] }));
afterEach(() => vi.useRealTimers());

function run(engine, isListening = false) {
  const send = runEngineThread({
    clock: createNodeClock(() => isListening),
    send() {},
    createEngine: () => ({ close() {}, command() {}, ...engine }),
  });
  send({ name: 'command', args: [{ type: 'load', label: 'start' }] });
  return (name, ...args) => send({ name, args });
}

it.each([false, true])('ticks at each deadline, though its timer fires early (listening: %s)', (isListening) => {
  const ticks = [];
  const tell = run({ tick: (now) => ticks.push(now) * PERIOD }, isListening);
  vi.advanceTimersByTime(100);
  tell('close');
  vi.advanceTimersByTime(100);
  expect(ticks.slice(1)).toEqual([1, 2, 3, 4].map((count) => count * PERIOD));
});

it.each([
  ['one fixture', { fixtures: [{ id: 'a', dimmer: 0.5 }] }],
  ['500 fixtures', { fixtures: Array(500).fill({ id: 'a', colour: null, rect: {} }) }],
  ['the grade', { project: { grade: {} } }],
])('holds a command until after a near deadline, unless it is an edit to %s or an urgent one follows', (_, change) => {
  const log = [];
  const tell = run({ tick: (now) => log.push('tick') && now + PERIOD, command: ({ label }) => log.push(label) });
  const repatch = (label) =>
    tell('command', { label, type: 'change', change: { fixtures: [{ id: 'a', send: false }] } });
  vi.advanceTimersByTime(2);
  repatch('early');
  vi.advanceTimersByTime(16);
  tell('command', { label: 'red', type: 'change', change });
  repatch('load');
  expect(log.at(-1)).toBe('red');
  tell('command', { label: 'off', type: 'output', on: false });
  repatch('late');
  tell('command', { label: 'blue', type: 'change', change });
  vi.advanceTimersByTime(6);
  expect(log).toEqual(['start', 'tick', 'early', 'red', 'load', 'off', 'tick', 'late', 'blue']);
});
