// Rewrites src/fixtures/data from an edition of the Open Fixture Library: npm run library -- PATH
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ChannelTable, LampRow } from '../../src/fixtures/tables';
import { Fault, messageOf } from '../../src/model/fault';
import { channelCount } from '../../src/model/footprint';
import { modeSchema } from '../../src/model/schema/profile';
import type { Channel, Mode } from '../../src/model/types';
import { count } from '../../src/model/words';
import { convertModes } from './convert';
import { readEdition, type SourceLamp } from './source';

const DATA_FOLDER = join(__dirname, '../../src/fixtures/data');

const CREDIT = {
  name: 'Open Fixture Library',
  url: 'https://open-fixture-library.org',
  notice:
    'Lamp names, channels and values come from the Open Fixture Library and its contributors, under the MIT licence.',
};

type Converted = SourceLamp & { modes: Mode[] };

function convert(lamp: SourceLamp): Converted {
  try {
    return { ...lamp, modes: convertModes(lamp.fixture).map((mode) => modeSchema.parse(mode)) };
  } catch (error) {
    throw new Fault(`${lamp.key}: ${messageOf(error)}`);
  }
}

function lampRow({ fixture, aliases, modes, ...names }: Converted): LampRow {
  return {
    ...names,
    shortName: fixture.shortName,
    categories: fixture.categories,
    aliases: aliases.length > 0 ? aliases : undefined,
    modes: modes.map((mode, at) => {
      const { shortName } = fixture.modes[at];
      const facts = [mode.name, channelCount(mode), mode.cellCount] as const;
      return shortName ? [...facts, shortName] : [...facts];
    }),
  };
}

function channelTable(lamps: Converted[]): ChannelTable {
  const table: ChannelTable = { channels: [], modes: {} };
  const indexes = new Map<string, number>();
  const indexOf = (channel: Channel) => {
    const text = JSON.stringify(channel);
    const index = indexes.get(text) ?? table.channels.push(channel) - 1;
    indexes.set(text, index);
    return index;
  };
  for (const { key, modes } of lamps) {
    table.modes[key] = modes.map(({ channels, pixelChannels, cellCols }) => ({
      channels: channels.map(indexOf),
      pixelChannels: pixelChannels.length > 0 ? pixelChannels : undefined,
      cellCols,
    }));
  }
  return table;
}

/** One row to a line, so that a new edition's diff can be read. */
const listed = (rows: unknown[]) => `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]`;
function keyed(rows: Record<string, unknown>): string {
  const lines = Object.entries(rows).map(([key, row]) => `${JSON.stringify(key)}:${JSON.stringify(row)}`);
  return `{\n${lines.join(',\n')}\n}`;
}

const write = (name: string, json: string) => writeFileSync(join(DATA_FOLDER, name), `${json}\n`);

function takeIn(path: string | undefined): void {
  if (!path) throw new Fault('Name a checkout of the Open Fixture Library: npm run library -- PATH');
  const edition = readEdition(path);
  const lamps = edition.lamps.map(convert);
  const { channels, modes } = channelTable(lamps);
  write('lamps.json', listed(lamps.map(lampRow)));
  write('channels.json', `{"channels":${listed(channels)},"modes":${keyed(modes)}}`);
  write('credit.json', keyed({ ...CREDIT, licence: edition.licence }));
  console.log(`Wrote ${count(lamps.length, 'lamp')} with ${count(Object.values(modes).flat().length, 'mode')}.`);
}

try {
  takeIn(process.argv[2]);
} catch (error) {
  console.error(messageOf(error));
  process.exitCode = 1;
}
