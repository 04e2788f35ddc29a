import type { ChannelRole, ChannelType } from '../../model/channel';
import { isDriven } from '../../model/drive';
import type { FixtureColour, Mode } from '../../model/types';
import { CHIPS } from '../../theme/tokens';

const ROLE_LABELS: Record<ChannelRole, string> = {
  hue: 'Hue',
  saturation: 'Sat',
  cyan: 'C',
  magenta: 'M',
  yellow: 'Y',
  warm: 'WW',
  cool: 'CW',
  crossfade: 'Xfd',
  cieX: 'CIEx',
  cieY: 'CIEy',
};

/** "Pan" or "Tilt 2", but not "Pan/Tilt speed". */
const MOVEMENT = /^(pan|tilt)(?: \d+| coarse| master)?$/i;

/** A channel that was given no name goes by its type. */
export const channelName = ({ name, type }: { name: string; type: ChannelType }): string => name || CHIPS[type].name;

export interface Chip {
  type: ChannelType;
  label: string;
  /** Neither the video nor the picked colour drives it, so it keeps a set value. */
  held: boolean;
}

/** How one of a mode's channels is shown. A fine half takes its coarse one's label, and an F. */
export function chipOf(mode: Mode, index: number, colour: FixtureColour | null = null): Chip {
  const { type, fineOf } = mode.channels[index];
  const coarse = mode.channels[fineOf ?? index];
  const movement = coarse.type === 'generic' && MOVEMENT.exec(coarse.name)?.[1].toLowerCase();
  const plain = movement ? (movement === 'pan' ? 'Pan' : 'Tilt') : CHIPS[coarse.type].label;
  const label = coarse.role ? ROLE_LABELS[coarse.role] : plain;
  return { type, label: fineOf === null ? label : `${label}F`, held: !isDriven(mode, index, colour) };
}
