// Rewrites src/fixtures/data/film: npx tsx scripts/film/index.ts GDTF_FOLDER OFL_CLONE
import { join } from 'node:path';

import { categoriesOf } from '../../src/fixtures/catalogue';
import { Fault } from '../../src/model/fault';
import { DATA_FOLDER, runScript, writeTables, type TableLamp } from '../lampTables';
import { lampsFromGdtf } from './makers';
import { submittedLamps } from './submissions';

const withCategories = (lamp: Omit<TableLamp, 'categories'>) => ({ ...lamp, categories: categoriesOf(lamp.modes) });

runScript(([gdtfFolder, clone]) => {
  if (!clone)
    throw new Fault('Name a folder of GDTF files, and a clone of the Open Fixture Library with its pull requests.');
  writeTables(join(DATA_FOLDER, 'film'), [...lampsFromGdtf(gdtfFolder), ...submittedLamps(clone)].map(withCategories));
});
