// Takes with real clips, from the built command to a real socket.
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { homeWith, putFile, runDapple, spawnDapple, startHost, tempFolder } from '../support/cli';
import { frameNumber, H264, numberedClip, paintedClip, REC709_420 } from '../support/clips';
import { connect } from '../support/connect';
import { ffmpegsWith } from '../support/processes';
import { startReceiver } from '../support/receiver';
import { withoutRepeats } from '../support/take';

const PATIENT = { timeout: 30_000 };
const LAMP = { profileId: 'bundled:generic/rgb' };
let videoUri;

beforeAll(async () => {
  const oneKeyFrame = [...H264, '-g', '250', '-sc_threshold', '0'];
  videoUri = await numberedClip(tempFolder(), { frames: 200, filters: REC709_420, encode: oneKeyFrame });
});

async function write(fields, tier = 'pro') {
  const wire = await startReceiver();
  onTestFinished(wire.close);
  const home = homeWith(tier);
  const project = { formatVersion: 2, fixtures: [LAMP], output: { targets: [wire.target] }, ...fields };
  const numbers = () => withoutRepeats(wire.frames.map(({ levels }) => frameNumber(levels)));
  return { wire, home, numbers, path: putFile(join(home, 'projects/p.dapple'), project) };
}

test('play loops a trim far from a key frame, and names the other sources’ faults', async () => {
  const others = [{ videoUri: 'gone.mov' }, { name: 'Coral', generatorType: 'reactionDiffusion' }];
  const { home, path, numbers } = await write({ sources: [{ videoUri, in: 6, out: 6.4 }, ...others] }, 'show');
  const play = spawnDapple(['play', path], { home });
  await expect.poll(() => numbers().length, PATIENT).toBeGreaterThan(50);
  const { stderr, status } = await play.stop();
  expect([numbers()[0], status]).toEqual([150, 0]);
  expect([...new Set(numbers())].sort()).toEqual(Array.from({ length: 10 }, (_, at) => 150 + at));
  expect(stderr).toMatch(/Coral needs Pro[^]*Clip is missing.*gone\.mov/);
});

test('play refuses a live clip whose In is past its end, and sends nothing, even for a pinned lamp', async () => {
  const sources = [
    { videoUri, name: 'Drive', in: 12 },
    { id: 'fire', generatorType: 'noiseFire' },
  ];
  const { home, path, wire } = await write({ sources, fixtures: [{ ...LAMP, sourceId: 'fire' }] });
  const { stderr, status } = await runDapple(['play', path], { home });
  expect(stderr).toContain('In (12 s) is past the end of Drive, which is 8 s long.');
  expect([status, wire.packets.length]).toEqual([1, 0]);
});

test('a waiting clip rests with a thumbnail at its In, and one whose file has gone does not go live', async () => {
  const other = await paintedClip(tempFolder(), () => [40, 40, 220], { frames: 200 });
  const sources = [
    { id: 'a', videoUri, in: 2, speed: 0 },
    { id: 'b', videoUri, in: 4, speed: 0 },
    { id: 'c', videoUri: other },
  ];
  const { home, numbers } = await write({ sources });
  const host = await startHost({ home });
  onTestFinished(() => host.stop());
  const show = await connect(host.address);
  await show.openProject('p');
  show.command({ type: 'watch', watch: { cells: true, picture: false, control: false, universes: [] } });
  show.command({ type: 'output', on: true });
  await expect.poll(() => Object.keys(show.state.thumbnails).length, PATIENT).toBe(3);
  expect(['a', 'b'].map((id) => frameNumber(show.state.thumbnails[id].pixels))).toEqual([50, 100]);
  await expect.poll(() => ffmpegsWith(other), PATIENT).toEqual([]);

  rmSync(other);
  await expect.poll(() => show.state.sources.c.phase, PATIENT).toBe('missing');
  await show.change({ project: { sourceId: 'c' } });
  await expect
    .poll(() => show.events.findLast(({ type }) => type === 'status').status.take.wantedId, PATIENT)
    .toBe('c');
  await show.change({ project: { sourceId: 'b' } });
  await expect.poll(numbers, PATIENT).toEqual([50, 100]);
  show.command({ type: 'seek', sourceId: 'b', seconds: 7 });
  await expect.poll(numbers, PATIENT).toEqual([50, 100, 175]);
  show.command({ type: 'backToOne' });
  await expect.poll(numbers, PATIENT).toEqual([50, 100, 175, 100]);
});
