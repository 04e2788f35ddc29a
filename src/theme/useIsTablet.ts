import { useWindowDimensions } from 'react-native';

import { SIZES } from './tokens';

/** A landscape window wide enough for two panes. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= SIZES.tablet && width > height;
}
