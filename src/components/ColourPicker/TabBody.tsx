import { useState, type PropsWithChildren } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

import { Icon } from '../kit/Icon';
import { Text } from '../kit/Text';

/** Less than this is only the padding. */
const LEAST_HIDDEN = 12;

interface Props extends PropsWithChildren, Pick<ViewProps, 'onLayout'> {
  /** As `onLayout` last measured it. */
  height: number;
}

/** A tab's controls. Where they run past the bottom, it says so. */
export function TabBody({ height, onLayout, children }: Props) {
  const [contentHeight, setContentHeight] = useState(0);
  const [scrolled, setScrolled] = useState(0);
  return (
    <View className="flex-1">
      <ScrollView
        className="flex-1"
        contentContainerClassName="gap-1 px-3 py-2"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onLayout={onLayout}
        onContentSizeChange={(_, measured) => setContentHeight(measured)}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y)}
      >
        {children}
      </ScrollView>
      {height > 0 && contentHeight - height - scrolled > LEAST_HIDDEN && (
        <View
          aria-hidden
          className="pointer-events-none absolute bottom-0 right-1 flex-row items-center rounded-t-field bg-action pl-1.5 pr-1"
        >
          <Text variant="tag" tone="white">
            More
          </Text>
          <Icon name="chevron-down" tone="white" size={14} />
        </View>
      )}
    </View>
  );
}
