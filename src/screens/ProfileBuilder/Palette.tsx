import { View } from 'react-native';

import { ChannelChip } from '../../components/kit/ChannelChip';
import { Section } from '../../components/kit/Section';
import { CHANNEL_TYPES, type ChannelType } from '../../model/channel';
import { CHIPS } from '../../theme/tokens';

export function Palette({ onAdd }: { onAdd(type: ChannelType): void }) {
  return (
    <Section title="Add a channel" icon="add-circle-outline">
      <View className="-m-1 flex-row flex-wrap">
        {CHANNEL_TYPES.map((type) => (
          <View key={type} className="w-1/4 p-1">
            <ChannelChip type={type} name={`Add ${CHIPS[type].name}`} onPress={() => onAdd(type)} />
          </View>
        ))}
      </View>
    </Section>
  );
}
