import { slotOf, universeOf } from './address';
import { cellCount, type Grid } from './cells';
import { Fault } from './fault';
import { MAX_UNIVERSES, UNIVERSE_SIZE } from './limits';
import type { Fixture, Mode } from './types';

/** The `cell` of a channel that serves the whole fixture. */
export const SHARED = -1;

export interface PlacedChannel {
  slot: number;
  /** Its index in the mode's channels. */
  channel: number;
  /** Its cell, counted along the wiring, or `SHARED`. */
  cell: number;
}

/** Where a fixture's channels land. */
export interface Footprint {
  /** By rising slot. */
  channels: PlacedChannel[];
  firstSlot: number;
  lastSlot: number;
  universes: number[];
  /** Whether a cell has channels in two universes. */
  splitsPixel: boolean;
}

type Placement = Grid & Pick<Fixture, 'startUniverse' | 'startAddress' | 'wholePixels'>;

export function channelCount(mode: Mode, cells = mode.cellCount): number {
  return mode.channels.length + new Set(mode.pixelChannels).size * (cells - 1);
}

/** Refuses a fixture that no tier could send, before its channels are laid out. */
export function checkChannelCap(mode: Mode, grid: Grid): void {
  const count = channelCount(mode, cellCount(grid));
  if (count > MAX_UNIVERSES * UNIVERSE_SIZE) {
    throw new Fault(`One fixture can fill at most ${MAX_UNIVERSES} universes, and this one has ${count} channels.`);
  }
}

/** The mode's channels in wire order: the cell group repeats where its first channel stands. */
function expand(mode: Mode, cells: number): PlacedChannel[] {
  const grouped = new Set(mode.pixelChannels);
  const group = [...grouped].sort((a, b) => a - b);
  const channels: PlacedChannel[] = [];
  mode.channels.forEach(({ cell = SHARED }, index) => {
    if (!grouped.has(index)) channels.push({ slot: 0, channel: index, cell });
    if (index !== group[0]) return;
    for (let each = 0; each < cells; each++)
      for (const channel of group) channels.push({ slot: 0, channel, cell: each });
  });
  return channels;
}

export function footprintOf(placement: Placement, mode: Mode): Footprint {
  const channels = expand(mode, cellCount(placement));
  /** For each cell, the place after its last channel, or 0 once its first is laid. */
  const cellEnds = new Int32Array(Math.max(cellCount(placement), mode.cellCount));
  channels.forEach(({ cell }, at) => cell !== SHARED && (cellEnds[cell] = at + 1));

  let slot = slotOf(placement.startUniverse, placement.startAddress);
  let firstSlot = slot;
  let splitsPixel = false;
  channels.forEach((placed, at) => {
    const span = placed.cell === SHARED ? 1 : cellEnds[placed.cell] - at;
    const room = UNIVERSE_SIZE - (slot % UNIVERSE_SIZE);
    if (placed.cell !== SHARED) cellEnds[placed.cell] = 0;
    if (span > room) {
      if (placement.wholePixels && span <= UNIVERSE_SIZE) slot += room;
      else splitsPixel = true;
    }
    if (at === 0) firstSlot = slot;
    placed.slot = slot++;
  });

  const lastSlot = slot - 1;
  const first = universeOf(firstSlot);
  const universes = Array.from({ length: universeOf(lastSlot) - first + 1 }, (_, at) => first + at);
  return { channels, firstSlot, lastSlot, universes, splitsPixel };
}
