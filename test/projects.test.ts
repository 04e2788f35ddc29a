import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, expect, it } from 'vitest';

import { openApp } from './support/app';
import { putFile, tempFolder } from './support/cli';
import { startReceiver } from './support/receiver';

const lamp = { profileId: 'bundled:generic/rgb' };

let app;

afterEach(async () => {
  await app.close();
  expect(app.errors).toEqual([]);
});

const card = (name) => app.control(new RegExp(`^${name} \\d+ fixture`));

async function choose(name, option) {
  await app.press(`Options for ${name}`);
  await app.press(option);
}

async function typePath(path) {
  await app.page.getByRole('textbox', { name: 'Path' }).fill(path);
  await app.page.keyboard.press('Enter');
}

it('renames, duplicates and deletes, and lists a damaged file with its cause', async () => {
  const home = tempFolder();
  const damaged = putFile(join(home, 'projects', 'old.dapple'), '{"fixtures": [');
  app = await openApp({ home, size: 'small' });
  await app.text('The file is damaged').waitFor();

  await app.press('Create');
  await app.press('Back');
  await choose('Untitled', 'Rename');
  await app.page.getByRole('textbox', { name: 'Name' }).fill('Night drive');
  await app.press('Save');
  await choose('Night drive', 'Duplicate');
  await card('Night drive copy').waitFor();
  expect(await app.axe()).toEqual([]);

  await choose('Night drive copy', 'Delete');
  await app.press('Cancel');
  await choose('Night drive', 'Delete');
  await app.text('Delete “Night drive”?').waitFor();
  await app.press('Delete');
  await card('Night drive').waitFor({ state: 'detached' });

  await app.restart();
  await card('Night drive copy').waitFor();
  expect(readFileSync(damaged, 'utf8')).toBe('{"fixtures": [');
});

it('keeps sending behind the list, and asks before another project stops it', async () => {
  const receiver = await startReceiver();
  app = await openApp({
    project: { project: { name: 'Live' }, fixtures: [lamp], output: { targets: [receiver.target] } },
  });
  await app.press('Output');
  await app.control('Universe health: 1/1 OK').waitFor();
  await app.press('Back');
  await app.text('Running · Output on').waitFor();
  await app.press('Create');
  await app.press('Cancel');
  await app.press(card('Live'));
  await app.press(/^RGB 1\//);
  await app.press('Fixture options');
  await app.press('Duplicate');
  await app.press('Back');
  await app.control(/^Live 2 fixtures/).waitFor();
  expect(receiver.terminated).toEqual([]);

  await app.press('Create');
  await app.press('Stop and open');
  await app.text('No fixtures yet').waitFor();
  await expect.poll(() => receiver.terminated.length).toBe(3);
  expect(readdirSync(join(app.home, 'projects')).filter((name) => name.endsWith('.dapple'))).toHaveLength(2);
  receiver.close();
});

it('opens a project from Files, by browsing or by a pasted path', async () => {
  const folder = tempFolder();
  putFile(join(folder, 'day 2', 'car.dapple'), { fixtures: [{ ...lamp, name: 'Dashboard' }] });
  const fire = putFile(join(folder, 'camp fire.dapple'), { fixtures: [{ ...lamp, name: 'Embers' }] });
  app = await openApp({ input: 'mouse', size: 'tablet', env: { HOME: folder } });

  await app.press('Open from Files');
  await typePath(join(folder, 'day 3'));
  await app.page.getByRole('alert').filter({ hasText: 'day 3' }).waitFor();
  // A slow drive answers for the typed path only after the tap, which must still win.
  app.host().child.kill('SIGSTOP');
  await typePath(folder);
  await app.press('day 2');
  app.host().child.kill('SIGCONT');
  await app.control(/^car\.dapple/).waitFor();
  expect(await app.axe()).toEqual([]);
  await app.press(/^car\.dapple/);
  await app.text('Dashboard').waitFor();

  await app.press('Back');
  await app.press('Open from Files');
  await typePath(`"${fire}"`);
  await app.text('Embers').waitFor();
});

it('saves a project to a folder, and its later edits too', async () => {
  const folder = tempFolder();
  app = await openApp({ project: { project: { name: 'Wall' }, fixtures: [{ ...lamp, name: 'Key' }] } });
  await app.press('Back');
  await choose('Wall', 'Save to a folder…');
  await typePath(folder);
  await app.press('Use this folder');
  await app.text('Also saved to').waitFor();

  await app.press(card('Wall'));
  await app.press(/^Key 1\//);
  await app.press('Patch and position');
  await app.setNumber('Address', 7);
  await expect
    .poll(() => JSON.parse(readFileSync(join(folder, 'Wall.dapple'), 'utf8')).fixtures[0].startAddress)
    .toBe(7);
});

it('keeps a path that is typed while the folder is still being read', async () => {
  const folder = tempFolder();
  const file = putFile(join(folder, 'fire.dapple'), { fixtures: [{ ...lamp, name: 'Embers' }] });
  app = await openApp({ input: 'mouse', env: { HOME: folder } });
  await app.text('No projects yet').waitFor();

  app.host().child.kill('SIGSTOP');
  try {
    await app.press('Open from Files');
    await app.press(app.page.getByRole('textbox', { name: 'Path' }));
  } finally {
    app.host().child.kill('SIGCONT');
  }
  await app.control(/^fire\.dapple/).waitFor();
  await app.page.keyboard.insertText(file);
  await app.page.keyboard.press('Enter');
  await app.text('Embers').waitFor();
});
