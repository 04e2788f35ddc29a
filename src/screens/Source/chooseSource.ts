import { sourceSchema } from '../../model/schema/project';
import { liveSource } from '../../model/sources';
import type { Source } from '../../model/types';
import type { SourcePlace } from '../../show/requests';
import { currentProject } from '../../stores/project';
import { show, useShow } from '../../stores/show';
import { toastFailure } from '../../stores/toast';

/** Two quick choices in a project with no source must name the same one. */
const FIRST_SOURCE_ID = 'first';

/** The source that this screen changes. */
export function sourcePlace(): SourcePlace {
  const project = currentProject();
  return { projectId: project.project.id, sourceId: liveSource(project)?.id ?? FIRST_SOURCE_ID };
}

export function chooseSource(choice: Partial<Source>): Promise<void> {
  const { projectId, sourceId } = sourcePlace();
  return show().chooseSource(projectId, sourceSchema.parse({ ...choice, id: sourceId }));
}

export const useIsOptimizing = (): boolean => useShow(({ optimizing }) => optimizing !== null);

export const preOptimize = (videoUri: string): Promise<void> =>
  show().optimizeClip(sourcePlace(), videoUri).catch(toastFailure);
