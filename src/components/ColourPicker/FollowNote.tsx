import { hasTestValues } from '../../engine/status';
import { tierLimitMessage } from '../../model/licence';
import type { Withheld } from '../../model/patch';
import { count } from '../../model/words';
import { alertsOf } from '../../show/alerts';
import { useShow, type ShowStore } from '../../stores/show';
import { Note } from './Note';
import { useDraft } from './pick';

interface FixtureState {
  withheld: Withheld | null;
  overlaps: boolean;
  dimmer: number;
}

/** Why the lamp cannot follow the picker, most decisive first. */
function obstacleOf(show: ShowStore, lamp?: FixtureState): string | undefined {
  const { status, tier } = show;
  if (tier === 'none') return 'No licence: nothing is sent to the lamp.';
  if (!status?.output) return 'Output off: the lamp can’t follow.';
  if (lamp?.withheld === 'off') return 'This fixture’s Send is off.';
  if (lamp?.withheld === 'tier') return `Not sent. ${tierLimitMessage(tier)}.`;
  if (lamp?.withheld) return 'Not sent: its universe is out of range.';
  const { idle, network, blackout, input } = status;
  const [alert] = alertsOf(show);
  if (idle || network.sendFault || blackout) return `${alert.title}: the lamp can’t follow.`;
  if (input.master < 1) return `The console’s master is at ${Math.floor(100 * input.master)}%.`;
  if (lamp?.dimmer === 0) return 'This fixture’s dimmer is at 0%.';
  if (lamp?.overlaps) return 'Another fixture shares these channels.';
  if (hasTestValues(status)) return 'Test values may lie over this colour.';
}

export function FollowNote({ lamp }: { lamp?: FixtureState }) {
  const blind = useDraft((draft) => draft.blind);
  const others = useDraft((draft) => draft.others.size);
  const obstacle = useShow((show) => obstacleOf(show, lamp));
  if (blind) return <Note text="Blind: the lamp holds until Done." />;
  if (obstacle) return <Note text={obstacle} />;
  const lamps = others ? count(others + 1, 'fixture') : lamp ? 'the lamp' : 'the lamps';
  const dimmed = lamp && lamp.dimmer < 1 ? `, with its dimmer at ${Math.round(100 * lamp.dimmer)}%` : '';
  return <Note icon="radio-outline" text={`Live on ${lamps}${dimmed}.`} />;
}
