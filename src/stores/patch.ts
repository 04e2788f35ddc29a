import { create } from 'zustand';

import { tierLimitMessage } from '../model/licence';
import { patchOf, samePatch, type Patch } from '../model/patch';
import { currentProject, useProjectStore } from './project';
import { useShow } from './show';
import { toast } from './toast';

const compute = () => patchOf(currentProject(), useShow.getState().tier);

/** The open project's addresses, overlaps and greyed fixtures. A drag or a colour does not change it. */
export const usePatch = create<Patch>(compute);

function repatch(): void {
  const [before, after] = [usePatch.getState(), compute()];
  usePatch.setState(after, true);

  const { tier } = useShow.getState();
  const newlyGreyed = after.fixtures.some(
    ({ id, withheld }) => withheld === 'tier' && before.byId.get(id)?.withheld !== 'tier',
  );
  if (newlyGreyed && tier !== 'none') toast(tierLimitMessage(tier));
}

useProjectStore.subscribe((now, before) => samePatch(now.project, before.project) || repatch());
useShow.subscribe((now, before) => now.tier === before.tier || repatch());
