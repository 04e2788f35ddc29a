import { useImperativeHandle } from 'react';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { FILL } from '../picture/fill';
import type { MarkerProps } from './markerProps';

export function Marker({ ref, children }: MarkerProps) {
  const place = useSharedValue(0);
  useImperativeHandle(ref, () => ({ moveTo: (to) => place.set(to) }), [place]);
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: `${100 * place.get()}%` }] }));
  return <Animated.View style={[FILL, slid]}>{children}</Animated.View>;
}
