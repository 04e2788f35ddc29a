import { View } from 'react-native';

import { Icon } from '../../../components/kit/Icon';
import { Text } from '../../../components/kit/Text';

/** Names the source that a fixture is pinned to. */
export function PinTag({ name }: { name: string }) {
  return (
    <View role="img" aria-label={`Pinned to ${name}`} className="max-w-[60%] shrink flex-row items-center pr-1">
      <Icon name="pin" tone="link" size={12} />
      <Text variant="tag" tone="link" className="shrink" numberOfLines={1} maxFontSizeMultiplier={1}>
        {name}
      </Text>
    </View>
  );
}
