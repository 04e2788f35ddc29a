// Rewrites src/fixtures/data/film: npx tsx scripts/film/index.ts GDTF_FOLDER OFL_CLONE
import { join } from 'node:path';

import { Fault } from '../../src/model/fault';
import { DATA_FOLDER, runScript, writeTables, type TableLamp } from '../lampTables';
import { lampsFromGdtf } from './makers';
import { submittedLamps } from './submissions';

function withCategories(lamp: Omit<TableLamp, 'categories'>): TableLamp {
  const hasColour = lamp.modes.some(({ channels }) =>
    channels.some(({ type, role }) => type === 'red' || role === 'hue'),
  );
  const hasPixels = lamp.modes.some(({ cellCount }) => cellCount > 1);
  return { ...lamp, categories: [hasColour ? 'Color Changer' : 'Dimmer', ...(hasPixels ? ['Pixel Bar'] : [])] };
}

runScript(([gdtfFolder, clone]) => {
  if (!clone)
    throw new Fault('Name a folder of GDTF files, and a clone of the Open Fixture Library with its pull requests.');
  writeTables(join(DATA_FOLDER, 'film'), [...lampsFromGdtf(gdtfFolder), ...submittedLamps(clone)].map(withCategories));
});
