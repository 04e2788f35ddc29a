import { expect, test } from 'vitest';

import { goTo, openRig } from './support/rig';

test('theme and haptics apply at once and survive a restart', async () => {
  const { app } = await openRig({});
  const titleColour = () =>
    app.page.getByRole('heading', { name: 'Settings' }).evaluate((title) => getComputedStyle(title).color);
  await goTo(app, 'Settings');
  expect(await titleColour()).toBe('rgb(255, 255, 255)');
  await app.press('Light');
  await app.press('Haptics');
  await expect.poll(titleColour).toBe('rgb(17, 24, 39)');
  await app.press('Credits');
  await app.text('Florian & Felix Edelmann').waitFor();
  expect(await app.axe()).toEqual([]);

  await app.restart();
  await goTo(app, 'Settings');
  expect(await titleColour()).toBe('rgb(17, 24, 39)');
  expect(await app.control('Haptics').isChecked()).toBe(false);
});
