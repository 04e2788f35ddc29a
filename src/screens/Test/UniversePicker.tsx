import { View } from 'react-native';

import { NumberField } from '../../components/keypad/NumberField';
import { IconButton } from '../../components/kit/Button';
import { RANGES } from '../../model/limits';

interface Props {
  universe: number;
  /** Ascending. The arrows jump between these, and go on one by one past the ends. */
  used: number[];
  onChange(universe: number): void;
}

export function UniversePicker({ universe, used, onChange }: Props) {
  const previous = used.findLast((other) => other < universe) ?? universe - 1;
  const next = used.find((other) => other > universe) ?? universe + 1;
  return (
    <View className="flex-row items-end">
      <IconButton
        label="Previous universe"
        icon="chevron-back"
        disabled={previous < RANGES.universe.min}
        onPress={() => onChange(previous)}
      />
      <NumberField label="Universe" value={universe} range={RANGES.universe} onChange={onChange} className="flex-1" />
      <IconButton
        label="Next universe"
        icon="chevron-forward"
        disabled={next > RANGES.universe.max}
        onPress={() => onChange(next)}
      />
    </View>
  );
}
