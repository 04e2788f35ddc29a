import type { EngineCommand } from '../../engine/messages';
import { messageOf } from '../../model/fault';
import type { Source } from '../../model/types';
import type { MediaState } from '../api';
import { mediaKey, mediaName, openSource, type OpenSource } from './openSource';
import { MissingClip, MissingDevice, type DecoderHealth, type MediaService } from '../media/service';
import { aspectOf } from '../media/sizes';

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

const ignore = () => undefined;

/** Keeps the engine on the project's clip or camera. The old one plays on until the new one has a frame. */
export function createSourceSwitch<Media>(ports: SwitchPorts<Media>, report: (state: MediaState | null) => void) {
  let playing: OpenSource<Media> | null = null;
  /** The project's source. `waiting` is its state for as long as it is not the one that plays. */
  let wanted: { key: string | null; waiting?: Pick<MediaState, 'phase' | 'message' | 'name'> } = { key: null };
  /** Sources that are open and about to be chosen, with their keys. */
  const prepared = new Map<OpenSource<Media>, string>();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let health: DecoderHealth = 'ready';
  const outgoing = new Map<OpenSource<Media>, ReturnType<typeof setTimeout>>();

  function publish(): void {
    const state = playing?.state(health) ?? null;
    report(
      wanted.waiting ? { ...wanted.waiting, size: state?.size ?? null, seconds: null, isOptimized: false } : state,
    );
  }

  const isOtherFileOfClip = ({ videoUri, optimizedUri }: Source) =>
    playing?.source.kind === 'video' &&
    playing.source.videoUri === videoUri &&
    playing.source.optimizedUri !== optimizedUri;

  const open = (source: Source, resume = isOtherFileOfClip(source)) =>
    openSource(ports.service, source, ports.notice, resume);

  function takePrepared(): OpenSource<Media> | undefined {
    for (const [opened, key] of prepared) if (key === wanted.key && prepared.delete(opened)) return opened;
  }

  function resend(): void {
    if (!playing) return;
    const { media, size, seconds } = playing.decoder;
    ports.command({ type: 'media', media, aspect: aspectOf(size), seconds, joins: playing.resume });
  }

  function present(): void {
    resend();
    playing?.decoder.present();
  }

  function followShape(source: OpenSource<Media>): void {
    if (source !== playing) return;
    present();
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
    present();
    if (next) next.decoder.onReshape = () => followShape(next);
    if (old && next?.resume)
      outgoing.set(
        old,
        setTimeout(() => close(old), TAKEOVER_MS),
      );
    else if (old) void ports.settled().then(() => close(old));
  }

  async function bringUp(source: Source): Promise<void> {
    const turn = wanted;
    try {
      const opened = takePrepared() ?? (await open(source));
      if (turn !== wanted) return await opened.decoder.close();
      turn.waiting = undefined;
      play(opened);
      publish();
    } catch (error) {
      if (turn !== wanted) return;
      const phase = error instanceof MissingClip ? 'missing' : 'failed';
      turn.waiting = { phase, message: messageOf(error), name: mediaName(source) };
      publish();
      if (error instanceof MissingClip || error instanceof MissingDevice) {
        retry = setTimeout(() => bringUp(source).catch(ignore), LOOK_AGAIN_MS);
      }
      throw error;
    }
  }

  async function switchTo(source: Source | null): Promise<void> {
    clearTimeout(retry);
    wanted = { key: mediaKey(source) };
    if (!source || !wanted.key) {
      play(null);
      return publish();
    }
    wanted.waiting = { phase: 'opening', message: null, name: mediaName(source) };
    publish();
    await bringUp(source);
  }

  return {
    resend,
    /** As the engine reports it. */
    setHealth(reported: DecoderHealth): void {
      if (reported === health) return;
      health = reported;
      publish();
    },
    load(source: Source | null): Promise<void> {
      play(null);
      return switchTo(source);
    },
    /** A failure shows in the state. */
    follow(source: Source | null): void {
      if (mediaKey(source) !== wanted.key) switchTo(source).catch(ignore);
    },
    /**
     * Opens a source, and at its first frame calls `choose`, which may make it the project's. It then takes over with no
     * gap. With `resume` it starts at the playhead.
     */
    async whenReady(source: Source, choose: () => Promise<boolean>, resume?: boolean): Promise<boolean> {
      const key = mediaKey(source);
      const isOpenDevice = key === wanted.key && !wanted.waiting && source.kind !== 'video';
      if (!key || isOpenDevice) return choose();
      const opened = await open(source, resume);
      prepared.set(opened, key);
      try {
        const isChosen = await choose();
        // Choosing the project's own clip again is no change for `follow` to see.
        if (isChosen && key === wanted.key && prepared.has(opened)) await switchTo(source);
        return isChosen;
      } finally {
        if (prepared.delete(opened)) await opened.decoder.close();
      }
    },
    /** For after the engine has closed. */
    async close(): Promise<void> {
      clearTimeout(retry);
      wanted = { key: null };
      const last = playing;
      playing = null;
      await Promise.all([last?.decoder.close(), ...[...outgoing.keys()].map(close)]);
    },
  };
}
