import type { Control, Range, Slot } from '../../src/fixtures/rules/control';
import { isEmitter, purposeOf } from '../../src/fixtures/rules/purpose';
import { brightest, rangeAt, restingValue, type Setting } from '../../src/fixtures/rules/resting';
import { sized, type KeyMeaning, type Parameter } from './controls';

/** The ranges of a trigger that turn the most of its channels into colours and dimmers. */
function brightestRanges(ranges: Range[], meanings: Map<string, KeyMeaning>): Range[] {
  const givesLight = (key: string | null) => {
    const meaning = key === null ? undefined : meanings.get(key);
    if (!meaning || 'trigger' in meaning || /strobe|effect/i.test(meaning.control.key)) return false;
    const purpose = purposeOf(sized(meaning.control));
    return purpose === 'dimmer' || isEmitter(purpose);
  };
  return brightest(ranges, ({ switchChannels = {} }) => Object.values(switchChannels).filter(givesLight).length);
}

/** Resolves a mode's keys, taking each switched channel as it is while its trigger rests. */
export function slotsOf(keys: (string | null)[], meanings: Map<string, KeyMeaning>, setting: Setting): Slot[] {
  const narrowed = (control: Control) => ({ ...control, ranges: brightestRanges(control.ranges, meanings) });
  const resolve = (key: string | null): { control: Parameter; byte: number } | null => {
    if (key === null) return null;
    const meaning = meanings.get(key);
    if (!meaning) throw new Error(`No channel is called "${key}".`);
    if ('control' in meaning) return meaning;
    const trigger = narrowed(sized(meaning.trigger));
    return resolve(rangeAt(trigger, restingValue(trigger, setting))?.switchChannels?.[key] ?? null);
  };

  const resolved = keys.map(resolve);
  const controls = new Map<Parameter, Control>();
  for (const { control } of resolved.flatMap((slot) => (slot?.byte === 0 ? slot : []))) {
    const hasFine = resolved.some((slot) => slot?.control === control && slot.byte === 1);
    controls.set(control, narrowed(sized(control, hasFine ? 2 : 1)));
  }
  return resolved.map((slot) => {
    const control = slot && controls.get(slot.control);
    return control ? { control, byte: slot.byte } : null;
  });
}
