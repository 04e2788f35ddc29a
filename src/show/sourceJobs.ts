import { Fault, messageOf } from '../model/fault';
import { sourceSchema } from '../model/schema/project';
import { findSource, putSource } from '../model/sources';
import type { Project, Source } from '../model/types';
import { fileNameOf } from '../model/words';
import type { ShowRequests, SourcePlace } from '../protocol/requests';
import type { Document } from './document/document';
import type { MediaService } from './media/service';
import type { Playback } from './playback';
import type { Reporter } from './reporter';
import { stopIfCancelled } from './waiting';

export type SourceJobs = ReturnType<typeof createSourceJobs>;

interface Parts {
  media: Pick<MediaService<unknown>, 'importClip' | 'optimize'>;
  document: Document;
  playback: Pick<Playback, 'whenReady'>;
  reporter: Reporter;
}

/** What a choice sets. The source keeps its other fields, such as Loop. */
const contentOf = ({ kind, videoUri, optimizedUri, deviceId, generatorType }: Source) => ({
  kind,
  videoUri,
  optimizedUri,
  deviceId,
  generatorType,
});

/** A trim belongs to its footage. A clip of the same name, or one that is found for a missing one, is that footage. */
function withChoice(old: Source | null, choice: Source, wasMissing: boolean): Source {
  if (!old) return choice;
  const isSameName = fileNameOf(old.videoUri ?? '') === fileNameOf(choice.videoUri ?? '');
  const trim = choice.kind === 'video' && (wasMissing || isSameName) ? old : choice;
  const { params, name } = choice;
  return { ...old, ...contentOf(choice), params, name: name ?? old.name, in: trim.in, out: trim.out };
}

const clipAt = ({ sourceId }: SourcePlace, videoUri: string, optimizedUri?: string) =>
  sourceSchema.parse({ id: sourceId, videoUri, optimizedUri });

/** The jobs that end in a new source. Each runs to its end in its own project, whatever pages do meanwhile. */
export function createSourceJobs({ media, document, playback, reporter }: Parts) {
  /** The latest choice for each source, apart from those that failed. */
  const latest = new Map<string, object | undefined>();
  let optimizing: { cancel: AbortController; done: Promise<void> } | null = null;

  /** Resolves to false if a later choice or an edit, such as Undo, got to the source first. */
  async function choose(place: SourcePlace, make: () => Source | Promise<Source>, resume?: boolean): Promise<boolean> {
    const { projectId, sourceId } = place;
    const key = JSON.stringify([projectId, sourceId]);
    const [earlier, own] = [latest.get(key), {}];
    latest.set(key, own);
    if (reporter.state().optimizeFault) reporter.setState({ optimizeFault: null });

    const sourceIn = (project: Project) => findSource(project, sourceId);
    const describe = (source: Source | null) => JSON.stringify(source && contentOf(source));
    try {
      const atStart = describe(sourceIn(await document.read(projectId)));
      const source = await make();
      const put = async () => {
        let isWanted = false;
        await document.update(projectId, (project) => {
          const old = sourceIn(project);
          isWanted = latest.get(key) === own && describe(old) === atStart;
          if (!isWanted || describe(source) === atStart) return null;
          const wasMissing = reporter.state().sources[sourceId]?.phase === 'missing';
          return { sources: putSource(project, withChoice(old, source, wasMissing)).sources };
        });
        return isWanted;
      };
      return await playback.whenReady(source, put, resume);
    } catch (error) {
      if (latest.get(key) === own) latest.set(key, earlier);
      throw error;
    }
  }

  async function optimize(place: SourcePlace, videoUri: string, signal: AbortSignal): Promise<void> {
    function onProgress(progress: number) {
      const reached = Math.floor(progress * 100) / 100;
      if (reached > (reporter.state().optimizing ?? 1)) reporter.setState({ optimizing: reached });
    }
    async function makeCopy() {
      const copy = await media.optimize(videoUri, onProgress, signal);
      stopIfCancelled(signal);
      onProgress(1);
      return clipAt(place, videoUri, copy);
    }

    reporter.setState({ optimizing: 0 });
    try {
      const isChosen = await choose(place, makeCopy);
      reporter.notice(
        isChosen ? 'The optimized copy is ready.' : 'The source has changed, so the optimized copy is not used.',
      );
    } catch (error) {
      if (signal.aborted) return;
      reporter.setState({ optimizeFault: messageOf(error) });
      reporter.notice('Pre-optimizing failed.');
    } finally {
      optimizing = null;
      reporter.setState({ optimizing: null });
    }
  }

  const requests = {
    chooseSource: async (projectId, source) => void (await choose({ projectId, sourceId: source.id }, () => source)),
    async importClip(place, file) {
      const importing = media.importClip(file);
      const choosing = choose(place, async () => clipAt(place, await importing));
      // A clip that was kept but does not play can still be pre-optimized, so its fault is part of the answer.
      const [videoUri, outcome] = await Promise.all([importing, choosing.catch(messageOf)]);
      return outcome === false ? null : { videoUri, fault: outcome === true ? null : outcome };
    },
    async optimizeClip(place, videoUri) {
      if (optimizing) throw new Fault('Another clip is being pre-optimized. Wait for it, or cancel it.');
      const cancel = new AbortController();
      optimizing = { cancel, done: optimize(place, videoUri, cancel.signal) };
      await optimizing.done;
    },
    async cancelOptimize() {
      optimizing?.cancel.abort();
      await optimizing?.done;
      reporter.setState({ optimizeFault: null });
    },
  } satisfies Partial<ShowRequests>;

  return { requests, choose };
}
