// Whatever is done and however quickly, the lamps end up playing what was asked for last.
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { clipSource, startTake, withoutRepeats } from '../../../test/support/take';

const GREENS = { a: 40, b: 80, c: 120, d: 160 };
const id = fc.constantFrom(...Object.keys(GREENS));
const on = fc.boolean();
const WATCH = { cells: true, picture: false, control: false, universes: [] };
const LAMP = { profileId: 'bundled:generic/rgb' };

/** Each is its arguments, and then what it does to the take and to what is asked for. */
const ACTIONS = {
  cut: [id, (take, asked, sourceId) => take.set({ sourceId: (asked.live = sourceId) })],
  fade: [fc.constantFrom(0, 0.3, 2), (take, _, fade) => take.set({ fade })],
  grade: [
    fc.constantFrom(0.25, 0.5, 1),
    (take, asked, gain) => take.set({ grade: { ...take.project.project.grade, gain: [1, (asked.gain = gain), 1] } }),
  ],
  pin: [
    fc.option(id),
    (take, asked, sourceId) => take.change({ fixtures: [{ id: 'f1', sourceId: (asked.pinned = sourceId) }] }),
  ],
  cells: [fc.constantFrom(1, 2), (take, _, pixelCols) => take.change({ fixtures: [{ id: 'f0', pixelCols }] })],
  trim: [
    id,
    fc.nat(5),
    fc.constantFrom(0.2, 1, 9),
    (take, _, id, from, length) => take.tune(id, { in: from, out: from + length }),
  ],
  speed: [id, fc.constantFrom(0.5, 1, 2), (take, _, id, speed) => take.tune(id, { speed })],
  play: [on, (take, asked, on) => take.command({ type: 'play', on: (asked.isPlaying = on) })],
  backToOne: [(take) => take.command({ type: 'backToOne' })],
  seek: [id, fc.nat(7), (take, _, sourceId, seconds) => take.command({ type: 'seek', sourceId, seconds })],
  preview: [fc.option(id), (take, _, previewId) => take.command({ type: 'watch', watch: { ...WATCH, previewId } })],
  show: [id, (take, _, id) => Object.keys(GREENS).forEach((each) => (take.clips[each].watched = each === id))],
  replaceFile: [id, on, (take, _, id, joins) => take.open(id, joins)],
  fail: [id, on, (take, _, id, on) => (take.clips[id].fault = on ? 'fails' : null)],
  lag: [id, on, (take, _, id, on) => (take.clips[id].isSampling = !on)],
};

const action = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, parts]) => ({
    weight: name === 'cut' || name === 'grade' ? 3 : 1,
    arbitrary: fc.tuple(fc.constantFrom(0, 1, 2, 5, 11, 30, 90), fc.constant(name), ...parts.slice(0, -1)),
  })),
);
const decoder = fc.record({
  openingPolls: fc.nat(8),
  framesPerPoll: fc.constantFrom(2, 3, 8),
  keyFrameEvery: fc.constantFrom(1, 25),
});

const RECOVERS_WHILE_PAUSED = [
  { openingPolls: 0, framesPerPoll: 8, keyFrameEvery: 25 },
  [
    [2, 'fail', 'a', true],
    [0, 'cut', 'b'],
    [0, 'cut', 'a'],
    [0, 'play', false],
  ],
];
const REPLACED_WHILE_WAKING = [
  { openingPolls: 0, framesPerPoll: 2, keyFrameEvery: 1 },
  [
    [0, 'lag', 'c', true],
    [30, 'grade', 0.25],
    [0, 'cut', 'c'],
    [0, 'replaceFile', 'c', false],
  ],
];

test('after any run of cuts, edits and faults, the chosen sources play with the last grade, and no lamp went black', () => {
  fc.assert(
    fc.property(decoder, fc.array(action, { minLength: 1, maxLength: 14, size: 'max' }), (plan, actions) => {
      const ids = Object.keys(GREENS);
      const take = startTake({
        sources: ids.map((id) => clipSource(id)),
        fixtures: [LAMP, { ...LAMP, startAddress: 11 }],
      });
      take.clips = {};
      take.open = (id, joins) => (take.clips[id] = take.handIn(id, { ...plan, joins, green: GREENS[id] }));
      for (const id of ids) take.open(id, false);
      const asked = { live: 'a', pinned: null, gain: 1, isPlaying: true };
      for (const [ticks, name, ...values] of actions) {
        if (ticks > 0) take.tick(ticks);
        ACTIONS[name].at(-1)(take, asked, ...values);
      }
      for (const clip of Object.values(take.clips)) Object.assign(clip, { fault: null, isSampling: true });
      take.wait(5000);

      // A clip that fails before its first frame is black, also for a fixture that is then pinned to it.
      for (const green of actions.some(([, name]) => name === 'fail') ? [1] : [1, 11]) {
        expect(withoutRepeats(take.transport.frames.map(({ levels }) => levels[green])).slice(1)).not.toContain(0);
      }
      const greens = [asked.live, asked.pinned ?? asked.live].map((id) => GREENS[id] * asked.gain);
      expect([...take.record(1, 1), ...take.record(1, 11)]).toEqual(greens);
      expect([0, 10].map((red) => withoutRepeats(take.record(20, red)).length > 1)).toEqual([
        asked.isPlaying,
        asked.isPlaying,
      ]);
    }),
    { numRuns: 60, examples: [RECOVERS_WHILE_PAUSED, REPLACED_WHILE_WAKING] },
  );
});
