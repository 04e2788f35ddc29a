import clsx from 'clsx';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';

import { round } from '../../colour/maths';
import { useIsShort } from '../../theme/useIsShort';
import { hapticTick } from '../kit/haptics';
import { Text } from '../kit/Text';
import { Touch } from '../kit/Touch';
import { useHardwareKeys } from '../kit/useHardwareKeys';
import {
  formatRange,
  isKeyUsable,
  isUnfinished,
  pressKey,
  readEntry,
  withUnit,
  type Entry,
  type NumberSpec,
} from './entry';

const ROWS = [
  ['7', '8', '9', 'Delete'],
  ['4', '5', '6', 'Clear'],
  ['1', '2', '3', 'Next'],
  ['±', '0', '.', 'Set'],
];

const HARDWARE_KEYS: Partial<Record<string, string>> = {
  '.': '.',
  ',': '.',
  '-': '±',
  Backspace: 'Delete',
  Delete: 'Clear',
  Enter: 'Set',
};

const SPOKEN: Partial<Record<string, string>> = { '±': 'Change sign', '.': 'Decimal point' };

interface Props {
  spec: NumberSpec;
  /** The keys that were typed before it appeared. */
  firstKeys?: string[];
  onKey?(key: string): void;
  /** Tells what stands on the display after each key, or undefined while that is no valid number. */
  onType?(value: number | undefined): void;
  onDone(): void;
  /** Absent on the last field. */
  onNext?(): void;
}

export function Keypad({ spec, firstKeys = [], onKey, onType, onDone, onNext }: Props) {
  const old: Entry = { text: spec.display ? '' : String(round(spec.value, spec.decimals)), fresh: true };
  const [typed, setTyped] = useState(firstKeys.length > 0 ? firstKeys.reduce(pressKey, old) : undefined);
  const entry = typed ?? old;
  const isShort = useIsShort();
  const [tabbed, setTabbed] = useState(false);
  const { value, error } = readEntry(entry, spec);
  const isWrong = !!error && !isUnfinished(entry, spec);
  const isTouched = !entry.fresh || !!entry.negated;
  const report = useEffectEvent(() => typed && onType?.(value));
  useLayoutEffect(() => void report(), [typed]);

  function press(key: string) {
    if (key !== 'Set' && key !== 'Next') {
      onKey?.(key);
      return setTyped((before) => pressKey(before ?? old, key));
    }
    if (value === undefined) return;
    // An untouched entry is the old value rounded for display, which must not replace it.
    if (isTouched) spec.onChange(value);
    setTyped(undefined);
    (key === 'Set' ? onDone : onNext)?.();
  }

  function isUsable(key: string) {
    if (key === 'Set' || key === 'Next') return value !== undefined && (key === 'Set' || !!onNext);
    return isKeyUsable(key, spec);
  }

  // A typed "." or "-" is taken even where its key is disabled: dropping it would turn 1.5 into 15.
  useHardwareKeys((event) => {
    if (event.key === 'Tab') setTabbed(true);
    const key = /^\d$/.test(event.key) ? event.key : HARDWARE_KEYS[event.key];
    if (!key || event.ctrlKey || event.metaKey || (key === 'Set' && tabbed)) return false;
    setTabbed(false);
    press(key);
    return true;
  });

  return (
    <View className="gap-2">
      <View
        className={clsx(
          'min-h-key flex-row items-center gap-2 rounded-field border-2 bg-page px-3',
          isWrong ? 'border-alarm' : 'border-edge',
        )}
      >
        <Text aria-live="polite" variant="caption" tone={isWrong ? 'alarm' : 'muted'} className="flex-1">
          {error ?? formatRange(spec)}
        </Text>
        <Text role="status" variant="keypad" tone={isTouched ? 'plain' : 'link'}>
          {withUnit(entry.text, spec.unit)}
        </Text>
      </View>
      {ROWS.map((row) => (
        <View key={row[0]} className="flex-row gap-2">
          {row.map((key) => (
            <Touch
              key={key}
              aria-label={SPOKEN[key]}
              disabled={!isUsable(key)}
              onPress={() => {
                hapticTick();
                press(key);
              }}
              className={clsx(
                'flex-1 items-center justify-center rounded-field border-2',
                isShort ? 'h-target' : 'h-key',
                key === 'Set' ? 'border-action bg-action' : 'border-edge bg-well',
              )}
            >
              <Text variant={key.length > 1 ? 'label' : 'readout'} tone={key === 'Set' ? 'white' : 'plain'}>
                {key}
              </Text>
            </Touch>
          ))}
        </View>
      ))}
    </View>
  );
}
