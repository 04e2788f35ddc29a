import { findSource, isCamera, liveSource, pinnedIds } from '../../model/sources';
import type { Project, Source } from '../../model/types';
import type { EngineStatus } from '../../protocol/engine';
import type { MediaState, ShowState } from '../../protocol/show';
import type { Decoder } from '../media/service';
import { unlessSlow } from '../waiting';
import { waitingState } from './openSource';
import { createSourceSwitch, type SourceSwitch, type SwitchPorts } from './sourceSwitch';

const ONE_CAMERA = 'This device can’t preview one camera while another is on.';

/** Keeps a decoder open for each of the project's clips, and for each camera that is running or previewed. */
export function createSourceBank<Media>(
  ports: SwitchPorts<Media>,
  report: (state: Pick<ShowState, 'media' | 'sources'>) => void,
) {
  const switches = new Map<string, SourceSwitch<Media>>();
  const closing = new Set<Promise<void>>();
  let project: Project | null = null;
  let pinned: string[] = [];
  let status: EngineStatus | null = null;
  let previewId: string | undefined;
  let opening = 0;
  let reported = '';
  let presented: unknown[] = [];

  const appLiveId = () => project && liveSource(project)?.id;
  const liveId = () => (status ? status.take.liveId : appLiveId());
  const decoderOf = (id: string | null | undefined): Decoder<Media> | null => switches.get(id ?? '')?.decoder() ?? null;

  /** On the lamps, or on its way there. */
  function isRunning(id: string): boolean {
    if (pinned.includes(id) || (id === appLiveId() && !status?.input.sourceId)) return true;
    return !!status && [status.take.liveId, status.take.wantedId, ...status.take.fadingIds].includes(id);
  }

  const wouldTakeCamera = (source: Source) =>
    !!ports.service.hasOneCamera &&
    isCamera(source) &&
    !isRunning(source.id) &&
    !!project?.sources.some((other) => isCamera(other) && isRunning(other.id));

  const isNeeded = (source: Source) =>
    !isCamera(source) || isRunning(source.id) || (source.id === previewId && !wouldTakeCamera(source));

  function switchOf(id: string): SourceSwitch<Media> {
    const own = switches.get(id) ?? createSourceSwitch(id, ports, publish);
    switches.set(id, own);
    return own;
  }

  function stateOf(source: Source): MediaState | null {
    if (source.id === previewId && wouldTakeCamera(source)) return waitingState(source, 'failed', ONE_CAMERA);
    return switches.get(source.id)?.state() ?? (source.kind === 'video' ? waitingState(source, 'opening') : null);
  }

  function publish(): void {
    const live = decoderOf(liveId());
    const preview = previewId === undefined ? live : decoderOf(previewId);
    // A camera that turns keeps its decoder, and changes its media.
    const shown = [preview, live, preview?.media, live?.media];
    if (shown.some((each, at) => each !== presented[at])) ports.service.present({ preview, display: live });
    presented = shown;

    const states = (project?.sources ?? []).map((source) => [source.id, stateOf(source) ?? undefined] as const);
    const state = {
      media: switches.get(liveId() ?? '')?.state() ?? null,
      sources: Object.fromEntries(states.filter(([, each]) => each)),
    };
    const text = JSON.stringify(state);
    if (text === reported) return;
    reported = text;
    report(state);
  }

  function retire(id: string, own: SourceSwitch<Media>): void {
    switches.delete(id);
    const closed = own.close().finally(() => closing.delete(closed));
    closing.add(closed);
  }

  function follow(source: Source): Promise<void> | undefined {
    const opened = switchOf(source.id).follow(isNeeded(source) ? source : null);
    if (!opened) return undefined;
    opening++;
    void unlessSlow(opened).then(() => {
      opening--;
      review();
    });
    return opened;
  }

  /** Clips that nobody waits for open one at a time, after the others, since each takes a decoder for a moment. */
  function review(): void {
    const sources = project?.sources ?? [];
    for (const source of sources) {
      if (switches.has(source.id) || isRunning(source.id) || source.id === previewId) void follow(source);
    }
    for (const source of sources) if (opening === 0 && !switches.has(source.id)) void follow(source);
    for (const [id, own] of switches) {
      own.setHealth(status?.take.health[id] ?? 'ready');
      if (findSource({ sources }, id)) continue;
      if (isRunning(id) || own.isChoosing()) own.leave();
      else retire(id, own);
    }
    publish();
  }

  function adopt(next: Project | null): void {
    if (next?.fixtures !== project?.fixtures) pinned = next ? pinnedIds(next) : [];
    project = next;
  }

  function clear(next: Project | null): void {
    for (const [id, own] of switches) retire(id, own);
    status = null;
    adopt(next);
  }

  return {
    decoderOf,
    resend: (): void => switches.forEach((own) => own.resend()),
    /** Resolves at the live source's first frame. */
    async load(next: Project | null): Promise<void> {
      clear(next);
      const live = next && liveSource(next);
      const firstFrame = live && follow(live);
      review();
      await firstFrame;
    },
    /** Takes an edit. A source that then fails to open says so in its state. */
    follow(next: Project): void {
      adopt(next);
      review();
    },
    hear(next: EngineStatus): void {
      status = next;
      review();
    },
    preview(id: string | undefined): void {
      previewId = id;
      review();
    },
    /** A clip's file has gone. A running clip plays on while it can. Any other is reopened, to show as missing. */
    noteGone(id: string): void {
      if (!isRunning(id)) switches.get(id)?.reopen();
    },
    whenReady: (source: Source, choose: () => Promise<boolean>, resume?: boolean): Promise<boolean> =>
      wouldTakeCamera(source) ? choose() : switchOf(source.id).whenReady(source, choose, resume).finally(review),
    /** For after the engine has closed. */
    async close(): Promise<void> {
      clear(null);
      await Promise.all(closing);
    },
  };
}
