import { expect, test } from 'vitest';

import { goTo, openRig } from './support/rig';

const PROJECT = {
  sources: [{ generatorType: 'solid' }, { generatorType: 'noiseFire' }],
  fixtures: [{ name: 'Key', profileId: 'bundled:generic/rgb', startAddress: 193 }],
};
const WHITE = [255, 255, 255];

async function openLit(options = {}) {
  const { app, wire } = await openRig(PROJECT, options);
  const lamp = () => wire.levels(1).slice(192, 195);
  await app.press('Output');
  await expect.poll(lamp).toEqual(WHITE);
  return { app, lamp };
}

test('the browser’s Back closes the top sheet, then each screen, and only then the page', async () => {
  const { app, lamp } = await openLit();
  const heading = (name: string) => app.page.getByRole('heading', { name, exact: true });
  async function backTo(name: string, sheets = 0) {
    await app.page.evaluate('history.back()');
    await expect.poll(() => app.page.locator('[aria-modal]').count()).toBe(sheets);
    await heading(name).waitFor();
    await app.page.waitForFunction('history.state');
  }

  await app.press(/^Colour of Key/);
  await app.press('3200 K');
  await app.press(/^Kelvin: /);
  await backTo('Key', 1);
  await expect.poll(lamp).toEqual([255, 190, 122]);
  await backTo('Stage');
  await expect.poll(lamp).toEqual(WHITE);

  await goTo(app, 'Add fixture');
  await app.press('New profile');
  await app.press('Add Red');
  await backTo('Discard your changes?', 1);
  await app.press('Discard');
  await backTo('Stage');
  await backTo('Projects');
  expect(app.errors).toEqual([]);

  await app.page.evaluate('history.back()');
  await app.page.waitForURL('about:blank');
});

test('a small phone undoes a grade in place, and keeps its controls in reach', async () => {
  const { app, lamp } = await openLit({ size: 'small' });
  await goTo(app, 'Grade');
  await app.setNumber('Red gain', 0.2);
  await app.press('Reset Gain');
  await expect.poll(lamp).toEqual(WHITE);
  await app.press('Undo');
  await expect.poll(lamp).toEqual([51, 255, 255]);
  await app.press('Back');

  await app.press(/^Key/);
  const before = await app.control('Identify').boundingBox();
  await app.press('Identify');
  await app.control('Next fixture').waitFor();
  expect(await app.control('Identify').boundingBox()).toEqual(before);

  await app.press('Save as a group');
  const name = app.page.getByRole('textbox', { name: 'Name' });
  await name.fill(' ');
  await app.page.waitForTimeout(50);
  await name.press('Enter', { delay: 50 });
  await app.page.keyboard.type('Left');
  expect(await name.inputValue()).toContain('Left');
  await app.press('Cancel');

  await goTo(app, 'Source');
  await app.press(/^Source 2: /);
  expect(await app.control('Generators').count()).toBe(0);
  await app.page.setViewportSize({ width: 640, height: 360 });
  const isInSight = async (control: string) => {
    const box = await app.control(control).boundingBox();
    return !!box && box.x > 320 && box.y < 200;
  };
  await expect.poll(() => Promise.all(['Go live', 'Delete source'].map(isInSight))).toEqual([true, true]);
});
