import clsx from 'clsx';
import type { KeyboardEvent } from 'react';
import { Platform, Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';

import { guarded, NOTES_TOUCHES, useTouchGuard } from './touchGuard';

/** In a browser, Pressable answers the space bar only for buttons. */
const SPACE_PRESSES = Platform.OS === 'web' && {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};

/** A right click does what a long press does. A browser also sends one for a resting finger, which has had its turn. */
const rightClickProps = (onLongPress: PressableProps['onLongPress']) =>
  Platform.OS === 'web' &&
  onLongPress && {
    onContextMenu(event: GestureResponderEvent & { nativeEvent: { pointerType?: string } }) {
      event.preventDefault();
      if (event.nativeEvent.pointerType !== 'touch') onLongPress(event);
    },
  };

interface Props extends PressableProps {
  /** For one that can turn into another in place, as Preview turns into Import. */
  meaning?: string;
}

/** Anything that can be tapped: thumb-sized, and visibly pressed or disabled. Its own `min-` classes beat any given. */
export function Touch({ className, role = 'button', meaning, ...props }: Props) {
  // A switch that has flipped counts as a new control, so a double tap flips it once.
  const admit = useTouchGuard(role === 'switch' ? String(props['aria-checked']) : meaning);
  return (
    <Pressable
      role={role}
      className={clsx('min-h-target min-w-target active:opacity-60', props.disabled && 'opacity-40', className)}
      {...(role !== 'button' && SPACE_PRESSES)}
      {...(!props.disabled && rightClickProps(props.onLongPress))}
      {...NOTES_TOUCHES}
      {...props}
      onPress={guarded(admit, props.onPress)}
      onPressIn={guarded(admit, props.onPressIn)}
      onLongPress={guarded(admit, props.onLongPress)}
      onPointerUp={guarded(admit, props.onPointerUp)}
    />
  );
}
