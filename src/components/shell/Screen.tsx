import { useIsFocused, useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useIsTablet } from '../../theme/useIsTablet';
import { KeypadScope } from '../keypad/KeypadScope';
import { IconButton } from '../kit/Button';
import { Text } from '../kit/Text';
import { useOutputOn } from './OutputSwitch';
import { ShowPill } from './Pill';
import { Toasts } from './Toasts';

interface Props extends PropsWithChildren {
  title: string;
  /** The first screen has no way back. */
  isRoot?: boolean;
  /** A screen that is not about the open project shows the pill only while output is on. */
  outsideProject?: boolean;
  /** At the right of the header. */
  actions?: ReactNode;
  /** The main buttons: above the pill on a phone, and beside it on a tablet. */
  footer?: ReactNode;
  /** The screen draws its own pill, at its foot. */
  ownsPill?: boolean;
  /** Where the actions leave it no room. A screen reader still finds it. */
  hideTitle?: boolean;
  /** Classes that place a toast, where the screen's foot will not do. */
  toastPlace?: string;
}

const FILL = { flex: 1 };

export function Screen({
  title,
  isRoot,
  outsideProject,
  actions,
  footer,
  ownsPill,
  hideTitle,
  toastPlace = 'bottom-2',
  children,
}: Props) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isTablet = useIsTablet();
  const hasPill = (useOutputOn() || !outsideProject) && !ownsPill;
  return (
    <SafeAreaView style={FILL}>
      <KeyboardAvoidingView behavior="padding" style={FILL}>
        <View role="main" className={clsx('w-full flex-1 self-center', !isTablet && 'max-w-column')}>
          <KeypadScope>
            <View className="min-h-pill flex-row items-center gap-1 px-2">
              {!isRoot && <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />}
              <Text
                role="heading"
                variant="title"
                numberOfLines={1}
                className={clsx('flex-1', isRoot && 'pl-2', hideTitle ? 'opacity-0' : 'opacity-100')}
              >
                {title}
              </Text>
              {actions}
            </View>
            <View className="flex-1">
              {children}
              {isFocused && <Toasts className={toastPlace} />}
            </View>
            {(hasPill || !!footer) && (
              <View className={clsx('gap-2 px-4 py-2', isTablet && 'flex-row-reverse items-center')}>
                {!!footer && <View className={clsx('flex-row gap-2', isTablet && 'w-pane')}>{footer}</View>}
                {hasPill && (
                  <View className={clsx('min-h-pill flex-row', isTablet && 'flex-1')}>{isFocused && <ShowPill />}</View>
                )}
              </View>
            )}
          </KeypadScope>
        </View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
