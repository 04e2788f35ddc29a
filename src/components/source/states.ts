import { isLocked } from '../../engine/generators';
import type { Source } from '../../model/types';
import { didNotOpen } from '../../show/media/phase';
import { useProject } from '../../stores/project';
import { useShow } from '../../stores/show';
import type { Tone } from '../../theme/tokens';
import type { IconName } from '../kit/Icon';
import { useSourceOnLamps } from './live';

/** Most urgent first. */
export const STATES = {
  missing: { word: 'Missing', icon: 'warning', fill: 'bg-danger', tone: 'ink' },
  failed: { word: 'Fault', icon: 'warning', fill: 'bg-danger', tone: 'ink' },
  locked: { word: 'Locked', icon: 'lock-closed', fill: 'bg-white', tone: 'ink' },
  interrupted: { word: 'Held', icon: 'warning', fill: 'bg-warning', tone: 'ink' },
  live: { word: 'Live', icon: 'radio-button-on', fill: 'bg-on', tone: 'ink' },
  opening: { word: 'Opening', icon: 'hourglass', fill: 'bg-warning', tone: 'ink' },
  fading: { word: 'Fading', icon: 'trending-down', fill: 'bg-warning', tone: 'ink' },
  pinned: { word: 'Pinned', icon: 'pin', fill: 'bg-white', tone: 'ink' },
  preview: { word: 'Preview', icon: 'eye', fill: 'bg-white', tone: 'ink' },
} satisfies Record<string, { word: string; icon: IconName; fill: string; tone: Tone }>;

export type SourceState = keyof typeof STATES;

/** All that is true of a source now, most urgent first. */
export function useSourceStates(source: Source): SourceState[] {
  const { id } = source;
  const phase = useShow(({ sources }) => sources[id]?.phase);
  const locked = useShow(({ tier }) => isLocked(source, tier));
  const isWanted = useShow(({ status }) => status?.take.wantedId === id);
  const live = useSourceOnLamps()?.id === id;
  const holds: Partial<Record<SourceState, boolean>> = {
    missing: phase === 'missing',
    failed: phase === 'failed',
    locked,
    interrupted: phase === 'interrupted',
    live,
    opening: isWanted && !live && !locked && !didNotOpen(phase),
    fading: useShow(({ status }) => !!status?.take.fadingIds.includes(id)) && !live,
    pinned: useProject(({ fixtures }) => fixtures.some(({ sourceId }) => sourceId === id)),
  };
  return (Object.keys(STATES) as SourceState[]).filter((state) => holds[state]);
}
