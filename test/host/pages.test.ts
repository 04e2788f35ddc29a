import { mkdirSync, readFileSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { openApp, type App } from '../support/app';
import { putFile, tempFolder } from '../support/cli';
import { LAMP_LEVELS, oneLamp } from '../support/oneLamp';
import { startReceiver } from '../support/receiver';
import { MISHAPS, moreFramesAt } from './watching';

const DAY_MS = 86_400_000;

let app: App;
let receiver;
beforeAll(async () => {
  receiver = await startReceiver();
  app = await openApp({ project: oneLamp(receiver.target), env: MISHAPS });
  await app.press(outputSwitch(app.page));
  await outputSwitch(app.page, true).waitFor();
});
afterAll(async () => {
  await app?.close();
  receiver.close();
});

const outputSwitch = (page, checked = undefined) =>
  page.getByRole('switch', { name: 'Output', exact: true, checked }).last();

async function expectUndisturbed() {
  await outputSwitch(app.page, true).waitFor();
  await moreFramesAt(receiver);
  expect(new Set(receiver.frames.map(({ levels }) => levels[0]))).toEqual(new Set([LAMP_LEVELS[0]]));
  expect([receiver.terminated, app.errors]).toEqual([[], []]);
}

it('changes nothing on the wire when the page is closed or reloaded', async () => {
  await app.page.goto('about:blank');
  await moreFramesAt(receiver);
  await app.reload();
  await app.page.reload();
  await expectUndisturbed();
});

it('sends on while the page is frozen', async () => {
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Debugger.enable');
  await Promise.all([
    new Promise((resolve) => session.once('Debugger.paused', resolve)),
    app.page.evaluate('setTimeout(() => { debugger; })'),
  ]);
  await moreFramesAt(receiver, 88);
  await session.detach();
  await app.press('Pause');
  await app.press('Play');
  await expectUndisturbed();
});

it('gives the show to a second page, says so in the first, and gives it back on request', async () => {
  const second = await app.page.context().newPage();
  await second.goto(app.host().address);
  await outputSwitch(second, true).waitFor();
  await app.page.bringToFront();
  await app.press('Use this window');
  await second.getByText('Dapple is open in another window').waitFor();
  await second.close();
  await expectUndisturbed();
});

it('saves locally and warns while the save location is lost', async () => {
  const drive = join(tempFolder(), 'drive');
  mkdirSync(drive);
  for (const name of ['Back', 'Options for Night', /^Save to a folder/]) await app.press(name);
  await app.page.getByLabel('Path').fill(drive);
  await app.press('Use this folder');
  await app.text('Also saved to Night.dapple').waitFor();

  renameSync(drive, `${drive}-unplugged`);
  for (const name of ['Options for Night', /^Rename/]) await app.press(name);
  await app.page.getByRole('textbox').fill('Dawn');
  await app.press('Save');
  await expect.poll(() => app.saved().project.name).toBe('Dawn');
  await app.text('Save problem').waitFor();
  await app.text(/^Saved on this device only/).waitFor();
  for (const name of ['Options for Dawn', /^Delete/]) await app.press(name);
  await app.text(/Night.dapple is behind/).waitFor();
  await app.press('Cancel');

  renameSync(`${drive}-unplugged`, drive);
  await app.text('Save problem').waitFor({ state: 'hidden' });
  expect(readFileSync(join(drive, 'Night.dapple'), 'utf8')).toContain('"Dawn"');
  await expectUndisturbed();
});

it('stops sending and says why a day after the licence lapses during output', async () => {
  await app.setLicence({ tier: 'pro', expiresAt: new Date(Date.now() + DAY_MS).toISOString() });
  await app.text('Licence ends soon').waitFor();
  putFile(join(app.home, 'clock-jump'), DAY_MS);
  await app.text('Licence has lapsed').waitFor();
  await expectUndisturbed();
  putFile(join(app.home, 'clock-jump'), 2 * DAY_MS);
  await app.text('No licence').waitFor();
  await expect.poll(() => receiver.terminated).toHaveLength(3);
});

it('says what to do when Dapple has quit', async () => {
  await app.host().stop();
  expect(await app.text(/^Start Dapple again/).textContent()).toContain('open the address that it prints');
});
