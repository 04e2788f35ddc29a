import { View } from 'react-native';

import { Text } from '../../../components/kit/Text';
import { useGuides } from './drags';
import { Outlines } from './Outlines';
import type { LayerProps } from './viewport';

/** The lines that a drag has caught on, the rectangle of a sweep, or the angle of a turn. */
export function Guides(view: Omit<LayerProps, 'fixtures'>) {
  const { caught, sweep, swept, angle } = useGuides();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {caught?.x !== undefined && (
        <View
          className="absolute inset-y-0 w-px bg-warning web:will-change-transform"
          style={{ transform: [{ translateX: caught.x }] }}
        />
      )}
      {caught?.y !== undefined && (
        <View
          className="absolute inset-x-0 h-px bg-warning web:will-change-transform"
          style={{ transform: [{ translateY: caught.y }] }}
        />
      )}
      {swept && <Outlines selected fixtures={swept} {...view} />}
      {sweep && (
        <View
          className="absolute border border-white bg-accent/25"
          style={{
            left: sweep.x - sweep.halfWidth,
            top: sweep.y - sweep.halfHeight,
            width: 2 * sweep.halfWidth,
            height: 2 * sweep.halfHeight,
          }}
        />
      )}
      {angle !== undefined && (
        <View className="absolute left-3 top-3 rounded-field bg-ink px-2 py-1">
          <Text variant="label" tone="white">{`${angle}°`}</Text>
        </View>
      )}
    </View>
  );
}
