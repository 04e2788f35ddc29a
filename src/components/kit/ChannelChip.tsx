import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChannelType } from '../../model/channel';
import { CHIPS } from '../../theme/tokens';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  /** Null for a channel that no fixture uses. */
  type: ChannelType | null;
  /** The type's own by default. */
  label?: string;
  /** A channel that keeps a set value is hollow and dashed, with its colour as a bar. */
  held?: boolean;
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

const UNPATCHED = { name: 'Unpatched', tone: 'muted' } as const;

export function ChannelChip({
  type,
  label,
  held,
  caption,
  value,
  children,
  name,
  selected,
  onPress,
  className,
}: Props) {
  const chip = type ? CHIPS[type] : UNPATCHED;
  const tone = held ? 'muted' : chip.tone;
  const fill = type && { backgroundColor: CHIPS[type].fill };
  const spoken = [name ?? chip.name, value].filter((part) => part !== undefined).join(', ');
  const level = children ?? value;
  // A label would hide a live level from screen readers, and a button's would have to repeat its short text.
  const readsText = !!children || !!onPress;
  const props = {
    'aria-label': readsText ? undefined : spoken,
    className: clsx(
      'min-h-target min-w-target items-center justify-center rounded-field bg-card px-1',
      selected ? 'border-3 border-plain' : 'border-2 border-edge',
      held && !selected ? 'border-dashed' : 'border-solid',
      className,
    ),
    style: !held && fill,
    children: (
      <>
        {readsText && (
          <Text className="absolute h-px w-px overflow-hidden opacity-0" numberOfLines={1}>
            {spoken}
          </Text>
        )}
        {held && <View className="absolute inset-y-1.5 left-0 w-1 rounded-r" style={fill} />}
        {caption !== undefined && (
          <Text aria-hidden variant="caption" tone={tone}>
            {caption}
          </Text>
        )}
        {type && (
          <Text aria-hidden variant="tag" tone={tone}>
            {label ?? CHIPS[type].label}
          </Text>
        )}
        {level !== undefined && (
          <Text aria-hidden={!children} variant={type ? 'caption' : 'tag'} tone={tone}>
            {level}
          </Text>
        )}
      </>
    ),
  };
  return onPress ? <Touch onPress={onPress} {...props} /> : <View accessible role="img" {...props} />;
}
