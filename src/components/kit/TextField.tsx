import clsx from 'clsx';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../../theme/useTheme';
import { Labelled } from './Labelled';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  /** Where the placeholder already says what the field is, as in a search. */
  hideLabel?: boolean;
  error?: string | null;
}

export function TextField({ label, hideLabel, error, className, ...props }: Props) {
  const { palette, scheme } = useTheme();
  return (
    <Labelled label={label} hideLabel={hideLabel} className={className}>
      <TextInput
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
      {!!error && (
        <Text role="alert" variant="caption" tone="alarm">
          {error}
        </Text>
      )}
    </Labelled>
  );
}
