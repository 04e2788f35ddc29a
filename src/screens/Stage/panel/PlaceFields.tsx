import { View } from 'react-native';

import { editFixture, useFixtureField } from '../../../components/fixture/editFixture';
import { NumberField } from '../../../components/keypad/NumberField';
import { findFixture } from '../../../model/edits';
import { RANGES } from '../../../model/limits';
import { useProject } from '../../../stores/project';
import { keptOnPicture, SMALLEST } from '../view/geometry';

const SIDES = [
  { side: 'x', label: 'X %', least: 0 },
  { side: 'y', label: 'Y %', least: 0 },
  { side: 'w', label: 'W %', least: SMALLEST },
  { side: 'h', label: 'H %', least: SMALLEST },
] as const;

/** Reads its own number, so that a drag renders only the fields that it changes. */
function SideField({ id, side, label, least }: { id: string } & (typeof SIDES)[number]) {
  const value = useProject((project) => findFixture(project, id)?.rect[side] ?? 0);
  return (
    <NumberField
      label={label}
      value={100 * value}
      range={{ min: 100 * (value < 0 ? RANGES.position.min : least), max: 100 }}
      decimals={1}
      onChange={(percent) => editFixture(id, ({ rect }) => ({ rect: { ...rect, [side]: percent / 100 } }))}
      className="flex-1"
    />
  );
}

/** Position and size as parts of the picture, and rotation. */
export function PlaceFields({ id }: { id: string }) {
  return (
    <View className="flex-row gap-1.5">
      {SIDES.map((side) => (
        <SideField key={side.side} id={id} {...side} />
      ))}
      <NumberField
        label="Rotation"
        value={useFixtureField(id, 'rotation')}
        range={RANGES.rotation}
        unit="°"
        decimals={1}
        onChange={(rotation) => editFixture(id, ({ rect }) => ({ rotation, rect: keptOnPicture(rect, rotation) }))}
        className="w-16"
      />
    </View>
  );
}
