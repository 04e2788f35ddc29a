import { useWindowDimensions } from 'react-native';

import { useIsTablet } from '../../theme/useTheme';

/** A pad takes every swipe, so on a phone it leaves room beneath it to scroll by. */
export function usePadHeight(): number {
  const { height } = useWindowDimensions();
  return Math.round(height * (useIsTablet() ? 0.58 : 0.33));
}
