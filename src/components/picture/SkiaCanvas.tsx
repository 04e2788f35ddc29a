// Only `.native` files import this, so Skia stays out of the web bundle.
import { Canvas, type SkRect } from '@shopify/react-native-skia';
import { View, type ViewProps } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { FILL } from './fill';

export const useBounds = () => useSharedValue<SkRect>({ x: 0, y: 0, width: 1, height: 1 });

/** Fills its parent and keeps `bounds` at its size. Skia's own `onSize` measures on every frame. */
export function SkiaCanvas({ bounds, children, ...props }: ViewProps & { bounds: SharedValue<SkRect> }) {
  return (
    <View style={FILL} onLayout={({ nativeEvent }) => bounds.set({ ...nativeEvent.layout, x: 0, y: 0 })} {...props}>
      <Canvas style={FILL}>{children}</Canvas>
    </View>
  );
}
