import { useState } from 'react';
import { View } from 'react-native';

import type { Swatch } from '../../model/types';
import { IconButton } from '../kit/Button';
import { NameDialog } from '../kit/Dialog';
import { Row } from '../kit/Row';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { usePick } from './pick';
import { deleteSwatch, placeSwatch, recolourSwatch } from './swatchLists';

interface Props {
  swatches: Swatch[];
  index: number;
  onClose(): void;
}

export function SwatchOptions({ swatches, index, onClose }: Props) {
  const { store } = usePick();
  const [renaming, setRenaming] = useState(false);
  const swatch = swatches[index];

  function rename(name: string) {
    onClose();
    placeSwatch({ ...swatch, name }, index);
  }

  const move = (by: number) => ({
    disabled: !swatches[index + by],
    onPress: () => placeSwatch(swatch, index + by),
  });

  return (
    <Sheet title={swatch.name} onClose={onClose}>
      <View className="flex-row items-center justify-between">
        <IconButton kind="plain" label="Move earlier" icon="arrow-back" {...move(-1)} />
        <Text role="status" variant="label">
          Place {index + 1} of {swatches.length}
        </Text>
        <IconButton kind="plain" label="Move later" icon="arrow-forward" {...move(1)} />
      </View>
      <View className="gap-1">
        <Row icon="pencil-outline" label="Rename" onPress={() => setRenaming(true)} />
        <Row
          icon="color-fill-outline"
          label="Replace with the picker’s colour"
          onPress={() => {
            onClose();
            recolourSwatch(swatch, store.getState().colour);
          }}
        />
        <Row
          icon="trash-outline"
          label="Delete"
          tone="alarm"
          onPress={() => {
            onClose();
            deleteSwatch(swatch);
          }}
        />
      </View>
      {renaming && (
        <NameDialog title="Rename swatch" name={swatch.name} onSave={rename} onClose={() => setRenaming(false)} />
      )}
    </Sheet>
  );
}
