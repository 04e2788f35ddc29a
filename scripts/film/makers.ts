// ARRI's and Astera's lamps, from their GDTF files.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MAKER_PROFILES } from '../../src/fixtures/bundled/makers';
import { readGdtf } from '../../src/fixtures/gdtf';
import { squash, wordsOf } from '../../src/fixtures/spelling';
import { modesOf, OPEN_LIBRARY } from '../../src/fixtures/tables';
import { channelCount } from '../../src/model/footprint';
import type { Mode, Profile } from '../../src/model/types';
import type { TableLamp, TableMode } from '../lampTables';

/** Where a file's name for a lamp is not the one on the lamp. */
const NAMES: Partial<Record<string, string>> = {
  'ARRI SkyPanel-X': 'SkyPanel X',
  'S60 Pro': 'SkyPanel S60 Pro',
  'SkyPanel S30RP': 'SkyPanel S30-RP',
  'SkyPanel S60RP': 'SkyPanel S60-RP',
  'L5C Plus': 'L5-C Plus',
  'L7C Plus': 'L7-C Plus',
  'Astera AX10': 'AX10',
  'AX5 TriplePAR': 'AX5',
};

/** The id and modes that the library already has for a lamp. */
function held(maker: string, name: string): Pick<Profile, 'id' | 'modes'> | undefined {
  const row = OPEN_LIBRARY.lamps().lamps.find((each) => each.maker === maker && squash(each.name) === squash(name));
  if (row) return { id: row.id, modes: modesOf(OPEN_LIBRARY, row) };
  return MAKER_PROFILES.find((each) => each.manufacturer === maker && each.name === name);
}

const numberOf = ({ name }: Mode) => Number(/\d+/.exec(name));

/** A lamp's menu knows a mode by its number. Some files leave a last channel out. */
const isSameMode = (a: Mode, b: Mode) =>
  numberOf(a) === numberOf(b) && Math.abs(channelCount(a) - channelCount(b)) <= 1;

/** "Mode 1" on a patch sheet means the plain mode, and not its twin with ARRI's Extended Colour Control. */
function withEccFirst(mode: Mode): TableMode {
  return mode.name.includes(' ECC')
    ? { ...mode, name: `ECC ${mode.name.replace(' ECC', '')}`, shortName: mode.name }
    : mode;
}

export function lampsFromGdtf(folder: string): Omit<TableLamp, 'categories'>[] {
  const files = readdirSync(folder).filter((file) => file.endsWith('.gdtf'));
  return files.sort().flatMap((file) => {
    const profile = readGdtf(readFileSync(join(folder, file)));
    const maker = /^(ARRI|Astera)\b/.exec(profile.manufacturer)?.[0];
    if (!maker) return [];
    const name = NAMES[profile.name] ?? profile.name.replace(/^AST-\w+ /, '');
    const known = held(maker, name);
    const modes = profile.modes
      .filter((mode) => !known?.modes.some((other) => isSameMode(mode, other)))
      .map(withEccFirst);
    const id = known?.id ?? `bundled:${squash(maker)}/${wordsOf(name).join('-')}`;
    const inOrder = [...modes.filter((mode) => !mode.shortName), ...modes.filter((mode) => mode.shortName)];
    const shortName = squash(profile.name) === squash(name) ? undefined : profile.name;
    return modes.length > 0 ? { id, maker, name, shortName, modes: inOrder } : [];
  });
}
