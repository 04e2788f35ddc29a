import { freeName } from '../../model/freeName';
import { newId } from '../../model/schema/fields';
import { sourceSchema } from '../../model/schema/project';
import { sourceName } from '../../model/sources';
import type { Source } from '../../model/types';
import type { SourcePlace } from '../../protocol/requests';
import { currentProject } from '../../stores/project';
import { show, useShow } from '../../stores/show';
import { toastFailure } from '../../stores/toast';

export const placeOf = (sourceId: string): SourcePlace => ({ projectId: currentProject().project.id, sourceId });

/** Adds a source once its first frame is ready, and gives its id. A second of its kind gets a number. */
export async function addSource(choice: Partial<Source>): Promise<string> {
  const { project, sources } = currentProject();
  const source = sourceSchema.parse({ ...choice, id: newId() });
  const own = sourceName(source);
  const name = freeName(sources.map(sourceName), own);
  if (name !== own) source.name = name;
  await show().chooseSource(project.id, source);
  return source.id;
}

export function playOriginal(source: Source): Promise<void> {
  return show()
    .chooseSource(currentProject().project.id, { ...source, optimizedUri: null })
    .catch(toastFailure);
}

export const useIsOptimizing = (): boolean => useShow(({ optimizing }) => optimizing !== null);

export const preOptimize = (sourceId: string, videoUri: string): Promise<void> =>
  show().optimizeClip(placeOf(sourceId), videoUri).catch(toastFailure);
