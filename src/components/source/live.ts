import { useNavigation } from '@react-navigation/native';

import { isLocked } from '../../engine/generators';
import { goLive } from '../../model/edits';
import { findSource, liveSource, sourceName } from '../../model/sources';
import type { Project, Source } from '../../model/types';
import { edit, useProject } from '../../stores/project';
import { useShow } from '../../stores/show';
import { toast } from '../../stores/toast';

/** The source that the lamps follow. A console may have chosen it, or it may stand in for one that can't be played. */
export const sourceOnLamps = (project: Project, liveId: string | null | undefined): Source | null =>
  findSource(project, liveId) ?? liveSource(project);

export function useSourceOnLamps(): Source | null {
  const liveId = useShow(({ status }) => status?.take.liveId);
  return useProject((project) => sourceOnLamps(project, liveId));
}

export const explainConsole = (channel: 'Playback' | 'Source' | 'Speed' | 'Fade'): void =>
  toast(
    `A console has ${channel === 'Playback' ? '' : 'the '}${channel.toLowerCase()}. Set its ${channel} channel to 0, or switch Input Control off.`,
  );

/**
 * Returns the function that makes a source live. Where that can't happen now, it says why and changes nothing, so that
 * no source goes live by itself later in the take.
 */
export function useMakeLive(): (source: Source) => void {
  const navigation = useNavigation();
  return (source) => {
    const { status, sources, tier } = useShow.getState();
    const media = source.kind === 'video' ? sources[source.id] : undefined;
    if (status?.input.sourceId) explainConsole('Source');
    else if (isLocked(source, tier)) {
      toast(`${sourceName(source)} needs Pro.`, { label: 'Licence', run: () => navigation.navigate('Licence') });
    } else if (media?.phase === 'missing' || media?.phase === 'failed') {
      const run = () => navigation.navigate('Source', { sourceId: source.id });
      toast(media.message ?? `${media.name} can’t be played.`, { label: 'Edit', run });
    } else edit((project) => goLive(project, source.id));
  };
}
