import clsx from 'clsx';

import { Icon, type IconName } from '../../components/kit/Icon';
import { Text } from '../../components/kit/Text';
import { Touch } from '../../components/kit/Touch';

interface Props {
  label: string;
  icon: IconName;
  isMain?: boolean;
  onPress(): void;
}

/** A labelled icon. Four go across a sheet. */
export function Tile({ label, icon, isMain, onPress }: Props) {
  const tone = isMain ? 'white' : 'plain';
  return (
    <Touch
      className={clsx(
        'grow basis-1/5 items-center justify-center gap-1 rounded-card border-2 px-1 py-3',
        isMain ? 'border-action bg-action' : 'border-edge bg-well',
      )}
      onPress={onPress}
    >
      <Icon name={icon} tone={tone} size={24} />
      <Text variant="tag" tone={tone} className="text-center">
        {label}
      </Text>
    </Touch>
  );
}
