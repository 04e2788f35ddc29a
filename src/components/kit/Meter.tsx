import { View } from 'react-native';

/** A bar filled to `value`, 0–1. */
export function Meter({ label, value }: { label: string; value: number }) {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(value * 100)}
      className="h-3 overflow-hidden rounded-full border border-edge bg-well"
    >
      <View className="h-full bg-accent" style={{ width: `${value * 100}%` }} />
    </View>
  );
}
