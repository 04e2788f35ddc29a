// The Stage's keys, and what a small window must keep within reach.
import { expect, it } from 'vitest';

import { pointIn } from './support/app';
import { openRig } from './support/rig';

const lamps = (count) =>
  Array.from({ length: count }, (_, at) => ({
    id: `f${at}`,
    name: `Lamp ${at + 1}`,
    profileId: 'bundled:generic/rgb',
    startUniverse: at + 1,
    rect: { x: 0.1 + 0.2 * (at % 4), y: 0.1 + 0.03 * at, w: 0.05, h: 0.1 },
  }));

it('selects all with Ctrl+A, nudges after a click on a row, and drags without snapping under Alt', async () => {
  const { app } = await openRig({ fixtures: lamps(2) }, { size: 'tablet', input: 'mouse' });
  const { keyboard } = app.page;
  const picture = app.page.getByRole('img', { name: 'Live picture' });
  const { width } = await picture.boundingBox();
  const expectLefts = (...lefts) =>
    expect.poll(() => app.saved().fixtures.map(({ rect }) => rect.x)).toEqual(lefts.map((x) => expect.closeTo(x, 3)));
  const dragBesideSecond = async () => app.drag(await pointIn(picture, 0.125, 0.15), { dx: 0.2 * width + 3, dy: 200 });

  await dragBesideSecond();
  await expectLefts(0.3, 0.3);
  await app.press('Undo');
  await keyboard.down('Alt');
  await dragBesideSecond();
  await keyboard.up('Alt');
  await expectLefts(0.3 + 3 / width, 0.3);
  await app.press('Undo');

  await app.press(/^Lamp 2/);
  await keyboard.press('Shift+ArrowRight');
  await expectLefts(0.1, 0.3 + 10 / width);
  await keyboard.press('Control+a');
  await keyboard.press('Shift+ArrowLeft');
  await expectLefts(0.1 - 10 / width, 0.3);

  await app.page.getByRole('slider', { name: 'Dimmer' }).press('ArrowLeft');
  await expect.poll(() => app.saved().fixtures[0].dimmer).toBeLessThan(1);
  await expectLefts(0.1 - 10 / width, 0.3);
  expect(app.errors).toEqual([]);
});

it('brings a group’s rows and unfolded fields into view, and keeps Output on a narrow bar', async () => {
  const groups = [{ name: 'Far', fixtureIds: ['f8', 'f9', 'f10'] }];
  const { app } = await openRig({ fixtures: lamps(12), groups });
  const expectInView = (name) =>
    expect
      .poll(() =>
        app.control(name).evaluate((element) => {
          const { left, right, top, bottom } = element.getBoundingClientRect();
          return [left + 2, right - 2].every((x) => element.contains(document.elementFromPoint(x, (top + bottom) / 2)));
        }),
      )
      .toBe(true);

  await app.press('Far');
  for (const row of [/^Lamp 9/, /^Lamp 11/]) await expectInView(row);

  await app.page.setViewportSize({ width: 844, height: 390 });
  await app.press('Patch and position');
  await expectInView('Readdress');

  await app.press('Output');
  await app.control('Universe health: 12/12 OK').waitFor();
  await app.page.setViewportSize({ width: 320, height: 640 });
  await expectInView('Output');
  await expect.poll(() => app.text('Output on').evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
});

it('says why a Filter is dark with no source, and drops a refusal once a paste succeeds', async () => {
  const colour = { use: 'filter', value: { model: 'cct', kelvin: 3200 } };
  const { app } = await openRig({ fixtures: [{ ...lamps(1)[0], colour }] });
  const paste = (text) =>
    app.page.evaluate((pasted) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text', pasted);
      dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
    }, text);

  await app.press(/^Colour of Lamp 1/);
  await app.text('With no source, Filter is dark.').waitFor();
  await paste('warm');
  await app.text('That is not a colour').waitFor();
  await paste('4300');
  await app.control('Kelvin: 4300 K').waitFor();
  expect(await app.text('That is not a colour').count()).toBe(0);
});
