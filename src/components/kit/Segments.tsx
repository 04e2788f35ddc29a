import clsx from 'clsx';
import { View } from 'react-native';

import { Labelled } from './Labelled';
import { Text } from './Text';
import { Touch } from './Touch';

export interface ChoiceProps<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
}

/** One of a few choices, side by side. With `captioned`, the label shows above them. */
export function Segments<T>({ label, options, value, onChange, captioned }: ChoiceProps<T> & { captioned?: boolean }) {
  return (
    <Labelled label={label} hideLabel={!captioned}>
      <View role="radiogroup" aria-label={label} className="flex-row overflow-hidden rounded-field bg-well">
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touch
              key={option.label}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              className={clsx('shrink grow items-center justify-center px-1', chosen ? 'bg-action' : 'bg-well')}
            >
              <Text variant={chosen ? 'label' : 'body'} tone={chosen ? 'white' : 'plain'} className="text-center">
                {option.label}
              </Text>
            </Touch>
          );
        })}
        {/* The outline lies over the choices, so that the row is as high as a field beside it. */}
        <View className="pointer-events-none absolute inset-0 rounded-field border-2 border-edge" />
      </View>
    </Labelled>
  );
}
