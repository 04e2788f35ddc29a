import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { makeProject, rowOf } from '../../../test/support/engine';
import { standInClip } from '../../../test/support/standInDecoders';
import { Sampler } from '../../sampling/sampler';
import { createGeneratorSource, GENERATORS } from '../generators';
import { ClipFootage } from './clip';
import { GeneratedFootage } from './generated';
import { Player } from './player';

const { fixtures, project } = makeProject({ fixtures: [{ rect: { x: 0.3, y: 0.6, w: 0.2, h: 0.3 } }] });
const SCENE = { fixtures, grade: project.grade, isAttended: true };

/** `tick` gives the red of one cell, from 0 to 255, after each of some ticks. */
function play(footage, tickMs = 20) {
  const player = new Player(footage, 1);
  const scene = { ...SCENE };
  let now = 0;
  const tick = (count = 1, playback = 'play') =>
    Array.from({ length: count }, () => {
      player.playhead.advance((now += tickMs), playback);
      player.supply(scene);
      player.collect();
      return footage.means && (255 * footage.means.values[0]) / footage.means.full;
    }).filter((red) => red !== null);
  return { player, playhead: player.playhead, footage, scene, tick };
}

/** Each frame's red is its number. */
function playClip(frames, { frameMs = 40, tickMs = 20, ...plan } = {}) {
  const times = Array.from({ length: frames + 1 }, (_, at) => at * frameMs);
  const clip = standInClip({ times, pictureOf: (frame) => rowOf([frame, 0, 0]), ...plan });
  return { clip, ...play(new ClipFootage(clip.decoder, times.at(-1)), tickMs) };
}

const changes = (values) => values.filter((value, at) => value !== values[at - 1]);
const laps = (first, end, count) => Array.from({ length: count }, (_, at) => first + (at % (end - first)));

test('a trimmed loop shows every frame once, however slowly its decoder opens and runs', () => {
  const plan = fc.record({
    capacity: fc.integer({ min: 4, max: 12 }),
    openingPolls: fc.nat(20),
    framesPerPoll: fc.constantFrom(0.25, 1, 3, Infinity),
    keyFrameEvery: fc.constantFrom(1, 25),
    frameMs: fc.constantFrom(1001 / 30, 40, 100),
  });
  fc.assert(
    fc.property(plan, fc.nat(39), fc.integer({ min: 1, max: 20 }), (chosen, first, length) => {
      const { playhead, tick } = playClip(40, chosen);
      playhead.trim(first * chosen.frameMs, (first + length) * chosen.frameMs);
      const end = Math.min(40, first + length);
      const shown = changes(tick(260));
      expect(shown).toEqual(laps(first, end, end - first === 1 ? 1 : Math.max(shown.length, 8)));
    }),
    { numRuns: 25 },
  );
});

test('a loop has no gap, although In is far from a key frame', () => {
  const { playhead, tick } = playClip(250, { keyFrameEvery: 100, framesPerPoll: 2, openingPolls: 10 });
  playhead.trim(190 * 40, 230 * 40);
  const shown = tick(400);
  expect(shown).toEqual(shown.map((_, at) => 190 + (Math.floor(at / 2) % 40)));
});

test.each([
  ['between frames plays those that start inside it', 90, 210, [3, 4, 5, 3, 4]],
  ['inside one frame holds that frame', 90, 100, [2]],
  ['past the end holds the last frame', 900, 1000, [9]],
])('a trim %s', (_, from, to, frames) => {
  const { playhead, tick } = playClip(10);
  playhead.trim(from, to);
  expect(changes(tick(20)).slice(0, 5)).toEqual(frames);
});

test('a 29.97 fps loop has not drifted after an hour', () => {
  const { playhead, tick } = playClip(7, { frameMs: 1001 / 30, tickMs: 1000 });
  const seconds = tick(3602).length - 1;
  expect(playhead.position).toBeCloseTo((1000 * seconds) % ((7 * 1001) / 30), 3);
});

test('double speed skips evenly, slow motion glides, and no change of speed moves the playhead', () => {
  const { playhead, tick } = playClip(100, { tickMs: 40 });
  expect(tick(4)).toEqual([0, 1, 2]);
  playhead.speed = 2;
  expect(tick(3)).toEqual([4, 6, 8]);
  playhead.speed = 0.25;
  expect(tick(6).map((red) => red.toFixed(2))).toEqual(['8.25', '8.50', '8.75', '9.00', '9.25', '9.50']);
  playhead.speed = 0;
  expect(tick(2).map((red) => red.toFixed(2))).toEqual(['9.50', '9.50']);
});

test('a rewind reaches the lamps on the next tick, and plays on without a stall', () => {
  const { playhead, tick } = playClip(250, { keyFrameEvery: 100, framesPerPoll: 2, openingPolls: 10 });
  playhead.trim(90 * 40, Infinity);
  tick(200);
  playhead.rewind();
  expect(tick(40)).toEqual(Array.from({ length: 40 }, (_, at) => 90 + Math.floor(at / 2)));
});

test('a cued clip rests, is not ready straight after an edit, and then starts with no stall', () => {
  const { player, scene, clip, tick } = playClip(5000, { keyFrameEvery: 100, framesPerPoll: 2, openingPolls: 10 });
  scene.isAttended = false;
  player.playhead.trim(90 * 40, Infinity);
  tick(300, 'cue');
  expect([player.isReady(), clip.open]).toEqual([true, 0]);
  scene.grade = { ...scene.grade, pan: 10 };
  tick(10, 'cue');
  expect(player.isReady()).toBe(false);
  tick(300, 'cue');
  expect([player.isReady(), clip.open]).toEqual([true, 0]);
  scene.isAttended = true;
  expect(tick(300)).toEqual(Array.from({ length: 300 }, (_, at) => 90 + Math.floor(at / 2)));
});

test('the lamps follow a scrub that is quicker than a decoder opens, and end where it ends', () => {
  const { playhead, tick, clip } = playClip(250, { frameMs: 1000, openingPolls: 5 });
  tick(10, 'hold');
  const shown = [];
  for (let frame = 240; frame >= 120; frame -= 3) {
    playhead.seek(frame * 1000 + 500);
    shown.push(...tick(1, 'hold'));
  }
  expect(changes(shown).length).toBeGreaterThan(5);
  expect([tick(20, 'hold').at(-1), clip.shown]).toEqual([120, 120]);
});

test('means that come late delay a frame, but lose none and leave no lag', () => {
  const { tick, clip } = playClip(100);
  const shown = tick(20);
  clip.isSampling = false;
  shown.push(...tick(7));
  clip.isSampling = true;
  shown.push(...tick(14));
  expect(changes(shown)).toEqual(laps(0, 100, 20));
});

test.each(['fails', 'stalls'])('a decoder that %s holds its last frame, says so, and resumes there', (fault) => {
  const { tick, clip, footage } = playClip(100);
  const shown = tick(40);
  clip.fault = fault;
  shown.push(...tick(400));
  expect(footage.health()).toBe('interrupted');
  expect(clip.reads.length).toBeLessThan(20);
  clip.fault = null;
  shown.push(...tick(300));
  expect(footage.health()).not.toBe('interrupted');
  expect(changes(shown)).toEqual(laps(0, 100, Math.max(150, changes(shown).length)));
});

test('a decoder that cannot keep up says so, until it can', () => {
  const { tick, clip, footage } = playClip(250, { framesPerPoll: 0.25 });
  tick(200);
  expect(footage.health()).toBe('slow');
  clip.framesPerPoll = 1;
  tick(400);
  expect(footage.health()).toBe('ready');
});

describe.each(Object.keys(GENERATORS).filter((type) => GENERATORS[type].params.speed))('%s', (generatorType) => {
  test('holds, and repeats exactly after a cue', () => {
    const source = createGeneratorSource({ kind: 'generator', generatorType, params: { speed: 2 } });
    const { tick } = play(new GeneratedFootage(source, new Sampler()), 100);
    const take = () => [...tick(1, 'cue'), ...tick(10)];
    const first = take();
    expect(changes(first).length).toBeGreaterThan(1);
    expect(tick(2, 'hold')).toEqual([first.at(-1), first.at(-1)]);
    expect(take()).toEqual(first);
  });
});
