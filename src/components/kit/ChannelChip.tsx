import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChannelType } from '../../model/channel';
import { CHIPS } from '../../theme/tokens';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  type: ChannelType;
  /** Above the label, such as the address. */
  caption?: string | number;
  /** Under the label, such as the level. */
  value?: string | number;
  /** In place of `value`: a live level that renders without the chip. */
  children?: ReactNode;
  /** What a screen reader says before the value; the type's name by default. */
  name?: string;
  selected?: boolean;
  onPress?(): void;
  className?: string;
}

export function ChannelChip({ type, caption, value, children = value, name, selected, onPress, className }: Props) {
  const chip = CHIPS[type];
  const props = {
    'aria-label': [name ?? chip.name, value].filter((part) => part !== undefined).join(', '),
    className: clsx(
      'min-h-target min-w-target items-center justify-center rounded-field px-1',
      selected ? 'border-3 border-plain' : 'border-2 border-edge',
      className,
    ),
    style: { backgroundColor: chip.fill },
    children: (
      <>
        {caption !== undefined && (
          <Text variant="caption" tone={chip.tone}>
            {caption}
          </Text>
        )}
        <Text variant="tag" tone={chip.tone}>
          {chip.label}
        </Text>
        {children !== undefined && (
          <Text variant="caption" tone={chip.tone}>
            {children}
          </Text>
        )}
      </>
    ),
  };
  return onPress ? <Touch onPress={onPress} {...props} /> : <View accessible role="img" {...props} />;
}
