import clsx from 'clsx';
import { ActivityIndicator, type PressableProps } from 'react-native';

import type { Tone } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

const KINDS = {
  primary: { box: 'border-action bg-action', tone: 'white' },
  plain: { box: 'border-edge bg-well', tone: 'plain' },
  quiet: { box: 'border-transparent', tone: 'plain' },
  link: { box: 'border-transparent', tone: 'link' },
  on: { box: 'border-on bg-on', tone: 'ink' },
  off: { box: 'border-edge bg-off', tone: 'white' },
  warning: { box: 'border-warning bg-warning', tone: 'ink' },
  danger: { box: 'border-danger bg-danger', tone: 'ink' },
} satisfies Record<string, { box: string; tone: Tone }>;

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: IconName;
  kind?: keyof typeof KINDS;
  busy?: boolean;
}

export function Button({ label, icon, kind = 'plain', busy, disabled, className, ...props }: ButtonProps) {
  const { box, tone } = KINDS[kind];
  const { palette } = useTheme();
  return (
    <Touch
      meaning={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={clsx('flex-row items-center justify-center gap-2 rounded-card border-2 px-3 py-1', box, className)}
      {...props}
    >
      {busy ? <ActivityIndicator aria-hidden color={palette[tone]} /> : icon && <Icon name={icon} tone={tone} />}
      <Text variant="label" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touch>
  );
}

/** A disc with an icon. Its label is for screen readers. */
export function IconButton({
  label,
  icon,
  kind = 'quiet',
  className,
  ...props
}: Omit<ButtonProps, 'busy'> & { icon: IconName }) {
  const { box, tone } = KINDS[kind];
  return (
    <Touch
      aria-label={label}
      meaning={label}
      className={clsx('items-center justify-center rounded-full border-2', box, className)}
      {...props}
    >
      <Icon name={icon} tone={tone} size={24} />
    </Touch>
  );
}
