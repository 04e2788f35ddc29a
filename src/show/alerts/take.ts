import { masterPercent } from '../../model/words';
import type { EngineStatus } from '../../protocol/engine';
import type { MediaState, ShowState } from '../../protocol/show';
import type { Alert } from '.';

const MEDIA_TITLES = {
  slow: 'Clip is too slow',
  interrupted: 'Holding last frame',
  missing: 'Clip is missing',
  failed: 'Source can’t be played',
};

export function mediaAlert(media: MediaState | null | undefined, sourceId: string | null): Alert | null {
  if (!media || media.phase === 'opening' || media.phase === 'ready') return null;
  const detail = media.message ?? media.name;
  return { title: MEDIA_TITLES[media.phase], detail, remedy: 'Source', sourceId: sourceId ?? undefined };
}

/** For the pinned and fading sources, and one that was to go live. */
export function* otherSourceAlerts({ take }: EngineStatus, sources: ShowState['sources']): Generator<Alert> {
  for (const id of new Set([take.wantedId, ...take.pinnedIds, ...take.fadingIds])) {
    if (id === null || id === take.liveId) continue;
    const trouble = mediaAlert(sources[id], id);
    if (trouble) yield trouble;
    if (!take.lockedIds.includes(id)) continue;
    const effect = id === take.wantedId ? 'the last source stays live' : 'the fixtures pinned to it are sent black';
    yield { title: 'Source needs Pro', detail: `This generator sends only with Pro, so ${effect}.`, remedy: 'Licence' };
  }
}

export function* takeAlerts({ master, input }: EngineStatus): Generator<Alert> {
  if (master < 1) {
    yield {
      title: `Master ${masterPercent(master)}%`,
      detail: 'The Stage’s master is below full.',
      isOnStage: true,
    };
  }
  if (input.sourceId !== null) {
    const detail = 'The tiles work again once the console’s Source channel is at 0.';
    yield { title: 'Console sets the source', detail, remedy: 'Input' };
  }
  if (input.speed !== null) {
    const title = `Console speed ${Math.round(input.speed * 100)}%`;
    yield { title, detail: 'A console sets the live source’s speed.', remedy: 'Input' };
  }
  if (input.fade !== null) {
    yield { title: `Console fade ${input.fade} s`, detail: 'A console sets the fade time.', remedy: 'Input' };
  }
}
