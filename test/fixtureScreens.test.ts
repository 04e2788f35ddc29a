import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';

import { tierLimitMessage } from '../src/model/licence';
import { putFile, tempFolder } from './support/cli';
import { GLOWWORM, zipped } from './support/gdtf';
import { goTo, openRig } from './support/rig';

const ORANGE = { generatorType: 'solid', params: { colour: { model: 'rgb', r: 200, g: 100, b: 50 } } };

const type = (app, name, text) => app.textbox(name).last().fill(text);
const savedFixtures = (app) => expect.poll(() => app.saved().fixtures);
const switchOutputOn = (app) => app.press(app.page.getByRole('switch', { name: /^Output/ }).last());

async function chooseSheet(app, rows) {
  await app.press('Choose file');
  await type(app, 'Path', putFile(join(tempFolder(), 'patch.csv'), rows.join('\n')));
  await app.page.keyboard.press('Enter');
}

describe('the fixture library', () => {
  it('imports a GDTF lamp, refuses a damaged one, and keeps the fixture when the lamp is deleted', async () => {
    const { app, wire } = await openRig({ source: ORANGE }, { size: 'small' });
    async function importGdtf(bytes) {
      const path = join(tempFolder(), 'lamp.gdtf');
      writeFileSync(path, bytes);
      await app.press('Import GDTF');
      await type(app, 'Path', path);
      await app.page.keyboard.press('Enter');
    }
    await goTo(app, 'Add fixture');
    await importGdtf(zipped(GLOWWORM).slice(0, 99));
    await app.text(/^lamp.gdtf can’t be imported. It is damaged/).waitFor();
    await importGdtf(zipped(GLOWWORM));
    await app.text(/It needs 2 start addresses/).waitFor();
    await expect.poll(app.axe).toEqual([]);
    await app.press('Add');

    await goTo(app, 'Add fixture');
    for (const name of [/^Glowworm/, 'Delete profile', 'Delete']) await app.press(name);
    await app.text('Glowworm').waitFor({ state: 'hidden' });
    await switchOutputOn(app);
    await expect.poll(() => wire.levels(1, 6)).toEqual([200, 100, 50, 200, 100, 50]);
    expect(app.errors).toEqual([]);
  });

  it('adds real lamps that light at once, and changes a fixture’s mode', async () => {
    const { app, wire } = await openRig({ source: ORANGE }, { size: 'small' });
    await goTo(app, 'Add fixture');
    await app.press('Category: All categories');
    await app.press('Hazer');
    await type(app, 'Search lamps', 'sky s60');
    await app.press('Show all lamps');
    await app.press('Manufacturer: All makers');
    await app.press('ARRI');
    await type(app, 'Search lamps', 's60');
    await expect.poll(app.axe).toEqual([]);

    await app.press(/^Skypanel S60C/);
    await app.press(/^P04: RGBW 8bit 9 channels, 1 pixel/);
    await app.page.getByRole('img', { name: /^Channel 6.*Fan Control/ }).waitFor({ state: 'attached' });
    await expect.poll(app.axe).toEqual([]);
    await app.press('Add');
    await switchOutputOn(app);
    await expect.poll(() => wire.levels(1, 6)).toEqual([255, 200, 100, 50, 50, 0]);

    await app.press('Edit');
    await app.press(/P04: RGBW 8bit/);
    await app.press(/^P01/);
    await app.press('Use this mode');
    await expect.poll(() => wire.levels(1, 8)).toEqual([255, 0, 133, 255, 200, 100, 50, 50]);
    expect(app.errors).toEqual([]);
  });

  it('fits a phone held sideways, shows the lamps just added, and keeps each in one universe', async () => {
    const { app } = await openRig({ source: ORANGE });
    await app.page.setViewportSize({ width: 844, height: 390 });
    await goTo(app, 'Add fixture');
    await type(app, 'Search lamps', 'titan tube');
    await app.press(/^FP1 Titan Tube/);
    await app.press(/^44: RGBAW/);
    expect((await app.page.getByRole('radiogroup', { name: 'Mode' }).boundingBox()).height).toBeGreaterThan(200);
    await app.setNumber('Quantity', 7);
    await app.press('Add');
    const added = app.control('7 fixtures 1/1–2/80');
    await expect.poll(async () => (await added.boundingBox()).y).toBeLessThan(300);

    for (const control of [added, 'FP1 Titan Tube 7 2/1', 'Patch and position']) await app.press(control);
    await app.setNumber('Address', 500);
    await app.text('A lamp listens to one universe').waitFor();
    await app.press('Use a free address');
    await app.text('Universe 2 · 2/1–2/80').waitFor();
  });

  it('adds several grids at once, and stays open when they pass the cell cap', async () => {
    const { app } = await openRig({}, { size: 'tablet', theme: 'light' });
    await goTo(app, 'Add fixture');
    await app.press(/^RGB Generic/);
    await app.setNumber('Columns', 40);
    await app.setNumber('Rows', 30);
    await app.setNumber('Quantity', 3);
    await app.press('Add');
    await app.text('at most 2,560 cells').waitFor();
    await app.setNumber('Rows', 2);
    await expect.poll(app.axe).toEqual([]);
    await app.press('Add');
    await savedFixtures(app).toMatchObject(
      [1, 241, 481].map((startAddress) => ({ startAddress, pixelCols: 40, pixelRows: 2 })),
    );
  });
});

describe('the profile builder', () => {
  it('asks before a reload drops a new profile, and offers the saved one whatever was searched for', async () => {
    const { app } = await openRig({}, { size: 'tablet' });
    await goTo(app, 'Add fixture');
    await type(app, 'Search lamps', 'glowworm');
    await app.press('New profile');
    await type(app, 'Name', 'Wand');
    await app.press('Add Red');
    const asked = app.page.waitForEvent('dialog').then((question) => question.dismiss());
    await app.page.evaluate('setTimeout(() => location.reload())');
    await asked;

    await app.press('Save');
    await app.control(/^Wand My profile/).waitFor();
    await app.press('Add');
    await savedFixtures(app).toMatchObject([{ name: 'Wand 1' }]);
  });

  it('saves only a whole profile, and a project keeps its copy through edits and deletion', async () => {
    const { app, wire } = await openRig({ source: ORANGE }, { size: 'tablet' });
    await goTo(app, 'Add fixture');
    await app.press('New profile');
    await type(app, 'Name', 'Wand');
    await app.press('Save');
    await app.text('Add at least one channel.').waitFor();
    for (const chip of ['Dimmer Fine', 'Red', 'Green', 'Blue', 'Fan']) await app.press(new RegExp(`^Add ${chip}`));
    await app.press('Save');
    await app.text('Dimmer Fine has no coarse channel.').waitFor();
    await app.press('Back');
    await app.press('Keep editing');

    await app.press(/^Channel 1\b/);
    await app.press('Remove');
    await app.press(/^Channel 2\b/);
    await app.press('Move earlier');
    await app.press('Done');
    await app.press(/^Channel 4\b/);
    await app.setNumber('Default value', 40);
    await app.press('Done');
    await app.setNumber('Cells', 2);
    await app.text('Footprint: 7 channels').waitFor();
    await expect.poll(app.axe).toEqual([]);
    await app.press('Save');
    await app.press(/^Wand My profile/);
    await app.press('Add');
    await savedFixtures(app).toHaveLength(1);

    await app.restart();
    await goTo(app, 'Add fixture');
    await app.press(/^Wand My profile/);
    await app.press('Edit profile');
    await app.setNumber('Cells', 5);
    await app.press('Save');
    await app.text('Update 1 fixture?').waitFor();
    await app.press('Not now');
    await app.press(/^Wand My profile/);
    await app.text('16 channels, 5 pixels').waitFor();
    await app.press('Edit profile');
    await app.press('Delete profile');
    await app.press('Delete');
    await type(app, 'Search lamps', 'wand');
    await app.text('No lamp matches').waitFor();

    await switchOutputOn(app);
    await expect.poll(() => wire.levels(1, 8)).toEqual([100, 200, 50, 100, 200, 50, 40, 0]);
    expect(app.errors).toEqual([]);
  });
});

describe('CSV import', () => {
  it('offers the sheet’s mode for a chosen lamp, and keeps the rows in view when a tablet turns', async () => {
    const { app } = await openRig({}, { size: 'tablet' });
    await goTo(app, 'Add fixture');
    await app.press('Import CSV');
    await chooseSheet(app, ['Name,Address,Type,Mode', 'Key,1/1,SkyPanel S60,Mode 6', 'Tape,2/1,RGB,Disco']);
    for (const name of ['Choose lamp', /^Skypanel S60C/, 'Use this mode']) await app.press(name);
    for (const name of ['Choose mode', /^16-bit/, 'Use this mode']) await app.press(name);

    await app.page.setViewportSize({ width: 820, height: 1180 });
    for (const name of ['Correct Tape', /^Generic RGB/, 'Use this mode', 'Done']) await app.press(name);
    await app.press('Import 2 rows');
    await savedFixtures(app).toMatchObject([{ modeName: 'P06: CCT & RGBW 16bit' }, { modeName: '16-bit' }]);
  });

  it('says so when the rows pass the tier', async () => {
    const { app } = await openRig({}, { tier: 'player' });
    await goTo(app, 'Add fixture');
    await app.press('Import CSV');
    await chooseSheet(app, ['Address,Type', '1/1,Dimmer', '2/1,Dimmer', '3/1,Dimmer']);
    await app.press('Preview');
    await Promise.all([app.text(tierLimitMessage('player')).waitFor(), app.press('Import 3 rows')]);
  });

  it('takes corrected columns, picked and built lamps and ticks, as one undo step with Send off', async () => {
    const { app } = await openRig({ source: ORANGE });
    await switchOutputOn(app);
    await goTo(app, 'Add fixture');
    await app.press('Import CSV');
    await chooseSheet(app, ['Dear crew', 'The call is at six.']);
    await app.text('This file is not a patch sheet').waitFor();

    await chooseSheet(app, [
      'Name,Slot,Type',
      'Key,1,Dimmer',
      'Left,11,Firefly',
      'Right,21,Firefly',
      'Neon,31,Glowworm',
    ]);
    await app.press('Address: No column');
    await app.press(/^Slot/);
    await expect.poll(app.axe).toEqual([]);
    await app.press('Preview');
    await app.text('1 row ready, 3 rows with errors').waitFor();
    await expect.poll(app.axe).toEqual([]);

    await app.press('Choose lamp');
    await app.press('Build a profile');
    await app.press('Start from a library mode');
    await app.press(/^GRB Generic/);
    await app.press('Use this mode');
    await app.press('Save');
    await app.text('2 rows ready').waitFor();
    await app.press('Choose lamp');
    await app.press(/^RGBW Generic/);
    await app.press('Use this mode');
    await app.press(/^Key/);
    await app.press('Import 3 rows');

    await savedFixtures(app).toMatchObject([
      { name: 'Left', startAddress: 11, profileId: 'bundled:generic/rgbw', send: false },
      { name: 'Right', startAddress: 21, profileId: 'bundled:generic/rgbw', send: false },
      { name: 'Neon', startAddress: 31, send: false },
    ]);
    expect(app.saved().profiles[1]).toMatchObject({ source: 'csv', name: 'Glowworm' });
    await app.press('Undo');
    await savedFixtures(app).toEqual([]);
    expect(app.errors).toEqual([]);
  });
});
