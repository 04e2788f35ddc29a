import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 360;

/** Whether the window is narrow for its size of text. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH || fontScale > 1.1;
}
