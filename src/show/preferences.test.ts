import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';

import { homeWith, putFile, tempFolder } from '../../test/support/cli';
import { startShow } from '../../test/support/show';

const profile = (id, name = id) => ({ id, name, modes: [{ channels: [{ type: 'dimmer' }] }] });

it('keeps settings, custom profiles and the CID over a restart, and gives another installation its own CID', async () => {
  const show = await startShow();
  await Promise.all([show.changeSettings({ theme: 'light' }), show.changeSettings({ haptics: false })]);
  await Promise.all(['a', 'b', 'c'].map((id) => show.saveProfile(profile(id))));
  await show.saveProfile(profile('a', 'Renamed'));
  await show.deleteProfile('b');

  const again = await startShow(show.home);
  expect(again.state.settings).toMatchObject({ theme: 'light', haptics: false });
  expect(again.state.customProfiles.map(({ name }) => name)).toEqual(['Renamed', 'c']);
  expect(again.engines[0].cid).toBe(show.engines[0].cid);
  expect((await startShow()).engines[0].cid).not.toBe(show.engines[0].cid);
});

it.each(['{"profiles": [{"id": "mine", "na', '{"formatVersion": 3}'])('never writes over %j', async (text) => {
  const home = homeWith('none');
  const names = ['settings.json', 'profiles.json', 'licence.json', 'installation.json'];
  for (const name of names) putFile(join(home, name), text);
  const show = await startShow(home);
  for (const name of names) expect(show.notices()[0]).toContain(`can’t read its ${name}`);
  await show.changeSettings({ theme: 'light' });
  await show.saveProfile(profile('new'));
  await show.purchase('show', 'lifetime');

  const again = await startShow(home);
  expect(again.state).toMatchObject({ settings: { theme: 'light' }, customProfiles: [{ id: 'new' }], tier: 'show' });
  expect(again.notices()).toEqual([]);
  for (const name of names) expect(readFileSync(join(home, name), 'utf8')).toBe(text);
});

it('starts on a data folder that cannot be written, and says why a save fails', async () => {
  const show = await startShow(putFile(join(tempFolder(), 'a-file'), ''));
  expect(show.engines).toHaveLength(1);
  await expect(show.saveProfile(profile('a'))).rejects.toThrow('a-file');
});
