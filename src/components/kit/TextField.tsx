import clsx from 'clsx';
import { useEffect, useRef } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../../theme/useTheme';
import { Labelled } from './Labelled';
import { Text } from './Text';
import { useIsInReach } from './touchGuard';

interface Props extends TextInputProps {
  label: string;
  /** Where the placeholder already says what the field is, as in a search. */
  hideLabel?: boolean;
  error?: string | null;
}

const REFOCUS_MS = 20;

export function TextField({ label, hideLabel, error, className, ...props }: Props) {
  const { palette, scheme } = useTheme();
  const isInReach = useIsInReach();
  const input = useRef<TextInput>(null);
  // In a browser, a menu that closes or a sheet underneath takes the focus back as the field appears.
  useEffect(() => {
    if (!props.autoFocus) return;
    const timer = setTimeout(() => input.current?.focus(), REFOCUS_MS);
    return () => clearTimeout(timer);
  }, [props.autoFocus]);
  return (
    <Labelled label={label} hideLabel={hideLabel} className={className}>
      <View collapsable={false} pointerEvents={isInReach ? undefined : 'none'}>
        <TextInput
          ref={input}
          aria-label={label}
          autoCorrect={false}
          keyboardAppearance={scheme}
          placeholderTextColor={palette.muted}
          className={clsx(
            'min-h-target rounded-field border-2 bg-well px-3 font-regular text-heading text-plain',
            error ? 'border-alarm' : 'border-edge',
          )}
          {...props}
        />
      </View>
      {!!error && (
        <Text role="alert" variant="caption" tone="alarm">
          {error}
        </Text>
      )}
    </Labelled>
  );
}
