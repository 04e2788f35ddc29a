import { beforeEach, expect, test } from 'vitest';

import { makeProject } from '../../../test/support/engine';
import { DAYLIGHT } from '../../colour/adjust';
import { updateFixtures } from '../../model/edits';
import { installPlatform } from '../../services/platform';
import { adoptProject, currentProject, edit, useProjectStore } from '../../stores/project';
import { useToast } from '../../stores/toast';
import { createPick } from './pick';
import { deleteSwatch, saveSwatch } from './swatchLists';

const editKey = (fields, step) => edit((project) => updateFixtures(project, ['key'], fields), step);
const key = () => currentProject().fixtures[0];
const undoSteps = () => useProjectStore.getState().past.length;
const swatchNames = () => currentProject().project.swatches.map(({ name }) => name);

let pick;
const setKelvin = (kelvin) => pick.adjust(() => ({ ...DAYLIGHT, kelvin }));

beforeEach(() => {
  installPlatform({ link: { change() {} } });
  adoptProject(makeProject({ fixtures: [{ id: 'key', profileId: 'bundled:generic/rgb' }] }));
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
