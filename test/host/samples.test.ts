// The files in test/samples are what each format holds. Once a format is released, its samples are never edited.
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import * as z from 'zod';

import { projectSchema } from '../../src/model/schema/project';
import { settingsSchema } from '../../src/model/schema/settings';
import { readProject } from '../../src/show/projectText';
import { tempFolder } from '../support/cli';
import { startShow } from '../support/show';

const SAMPLES = join(__dirname, '../samples');

it('opens everything in a data folder of format 1, whole', async () => {
  const home = tempFolder();
  cpSync(join(SAMPLES, 'format-1'), home, { recursive: true });
  const stored = (path) => JSON.parse(readFileSync(join(home, path), 'utf8'));
  const versioned = (fields) => ({ formatVersion: 1, ...fields });

  const show = await startShow(home);
  const { source, ...fields } = stored('projects/everyfield.dapple');
  expect(await show.openProject('everyfield')).toMatchObject({ ...fields, formatVersion: 2, sources: [source] });
  expect(show.state.links.everyfield.file).toEqual(stored('links/everyfield.json').file);
  expect(versioned({ profiles: show.state.customProfiles })).toMatchObject(stored('profiles.json'));
  expect(versioned(show.state.settings)).toMatchObject(stored('settings.json'));
  expect(versioned(show.state.licence)).toMatchObject(stored('licence.json'));
  expect(show.engines[0].cid).toBe(stored('installation.json').cid);
  expect(show.notices()).toEqual([]);
});

it.each([1, undefined])(
  'sends the bytes that 0.1.0 sent, for a project whose formatVersion is %s',
  async (formatVersion) => {
    const stored = JSON.parse(readFileSync(join(SAMPLES, 'format-1/projects/everyfield.dapple'), 'utf8'));
    const source = { generatorType: 'solid', params: { colour: { model: 'rgb', r: 200, g: 100, b: 50 } } };
    const fixtures = stored.fixtures.map((fixture) => ({ ...fixture, send: true }));
    const show = await startShow();
    await show.openWritten('a', { ...stored, formatVersion, source, fixtures, input: {}, mergeRules: [] });
    show.command({ type: 'output', on: true });

    const lit = (universe) =>
      [...(show.engines[0].transport.last(universe) ?? [])]
        .flatMap((level, slot) => (level ? `${slot + 1}@${level}` : []))
        .join(' ');
    // Recorded from the wire under 0.1.0's `dapple play`.
    await expect
      .poll(() => [1, 3, 4].map(lit))
      .toEqual([
        '1@230 2@230 3@53 4@116 5@255',
        '500@255 501@255 506@16 507@31 509@21',
        '1@30 2@41 4@38 5@10 6@26 8@12 9@90',
      ]);
  },
);

it('opens a project of format 2, whole', () => {
  const text = readFileSync(join(SAMPLES, 'format-2/projects/newfields.dapple'), 'utf8');
  expect(readProject(text)).toMatchObject(JSON.parse(text));
});

it('has a sample of every field of a project and of the settings', () => {
  const files = readdirSync(SAMPLES, { recursive: true }).filter((name) => /\.(dapple|json)$/.test(name));
  const samples = files.map((name) => readFileSync(join(SAMPLES, name), 'utf8')).join('');
  const fields = [];
  const override = ({ jsonSchema }) => fields.push(...Object.keys(jsonSchema.properties ?? {}));
  for (const schema of [projectSchema, settingsSchema])
    z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any', override });
  expect(fields).toContain('kelvinRange');
  expect(fields.filter((field) => !samples.includes(`"${field}":`))).toEqual([]);
});
