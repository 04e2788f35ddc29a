import clsx from 'clsx';
import { View } from 'react-native';

import { Text } from '../kit/Text';
import { Touch } from '../kit/Touch';
import { formatNumber, type NumberSpec } from './entry';
import { useKeypad } from './KeypadScope';

interface Props extends NumberSpec {
  hideLabel?: boolean;
  className?: string;
}

/** A number that opens the keypad. */
export function NumberField({ hideLabel, className, ...spec }: Props) {
  const openKeypad = useKeypad(spec);
  const text = formatNumber(spec);
  return (
    <View className={clsx('gap-1', className)}>
      {!hideLabel && (
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {spec.label}
        </Text>
      )}
      <Touch
        aria-label={`${spec.label}: ${text}`}
        onPress={openKeypad}
        className="items-center justify-center rounded-field border-2 border-edge bg-well px-1"
      >
        <Text variant="label" numberOfLines={1}>
          {text}
        </Text>
      </Touch>
    </View>
  );
}
