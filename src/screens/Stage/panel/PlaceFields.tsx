import { View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { round } from '../../../colour/maths';
import { NumberField } from '../../../components/keypad/NumberField';
import { Segments } from '../../../components/kit/Segments';
import { findFixtures } from '../../../model/edits';
import { turnedTo } from '../../../model/edits/place';
import { measure, withMeasure } from '../../../model/edits/typedPlace';
import { RANGES } from '../../../model/limits';
import { useProject } from '../../../stores/project';
import { useShow } from '../../../stores/show';
import { placeSelection } from '../placeSelection';
import { useStage } from '../stageState';

const SIDES = [
  ['x', 'width'],
  ['y', 'height'],
  ['w', 'width'],
  ['h', 'height'],
] as const;

const UNITS = [
  { value: false, label: 'Per cent' },
  { value: true, label: 'Pixels' },
];

/** A generator has no pixels of its own, so it counts as HD. */
const GENERATOR_SIZE = { width: 1920, height: 1080 };

/** The selection's position and size, and each fixture's rotation. */
export function PlaceFields({ ids }: { ids: readonly string[] }) {
  const fixtures = useProject(useShallow((project) => findFixtures(project, ids)));
  const inPixels = useStage((stage) => stage.inPixels);
  const picture = { x: 0, y: 0, ...useShow(({ media }) => media?.size ?? GENERATOR_SIZE) };
  if (fixtures.length === 0) return null;
  const [{ rotation }] = fixtures;

  return (
    <>
      <View className="flex-row gap-1.5">
        {SIDES.map(([side, whole]) => {
          const unit = inPixels ? 1 : picture[whole] / 100;
          const { value, min, max } = measure(fixtures, picture, side);
          const shown = (pixels: number) => round(pixels / unit, 1);
          const least = side === 'w' || side === 'h' ? Math.max(0.1, shown(min)) : shown(min);
          return (
            <NumberField
              key={side}
              label={`${side.toUpperCase()} ${inPixels ? 'px' : '%'}`}
              value={shown(value)}
              range={{ min: least, max: shown(max) }}
              decimals={1}
              onChange={(typed) => {
                // Set on the rounded figure must not move a fixture that lies between two figures.
                if (typed !== shown(value)) placeSelection((now) => withMeasure(now, picture, side, typed * unit));
              }}
              className="flex-1"
            />
          );
        })}
      </View>
      <View className="flex-row items-center gap-1.5">
        <NumberField
          label="Rotation"
          value={rotation}
          display={fixtures.some((fixture) => fixture.rotation !== rotation) ? 'Mixed' : undefined}
          range={RANGES.rotation}
          unit="°"
          decimals={1}
          onChange={(typed) => placeSelection((now) => turnedTo(now, picture, typed))}
          className="flex-1"
        />
        <View className="flex-[2]">
          <Segments
            captioned
            label={`Of ${picture.width} × ${picture.height}`}
            options={UNITS}
            value={inPixels}
            onChange={(chosen) => useStage.setState({ inPixels: chosen })}
          />
        </View>
      </View>
    </>
  );
}
