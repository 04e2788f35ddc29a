import type { SourceHealth } from '../../engine/playback/footage';
import { Fault, messageOf } from '../../model/fault';
import { inPastEnd } from '../../model/sources';
import type { Source } from '../../model/types';
import type { EngineCommand } from '../../protocol/engine';
import type { MediaState } from '../../protocol/show';
import { didNotOpen } from '../media/phase';
import { MissingClip, MissingDevice, type MediaService } from '../media/service';
import { aspectOf } from '../media/sizes';
import { mediaKey, openSource, waitingState, type OpenSource } from './openSource';

const LOOK_AGAIN_MS = 2000;
/** A clip plays on from its old file while the new one is decoded up to the playhead. */
const TAKEOVER_MS = 5000;

export interface SwitchPorts<Media> {
  service: MediaService<Media>;
  command(command: EngineCommand<Media>): void;
  /** Resolves once the engine has handled every command so far. */
  settled(): Promise<void>;
  notice(message: string): void;
}

export type SourceSwitch<Media> = ReturnType<typeof createSourceSwitch<Media>>;

const ignore = () => undefined;

/** Keeps the engine supplied with one source's clip or camera. An old one plays on until the new one has a frame. */
export function createSourceSwitch<Media>(sourceId: string, ports: SwitchPorts<Media>, onChange: () => void) {
  let playing: OpenSource<Media> | null = null;
  let source: Source | null = null;
  /** `waiting` is the source's state for as long as it is not the one that plays. */
  let wanted: { key: string | null; waiting?: MediaState } = { key: null };
  /** Sources that are open and about to be chosen, with their keys. */
  const prepared = new Map<OpenSource<Media>, string>();
  const outgoing = new Map<OpenSource<Media>, ReturnType<typeof setTimeout>>();
  let choices = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let health: SourceHealth = 'ready';
  let isMissing = false;
  let hasLeft = false;

  const trimFault = () => (source && playing && !wanted.waiting ? inPastEnd(source, playing.decoder.seconds) : null);

  function state(): MediaState | null {
    const own = playing?.state(health) ?? null;
    if (wanted.waiting) return { ...wanted.waiting, size: own?.size ?? null };
    const message = trimFault();
    return own && message ? { ...own, phase: 'failed', message } : own;
  }

  const tellIfMissing = () => isMissing && ports.command({ type: 'sourceMissing', sourceId });

  function publish(): void {
    const wasMissing = isMissing;
    const phase = state()?.phase;
    isMissing = didNotOpen(phase);
    // Later, so that a caller who gives up at this fault closes the engine before it has sent anything.
    if (isMissing && !wasMissing) setTimeout(tellIfMissing, 0);
    onChange();
  }

  const isOtherFileOfClip = ({ videoUri, optimizedUri }: Source) =>
    playing?.source.kind === 'video' &&
    playing.source.videoUri === videoUri &&
    playing.source.optimizedUri !== optimizedUri;

  const open = (next: Source, resume = isOtherFileOfClip(next)) =>
    openSource(ports.service, next, ports.notice, resume);

  function takePrepared(): OpenSource<Media> | undefined {
    for (const [opened, key] of prepared) if (key === wanted.key && prepared.delete(opened)) return opened;
  }

  function handIn(joins = playing?.resume): void {
    if (!playing || trimFault()) return;
    const { media, size, seconds } = playing.decoder;
    ports.command({ type: 'media', sourceId, media, aspect: aspectOf(size), seconds, joins });
  }

  function followShape(reshaped: OpenSource<Media>): void {
    if (reshaped !== playing) return;
    handIn();
    publish();
  }

  function close(old: OpenSource<Media>): Promise<void> {
    clearTimeout(outgoing.get(old));
    outgoing.delete(old);
    return old.decoder.close();
  }

  function play(next: OpenSource<Media> | null): void {
    const old = playing;
    playing = next;
    handIn();
    publish();
    if (next) next.decoder.onReshape = () => followShape(next);
    if (!old) return;
    if (!next) ports.command({ type: 'mediaClosed', sourceId });
    if (next?.resume)
      outgoing.set(
        old,
        setTimeout(() => close(old), TAKEOVER_MS),
      );
    else void ports.settled().then(() => close(old));
  }

  async function bringUp(next: Source): Promise<void> {
    const turn = wanted;
    try {
      const opened = takePrepared() ?? (await open(next));
      if (turn !== wanted) return await opened.decoder.close();
      turn.waiting = undefined;
      play(opened);
    } catch (error) {
      if (turn !== wanted) return;
      turn.waiting = waitingState(next, error instanceof MissingClip ? 'missing' : 'failed', messageOf(error));
      publish();
      if (error instanceof MissingClip || error instanceof MissingDevice) {
        retry = setTimeout(() => bringUp(next).catch(ignore), LOOK_AGAIN_MS);
      }
      throw error;
    }
    const fault = trimFault();
    if (fault) throw new Fault(fault);
  }

  /** Where there is something to open, this resolves at its first frame. */
  function switchTo(next: Source | null): Promise<void> | undefined {
    clearTimeout(retry);
    wanted = { key: mediaKey(next) };
    if (!next || !wanted.key) return void play(null);
    wanted.waiting = waitingState(next, 'opening');
    publish();
    return bringUp(next);
  }

  return {
    state,
    decoder: () => playing?.decoder ?? null,
    isChoosing: () => choices > 0,
    resend(): void {
      handIn();
      tellIfMissing();
    },
    /** As the engine reports it. */
    setHealth(reported: SourceHealth): void {
      health = reported;
    },
    /** Takes the source as the project now has it. Null closes its decoder. */
    follow(next: Source | null): Promise<void> | undefined {
      const [hadFault, isBack] = [trimFault(), hasLeft];
      source = next;
      hasLeft = false;
      if (mediaKey(next) !== wanted.key) return switchTo(next);
      // The engine may have let go of a deleted source just before Undo brought it back.
      if (isBack || hadFault) handIn(true);
      if (trimFault() !== hadFault) publish();
      if (isBack) tellIfMissing();
      return undefined;
    },
    /** The source is not in the project, but its decoder is still needed. */
    leave(): void {
      hasLeft = true;
    },
    reopen: (): void => void switchTo(source)?.catch(ignore),
    /**
     * Opens a source, and at its first frame calls `choose`, which may put it in the project. It then takes over with no
     * gap. With `resume` it starts at the playhead.
     */
    async whenReady(next: Source, choose: () => Promise<boolean>, resume?: boolean): Promise<boolean> {
      const key = mediaKey(next);
      const isOpenDevice = key === wanted.key && !wanted.waiting && next.kind !== 'video';
      if (!key || isOpenDevice) return choose();
      let opened: OpenSource<Media> | undefined;
      choices++;
      try {
        prepared.set((opened = await open(next, resume)), key);
        const isChosen = await choose();
        // Choosing the project's own clip again is no change for `follow` to see.
        if (isChosen && key === wanted.key && prepared.has(opened)) await switchTo(next);
        return isChosen;
      } finally {
        choices--;
        if (opened && prepared.delete(opened)) await opened.decoder.close();
      }
    },
    /** Closes its decoders, once the engine has let go of them. */
    async close(): Promise<void> {
      clearTimeout(retry);
      const last = [...outgoing.keys(), ...(playing ? [playing] : [])];
      wanted = { key: null };
      playing = null;
      isMissing = false;
      await ports.settled();
      await Promise.all(last.map(close));
    },
  };
}
