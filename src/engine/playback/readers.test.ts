// How many readers a take needs, and where they are.
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { clipSource, startTake, stepsOf, withoutRepeats } from '../../../test/support/take';

const SLOW = { openingPolls: 8, framesPerPoll: 3 };
const WATCH = { cells: true, picture: false, control: false, universes: [] };
const IDS = [...'abcdefgh'];
const counting = (from, count) => Array.from({ length: count }, (_, at) => from + at);

/** Clips that have had the time to be cued, with a screen open. Each one's green is 30 more than the last's. */
function ready(count, plan = {}, draft = {}) {
  const ids = IDS.slice(0, count);
  const run = startTake({ sources: ids.map((id) => clipSource(id)), output: { fps: 25 }, ...draft });
  const clips = ids.map((id, at) => run.handIn(id, { ...SLOW, green: 30 * at, ...plan }));
  run.command({ type: 'watch', watch: WATCH });
  run.wait(1500 * count);
  return {
    ...run,
    clips,
    open: () => clips.reduce((sum, { open }) => sum + open, 0),
    seek: (frame) => run.command({ type: 'seek', sourceId: 'a', seconds: frame / 25 }),
    pan: (pan) => run.set({ grade: { ...run.project.project.grade, pan } }),
  };
}

describe('a scrub', () => {
  test.each([true, false])(
    'a second ahead starts a new reader only in a clip that seeks quickly (%s)',
    (seeksQuickly) => {
      const run = ready(1, { openingPolls: 1, framesPerPoll: 2, seeksQuickly });
      run.command({ type: 'play', on: false });
      run.seek(100);
      run.tick(50);
      run.seek(130);
      const delay = run.record(30).indexOf(130);
      expect([delay <= 2, run.clips[0].reads.includes(5200)]).toEqual([seeksQuickly, seeksQuickly]);
      expect(run.record(1)).toEqual([130]);
    },
  );

  test.each([1, 3, -1, -3])('of %i frames a tick moves the lamps as often as a reader can open', (step) => {
    const run = ready(1, { openingPolls: 3, framesPerPoll: 2, seeksQuickly: true });
    run.command({ type: 'play', on: false });
    const frames = counting(0, 40).map((at) => (step > 0 ? 60 : 190) + at * step);
    const shown = withoutRepeats(frames.flatMap((frame) => (run.seek(frame), run.record(1))));
    expect(shown.length).toBeGreaterThan(8);
    expect(new Set(stepsOf(shown.slice(1)).map(Math.sign))).toEqual(new Set([Math.sign(step)]));
    expect(run.record(12).at(-1)).toBe(frames.at(-1));
  });

  test('over remembered frames moves the lamps on every tick, and lets each reader open for the picture', () => {
    const run = ready(1, { openingPolls: 3 });
    const clip = Object.assign(run.clips[0], { watched: true });
    run.wait(9000);
    run.command({ type: 'play', on: false });
    clip.reads.length = 0;
    const frames = counting(0, 50).map((at) => 190 - 3 * at);
    const pictures = frames.map((frame) => (run.seek(frame), expect(run.record(1)).toEqual([frame]), clip.shown));
    expect(withoutRepeats(pictures).length).toBeGreaterThan(10);
    expect(clip.reads.length).toBeLessThanOrEqual(withoutRepeats(pictures).length + 1);
    run.tick(10);
    expect(clip.shown).toBe(frames.at(-1));
  });
});

describe('a cut', () => {
  test('at any moment after an edit plays every frame on time, once it has begun', () => {
    for (let ticks = 0; ticks < 60; ticks += 3) {
      const run = ready(3);
      run.pan(10);
      run.tick(ticks);
      run.set({ sourceId: 'c' });
      const from = run.transport.frames.length;
      run.tick(80);
      const own = run.transport.frames.slice(from).filter(({ levels }) => levels[1] === 60);
      expect(own.length).toBeGreaterThanOrEqual(70);
      expect(own.map(({ levels }) => levels[0])).toEqual(counting(0, own.length));
    }
  });

  test('back to a clip that was edited while it was live does not stall', () => {
    const run = ready(4);
    run.pan(10);
    run.tick(40);
    for (const [sourceId, green] of [
      ['b', 30],
      ['a', 0],
      ['d', 90],
      ['a', 0],
    ]) {
      run.set({ sourceId });
      const from = run.transport.frames.length;
      run.tick(25);
      const own = run.transport.frames.slice(from).filter(({ levels }) => levels[1] === green);
      expect(own.map(({ levels }) => levels[0])).toEqual(counting(0, Math.max(15, own.length)));
    }
  });
});

test.each([
  ['on no screen', {}, false, 1],
  ['on a screen', {}, true, 2],
  ['under a console', { input: { enabled: true } }, false, 2],
])(
  'a clip %s goes back to one with no stall, and has a reader at In only if it needs pixels',
  (_, draft, watched, open) => {
    const run = ready(1, {}, draft);
    run.clips[0].watched = watched;
    run.record(75);
    expect(run.open()).toBe(open);
    for (const frames of [5, 20, 80]) {
      run.command({ type: 'backToOne' });
      expect(run.record(frames)).toEqual(counting(0, frames));
    }
  },
);

describe('quick taps through eight clips in a long fade', () => {
  const FADE = { project: { fade: 4 } };

  test('keep few readers open, and the light never jumps', () => {
    const taps = fc.array(fc.tuple(fc.nat(7), fc.nat(15), fc.boolean()), { minLength: 8, maxLength: 20 });
    const everyTile = counting(1, 7).map((at) => [at, 12, true]);
    fc.assert(
      fc.property(taps, (choices) => {
        const run = ready(8, {}, FADE);
        const from = run.transport.frames.length;
        const last = choices.at(-1)[0];
        const decoding = [...choices, [last, 200]].flatMap(([at, ticks, edits], count) => {
          if (edits) run.pan(count + 1);
          run.set({ sourceId: IDS[at] });
          return counting(0, ticks).map(() => (run.tick(), run.clips.filter(({ open }) => open > 0).length));
        });
        // The live one, two that fade out, one that is about to go live, and one that is being cued.
        expect(Math.max(...decoding)).toBeLessThanOrEqual(5);
        const greens = run.transport.frames.slice(from).map(({ levels }) => levels[1]);
        expect(Math.max(...stepsOf(greens).map(Math.abs))).toBeLessThanOrEqual(Math.ceil(210 / 100));
        expect(greens.at(-1)).toBe(30 * last);
      }),
      { numRuns: 10, examples: [[everyTile]] },
    );
  });

  test('leave a faint clip to play on from its frame if it is chosen again, and hold up no new fixture', () => {
    const run = ready(8, {}, FADE);
    for (const [sourceId, ticks] of [
      ['b', 3],
      ['c', 12],
      ['d', 12],
    ]) {
      run.set({ sourceId });
      run.tick(ticks);
    }
    const { open, shown } = run.clips[1];
    expect(open).toBe(0);
    run.change({ fixtures: [{ id: 'f0', pixelCols: 2 }] });
    expect(run.record(15, 4).at(-1)).toBeGreaterThan(0);
    run.set({ sourceId: 'b' });
    const reds = run.record(130).slice(100);
    expect(reds).toEqual(counting(reds[0], 30));
    expect(run.clips[1].reads).toContain(40 * shown);
  });
});

test('the screens get their frame before the frames ahead are sampled', () => {
  const run = ready(1, { openingPolls: 0 });
  const [clip] = run.clips;
  const samplesWhenShown = [];
  Object.defineProperty(clip, 'shown', { set: () => samplesWhenShown.push(clip.samples) });
  const { samples } = clip;
  run.tick(3);
  expect([samplesWhenShown, clip.samples]).toEqual([counting(samples, 3), samples + 3]);
});
