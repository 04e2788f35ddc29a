import { expect, test } from 'vitest';

import { goTo, openRig } from '../support/rig';
import { startNode } from './artnetNode';
import { closing, COLOUR, distinct, showOn } from './setup';

async function goLive(universes) {
  const { app, wire } = await openRig(showOn(universes));
  await app.press('Output');
  await goTo(app, 'Output');
  await expect.poll(() => wire.levels(1, 3)).toEqual(COLOUR);
  const field = (name) => app.textbox(name).last();
  return { app, wire, field, sees: (text) => app.text(text).waitFor() };
}

test('a target’s universes act only on Save, and typed text survives Back', async () => {
  const { app, wire, field, sees } = await goLive([1, 2]);
  await app.press(/^127\.0\.0\.1/);
  await field('Universes').fill('1-');
  await app.press('Save');
  await sees(/^Universes must be numbers or rising ranges/);
  expect(await app.axe()).toEqual([]);
  await field('Universes').fill('1, 5-6');
  await field('Target name').fill('Wall');
  await app.press('Close');
  await field('Target address').fill('127.0.0.9');
  await app.press('Back');
  await sees(/is not added/);

  await goTo(app, 'Output');
  expect(await field('Target address').inputValue()).toBe('127.0.0.9');
  expect(wire.terminated).toEqual([]);
  await app.press(/Edit not saved/);
  await app.press('Save');
  await expect.poll(() => wire.terminated.map(({ universe }) => universe)).toEqual([2, 2, 2]);
  await sees('No target takes universe 2.');
  await sees('Universe has no target');
  await expect.poll(() => app.saved().output.targets).toMatchObject([{ name: 'Wall', universes: [1, 5, 6] }]);
  expect(wire.frames.filter(({ levels }) => levels[0] !== COLOUR[0])).toEqual([]);
});

test('Undo puts back a target that one tap removed', async () => {
  const { app, wire, field, sees } = await goLive([1, 2]);
  await field('Target address').fill('127.0.0.9');
  await field('Universes').fill('2');
  await app.press('Add');
  await app.press(`Remove ${wire.target}`);
  await sees('No target takes universe 1.');
  await expect.poll(() => wire.terminated.length).toBe(6);
  const sent = wire.frames.length;
  await app.press('Undo');
  await expect.poll(() => distinct(wire.frames.slice(sent), 'universe')).toEqual([1, 2]);
});

// Only Linux broadcasts on loopback.
test.runIf(process.platform === 'linux')('one tap makes a found node a target, which health lists', async () => {
  const fields = { address: '127.0.0.20', longName: '<b>Truss</b>', takes: [1] };
  closing(await startNode(fields, { hearsOn: '127.255.255.255' }));
  const node = closing(await startNode(fields));
  const { app, wire, sees } = await goLive([1, 2]);
  await app.press('Find nodes');
  await app.press(/^<b>Truss<\/b>/);
  await sees('127.0.0.20 · universe 2 · a target');
  expect(await app.axe()).toEqual([]);
  await app.press('Done');
  await sees('<b>Truss</b> (127.0.0.20)');
  await expect.poll(() => distinct(node.frames, 'wireUniverse')).toEqual([1]);
  expect(wire.terminated).toEqual([]);
});
