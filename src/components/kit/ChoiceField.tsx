import { useState } from 'react';

import { Icon } from './Icon';
import { keptOnTurn } from './keptOnTurn';
import { Labelled } from './Labelled';
import { MenuSheet } from './MenuSheet';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props<T> {
  label: string;
  hideLabel?: boolean;
  options: readonly { value: T; label: string; detail?: string }[];
  value: T;
  onChange(value: T): void;
  className?: string;
}

const useKeptOpen = keptOnTurn<boolean>();

/** One of many choices, which open in a sheet. */
export function ChoiceField<T>({ label, hideLabel, options, value, onChange, className }: Props<T>) {
  const [isOpen, setOpen] = useState(false);
  useKeptOpen(label, () => isOpen, setOpen);
  const shown = (options.find((option) => option.value === value) ?? options[0]).label;
  return (
    <Labelled label={label} hideLabel={hideLabel} className={className}>
      <Touch
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        className="flex-row items-center gap-1 rounded-field border-2 border-edge bg-well pl-3 pr-2"
      >
        <Text variant="label" numberOfLines={1} className="flex-1">
          {shown}
        </Text>
        <Icon name="chevron-down" tone="muted" />
      </Touch>
      {isOpen && (
        <MenuSheet
          title={label}
          onClose={() => setOpen(false)}
          items={options.map(({ value: each, ...item }) => ({
            ...item,
            chosen: each === value,
            onPress: () => onChange(each),
          }))}
        />
      )}
    </Labelled>
  );
}
