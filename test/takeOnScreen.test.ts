// Running a take from the screens, with Output on and the wire watched. The cases share one browser.
import { join } from 'node:path';
import { afterEach, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { moreFramesAt } from './host/watching';
import { pointIn } from './support/app';
import { tempFolder } from './support/cli';
import { frameNumber, numberedClip, paintedClip } from './support/clips';
import { startConsole } from './support/console';
import { openSharedRig } from './support/rig';
import { titlesOn } from './support/titles';

const [RED, GREEN, BLUE] = [
  [200, 0, 0],
  [0, 200, 0],
  [0, 0, 200],
];
const solid = (name, [r, g, b]) => ({
  id: name,
  name,
  generatorType: 'solid',
  params: { colour: { model: 'rgb', r, g, b } },
});
const SOLIDS = [solid('Red', RED), solid('Green', GREEN), solid('Blue', BLUE)];
const EIGHT = [...SOLIDS, ...[4, 5, 6, 7, 8].map((number) => solid(`Grey ${number}`, [number, number, number]))];
const LAMPS = ['Key', 'Fill', 'Back'].map((name, at) => ({
  name,
  profileId: 'bundled:generic/rgb',
  startAddress: 1 + 3 * at,
  rect: { x: 0.02, y: 0.1 + 0.2 * at, w: 0.08, h: 0.1 },
}));
const SECONDS = 100;
const FPS = 10;

let rig;
let app;
let wire;
let street;
const folder = tempFolder();

beforeAll(async () => {
  street = { name: 'Street', videoUri: await numberedClip(folder, { frames: SECONDS * FPS, fps: FPS }) };
  rig = await openSharedRig();
  ({ app, wire } = rig);
  return rig.close;
});
afterEach(() => expect(app.errors.splice(0)).toEqual([]));

async function open(sources, more = {}) {
  await rig.send({ formatVersion: 2, sources, fixtures: LAMPS, ...more });
  await moreFramesAt(wire, 1);
}

const press = (...names) => app.press(...names);

const saved = () => rig.saved();
const titles = () => titlesOn(app.page);
const tile = (number) => app.control(new RegExp(`^Source ${number}: `));
const key = (name) => app.page.keyboard.press(name);
const frame = () => frameNumber(wire.levels(1, 3));
const framesSeen = () => [...new Set(wire.frames.map(({ levels }) => frameNumber(levels)))];
const lampsShow = (...colours) => expect.poll(() => wire.levels(1, 3 * colours.length)).toEqual(colours.flat());

/** Every frame since the wire was last cleared, and a few more, gave the first lamp this colour. */
async function staysAt(colour) {
  await moreFramesAt(wire, 8);
  expect([...new Set(wire.frames.map(({ levels }) => levels.slice(0, 3).join()))]).toEqual([colour.join()]);
}

async function pauseAtIn(number = 0) {
  await press('Pause', 'Back to one');
  await expect.poll(frame).toBe(number);
  const levels = wire.levels(1, 3);
  wire.clear();
  return levels;
}

/** The point on the scrub bar for a time. A handle lies just outside its own. */
async function barAt(seconds, offset = 0) {
  const { x, y, width, height } = await app.page.getByRole('slider', { name: 'Scrub bar' }).boundingBox();
  return { x: x + 16 + ((width - 32) * seconds) / SECONDS + offset, y: y + height / 2 };
}

describe('the transport', () => {
  it('scrubs the lamps while the finger is down, takes a typed time, and goes back to one', async () => {
    await open([street]);
    await pauseAtIn();
    await app.pointer.down(await barAt(20));
    for (const seconds of [30, 40, 70]) await app.pointer.move(await barAt(seconds));
    await expect.poll(() => Math.abs(frame() - 70 * FPS)).toBeLessThan(FPS);
    await app.pointer.up();

    await app.setNumber('Time', 12.3);
    await expect.poll(frame).toBe(123);
    await app.control('Time: 0:12.3').waitFor();
    await app.press('Back to one');
    await expect.poll(frame).toBe(0);
    await app.control('Play').waitFor();
    expect(await app.axe()).toEqual([]);
  });

  it('trims by the handles and by the keypad, and explains an In that is too late', async () => {
    await open([street]);
    await pauseAtIn();
    await app.drag(await barAt(0, -8), await barAt(40, -8));
    await expect.poll(() => Math.abs(frame() - 40 * FPS)).toBeLessThan(FPS);
    await app.press('Undo');
    expect(await app.control('Undo').isDisabled()).toBe(true);

    await app.quickTaps(await barAt(SECONDS, 8));
    await app.keypad(12.5);
    await app.quickTaps(await barAt(0, -8));
    await press('2', '0');
    await app.text('In (20 s) must come before Out (12.5 s).').waitFor();
    await app.press('0');
    await app.text('Must be from 0 to 100 s').waitFor();
    await app.press('Clear');
    await app.keypad(12);
    await app.press('Back to one');
    await expect.poll(frame).toBe(120);
    wire.clear();
    await app.press('Play');
    await moreFramesAt(wire, 60);
    await expect.poll(() => framesSeen().sort()).toEqual([120, 121, 122, 123, 124]);
  });

  it('is moved by no tap, long press or upright swipe, and Lock holds In and Out', async () => {
    await open([street]);
    const levels = await pauseAtIn();
    await app.doubleTap(await barAt(50));
    await app.longPress(await barAt(70));
    await app.drag(await barAt(50), { dx: 3, dy: 90 });
    await app.drag(await barAt(50), { dx: 30, dy: 80 }, 40);
    await app.press('Lock');
    await app.drag(await barAt(0, -8), await barAt(40));
    await app.text('The Stage is locked').waitFor();
    await staysAt(levels);
    expect(saved().sources[0]).toMatchObject({ in: 0, out: null });
  });

  it('holds a trim under Lock, against Undo and on the Source screen too', async () => {
    await open([street]);
    const openSource = () => app.longPress(app.control(/Street/));
    await openSource();
    await app.setNumber('In', 5);
    await app.press('Back', 'Lock', 'Undo');
    await app.text('The Stage is locked').waitFor();
    await openSource();
    await app.press('Locked', 'Unlock');
    await app.setNumber('Out', 9);
    await expect.poll(() => saved().sources[0]).toMatchObject({ in: 5, out: 9 });
  });

  it('has one Speed, also for a generator that was saved with its own', async () => {
    await open([street, { generatorType: 'noiseFire', params: { speed: 3 } }]);
    await app.setNumber('Speed', 0);
    await expect.poll(() => saved().sources[0].speed).toBe(0);
    const levels = wire.levels(1, 3);
    wire.clear();

    await app.longPress(tile(2), app.control('Speed: 300%'));
    expect(await app.page.getByRole('slider', { name: 'Speed' }).count()).toBe(1);
    await app.setNumber('Speed', 50);
    await staysAt(levels);
    await press('Back', tile(2));
    await app.control('Speed: 50%').waitFor();
  });

  it('is absent for a still picture, which has no length, Loop or Pre-optimize either', async () => {
    const videoUri = await paintedClip(folder, () => BLUE, { name: 'sky.png', filters: ['null'], encode: [] });
    await open([street, { videoUri }]);
    const place = await tile(2).boundingBox();
    await app.press(tile(2));
    await lampsShow(BLUE);
    await app.text('Still picture').waitFor();
    expect(await tile(2).boundingBox()).toEqual(place);
    expect(await app.control(/^(Back to one|Time|Speed)/).count()).toBe(0);
    await press('Menu', 'Source');
    await app.text(/^sky\.png · 64 × 36$/).waitFor();
    expect(await app.control(/^(Loop|Pre-optimize|Time|Speed|In:)/).count()).toBe(0);
  });
});

describe('a computer’s keys', () => {
  it('play, pause, go back to one and choose a source, whatever was clicked last', async () => {
    await open([{ ...street, in: 5 }, ...SOLIDS]);
    await expect.poll(frame).toBeGreaterThan(5 * FPS);
    await key('Space');
    await app.control('Play').waitFor();
    await key('Home');
    await expect.poll(frame).toBe(5 * FPS);
    await key('Space');
    await expect.poll(frame).toBeGreaterThan(5 * FPS);
    await app.setNumber('Fade', 0.1);
    for (const digit of '703') await key(digit);
    await lampsShow(GREEN);
    await app.setNumber('Master', 50);
    await key('4');
    await lampsShow([0, 0, 100]);
    await app.resize('tablet');
    await app.page.getByRole('slider', { name: 'Master' }).focus();
    await key('2');
    await lampsShow([100, 0, 0]);
    expect(wire.terminated).toEqual([]);
  });

  it('do none of that while typing, under a sheet or on another screen', async () => {
    await open(SOLIDS);
    const strike = async (where) => {
      await expect.poll(titles).toBe(where);
      for (const name of ['2', 'Home']) await key(name);
      await staysAt(RED);
    };
    await key('7');
    await app.press('Menu');
    await strike('Stage > Menu');
    await key('Space');
    await app.press('Source');
    await strike('Source');
    await app.press('Rename source');
    await app.page.getByRole('textbox', { name: 'Name' }).pressSequentially('Take 2\n');
    await press('Back', /^Key 1\//);
    await app.page.getByRole('slider', { name: 'Dimmer' }).focus();
    await strike('Stage');
    expect(await titles()).toBe('Stage > Dimmer');
    await app.press('Close');
    await staysAt(RED);
    await app.control('Pause').waitFor();
    await app.control('Source 1: Take 2, live').waitFor();
  });
});

describe('the tiles', () => {
  it('go live in one tap, over the Fade time', async () => {
    await open(SOLIDS);
    await app.doubleTap(tile(2));
    await lampsShow(GREEN);
    await app.setNumber('Fade', 25);
    await app.press(tile(3));
    await app.control('Source 2: Green, fading').waitFor();
    await app.control('Source 3: Blue, live').waitFor();
    await expect.poll(() => Math.min(...wire.levels(1, 3).slice(1))).toBeGreaterThan(0);
  });

  it('change no light on a scroll, a long press or a right click', async () => {
    await open(EIGHT);
    await app.drag(tile(2), { dx: 0, dy: 60 });
    await app.drag(tile(3), { dx: -150, dy: 0 });
    expect(await titles()).toBe('Stage');
    await app.longPress(tile(4), app.page.getByRole('heading', { name: 'Grey 4' }));
    await app.text('A project holds at most 8 sources. Delete one to make room.').waitFor();
    await app.press('Back');
    await tile(3).click({ button: 'right' });
    const preview = app.page.getByRole('img', { name: 'Preview' }).locator('canvas');
    await expect
      .poll(() => preview.evaluate((canvas) => [...canvas.getContext('2d').getImageData(0, 0, 1, 1).data]))
      .toEqual([...BLUE, 255]);
    await staysAt(RED);
    await app.press('Go live');
    await lampsShow(BLUE);
  });

  it('add a generator beside a tuned one, once for a double tap, and tune it off the lamps', async () => {
    const GREY = [102, 102, 102];
    await open([{ generatorType: 'colourBars', params: { level: 0.4 } }]);
    await app.doubleTap(app.control('Add source'));
    await app.press('Generators');
    await app.doubleTap(app.control('Colour bars'));
    await app.setNumber('Level', 20);
    expect(await app.axe()).toEqual([]);
    await app.press('Back');
    await staysAt(GREY);
    await app.press('Source 2: Colour bars 2');
    await lampsShow([51, 51, 51]);
    await app.press(tile(1));
    await lampsShow(GREY);
    expect(await tile(3).count()).toBe(0);
  });

  it('say what deleting a source will do, and Undo brings back its place, pins and light', async () => {
    await open(SOLIDS, { project: { sourceId: 'Green' }, fixtures: [LAMPS[0], { ...LAMPS[1], sourceId: 'Green' }] });
    await press('Menu', 'Source', 'Delete source');
    await app.text('It is live, so Blue will go live. 1 fixture pinned to it will follow the live source.').waitFor();
    await staysAt(GREEN);
    await app.press('Delete');
    await lampsShow(BLUE, BLUE);
    await app.press('Undo');
    await lampsShow(GREEN, GREEN);
    await app.press('Back');
    await app.control('Source 2: Green, live, pinned').waitFor();
  });

  it('keep a missing or locked source to itself', async () => {
    await app.setLicence({ tier: 'show' });
    onTestFinished(() => app.setLicence({ tier: 'pro' }));
    await open([SOLIDS[0], { videoUri: join(folder, 'gone.mov') }, { generatorType: 'reactionDiffusion' }]);
    await app.press('Source 3: Reaction diffusion, locked');
    await app.text('Reaction diffusion needs Pro.').waitFor();
    await press('Source 2: gone, missing', 'Edit');
    await app.control('Find the clip').waitFor();
    await staysAt(RED);
  });

  it('give no lamp to a missing or locked source, by a pin or by deleting the live one', async () => {
    await app.setLicence({ tier: 'show' });
    onTestFinished(() => app.setLicence({ tier: 'pro' }));
    await open([SOLIDS[0], { videoUri: join(folder, 'gone.mov') }, { generatorType: 'reactionDiffusion' }, SOLIDS[1]]);
    await press('Select 1, Key', 'Fixture options', 'Pin to a source', '2 · gone Missing');
    await app.text('gone.mov is missing').waitFor();
    await press('Fixture options', 'Pin to a source', '3 · Reaction diffusion Locked');
    await app.text('Reaction diffusion needs Pro.').waitFor();
    await staysAt(RED);

    await app.longPress(tile(1), app.control('Delete source'));
    await app.press('Delete source');
    await app.text('It is live, so Green will go live.').waitFor();
    await app.press('Delete');
    await lampsShow(GREEN);
  });
});

it('pins a selection in one undo step, names the source in its rows, and explains a third pin', async () => {
  await open(SOLIDS);
  const pinTo = (name) => press('Fixture options', 'Pin to a source', name);
  await press('Select 1, Key', 'Select 2, Fill');
  await pinTo(/^2 · Green/);
  await lampsShow(GREEN, GREEN, RED);
  expect(await app.page.getByRole('img', { name: 'Pinned to Green' }).count()).toBe(2);
  await app.press('Undo');
  await lampsShow(RED, RED, RED);

  await press('Redo', 'Select 1, Key');
  await pinTo(/^3 · Blue/);
  await press('Select none', 'Select 3, Back');
  await pinTo(/^1 · Red/);
  await app.text('At most 2 sources can be pinned').waitFor();
  await app.press(tile(2));
  await lampsShow(GREEN, BLUE, GREEN);

  await app.resize('small');
  await press('Select none', /^Key\s/);
  await app.page.getByRole('region', { name: 'Properties' }).getByLabel('Pinned to Green').waitFor();
});

it('dims by the Master, which stands in the status, and has a slider on a tablet', async () => {
  await open(SOLIDS);
  await app.setNumber('Master', 50);
  await lampsShow([100, 0, 0]);
  await app.control(/^Output on Master 50%/).waitFor();
  await app.resize('tablet');
  const slider = app.page.getByRole('slider', { name: 'Master' });
  await app.drag(slider, await pointIn(slider, 1.05));
  await lampsShow(RED);
});

it('follows a console’s source, speed and fade once Input Control has 19 channels', async () => {
  const desk = await startConsole();
  onTestFinished(desk.close);
  desk.hold(10, [0, 255, ...Array(14).fill(0), 3, 64, 2]);
  await open(SOLIDS, { input: { enabled: true } });
  await press('Menu', 'Input Control');
  const rows = app.page.getByRole('listitem');
  await expect.poll(() => rows.count()).toBe(16);
  await staysAt(RED);
  await app.press('19 channels');
  await lampsShow(BLUE);
  await expect.poll(() => rows.nth(17).innerText()).toMatch(/^18\s+Speed\s+Default 0\s+64/);

  await press('Back', 'Fade: 0.1 s');
  await app.text('A console has the fade').waitFor();
  await app.control('Source 3: Blue, live').waitFor();
  await app.press(tile(2));
  await app.text('A console has the source').waitFor();
  await press('Menu', 'Input Control', '16 channels');
  await lampsShow(RED);
  await app.setNumber('Start address', 497);
  await app.press('19 channels');
  await app.text('Set a start address of 494 or less').waitFor();
});

it('offers Take control for a tap on a tile that a silent console still holds', async () => {
  const desk = await startConsole();
  onTestFinished(desk.close);
  desk.hold(10, [0, 255, ...Array(14).fill(0), 3]);
  await open(SOLIDS, { input: { enabled: true, channels: 19 } });
  await lampsShow(BLUE);
  desk.stop();
  await app.text('Input lost').waitFor();
  await app.press(tile(2));
  await app.text('A console that has gone silent still has the source.').waitFor();
  await app.press('Take control');
  await lampsShow(RED);
});

it('does one thing for a double tap on each button that opens or closes something', async () => {
  await open([...SOLIDS.slice(0, 2), street]);
  await app.press(/^Key 1\//);
  const options = ['Fixture options', 'Stage > Key'];
  const pin = ['Pin to a source', 'Stage > Pin to a source'];
  const rename = ['Rename source', 'Source > Rename source'];
  const remove = ['Delete source', 'Source > Delete “Street”?'];
  for (const [name, leadsTo] of [
    ...[
      [/^Fade: /, 'Stage > Fade'],
      ['Set', 'Stage'],
      [/^Master: /, 'Stage > Master'],
      ['Close', 'Stage'],
    ],
    ...[options, pin, ['Follow the live source', 'Stage'], options, pin, [/^1 · Red/, 'Stage']],
    ...[
      ['Add source', 'Source'],
      [/^Source 3: /, 'Source'],
      [/^In: /, 'Source > In'],
      ['Set', 'Source'],
    ],
    ...[rename, ['Save', 'Source'], rename, ['Cancel', 'Source'], remove, ['Cancel', 'Source']],
    ...[remove, ['Delete', 'Source'], ['Back', 'Stage']],
  ]) {
    await app.doubleTap(app.control(name));
    await staysAt(RED);
    await expect.poll(titles, { message: String(name) }).toBe(leadsTo);
  }
  await expect.poll(saved).toMatchObject({ sources: SOLIDS.slice(0, 2), project: { fade: 0, master: 1 } });
});
