import { describe, expect, test } from 'vitest';

import { makeProject, rowOf, startEngine } from '../../test/support/engine';
import { standInClip } from '../../test/support/standInDecoders';

const sourcesOf = (source) => makeProject({ source }).sources;
const solid = (r: number) => ({ generatorType: 'solid', params: { colour: { model: 'rgb', r, g: 0, b: 0 } } });
const reds = ({ transport }) => transport.frames.map(({ levels }) => levels[0]);

/** A clip with a frame for each of these reds, one a tick. */
function handInClip(run, ...frames) {
  const times = [...frames, 0].map((_, at) => (at * 1000) / 44);
  const clip = standInClip({ times, pictureOf: (at) => rowOf([frames[at], 0, 0]) });
  run.command({ type: 'media', sourceId: 's0', media: clip.decoder, aspect: 1 });
  return clip;
}

test('with no source the picture is black and is sent, so Fixed colours work', () => {
  const fixed = { startAddress: 4, colour: { use: 'fixed', value: { model: 'rgb', r: 1, g: 2, b: 3 } } };
  expect(startEngine({ source: null, fixtures: [{}, fixed] }, null).levels(6)).toEqual([0, 0, 0, 1, 2, 3]);
});

test.each([false, true])('nothing is sent while the first frame is on the way (watched: %s)', (cells) => {
  const run = startEngine({}, null);
  run.command({ type: 'watch', watch: { cells, picture: false, control: false, universes: [] } });
  run.tick(5);
  expect(run.status().idle).toBe('noPicture');
  handInClip(run, 9);
  run.tick(3);
  expect(reds(run)).toEqual([9, 9]);
  expect(run.status().idle).toBeNull();
});

test('the old picture stays until the new one has a frame', () => {
  const run = startEngine({ source: solid(50) }, null);
  run.tick();
  run.change({ sources: sourcesOf({ videoUri: 'a.mov' }) });
  run.tick(2);
  const clip = handInClip(run, 9);
  run.tick(2);
  run.change({ sources: sourcesOf({ videoUri: 'b.mov' }) });
  run.tick(2);
  run.change({ sources: sourcesOf(solid(60)) });
  run.tick(2);
  run.change({ sources: sourcesOf(solid(70)) });
  run.tick(2);
  expect(reds(run)).toEqual([50, 50, 50, 50, 50, 9, 9, 9, 60, 60, 70]);
  expect(clip).toMatchObject({ open: 0, closed: true });
});

test('a locked generator previews but does not send', () => {
  const run = startEngine({ source: solid(50) }, null, 'show');
  run.tick();
  run.change({ sources: sourcesOf({ generatorType: 'reactionDiffusion' }) });
  run.command({ type: 'watch', watch: { cells: false, picture: true, control: false, universes: [] } });
  run.tick(5);
  expect(run.status().idle).toBe('lockedGenerator');
  expect(run.eventsOf('picture').length).toBeGreaterThan(2);
  expect(run.transport.ended).toEqual([1]);
  run.change({ sources: sourcesOf(solid(60)) });
  run.tick();
  expect(reds(run)).toEqual([50, 60]);
});

test('Pause and the end of a clip hold the frame and keep sending, and Play starts it again', () => {
  const run = startEngine({ source: { videoUri: 'a.mov', loop: false } }, null);
  handInClip(run, 1, 2, 3, 4);
  run.tick(3);
  run.command({ type: 'play', on: false });
  run.tick(2);
  run.command({ type: 'play', on: true });
  run.tick(6);
  expect(run.status().playing).toBe(false);
  run.command({ type: 'play', on: true });
  run.tick(3);
  expect(run.status().playing).toBe(true);
  expect(reds(run)).toEqual([1, 1, 2, 2, 2, 2, 3, 4, 4, 4, 4, 1, 2]);
});

test('a new source plays after a clip that ended, and stays paused after a Pause', () => {
  const run = startEngine({ source: { videoUri: 'a.mov', loop: false } }, null);
  const playsNext = () => (handInClip(run, ...Array(20).fill(9)), run.tick(4), run.status().playing);
  handInClip(run, 9);
  run.tick(6);
  expect(run.status().playing).toBe(false);
  expect(playsNext()).toBe(true);
  run.command({ type: 'play', on: false });
  expect(playsNext()).toBe(false);
});

test("a console's playback channel overrides the app's Play", () => {
  const run = startEngine({ input: { enabled: true } }, null);
  handInClip(run, ...Array.from({ length: 40 }, (_, at) => at));
  run.command({ type: 'play', on: false });
  const frames = [0, 63, 192, 255, 128, 191, 0, 64, 127].map((level) => {
    run.transport.script({ universe: 10, levels: [level, 255] });
    run.tick(2);
    return run.levels(1)[0];
  });
  expect(frames).toEqual([0, 0, 2, 6, 7, 7, 7, 0, 0]);
});

test('a clip plays on for its preview with Output off', () => {
  const run = startEngine({}, null);
  run.command({ type: 'output', on: false });
  const clip = handInClip(run, ...Array(40).fill(9));
  run.tick(12);
  expect(clip.shown).toBe(10);
});

describe('an engine that replaces a failed one', () => {
  const NUMBERS = Array.from({ length: 200 }, (_, at) => at);

  function resumed(draft, { checkpoint }) {
    const run = startEngine(draft, null);
    run.command({
      type: 'load',
      project: run.project,
      resume: { commands: [{ type: 'output', on: true }], checkpoint },
    });
    return run;
  }

  function fail(run) {
    run.transport.receive = () => {
      throw new Error('A fault');
    };
    expect(run.tick).toThrow('A fault');
    return run.eventsOf('checkpoint').at(-1);
  }

  test('carries on from the next frame of a clip', () => {
    const first = startEngine({}, null);
    handInClip(first, ...NUMBERS);
    first.tick(100);
    const second = resumed({}, fail(first));
    handInClip(second, ...NUMBERS);
    second.tick(3);
    expect(reds(second)[0]).toBe(reds(first).at(-1) + 1);
  });

  test('never goes back, even if the last one died unawares', () => {
    const first = startEngine({}, null);
    handInClip(first, ...NUMBERS);
    for (first.tick(100); reds(first).length < 120; first.tick()) {
      const second = resumed({}, first.eventsOf('checkpoint').at(-1));
      handInClip(second, ...NUMBERS);
      second.tick(3);
      expect(reds(second)[0] - reds(first).at(-1)).toSatisfy((skipped) => skipped >= 0 && skipped <= 12);
    }
  });

  test('carries a generator on as if nothing had happened', () => {
    const draft = { source: { generatorType: 'gradientSweep' }, fixtures: [{ rect: { w: 0.1 } }] };
    const [unbroken, first] = [startEngine(draft, null), startEngine(draft, null)];
    unbroken.tick(60);
    first.tick(40);
    const second = resumed(draft, fail(first));
    second.tick(20);
    expect([...reds(first), ...reds(second)]).toEqual(reds(unbroken));
    expect(new Set(reds(second)).size).toBeGreaterThan(1);
  });
});
