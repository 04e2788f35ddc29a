import { useRef } from 'react';
import { Platform, type PressableProps } from 'react-native';

/**
 * The press handlers of a button that must never need two taps. Chromium spends a tap on stopping a fling anywhere in
 * the window, and sends no click for it, so these act when the finger lifts.
 */
export function useSurePress(press: () => void): Pick<PressableProps, 'onPress' | 'onPointerUp'> {
  const wasFinger = useRef(false);
  if (Platform.OS !== 'web') return { onPress: press };
  return {
    onPointerUp({ nativeEvent }) {
      wasFinger.current = nativeEvent.pointerType === 'touch';
      if (wasFinger.current) press();
    },
    onPress(event) {
      // A key or a screen reader counts no clicks.
      const isPointer = 'detail' in event && event.detail !== 0;
      if (!(isPointer && wasFinger.current)) press();
      wasFinger.current = false;
    },
  };
}
