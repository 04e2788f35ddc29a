import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/kit/Icon';
import { Text } from '../../components/kit/Text';
import { Touch } from '../../components/kit/Touch';
import { PixelImage } from '../../components/picture/PixelImage';
import type { PixelImageHandle } from '../../components/picture/pixelImageProps';
import { createGeneratorSource, generatorOf, GENERATORS, isLocked } from '../../engine/generators';
import { sourceSchema } from '../../model/schema/project';
import { liveSource } from '../../model/sources';
import type { Source } from '../../model/types';
import { useProject } from '../../stores/project';
import { useShow } from '../../stores/show';
import { toastFailure } from '../../stores/toast';
import { chooseSource } from './chooseSource';

const TILES = Object.entries(GENERATORS).map(([generatorType, { name }]) => ({
  name,
  source: sourceSchema.parse({ generatorType }),
}));
const STILL_AT_MS = 1000;

function GeneratorTile({ name, source }: { name: string; source: Source }) {
  const navigation = useNavigation();
  const locked = useShow(({ tier }) => isLocked(source, tier));
  const chosen = useProject((project) => generatorOf(liveSource(project)) === generatorOf(source));
  const image = useRef<PixelImageHandle>(null);

  useEffect(() => {
    const generator = createGeneratorSource(source);
    generator.frameAt(0);
    const { pixels, width, height } = generator.frameAt(STILL_AT_MS);
    image.current?.draw(pixels, width, height);
  }, [source]);

  function choose() {
    if (locked) navigation.navigate('Licence');
    else chooseSource(source).catch(toastFailure);
  }

  return (
    <Touch
      aria-label={locked ? `${name}, locked: needs a Pro licence` : name}
      aria-current={chosen}
      onPress={choose}
      className={clsx(
        'grow basis-[30%] overflow-hidden rounded-card bg-card',
        chosen ? 'border-3 border-accent' : 'border-2 border-edge',
      )}
    >
      <View className="aspect-video max-h-24 w-full">
        <PixelImage ref={image} smooth />
      </View>
      <View className="grow justify-center border-t border-edge p-1.5">
        <Text variant="tag" className="text-center">
          {name}
        </Text>
      </View>
      {(locked || chosen) && (
        <View className="absolute right-1 top-1 flex-row items-center gap-1 rounded-full border border-ink bg-white p-1">
          <Icon name={locked ? 'lock-closed' : 'checkmark'} tone="ink" size={14} />
          {locked && (
            <Text variant="tag" tone="ink" className="pr-1">
              Pro
            </Text>
          )}
        </View>
      )}
    </Touch>
  );
}

export function GeneratorTiles() {
  return (
    <View className="flex-row flex-wrap gap-2">
      {TILES.map((tile) => (
        <GeneratorTile key={tile.name} {...tile} />
      ))}
    </View>
  );
}
