import { bytesOf } from '../../../colour/convert';
import { formatHex, formatWhite } from '../../../colour/format';
import { round } from '../../../colour/maths';
import { USES } from '../../../components/ColourPicker/uses';
import type { Fixture } from '../../../model/types';

/** What the user has set, which unlike the live colour holds still: "80% · 4300 K Filter". */
export function describeSettings({ dimmer, colour }: Fixture): string {
  const parts = dimmer < 1 ? [`${round(100 * dimmer, 1)}%`] : [];
  if (colour) {
    const { value, use } = colour;
    parts.push(`${value.model === 'cct' ? formatWhite(value) : formatHex(bytesOf(value))} ${USES[use].label}`);
  }
  return parts.join(' · ');
}
