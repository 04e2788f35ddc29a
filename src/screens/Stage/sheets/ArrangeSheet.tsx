import { useState } from 'react';
import { View } from 'react-native';

import { NumberField } from '../../../components/keypad/NumberField';
import { Button } from '../../../components/kit/Button';
import { Segments } from '../../../components/kit/Segments';
import { Sheet } from '../../../components/kit/Sheet';
import { Text } from '../../../components/kit/Text';
import { usePictureAspect } from '../../../components/picture/usePictureAspect';
import { pictureOfAspect, type PictureBox } from '../../../model/box';
import { gridFor, inColumn, inGrid, inRow, reversed, sizedAsFirst } from '../../../model/edits/arrange';
import type { Fixture } from '../../../model/types';
import { count } from '../../../model/words';
import { placeSelection } from '../placeSelection';
import { Tile } from '../Tile';
import type { SelectionSheetProps } from './props';

const WAYS = [
  { label: 'Row', icon: 'ellipsis-horizontal', place: inRow },
  { label: 'Column', icon: 'ellipsis-vertical', place: inColumn },
  { label: 'Same size', icon: 'resize', place: sizedAsFirst },
  { label: 'Reverse', icon: 'swap-horizontal', place: reversed },
] as const;

const ORDERS = [
  { value: false, label: 'Across' },
  { value: true, label: 'Down' },
];

export function ArrangeSheet({ ids, onClose }: SelectionSheetProps) {
  const picture = pictureOfAspect(usePictureAspect());
  const [plan, setPlan] = useState({ columns: Math.round(Math.sqrt(ids.length)), downFirst: false });
  const { columns, rows } = gridFor(ids.length, plan);

  function arrange(place: (fixtures: Fixture[], picture: PictureBox) => Fixture[]) {
    onClose();
    placeSelection((fixtures) => place(fixtures, picture));
  }

  return (
    <Sheet title="Arrange" onClose={onClose}>
      <Text variant="caption" tone="muted">
        {`${count(ids.length, 'fixture')}, in the order in which you selected them.`}
      </Text>
      <View className="flex-row gap-2">
        {WAYS.map(({ place, ...way }) => (
          <Tile key={way.label} {...way} onPress={() => arrange(place)} />
        ))}
      </View>
      <View className="flex-row items-center gap-2 border-t border-outline pt-3">
        <NumberField
          label="Columns"
          value={plan.columns}
          range={{ min: 1, max: ids.length }}
          onChange={(typed) => setPlan({ ...plan, columns: typed })}
          className="flex-1"
        />
        <View className="flex-[2]">
          <Segments
            captioned
            label="Numbers run"
            options={ORDERS}
            value={plan.downFirst}
            onChange={(downFirst) => setPlan({ ...plan, downFirst })}
          />
        </View>
      </View>
      <Button
        kind="primary"
        icon="grid-outline"
        label={`Grid of ${columns} × ${rows}`}
        onPress={() => arrange((fixtures) => inGrid(fixtures, picture, plan))}
      />
    </Sheet>
  );
}
