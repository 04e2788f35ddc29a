import type { SourceHealth } from '../../engine/playback/footage';
import { Fault } from '../../model/fault';
import { sourceName } from '../../model/sources';
import type { Source } from '../../model/types';
import { fileNameOf } from '../../model/words';
import type { MediaState } from '../../protocol/show';
import type { Decoder, MediaService } from '../media/service';

export interface OpenSource<Media> {
  source: Source;
  decoder: Decoder<Media>;
  /** Whether it is another file of the playing clip, which takes over at the playing frame. */
  resume: boolean;
  state(health: SourceHealth): MediaState;
}

/** The same for two sources that one decoder serves. Null where none is needed. */
export function mediaKey(source: Source | null): string | null {
  if (!source || source.kind === 'generator') return null;
  const { kind, videoUri, optimizedUri, deviceId } = source;
  return JSON.stringify(kind === 'video' ? [kind, videoUri, optimizedUri] : [kind, deviceId]);
}

/** The file's name or the kind of device, whatever the user has called the source. */
const mediaName = (source: Source): string =>
  source.kind === 'video' ? fileNameOf(source.videoUri ?? '') : sourceName({ ...source, name: null });

/** The state of a source that has no frame. */
export function waitingState(source: Source, phase: MediaState['phase'], message: string | null = null): MediaState {
  return { phase, message, name: mediaName(source), size: null, seconds: null, isOptimized: false };
}

function healthMessage(health: SourceHealth, { kind, optimizedUri }: Source, name: string): string | null {
  if (health === 'ready') return null;
  if (kind !== 'video') return `No signal from ${name}. The last frame is held until it returns.`;
  if (health === 'interrupted') return `${name} can’t be read. The last frame is held while Dapple tries again.`;
  if (optimizedUri) return `${name} can’t be mapped as fast as it plays. Close other apps, or use fewer rotated cells.`;
  return `${name} decodes more slowly than it plays. Pre-optimize it.`;
}

/** Opens a clip, by its optimized copy where that still plays, or a camera. Resolves at the first frame. */
export async function openSource<Media>(
  service: MediaService<Media>,
  source: Source,
  notice: (message: string) => void,
  resume: boolean,
): Promise<OpenSource<Media>> {
  const { kind, videoUri, optimizedUri, deviceId } = source;
  const isDevice = kind === 'camera' || kind === 'uvc';
  try {
    const input = isDevice ? { kind, deviceId } : { kind: 'video' as const, uri: optimizedUri ?? videoUri ?? '' };
    const decoder = await service.open(input);
    const name = isDevice ? decoder.name : mediaName(source);
    return {
      source,
      decoder,
      resume,
      state: (health) => ({
        phase: health,
        message: healthMessage(health, source, name),
        name,
        size: decoder.size,
        seconds: decoder.seconds,
        isOptimized: !isDevice && optimizedUri !== null,
      }),
    };
  } catch (error) {
    if (isDevice || !optimizedUri || !(error instanceof Fault)) throw error;
    const original = await openSource(service, { ...source, optimizedUri: null }, notice, resume);
    notice(`The optimized copy of ${mediaName(source)} is gone or damaged, so the original plays.`);
    return original;
  }
}
