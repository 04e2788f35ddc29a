import fc from 'fast-check';
import { expect, test } from 'vitest';

import { rowOf, startEngine } from '../../../test/support/engine';
import { standInClip } from '../../../test/support/standInDecoders';

const FRAMES = 250;
const LAP_MS = FRAMES * 40;
const LEFT = { x: 0, y: 0, w: 0.5, h: 1 };
const RIGHT = { ...LEFT, x: 0.5 };

/** Red is the frame's number. Green is 10 on the left and 20 on the right. */
function handIn(run, facts = {}, blue = 1) {
  const times = Array.from({ length: FRAMES + 1 }, (_, at) => 40 * at);
  const pictureOf = (frame) => rowOf([frame, 10, blue], [frame, 20, blue]);
  const clip = standInClip({ times, pictureOf, openingPolls: 8, framesPerPoll: 2 });
  run.command({ type: 'media', sourceId: 's0', media: clip.decoder, aspect: 2, seconds: LAP_MS / 1000, ...facts });
  return clip;
}

function afterOneLap(draft = {}, facts = {}) {
  const run = startEngine({ fixtures: [{ rect: LEFT }], ...draft }, null);
  const clip = handIn(run, facts);
  run.wait(LAP_MS + 2000);
  /** One channel's values from now on, without repeats. */
  function watch(channel) {
    const { frames } = run.transport;
    const from = frames.length - 1;
    const all = () => frames.slice(from).map(({ levels }) => levels[channel]);
    return () => all().filter((value, at, values) => value !== values[at - 1]);
  }
  return { ...run, clip, watch };
}

function expectEveryFrame(numbers, least) {
  expect(numbers.length).toBeGreaterThanOrEqual(least);
  expect(numbers).toEqual(numbers.map((_, at) => (numbers[0] + at) % FRAMES));
}

test('after its first pass a still rig plays from memory, and a new colour or address decodes nothing', () => {
  const { clip, change, wait, watch } = afterOneLap();
  const reds = watch(0);
  wait(LAP_MS);
  expectEveryFrame(reds(), FRAMES);
  change({ fixtures: [{ id: 'f0', dimmer: 0.5, startAddress: 9 }] });
  wait(1000);
  expect(clip).toMatchObject({ open: 0, reads: [0], samples: FRAMES });
});

test('a move wakes the decoder and reaches the wire with no frame lost, for good, and then it rests again', () => {
  const { clip, change, wait, watch } = afterOneLap();
  const [reds, greens] = [0, 1].map(watch);
  change({ fixtures: [{ id: 'f0', rect: RIGHT }] });
  wait(500);
  expect(greens()).toEqual([10, 20]);
  wait(LAP_MS + 1000);
  expect([greens(), clip.open]).toEqual([[10, 20], 0]);
  expectEveryFrame(reds(), FRAMES + 37);
});

test('a fixture that gains cells while the decoder rests sends no black frame', () => {
  const { change, wait, watch, levels } = afterOneLap({ fixtures: [{}] });
  const greens = watch(1);
  change({ fixtures: [{ id: 'f0', pixelCols: 2 }] });
  wait(500);
  expect([greens(), levels()[4]]).toEqual([[15, 10], 20]);
});

test('while paused, an edit reaches the wire in two frames and the frame stays', () => {
  const { command, change, wait, levels } = afterOneLap();
  command({ type: 'play', on: false });
  wait(500);
  const [frame] = levels();
  change({ fixtures: [{ id: 'f0', rect: RIGHT }] });
  expect(levels(2)).toEqual([frame, 20]);
});

test('with Input Control on, the decoder stays awake and a console’s pan reaches the wire in two frames', () => {
  const { transport, levels } = afterOneLap({ input: { enabled: true } });
  transport.script({ universe: 10, levels: [0, 255, ...Array(10).fill(0), 255, 255] });
  expect(levels()[1]).toBe(20);
});

test('a preview wakes the decoder and shows the lamps’ frame, and the lamps play on if it fails', () => {
  const { clip, wait, watch, transport, tick } = afterOneLap();
  const reds = watch(0);
  clip.watched = true;
  wait(500);
  for (let count = 0; count < 20; count++) {
    const { shown } = clip;
    tick();
    expect(transport.last(1)[0]).toBe(shown);
  }
  clip.fault = 'fails';
  wait(2000);
  expectEveryFrame(reds(), 70);
  expect(clip.samples).toBe(FRAMES);
});

test('a clip of more than three minutes is decoded on every lap', () => {
  const { clip, wait, watch } = afterOneLap({}, { seconds: 200 });
  const reds = watch(0);
  wait(LAP_MS / 2);
  expect(clip.samples).toBeGreaterThan(1.5 * FRAMES);
  expectEveryFrame(reds(), FRAMES / 2);
});

test.each([true, false])('an optimized copy takes over at the playing frame (playing: %s)', (on) => {
  const run = afterOneLap();
  run.command({ type: 'play', on });
  run.tick(2);
  const [reds, blues] = [0, 2].map(run.watch);
  handIn(run, { joins: true }, 2);
  run.wait(2000);
  expect([blues(), run.clip.closed, reds().length > 1]).toEqual([[1, 2], true, on]);
  expectEveryFrame(reds(), on ? 50 : 1);
});

test('whatever is edited, watched or broken meanwhile, no frame is lost or black, and the last edit arrives', () => {
  const step = fc.record({
    fault: fc.constantFrom(null, null, 'fails', 'stalls'),
    watched: fc.boolean(),
    on: fc.constantFrom(true, true, false),
    fields: fc.constantFrom({}, { rect: LEFT }, { rect: RIGHT }, { pixelCols: 1 }, { pixelCols: 3 }),
    ms: fc.constantFrom(30, 300, 4000),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 8 }), (steps) => {
      const { clip, command, change, wait, watch, status } = afterOneLap();
      const [reds, greens] = [0, 1].map(watch);
      const last = { fault: null, watched: false, on: true, fields: { rect: RIGHT }, ms: LAP_MS + 5000 };
      for (const { fields, on, ms, ...state } of [...steps, last]) {
        Object.assign(clip, state);
        command({ type: 'play', on });
        change({ fixtures: [{ id: 'f0', ...fields }] });
        wait(ms);
      }
      expectEveryFrame(reds(), FRAMES);
      expect(greens()).not.toContain(0);
      expect([greens().at(-1), status().take.health, clip.open]).toEqual([20, {}, 0]);
    }),
    { numRuns: 15 },
  );
});
