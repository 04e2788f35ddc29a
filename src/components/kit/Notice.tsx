import clsx from 'clsx';
import { View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const KINDS = {
  info: { border: 'border-outline', icon: 'information-circle', tone: 'link' },
  warning: { border: 'border-warning', icon: 'warning', tone: 'plain' },
  error: { border: 'border-danger', icon: 'alert-circle', tone: 'alarm' },
} as const;

interface Props {
  kind?: keyof typeof KINDS;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** A message that stays for as long as its cause. */
export function Notice({ kind = 'info', title, message, action }: Props) {
  const { border, icon, tone } = KINDS[kind];
  return (
    <View
      role={kind === 'info' ? undefined : 'alert'}
      className={clsx('flex-row flex-wrap items-center justify-end gap-2 rounded-card border-2 bg-card p-2', border)}
    >
      <View className="flex-1 basis-44 flex-row items-center gap-2">
        <Icon name={icon} tone={tone} />
        <View className="flex-1">
          {!!title && <Text variant="label">{title}</Text>}
          <Text variant={title ? 'caption' : 'body'} tone={title ? 'muted' : 'plain'}>
            {message}
          </Text>
        </View>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}
