// The product's twelve acceptance checks, in Chromium against the real host and a real UDP receiver.
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';

import { openApp } from './support/app';
import { fakeCamera } from './support/camera';
import { putFile, tempFolder } from './support/cli';
import { frameNumber, numberedClip, paintedClip } from './support/clips';
import { controlLevels, startConsole } from './support/console';
import { goTo, openRig } from './support/rig';

const RGB = { profileId: 'bundled:generic/rgb' };
const WHITE = { generatorType: 'solid' };

async function addFromLibrary(app, lamp, numbers = {}) {
  await goTo(app, 'Add fixture');
  await app.press(lamp);
  for (const [label, value] of Object.entries(numbers)) await app.setNumber(label, value);
  await app.press('Add');
}

async function underConsole() {
  const rig = await openRig({ source: WHITE, fixtures: [RGB, { ...RGB, startUniverse: 2 }], input: { universe: 1 } });
  const desk = await startConsole();
  onTestFinished(() => desk.close());
  await rig.app.press('Output');
  await goTo(rig.app, 'Input Control');
  await rig.app.press(rig.app.page.getByRole('switch', { name: 'Input Control' }));
  await rig.app.setNumber('Universe', 10);
  const output = () => [...rig.wire.levels(1, 3), ...rig.wire.levels(2, 3)];
  desk.hold(10, controlLevels({ master: 200 }));
  await expect.poll(output).toEqual(Array(6).fill(200));
  return { ...rig, desk, output };
}

test('1. Empty project list', async () => {
  const app = await openApp({ tier: 'none' });
  onTestFinished(() => app.close());
  await app.text('No projects yet').waitFor();
  await app.press('Create');
  await expect.poll(() => app.text('No fixtures yet').isVisible()).toBe(true);
  expect(app.errors).toEqual([]);
});

test('2. Place a fixture', async () => {
  const videoUri = await paintedClip(tempFolder(), (x, _y, frame) => [20 + 8 * frame, 240 - 8 * frame, x + 6 * frame], {
    frames: 25,
  });
  const { app, wire } = await openRig({ source: { videoUri } });
  await addFromLibrary(app, /^RGB Generic/, { Columns: 4 });
  await expect
    .poll(() => app.saved().fixtures)
    .toMatchObject([{ pixelCols: 4, pixelRows: 1, startUniverse: 1, startAddress: 1 }]);

  const rectangle = app.page.getByRole('img', { name: /on the Stage$/ });
  const before = await rectangle.boundingBox();
  await app.drag(rectangle, { dx: 40, dy: 30 });
  await expect.poll(async () => (await rectangle.boundingBox()).x - before.x).toBeCloseTo(40, -1);

  await app.press('Output');
  await goTo(app, 'Test');
  for (let channel = 1; channel <= 12; channel++) {
    const chip = app.control(new RegExp(`^Channel ${channel},`));
    const shown = new Set();
    await expect.poll(async () => shown.add(await chip.innerText()).size).toBeGreaterThan(2);
    expect(new Set(wire.frames.map(({ levels }) => levels[channel - 1])).size).toBeGreaterThan(2);
  }
  expect(wire.frames.every(({ levels }) => levels.subarray(12).every((level) => level === 0))).toBe(true);
});

test('3. Wrap to the next universe', async () => {
  const { app, wire } = await openRig({ source: WHITE });
  await addFromLibrary(app, /strip Generic/i);
  await app.press('Output');
  await app.press('Edit');
  for (const line of ['Universes 1–2', 'Last channel 2/448', 'Next free address 2/449']) await app.text(line).waitFor();
  await expect
    .poll(() => [...wire.levels(1), ...wire.levels(2)])
    .toEqual([...Array(960).fill(255), ...Array(64).fill(0)]);
});

test('4. Tier limit', async () => {
  const fixtures = [RGB, { ...RGB, startUniverse: 2, startAddress: 510 }];
  const { app, wire } = await openRig({ source: WHITE, fixtures }, { tier: 'player' });
  const toast = app.page.getByRole('alert').getByText('Tier allows 2 universes', { exact: true });
  await Promise.all([toast.waitFor(), addFromLibrary(app, /^RGB Generic/)]);
  await app.text('Over tier').waitFor();

  await app.press('Output');
  await expect.poll(() => wire.frames.length).toBeGreaterThan(20);
  expect(new Set(wire.frames.map(({ universe }) => universe))).toEqual(new Set([1, 2]));
});

test('5. Seamless loop', async () => {
  const [frames, loops] = [4, 10];
  const videoUri = await numberedClip(tempFolder(), { frames, fps: 2, width: 1920, height: 1080 });
  const { app, wire } = await openRig({ source: { videoUri }, fixtures: [RGB] });
  const shown = () =>
    wire.frames.map(({ levels }) => frameNumber(levels)).filter((number, at, all) => number !== all[at - 1]);
  await app.press('Output');
  await expect.poll(() => shown().length, { timeout: 60_000 }).toBeGreaterThan(frames * loops);

  const numbers = shown();
  expect(numbers).toEqual(numbers.map((_, at) => (numbers[0] + at) % frames));
  expect(wire.frames.filter(({ levels }) => levels.subarray(0, 3).includes(0))).toEqual([]);
});

test('6. Input control', async () => {
  const { wire, desk, output } = await underConsole();
  wire.clear();
  await expect.poll(output).toHaveLength(6);
  desk.hold(10, controlLevels({ master: 0 }));
  await expect.poll(output).toEqual(Array(6).fill(0));

  // Both universes go dark in one and the same frame, with no step between.
  const firstDark = wire.frames.findIndex(({ levels }) => levels[0] !== 200);
  expect(wire.frames[firstDark].universe).toBe(1);
  expect(wire.frames.slice(firstDark).every(({ levels }) => levels.every((level) => level === 0))).toBe(true);
});

test('7. Input loss', async () => {
  const { app, wire, desk, output } = await underConsole();
  desk.stop();
  const lastPacket = performance.now();
  desk.send(10, controlLevels({ master: 200 }));
  await app.text('Input lost').waitFor();
  expect(performance.now() - lastPacket).toBeGreaterThan(2900);
  wire.clear();
  await expect.poll(output).toEqual(Array(6).fill(200));
});

test('8. CSV import', async () => {
  const rows = ['Name,Universe,Address,Profile', 'Key,1,1,RGB', 'Fill,1,600,RGB', 'Back,2,10,Dimmer'];
  const sheet = putFile(join(tempFolder(), 'patch.csv'), rows.join('\n'));
  const { app } = await openRig({}, { size: 'tablet' });
  await goTo(app, 'Add fixture');
  await app.press('Import CSV');
  await app.press('Choose file');
  await app.page.getByRole('textbox', { name: 'Path' }).fill(sheet);
  await app.page.keyboard.press('Enter');
  await app.text('Address 600 is outside 1–512').waitFor();
  await app.press('Import 2 rows');
  await expect
    .poll(() => app.saved().fixtures)
    .toMatchObject([
      { name: 'Key', startUniverse: 1, startAddress: 1 },
      { name: 'Back', startUniverse: 2, startAddress: 10 },
    ]);
});

test('9. Custom profile', async () => {
  const chips = [
    ['Red', 'R', 'rgb(220, 38, 38)'],
    ['Green', 'G', 'rgb(34, 197, 94)'],
    ['Blue', 'B', 'rgb(37, 99, 235)'],
    ['White', 'W', 'rgb(249, 250, 251)'],
    ['Fan', 'Fan', 'rgb(34, 211, 238)'],
  ];
  const { app } = await openRig({});
  await goTo(app, 'Add fixture');
  await app.press('New profile');
  await app.page.getByRole('textbox', { name: 'Name', exact: true }).fill('Cooled wash');
  for (const [at, [type, label, fill]] of chips.entries()) {
    await app.press(`Add ${type}`);
    const chip = app.control(new RegExp(`^Channel ${at + 1}, ${type}`));
    expect((await chip.innerText()).split('\n')).toContain(label);
    expect(await chip.evaluate((element) => getComputedStyle(element).backgroundColor)).toBe(fill);
  }
  await app.press('Save');
  await app.text('Cooled wash').waitFor();
});

test('10. Camera permission', async () => {
  const camera = fakeCamera(tempFolder());
  camera.deny();
  const { app, wire } = await openRig({ source: WHITE, fixtures: [RGB] }, { env: camera.env });
  await app.press('Add source');
  await app.press('Camera');
  await app.press(/^Test camera/);
  await app.text('Enable camera in Settings').waitFor();

  await app.press('Output');
  await expect.poll(() => wire.levels(1, 3)).toEqual([255, 255, 255]);
  expect(app.saved().sources[0]).toMatchObject(WHITE);
});

test('11. Output off, with no licence', async () => {
  const { app, wire } = await openRig({ source: WHITE, fixtures: [RGB] }, { tier: 'none' });
  for (const status of ['Output on', 'Output off']) {
    await app.press('Output');
    await app.text(status).waitFor();
    await sleep(500);
  }
  expect(wire.packets).toEqual([]);
});

test('11. Output off, while sending with Pro', async () => {
  const { app, wire } = await openRig({ source: WHITE, fixtures: [RGB] });
  await app.press('Output');
  await app.text('Output on').waitFor();
  await expect.poll(() => wire.levels(1, 3)).toEqual([255, 255, 255]);
  await app.press('Output');
  await expect.poll(() => wire.terminated).toHaveLength(3);
  wire.clear();
  await sleep(1500);
  expect(wire.packets).toEqual([]);
});

test('12. Reaction diffusion gating', async () => {
  const { app } = await openRig({ source: WHITE }, { tier: 'show' });
  await app.press('Add source');
  await app.press('Generators');
  await app.press(/^Reaction diffusion, locked/);
  await app.page.getByRole('heading', { name: 'Licence' }).waitFor();
  await app.restart();
  expect(app.saved().sources[0]).toMatchObject(WHITE);
});
