import clsx from 'clsx';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { editFixture, useFixtureField } from '../../components/fixture/editFixture';
import { GridFields } from '../../components/fixture/fields';
import { SwitchRow } from '../../components/kit/Row';
import { Section } from '../../components/kit/Section';
import { Segments } from '../../components/kit/Segments';
import { Text } from '../../components/kit/Text';
import { Touch } from '../../components/kit/Touch';
import { Lockable } from '../../components/Lockable';
import { hasFixedCells, readingIndex } from '../../model/cells';
import type { PatchedFixture } from '../../model/patch';
import type { Wiring } from '../../model/types';
import { count } from '../../model/words';
import { FIXED, SIZES } from '../../theme/tokens';

interface WiringProps {
  wiring: Wiring;
  onChange(changed: Partial<Wiring>): void;
}

const STARTS = [
  { start: 'topLeft', label: 'Top left', place: 'left-0 top-0' },
  { start: 'topRight', label: 'Top right', place: 'right-0 top-0' },
  { start: 'bottomLeft', label: 'Bottom left', place: 'bottom-0 left-0' },
  { start: 'bottomRight', label: 'Bottom right', place: 'bottom-0 right-0' },
] as const;

const DIRECTIONS = [
  { value: 'rows', label: 'Rows' },
  { value: 'columns', label: 'Columns' },
] as const;

const SKETCH = { cells: 4, pitch: 20 };
const SKETCH_SIZE = SIZES.target + (SKETCH.cells - 1) * SKETCH.pitch;

/** The cable's path through a small grid, whose corners choose where it starts. */
function CableSketch({ wiring, onChange }: WiringProps) {
  const { cells, pitch } = SKETCH;
  const points = Array.from({ length: cells * cells }, (_, wired) => {
    const cell = readingIndex({ pixelCols: cells, pixelRows: cells, wiring }, wired);
    return [cell % cells, Math.floor(cell / cells)].map((place) => SIZES.target / 2 + place * pitch).join();
  });
  return (
    <View role="radiogroup" aria-label="First cell" className="rounded-field border-2 border-edge">
      <Svg aria-hidden width={SKETCH_SIZE} height={SKETCH_SIZE}>
        <Polyline points={points.join(' ')} fill="none" stroke={FIXED.accent} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
      {STARTS.map(({ start, label, place }) => {
        const chosen = start === wiring.start;
        return (
          <Touch
            key={start}
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            onPress={() => onChange({ start })}
            className={clsx('absolute items-center justify-center', place)}
          >
            <View
              className={clsx(
                'items-center justify-center rounded-full',
                chosen ? 'h-6 w-6 bg-action' : 'h-4 w-4 border-2 border-edge bg-card',
              )}
            >
              {chosen && (
                <Text variant="tag" tone="white">
                  1
                </Text>
              )}
            </View>
          </Touch>
        );
      })}
    </View>
  );
}

function GridWiring({ wiring, onChange }: WiringProps) {
  return (
    <View className="flex-row gap-3">
      <View className="gap-1">
        <Text variant="caption" tone="muted">
          First cell
        </Text>
        <CableSketch wiring={wiring} onChange={onChange} />
      </View>
      <View className="flex-1 justify-between">
        <Segments
          captioned
          label="Wired along"
          options={DIRECTIONS}
          value={wiring.direction}
          onChange={(direction) => onChange({ direction })}
        />
        <SwitchRow label="Snake" value={wiring.snake} onChange={(snake) => onChange({ snake })} />
      </View>
    </View>
  );
}

/** A single row or column can only start at one end or the other. */
function LineWiring({ wiring, onChange, upright }: WiringProps & { upright: boolean }) {
  const [near, far] = upright ? ['Top', 'Bottom'] : ['Left', 'Right'];
  const farCorner = upright ? 'bottomLeft' : 'topRight';
  return (
    <Segments
      captioned
      label="First cell"
      options={[
        { value: false, label: near },
        { value: true, label: far },
      ]}
      value={wiring.start === farCorner || wiring.start === 'bottomRight'}
      onChange={(fromFar) => onChange({ start: fromFar ? farCorner : 'topLeft' })}
    />
  );
}

export function GridSection({ patched: { id, profile, mode } }: { patched: PatchedFixture }) {
  const columns = useFixtureField(id, 'pixelCols');
  const rows = useFixtureField(id, 'pixelRows');
  const wiring = useFixtureField(id, 'wiring');
  const onChange = (changed: Partial<Wiring>) => editFixture(id, { wiring: { ...wiring, ...changed } });
  const cells = count(columns * rows, 'cell');
  const isLine = Math.min(columns, rows) === 1;
  return (
    <Section title="Grid" icon="grid-outline">
      <Lockable className="gap-3">
        <View className="flex-row gap-2">
          <GridFields id={id} />
        </View>
        <Text variant="caption" tone="muted">
          {hasFixedCells(profile, mode) ? `This mode has ${cells}. The grid only arranges them.` : cells}
        </Text>
        {!isLine && <GridWiring wiring={wiring} onChange={onChange} />}
        {isLine && columns !== rows && <LineWiring wiring={wiring} onChange={onChange} upright={rows > 1} />}
      </Lockable>
    </Section>
  );
}
