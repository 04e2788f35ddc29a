import { catalogue, fullName, isUnchecked, UNCHECKED_NOTE, type Lamp } from '../../src/fixtures/catalogue';
import { describeSize } from '../../src/fixtures/describe';
import { searchLamps } from '../../src/fixtures/search';
import { count, plainText } from '../../src/model/words';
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

function asLines(lamp: Lamp, withModes: boolean): string[] {
  const notes = [count(lamp.modes.length, 'mode'), ...(isUnchecked(lamp) ? [UNCHECKED_NOTE.toLowerCase()] : [])];
  const modes = withModes ? lamp.modes.map((mode) => `  ${mode.name}  (${describeSize(mode)})`) : [];
  return [`${fullName(lamp)}  ${lamp.id}  (${notes.join(', ')})`, ...modes];
}

export function run(words: string[], { json }: { json?: boolean }): void {
  const text = words.join(' ');
  const all = catalogue();
  const byId = all.filter(({ id }) => id === text);
  const lamps = byId.length > 0 ? byId : searchLamps(all, { text });
  if (json) return console.log(JSON.stringify(lamps.map(asJson)));
  if (lamps.length === 0) return say(`No lamp matches "${text}". Try fewer words.`);
  const lines = lamps.flatMap((lamp) => asLines(lamp, lamps.length <= MOST_WITH_MODES));
  console.log(lines.map(plainText).join('\n'));
}
