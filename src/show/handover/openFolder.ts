import { projectNameIn } from '../../model/projectFile';
import type { Project } from '../../model/types';
import type { Picked } from '../../protocol/show';
import type { Shelf } from '../document/shelf';
import type { Places, Storage } from '../ports';
import { withClips } from '../projectText';
import { stopIfCancelled, type Job } from '../waiting';

/** The one project in a folder. */
export async function projectFileIn(places: Places, folder: Picked): Promise<Picked> {
  return places.inside(folder, projectNameIn(folder.name, await places.namesIn(folder)));
}

/** Stores a project with copies of its folder's clips. One that is not there is asked for when the project opens. */
export async function addWithClips(
  { places, storage, shelf }: { places: Places; storage: Storage; shelf: Shelf },
  folder: Picked,
  project: Project,
  { onProgress, signal }: Job,
): Promise<string> {
  const kinds = new Map<string, 'clips' | 'optimized'>();
  for (const { videoUri, optimizedUri } of project.sources) {
    if (videoUri) kinds.set(videoUri, 'clips');
    if (optimizedUri) kinds.set(optimizedUri, 'optimized');
  }
  const kept = new Map<string, string | null | undefined>();
  try {
    for (const [path, kind] of kinds) {
      const onShare = (share: number) => onProgress((kept.size + share) / kinds.size);
      kept.set(path, await places.keepClip?.(folder, path, kind, { onProgress: onShare, signal }));
      stopIfCancelled(signal);
    }
    return (await shelf.add(withClips(project, (path) => kept.get(path) ?? path))).project.id;
  } catch (error) {
    for (const path of kept.values()) if (path) await storage.remove(path);
    throw error;
  }
}
