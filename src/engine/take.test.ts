import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { clipSource, solid, startTake, stepsOf, withoutRepeats } from '../../test/support/take';
import { GENERATORS } from './generators';

const SLOW = { openingPolls: 8, framesPerPoll: 3 };
const WATCH = { cells: true, picture: false, control: false, universes: [] };
const counting = (from, count) => Array.from({ length: count }, (_, at) => from + at);

describe('the transport', () => {
  test('a trimmed loop shows every frame once and on time, with its In far from a key frame', () => {
    const run = startTake({ sources: [clipSource('a', { in: 3.9, out: 4.4 })], output: { fps: 25 } });
    run.handIn('a', { ...SLOW, keyFrameEvery: 100 });
    expect(run.record(49).slice(1)).toEqual(counting(0, 48).map((at) => 98 + (at % 12)));
  });

  test('slow motion glides, and a change of speed makes no jump', () => {
    const run = startTake({ sources: [clipSource('a', { speed: 0.1 })], output: { fps: 25 } });
    run.handIn('a', { step: 20 });
    expect(run.record(31).slice(1)).toEqual(counting(0, 30).map((at) => 2 * at));
    run.tune('a', { speed: 0.5 });
    expect(run.record(4)).toEqual([60, 70, 80, 90]);
    run.tune('a', { speed: 0 });
    expect(run.record(3)).toEqual([100, 100, 100]);
  });

  test.each([true, false])('Back to one is in the next frame, and leaves Play as it is (%s)', (on) => {
    const run = startTake({ sources: [clipSource('a', { in: 1 })], output: { fps: 25 } });
    run.handIn('a', SLOW);
    run.wait(3000);
    run.command({ type: 'play', on });
    run.command({ type: 'backToOne' });
    expect(run.record(60)).toEqual(on ? counting(25, 60) : Array(60).fill(25));
  });

  test('the lamps and the playhead follow a scrub, within the trim', () => {
    const run = startTake({ sources: [clipSource('a', { in: 1, out: 6 })] });
    run.handIn('a', SLOW);
    run.command({ type: 'watch', watch: { ...WATCH, playheads: true } });
    run.command({ type: 'play', on: false });
    run.wait(500);
    const after = (seconds) => (run.command({ type: 'seek', sourceId: 'a', seconds }), run.record(20).at(-1));
    expect([0, 7, 4].map(after)).toEqual([25, 149, 100]);
    expect(run.eventsOf('playheads').at(-1).seconds).toEqual({ a: 4 });
  });

  test.each(Object.keys(GENERATORS).filter((type) => type !== 'solid'))(
    'two takes of %s have the same bytes, however late the ticks are',
    (generatorType) => {
      for (const fps of [44, 10]) {
        const source = { id: 'a', generatorType, speed: 0.7, params: { speed: 1.3 } };
        const run = startTake({ sources: [source], fixtures: [{ pixelCols: 16 }], output: { fps } });
        let now = 0;
        const take = (rest, lateness) => {
          for (let at = 0; at < rest; at++) now = run.engine.tick(now);
          run.command({ type: 'backToOne' });
          const from = run.transport.frames.length;
          for (let at = 0; run.transport.frames.length < from + 12; at++) now = run.engine.tick(now + lateness(at));
          return run.transport.frames.slice(from).map(({ levels }) => levels.subarray(0, 48).join());
        };
        const first = take(3, () => 0);
        expect(take(7, (at) => (at % 2 ? 0 : (at * 7) % 19))).toEqual(first);
        expect(new Set(first).size).toBeGreaterThan(6);
      }
    },
  );
});

describe('going live', () => {
  const three = { sources: ['a', 'b', 'c'].map((id) => clipSource(id)), output: { fps: 25 } };

  test('a cut is in the next frame, and plays from the start with no stall, while other decoders rest', () => {
    const run = startTake(three);
    const clips = ['a', 'b', 'c'].map((id) => run.handIn(id, SLOW));
    for (const sourceId of ['b', 'a', 'c']) {
      run.wait(4000);
      run.set({ sourceId });
      expect(run.record(80)).toEqual(counting(0, 80));
    }
    expect(clips.slice(0, 2).map(({ open }) => open)).toEqual([0, 0]);
  });

  test('resting clips catch up with an edit one at a time, and none starts with the light of before it', () => {
    const run = startTake(three);
    const [, b, c] = ['a', 'b', 'c'].map((id) => run.handIn(id, { ...SLOW, green: id === 'a' ? 0 : 200 }));
    const gain = (green) => run.set({ grade: { ...run.project.project.grade, gain: [1, green, 1] } });
    run.wait(4000);
    gain(0.75);
    const open = counting(0, 100).map(() => (run.tick(), b.open + c.open));
    expect([Math.max(...open), open.at(-1)]).toEqual([1, 0]);
    gain(0.5);
    run.set({ sourceId: 'b' });
    expect(withoutRepeats(run.record(60, 1))).toEqual([0, 100]);
  });

  test('a fade is a straight line, with both sources playing', () => {
    const run = startTake({ ...three, project: { fade: 2 } });
    ['a', 'b'].forEach((id) => run.handIn(id));
    const last = run.record(100).at(-1);
    run.set({ sourceId: 'b' });
    const line = counting(0, 60).map((at) => at + Math.max(0, 1 - at / 50) * (last + 1));
    expect(run.record(60)).toEqual(line.map(Math.round));
  });

  test('however fades are interrupted, the light never dips or jumps, and ends on the last choice', () => {
    const reds = { a: 0, b: 250, c: 90 };
    const taps = fc.array(fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.nat(50)), { minLength: 1, maxLength: 6 });
    fc.assert(
      fc.property(taps, (choices) => {
        const sources = Object.entries(reds).map(([id, red]) => solid(id, red, 201));
        const run = startTake({ sources, project: { fade: 1 }, fixtures: [{ dimmer: 0.5 }] });
        run.tick(3);
        for (const [sourceId, ticks] of choices) {
          run.set({ sourceId });
          run.tick(ticks);
        }
        run.tick(46);
        const channel = (slot) => run.transport.frames.map(({ levels }) => levels[slot]);
        expect(Math.max(...stepsOf(channel(0)).map(Math.abs))).toBeLessThanOrEqual(Math.ceil(125 / 44));
        expect(new Set(channel(1)).size).toBe(1);
        expect(channel(0).at(-1)).toBe(reds[choices.at(-1)[0]] / 2);
      }),
      { numRuns: 25 },
    );
  });

  test('a missing or locked source changes no light, and the missing one goes live when it comes', () => {
    const locked = { id: 'pro', generatorType: 'reactionDiffusion' };
    const run = startTake({ sources: [solid('a', 50), clipSource('gone'), locked] }, 'show');
    run.command({ type: 'sourceMissing', sourceId: 'gone' });
    for (const sourceId of ['pro', 'gone']) {
      run.set({ sourceId });
      expect(run.record(20)).toEqual(Array(20).fill(50));
      expect(run.status().take).toMatchObject({ wantedId: sourceId, liveId: 'a', lockedIds: ['pro'] });
    }
    run.handIn('gone', { green: 9 });
    expect(run.record(3, 1).at(-1)).toBe(9);
  });

  test('a preview moves, changes no light, and still goes live from its start', () => {
    const run = startTake({ sources: [solid('a', 250), clipSource('b')], output: { fps: 25 } });
    const clip = Object.assign(run.handIn('b'), { watched: true });
    run.command({ type: 'watch', watch: { ...WATCH, previewId: 'b' } });
    expect(run.record(50)).toEqual(Array(50).fill(250));
    expect(clip.shown).toBeGreaterThan(40);
    run.set({ sourceId: 'b' });
    expect(run.record(5)).toEqual(counting(0, 5));
  });

  test('a deleted source fades out, and then lets go of its decoder', () => {
    const run = startTake({ sources: [clipSource('a'), solid('b', 0)], project: { fade: 0.2 }, output: { fps: 25 } });
    const clip = run.handIn('a', { green: 100 });
    run.tick(5);
    run.change({ sources: run.project.sources.slice(1) });
    expect(run.record(7, 1)).toEqual([100, 80, 60, 40, 20, 0, 0]);
    expect(clip).toMatchObject({ open: 0, closed: true });
  });
});

describe('a pinned fixture', () => {
  const pinnedTo = (sourceId, place = { startAddress: 4 }) => [{}, { ...place, sourceId }];

  test('keeps its source running through cuts, and follows the live one once it is unpinned', () => {
    const sources = [solid('a', 250), clipSource('b')];
    const run = startTake({ sources, fixtures: pinnedTo('b'), output: { fps: 25 } });
    run.tick(5);
    run.handIn('b', SLOW);
    run.record(1);
    const pinned = ['a', 'b', 'a'].flatMap((sourceId) => (run.set({ sourceId }), run.record(10, 3)));
    expect(pinned).toEqual(counting(0, 30));
    expect(run.transport.frames.slice(10, 13).map(({ levels }) => levels[0])).toEqual([250, 10, 11]);
    run.change({ fixtures: [{ id: 'f1', sourceId: null }] });
    expect(run.record(1, 3)).toEqual([250]);
    run.change({ fixtures: [{ id: 'f1', sourceId: 'b' }] });
    expect(withoutRepeats(run.record(4, 3))).toEqual([250, 0, 1, 2]);
  });

  test('plays on when the live clip ends', () => {
    const sources = [clipSource('a', { loop: false, out: 0.2 }), clipSource('b')];
    const run = startTake({ sources, fixtures: pinnedTo('b'), output: { fps: 25 } });
    ['a', 'b'].forEach((id) => run.handIn(id));
    expect(run.record(31, 3).slice(1)).toEqual(counting(0, 30));
    expect(run.record(1)).toEqual([4]);
  });

  test.each([clipSource('bad'), { id: 'bad', generatorType: 'reactionDiffusion' }])(
    'and the others are spoilt only by their own source (%o)',
    (bad) => {
      const levelsWith = (sourceId, pin) => {
        const draft = { sources: [solid('a', 50), bad], project: { sourceId }, fixtures: pinnedTo(pin) };
        const run = startTake(draft, 'show');
        run.command({ type: 'sourceMissing', sourceId: 'bad' });
        run.tick(4);
        return withoutRepeats(run.transport.frames.map(({ levels }) => levels.subarray(0, 6).join()));
      };
      expect(levelsWith('a', 'bad')).toEqual(['50,0,0,0,0,0']);
      expect(levelsWith('bad', 'a')).toEqual(['0,0,0,50,0,0']);
    },
  );
});

test('a television cuts unevenly, drifts between cuts and never goes out, at the pace and contrast that are set', () => {
  const watch = (params) => {
    const run = startTake({ sources: [{ generatorType: 'television', params }], output: { fps: 23 } });
    run.wait(40_000);
    const levels = run.transport.frames.map((frame) => frame.levels[1]);
    const cuts = stepsOf(levels).flatMap((step, at) => (Math.abs(step) > 8 ? at : []));
    return { levels, cuts, depth: Math.min(...levels) / Math.max(...levels) };
  };
  const [usual, other] = [watch({}), watch({ pace: 1, contrast: 0.2 })];
  expect(Math.min(...usual.levels)).toBeGreaterThan(20);
  expect(usual.cuts.length).toSatisfy((count) => count > 6 && count < 25);
  expect(Math.max(...stepsOf(usual.cuts))).toBeGreaterThan(3 * Math.min(...stepsOf(usual.cuts)));
  expect(withoutRepeats(usual.levels).length).toBeGreaterThan(10 * usual.cuts.length);
  expect(other.cuts.length).toBeGreaterThan(2 * usual.cuts.length);
  expect(other.depth).toBeGreaterThan(1.3 * usual.depth);
});
