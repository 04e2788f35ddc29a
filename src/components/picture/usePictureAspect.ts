import { DEFAULT_ASPECT } from '../../model/limits';
import { aspectOf } from '../../show/media/sizes';
import { useShow } from '../../stores/show';

/** The picture's width over its height. */
export const usePictureAspect = (): number =>
  useShow(({ media }) => (media?.size ? aspectOf(media.size) : DEFAULT_ASPECT));
