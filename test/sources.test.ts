import { readdirSync, statSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';

import { moreFramesAt } from './host/watching';
import { DONGLE_COLOUR, fakeCamera } from './support/camera';
import { putFile, runDapple, spawnDapple, tempFolder } from './support/cli';
import { frameNumber, hourLongClip, numberedClip, paintedClip, PRORES } from './support/clips';
import { distance } from './support/decoding';
import { ffmpegsWith } from './support/processes';
import { goTo, openRig } from './support/rig';

const AMBER = [230, 140, 30];
const folder = tempFolder();
let amber, hourLong;

beforeAll(async () => {
  amber = await paintedClip(folder, () => AMBER, { name: 'amber.mov', width: 1280, height: 720 });
  hourLong = await hourLongClip(folder);
});

async function openSource(source, env) {
  const project = { source, fixtures: [{ profileId: 'bundled:generic/rgb' }] };
  const { app, wire } = await openRig(project, { env });
  await app.press('Output');
  await goTo(app, 'Source');
  return {
    app,
    wire,
    lampShows: (rgb) => expect.poll(() => distance(wire.levels(1, 3), rgb)).toBeLessThanOrEqual(2),
    async pick(button, path) {
      await app.press(button);
      await app.page.getByRole('textbox', { name: 'Path' }).fill(path);
      await app.page.keyboard.press('Enter');
    },
  };
}

test('a missing clip is asked for and relinked, and an unplayable one changes nothing', async () => {
  const { app, wire, pick, lampShows } = await openSource({ videoUri: join(folder, 'card', 'amber.mov') });
  await app.text('The clip amber.mov is missing').waitFor();
  expect(wire.frames).toEqual([]);

  await pick('Find the clip', amber);
  await app.press('Not now');
  await lampShows(AMBER);
  const preview = app.page.getByRole('img', { name: 'Live picture' }).last().locator('canvas');
  const shown = () =>
    preview.evaluate((canvas) => [canvas.width, ...canvas.getContext('2d').getImageData(9, 9, 1, 1).data]);
  await expect.poll(async () => distance(await shown(), [640, ...AMBER])).toBeLessThanOrEqual(2);

  await pick('Replace file', putFile(join(folder, 'notes.mp4'), 'Not a clip'));
  await app.text("This file can't be played; try pre-optimizing").waitFor();
  await app.press(app.page.getByRole('alert').getByRole('button', { name: 'Pre-optimize' }));
  await app.page
    .getByRole('alert')
    .filter({ hasText: 'notes.mp4 can’t be pre-optimized' })
    .getByRole('button', { name: 'Dismiss' })
    .waitFor();
  await expect.poll(() => app.saved().sources[0].videoUri).toBe(amber);
  expect(wire.frames.filter(({ levels }) => distance(levels, AMBER) > 1)).toHaveLength(0);
  expect([...(await app.axe()), ...app.errors]).toEqual([]);
});

test('pre-optimizing shows its progress, can be cancelled, and ends on the copy', async () => {
  const { app, pick, lampShows } = await openSource(null);
  const copies = () => readdirSync(app.home, { recursive: true }).filter((name) => /\.(mov|partial)$/.test(name));
  const accept = () =>
    app.press(app.page.getByRole('dialog').getByRole('button', { name: 'Pre-optimize', exact: true }));

  await pick('Choose from Files', hourLong);
  await accept();
  await app.page.getByRole('progressbar', { name: 'Pre-optimizing' }).waitFor();
  await app.press('Cancel');
  await app.text(/^Pre-optimizing/).waitFor({ state: 'hidden' });
  expect(copies()).toEqual([]);

  await pick('Replace file', amber);
  await accept();
  await app.text('Optimized clip').waitFor();
  await expect
    .poll(() => app.saved().sources[0])
    .toMatchObject({ videoUri: amber, optimizedUri: join(app.home, ...copies()) });
  await lampShows(AMBER);
});

test('a paused clip stays on its frame when its copy takes over', async () => {
  const { app, wire } = await openSource({ videoUri: await numberedClip(folder, { frames: 900, fps: 5 }) });
  await expect.poll(() => frameNumber(wire.levels(1, 3))).toBeGreaterThan(2);
  await app.press('Pause');
  await app.control('Play').waitFor();
  await moreFramesAt(wire);
  const pausedOn = frameNumber(wire.levels(1, 3));
  wire.clear();

  await app.press('Pre-optimize');
  await expect.poll(() => app.saved().sources[0].optimizedUri, { timeout: 60_000 }).toBeTruthy();
  await moreFramesAt(wire);
  expect(new Set(wire.frames.map(({ levels }) => frameNumber(levels)))).toEqual(new Set([pausedOn]));
});

test('a loop is decoded again only while a page watches it', async () => {
  const videoUri = await numberedClip(folder, { frames: 150, fps: 50 });
  const { app, wire } = await openSource({ videoUri });
  await moreFramesAt(wire, 200);
  await expect.poll(() => ffmpegsWith(videoUri)).not.toEqual([]);
  await app.page.close();
  await expect.poll(() => ffmpegsWith(videoUri)).toEqual([]);
});

test.runIf(process.platform === 'linux')(
  'a dongle appears, lights the lamps, and survives being unplugged',
  async () => {
    const camera = fakeCamera(folder);
    const { app, wire, lampShows } = await openSource(null, camera.env);
    await app.press('Camera');
    await app.control('Test camera').waitFor();
    expect(await app.control(/USB Video/).count()).toBe(0);
    camera.plugDongle();
    await app.press(/USB Video/);
    await lampShows(DONGLE_COLOUR);

    camera.unplugDongle();
    await app.text('No signal from USB Video').waitFor();
    wire.clear();
    await lampShows(DONGLE_COLOUR);
    camera.plugDongle();
    await app.text('No signal from USB Video').waitFor({ state: 'hidden' });
    expect([...(await app.axe()), ...app.errors]).toEqual([]);
  },
);

test('dapple optimize writes a copy, replaces no file, and leaves nothing after Ctrl-C', async () => {
  const cwd = tempFolder();
  const made = await runDapple(['optimize', amber, 'copy.mp4'], { cwd });
  expect(made).toMatchObject({ status: 0, stdout: 'copy.mp4\n', stderr: expect.stringContaining('#] 100%') });
  const again = await runDapple(['optimize', amber, 'copy.mp4'], { cwd });
  expect(again).toMatchObject({ status: 1, stderr: expect.stringContaining('already exists') });

  const running = spawnDapple(['optimize', hourLong, 'long.mov'], { cwd });
  await expect.poll(() => readdirSync(cwd)).toHaveLength(2);
  expect(await running.stop()).toMatchObject({ status: 1, stderr: expect.stringContaining('Nothing was written') });
  expect(readdirSync(cwd)).toEqual(['copy.mp4']);
});

test('a still plays, a damaged one leaves it playing, and Pre-optimize rescues a clip that is cut short', async () => {
  const TEAL = [20, 160, 170];
  const asStill = (name) => paintedClip(folder, () => AMBER, { name, filters: ['null'], encode: [] });
  const [still, damaged] = [await asStill('still.png'), await asStill('damaged.png')];
  const cut = await paintedClip(folder, () => TEAL, { frames: 50, encode: [...PRORES, '-movflags', 'faststart'] });
  for (const path of [damaged, cut]) truncateSync(path, Math.floor(statSync(path).size * 0.6));
  const { app, wire, pick, lampShows } = await openSource({ videoUri: join(folder, 'gone.mov') });

  await pick('Find the clip', still);
  await lampShows(AMBER);
  await pick('Replace file', damaged);
  await app.text('damaged.png is damaged or cut short. Copy or export it again.').waitFor();
  await pick('Replace file', cut);
  const refusal = app.page.getByRole('alert').filter({ hasText: 'It is cut short' });
  await refusal.waitFor();
  expect(wire.frames.filter(({ levels }) => distance(levels, AMBER) > 0)).toHaveLength(0);
  await app.press(refusal.getByRole('button', { name: 'Pre-optimize' }));
  await lampShows(TEAL);
});
