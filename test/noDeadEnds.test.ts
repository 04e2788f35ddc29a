import { join } from 'node:path';
import { expect, test } from 'vitest';

import type { App } from './support/app';
import { putFile, tempFolder } from './support/cli';
import { generatedClip } from './support/clips';
import { goTo, openRig } from './support/rig';

const KEY = { name: 'Key', profileId: 'bundled:generic/rgb' };
const PROJECT = { sources: [{ generatorType: 'solid' }, { generatorType: 'noiseFire' }], fixtures: [KEY] };

async function typePath(app: App, path: string, button: string) {
  await app.textbox('Path').last().fill(path);
  await app.press(button);
}

test('a long sheet shows its errors alone, its toast covers no notice, and a wrong folder keeps the picker', async () => {
  const { app } = await openRig(PROJECT, { size: 'tablet' });
  const rows = Array.from({ length: 60 }, (_, at) => `Par ${at + 1},2,${at === 55 ? 600 : 1 + 3 * at},RGB`);
  const sheet = putFile(join(tempFolder(), 'patch.csv'), ['Name,Universe,Address,Type', ...rows].join('\n'));
  await app.press('Output', 'Menu', 'Add fixture', 'Import CSV', 'Choose file');
  await typePath(app, sheet, 'Go');
  await app.press('Show only errors');
  await expect.poll(() => app.page.getByRole('group', { name: /^Line / }).count()).toBe(1);
  await app.press('Correct Par 56');
  await app.setNumber('Address', 400);
  await app.press('Done');
  await app.control('Correct Par 1').waitFor();

  const [toast] = await Promise.all([app.text('Imported 60 fixtures').boundingBox(), app.press('Import 60 rows')]);
  const take = await app.page.getByRole('group', { name: 'Take', exact: true }).boundingBox();
  expect(toast.y + toast.height).toBeLessThan(take.y);

  const drive = tempFolder();
  putFile(join(drive, 'Night/Night.dapple'), { fixtures: [{ ...KEY, name: 'Moon' }] });
  await app.press('Back', 'Open an exported folder');
  await typePath(app, drive, 'Use this folder');
  await app.text('holds no Dapple project').waitFor();
  await app.press('Night', 'Use this folder', 'Stop and open');
  await app.control(/^Moon/).waitFor();
  expect(app.errors).toEqual([]);
});

test('a small phone held sideways has a bar to scrub, and Next stays among the take’s numbers', async () => {
  const videoUri = await generatedClip(join(tempFolder(), 'red.mp4'), 'color=red:s=64x36:d=1');
  const { app } = await openRig({ sources: [{ videoUri }], fixtures: [KEY] });
  await app.page.setViewportSize({ width: 640, height: 360 });
  await app.press(/^Key/);
  const bar = app.page.getByRole('slider', { name: 'Scrub bar' });
  await expect.poll(async () => (await bar.boundingBox()).width).toBeGreaterThan(150);

  await app.press(/^Fade: /);
  await app.control('Set').waitFor();
  const next = app.page.getByRole('button', { name: 'Next', exact: true, disabled: false });
  while (await next.count()) await app.press(next);
  expect(['Fade', 'Time', 'In', 'Out']).toContain(await app.page.getByRole('dialog').getAttribute('aria-label'));
});

test('a locked project’s fixtures take a saved profile in one step, and a double tap adds or takes one gel', async () => {
  const { app, wire } = await openRig({ ...PROJECT, project: { locked: true }, fixtures: [] });
  await app.press('Add fixture', 'New profile');
  await app.textbox('Name').last().fill('Wand');
  await app.press('Add Red', 'Add Green', 'Add Blue', 'Save', 'Add');
  await goTo(app, 'Add fixture');
  await app.press(/^Wand My profile/, 'Edit profile');
  await app.setNumber('Cells', 2);
  await app.press('Add White', 'Save');
  await app.text('The Stage is locked. Updating leaves it unlocked.').waitFor();
  await app.press('Unlock and update', 'Back', 'Output');
  await expect.poll(() => wire.levels(1, 4)).toEqual([255, 255, 255, 255]);

  await app.press(/^Colour of Wand/, '3200 K');
  await app.doubleTap(app.control('½ CTB'));
  await app.control(/^Kelvin: 4264/).waitFor();
  await app.press('½ CTB');
  await app.control(/^Kelvin: 63\d\d/).waitFor();
  await app.doubleTap(app.control('Take off ½ CTB'));
  await app.control(/^Kelvin: 4264/).waitFor();
});
