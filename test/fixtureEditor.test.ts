import { join } from 'node:path';
import { afterEach, describe, expect, it } from 'vitest';

import { pointIn } from './support/app';
import { putFile, tempFolder } from './support/cli';
import { LAMP_LEVELS } from './support/oneLamp';
import { expectSteadyOn, openRig } from './support/rig';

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

describe('a change of mode', () => {
  const pixels = (count) => [...Array(count).fill(LAMP_LEVELS).flat(), 0, 0, 0];
  const channel = (name) => ({ name, type: ['Pan', 'Tilt', 'Gobo'].includes(name) ? 'generic' : name.toLowerCase() });
  const HEAD = {
    id: 'custom:head',
    name: 'Head',
    modes: [
      { name: 'Full', channels: ['Dimmer', 'Gobo', 'Pan', 'Tilt'].map(channel) },
      { name: 'Basic', channels: ['Pan', 'Tilt', 'Dimmer'].map(channel) },
    ],
  };

  it('leaves a strip as long as it was', async () => {
    await openEditor(LAMP_LEVELS, { profileId: 'bundled:generic/strip', pixelCols: 60 });
    await expectWire(...pixels(60));
    wire.clear();
    await app.press(/Mode: /, 'Use this mode');
    await expectSteadyOn(wire, pixels(60));
  });

  it('makes a par of a tube', async () => {
    await openEditor(LAMP_LEVELS, { profileId: 'ofl:astera/fp1-titan-tube', modeName: '43: RGBW RGBW 16pix' });
    await expectWire(...LAMP_LEVELS, 50, 200);
    await app.press(/Mode: /, 'Close');
    await app.textbox('Search lamps').fill('generic rgb');
    await app.press(/^RGB Generic/, 'Use this mode');
    await expectWire(...pixels(1));
  });

  it('keeps hand-set values, says which it can’t, and outlasts turning the tablet', async () => {
    const [home, profiles] = [tempFolder(), [HEAD]];
    putFile(join(home, 'profiles.json'), { formatVersion: 1, profiles });
    await openEditor(LAMP_LEVELS, { profileId: HEAD.id, channelValues: { 1: 30, 3: 77 } }, { home, profiles });
    await expectWire(118, 30, 0, 77);
    wire.clear();
    await app.press(/Mode: /, /^Basic/);
    await app.resize('tablet');
    await app.page.getByRole('dialog', { name: 'Head', exact: true }).waitFor({ state: 'detached' });
    await app.text('won’t keep the values set by hand for Gobo.').waitFor();
    await expectSteadyOn(wire, [118, 30, 0, 77]);
    await app.press('Use this mode');
    await expectWire(0, 77, 118, 0);
  });
});
