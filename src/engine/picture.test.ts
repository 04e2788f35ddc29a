import { expect, test } from 'vitest';

import { makeProject, rowOf, startEngine } from '../../test/support/engine';

const sourcesOf = (source) => makeProject({ source }).sources;
const solid = (r: number) => ({ generatorType: 'solid', params: { colour: { model: 'rgb', r, g: 0, b: 0 } } });
const reds = ({ transport }) => transport.frames.map(({ levels }) => levels[0]);

function handInClip(run, red = 9) {
  const clip = {
    calls: [],
    times: [],
    over: false,
    frameAt: (time: number) => (clip.times.push(time), rowOf([red, 0, 0])),
    setPlayback(playback: string, loop: boolean) {
      clip.calls.push(loop ? playback : `${playback} once`);
      if (playback !== 'hold') clip.over = false;
    },
    ended: () => clip.over,
  };
  run.command({ type: 'media', media: clip, aspect: 1 });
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
  handInClip(run);
  run.tick(2);
  expect(reds(run)).toEqual([9, 9]);
  expect(run.status().idle).toBeNull();
});

test('the old picture stays until the new one has a frame', () => {
  const run = startEngine({ source: solid(50) }, null);
  run.tick();
  run.change({ sources: sourcesOf({ videoUri: 'a.mov' }) });
  run.tick(2);
  handInClip(run);
  run.tick(2);
  run.change({ sources: sourcesOf({ videoUri: 'b.mov' }) });
  run.tick(2);
  run.change({ sources: sourcesOf(solid(60)) });
  run.tick(2);
  run.change({ sources: sourcesOf(solid(70)) });
  run.tick(2);
  expect(reds(run)).toEqual([50, 50, 50, 50, 9, 9, 9, 9, 60, 60, 70]);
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
  const run = startEngine({}, null);
  const clip = handInClip(run);
  run.tick();
  run.command({ type: 'play', on: false });
  run.tick();
  run.command({ type: 'play', on: true });
  run.change({ sources: [{ ...run.project.sources[0], loop: false }] });
  run.tick();
  clip.over = true;
  run.tick(2);
  expect(run.status().playing).toBe(false);
  run.command({ type: 'play', on: true });
  run.tick(2);
  expect(clip.calls).toEqual(['play', 'hold', 'play once', 'hold once', 'play once']);
  expect(run.status().playing).toBe(true);
  expect(reds(run)).toEqual(Array(7).fill(9));
});

test('a new source plays after a clip that ended, and stays paused after a Pause', () => {
  const run = startEngine({}, null);
  const playsNext = () => (run.tick(2), handInClip(run), run.tick(2), run.status().playing);
  const clip = handInClip(run);
  run.tick();
  clip.over = true;
  expect(playsNext()).toBe(true);
  run.command({ type: 'play', on: false });
  expect(playsNext()).toBe(false);
});

test("a console's playback channel overrides the app's Play", () => {
  const run = startEngine({ input: { enabled: true } }, null);
  const clip = handInClip(run);
  run.command({ type: 'play', on: false });
  for (const level of [0, 63, 64, 127, 128, 191, 192, 255, 0]) {
    run.transport.script({ universe: 10, levels: [level, 255] });
    run.tick();
  }
  expect(clip.calls).toEqual(['hold', 'cue', 'hold', 'play', 'hold']);
});

test('a clip is asked for the frame of the next deadline, even with Output off', () => {
  const run = startEngine({ output: { fps: 40 } }, null);
  const clip = handInClip(run);
  run.command({ type: 'output', on: false });
  run.tick(3);
  expect(clip.times).toEqual([25, 50, 75]);
});
