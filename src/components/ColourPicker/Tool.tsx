import clsx from 'clsx';
import type { PressableProps } from 'react-native';

import { Icon, type IconName } from '../kit/Icon';
import { FittedText } from '../kit/Text';
import { Touch } from '../kit/Touch';

interface Props extends Omit<PressableProps, 'children'> {
  icon: IconName;
  label: string;
  lit?: boolean;
}

/** A narrow button of the picker's footer: an icon over its label. */
export function Tool({ icon, label, lit, ...props }: Props) {
  const tone = lit ? 'ink' : 'link';
  return (
    <Touch
      aria-label={label}
      className={clsx('grow items-center justify-center rounded-field', lit && 'bg-warning')}
      {...props}
    >
      <Icon name={icon} tone={tone} />
      <FittedText variant="tag" tone={tone}>
        {label}
      </FittedText>
    </Touch>
  );
}
