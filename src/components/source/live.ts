import { useNavigation } from '@react-navigation/native';

import { isLocked } from '../../engine/generators';
import { goLive } from '../../model/edits';
import { findSource, liveSource, sourceName } from '../../model/sources';
import type { Project, Source } from '../../model/types';
import type { ShowState } from '../../protocol/show';
import { didNotOpen } from '../../show/media/phase';
import { edit, useProject } from '../../stores/project';
import { command, useShow } from '../../stores/show';
import { toast } from '../../stores/toast';

/** The source that the lamps follow. A console may have chosen it, or it may stand in for one that can't be played. */
export const sourceOnLamps = (project: Project, liveId: string | null | undefined): Source | null =>
  findSource(project, liveId) ?? liveSource(project);

export function useSourceOnLamps(): Source | null {
  const liveId = useShow(({ status }) => status?.take.liveId);
  return useProject((project) => sourceOnLamps(project, liveId));
}

export function explainConsole(channel: 'Playback' | 'Source' | 'Speed' | 'Fade'): void {
  const what = `${channel === 'Playback' ? '' : 'the '}${channel.toLowerCase()}`;
  if (useShow.getState().status?.input.state === 'lost') {
    const run = () => command({ type: 'takeControl' });
    toast(`A console that has gone silent still has ${what}.`, { label: 'Take control', run });
  } else toast(`A console has ${what}. Set its ${channel} channel to 0, or switch Input Control off.`);
}

/** What keeps a source off the lamps now. A camera is tried afresh each time, so it has none. */
export function obstacleOf(source: Source, { sources, tier }: Pick<ShowState, 'sources' | 'tier'>) {
  if (isLocked(source, tier)) return 'locked';
  const phase = sources[source.id]?.phase;
  return source.kind === 'video' && didNotOpen(phase) ? phase : null;
}

/** Returns the function that tells whether a source can't light lamps now, and if so says why. */
export function useRefuse(): (source: Source) => boolean {
  const navigation = useNavigation();
  return (source) => {
    const show = useShow.getState();
    const obstacle = obstacleOf(source, show);
    if (obstacle === 'locked') {
      toast(`${sourceName(source)} needs Pro.`, { label: 'Licence', run: () => navigation.navigate('Licence') });
    } else if (obstacle) {
      const run = () => navigation.navigate('Source', { sourceId: source.id });
      toast(show.sources[source.id]?.message ?? `${sourceName(source)} can’t be played.`, { label: 'Edit', run });
    }
    return obstacle !== null;
  };
}

/**
 * Returns the function that makes a source live. Where that can't happen now, it says why and changes nothing, so that
 * no source goes live by itself later in the take.
 */
export function useMakeLive(): (source: Source) => void {
  const refuse = useRefuse();
  return (source) => {
    if (useShow.getState().status?.input.sourceId) explainConsole('Source');
    else if (!refuse(source)) edit((project) => goLive(project, source.id));
  };
}
