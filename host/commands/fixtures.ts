import {
  catalogue,
  fullName,
  isOwn,
  isUnchecked,
  lampOf,
  UNCHECKED_NOTE,
  type Lamp,
} from '../../src/fixtures/catalogue';
import { describeDrive, describeSize, isDrivable } from '../../src/fixtures/describe';
import { searchLamps } from '../../src/fixtures/search';
import { Fault } from '../../src/model/fault';
import { count, plainText } from '../../src/model/words';
import { addGdtfFile, readCustomProfiles } from '../files';
import { say } from '../terminal';

/** Past this many lamps, their modes would bury the list. */
const MOST_WITH_MODES = 10;

function asJson({ id, manufacturer, name, modes }: Lamp) {
  return {
    id,
    manufacturer,
    name,
    modes: modes.map(({ name, channelCount, cellCount }) => ({ name, channelCount, cellCount })),
  };
}

function modeLines(lamp: Lamp): string[] {
  const { modes } = lamp.profile();
  return lamp.modes.map((mode, at) => {
    const line = `  ${mode.name}  (${describeSize(mode)})`;
    return isDrivable(modes[at]) ? line : `${line}  ${describeDrive(modes[at])}`;
  });
}

const leftOutLines = ({ leftOut = [] }: Lamp) => leftOut.map(({ name, reason }) => `  ${name}  (left out)  ${reason}`);

function asLines(lamp: Lamp, withModes: boolean): string[] {
  const notes = [
    count(lamp.modes.length, 'mode'),
    isOwn(lamp) && 'my profile',
    isUnchecked(lamp) && UNCHECKED_NOTE.toLowerCase(),
  ];
  const title = `${fullName(lamp)}  ${lamp.id}  (${notes.filter(Boolean).join(', ')})`;
  return withModes ? [title, ...modeLines(lamp), ...leftOutLines(lamp)] : [title];
}

async function search(text: string): Promise<Lamp[]> {
  const all = catalogue(await readCustomProfiles());
  const byId = all.filter(({ id }) => id === text);
  return byId.length > 0 ? byId : searchLamps(all, { text });
}

export async function run(words: string[], { json, add }: { json?: boolean; add?: string }): Promise<void> {
  const text = words.join(' ');
  if (add !== undefined && text) throw new Fault('--add takes one file. If its name has spaces, put it in quotes.');
  const lamps = add === undefined ? await search(text) : [lampOf(await addGdtfFile(add))];
  if (json && add !== undefined) leftOutLines(lamps[0]).forEach((line) => say(line.trim()));
  if (json) return console.log(JSON.stringify(lamps.map(asJson)));
  if (lamps.length === 0) return say(`No lamp matches "${text}". Try fewer words.`);
  const lines = lamps.flatMap((lamp) => asLines(lamp, lamps.length <= MOST_WITH_MODES));
  console.log(lines.map(plainText).join('\n'));
}
