import clsx from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from '../kit/Icon';
import { Text } from '../kit/Text';

export interface NoteProps {
  text: string;
  /** Without an icon of its own, the note is a warning. */
  icon?: IconName;
}

/** A line under the readouts. It is always there, so that a warning never moves the pad under a finger. */
export function Note({ text, icon }: NoteProps) {
  const tone = icon ? 'muted' : 'ink';
  return (
    <View role="status" className={clsx('flex-row items-center gap-1 rounded px-1', !icon && 'bg-warning')}>
      <Icon name={icon ?? 'warning'} tone={tone} size={14} />
      <Text variant="caption" tone={tone} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
