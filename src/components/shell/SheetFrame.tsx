import clsx from 'clsx';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsShort } from '../../theme/useIsShort';
import { useIsTablet } from '../../theme/useIsTablet';
import { IconButton } from '../kit/Button';
import { DragArea } from '../kit/DragArea';
import { FittedText } from '../kit/Text';
import { useCoverScreen } from './cover';
import { Layer } from './Layer';
import { OutputSwitch } from './OutputSwitch';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Takes the window's whole height, and ignores taps outside. Otherwise the sheet is as high as its content. */
  full?: boolean;
  /** False where the content scrolls by itself, as a list does. */
  scroll?: boolean;
  /** Fixed under the content. */
  footer?: ReactNode;
}

const CLOSING_PULL = 100;

export function SheetFooter({ children }: PropsWithChildren) {
  return <View className="flex-row gap-2 border-t border-outline px-3 py-2">{children}</View>;
}

export function SheetFrame({ title, onClose, full, scroll = true, footer, children }: SheetProps) {
  const isTablet = useIsTablet();
  const fillsWidth = useIsShort() && full;
  const usualWidth = isTablet ? 'w-dialog' : 'w-full max-w-column';
  useCoverScreen(!!full && (fillsWidth || !isTablet));
  const { bottom } = useSafeAreaInsets();
  const [pull, setPull] = useState(0);
  return (
    <Layer
      label={title}
      onClose={onClose}
      toastsLow={full}
      onPressOutside={full ? undefined : onClose}
      className={clsx('justify-end', isTablet ? 'items-end' : 'items-center')}
    >
      <View
        style={{ paddingBottom: bottom }}
        className={clsx(
          'max-h-full rounded-t-sheet border-2 border-b-0 border-edge bg-card',
          fillsWidth ? 'w-full' : usualWidth,
          full && 'flex-1',
          pull > CLOSING_PULL ? 'opacity-60' : 'opacity-100',
        )}
      >
        <View className="flex-row items-center border-b border-outline px-2 py-1">
          <View className="w-target">
            <OutputSwitch />
          </View>
          <DragArea
            className="min-h-target flex-1 items-center gap-1.5 px-2"
            onDrag={({ dy }) => setPull((pulled) => pulled + dy)}
            onRelease={() => (pull > CLOSING_PULL ? onClose() : setPull(0))}
          >
            <View className="h-1 w-10 rounded-full bg-edge" />
            <FittedText role="heading" aria-level={2} variant="title" numberOfLines={1}>
              {title}
            </FittedText>
          </DragArea>
          <IconButton label="Close" icon="close" onPress={onClose} />
        </View>
        {scroll ? (
          <ScrollView
            className={full ? 'flex-1' : 'grow-0'}
            contentContainerClassName="grow gap-3 p-3"
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View className={full ? 'flex-1' : 'shrink'}>{children}</View>
        )}
        {!!footer && <SheetFooter>{footer}</SheetFooter>}
      </View>
    </Layer>
  );
}
