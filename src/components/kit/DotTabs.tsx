import clsx from 'clsx';
import { View } from 'react-native';

import type { ChoiceProps } from './Segments';
import { Text } from './Text';
import { Touch } from './Touch';

export function DotTabs<T>({ label, options, value, onChange }: ChoiceProps<T>) {
  return (
    <View role="tablist" aria-label={label} className="flex-row flex-wrap justify-center">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touch
            key={option.label}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            className="flex-row items-center gap-1.5 px-2"
          >
            <View
              className={clsx('h-2.5 w-2.5 rounded-full border-2', chosen ? 'border-accent bg-accent' : 'border-edge')}
            />
            <Text variant={chosen ? 'label' : 'body'} tone={chosen ? 'plain' : 'muted'}>
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}
