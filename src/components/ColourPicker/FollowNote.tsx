import { useState } from 'react';

import { hasTestValues } from '../../engine/status';
import { tierLimitMessage } from '../../model/licence';
import type { Withheld } from '../../model/patch';
import { count, masterPercent } from '../../model/words';
import { alertsOf } from '../../show/alerts';
import { usePatch } from '../../stores/patch';
import { currentProject } from '../../stores/project';
import { useShow, type ShowStore } from '../../stores/show';
import { Note } from './Note';
import { useDraft } from './pick';

interface FixtureState {
  withheld: Withheld | null;
  overlaps: boolean;
  dimmer: number;
}

/** Why the lamp cannot follow the picker, most decisive first. */
function whyStuck(show: ShowStore, lamp?: FixtureState): string | undefined {
  const { status, tier } = show;
  if (tier === 'none') return 'No licence: nothing is sent to the lamp.';
  if (!status?.output) return 'Output off: the lamp can’t follow.';
  if (lamp?.withheld === 'off') return 'This fixture’s Send is off.';
  if (lamp?.withheld === 'tier') return `Not sent. ${tierLimitMessage(tier)}.`;
  if (lamp?.withheld) return 'Not sent: its universe is out of range.';
  const { idle, network, blackout, input, master } = status;
  const [alert] = alertsOf(show);
  if (idle || network.sendFault || blackout) return `${alert.title}: the lamp can’t follow.`;
  if (master < 1) return `The master is at ${masterPercent(master)}%.`;
  if (input.master < 1) return `The console’s master is at ${Math.floor(100 * input.master)}%.`;
  if (lamp?.dimmer === 0) return 'This fixture’s dimmer is at 0%.';
  if (lamp?.overlaps) return 'Another fixture shares these channels.';
  if (hasTestValues(status)) return 'Test values may lie over this colour.';
}

function useStates(fixtureIds: readonly string[]): FixtureState[] {
  const byId = usePatch((patch) => patch.byId);
  // No dimmer can change while the picker is open.
  const [dimmers] = useState(() => new Map(currentProject().fixtures.map(({ id, dimmer }) => [id, dimmer])));
  return fixtureIds.map((id) => {
    const patched = byId.get(id);
    return { withheld: patched?.withheld ?? null, overlaps: !!patched?.overlaps, dimmer: dimmers.get(id) ?? 1 };
  });
}

/** Why these fixtures cannot follow the picker. Of several, it counts those that cannot, and gives the first one's cause. */
export function useObstacle(fixtureIds: readonly string[]): string | undefined {
  const lamps = useStates(fixtureIds);
  const stuck = lamps.filter(({ withheld, overlaps, dimmer }) => withheld || overlaps || dimmer === 0);
  return useShow((show) => {
    const obstacle = whyStuck(show, stuck.at(0));
    if (lamps.length < 2 || obstacle === whyStuck(show)) return obstacle;
    return `${stuck.length} of ${lamps.length} can’t follow. ${obstacle?.replace('This fixture’s', 'A fixture’s')}`;
  });
}

export function FollowNote({ fixtureIds = [] }: { fixtureIds?: readonly string[] }) {
  const blind = useDraft((draft) => draft.blind);
  const lamps = useStates(fixtureIds);
  const obstacle = useObstacle(fixtureIds);
  if (blind) return <Note text={`Blind: the ${lamps.length === 1 ? 'lamp holds' : 'lamps hold'} until Done.`} />;
  if (obstacle) return <Note text={obstacle} />;
  if (lamps.length !== 1)
    return (
      <Note icon="radio-outline" text={`Live on ${lamps.length > 0 ? count(lamps.length, 'fixture') : 'the lamps'}.`} />
    );
  const [{ dimmer }] = lamps;
  const dimmed = dimmer < 1 ? `, with its dimmer at ${Math.round(100 * dimmer)}%` : '';
  return <Note icon="radio-outline" text={`Live on the lamp${dimmed}.`} />;
}
