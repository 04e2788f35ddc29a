import { unfold } from '../../engine/generators/folded';
import type { PixelFrame } from '../../sampling/frame';
import { platform } from '../../services/platform';
import { pictureOrigin } from '../../show/playback/displayFeed';
import { watchGeneratorPicture, watchPreview } from '../../stores/live';
import { currentProject, useProjectStore } from '../../stores/project';
import { useShow } from '../../stores/show';
import { sourceOnLamps } from '../source/live';

const PREVIEW_STEPS = 768 + 432;
const BLACK: PixelFrame = { width: 1, height: 1, pixels: Uint8Array.of(0, 0, 0, 255) };

/** Gives the live source's ungraded frames, whatever the source is or becomes, until the returned function is called. */
export function watchPicture(listener: (frame: PixelFrame) => void): () => void {
  let origin: ReturnType<typeof pictureOrigin> | undefined;
  let stopFrames: (() => void) | undefined;

  function follow(): void {
    const { status, media } = useShow.getState();
    const next = pictureOrigin(sourceOnLamps(currentProject(), status?.take.liveId), !!media?.size);
    if (next === origin) return;
    origin = next;
    stopFrames?.();
    stopFrames = undefined;
    if (origin === 'none') listener(BLACK);
    else if (origin === 'decoder') stopFrames = platform().onPreview(listener);
    else stopFrames = watchGeneratorPicture((frame) => listener(unfold(frame, PREVIEW_STEPS)));
  }

  follow();
  const stops = [useProjectStore.subscribe(follow), useShow.subscribe(follow), () => stopFrames?.()];
  return () => stops.forEach((stop) => stop());
}

/** Like `watchPicture`, for a source that need not be live. It takes the live picture's place on the screens meanwhile. */
export function watchSourcePicture(sourceId: string, listener: (frame: PixelFrame) => void): () => void {
  const stops = [
    watchPreview(sourceId, (frame) => listener(unfold(frame, PREVIEW_STEPS))),
    platform().onPreview((frame) => useShow.getState().sources[sourceId]?.size && listener(frame)),
  ];
  return () => stops.forEach((stop) => stop());
}
