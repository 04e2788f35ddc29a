import clsx from 'clsx';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { Colour } from '../../colour/colour';
import { GELS } from '../../colour/tint';
import { hapticTick } from '../kit/haptics';
import { Text } from '../kit/Text';
import { Touch } from '../kit/Touch';
import { fillOf } from './fill';

interface KeyProps {
  text: string;
  /** A smaller word under the text. */
  caption?: string;
  label?: string;
  stripe?: Colour;
  chosen?: boolean;
  disabled?: boolean;
  /** As for Touch. */
  meaning?: string;
  onPress(): void;
}

export function Key({ text, caption, label, stripe, chosen, disabled, meaning, onPress }: KeyProps) {
  return (
    <Touch
      aria-label={label}
      aria-current={chosen}
      meaning={meaning}
      disabled={disabled}
      onPress={() => {
        hapticTick();
        onPress();
      }}
      className={clsx(
        'flex-1 items-center justify-center border-l border-edge',
        chosen ? 'bg-action' : 'bg-well',
        stripe ? 'pb-1.5' : 'pb-0',
      )}
    >
      {/* A gel's fraction has digits of half the size, so it needs larger type. */}
      <Text
        variant={caption ? 'title' : 'label'}
        tone={chosen ? 'white' : 'plain'}
        className="text-center tracking-tight"
      >
        {text}
      </Text>
      {!!caption && (
        <Text variant="caption" tone={chosen ? 'white' : 'muted'} className="-mt-1 tracking-tighter">
          {caption}
        </Text>
      )}
      {stripe && <View className="absolute inset-x-0 bottom-0 h-1.5" style={fillOf(stripe)} />}
    </Touch>
  );
}

/** Keys joined in a row. The outline lies over them, so that eight full targets fit across a phone. */
export function KeyStrip({ className, children }: PropsWithChildren<{ className?: string }>) {
  return (
    <View className={clsx('flex-row overflow-hidden rounded-field', className)}>
      {children}
      <View className="pointer-events-none absolute inset-0 rounded-field border-2 border-edge" />
    </View>
  );
}

const stripeOf = (hue: number, stop: number): Colour => ({
  model: 'hsi',
  hue,
  saturation: 0.2 * (stop + 2),
  intensity: 0.95,
});

const GREENS = [
  { direction: 1, name: 'plus', hue: 125 },
  { direction: -1, name: 'minus', hue: 310 },
];

/** A row each of plus and minus green. */
export function GreenKeys({ chosen, onPress }: { chosen?: number | null; onPress(tint: number): void }) {
  return GREENS.map(({ direction, name, hue }) => (
    <KeyStrip key={name}>
      {GELS.map(({ tint, sign }, stop) => (
        <Key
          key={sign}
          text={sign}
          caption={name}
          label={`${sign} ${name} green`}
          stripe={stripeOf(hue, stop)}
          chosen={chosen === direction * tint}
          onPress={() => onPress(direction * tint)}
        />
      ))}
    </KeyStrip>
  ));
}

const KELVIN_GELS = [
  { kind: 'CTO', hue: 30 },
  { kind: 'CTB', hue: 212 },
] as const;

/** A row each of CTO and CTB. Each gel on the stack makes them new controls, so a double tap adds one. */
export function KelvinGelKeys({
  disabled,
  stacked,
  onPress,
}: {
  disabled: boolean;
  stacked: number;
  onPress(gel: { name: string; mireds: number }): void;
}) {
  return KELVIN_GELS.map(({ kind, hue }) => (
    <KeyStrip key={kind}>
      {GELS.map(({ sign, [kind]: mireds }, stop) => (
        <Key
          key={sign}
          text={sign}
          caption={kind}
          label={`${sign} ${kind}`}
          stripe={stripeOf(hue, stop)}
          disabled={disabled}
          meaning={String(stacked)}
          onPress={() => onPress({ name: `${sign} ${kind}`, mireds })}
        />
      ))}
    </KeyStrip>
  ));
}
