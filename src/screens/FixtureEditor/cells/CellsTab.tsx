import { useState } from 'react';
import { View } from 'react-native';

import { clamp } from '../../../colour/maths';
import { editFixture, useFixtureField } from '../../../components/fixture/editFixture';
import { PERCENT } from '../../../components/keypad/entry';
import { useSize } from '../../../components/kit/useSize';
import { NumberField } from '../../../components/keypad/NumberField';
import { Button, IconButton } from '../../../components/kit/Button';
import { Card } from '../../../components/kit/Card';
import { Slider } from '../../../components/kit/Slider';
import { Text } from '../../../components/kit/Text';
import { Panes } from '../../../components/shell/Panes';
import { readingIndex } from '../../../model/cells';
import type { PatchedFixture } from '../../../model/patch';
import { SIZES } from '../../../theme/tokens';
import { useIsTablet } from '../../../theme/useIsTablet';
import { usePadHeight } from '../usePadHeight';
import { Overview } from './Overview';
import { PaintPad } from './PaintPad';
import { areaOf, isWhole, painted, pitchesOf, sheetOf } from './sheet';

export function CellsTab({ patched: { id } }: { patched: PatchedFixture }) {
  const grid = { pixelCols: useFixtureField(id, 'pixelCols'), pixelRows: useFixtureField(id, 'pixelRows') };
  const dimmers = useFixtureField(id, 'cellDimmers');
  const wiring = useFixtureField(id, 'wiring');
  const isTablet = useIsTablet();
  const [size, measure] = useSize();
  const [brush, setBrush] = useState(50);
  const [zoomedOut, setZoomedOut] = useState(0);
  const [centre, setCentre] = useState(0);
  const [marked, setMarked] = useState(0);

  const room = { width: size?.width ?? SIZES.pane, height: usePadHeight() };
  const pitches = pitchesOf(grid, room);
  const zoom = Math.min(zoomedOut, pitches.length - 1);
  const sheet = sheetOf(grid, room, pitches[zoom]);
  const area = areaOf(sheet, room, pitches[zoom], centre);
  const cursor = clamp(marked, 0, sheet.cells - 1);
  // Cells are numbered along the cable, as the wiring sketch and Test number them.
  const wiredGrid = { ...grid, wiring };
  const alongCable = Array.from({ length: sheet.cells }, (_, wired) => readingIndex(wiredGrid, wired));
  const cursorNumber = alongCable.indexOf(cursor) + 1;

  function paint(cells: number[], percent: number, step?: object) {
    editFixture(id, ({ cellDimmers }) => ({ cellDimmers: painted(cellDimmers, sheet, cells, percent / 100) }), step);
    setMarked(cells[cells.length - 1]);
  }

  function goTo(cell: number) {
    setMarked(cell);
    setCentre(clamp(cell, 0, sheet.cells - 1));
  }

  const controls = (
    <Card>
      <Slider {...PERCENT} label="Brush" value={brush} increment={5} onChange={setBrush} />
      <Text variant="caption" tone="muted">
        Drag over cells to dim them to the brush’s level.
      </Text>
      <View className="flex-row gap-2">
        <Button
          label="Fill all"
          className="flex-1"
          onPress={() => editFixture(id, { cellDimmers: Array<number>(sheet.cells).fill(brush / 100) })}
        />
        <Button
          label="Reset"
          className="flex-1"
          disabled={dimmers.every((level) => level === 1)}
          onPress={() => editFixture(id, { cellDimmers: [] })}
        />
      </View>
      <View className="flex-row gap-2">
        <NumberField
          label="Cell"
          value={cursorNumber}
          range={{ min: 1, max: sheet.cells }}
          onChange={(number) => goTo(alongCable[number - 1])}
          className="flex-1"
        />
        <NumberField
          {...PERCENT}
          label="Cell dimmer"
          value={100 * (dimmers[cursor] ?? 1)}
          decimals={1}
          onChange={(percent) => paint([cursor], percent)}
          className="flex-1"
        />
      </View>
    </Card>
  );

  const zoomer = pitches.length > 1 && (
    <View className="w-full max-w-pane flex-row items-center justify-between gap-2 self-center">
      <IconButton
        kind="plain"
        label="Zoom out"
        icon="remove"
        disabled={zoom === pitches.length - 1}
        onPress={() => setZoomedOut(zoom + 1)}
      />
      {isWhole(sheet, area) ? (
        <Text variant="caption" tone="muted">
          Showing every cell
        </Text>
      ) : (
        <Overview dimmers={dimmers} sheet={sheet} area={area} onCentre={setCentre} />
      )}
      <IconButton
        kind="plain"
        label="Zoom in"
        icon="add"
        disabled={zoom === 0}
        onPress={() => setZoomedOut(zoom - 1)}
      />
    </View>
  );

  return (
    <Panes
      side={
        <>
          {isTablet && zoomer}
          {controls}
        </>
      }
    >
      <View onLayout={measure} className="m-0.5 items-center">
        {size && (
          <PaintPad
            {...{ dimmers, sheet, area, room, cursor, cursorNumber }}
            onPaint={(cells, step) => paint(cells, brush, step)}
            onMoveCursor={goTo}
          />
        )}
      </View>
      {!isTablet && zoomer}
    </Panes>
  );
}
