import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { View } from 'react-native';

import { Meter } from '../../components/kit/Meter';
import { Section } from '../../components/kit/Section';
import { Text } from '../../components/kit/Text';
import { RANGES } from '../../model/limits';
import { watchControl } from '../../stores/live';
import { useProject } from '../../stores/project';

interface ControlChannel {
  name: string;
  standard: number;
  hint?: string;
}

const perColour = (name: string) =>
  ['red', 'green', 'blue'].map((colour) => ({ name: `${name} ${colour}`, standard: 128 }));

const sixteenBit = (name: string) => [
  { name, standard: 128 },
  { name: `${name} fine`, standard: 0 },
];

const CHANNELS: ControlChannel[] = [
  { name: 'Playback', standard: 0, hint: '0–63 App · 64–127 Cue\n128–191 Stop · 192–255 Play' },
  { name: 'Master', standard: 255 },
  ...['Lift', 'Gamma', 'Gain'].flatMap(perColour),
  { name: 'Saturation', standard: 128 },
  ...['Pan', 'Tilt'].flatMap(sixteenBit),
  { name: 'Source', standard: 0, hint: '0 App · 1–8 That source' },
  { name: 'Speed', standard: 0, hint: '0 App · 64 Half · 128 Normal · 255 Double' },
  { name: 'Fade', standard: 0, hint: '0 App · 1 Cut · 11 One second, in tenths' },
];

interface RowProps {
  channel: ControlChannel;
  address: number;
  level: number | undefined;
}

const ChannelRow = memo(function ChannelRow({ channel: { name, standard, hint }, address, level }: RowProps) {
  return (
    <View role="listitem" className="gap-1 border-t border-outline py-1.5">
      <View className="flex-row items-center gap-2">
        <Text tone="muted" className="min-w-7">
          {address}
        </Text>
        <View className="w-28">
          <Text variant="label">{name}</Text>
          <Text variant="caption" tone="muted">
            Default {standard}
          </Text>
        </View>
        <View className="flex-1">
          <Meter label={name} value={(level ?? 0) / RANGES.level.max} />
        </View>
        <Text variant="label" className="min-w-8 text-right">
          {level ?? '–'}
        </Text>
      </View>
      {!!hint && (
        <Text variant="caption" tone="muted" className="pl-9">
          {hint}
        </Text>
      )}
    </View>
  );
});

export function ChannelMap() {
  const { startAddress, channels } = useProject(({ input }) => input);
  const [levels, setLevels] = useState<number[]>([]);
  useFocusEffect(useCallback(() => watchControl((control) => setLevels([...(control.levels ?? [])])), []));
  return (
    <Section title="Channel map" icon="options-outline">
      <View role="list">
        {CHANNELS.slice(0, channels).map((channel, offset) => (
          <ChannelRow key={channel.name} channel={channel} address={startAddress + offset} level={levels.at(offset)} />
        ))}
      </View>
      <Text variant="caption" tone="muted">
        Each grade value, pan and tilt takes over once it has been above 0. To hand them back, set all ten grade
        channels, or all four for pan and tilt, to 0.
      </Text>
    </Section>
  );
}
