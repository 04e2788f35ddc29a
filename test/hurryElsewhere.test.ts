// A crew in a hurry away from the Stage: dialogs, the file sheet, switches, text fields and a tablet that is turned.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { settingsSchema } from '../src/model/schema/settings';
import { startNode } from './network/artnetNode';
import { closing } from './network/setup';
import { pointIn, SIZES } from './support/app';
import { putFile, tempFolder } from './support/cli';
import { paintedClip } from './support/clips';
import { connect } from './support/connect';
import { oneLamp } from './support/oneLamp';
import { openSharedRig } from './support/rig';
import { titlesOn } from './support/titles';

const LOOPBACK_BROADCASTS = process.platform === 'linux';
const BLUE = [0, 0, 255];
const KEY = {
  name: 'Key',
  profileId: 'bundled:generic/rgb',
  colour: { use: 'fixed', value: { model: 'rgb', r: 0, g: 0, b: 255 } },
};

let rig;
let app;
let wire;
let folder;
let name;

beforeAll(async () => {
  folder = tempFolder();
  putFile(join(folder, 'patch.csv'), 'Name,Address,Type\nPar,1/20,Dimmer\nOdd,1/30,Zzyzx');
  putFile(join(folder, 'day 2', 'car.dapple'), oneLamp());
  await paintedClip(folder, () => [200, 40, 40], { name: 'plate.mov', frames: 10 });
  rig = await openSharedRig({ env: { HOME: folder } });
  ({ app, wire } = rig);
  return rig.close;
});

beforeEach(async () => {
  name = await rig.send({ source: oneLamp().source, fixtures: [KEY] });
  await expect.poll(() => wire.levels(1, 3)).toEqual(BLUE);
  wire.clear();
});
afterEach(() => expect(app.errors.splice(0)).toEqual([]));

const textbox = (label) => app.textbox(label);
const focusedField = () => app.page.evaluate(() => document.querySelector('input:focus')?.ariaLabel);
const targets = () => rig.saved().output.targets;
const titles = () => titlesOn(app.page);

const press = (...names) => app.press(...names);

/** The different levels that the wire has carried since it was cleared, after a few more frames. */
async function levelsSent() {
  const seen = wire.frames.length;
  await expect.poll(() => wire.frames.length, { interval: 10 }).toBeGreaterThan(seen + 3);
  const all = wire.frames.map(({ levels }) => [...levels.subarray(0, 3)]);
  return all.filter((levels, at) => `${levels}` !== `${all[at - 1]}`);
}

describe('a double tap', { timeout: 200_000 }, () => {
  /** Double-taps each control, and finds only what one tap leads to. */
  async function walk(...steps) {
    for (const [control, leadsTo, field] of steps) {
      const message = `${control} to ${leadsTo}`;
      await app.doubleTap(app.control(control));
      expect(await levelsSent(), message).toEqual([BLUE]);
      await expect.poll(titles, { message }).toBe(leadsTo);
      await expect.poll(focusedField, { message }).toBe(field);
      expect(await app.page.locator('[aria-label=Play]').count(), message).toBe(0);
    }
  }

  it('does one thing in the Licence and Storage dialogs', async () => {
    putFile(join(app.home, 'optimized', 'old.mov'), 'x'.repeat(2000));
    await app.setLicence({ tier: 'pro', expiresAt: '2999-01-01T00:00:00Z' });
    await press('Menu', 'Licence');
    const ask = ['Get Player', 'Licence > Get Player as well?'];
    await walk(ask, ['Cancel', 'Licence'], ask, ['Get', 'Licence']);

    await press('Back', 'Menu', 'Settings');
    const remove = ['Remove unused copies', 'Settings > Remove 2 kB of copies?'];
    await walk(remove, ['Cancel', 'Settings'], remove, ['Remove', 'Settings']);
    await expect.poll(() => readdirSync(join(app.home, 'optimized'))).toEqual([]);

    const { licence, settings } = (await connect(app.host().address)).state;
    expect(licence).toMatchObject({ tier: 'pro', expiresAt: '2999-01-01T00:00:00Z', others: [{ tier: 'player' }] });
    expect(settings).toEqual(settingsSchema.parse({}));
  });

  it('does one thing in the file sheet, the Pre-optimize dialog and the import’s sheets', async () => {
    await press('Add source', 'Video');
    const sheet = 'Source > Choose a clip';
    const choose = ['Choose from Files', sheet];
    const clip = [/^plate\.mov/, 'Source > Pre-optimize this clip?'];
    await walk(choose, ['Close', 'Source'], choose, ['day 2', sheet], ['Home', sheet], clip, ['Not now', 'Source']);
    await walk(['Add source', 'Source'], choose);
    await textbox('Path').fill(join(folder, 'plate.mov'));
    await walk(['Go', clip[1]], ['Pre-optimize', 'Source'], ['Play the original', 'Source']);
    await app.control('Pre-optimize').waitFor();

    const csv = 'CSV import';
    await press('Back', 'Menu', 'Add fixture', 'Import CSV');
    await walk(['Choose file', `${csv} > Choose a patch sheet`], [/^patch\.csv/, csv]);
    await walk([/^Mode: /, `${csv} > Mode`], [/^No column/, csv], ['Preview', csv]);
    await walk([/^Choose lamp/, `${csv} > Zzyzx`], ['Build a profile', 'Profile builder']);
  });

  it('does one thing in the menus of a fixture and a project', async () => {
    await app.press(/^Key 1\//);
    for (const item of ['Duplicate', /^Move to (top|end) of list/]) {
      await app.press('Fixture options');
      await app.doubleTap(app.page.getByRole('button', { name: item, disabled: false }));
      await expect.poll(titles).toBe('Stage');
    }

    await app.press('Back');
    const options = (project) => [`Options for ${project}`, `Projects > ${project}`];
    const copy = `${name} copy`;
    await walk(options(name), ['Duplicate', 'Projects'], options(copy));
    await app.control(new RegExp(`^${copy} 2 fixtures`)).waitFor();
    await walk(['Save to a folder…', 'Projects > Choose a folder'], ['Use this folder', 'Projects']);
    await app.text('Also saved to').waitFor();
    await walk(options(copy), [/^Stop saving there/, 'Projects']);
    await walk(options(copy), ['Rename', 'Projects > Rename project', 'Name'], ['Cancel', 'Projects']);
    await walk(options(copy), ['Delete', `Projects > Delete “${copy}”?`], ['Delete', 'Projects']);
    await app.control(new RegExp(`^${copy}`)).waitFor({ state: 'detached' });

    const sheet = 'Projects > Open a project';
    await walk(['Open from Files', sheet], ['day 2', sheet], [/^car\.dapple/, 'Projects > Stop live output?']);
    await walk(['Cancel', 'Projects']);
  });

  it('does one thing in a target’s sheet and dialog', async () => {
    await press('Menu', 'Output');
    const output = 'Output settings';
    const edit = [/^127\.0\.0\.1/, `${output} > Target`];
    await walk(edit, ['Cancel', output], edit, ['Close', output], edit);
    await textbox('Target name').fill('Wall');
    await walk(['Save', output]);
    await walk([/^Remove Wall/, `${output} > Send to the whole network?`], ['Keep target', output]);

    await textbox('Target address').fill('127.0.0.8 127.0.0.9');
    await walk(['Add', output], ['Remove 127.0.0.8', output]);
    await expect.poll(targets).toMatchObject([{ name: 'Wall' }, '127.0.0.9']);
    expect(wire.terminated).toEqual([]);
  });

  it.runIf(LOOPBACK_BROADCASTS)('does one thing in Find nodes', async () => {
    const truss = { address: '127.0.0.20', longName: 'Truss', takes: [1] };
    for (const node of [truss, { address: '127.0.0.21', longName: 'Bare' }]) {
      closing(await startNode(node, { hearsOn: '127.255.255.255' }));
    }
    await press('Menu', 'Output');
    const nodes = 'Output settings > Nodes';
    await walk(['Find nodes', nodes], ['Search again', nodes], [/^Truss/, nodes]);
    expect(await app.text('already a target').count()).toBe(0);
    await walk([/^Bare/, `${nodes} > Target`], ['Cancel', nodes], ['Done', 'Output settings']);
    await expect.poll(targets).toMatchObject([wire.target, { name: 'Truss', universes: [2] }]);
  });

  it('gives the focus to no text field that comes under it', async () => {
    await press(/^Key 1\//, 'Edit');
    const field = await pointIn(textbox('Name'));
    await app.press(/^Address: /);
    await app.doubleTap(field);
    expect([await levelsSent(), await titles(), await focusedField()]).toEqual([[BLUE], 'Key', undefined]);
    await app.press(textbox('Name'));
    expect(await focusedField()).toBe('Name');
  });

  it('flips a switch once', async () => {
    await app.doubleTap(app.control('Blackout'));
    await expect.poll(levelsSent).toEqual([BLUE, [0, 0, 0]]);
    await app.doubleTap(app.control('Pause'));
    await app.doubleTap(app.control('Blackout'));
    await expect.poll(levelsSent).toEqual([BLUE, [0, 0, 0], BLUE]);
    await app.control('Play').waitFor();

    await app.doubleTap(app.control('Output'));
    const stopped = app.text('Dapple has stopped sending');
    await stopped.waitFor();
    expect(await app.control('Output').isChecked()).toBe(false);
    await app.press('Output');
    await levelsSent();
    expect([wire.terminated.length, await stopped.count()]).toEqual([3, 0]);
  });
});

it('takes a held Enter as one press', async () => {
  await app.press(/^Key 1\//);
  await app.control(/^Dimmer: /).focus();
  await app.page.keyboard.type('20');
  for (let repeat = 0; repeat < 4; repeat++) {
    await app.page.keyboard.down('Enter');
    await levelsSent();
    expect(await titles()).toBe('Stage');
  }
  await app.page.keyboard.up('Enter');
  await expect.poll(levelsSent).toEqual([BLUE, [0, 0, 51]]);
});

describe('turning a tablet', () => {
  const { width, height } = SIZES.tablet;
  beforeEach(() => app.resize('tablet'));

  /** Upright and back, with `between` done after each turn. */
  async function turn(between) {
    for (const size of [{ width: height, height: width }, SIZES.tablet]) {
      await app.page.setViewportSize(size);
      await app.page.evaluate(
        () => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 500 }))),
      );
      await between();
    }
  }

  it('keeps a keypad and its digits', async () => {
    for (const [way, label, digits] of [
      [['Grade'], 'Green gain', '1.5'],
      [['Test'], 'Universe', '123'],
      [['Add fixture', /^RGB Generic/], 'Quantity', '123'],
    ]) {
      const keys = [...digits].map((key) => key.replace('.', 'Decimal point'));
      await press('Menu', ...way, new RegExp(`^${label}: `), keys.shift());
      await turn(() => app.press(keys.shift()));
      await app.press('Set');
      await app.control(`${label}: ${digits}`).waitFor();
      await app.press('Back');
    }
    expect(await levelsSent()).toEqual([BLUE]);
  });

  it('keeps a half-typed name, and does not save it', async () => {
    await press(/^Key 1\//, 'Edit');
    await textbox('Name').fill('Back');
    const words = [' light', ' 2'];
    await turn(async () => {
      await expect.poll(focusedField).toBe('Name');
      await app.page.keyboard.type(words.shift());
    });
    expect(await titles()).toBe('Key');
    await app.page.keyboard.press('Enter');
    await expect.poll(titles).toBe('Back light 2');
  });

  it('keeps a list of choices open', async () => {
    await press('Menu', 'Add fixture', 'Import CSV', 'Choose file', /^patch\.csv/, /^Mode: /);
    await turn(async () => expect(await titles()).toBe('CSV import > Mode'));
  });
});
