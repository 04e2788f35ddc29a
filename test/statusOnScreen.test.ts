import { expect, test } from 'vitest';

import { putLicence, spawnDapple } from './support/cli';
import { ffmpeg } from './support/clips';
import { LAMP_LEVELS, oneLamp } from './support/oneLamp';
import { goTo, openRig } from './support/rig';

const { source } = oneLamp();
const fixtures = [1, 2, 3].map((startUniverse) => ({ profileId: 'bundled:generic/rgb', startUniverse }));

test('a rig over its tier stands in the status until a purchase elsewhere lifts it', async () => {
  const { app, wire } = await openRig({ source, fixtures }, { tier: 'player' });
  const fillOf = (reading) =>
    app.control(`Universe health: ${reading}`).evaluate((chip) => getComputedStyle(chip).backgroundColor);
  await app.press('Output');
  const amber = await fillOf('2/3 OK');
  await app.press('Universe health: 2/3 OK');
  await app.page.getByRole('dialog').getByText('Tier allows 2 universes, which leaves out 1 fixture.').waitFor();
  await app.press('Close');
  expect(wire.levels(3)).toEqual([]);

  putLicence(app.home, { tier: 'pro', expiresAt: '2099-01-01T00:00:00Z' });
  expect(await fillOf('3/3 OK')).not.toBe(amber);
  await expect.poll(() => wire.levels(3, 3)).toEqual(LAMP_LEVELS);
  await app.press('Blackout');
  await expect.poll(() => fillOf('3/3 OK')).toBe(amber);

  await goTo(app, 'Licence');
  await app.press('Lifetime');
  await app.press('Get Show');
  const warning = 'Show sends 20 universes, and Reaction diffusion stops.';
  await app.text(warning).waitFor();
  await app.press('Get');
  const current = () => app.page.getByRole('status', { name: 'Current tier' }).innerText();
  await expect.poll(current).toContain(warning);
  expect(await current()).toMatch(/^Pro/);
  expect(await app.control('Included in Show').isDisabled()).toBe(true);
  expect(wire.terminated).toEqual([]);
});

test('the feed holds its frame through a restart, says so only off camera, and carries on', async () => {
  const { app } = await openRig({ project: { name: 'Night' }, source, fixtures }, { input: 'mouse' });
  await goTo(app, 'Output');
  await app.press('Clean feed');
  const [feed] = await Promise.all([app.page.context().waitForEvent('page'), app.press('Open feed window')]);
  const note = feed.getByText('the last frame is held');
  const centre = async () => [
    ...(await ffmpeg(
      ['-i', 'pipe:0', '-vf', 'format=rgb24,crop=1:1', '-f', 'rawvideo', 'pipe:1'],
      await feed.screenshot(),
    )),
  ];
  await expect.poll(centre).toEqual(LAMP_LEVELS);

  await app.host().stop();
  await note.waitFor();
  await feed.getByRole('button', { name: 'Full screen' }).click();
  await note.waitFor({ state: 'hidden' });
  expect([await feed.title(), await centre()]).toEqual(['Held: Dapple clean feed', LAMP_LEVELS]);

  const again = spawnDapple(['--no-open', '--port', new URL(app.host().address).port], { home: app.home });
  await expect.poll(() => again.output.stdout).toContain('token');
  const address = new URL(again.output.stdout);
  const isSetUp = new Promise((resolve) =>
    feed.on('websocket', (socket) => socket.url().endsWith(address.search) && socket.once('framereceived', resolve)),
  );
  await app.page.goto(address.href);
  await isSetUp;
  expect(await centre()).toEqual(LAMP_LEVELS);

  await app.press(app.text('Night'));
  await expect.poll(() => feed.title()).toBe('Dapple clean feed');
  expect(await centre()).toEqual(LAMP_LEVELS);
  await goTo(app, 'Output');
  await app.text('Feed window is open').waitFor();
  await app.press('Mirror');
  await expect.poll(centre).toEqual([0, 0, 0]);
  await again.stop();
});
