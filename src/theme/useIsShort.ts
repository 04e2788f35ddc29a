import { useWindowDimensions } from 'react-native';

const SHORT_HEIGHT = 500;

/** A window as low as a phone held sideways. */
export const useIsShort = (): boolean => useWindowDimensions().height < SHORT_HEIGHT;
