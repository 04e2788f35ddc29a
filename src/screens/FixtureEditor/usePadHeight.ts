import { useWindowDimensions } from 'react-native';

import { useIsShort } from '../../theme/useIsShort';
import { useIsTablet } from '../../theme/useIsTablet';

/** A pad takes every swipe, so on a phone it leaves room beneath it to scroll by. */
export function usePadHeight(): number {
  const { height } = useWindowDimensions();
  const besideControls = useIsShort() ? 0.42 : 0.58;
  return Math.round(height * (useIsTablet() ? besideControls : 0.33));
}
