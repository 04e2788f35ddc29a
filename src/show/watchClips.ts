import type { Source } from '../model/types';
import { fileNameOf } from '../model/words';
import type { Document } from './document/document';
import type { Places } from './ports';
import type { SourceJobs } from './sourceJobs';

const CHECK_MS = 1000;

interface Parts {
  places: Places;
  document: Document;
  choose: SourceJobs['choose'];
  onGone(sourceId: string): void;
  notice(message: string): void;
}

/** Has a clip read afresh when its file returns or changes on disk, once it is whole. Returns the function that stops. */
export function watchClips({ places: { stampOfClip }, document, choose, onGone, notice }: Parts): () => void {
  /** By source and file: its stamp when it was last read or tried, and at the last check. */
  let stamps = new Map<string, { read?: string | null; seen?: string | null; isBusy?: boolean }>();

  async function readAfresh(projectId: string, source: Source, videoUri: string): Promise<void> {
    // A file that is still being copied fails to open, and is tried again at its next change.
    const fresh = () => ({ ...source, optimizedUri: null });
    const isChosen = await choose({ projectId, sourceId: source.id }, fresh, true).catch(() =>
      notice(`${fileNameOf(videoUri)} has changed and can’t be played yet. It takes over once it is whole.`),
    );
    if (isChosen && source.optimizedUri) {
      notice(`${fileNameOf(videoUri)} has changed, so it plays in place of its optimized copy.`);
    }
  }

  function check(isOnTime: boolean): void {
    const project = document.live();
    const before = stamps;
    stamps = new Map();
    for (const source of project?.sources ?? []) {
      const { id, kind, videoUri, optimizedUri } = source;
      if (!project || kind !== 'video' || !videoUri) continue;
      const key = JSON.stringify([project.project.id, id, videoUri]);
      const file = before.get(key) ?? {};
      stamps.set(key, file);
      if (file.isBusy || (before.has(key) && !isOnTime)) continue;
      file.isBusy = true;
      void stampOfClip?.(videoUri).then(async (stamp) => {
        const { read = stamp, seen } = file;
        const hasSettled = stamp !== null && stamp === seen && stamp !== read;
        // A loop that plays from memory would not notice.
        if (stamp === null && seen && !optimizedUri) {
          notice(`${fileNameOf(videoUri)} has gone from its folder. It is read again when it returns.`);
          onGone(id);
        }
        Object.assign(file, { seen: stamp, read: hasSettled ? stamp : read });
        // An original that only comes back leaves its optimized copy as good as it was.
        if (hasSettled && (read !== null || !optimizedUri)) await readAfresh(project.project.id, source, videoUri);
        file.isBusy = false;
      });
    }
  }

  // A new clip's stamp is taken at once, before its decoder has read any of it.
  document.onLive(() => check(false));
  const timer = stampOfClip && setInterval(() => check(true), CHECK_MS);
  return () => clearInterval(timer);
}
