import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';

import type { Tone } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

export interface RowProps extends Omit<PressableProps, 'children'> {
  label: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  trailing?: ReactNode;
  /** As for Touch. */
  meaning?: string;
}

/** A line of a list or menu. */
export function Row({ label, detail, icon, tone, trailing, className, ...props }: RowProps) {
  return (
    <Touch className={clsx('flex-row items-center gap-3 py-1', className)} {...props}>
      {icon && <Icon name={icon} tone={tone} size={24} />}
      <View className="flex-1">
        <Text variant="label" tone={tone} numberOfLines={2}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </Touch>
  );
}

interface ToggleProps extends Pick<RowProps, 'label' | 'detail' | 'disabled' | 'className'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...props }: ToggleProps) {
  const knob = (
    <View
      className={clsx('w-12 rounded-full border-2 p-0.5', value ? 'items-end border-on bg-on' : 'border-edge bg-off')}
    >
      <View className="h-5 w-5 items-center justify-center rounded-full bg-white">
        {value && <Icon name="checkmark" tone="ink" size={14} />}
      </View>
    </View>
  );
  return (
    <Row
      role="switch"
      aria-label={props.label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={knob}
      {...props}
    />
  );
}

export function CheckRow({ value, onChange, ...props }: ToggleProps & Pick<RowProps, 'trailing'>) {
  const icon = value ? 'checkbox' : 'square-outline';
  return <Row role="checkbox" aria-checked={value} icon={icon} onPress={() => onChange(!value)} {...props} />;
}
