import clsx from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsShort } from '../../theme/useIsShort';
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
  /** The live card. It stays above what scrolls, or moves to the right where the window is too low for that. */
  preview?: ReactNode;
  /** Stays above the children. */
  pinned?: ReactNode;
  /** The right pane on a tablet. On a phone it follows the children, or leads them with `sideFirst`. */
  side: ReactNode;
  sideFirst?: boolean;
  /** What the columns are about. When it changes, they start afresh from the top. */
  subject?: string;
}

export function Panes({ preview, pinned, side, sideFirst, subject, children }: Props) {
  const isTablet = useIsTablet();
  const isPreviewBeside = useIsShort() && !!preview;
  const framed = !!preview && <View className={clsx('px-4', pinned ? 'pb-1' : 'pb-2')}>{preview}</View>;
  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        {!isPreviewBeside && framed}
        {!!pinned && <View className="px-4 pb-2">{pinned}</View>}
        <Column key={subject}>
          {!isTablet && sideFirst && side}
          {children}
          {!isTablet && !sideFirst && side}
        </Column>
      </View>
      {(isTablet || isPreviewBeside) && (
        <View className={clsx('-ml-4', isTablet ? 'w-dialog' : 'w-56')}>
          {isPreviewBeside && framed}
          {isTablet && <Column key={subject}>{side}</Column>}
        </View>
      )}
    </View>
  );
}
