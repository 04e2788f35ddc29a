import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/kit/Icon';
import { Text } from '../../components/kit/Text';
import { Touch } from '../../components/kit/Touch';
import { useSize } from '../../components/kit/useSize';
import { Thumbnail } from '../../components/source/Thumbnail';
import { GENERATORS, isLocked } from '../../engine/generators';
import { sourceSchema } from '../../model/schema/project';
import type { Source } from '../../model/types';
import { useShow } from '../../stores/show';
import { toastFailure } from '../../stores/toast';
import { addSource } from './chooseSource';

const TILES = Object.entries(GENERATORS).map(([generatorType, { name }]) => ({
  name,
  source: sourceSchema.parse({ generatorType }),
}));
const FOUR_ACROSS_FROM = 520;

function GeneratorTile({ name, source, onAdd }: { name: string; source: Source; onAdd(): void }) {
  const navigation = useNavigation();
  const locked = useShow(({ tier }) => isLocked(source, tier));
  return (
    <Touch
      aria-label={locked ? `${name}, locked: needs a Pro licence` : name}
      onPress={locked ? () => navigation.navigate('Licence') : onAdd}
      className="grow overflow-hidden rounded-card border-2 border-edge bg-card"
    >
      <View className="aspect-video max-h-20 w-full">
        <Thumbnail source={source} />
      </View>
      <View className="grow justify-center border-t border-edge p-1.5">
        <Text variant="tag" className="text-center">
          {name}
        </Text>
      </View>
      <View className="absolute right-1 top-1 flex-row items-center gap-1 rounded-full border border-ink bg-white p-0.5">
        <Icon name={locked ? 'lock-closed' : 'add'} tone="ink" size={14} />
        {locked && (
          <Text variant="tag" tone="ink" className="pr-1">
            Pro
          </Text>
        )}
      </View>
    </Touch>
  );
}

export function GeneratorTiles({ onAdded }: { onAdded(sourceId: string): void }) {
  const [size, measure] = useSize();
  const [isAdding, setAdding] = useState(false);

  async function add(source: Source) {
    if (isAdding) return;
    setAdding(true);
    await addSource(source).then(onAdded, toastFailure);
    setAdding(false);
  }

  return (
    <View onLayout={measure} className="-m-1 flex-row flex-wrap">
      {TILES.map((tile) => (
        <View key={tile.name} className={size && size.width >= FOUR_ACROSS_FROM ? 'w-1/4 p-1' : 'w-1/3 p-1'}>
          <GeneratorTile {...tile} onAdd={() => add(tile.source)} />
        </View>
      ))}
    </View>
  );
}
