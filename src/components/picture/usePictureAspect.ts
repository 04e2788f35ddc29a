import { DEFAULT_ASPECT } from '../../model/limits';
import type { MediaState } from '../../protocol/show';
import { aspectOf } from '../../show/media/sizes';
import { useProject } from '../../stores/project';
import { useShow } from '../../stores/show';

export const aspectOfMedia = (media?: MediaState | null): number =>
  media?.size ? aspectOf(media.size) : DEFAULT_ASPECT;

/** The picture's width over its height. */
export const usePictureAspect = (): number => useShow(({ media }) => aspectOfMedia(media));

/** That of the project's tallest source. Room for it is room for whichever goes live. */
export function useTallestAspect(): number {
  const all = useProject(({ sources }) => sources);
  return useShow(({ sources }) =>
    all.length === 0 ? DEFAULT_ASPECT : Math.min(...all.map(({ id }) => aspectOfMedia(sources[id]))),
  );
}
