import { create } from 'zustand';

import { messageOf } from '../../model/fault';
import { sourceSchema } from '../../model/schema/project';
import { liveSource, putSource } from '../../model/sources';
import type { Source } from '../../model/types';
import { mediaKey } from '../../show/media/openSource';
import { currentProject, edit } from '../../stores/project';
import { show, useShow } from '../../stores/show';
import { toast } from '../../stores/toast';

type MediaChoice = Pick<Source, 'kind'> & Partial<Pick<Source, 'videoUri' | 'optimizedUri' | 'deviceId'>>;

/** Returns a check that the user has not since moved to another source or project. */
function markChoice(): () => boolean {
  const playing = () => `${currentProject().project.id} ${mediaKey(liveSource(currentProject()))}`;
  const before = playing();
  return () => playing() === before;
}

/** Switches to a clip or camera once its first frame is ready. If it rejects or gives false, it has changed nothing. */
export async function chooseMedia(choice: MediaChoice): Promise<boolean> {
  const isStillWanted = markChoice();
  const { id, loop } = liveSource(currentProject()) ?? {};
  const source = sourceSchema.parse({ id, loop, ...choice });
  await show().prepareSource(source);
  dismissOptimizeFailure();
  return isStillWanted() && edit((project) => putSource(project, source));
}

/** What follows the transcode. A failure is kept, since nobody watches a long one to its end. */
export const useOptimizeOutcome = create(() => ({ isChanging: false, failure: null as string | null }));

export const dismissOptimizeFailure = () => useOptimizeOutcome.setState({ failure: null });

export function useIsOptimizing(): boolean {
  const isChanging = useOptimizeOutcome((outcome) => outcome.isChanging);
  return useShow(({ optimizing }) => optimizing !== null) || isChanging;
}

/** Makes a clip's optimized copy and plays it. It carries on when the Source screen is left. */
export async function preOptimize(videoUri: string): Promise<void> {
  const isStillWanted = markChoice();
  dismissOptimizeFailure();
  try {
    const optimizedUri = await show().optimizeClip(videoUri);
    if (!optimizedUri) return;
    useOptimizeOutcome.setState({ isChanging: true });
    const plays = isStillWanted() && (await chooseMedia({ kind: 'video', videoUri, optimizedUri }));
    toast(plays ? 'Playing the optimized copy.' : 'The source has changed, so the optimized copy is not used.');
  } catch (error) {
    useOptimizeOutcome.setState({ failure: messageOf(error) });
    toast('Pre-optimizing failed.');
  } finally {
    useOptimizeOutcome.setState({ isChanging: false });
  }
}
