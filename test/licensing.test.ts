import { expect, test } from 'vitest';

import { goTo, openRig } from './support/rig';

const LAMPS = {
  source: { generatorType: 'solid' },
  fixtures: [1, 2, 3].map((startUniverse) => ({ profileId: 'bundled:generic/dimmer', startUniverse })),
};

test('a failed purchase says why and keeps the tier, and a good one sends more universes', async () => {
  const { app, wire } = await openRig(LAMPS, { tier: 'player', store: 'succeed' });
  const tier = () => app.page.getByRole('status', { name: 'Current tier' }).innerText();
  await app.press('Output');
  await goTo(app, 'Licence');
  await app.text('No payment is taken').waitFor();

  for (const [outcome, message] of [
    ['cancel', 'The purchase was cancelled.'],
    ['unreachable', /The store can.t be reached/],
    ['timeOut', 'The store did not answer in time'],
  ]) {
    app.setStore(outcome);
    await app.press('Get Artist');
    await app.text(message).waitFor();
    expect(await tier()).toMatch(/^Player/);
  }
  expect(wire.levels(3)).toEqual([]);

  app.setStore('succeed');
  await app.press('Get Artist');
  await expect.poll(tier).toMatch(/^Artist\s+Yearly, until/);
  await expect.poll(() => wire.levels(3, 1)).toEqual([255]);
  expect(await app.axe()).toEqual([]);

  app.setStore('timeOut');
  await app.press('Restore');
  await app.press('Output');
  await expect.poll(() => wire.terminated.length).toBe(9);
});

test('a licence warns before it lapses, and keeps sending until Output goes off', async () => {
  const { app, wire } = await openRig(LAMPS);
  const lapseIn = (ms) =>
    app.setLicence({ tier: 'pro', kind: 'quarter', expiresAt: new Date(Date.now() + ms).toISOString() });
  await app.press('Output');
  await lapseIn(6 * 24 * 3600 * 1000);
  await app.text('Licence ends soon').waitFor();
  await expect.poll(() => wire.levels(3, 1)).toEqual([255]);

  await lapseIn(3000);
  await app.text('Licence has lapsed').waitFor();
  expect(wire.terminated).toEqual([]);
  await app.press('Output');
  await expect.poll(() => wire.terminated.length).toBe(9);
  await app.text('Preview only').waitFor();
  await app.press('Output');
  await app.text('No licence').waitFor();
  expect(app.saved().fixtures).toHaveLength(3);
});

test('below Pro, a project on Reaction diffusion sends nothing and says why', async () => {
  const { app, wire } = await openRig({ ...LAMPS, source: { generatorType: 'reactionDiffusion' } }, { tier: 'show' });
  await app.press('Output');
  await app.text('Output on').waitFor();
  await app.text('Source needs Pro').waitFor();
  await goTo(app, 'Licence');
  expect(wire.packets).toEqual([]);

  await app.press('Get Pro');
  await expect.poll(() => wire.levels(1)).toHaveLength(512);
});
