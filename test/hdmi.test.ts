import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { WATERMARK } from '../src/show/media/service';
import { tempFolder } from './support/cli';
import { ffmpeg, paintedClip } from './support/clips';
import { controlLevels, startConsole } from './support/console';
import { distance } from './support/decoding';
import { goTo, openRig } from './support/rig';

const [COLUMNS, ROWS, CELL] = [16, 9, 40];
const WINDOW = { width: COLUMNS * CELL, height: ROWS * CELL };
const CHANNELS = COLUMNS * ROWS * 3;
const GRADE = { exposure: 0.5, saturation: 1.3, lift: [0.05, 0, -0.05], gamma: [1.4, 1, 0.8], pan: 67.5, tilt: -20 };

let clip;
beforeAll(async () => {
  const paint = (x, y) => [x / 6, y / 3.5, 100 + 80 * Math.sin((x + y) / 150)];
  clip = await paintedClip(tempFolder(), paint, { width: 1280, height: 720 });
});

async function openFeed({ tier, source, grade }) {
  const wall = {
    profileId: 'bundled:generic/rgb',
    pixelCols: COLUMNS,
    pixelRows: ROWS,
    rect: { x: 0, y: 0, w: 1, h: 1 },
  };
  const project = {
    project: { grade },
    source,
    fixtures: [wall],
    input: { enabled: true, protocol: 'artnet' },
  };
  const { app, wire } = await openRig(project, { tier, input: 'mouse' });

  async function openWindow() {
    await goTo(app, 'Output');
    await app.press('Clean feed');
    const [feed] = await Promise.all([app.page.context().waitForEvent('page'), app.press('Open feed window')]);
    await feed.setViewportSize(WINDOW);
    await app.text('Feed window is open').waitFor();
    await feed.getByRole('button', { name: 'Full screen' }).click();
    await feed.getByRole('button').waitFor({ state: 'hidden' });
    return feed;
  }
  return { app, wire, openWindow };
}

/** The mean of what the window really shows under each cell. */
async function cellsShown(feed) {
  const pixels = await ffmpeg(
    ['-i', 'pipe:0', '-pix_fmt', 'rgb24', '-f', 'rawvideo', 'pipe:1'],
    await feed.screenshot(),
  );
  const means = Array(CHANNELS).fill(0);
  pixels.forEach((value, at) => {
    const [x, y] = [Math.floor(at / 3) % WINDOW.width, Math.floor(at / 3 / WINDOW.width)];
    means[(Math.floor(y / CELL) * COLUMNS + Math.floor(x / CELL)) * 3 + (at % 3)] += value / CELL ** 2;
  });
  return means;
}

test('the clean feed shows what the lamps get, at the clip’s resolution, and never disturbs them', async () => {
  const { app, wire, openWindow } = await openFeed({ source: { videoUri: clip }, grade: GRADE });
  await app.press('Output');
  await expect.poll(() => wire.frames.length).toBeGreaterThan(0);
  const lamps = wire.levels(1, CHANNELS);
  expect(new Set(lamps).size).toBeGreaterThan(100);

  const feed = await openWindow();
  const mismatch = async () => distance(await cellsShown(feed), wire.levels(1, CHANNELS));
  await expect.poll(mismatch).toBeLessThan(2.5);
  expect(await feed.locator('canvas').evaluate(({ width, height }) => [width, height])).toEqual([1280, 720]);
  await feed.close();
  await app.text('No feed window').waitFor();
  expect(wire.terminated).toEqual([]);
  expect(wire.frames.filter(({ levels }) => distance(levels, lamps) > 0)).toHaveLength(0);
  expect(app.errors).toEqual([]);
});

test('the feed follows a console’s grade of a generator, even with the app’s page closed', async () => {
  const source = { generatorType: 'solid', params: { colour: { model: 'rgb', r: 100, g: 60, b: 20 } } };
  const { app, openWindow } = await openFeed({ tier: 'player', source });
  const feed = await openWindow();
  const distanceFrom = (rgb) => async () =>
    distance(
      await cellsShown(feed),
      Array(COLUMNS * ROWS)
        .fill(rgb)
        .flat(),
    );
  await expect.poll(distanceFrom([100, 60, 20])).toBeLessThan(0.01);

  await app.page.close();
  const desk = await startConsole({ protocol: 'artnet' });
  onTestFinished(() => desk.close());
  desk.hold(10, controlLevels({ gain: [255, 128, 128] }));
  await expect.poll(distanceFrom([200, 60, 20])).toBeLessThan(0.01);
});

test('with no licence the feed carries the watermark, until one is bought', async () => {
  const { app, openWindow } = await openFeed({ tier: 'none', source: { videoUri: clip } });
  const feed = await openWindow();
  await feed.getByText(WATERMARK).waitFor();
  await expect.poll(async () => (await cellsShown(feed)).at(-3)).toBeGreaterThan(200);
  const marked = await cellsShown(feed);

  await app.setLicence({ tier: 'player' });
  await feed.getByText(WATERMARK).waitFor({ state: 'hidden' });
  expect(distance(await cellsShown(feed), marked)).toBeGreaterThan(10);
});
