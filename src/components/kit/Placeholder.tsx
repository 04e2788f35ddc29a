import type { PropsWithChildren } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { FIXED } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
}

/** An empty or failed view. Its children are the buttons for what to do next. */
export function Empty({ icon, title, message, children }: EmptyProps) {
  return (
    <View className="w-full max-w-dialog grow items-center justify-center gap-2 self-center p-4">
      <Icon name={icon} tone="muted" size={40} />
      <Text role="heading" aria-level={2} variant="title" className="text-center">
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      )}
      {!!children && <View className="mt-2 flex-row flex-wrap justify-center gap-2 self-stretch">{children}</View>}
    </View>
  );
}

export function Busy({ label }: { label: string }) {
  return (
    <View role="status" className="grow items-center justify-center gap-3 p-6">
      <ActivityIndicator aria-hidden size="large" color={FIXED.accent} />
      <Text tone="muted" className="text-center">
        {label}
      </Text>
    </View>
  );
}
