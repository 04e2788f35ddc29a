import fc from 'fast-check';
import { expect, test } from 'vitest';

import { oneLamp } from '../../test/support/oneLamp';
import { openPage } from '../../test/support/page';
import { startShow } from '../../test/support/show';
import { withDetails } from '../model/details';
import { removeFixtures } from '../model/edits';
import { Fault } from '../model/fault';
import { newId } from '../model/schema/fields';
import { putSource } from '../model/sources';
import { cancelStep, currentProject, edit, endTrial, redo, setLocked, TRIAL, undo } from './project';
import { useShow } from './show';
import { toast, useToast } from './toast';

const setPan = (pan, step) => edit((old) => withDetails(old, { grade: { ...old.project.grade, pan } }), step);
const pan = () => currentProject().project.grade.pan;
const toggleLoop = () => edit((old) => putSource(old, { ...old.sources[0], loop: !old.sources[0].loop }));
const toasted = () => useToast.getState().toast?.message;
const undated = (project) => withDetails(project, { id: '', createdAt: '', updatedAt: '' });
const WRITTEN = { ...oneLamp(), source: { ...oneLamp().source, id: 'first' } };

async function editing() {
  const show = await startShow();
  await show.openWritten('b', WRITTEN);
  await show.openWritten('a', WRITTEN);
  const page = openPage(show);
  await page.settle();

  async function expectAgreement() {
    await page.settle();
    await show.flush();
    const { project } = await show.attach();
    expect(currentProject().project.id).toBe(project.project.id);
    expect(undated(currentProject())).toEqual(undated(project));
    expect(undated(await show.saved(project.project.id))).toEqual(undated(project));
  }
  return { show, page, expectAgreement };
}

test('one drag is one undo step', async () => {
  const { expectAgreement } = await editing();
  setPan(5);
  const drag = {};
  for (const degrees of [10, 20, 30]) setPan(degrees, drag);
  undo();
  expect(pan()).toBe(5);
  redo();
  expect(pan()).toBe(30);
  await expectAgreement();
});

test('cancelling takes back its own step alone, and leaves Redo as it was', async () => {
  const { expectAgreement } = await editing();
  for (const degrees of [5, 7]) setPan(degrees);
  undo();
  const drag = {};
  cancelStep(drag);
  expect(pan()).toBe(5);
  setPan(10, drag);
  cancelStep(drag);
  expect(pan()).toBe(5);
  redo();
  expect(pan()).toBe(7);
  await expectAgreement();
});

test('undo leaves the network settings alone', async () => {
  const { expectAgreement } = await editing();
  setPan(5);
  edit((old) => ({ ...old, output: { ...old.output, priority: 150 } }));
  undo();
  expect([pan(), currentProject().output.priority]).toEqual([0, 150]);
  await expectAgreement();
});

test('a recipe that refuses says why and changes nothing', async () => {
  await editing();
  const before = currentProject();
  const refuse = () => {
    throw new Fault('Too many cells.');
  };
  expect(edit(refuse)).toBe(false);
  expect(currentProject()).toBe(before);
  expect(toasted()).toBe('Too many cells.');
});

test('an edit that the show refuses is taken back alone, and undo goes on from before it', async () => {
  const { expectAgreement } = await editing();
  setPan(5);
  setPan(999);
  toggleLoop();
  await expectAgreement();
  expect([pan(), currentProject().sources[0].loop]).toEqual([5, false]);
  expect(toasted()).toContain('pan must be a number from -180 to 180');
  undo();
  expect([pan(), currentProject().sources[0].loop]).toEqual([5, true]);
  undo();
  expect(pan()).toBe(0);
});

test('a reconnection keeps undo, and sends only the edits that were lost', async () => {
  const { show, page, expectAgreement } = await editing();
  setPan(5);
  page.deliverToShow();
  setPan(10);
  page.reconnect();
  await expectAgreement();
  expect([pan(), (await show.attach()).revision]).toEqual([10, 2]);
  undo();
  expect(pan()).toBe(5);
});

test('an edit on its way lands in its own project, not in the one opened next', async () => {
  const { show, expectAgreement } = await editing();
  setPan(5);
  await show.openProject('b');
  await expectAgreement();
  expect([currentProject().project.id, pan(), (await show.saved('a')).project.grade.pan]).toEqual(['b', 0, 5]);
});

test('an edit never overwrites a source that the show has just chosen, and the choice can be undone', async () => {
  const { show, expectAgreement } = await editing();
  setPan(5);
  toggleLoop();
  await show.chooseSource('a', { ...currentProject().sources[0], generatorType: 'chase', params: {} });
  await expectAgreement();
  expect([pan(), currentProject().sources[0]]).toMatchObject([5, { generatorType: 'chase', loop: true }]);
  undo();
  expect([pan(), currentProject().sources[0]]).toMatchObject([5, { generatorType: 'solid', loop: true }]);
});

test('after edits, undo, reconnections and project switches in any order, page, show and file agree', async () => {
  const { show, page, expectAgreement } = await editing();
  const drag = {};
  const openId = () => currentProject().project.id;
  const ask = (request) => void request.catch(() => undefined);
  const onScreen = {
    pan: (value) => setPan(value),
    drag: (value) => setPan(value, drag),
    cancelDrag: () => cancelStep(drag),
    trial: (value) => setPan(value, TRIAL),
    invalid: () => setPan(999),
    add: (value) =>
      edit((old) => ({ ...old, fixtures: [...old.fixtures, { ...old.fixtures[0], id: newId(), dimmer: value / 2 }] })),
    dim: (value) => edit((old) => ({ ...old, fixtures: old.fixtures.map((each) => ({ ...each, dimmer: value / 3 })) })),
    remove: () => edit((old) => (old.fixtures.length > 1 ? removeFixtures(old, [old.fixtures[1].id]) : old)),
    toggleLoop,
    undo,
    redo,
    open: (value) => ask(page.requests.openProject('ab'[value % 2])),
    rename: (value) => ask(page.requests.renameProject('ab'[value % 2], `Take ${value}`)),
    choose: (value) =>
      ask(page.requests.chooseSource(openId(), { id: 'first', generatorType: value % 2 ? 'chase' : 'solid' })),
  };
  const onPipe = { toShow: page.deliverToShow, toPage: page.deliverToPage, reconnect: page.reconnect };
  const action = fc.tuple(
    fc.oneof(...[onScreen, onPipe].map((verbs) => fc.constantFrom(...Object.keys(verbs)))),
    fc.nat(3),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(action, { size: 'medium', maxLength: 40 }), async (actions) => {
      for (const [verb, value] of actions) {
        // While it reconnects, a page has no screens.
        if (verb in onPipe) onPipe[verb](value);
        else if (useShow.getState().connection.state === 'connected') onScreen[verb](value);
        await new Promise(setImmediate);
      }
      await page.settle();
      endTrial();
      // A request whose answer was lost may still be running.
      await show.renameProject('a', 'Last');
      ask(page.requests.listProducts());
      await expectAgreement();
    }),
    { numRuns: 60 },
  );
});

test('a toast’s offer ends with its project, so that Undo never edits the next one', async () => {
  const { show, page } = await editing();
  toast('Panned.', { label: 'Undo', run: () => setPan(0) });
  setPan(5);
  await page.settle();
  expect(toasted()).toBe('Panned.');
  await show.openProject('b');
  await page.settle();
  expect(toasted()).toBeUndefined();
});

test('the toast that explains Lock ends with the lock', async () => {
  const { page } = await editing();
  setLocked(true);
  edit((old) => removeFixtures(old, [old.fixtures[0].id]));
  await page.settle();
  expect(toasted()).toBe('The Stage is locked.');
  setLocked(false);
  expect(toasted()).toBeUndefined();
});
