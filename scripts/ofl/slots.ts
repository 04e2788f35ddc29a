import { sized, type Control, type KeyMeaning, type Range, type SizedControl } from './controls';
import { isEmitter, purposeOf } from './purpose';
import { rangeAt, restingValue, type Setting } from './resting';

/** One address of a mode: a byte of a control, or null where it is unused. */
export type Slot = { control: SizedControl; byte: number } | null;

/** The ranges of a trigger that turn the most of its channels into colours and dimmers. */
function brightestRanges(ranges: Range[], meanings: Map<string, KeyMeaning>): Range[] {
  const givesLight = (key: string | null) => {
    const meaning = key === null ? undefined : meanings.get(key);
    if (!meaning || 'trigger' in meaning || /strobe|effect/i.test(meaning.control.key)) return false;
    const purpose = purposeOf(sized(meaning.control));
    return purpose === 'dimmer' || isEmitter(purpose);
  };
  const scores = ranges.map(({ switchChannels = {} }) => Object.values(switchChannels).filter(givesLight).length);
  const best = Math.max(...scores);
  return ranges.filter((_, at) => scores[at] === best);
}

/** Resolves a mode's keys, taking each switched channel as it is while its trigger rests. */
export function slotsOf(keys: (string | null)[], meanings: Map<string, KeyMeaning>, setting: Setting): Slot[] {
  const narrowed = (control: SizedControl) => ({ ...control, ranges: brightestRanges(control.ranges, meanings) });
  const resolve = (key: string | null): { control: Control; byte: number } | null => {
    if (key === null) return null;
    const meaning = meanings.get(key);
    if (!meaning) throw new Error(`No channel is called "${key}".`);
    if ('control' in meaning) return meaning;
    const trigger = narrowed(sized(meaning.trigger));
    return resolve(rangeAt(trigger, restingValue(trigger, setting))?.switchChannels?.[key] ?? null);
  };

  const resolved = keys.map(resolve);
  const controls = new Map<Control, SizedControl>();
  for (const { control } of resolved.flatMap((slot) => (slot?.byte === 0 ? slot : []))) {
    const hasFine = resolved.some((slot) => slot?.control === control && slot.byte === 1);
    controls.set(control, narrowed(sized(control, hasFine ? 2 : 1)));
  }
  return resolved.map((slot) => {
    const control = slot && controls.get(slot.control);
    return control ? { control, byte: slot.byte } : null;
  });
}
