import { beforeEach, expect, test } from 'vitest';

import { LAMP_LEVELS, oneLamp } from '../../../test/support/oneLamp';
import { openPage } from '../../../test/support/page';
import { startShow } from '../../../test/support/show';
import { DAYLIGHT } from '../../colour/adjust';
import { updateFixtures } from '../../model/edits';
import { nextName } from '../../model/freeName';
import { currentProject, edit, redo, undo, useProjectStore } from '../../stores/project';
import { useToast } from '../../stores/toast';
import { createPick } from './pick';
import { deleteSwatch, recolourSwatch, saveSwatch } from './swatchLists';

const editKey = (fields, step) => edit((project) => updateFixtures(project, ['lamp'], fields), step);
const key = () => currentProject().fixtures[0];
const undoSteps = () => useProjectStore.getState().history.past.length;
const swatchNames = () => currentProject().project.swatches.map(({ name }) => name);

let show;
let page;
let pick;
const setKelvin = (kelvin) => pick.adjust(() => ({ ...DAYLIGHT, kelvin }));

beforeEach(async () => {
  show = await startShow();
  await show.openWritten('a', oneLamp());
  page = openPage(show);
  await page.settle();
  pick = createPick({ colour: DAYLIGHT, isSet: false }, ({ colour, use, isSet }, step) =>
    editKey({ colour: isSet ? { use, value: colour } : null }, step),
  );
});

test('opening and Done alone change nothing', () => {
  pick.compare(true);
  pick.compare(false);
  pick.commit();
  expect([key().colour, undoSteps()]).toEqual([null, 0]);
});

test('Cancel leaves no undo step, and keeps a swatch that was saved meanwhile', () => {
  setKelvin(3200);
  saveSwatch('Kept', DAYLIGHT);
  setKelvin(4300);
  pick.cancel();
  expect([key().colour, undoSteps(), swatchNames()]).toEqual([null, 0, ['Kept']]);
});

test('Cancel restores the colour without losing another edit that came between', () => {
  setKelvin(3200);
  editKey({ dimmer: 0.5 });
  setKelvin(4300);
  pick.cancel();
  expect(key()).toMatchObject({ colour: null, dimmer: 0.5 });
});

test('Cancel leaves Redo as it was', () => {
  editKey({ dimmer: 0.5 });
  undo();
  setKelvin(3200);
  pick.cancel();
  redo();
  expect(key()).toMatchObject({ colour: null, dimmer: 0.5 });
});

test('the lamp follows a colour that is saved only by Done, and that goes when the page does', async () => {
  show.command({ type: 'output', on: true });
  setKelvin(3200);
  editKey({ name: 'Saved meanwhile' });
  await page.settle();
  await expect.poll(show.levels).toEqual([255, 190, 122]);
  await show.flush();
  expect((await show.saved('a')).fixtures).toMatchObject([{ name: 'Saved meanwhile', colour: null }]);
  show.detach();
  await expect.poll(show.levels).toEqual(LAMP_LEVELS);
});

test('under Blind not even comparing moves the lamp', () => {
  setKelvin(3200);
  pick.setBlind(true);
  setKelvin(4300);
  pick.compare(true);
  expect(key().colour.value.kelvin).toBe(3200);
  pick.commit();
  expect([key().colour.value.kelvin, undoSteps()]).toEqual([4300, 1]);
});

test('a deleted swatch can be put back in its place', () => {
  for (const name of ['A', 'B', 'C']) saveSwatch(name, DAYLIGHT);
  deleteSwatch(currentProject().project.swatches[1]);
  expect(swatchNames()).toEqual(['A', 'C']);
  useToast.getState().toast.action.run();
  expect(swatchNames()).toEqual(['A', 'B', 'C']);
});

test('a replaced swatch can be put back too', () => {
  const first = () => currentProject().project.swatches[0];
  saveSwatch('A', DAYLIGHT);
  recolourSwatch(first(), { ...DAYLIGHT, kelvin: 3200 });
  expect(first().colour.kelvin).toBe(3200);
  useToast.getState().toast.action.run();
  expect([swatchNames(), first().colour]).toEqual([['A'], DAYLIGHT]);
});

test('no two swatches get one name', () => {
  const saveNext = () => saveSwatch(nextName('Swatch', currentProject().project.swatches), DAYLIGHT);
  saveNext();
  saveNext();
  deleteSwatch(currentProject().project.swatches[0]);
  saveNext();
  for (const name of ['Fire', 'Fire']) saveSwatch(name, DAYLIGHT);
  expect(swatchNames()).toEqual(['Swatch 2', 'Swatch 3', 'Fire', 'Fire 2']);
});

test('a project of version 1 with over 1,000 swatches opens whole, but takes no more', async () => {
  const swatches = Array.from({ length: 1001 }, (_, at) => ({ name: `Old ${at}`, colour: DAYLIGHT }));
  await show.openWritten('b', { formatVersion: 1, project: { swatches } });
  await page.settle();
  const countAfterSaving = () => (saveSwatch('New', DAYLIGHT), swatchNames().length);
  expect(countAfterSaving()).toBe(1001);
  expect(useToast.getState().toast.message).toContain('at most 1,000 swatches');
  for (let deleted = 0; deleted < 2; deleted++) deleteSwatch(currentProject().project.swatches[0]);
  expect([countAfterSaving(), countAfterSaving()]).toEqual([1000, 1000]);
});
