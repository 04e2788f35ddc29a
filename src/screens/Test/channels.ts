import { channelName, chipOf, type Chip } from '../../components/kit/chipOf';
import { slotOf } from '../../model/address';
import { SHARED } from '../../model/footprint';
import { UNIVERSE_SIZE } from '../../model/limits';
import type { Patch } from '../../model/patch';
import type { Fixture } from '../../model/types';

export interface GridChannel {
  address: number;
  /** What writes it: of overlapping fixtures, the one that wins. */
  owner: ({ fixtureId: string; fixtureName: string; channelName: string } & Chip) | null;
}

export function channelsOf(universe: number, fixtures: Fixture[], patch: Patch): GridChannel[] {
  const channels = Array.from({ length: UNIVERSE_SIZE }, (_, at): GridChannel => ({ address: at + 1, owner: null }));
  const firstSlot = slotOf(universe, 1);
  const isSent = patch.universes.includes(universe);
  for (const { id, name, colour, pixelCols, pixelRows } of fixtures) {
    const patched = patch.byId.get(id);
    if (!patched?.universes.includes(universe) || patched.withheld === 'off' || (patched.withheld && isSent)) continue;
    for (const { slot, channel, cell } of patched.channels) {
      if (slot < firstSlot || slot >= firstSlot + UNIVERSE_SIZE) continue;
      const role = channelName(patched.mode.channels[channel]);
      channels[slot - firstSlot].owner = {
        fixtureId: id,
        fixtureName: name,
        channelName: cell === SHARED || pixelCols * pixelRows === 1 ? role : `${role}, cell ${cell + 1}`,
        ...chipOf(patched.mode, channel, colour),
      };
    }
  }
  return channels;
}

export const describeOwner = ({ owner }: GridChannel): string =>
  owner ? `${owner.fixtureName}, ${owner.channelName}` : 'unpatched';

/** A row's channels, split wherever the fixture changes. */
export function runsOf(row: GridChannel[]): GridChannel[][] {
  const runs: GridChannel[][] = [];
  for (const channel of row) {
    const run = runs.at(-1);
    if (run && run[0].owner?.fixtureId === channel.owner?.fixtureId) run.push(channel);
    else runs.push([channel]);
  }
  return runs;
}
