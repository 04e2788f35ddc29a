// A crew in a hurry, at phone size with Output on: light changes only when someone asks. The cases share one browser.
import { join } from 'node:path';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';

import { pointIn } from './support/app';
import { putFile, tempFolder } from './support/cli';
import { LAMP_LEVELS, oneLamp } from './support/oneLamp';
import { expectSteadyOn, openSharedRig } from './support/rig';
import { titlesOn } from './support/titles';

const BLUE = [0, 0, 255];
const fixed = ([r, g, b]) => ({ use: 'fixed', value: { model: 'rgb', r, g, b } });
const KEY = { name: 'Key', profileId: 'bundled:generic/rgb' };
const FILL = { ...KEY, name: 'Fill', startAddress: 4, colour: fixed(BLUE) };
const BOTH = [...LAMP_LEVELS, ...BLUE];

let rig;
let app;
let wire;

beforeAll(async () => {
  rig = await openSharedRig();
  ({ app, wire } = rig);
  return rig.close;
});
afterEach(() => expect(app.errors.splice(0)).toEqual([]));

const saved = () => rig.saved();
const expectWire = (levels) => expect.poll(() => wire.levels(1, levels.length)).toEqual(levels);
const expectSteady = (levels, message) => expectSteadyOn(wire, levels, message);
const dialog = (name) => app.page.getByRole('dialog', { name, exact: true });
const slider = (name) => app.page.getByRole('slider', { name, exact: true });
const textbox = (name) => app.textbox(name);

const press = (...names) => app.press(...names);

/** Opens a new project on its Stage, and sends until the wire carries `levels`. */
async function goLive(fixtures, levels, more = {}) {
  await rig.send({ source: oneLamp().source, fixtures, ...more });
  await expectWire(levels);
  wire.clear();
}

describe('a gesture', () => {
  const titles = () => titlesOn(app.page);

  /** Double-taps each control, and finds only what one tap leads to. */
  async function walk(...steps) {
    for (const [name, leadsTo] of steps) {
      const message = `${name} to ${leadsTo}`;
      await app.doubleTap(app.control(name));
      await expectSteady(BOTH, message);
      await expect.poll(titles, { message }).toBe(leadsTo);
      expect(await app.page.locator('[aria-label=Play]').count(), message).toBe(0);
    }
  }

  it(
    'does one thing when a button that closes a sheet or leaves a screen is double-tapped',
    { timeout: 400_000 },
    async () => {
      await goLive([KEY, FILL], BOTH);
      const before = saved();

      const picker = 'Stage > Fill';
      const pick = [/^Colour of Fill/, picker];
      const ways = ['Eyedropper, paste and copy', `${picker} > Other ways in`];
      await walk(pick, ['Cancel', 'Stage'], pick, ['Close', 'Stage'], pick);
      await walk([/^Use: /, `${picker} > The lamp shows`], [/^Fixed/, picker]);
      await walk(['Apply to…', `${picker} > Apply to…`], ['Pick for 1 fixture', picker]);
      await walk(ways, [/^Eyedropper Take/, `${picker} > Eyedropper`], ['Back to the picker', picker]);
      await walk(ways, [/^Paste or type/, `${picker} > Paste or type`], ['Close', picker]);
      await walk(['Swatches', picker], ['Save colour', `${picker} > Save swatch`], ['Save', picker], ['Edit', picker]);
      const swatch = [/^Edit Swatch 1/, `${picker} > Swatch 1`];
      await walk(
        swatch,
        [/^Replace/, picker],
        swatch,
        ['Rename', `${swatch[1]} > Rename swatch`],
        ['Cancel', swatch[1]],
      );
      await walk(['Delete', picker], ['Done', 'Stage']);
      await walk([/^Universe health/, 'Stage > Universe health'], ['Close', 'Stage']);

      const menu = ['Menu', 'Stage > Menu'];
      const back = ['Back', 'Stage'];
      for (const name of ['Source', 'Grade', 'Input Control', 'Licence', 'Settings'])
        await walk(menu, [name, name], back);
      const output = 'Output settings';
      await walk(menu, ['Output', output], [/^Adapter/, `${output} > Adapter`], ['Close', output]);
      await walk([/^Priority: /, `${output} > Priority`], ['Set', output]);
      await walk([/^Remove 127/, `${output} > Send to the whole network?`], ['Keep target', output], back);

      const library = 'Fixture library';
      const builder = 'Profile builder';
      await walk(menu, ['Add fixture', library], [/^Category: /, `${library} > Category`], ['All categories', library]);
      await walk(['New profile', builder], ['Start from a library mode', `${builder} > Start from`]);
      await walk([/^GRB Generic/, `${builder} > GRB`], ['Use this mode', builder]);
      const leave = ['Back', `${builder} > Discard your changes?`];
      await walk(leave, ['Keep editing', builder], leave, ['Discard', library], ['Import CSV', 'CSV import']);
      await app.press('Choose file');
      await textbox('Path').fill(putFile(join(tempFolder(), 'patch.csv'), 'Name,Address,Type\nPar,1/20,Dimmer'));
      await app.page.keyboard.press('Enter');
      await walk(['Preview', 'CSV import'], ['Import 1 row', 'Stage']);
      await walk(menu, ['Add fixture', library], [/^RGB Generic/, `${library} > RGB`], ['Add', 'Stage']);

      const options = ['Fixture options', 'Stage > RGB 1'];
      await app.press('Patch and position');
      await walk([/^Address: /, 'Stage > Address'], ['Set', 'Stage'], options, ['Edit', 'RGB 1']);
      await walk([/Mode: 8-bit/, 'Profile for RGB 1 > RGB'], ['Use this mode', 'RGB 1'], back);
      await walk(options, ['Fill the picture', 'Stage'], options, ['Switch Send off', 'Stage'], options, [
        'Remove',
        'Stage',
      ]);

      await walk(menu, ['Add fixture', library], ['New profile', builder]);
      await textbox('Name').fill('Wand');
      await press(/^Add Red/, /^Add Fan/);
      const fan = [/^Channel 2\b/, `${builder} > Channel 2: Fan`];
      await walk(fan, ['Done', builder], fan, ['Remove', builder], ['Save', `${library} > Wand`]);
      await walk(['Close', library], [/^Wand My profile/, `${library} > Wand`], ['Edit profile', builder]);
      await walk(['Delete profile', `${builder} > Delete “Wand”?`], ['Delete', library], back);

      const test = 'Test / Merge';
      const spare = [/^Channel 9\b/, `${test} > Channel 9`];
      await walk(menu, ['Test', test], spare, ['Full', test], spare, ['Release', test], spare, ['Full', test]);
      await walk([/^Output on/, `${test} > Status`], ['Release', test], back);

      await walk(['Back', 'Projects'], ['Settings', 'Settings'], ['Back', 'Projects']);
      const { name } = before.project;
      const project = [`Options for ${name}`, `Projects > ${name}`];
      await walk(project, ['Rename', 'Projects > Rename project'], ['Save', 'Projects']);
      await walk(project, ['Delete', `Projects > Delete “${name}”?`], ['Cancel', 'Projects']);
      await walk([new RegExp(`^${name}`), 'Stage'], ['Back', 'Projects'], ['Create', 'Projects > Stop live output?']);

      const withoutIds = (list) => list.map(({ id, ...rest }) => rest);
      await expect.poll(saved).toMatchObject({
        fixtures: [...withoutIds(before.fixtures), { name: 'Par', send: false }],
        sources: withoutIds(before.sources),
        output: before.output,
        input: before.input,
        mergeRules: [],
        project: { grade: before.project.grade, swatches: [] },
      });

      for (const last of ['Stop and open', 'Create']) {
        await app.doubleTap(app.control(last));
        await expect.poll(titles).toBe('Stage');
        for (const each of ['Output', 'Blackout']) expect(await app.control(each).isChecked()).toBe(false);
        await app.press('Back');
      }
    },
  );

  it('does one thing in the selection’s sheets and on its card', async () => {
    await goLive([KEY, FILL], BOTH);
    const options = ['Fixture options', 'Stage > Group 1'];
    const arrange = ['Arrange', 'Stage > Arrange'];
    await walk(['All', 'Stage'], ['Save as a group', 'Stage > Group of 2 fixtures'], ['Save', 'Stage']);
    for (const way of ['Row', 'Column', 'Same size', 'Reverse', /^Grid of/]) await walk(arrange, [way, 'Stage']);
    await walk(options, ['Readdress', 'Stage > Readdress'], ['Run on from 1/1', 'Stage']);
    await walk(options, arrange, ['Close', 'Stage'], ['Select none', 'Stage'], ['Lock', 'Stage']);
    expect(await app.control('Lock').isChecked()).toBe(true);

    // On a small phone the card takes the rows' place, and its Dimmer comes under the finger.
    await app.resize('small');
    await walk(['Lock', 'Stage'], [/^Fill 1\//, 'Stage'], [/^Fill Universe/, 'Stage'], ['Group 1', 'Stage']);
    await app.resize('phone');
    await walk(['Patch and position', 'Stage']);
  });

  it('leaves Blind on, and the colour unsent, through double taps in the picker’s sheets', async () => {
    await goLive([KEY, FILL], BOTH);
    await press(/^Colour of Fill/, 'Blind');
    const [blind, done] = [await pointIn(app.control('Blind')), await pointIn(app.control('Done'))];
    await press('Apply to…', /^All fixtures/);
    await app.doubleTap(blind);
    await press(/^Red: /, '9');
    await app.doubleTap(done);
    await expectSteady(BOTH);
    expect(await titles()).toBe('Stage > Fill + 1');
    expect(await app.control('Blind').isChecked()).toBe(true);
    await app.press('Done');
    await expectWire([9, 0, 255, 9, 0, 255]);
  });

  it('reaches no pad or slider that opens under it', async () => {
    const white = { use: 'fixed', value: { model: 'cct', kelvin: 3200, duv: 0, intensity: 1 } };
    const levels = [255, 190, 122];
    await goLive([{ ...KEY, colour: white }], levels);
    const sliderAt = ({ x, y }) => document.elementFromPoint(x, y).closest('[role=slider]')?.ariaLabel;

    const swatch = await pointIn(app.control(/^Colour of Key/), 0.85);
    await app.doubleTap(swatch);
    expect(await app.page.evaluate(sliderAt, swatch)).toBe('Kelvin and tint pad');

    await app.press(/^Use: /);
    const item = await pointIn(app.control(/^Fixed/), 0.4, 0.35);
    await app.doubleTap(item);
    expect(await app.page.evaluate(sliderAt, item)).toBeTruthy();
    await expectSteady(levels);
  });

  it('runs no menu item when the finger lifts from a long press', async () => {
    const pars = [3, 4, 5].map((at) => ({ ...KEY, name: `Par ${at}`, startAddress: 3 * at - 2 }));
    const levels = [...BOTH, ...pars.flatMap(() => LAMP_LEVELS), 0];
    await goLive([KEY, FILL, ...pars], levels);
    for (const { name } of pars) {
      await app.longPress(app.control(new RegExp(`^${name} 1/`)), dialog(name));
      await expectSteady(levels);
      expect(await titles()).toBe(`Stage > ${name}`);
      await app.press('Close');
    }
    expect(await app.control('Undo').isDisabled()).toBe(true);
  });

  it('drags a tube by its end although the selected tube’s handle is near', async () => {
    const tube = (fixture, y) => ({ ...fixture, colour: null, rect: { x: 0.01, y, w: 0.1, h: 0.04 } });
    const white = [255, 255, 255];
    await goLive([tube(KEY, 0.4), tube(FILL, 0.48)], [...white, ...white], { source: { generatorType: 'colourBars' } });
    await app.press(/^Key 1\//);
    const picture = app.page.getByRole('img', { name: 'Live picture' });
    await app.drag(await pointIn(picture, 0.105, 0.5), await pointIn(picture, 0.105 + 5 / 8, 0.5));
    await expectWire([...white, 255, 0, 0]);
    await expectSteady(white);
  });

  it('counts deliberate quick taps, and Output off is still one', async () => {
    await goLive([KEY, FILL], BOTH);
    const at = (name, across) => pointIn(app.control(name), across);
    const output = await at('Output');
    await press(/^Colour of Fill/);
    const [more, red] = [await at('Increase Green'), await at(/^Red: /)];
    await app.quickTaps(more, more, more);
    await app.press(/^Red: /);
    const [one, two, next, set] = [await at('1', 0.95), await at('2', 0.05), await at('Next'), await at('Set')];
    await app.quickTaps(next, next, one, set);
    await app.quickTaps(red, one, one, two, set);
    await expectWire([...LAMP_LEVELS, 112, 3, 1]);

    await app.quickTaps(await at('Done'), output);
    await expect.poll(() => wire.terminated.length).toBe(3);
  });

  it('undoes a held arrow key as one step', async () => {
    await goLive([KEY], LAMP_LEVELS);
    await app.press(/^Key 1\//);
    await slider('Dimmer').focus();
    for (const levels of [
      [180, 90, 45],
      [160, 80, 40],
    ]) {
      for (let repeat = 0; repeat < 10; repeat++) await app.page.keyboard.down('ArrowLeft');
      await app.page.keyboard.up('ArrowLeft');
      await expectWire(levels);
    }
    for (const levels of [[180, 90, 45], LAMP_LEVELS]) {
      await app.press('Undo');
      await expectWire(levels);
    }
  });
});

describe('until it is confirmed', () => {
  it('a hex colour reaches no lamp', async () => {
    await goLive([KEY, FILL], BOTH);
    const type = (text) =>
      textbox('Hex')
        .fill('')
        .then(() => textbox('Hex').pressSequentially(text));
    await app.press(/^Colour of Fill/);
    for (const text of ['#FFFB46B', '255', 'bad']) {
      await type(text);
      await textbox('Hex').blur();
      await app.press('Set hex');
      await app.text('Use six digits').waitFor();
    }
    await type('#FFB46B');
    await app.press('Cancel');
    await expectSteady(BOTH);

    await app.press(/^Colour of Fill/);
    await type('ffb46b\n');
    await expectWire([...LAMP_LEVELS, 255, 180, 107]);
    await type('#01020');
    await app.press('Done');
    await app.text('Use six digits').waitFor();
    await type('#010203');
    await app.press('Done');
    await expectWire([...LAMP_LEVELS, 1, 2, 3]);
  });

  it('a tick in “Apply to…” changes no lamp, and a lamp with no colour clears no other', async () => {
    await goLive([KEY, FILL], BOTH);
    await press(/^Colour of Fill/, 'Apply to…', /^All fixtures/, 'Close', 'Done');
    const pickForAll = [/^Colour of Key/, 'Apply to…', /^All fixtures/, 'Pick for 2 fixtures'];
    await press(...pickForAll, 'Done', /^Colour of Key/);
    await expectSteady(BOTH);
    await press(/^Use: /, /^None/);
    await expectWire([...LAMP_LEVELS, ...LAMP_LEVELS]);
  });

  it('a name is not saved, and a tap that selects a curve’s point does not move it', async () => {
    await goLive([KEY], LAMP_LEVELS);
    await press(/^Key 1\//, 'Edit');
    await textbox('Name').fill('Back light');
    await app.page.getByRole('heading', { name: 'Key' }).waitFor();
    await app.press('Curves');
    await expect.poll(() => saved().fixtures[0].name).toBe('Back light');

    const corner = await pointIn(slider('RGB curve'), 1, 0);
    await app.drag({ x: corner.x - 16, y: corner.y + 16 }, { dx: -3, dy: 5 }, 2);
    await app.control('Point: 2 of 2').waitFor();
    await expectSteady(LAMP_LEVELS);
  });

  it('the last target stays while Output is on', async () => {
    await goLive([KEY], LAMP_LEVELS);
    await press('Menu', 'Output', /^Remove 127/);
    await expectSteady(LAMP_LEVELS);
    expect(await app.axe()).toEqual([]);
    await app.press('Keep target');
    await expectSteady(LAMP_LEVELS);

    // Output goes off in the question, so that no multicast leaves this test.
    await press(/^Remove 127/, 'Output');
    await expect.poll(() => wire.terminated.length).toBe(3);
    await app.press('Use multicast');
    await expect.poll(() => saved().output.targets).toEqual([]);
  });
});
