import { useState } from 'react';
import { View } from 'react-native';

import type { CurvePoint } from '../../../colour/colour';
import { STRAIGHT } from '../../../colour/curve';
import { round } from '../../../colour/maths';
import { editFixture, useFixtureField } from '../../../components/fixture/editFixture';
import { PERCENT } from '../../../components/keypad/entry';
import { NumberField } from '../../../components/keypad/NumberField';
import { Button } from '../../../components/kit/Button';
import { Card } from '../../../components/kit/Card';
import { SwitchRow } from '../../../components/kit/Row';
import { Segments } from '../../../components/kit/Segments';
import { Panes } from '../../../components/shell/Panes';
import { RANGES } from '../../../model/limits';
import type { PatchedFixture } from '../../../model/patch';
import { CHIPS } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { usePadHeight } from '../usePadHeight';
import { CurvePad } from './CurvePad';
import { roomOf, samePoints, widestGap, withAdded, withMoved } from './points';

const COLOURS = { r: CHIPS.red, g: CHIPS.green, b: CHIPS.blue };
const OPTIONS = (['r', 'g', 'b'] as const).map((value) => ({ value, label: COLOURS[value].name }));

export function CurvesTab({ patched: { id } }: { patched: PatchedFixture }) {
  const { palette } = useTheme();
  const curves = useFixtureField(id, 'curves');
  const [colour, setColour] = useState<keyof typeof COLOURS>('r');
  const [wantsLink, setWantsLink] = useState(true);
  const [chosen, setChosen] = useState(0);

  const isLinked = wantsLink && samePoints(curves.r, curves.g) && samePoints(curves.r, curves.b);
  const points = curves[colour];
  const selected = Math.min(chosen, points.length - 1);
  const { x, y } = points[selected];
  const room = roomOf(points, selected);

  function change(reshape: (points: CurvePoint[]) => CurvePoint[], step?: object, linked = isLinked) {
    setWantsLink(linked);
    editFixture(
      id,
      (fixture) => {
        const next = reshape(fixture.curves[colour]);
        return { curves: linked ? { r: next, g: next, b: next } : { ...fixture.curves, [colour]: next } };
      },
      step,
    );
  }

  const move = (index: number, to: CurvePoint, step?: object) => change((now) => withMoved(now, index, to), step);

  function add(point: CurvePoint, step?: object) {
    let index: number | undefined;
    change((now) => {
      const added = withAdded(now, point);
      index = added.index;
      return added.points;
    }, step);
    setChosen(index ?? selected);
    return index;
  }

  const controls = (
    <Card>
      {!isLinked && <Segments label="Curve" options={OPTIONS} value={colour} onChange={setColour} />}
      <View className="flex-row gap-2">
        <NumberField
          label="Point"
          value={selected + 1}
          display={`${selected + 1} of ${points.length}`}
          range={{ min: 1, max: points.length }}
          onChange={(number) => setChosen(number - 1)}
          className="flex-1"
        />
        <NumberField
          {...PERCENT}
          label="In"
          value={100 * x}
          range={{ min: round(100 * room.min, 1), max: round(100 * room.max, 1) }}
          decimals={1}
          onChange={(percent) => move(selected, { x: percent / 100, y })}
          className="flex-1"
        />
        <NumberField
          {...PERCENT}
          label="Out"
          value={100 * y}
          decimals={1}
          onChange={(percent) => move(selected, { x, y: percent / 100 })}
          className="flex-1"
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button label="Add point" className="grow" onPress={() => add(widestGap(points))} />
        <Button
          label="Remove"
          className="grow"
          disabled={points.length <= RANGES.curvePoints.min}
          onPress={() => change((now) => now.filter((_, index) => index !== selected))}
        />
        <Button
          label="Reset"
          className="grow"
          disabled={samePoints(points, STRAIGHT)}
          onPress={() => change(() => STRAIGHT)}
        />
      </View>
      <SwitchRow
        label="Link R, G and B"
        detail={isLinked ? undefined : `Linking copies ${COLOURS[colour].name} to the other two.`}
        value={isLinked}
        onChange={(on) => (on ? change((now) => now, undefined, true) : setWantsLink(false))}
      />
    </Card>
  );

  const others = isLinked ? [] : OPTIONS.filter(({ value }) => value !== colour);
  return (
    <Panes side={controls}>
      <CurvePad
        label={`${isLinked ? 'RGB' : COLOURS[colour].name} curve`}
        height={usePadHeight()}
        points={points}
        colour={isLinked ? palette.plain : COLOURS[colour].fill}
        others={others.map(({ value }) => ({ points: curves[value], colour: COLOURS[value].fill }))}
        selected={selected}
        onSelect={setChosen}
        onMove={move}
        onAdd={add}
      />
    </Panes>
  );
}
