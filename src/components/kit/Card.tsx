import clsx from 'clsx';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...props }: ViewProps) {
  return <View className={clsx('gap-3 rounded-card border-2 border-outline bg-card p-3', className)} {...props} />;
}
