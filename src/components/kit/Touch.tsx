import clsx from 'clsx';
import type { KeyboardEvent } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

/** In a browser, Pressable answers the space bar only for buttons. */
const SPACE_PRESSES = Platform.OS === 'web' && {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};

/** Anything that can be tapped: thumb-sized, and visibly pressed or disabled. Its own `min-` classes beat any given. */
export function Touch({ className, role = 'button', ...props }: PressableProps) {
  return (
    <Pressable
      role={role}
      className={clsx('min-h-target min-w-target active:opacity-60', props.disabled && 'opacity-40', className)}
      {...(role !== 'button' && SPACE_PRESSES)}
      {...props}
    />
  );
}
