import clsx from 'clsx';
import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

import { useSize } from '../../components/kit/useSize';
import { BlackoutSwitch, Pill, PillStatus } from '../../components/shell/Pill';
import { StageMenu } from './StageMenu';
import { Master } from './take/Master';

/** The widths from which the pill has room for the master's slider. */
const SLIDER_FROM = { onePane: 600, twoPanes: 840 };

interface Props {
  /** Under two panes, the pill is as wide as the left one. */
  spansPanes: boolean;
  className: string;
}

/** The Stage's foot: the pill, with Blackout and the menu set apart. */
export function Dock({ spansPanes, className }: Props) {
  const isFocused = useIsFocused();
  const [size, measure] = useSize();
  return (
    <View
      onLayout={measure}
      className={clsx('min-h-pill flex-row items-center justify-end', spansPanes ? 'gap-3' : 'gap-2', className)}
    >
      {isFocused && (
        <Pill>
          <PillStatus className="flex-1 pl-3" />
          <Master hasRoom={!!size && size.width >= SLIDER_FROM[spansPanes ? 'twoPanes' : 'onePane']} />
        </Pill>
      )}
      <View className={clsx('flex-row justify-between gap-2', spansPanes && 'w-pane')}>
        {isFocused && <BlackoutSwitch apart className={spansPanes ? 'w-32' : undefined} />}
        <StageMenu />
      </View>
    </View>
  );
}
