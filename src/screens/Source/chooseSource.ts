import { sourceSchema } from '../../model/schema/project';
import type { Source } from '../../model/types';
import { currentProject, edit } from '../../stores/project';
import { show } from '../../stores/show';
import { toast, toastFailure } from '../../stores/toast';

type MediaChoice = Pick<Source, 'kind'> & Partial<Pick<Source, 'videoUri' | 'optimizedUri' | 'deviceId'>>;

/** Returns a check that the user has not since moved to another source or project. */
function markChoice(): () => boolean {
  const { project, source } = currentProject();
  return () => currentProject().project.id === project.id && currentProject().source?.id === source?.id;
}

/** Switches to a clip or camera once its first frame is ready. If it rejects, the source is unchanged. */
export async function chooseMedia(choice: MediaChoice): Promise<void> {
  const isStillWanted = markChoice();
  const source = sourceSchema.parse({ loop: currentProject().source?.loop, ...choice });
  await show().prepareSource(source);
  if (isStillWanted()) edit((project) => ({ ...project, source }));
}

/** Makes a clip's optimised copy and plays it. It carries on when the Source screen is left. */
export async function preOptimize(videoUri: string): Promise<void> {
  const isStillWanted = markChoice();
  try {
    const optimizedUri = await show().optimizeClip(videoUri);
    if (!optimizedUri || !isStillWanted()) return;
    await chooseMedia({ kind: 'video', videoUri, optimizedUri });
    toast('Playing the optimised copy');
  } catch (error) {
    toastFailure(error);
  }
}
