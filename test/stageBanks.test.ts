// Laying out and running a rig in banks, by finger and by mouse, with the wire watched.
import { afterEach, expect, it } from 'vitest';

import { pointIn } from './support/app';
import { goTo, openRig } from './support/rig';

const WHITE = { generatorType: 'solid', params: { colour: { model: 'rgb', r: 255, g: 255, b: 255 } } };
const BARS = ['fff', 'ff0', '0ff', '0f0', 'f0f', 'f00', '00f'].map((hex) =>
  [...hex].map((at) => parseInt(at, 16) * 17),
);

let app;
let wire;
afterEach(() => expect(app.errors).toEqual([]));

const onPicture = (x, y) => pointIn(app.page.getByRole('img', { name: 'Live picture' }), x, y);
const onBar = (bar, y = 0.5) => onPicture((bar + 0.5) / 8, y);
const frameOf = (name) => app.page.getByRole('img', { name: `${name} on the Stage` });
const textbox = (name) => app.textbox(name);
const expectWire = (levels) => expect.poll(() => wire.levels(1, levels.length)).toEqual(levels);
const expectBars = (...bars) => expectWire(bars.flatMap((bar) => BARS[bar] ?? [0, 0, 0]));

const press = (...names) => app.press(...names);

/** Lamps A, B and C on the first three colour bars. */
async function openThree(options, more = {}) {
  const fixtures = [...'ABC'].map((name, bar) => ({
    id: name,
    name,
    profileId: 'bundled:generic/rgb',
    startAddress: 1 + 3 * bar,
    rect: { x: (bar + 0.35) / 8, y: 0.45, w: 0.3 / 8, h: 0.1 },
  }));
  ({ app, wire } = await openRig({ source: { generatorType: 'colourBars' }, fixtures, ...more }, options));
  app.page.setDefaultTimeout(20_000);
  await app.press('Output');
  await expectBars(0, 1, 2);
}

it('puts twelve tubes into three named, evenly spaced banks in 30 taps, and dims or warms one in 4', async () => {
  ({ app, wire } = await openRig({ source: WHITE }));
  app.page.setDefaultTimeout(20_000);
  await app.press('Output');
  await app.page.evaluate(`taps = 0; addEventListener('pointerdown', () => taps++, true)`);
  const tapsSince = () => app.page.evaluate(`[taps, (taps = 0)][0]`);
  async function type(field, text) {
    await app.press(textbox(field));
    await textbox(field).fill(text);
  }

  await app.press('Add fixture');
  await type('Search lamps', 'titan tube');
  await press(/^FP1 Titan Tube/, /^43: RGBW/);
  await type('Name', 'Tube');
  await app.setNumber('Quantity', 12);
  await press('Add', 'Arrange', 'Down', 'Grid of 3 × 4');
  for (const [bank, name] of ['Left', 'Centre', 'Right'].entries()) {
    await app.press('Select none');
    await app.drag(await onPicture(Math.max(bank, 1) / 3, 0.99), await onPicture((bank + 0.5) / 3, 0.01));
    await app.press('Save as a group');
    await textbox('Name').fill(name);
    await app.press('Save');
  }
  expect(await tapsSince()).toBe(25);

  await expect.poll(() => app.saved().groups.map(({ name }) => name)).toEqual(['Left', 'Centre', 'Right']);
  const { groups, fixtures } = app.saved();
  expect(groups.map(({ fixtureIds }) => fixtureIds)).toEqual(
    [0, 4, 8].map((at) => fixtures.slice(at, at + 4).map(({ id }) => id)),
  );
  const [{ x, y, w, h }, below, , , beside] = fixtures.map(({ rect }) => rect);
  expect([beside.x > x + w, below.y > y + h]).toEqual([true, true]);
  fixtures.forEach(({ name, rect }, at) => {
    const even = {
      x: expect.closeTo(x + (at >> 2) * (beside.x - x), 5),
      y: expect.closeTo(y + (at % 4) * (below.y - y), 5),
      w,
      h,
    };
    expect({ name, rect }).toEqual({ name: `Tube ${at + 1}`, rect: even });
  });

  const firstPixels = () => [0, 3, 4].map((tube) => wire.levels(1, 512).slice(64 * tube, 64 * tube + 3));
  await press('Left');
  const dimmer = await pointIn(app.page.getByRole('slider', { name: 'Dimmer' }));
  await app.page.touchscreen.tap(dimmer.x, dimmer.y);
  const half = Array(3).fill(expect.closeTo(128, -1));
  await expect.poll(firstPixels).toEqual([half, half, BARS[0]]);
  expect(await tapsSince()).toBe(2);

  await press('Undo', 'Right');
  await tapsSince();
  await press('Left', /^Colour of Tube 1:/, '3200 K', 'Done');
  await expect.poll(firstPixels).toEqual([[255, 190, 122], [255, 190, 122], BARS[0]]);
  expect(await tapsSince()).toBe(4);
});

it('sweeps, moves, turns, scales and readdresses by finger, each as one undo step', async () => {
  await openThree({ size: 'tablet' });
  wire.clear();
  await app.drag(await onBar(3, 0.2), await onBar(0, 0.8));
  await frameOf('3 fixtures').waitFor();
  await app.resize('phone');
  await app.resize('tablet');
  await expectBars(0, 1, 2);
  expect(new Set(wire.frames.map(({ levels }) => levels.join())).size).toBe(1);

  await app.drag(await onBar(1), await onBar(4));
  await expectBars(3, 4, 5);
  await app.drag(app.page.getByRole('img', { name: 'Rotation handle' }), await onBar(4.05, 0.9));
  await expectBars(5, 4, 3);
  await app.drag(await pointIn(frameOf('3 fixtures'), 0, 0), await onPicture(1.3 / 8, 0.3));
  await expectBars(5, 3, 1);
  await press('Arrange', 'Reverse');
  await expectBars(1, 3, 5);

  await press('Fixture options', 'Readdress');
  await app.setNumber('Address', 4);
  expect(await app.axe()).toEqual([]);
  await app.press('Run on from 1/4');
  await expectBars(null, 1, 3, 5);

  for (const bars of [
    [1, 3, 5, null],
    [5, 3, 1],
    [5, 4, 3],
    [3, 4, 5],
    [0, 1, 2],
  ]) {
    await app.press('Undo');
    await expectBars(...bars);
  }
  expect(await app.control('Undo').isDisabled()).toBe(true);
});

it('selects with Shift, keeps dimmers’ ratios through 0, snaps, and keeps a group through removal', async () => {
  await openThree(
    { size: 'tablet', input: 'mouse', theme: 'light' },
    { groups: [{ name: 'Pair', fixtureIds: ['A', 'B'] }] },
  );
  await app.press(/^B 1\//);
  await app.setNumber('Dimmer', 50);
  await app.control(/^A 1\//).click({ modifiers: ['Shift'] });
  await app.setNumber('Dimmer', 0);
  await expectBars(null, null, 2);
  await app.setNumber('Dimmer', 80);
  await expectWire([204, 204, 204, 102, 102, 0]);
  await app.control('B 1/4 40%').click({ button: 'right' });
  await app.page.getByRole('dialog', { name: 'Pair' }).waitFor();
  await app.press('Remove');
  await expectBars(null, null, 2);
  expect(await app.control('Pair').count()).toBe(0);
  await app.press(app.page.getByRole('alert').getByRole('button', { name: 'Undo' }));
  await app.page.keyboard.press('Escape');
  await press('Pair', 'Fixture options', 'Switch Send off');
  await expectBars(null, null, 2);

  const { x, y } = await onBar(2);
  await app.page.keyboard.down('Shift');
  await app.page.mouse.click(x, y);
  await app.page.keyboard.up('Shift');
  await frameOf('3 fixtures').waitFor();
  await press('Select 1, A', 'Select 2, B');
  await app.drag({ x, y }, { dx: 290, dy: 3 });
  await expect.poll(() => app.saved().fixtures[2].rect).toMatchObject({ x: expect.closeTo(0.677), y: 0.45 });

  await press('Patch and position', 'Pixels');
  await app.setNumber('X px', 960);
  await expect.poll(() => app.saved().fixtures[2].rect.x).toBe(0.5);
  expect(await app.axe()).toEqual([]);

  await app.control('Pair').click({ button: 'right' });
  await app.press(/^Delete group/);
  await expect.poll(() => app.saved().groups).toEqual([]);
  await press('Undo', 'Pair');
  await frameOf('2 fixtures').waitFor();
});

it('lets a locked Stage select and dim, and nothing remap it, also after a reload', async () => {
  await openThree({ size: 'small' });
  await app.drag(await onBar(2), await onBar(5));
  await expectBars(0, 1, 5);
  await press('Lock', 'Undo');
  await app.text('The Stage is locked').waitFor();
  await app.reload();
  wire.clear();
  await app.drag(await onBar(1), await onBar(4));
  await app.press(/^A 1\//);
  await app.drag(await pointIn(frameOf('A'), 1, 1), await onBar(3, 0.9));
  await app.page.getByRole('group', { name: 'Stage' }).press('Shift+ArrowRight');
  await press('All', 'Fixture options');
  expect(await app.control('Remove').isDisabled()).toBe(true);
  await app.press('Close');
  await expectBars(0, 1, 5);
  expect(new Set(wire.frames.map(({ levels }) => levels.join())).size).toBe(1);
  expect(await app.control('Undo').isDisabled()).toBe(true);
  await app.setNumber('Dimmer', 0);
  await expectBars(null, null, null);
});

it('walks Identify down the rig, keeps it in the status through a reload, and never saves it', async () => {
  await openThree({ size: 'small' });
  await press(/^B 1\//, 'Identify');
  await expectBars(0, 0, 2);
  await expectBars(0, null, 2);
  await app.press('Next fixture');
  await expectBars(0, 1, 0);
  expect(await app.axe()).toEqual([]);
  expect(await app.control('Undo').isDisabled()).toBe(true);

  await app.reload();
  await press('Output on Identify', 'Stop', /^A 1\//);
  expect(await app.control('Identify').isChecked()).toBe(false);
  await expectBars(0, 1, 2);
  expect(JSON.stringify(app.saved())).not.toMatch(/identif/i);
});

it('adds with a name and an address, keeps those choices through a turn, and remembers them', async () => {
  await openThree({ size: 'tablet' });
  await goTo(app, 'Add fixture');
  await press(/^RGB Generic/, /^16-bit/);
  await textbox('Name').fill('Wall');
  await app.setNumber('Columns', 86);
  await app.setNumber('Quantity', 2);
  await app.setNumber('Address', 1);
  await app.text(/overlap [ABC]\./).waitFor();
  await app.setNumber('Universe', 5);
  expect(await app.control('Keep pixels whole').isChecked()).toBe(false);
  await app.press('Keep pixels whole');

  await app.press('Import CSV');
  await app.page.setViewportSize({ width: 820, height: 1180 });
  await app.control('Choose file').tap({ trial: true });
  expect(await app.page.getByRole('dialog').count()).toBe(0);
  await press('Back', 'Add');
  const wall = { modeName: '16-bit', pixelCols: 86, wholePixels: true };
  await goTo(app, 'Add fixture');
  await press(/^RGB Generic/, 'Add');
  await expect
    .poll(() => app.saved().fixtures.slice(3))
    .toMatchObject([
      { ...wall, name: 'Wall 1', startUniverse: 5, startAddress: 1 },
      { ...wall, name: 'Wall 2', startUniverse: 6, startAddress: 7 },
      { ...wall, name: 'Wall 3', startUniverse: 7, startAddress: 13 },
    ]);
});

it('shows eight rows beside a selection, and keeps other screens’ controls whole in low windows', async () => {
  const fixtures = Array.from({ length: 9 }, (_, at) => ({
    name: `Wall ${at + 1}`,
    profileId: 'bundled:generic/rgb',
    startUniverse: 1 + 9 * at,
    pixelCols: at ? 1 : 40,
    pixelRows: 30,
  }));
  ({ app } = await openRig({ source: WHITE, fixtures }, { size: 'tablet' }));
  const shownPartOf = (element) =>
    new Promise((resolve) => new IntersectionObserver(([seen]) => resolve(seen.intersectionRatio)).observe(element));
  const expectWhole = (control) => expect.poll(() => control.evaluate(shownPartOf)).toBeGreaterThan(0.99);

  await app.press(/^Wall 1 /);
  await expectWhole(app.control(/^Wall 8 /));
  await app.page.setViewportSize({ width: 1133, height: 700 });
  await press('Edit', 'Cells');
  await expectWhole(app.control('Zoom out'));

  await app.page.setViewportSize({ width: 844, height: 390 });
  await press('Back', 'Menu', 'Grade');
  await expectWhole(app.page.getByRole('slider', { name: 'Trackball' }));
  await press('Back', 'Menu', 'Source');
  await expectWhole(app.control(/^Colour: /));
  await press('Add source');
  await expectWhole(app.control('Colour bars'));
});
