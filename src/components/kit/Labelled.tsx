import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface Props extends PropsWithChildren {
  label: string;
  hideLabel?: boolean;
  labelLines?: number;
  className?: string;
}

/** A control under its caption. */
export function Labelled({ label, hideLabel, labelLines, className, children }: Props) {
  return (
    <View className={clsx('gap-1', className)}>
      {!hideLabel && (
        <Text variant="caption" tone="muted" numberOfLines={labelLines}>
          {label}
        </Text>
      )}
      {children}
    </View>
  );
}
