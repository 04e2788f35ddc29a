import type { EngineCommand } from '../../engine/messages';
import { messageOf } from '../../model/fault';
import type { Source } from '../../model/types';
import type { MediaState } from '../api';
import { mediaKey, mediaName, openSource, type OpenSource } from './openSource';
import { MissingClip, MissingDevice, type MediaService } from './service';
import { aspectOf } from './sizes';

const LOOK_AGAIN_MS = 2000;
/** A prepared source that no edit takes up is closed, so that a camera is never left on. */
const PREPARED_MS = 30_000;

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
  let prepared: { key: string; opening: Promise<OpenSource<Media>> } | null = null;
  let expiry: ReturnType<typeof setTimeout> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function publish(): void {
    const state = playing?.state() ?? null;
    report(wanted.waiting ? { ...wanted.waiting, size: state?.size ?? null, seconds: null } : state);
  }

  const open = (source: Source) =>
    openSource(ports.service, source, { onChange: publish, notice: ports.notice }, playing?.source);

  function takePrepared(): Promise<OpenSource<Media>> | undefined {
    const opening = prepared?.opening;
    prepared = null;
    clearTimeout(expiry);
    return opening;
  }

  const dropPrepared = () => takePrepared()?.then(({ decoder }) => decoder.close(), ignore);

  function resend(): void {
    if (!playing) return;
    const { media, size } = playing.decoder;
    ports.command({ type: 'media', media, aspect: aspectOf(size) });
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

  function play(next: OpenSource<Media> | null): void {
    const old = playing?.decoder;
    playing = next;
    present();
    if (next) next.decoder.onReshape = () => followShape(next);
    if (old) void ports.settled().then(() => old.close());
  }

  async function bringUp(source: Source): Promise<void> {
    const turn = wanted;
    try {
      const opened = await ((prepared?.key === turn.key && takePrepared()) || open(source));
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
    load(source: Source | null): Promise<void> {
      play(null);
      return switchTo(source);
    },
    /** A failure shows in the state. */
    follow(source: Source | null): void {
      if (mediaKey(source) !== wanted.key) switchTo(source).catch(ignore);
    },
    async prepare(source: Source): Promise<void> {
      const key = mediaKey(source);
      const isOpenDevice = key === wanted.key && !wanted.waiting && source.kind !== 'video';
      if (!key || isOpenDevice) return;
      void dropPrepared();
      const own = { key, opening: open(source) };
      prepared = own;
      try {
        await own.opening;
      } catch (error) {
        if (prepared === own) prepared = null;
        throw error;
      }
      if (prepared !== own) return;
      // Choosing the project's own source again, as after exporting the clip anew, is no change for `follow` to see.
      if (key === wanted.key) await switchTo(source);
      else expiry = setTimeout(dropPrepared, PREPARED_MS);
    },
    /** For after the engine has closed. */
    async close(): Promise<void> {
      clearTimeout(retry);
      wanted = { key: null };
      const last = playing;
      playing = null;
      await Promise.all([last?.decoder.close(), dropPrepared()]);
    },
  };
}
