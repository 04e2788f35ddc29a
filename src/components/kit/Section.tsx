import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props extends PropsWithChildren {
  title: string;
  icon: IconName;
  /** Beside the title, such as a Reset button. */
  action?: ReactNode;
  startFolded?: boolean;
}

export function Section({ title, icon, action, startFolded = false, children }: Props) {
  const [folded, setFolded] = useState(startFolded);
  return (
    <View className="rounded-card border-2 border-outline bg-card">
      <View className="flex-row items-center">
        <Touch
          aria-expanded={!folded}
          onPress={() => setFolded(!folded)}
          className="flex-1 flex-row items-center gap-2 p-3"
        >
          <Icon name={icon} />
          <Text variant="heading" className="flex-1" numberOfLines={1}>
            {title}
          </Text>
          <Icon name={folded ? 'chevron-down' : 'chevron-up'} tone="muted" />
        </Touch>
        {action}
      </View>
      {!folded && <View className="gap-3 px-3 pb-3">{children}</View>}
    </View>
  );
}
