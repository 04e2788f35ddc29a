import { View } from 'react-native';

import { ChannelChip } from '../../components/kit/ChannelChip';
import { channelName, chipOf } from '../../components/kit/chipOf';
import { Text } from '../../components/kit/Text';
import { channelNumbers } from '../../fixtures/describe';
import type { Mode } from '../../model/types';

interface Props {
  mode: Mode;
  selected: number;
  onSelect(index: number): void;
}

/** The channels in order, with a bracket round those that repeat for each cell. Both halves of a 16-bit pair show its numbers. */
export function ChannelStrip({ mode, selected, onSelect }: Props) {
  const numbers = channelNumbers(mode);
  const runs: { repeats: boolean; indexes: number[] }[] = [];
  for (const at of mode.channels.keys()) {
    const repeats = mode.pixelChannels.includes(at);
    if (runs.at(-1)?.repeats === repeats) runs.at(-1)?.indexes.push(at);
    else runs.push({ repeats, indexes: [at] });
  }

  const fineHalves = new Map(mode.channels.map(({ fineOf }, at) => [fineOf, at]));

  const chip = (at: number) => {
    const { type, name, fineOf } = mode.channels[at];
    const fine = fineHalves.get(fineOf ?? at);
    return (
      <ChannelChip
        key={at}
        type={type}
        label={chipOf(mode, at).label}
        caption={numbers[at]}
        value={fine === undefined ? undefined : `${numbers[fineOf ?? at]}+${numbers[fine]}`}
        name={`Channel ${numbers[at]}, ${channelName({ name, type })}`}
        selected={at === selected}
        onPress={() => onSelect(at)}
      />
    );
  };

  return (
    <View role="group" aria-label="Channels in order" className="flex-row flex-wrap items-start gap-1">
      {runs.flatMap(({ repeats, indexes }) =>
        repeats ? (
          <View key={`group ${indexes[0]}`} role="group" aria-label="Each cell" className="max-w-full gap-0.5">
            <View className="flex-row flex-wrap gap-1">{indexes.map(chip)}</View>
            <View className="h-2 rounded-b-field border-2 border-t-0 border-accent" />
            <Text variant="tag" tone="link" className="text-center">
              {`Cell × ${mode.cellCount}`}
            </Text>
          </View>
        ) : (
          indexes.map(chip)
        ),
      )}
    </View>
  );
}
