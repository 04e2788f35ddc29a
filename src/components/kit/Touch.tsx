import clsx from 'clsx';
import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be tapped: thumb-sized, and visibly pressed or disabled. */
export function Touch({ className, role = 'button', ...props }: PressableProps) {
  return (
    <Pressable
      role={role}
      className={clsx('min-h-target min-w-target active:opacity-60', props.disabled && 'opacity-40', className)}
      {...props}
    />
  );
}
