import { cellCount, readingIndex } from '../../model/cells';
import { SHARED } from '../../model/footprint';
import type { PatchedFixture } from '../../model/patch';
import type { Fixture } from '../../model/types';

/** Where one of a mode's channels lands for each cell that it serves. */
export interface Wire {
  /** Its first cell in reading order. The place after the last of several cells stands for their mean. */
  first: number;
  /** Counted from the fixture's first channel. */
  slots: Int32Array;
}

/** One wire for each of the mode's channels. */
export function wiresOf(fixture: Fixture, { mode, channels, firstSlot }: PatchedFixture): Wire[] {
  const cells = cellCount(fixture);
  const mean = cells > 1 ? cells : 0;
  const reading = Array.from({ length: cells }, (_, wired) => readingIndex(fixture, wired));
  const repeats = mode.channels.map(() => false);
  for (const index of mode.pixelChannels) repeats[index] = true;

  const wires = repeats.map((repeated) => ({ first: 0, slots: new Int32Array(repeated ? cells : 1) }));
  for (const { slot, channel, cell } of channels) {
    const wire = wires[channel];
    wire.slots[repeats[channel] ? reading[cell] : 0] = slot - firstSlot;
    if (!repeats[channel]) wire.first = cell === SHARED || cell >= cells ? mean : reading[cell];
  }
  return wires;
}
