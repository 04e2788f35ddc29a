import { afterEach, beforeEach, expect, test } from 'vitest';

import { applyChange } from '../model/change';
import { Fault } from '../model/fault';
import { projectSchema } from '../model/schema/project';
import { installPlatform } from '../services/platform';
import { adoptProject, cancelStep, currentProject, edit, redo, undo } from './project';
import { useToast } from './toast';

let shown;

beforeEach(() => {
  shown = projectSchema.parse({});
  installPlatform({ link: { change: (change) => (shown = applyChange(shown, structuredClone(change))) } });
  adoptProject(shown);
});

afterEach(() => expect(shown).toEqual(currentProject()));

const setPan = (pan, step) =>
  edit((old) => ({ ...old, project: { ...old.project, grade: { ...old.project.grade, pan } } }), step);
const pan = () => currentProject().project.grade.pan;

test('one drag is one undo step', () => {
  setPan(5);
  const drag = {};
  for (const degrees of [10, 20, 30]) setPan(degrees, drag);
  undo();
  expect(pan()).toBe(5);
  redo();
  expect(pan()).toBe(30);
});

test('cancelling takes back its own step alone', () => {
  setPan(5);
  const picking = {};
  cancelStep(picking);
  expect(pan()).toBe(5);
  setPan(10, picking);
  cancelStep(picking);
  redo();
  expect(pan()).toBe(5);
});

test('undo leaves the network settings alone', () => {
  setPan(5);
  edit((old) => ({ ...old, output: { ...old.output, priority: 150 } }));
  undo();
  expect([pan(), currentProject().output.priority]).toEqual([0, 150]);
});

test('a refused edit says why and changes nothing', () => {
  const before = currentProject();
  const refuse = () => {
    throw new Fault('Too many cells.');
  };
  expect(edit(refuse)).toBe(false);
  expect(currentProject()).toBe(before);
  expect(useToast.getState().toast.message).toBe('Too many cells.');
});
