// Writes the tables that src/fixtures/tables.ts reads.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ChannelRow, ChannelTable, LampRow, LampTable } from '../src/fixtures/tables';
import { messageOf } from '../src/model/fault';
import { channelCount } from '../src/model/footprint';
import { modeSchema } from '../src/model/schema/profile';
import type { Channel, Mode } from '../src/model/types';
import { count } from '../src/model/words';

export const DATA_FOLDER = join(__dirname, '../src/fixtures/data');

export type TableMode = Mode & { shortName?: string };
export type TableLamp = Omit<LampRow, 'modes'> & { modes: TableMode[] };

/** Returns what gives a row its index in `rows`, adding it if it is new. */
function indexer<Row>(rows: Row[]): (row: Row) => number {
  const indexes = new Map<string, number>();
  return (row) => {
    const text = JSON.stringify(row);
    const index = indexes.get(text) ?? rows.push(row) - 1;
    indexes.set(text, index);
    return index;
  };
}

const unlessEmpty = <Details>(details: Details): [Details?] => (JSON.stringify(details) === '{}' ? [] : [details]);

function channelRow({ name, type, defaultValue, fineOf, ...rest }: Channel): ChannelRow {
  return [
    name,
    type,
    ...unlessEmpty({ defaultValue: defaultValue || undefined, fineOf: fineOf ?? undefined, ...rest }),
  ];
}

/** One row to a line, so that a diff can be read. */
function write(path: string, table: LampTable | ChannelTable): void {
  const lists = Object.entries(table).map(
    ([name, rows]: [string, unknown[]]) => `"${name}":[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]`,
  );
  writeFileSync(path, `{${lists.join(',')}}\n`);
}

export function writeTables(folder: string, lamps: TableLamp[]): void {
  const channels: ChannelRow[] = [];
  const modes: [LampTable['modes'][number], ChannelTable['modes'][number]][] = [];
  const [indexOfChannel, indexOfMode] = [indexer(channels), indexer(modes)];

  function add({ shortName, ...written }: TableMode): number {
    const mode = modeSchema.parse(written);
    const { name, cellCount, cellCols, pixelChannels } = mode;
    const details = { pixelChannels: pixelChannels.length > 0 ? pixelChannels : undefined, cellCols };
    const facts = [name, channelCount(mode), cellCount] as const;
    return indexOfMode([
      shortName ? [...facts, shortName] : [...facts],
      [mode.channels.map((channel) => indexOfChannel(channelRow(channel))), ...unlessEmpty(details)],
    ]);
  }

  const rows = lamps.map((lamp) => ({ ...lamp, modes: lamp.modes.map(add) }));
  mkdirSync(folder, { recursive: true });
  write(join(folder, 'lamps.json'), { lamps: rows, modes: modes.map(([summary]) => summary) });
  write(join(folder, 'channels.json'), { channels, modes: modes.map(([, details]) => details) });
  console.log(`Wrote ${count(rows.length, 'lamp')} with ${count(rows.flatMap((row) => row.modes).length, 'mode')}.`);
}

export function runScript(work: (paths: string[]) => void): void {
  try {
    work(process.argv.slice(2));
  } catch (error) {
    console.error(messageOf(error));
    process.exitCode = 1;
  }
}
