// Rewrites src/fixtures/data from an edition of the Open Fixture Library: npm run library -- PATH
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Fault, messageOf } from '../../src/model/fault';
import { DATA_FOLDER, runScript, writeTables, type TableLamp } from '../lampTables';
import { convertModes } from './convert';
import { readEdition, type SourceLamp } from './source';

const CREDIT = {
  name: 'Open Fixture Library',
  url: 'https://open-fixture-library.org',
  notice:
    'Lamp names, channels and values come from the Open Fixture Library and its contributors, under the MIT licence, and from GDTF files of ARRI and Astera lamps.',
};

function convert({ fixture, aliases, ...names }: SourceLamp): TableLamp {
  const { shortName, categories } = fixture;
  try {
    const modes = convertModes(fixture).map((mode, at) => ({ ...mode, shortName: fixture.modes[at].shortName }));
    return { ...names, shortName, categories, aliases: aliases.length > 0 ? aliases : undefined, modes };
  } catch (error) {
    throw new Fault(`${names.id}: ${messageOf(error)}`);
  }
}

runScript(([path]) => {
  if (!path) throw new Fault('Name a checkout of the Open Fixture Library: npm run library -- PATH');
  const { lamps, licence } = readEdition(path);
  writeTables(DATA_FOLDER, lamps.map(convert));
  writeFileSync(join(DATA_FOLDER, 'credit.json'), `${JSON.stringify({ ...CREDIT, licence }, null, 2)}\n`);
});
