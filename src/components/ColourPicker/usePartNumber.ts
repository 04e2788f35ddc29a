import type { Colour } from '../../colour/colour';
import { DASH } from '../../colour/format';
import type { NumberSpec } from '../keypad/entry';
import type { Part } from './parts';
import { usePick } from './pick';

/** A part of the picker's colour, as a number for a slider or the keypad. */
export function usePartNumber(part: Part, shown: Colour): Part & NumberSpec {
  const { adjust } = usePick();
  const value = part.read(shown);
  return {
    ...part,
    value: value ?? part.rest ?? 0,
    display: value === null ? DASH : undefined,
    onChange: (next) => adjust((colour) => part.write(colour, next)),
  };
}
