import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsTablet } from '../../theme/useIsTablet';

/** A screen's scrolling column of cards. */
export function Column({ children }: PropsWithChildren) {
  return (
    <ScrollView className="flex-1" contentContainerClassName="grow gap-3 px-4 pb-3" keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}

interface Props extends PropsWithChildren {
  /** Stays above what scrolls, such as the live card. */
  pinned?: ReactNode;
  /** The right pane on a tablet. On a phone it follows the children, or leads them with `sideFirst`. */
  side: ReactNode;
  sideFirst?: boolean;
}

export function Panes({ pinned, side, sideFirst, children }: Props) {
  const isTablet = useIsTablet();
  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        {!!pinned && <View className="gap-1 px-4 pb-2">{pinned}</View>}
        <Column>
          {!isTablet && sideFirst && side}
          {children}
          {!isTablet && !sideFirst && side}
        </Column>
      </View>
      {isTablet && (
        <View className="-ml-4 w-dialog">
          <Column>{side}</Column>
        </View>
      )}
    </View>
  );
}
