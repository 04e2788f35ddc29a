import type { Frame } from '../../engine/frameSource';
import type { Source } from '../../model/types';
import type { ShowState } from '../../protocol/show';
import type { Decoder } from '../media/service';
import { thumbnailSize } from '../media/sizes';

/** An In that is being dragged, or a row of clips that are opening, has time to settle. */
const PAUSE_MS = 250;

interface Parts {
  sources(): readonly Source[];
  decoderOf(sourceId: string): Decoder<unknown> | null;
  report(thumbnails: ShowState['thumbnails']): void;
}

/** Keeps a small picture of each clip at its In. They are made one at a time, since each takes a decoder. */
export function createThumbnails({ sources, decoderOf, report }: Parts) {
  const made = new Map<string, { decoder: Decoder<unknown>; seconds: number; frame?: Frame }>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;
  let serial = 0;

  const publish = () =>
    report(Object.fromEntries([...made].flatMap(([id, { frame }]) => (frame ? [[id, frame]] : []))));

  const nextOutdated = () =>
    sources().find((source) => {
      const [decoder, last] = [decoderOf(source.id), made.get(source.id)];
      return decoder?.thumbnail && (last?.decoder !== decoder || last.seconds !== source.in);
    });

  async function makeNext(): Promise<void> {
    const source = nextOutdated();
    const decoder = source && decoderOf(source.id);
    if (source && decoder) {
      const size = thumbnailSize(decoder.size);
      // The tile does without, and the source's own state names any fault.
      const pixels = await decoder.thumbnail?.(source.in, size).catch(() => undefined);
      made.set(source.id, { decoder, seconds: source.in, frame: pixels && { ...size, pixels, serial: ++serial } });
      publish();
    }
    timer = undefined;
    review();
  }

  function review(): void {
    const gone = [...made.keys()].filter((id) => !decoderOf(id)?.thumbnail);
    for (const id of gone) made.delete(id);
    if (gone.length > 0) publish();
    if (!isClosed && nextOutdated()) timer ??= setTimeout(makeNext, PAUSE_MS);
  }

  return {
    review,
    close(): void {
      isClosed = true;
      clearTimeout(timer);
    },
  };
}
