import { afterEach, describe, expect, it } from 'vitest';

import { pointIn } from './support/app';
import { openRig } from './support/rig';

const [WHITE, YELLOW, CYAN, GREEN, MAGENTA, RED, BLUE] = ['fff', 'ff0', '0ff', '0f0', 'f0f', 'f00', '00f'].map((hex) =>
  [...hex].map((digit) => parseInt(digit, 16) * 17),
);

/** A lamp well inside one of the eight colour bars. */
const lampOn = (bar, fields) => ({
  profileId: 'bundled:generic/rgb',
  rect: { x: (bar + 0.2) / 8, y: 0.4, w: 0.6 / 8, h: 0.2 },
  ...fields,
});

let app;
let wire;

async function openStage(fixtures, options) {
  const project = { source: { generatorType: 'colourBars' }, fixtures };
  ({ app, wire } = await openRig(project, { size: 'small', ...options }));
  await app.press('Output');
}

afterEach(() => expect(app.errors).toEqual([]));

const picture = () => app.page.getByRole('img', { name: 'Live picture' });
const pictureWidth = async () => (await picture().boundingBox()).width;
const onBar = (bar, down = 0.5) => pointIn(picture(), (bar + 0.5) / 8, down);
const outline = (name) => app.page.getByRole('img', { name: `${name} on the Stage` });
const row = (name) => app.control(new RegExp(`^${name} \\d+/`));
const expectWire = (...cells) => expect.poll(() => wire.levels(1, 3 * cells.length)).toEqual(cells.flat());

describe.each([
  { input: 'touch', size: 'small', theme: 'dark' },
  { input: 'mouse', size: 'tablet', theme: 'light' },
])('by $input', (options) => {
  it('drags and resizes a fixture, on the wire, each as one undo step', async () => {
    await openStage([lampOn(0, { name: 'Key', pixelCols: 2 })], options);
    await expectWire(WHITE, WHITE);

    await app.pointer.down(await onBar(0));
    for (const bar of [1, 2, 3]) await app.pointer.move(await onBar(bar));
    await expectWire(GREEN, GREEN);
    await app.pointer.move(await onBar(5));
    await app.pointer.up();
    await expectWire(RED, RED);

    await app.drag(await pointIn(outline('Key'), 1, 1), await pointIn(picture(), 6.8 / 8, 0.9));
    await expect.poll(() => wire.levels(1, 6).map((level) => 255 * Math.round(level / 255))).toEqual([...RED, ...BLUE]);
    const [x, y, w, h] = [0.65, 0.4, 0.2, 0.5].map((part) => expect.closeTo(part));
    await expect.poll(() => app.saved().fixtures[0].rect).toEqual({ x, y, w, h });

    await app.press('Undo');
    await expectWire(RED, RED);
    await app.page.keyboard.press('Control+z');
    await expectWire(WHITE, WHITE);
    await app.page.keyboard.press('Control+Shift+z');
    await expectWire(RED, RED);
    expect(await app.axe()).toEqual([]);
  });

  it('flags an overlap, lets the later row win, and offers options on a long press', async () => {
    await openStage([lampOn(1, { name: 'Key' }), lampOn(4, { name: 'Fill' })], options);
    await expectWire(MAGENTA);
    for (const name of ['Key', 'Fill']) expect(await row(name).innerText()).toContain('Overlap');
    expect(await app.axe()).toEqual([]);

    await app.drag(app.page.getByRole('slider', { name: 'Place of Key in the list' }), { dx: 0, dy: 46 });
    await expectWire(YELLOW);

    await app.press(row('Fill'));
    await app.text('It shares channels with Key.').waitFor();
    await app.press('Use a free address');
    await expectWire(YELLOW, MAGENTA);

    await app.longPress(await onBar(1), app.page.getByRole('dialog', { name: 'Key' }));
    await app.press('Remove');
    await expectWire([0, 0, 0], MAGENTA);
    await app.press(app.page.getByRole('button', { name: 'Undo' }).first());
    await expectWire(YELLOW, MAGENTA);
  });
});

it('zooms with two fingers without moving the fixture under them', async () => {
  await openStage([lampOn(3, { name: 'Key' })]);
  const [fitted, { x, y }] = [await pictureWidth(), await onBar(3)];
  await app.touch('touchStart', { x, y }, { x: x + 40, y });
  for (let by = 10; by <= 80; by += 10) await app.touch('touchMove', { x: x - by, y }, { x: x + 40 + by, y });
  await app.touch('touchEnd');
  await expect.poll(pictureWidth).toBeGreaterThan(1.5 * fitted);
  expect(await app.control('Undo').isDisabled()).toBe(true);

  await app.drag(await onBar(3), await onBar(4));
  await expectWire(MAGENTA);
  await app.press('Fit');
  await expect.poll(pictureWidth).toBe(fitted);

  // Resting before a drag opens the options, and going on closes them.
  const [options, target] = [app.page.getByRole('dialog', { name: 'Key' }), await onBar(2)];
  await app.pointer.down(await onBar(4));
  await options.waitFor();
  await app.pointer.move(target);
  await app.pointer.up();
  await options.waitFor({ state: 'detached' });
  await expectWire(CYAN);
});

it('takes a computer’s right click, arrow keys and wheel', async () => {
  await openStage([lampOn(2, { name: 'Key' })], { input: 'mouse', size: 'tablet' });
  const [fitted, { x, y }] = [await pictureWidth(), await onBar(2)];
  await app.page.mouse.click(x, y);
  await outline('Key').waitFor();
  for (let moved = 0; moved < fitted / 8; moved += 10) await app.page.keyboard.press('Shift+ArrowRight');
  await expectWire(GREEN);

  await app.page.mouse.click(x + fitted / 8, y, { button: 'right' });
  await app.press('Duplicate');
  await outline('Key 2').waitFor();
  await app.text('Universe 1 · 1/4–1/6').waitFor();

  await app.page.mouse.move(x, y);
  await app.page.mouse.wheel(0, -400);
  await expect.poll(pictureWidth).toBeCloseTo(2 * fitted);
});

it('patches, turns, dims and silences a fixture from its properties', async () => {
  await openStage([lampOn(0, { name: 'Bar', rect: { x: 1 / 8, y: 0.4, w: 2 / 8, h: 0.2 } })]);
  await app.press(row('Bar'));
  await app.press('Patch and position');
  await app.setNumber('Columns', 2);
  await expectWire(YELLOW, CYAN);
  await app.setNumber('Rotation', 180);
  await expectWire(CYAN, YELLOW);
  await app.setNumber('Dimmer', 20);
  await expectWire([0, 51, 51], [51, 51, 0]);

  const cellColour = ({ x, y }) => {
    const canvas = [...document.querySelectorAll('canvas:not(button canvas)')].at(-1);
    const { left, top } = canvas.getBoundingClientRect();
    return [...canvas.getContext('2d').getImageData(x - left, y - top, 1, 1).data];
  };
  await expect.poll(async () => app.page.evaluate(cellColour, await onBar(1))).toEqual([51, 51, 0, 255]);

  await app.setNumber('Address', 508);
  await expect.poll(() => wire.levels(2, 3)).toEqual([0, 0, 0]);
  await app.press('Keep pixels whole');
  await expect.poll(() => wire.levels(2, 3)).toEqual([51, 51, 0]);

  await app.press('Universe health: 2/2 OK');
  await app.text(wire.target).waitFor();
  await app.press('Close');
  await app.press('Send');
  await expect.poll(() => wire.terminated.length).toBe(6);
});

it('lists 500 fixtures a screenful at a time, finds the row of one tapped on the picture, and drags it far', async () => {
  const crowd = Array.from({ length: 499 }, (_, at) =>
    lampOn(0, { startUniverse: 1 + (at % 4), startAddress: 1 + 3 * (at >> 2) }),
  );
  await openStage([...crowd, lampOn(6, { name: 'Last', startUniverse: 9 })], { size: 'tablet', tier: 'player' });
  const { x, y } = await onBar(6);
  await app.page.touchscreen.tap(x, y);
  expect(await row('Last').innerText()).toContain('Over tier');
  expect(await app.page.getByRole('slider').count()).toBeLessThan(60);

  // Held above the list, the row scrolls it for as long as the finger keeps moving.
  const grip = app.page.getByRole('slider', { name: 'Place of Last in the list' });
  const held = await pointIn(grip);
  await app.pointer.down(held);
  for (let move = 0; (await grip.boundingBox()).y < 1500; move++)
    await app.pointer.move({ x: held.x, y: 10 + (move % 2) });
  await app.pointer.up();
  await expect.poll(() => app.saved().fixtures.findIndex(({ name }) => name === 'Last')).toBeLessThan(485);
});
