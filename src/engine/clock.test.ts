import fc from 'fast-check';
import { expect, test } from 'vitest';

import { makeProject, startEngine } from '../../test/support/engine';
import { startScriptedEngine } from '../../test/support/scriptedEngine';

const start = (fps: number) => startEngine({ output: { fps } }, [1, 2, 3]);
const timesOf = ({ transport }) => transport.frames.map(({ time }) => time);
const gapsOf = (run) =>
  timesOf(run)
    .slice(1)
    .map((time, at) => time - timesOf(run)[at]);

test('every frame rate is kept, and the lowest leaves no gap over 800 ms', () => {
  for (let fps = 1; fps <= 44; fps++) {
    const run = start(fps);
    run.wait(1600);
    expect(new Set(gapsOf(run).map((gap) => gap.toFixed(4)))).toEqual(
      new Set([(fps > 1 ? 1000 / fps : 750).toFixed(4)]),
    );
  }
});

test('an early tick does nothing, and a late one does not move the deadlines', () => {
  const run = start(40);
  expect([0, 10, 31, 50, 5060, 5075, 5124].map(run.engine.tick)).toEqual([25, 25, 50, 75, 5075, 5100, 5150]);
  expect(timesOf(run)).toEqual([0, 31, 50, 5060, 5075, 5124]);
});

test('no pattern of late ticks or switching makes a burst', () => {
  const steps = fc.array(fc.tuple(fc.oneof(fc.nat(30), fc.nat(6000)), fc.boolean()), { minLength: 20, maxLength: 60 });
  fc.assert(
    fc.property(steps, (pattern) => {
      const run = start(44);
      let now = 0;
      for (const [wait, toggle] of pattern) {
        if (toggle) for (const on of [false, true]) run.command({ type: 'output', on });
        run.engine.tick((now += wait));
      }
      expect(Math.min(...gapsOf(run))).toBeGreaterThan(11);
    }),
  );
});

test('with Output off and nothing watched, the engine rests', () => {
  const run = startEngine({ source: { generatorType: 'noiseFire' } }, null);
  run.command({ type: 'output', on: false });
  expect([0, 100].map(run.engine.tick)).toEqual([100, 200]);
  run.command({ type: 'output', on: true });
  run.engine.tick(120);
  expect(timesOf(run)).toEqual([120]);
});

test.each([
  ['sacn', 638, 111, (last: number) => (last + 1) % 256],
  ['artnet', 530, 12, (last: number) => (last % 255) + 1],
])('twelve hours of %s lose no frame, no time and no sequence number', (protocol, length, sequenceAt, after) => {
  const project = makeProject({
    source: { generatorType: 'colourBars' },
    output: { protocol, targets: ['127.0.0.1'] },
  });
  const seen = { frames: 0, outOfSequence: 0, dark: 0, rates: new Set() };
  let sequence = null;
  const { engine } = startScriptedEngine(project, {
    onSend(_address, _port, packet) {
      if (packet.length !== length) return;
      seen.frames++;
      if (sequence !== null && packet[sequenceAt] !== after(sequence)) seen.outOfSequence++;
      if (packet[length - 512] === 0) seen.dark++;
      sequence = packet[sequenceAt];
    },
    emit: ({ status }) => status && seen.rates.add(Math.round(status.universes[0].rate)),
  });

  const [uptime, hours] = [40 * 86_400_000, 12 * 3_600_000];
  let deadline = uptime;
  for (let tick = 0; tick < 1_900_800; tick++) deadline = engine.tick(deadline + (tick % 7));
  expect(deadline - uptime).toBeCloseTo(hours, 3);
  expect(seen).toEqual({ frames: 1_900_800, outOfSequence: 0, dark: 0, rates: new Set([0, 44]) });
});
