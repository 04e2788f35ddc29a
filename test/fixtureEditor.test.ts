import { afterEach, describe, expect, it } from 'vitest';

import { pointIn } from './support/app';
import { openRig } from './support/rig';

let app;
let wire;

/** The editor of one fixture that is sending a flat colour. */
async function openEditor([r, g, b], fixture, { profiles, ...options } = {}) {
  const project = {
    source: { generatorType: 'solid', params: { colour: { model: 'rgb', r, g, b } } },
    fixtures: [{ name: 'Key', profileId: 'bundled:generic/rgb', ...fixture }],
    profiles,
  };
  ({ app, wire } = await openRig(project, { size: 'small', ...options }));
  await app.press('Output');
  await app.press(/^Key 1\//);
  await app.press('Edit');
}

afterEach(() => expect(app.errors).toEqual([]));

const slider = (name) => app.page.getByRole('slider', { name });
const expectWire = (...levels) => expect.poll(() => wire.levels(1, levels.length)).toEqual(levels);
const saved = () => app.saved().fixtures[0];

describe.each([
  { input: 'touch', size: 'small', theme: 'light' },
  { input: 'mouse', size: 'tablet', theme: 'dark' },
])('by $input', (options) => {
  it('paints cell dimmers, which stay in place when the wiring changes', async () => {
    await openEditor([200, 200, 200], { profileId: 'bundled:generic/dimmer', pixelCols: 3, pixelRows: 2 }, options);
    await app.press('Cells');
    await app.drag(await pointIn(slider('Cell dimmers'), 0.15, 0.75), await pointIn(slider('Cell dimmers'), 0.5, 0.75));
    await expectWire(200, 200, 200, 100, 100, 200);
    expect(await app.axe()).toEqual([]);

    await app.press('Patch');
    await app.press('Snake');
    await expectWire(200, 200, 200, 200, 100, 100);
    await app.press('Bottom left');
    await expectWire(100, 100, 200, 200, 200, 200);
    expect(await app.axe()).toEqual([]);
  });

  it('bends the curves together, then one alone', async () => {
    await openEditor([102, 102, 102], {}, options);
    await app.press('Curves');
    await app.pointer.down(await pointIn(slider('RGB curve')));
    await app.pointer.move(await pointIn(slider('RGB curve'), 0.5, 0.2));
    await expect.poll(() => wire.levels(1, 3).filter((level) => level > 150)).toHaveLength(3);
    await app.pointer.up();
    await app.setNumber('In', 40);
    await app.setNumber('Out', 80);
    await expectWire(204, 204, 204);

    await app.press('Link R, G and B');
    await app.press('Green');
    await app.press('Remove');
    await expectWire(204, 102, 204);
    await app.press('Blue');
    await app.press('Reset');
    await expectWire(204, 102, 102);
    expect(await app.axe()).toEqual([]);
  });
});

it('reaches the last of 2,560 cells, and explains a 2,561st cell and a 17th curve point', async () => {
  const curve = Array.from({ length: 16 }, (_, at) => ({ x: at / 15, y: at / 15 }));
  await openEditor([200, 0, 0], { pixelCols: 64, pixelRows: 40, curves: { r: curve } });
  await app.press('Rows: 40');
  await app.keypad(4, '1');
  await app.text('A project holds at most 2,560 cells').waitFor();
  await app.press('Close');

  await app.press('Curves');
  await Promise.all([app.text('A curve has at most 16 points.').waitFor(), app.press('Add point')]);

  await app.press('Cells');
  const overview = app.page.getByRole('img', { name: 'All cells' });
  await app.drag(overview, await pointIn(overview, 0.99, 0.99));
  await app.drag(await pointIn(slider('Cell dimmers'), 0.95, 0.9), { dx: 0, dy: 0 }, 1);
  await expect.poll(() => wire.levels(15).slice(-6)).toEqual([200, 0, 0, 100, 0, 0]);
  await expect.poll(() => saved().cellDimmers.indexOf(0.5)).toBe(2559);
  expect(saved().curves.r).toEqual(curve);
});

it('sets a name, an undriven channel, the white mix and the primaries', async () => {
  const channels = ['red', 'green', 'blue', 'white', 'fan'].map((type) => ({ type }));
  const profiles = [{ id: 'par', name: 'Par', modes: [{ channels, pixelChannels: [0, 1, 2, 3] }] }];
  await openEditor([255, 60, 60], { profileId: 'par' }, { profiles });
  await app.page.getByRole('textbox', { name: 'Name' }).fill(' Back light ');
  await app.page.keyboard.press('Enter');
  await expect.poll(() => saved().name).toBe('Back light');

  await app.page.getByRole('img', { name: '1/4 White, 60' }).waitFor();
  await app.press('1/5 Fan, 0');
  await app.keypad(90);
  await expectWire(255, 60, 60, 60, 90);

  await app.press('Colour');
  await app.press('Replaces RGB');
  await expectWire(195, 0, 0, 60, 90);
  await app.press('BT.2020');
  await expect.poll(() => wire.levels(1)[0]).toBeLessThan(170);
  expect(await app.axe()).toEqual([]);
});
