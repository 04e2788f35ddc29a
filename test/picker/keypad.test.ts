import { expect, test } from 'vitest';

import { KEY, openShow } from './open';

test('after Next the keypad shows the present item’s value, and cells count along the cable', async () => {
  const curve = [0, 0.4, 1].map((x) => ({ x, y: x }));
  const tube = {
    ...KEY,
    profileId: 'ofl:astera/fp1-titan-tube',
    modeName: '18: RGB RGB 4pix',
    wiring: { start: 'topRight' },
    cellDimmers: [0.25],
    curves: { r: curve, g: curve, b: curve },
  };
  const app = await openShow({ fixtures: [tube] }, { size: 'tablet' });
  async function shownAfter(field, value) {
    await app.press(field);
    await app.keypad(value, 'Next');
    const shown = await app.page.getByRole('dialog').getByRole('status').first().innerText();
    await app.press('Close');
    return shown;
  }
  for (const name of [/^Key 1\//, 'Edit']) await app.press(name);
  expect(await shownAfter(/^Columns: /, 2)).toBe('2');
  await app.press('Cells');
  expect(await shownAfter(/^Cell: /, 1)).toBe('100%');
  expect(await shownAfter(/^Cell: /, 2)).toBe('25%');
  await app.press('Curves');
  expect(await shownAfter(/^Point: /, 2)).toBe('40%');

  for (const name of ['Colour', /^Colour of Key/, '⅛ minus green', /^Tint: /, 'Change sign', 'Set'])
    await app.press(name);
  await app.expectReadout('Tint +12.5');
});
