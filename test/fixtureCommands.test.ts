import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';

import { putFile, runDapple, tempFolder } from './support/cli';
import { GLOWWORM, zipped } from './support/gdtf';

const SHEET = 'Name;Universe;Address;Profile;Mode\nKey\x1b[2J;1;1;SkyPanel S60-C;P01\nFill;1;600;RGB;\n';
const fileOf = (name, content) => putFile(join(tempFolder(), name), content);

describe('dapple fixtures', () => {
  it('lists the whole library, or the lamps that match', async () => {
    const all = JSON.parse((await runDapple(['fixtures', '--json'])).stdout);
    expect(all.filter(({ id }) => id.startsWith('ofl:')).flatMap(({ modes }) => modes)).toHaveLength(3249);

    const [lamp] = JSON.parse((await runDapple(['fixtures', 'skypanel', 's60-c', '--json'])).stdout);
    expect(lamp).toMatchObject({ id: 'ofl:arri/skypanel-s60c', manufacturer: 'ARRI' });
    expect(lamp.modes[0]).toEqual({ name: 'P01: CCT & RGBW 8bit', channelCount: 12, cellCount: 1 });
    expect((await runDapple(['fixtures', 'vortex'])).stdout).toContain('not yet checked against a lamp');
  });

  it('adds a GDTF lamp, which searches, sheets and hand-written projects then find', async () => {
    const home = tempFolder();
    const dapple = (...words) => runDapple(words, { home });
    const gdtf = join(tempFolder(), 'lamp.gdtf');
    writeFileSync(gdtf, zipped(GLOWWORM));
    const { stdout } = await dapple('fixtures', '--add', gdtf);
    expect(stdout).toContain('Split  (left out)  It needs 2 start addresses');

    const id = 'gdtf:norrowick/glowworm';
    expect(JSON.parse((await dapple('fixtures', 'glowworm', '--json')).stdout)).toEqual([
      { id, manufacturer: 'Norrowick', name: 'Glowworm', modes: [{ name: 'Pixels', channelCount: 6, cellCount: 2 }] },
    ]);
    const project = fileOf('show.dapple', { fixtures: [{ profileId: id }] });
    await dapple('import', fileOf('patch.csv', 'Name,Address,Type\nTube,21,Glowworm'), '--into', project);
    expect(JSON.parse(readFileSync(project, 'utf8')).fixtures).toMatchObject([{ pixelCols: 2 }, { profileId: id }]);

    const refused = await dapple('fixtures', '--add', fileOf('notes.gdtf', 'Notes'));
    expect(refused).toMatchObject({ status: 1, stderr: expect.stringContaining('notes.gdtf can’t be imported') });
  });
});

describe('dapple import', () => {
  it('previews every row, and prints the sheet’s text only as text', async () => {
    const sheet = fileOf('patch.csv', SHEET);
    const { status, stdout } = await runDapple(['import', sheet, '--json']);
    expect(status).toBe(0);
    expect(JSON.parse(stdout).rows[1]).toEqual({
      line: 3,
      name: 'Fill',
      universe: 1,
      address: 600,
      profileId: 'bundled:generic/rgb',
      modeName: '8-bit',
      errors: [{ field: 'address', message: 'Address 600 is outside 1–512.' }],
    });
    expect((await runDapple(['import', sheet])).stdout).toContain('Line 2: Key [2J · 1/1 · ARRI');
  });

  it('adds the valid rows to a project, with only the modes that they use', async () => {
    const project = fileOf('show.dapple', { fixtures: [{ name: 'Old', profileId: 'bundled:generic/dimmer' }] });
    expect((await runDapple(['import', fileOf('patch.csv', SHEET), '--into', project])).status).toBe(0);
    const { fixtures, profiles } = JSON.parse(readFileSync(project, 'utf8'));
    expect(fixtures).toMatchObject([{ name: 'Old' }, { profileId: 'ofl:arri/skypanel-s60c' }]);
    expect(profiles[1].modes).toHaveLength(1);
  });

  it('keeps a hand-written project’s comments in a copy beside it', async () => {
    const text = '{ /* Ask before changing */ }';
    const project = fileOf('show.dapple', text);
    const { stderr } = await runDapple(['import', fileOf('patch.csv', SHEET), '--into', project]);
    expect(stderr).toContain('kept as you wrote it in show (as written).dapple');
    expect(readFileSync(join(project, '../show (as written).dapple'), 'utf8')).toBe(text);
  });

  it.each([
    ['Dear crew\nThe call is at six.', 'not a patch sheet'],
    ['Channel,Type\n1,Dimmer', 'No column'],
    [`Address,Type\n${'1,Pixel strip\n'.repeat(9)}`, 'at most 2,560 cells'],
  ])('leaves the project alone when it cannot import: %#', async (text, message) => {
    const project = fileOf('show.dapple', '{"formatVersion": 1}');
    const { status, stdout, stderr } = await runDapple(['import', fileOf('patch.csv', text), '--into', project]);
    expect([status, stdout]).toEqual([1, '']);
    expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(message)]);
    expect(readFileSync(project, 'utf8')).toBe('{"formatVersion": 1}');
  });
});
