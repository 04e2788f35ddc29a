import { appendFileSync, copyFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, it } from 'vitest';

import { pickPath } from '../../host/disk/places';
import { tempFolder } from '../../test/support/cli';
import { paintedClip } from '../../test/support/clips';
import { LAMP_LEVELS, oneLamp } from '../../test/support/oneLamp';
import { startShow } from '../../test/support/show';

const PLACE = { projectId: 'a', sourceId: 'plate' };
const clips = {};
beforeAll(async () => {
  clips.red = await paintedClip(tempFolder(), () => [200, 40, 40], { frames: 10 });
  clips.blue = await paintedClip(tempFolder(), () => [40, 40, 200], { frames: 20, width: 128 });
});

const colourOf = ([red, , blue]) => (red > 190 && blue < 45 ? 'red' : blue > 190 && red < 45 ? 'blue' : 'other');

async function playing(source) {
  const show = await startShow();
  await show.openWritten('a', { ...oneLamp(), source: { ...source, id: PLACE.sourceId } });
  show.command({ type: 'output', on: true });
  const coloursSent = () => [...new Set(show.engines[0].transport.frames.map(({ levels }) => colourOf(levels)))];
  return { ...show, coloursSent };
}

it('puts a clip that is imported late into its own project, not the one opened next', async () => {
  const show = await playing(oneLamp().source);
  await Promise.all([show.importClip(PLACE, pickPath(clips.red)), show.openWritten('b', oneLamp())]);
  show.command({ type: 'output', on: true });
  await expect.poll(show.levels).toEqual(LAMP_LEVELS);
  expect((await show.saved('a')).sources).toMatchObject([{ videoUri: clips.red }]);
  expect((await show.attach()).project.sources).toMatchObject([{ generatorType: 'solid' }]);
});

it('plays an optimized copy that no page waited for, and stops calling the clip optimized once the copy is lost', async () => {
  const show = await playing({ videoUri: clips.red });
  const optimizing = show.optimizeClip(PLACE, clips.red);
  show.detach();
  await optimizing;
  expect(show.state.media.isOptimized).toBe(true);
  await show.close();

  rmSync((await show.saved('a')).sources[0].optimizedUri);
  const again = await startShow(show.home);
  await again.openProject('a');
  await expect.poll(() => again.state.media).toMatchObject({ phase: 'ready', isOptimized: false });
});

it('reads a clip afresh when it is exported again, in place of its optimized copy, with no other frame between', async () => {
  const videoUri = join(tempFolder(), 'plate.mov');
  copyFileSync(clips.red, videoUri);
  const show = await playing({ videoUri, optimizedUri: clips.red });
  await expect.poll(show.coloursSent).toEqual(['red']);
  copyFileSync(clips.blue, videoUri);
  await expect.poll(show.coloursSent).toEqual(['red', 'blue']);
  await expect.poll(show.notices).toEqual(['plate.mov has changed, so it plays in place of its optimized copy.']);
});

it('plays the clip that was copied over one that it had only begun to read', async () => {
  const videoUri = join(tempFolder(), 'plate.mov');
  copyFileSync(clips.red, videoUri);
  const show = await playing({ videoUri });
  const bytes = readFileSync(clips.blue);
  writeFileSync(videoUri, bytes.subarray(0, 100));
  await expect.poll(() => show.state.media.phase).not.toBe('opening');
  appendFileSync(videoUri, bytes.subarray(100));
  await expect.poll(() => colourOf(show.levels())).toBe('blue');
  expect(show.state.media).toMatchObject({ phase: 'ready', seconds: 0.8 });
});

it('plays a missing clip that is copied back slowly, once it is whole', async () => {
  const videoUri = join(tempFolder(), 'plate.mov');
  const show = await playing({ videoUri });
  await expect.poll(() => show.state.media.phase).toBe('missing');
  const bytes = readFileSync(clips.red);
  writeFileSync(videoUri, bytes.subarray(0, bytes.length >> 1));
  await expect.poll(() => show.state.media.phase).toBe('failed');
  appendFileSync(videoUri, bytes.subarray(bytes.length >> 1));
  await expect.poll(show.coloursSent).toEqual(['red']);
});

it('says when a playing clip is spoilt or removed, and keeps its light', async () => {
  const videoUri = join(tempFolder(), 'plate.mov');
  copyFileSync(clips.red, videoUri);
  const show = await playing({ videoUri });
  await expect.poll(show.coloursSent).toEqual(['red']);
  writeFileSync(videoUri, 'a failed export');
  await expect.poll(show.notices).toEqual([expect.stringContaining('plate.mov has changed and can’t be played')]);
  rmSync(videoUri);
  await expect.poll(() => show.notices().slice(1)).toEqual([expect.stringContaining('plate.mov has gone')]);
  expect(show.coloursSent()).toEqual(['red']);
});
