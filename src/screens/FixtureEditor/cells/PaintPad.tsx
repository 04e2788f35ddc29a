import { memo, useRef } from 'react';
import { View } from 'react-native';

import { GridLines } from '../../../components/fixture/GridLines';
import { DragArea, type DragPoint } from '../../../components/kit/DragArea';
import { nudgeProps } from '../../../components/kit/keys';
import { Text } from '../../../components/kit/Text';
import type { Size } from '../../../show/media/sizes';
import { FIXED, SIZES, TYPE } from '../../../theme/tokens';
import { Shades } from './Shades';
import { cellsAlong, holds, levelsIn, spotOf, type Area, type Sheet, type Spot } from './sheet';

const LARGEST_CELL = 2 * SIZES.target;

const Percent = memo(function Percent({ level, col, row, side }: Spot & { level: number; side: number }) {
  return (
    <Text
      variant="tag"
      tone="white"
      maxFontSizeMultiplier={1}
      className="absolute text-center"
      style={{ left: col * side, top: (row + 0.5) * side - TYPE.caption[1] / 2, width: side }}
    >
      {Math.round(100 * level)}
    </Text>
  );
});

interface Props {
  dimmers: number[];
  sheet: Sheet;
  area: Area;
  room: Size;
  cursor: number;
  /** The marked cell's number, counted along the cable. */
  cursorNumber: number;
  onPaint(cells: number[], step: object): void;
  onMoveCursor(cell: number): void;
}

/** The cells under the finger take the brush's level. */
export function PaintPad({ dimmers, sheet, area, room, cursor, cursorNumber, onPaint, onMoveCursor }: Props) {
  const last = useRef<Spot>(null);
  const side = Math.min(LARGEST_CELL, room.width / area.cols, room.height / area.rows);
  const size = { width: side * area.cols, height: side * area.rows };
  const levels = levelsIn(dimmers, sheet, area);
  const marked = spotOf(sheet, cursor);

  function onDrag({ x, y, first, step }: DragPoint) {
    const spot = { col: area.col + Math.floor(x / side), row: area.row + Math.floor(y / side) };
    const cells = cellsAlong(sheet, area, (!first && last.current) || spot, spot);
    last.current = spot;
    if (cells.length > 0) onPaint(cells, step);
  }

  return (
    <DragArea
      role="slider"
      aria-label="Cell dimmers"
      aria-valuemin={1}
      aria-valuemax={sheet.cells}
      aria-valuenow={cursorNumber}
      aria-valuetext={`Cell ${cursorNumber}: ${Math.round(100 * (dimmers[cursor] ?? 1))}%`}
      {...nudgeProps((right, up) => onMoveCursor(cursor + right - up * sheet.cols))}
      onDrag={onDrag}
      style={size}
    >
      <View aria-hidden className="pointer-events-none absolute inset-0">
        <Shades levels={levels} cols={area.cols} />
        <GridLines columns={area.cols} rows={area.rows} colour={FIXED.ink} {...size} />
        {side >= SIZES.target &&
          levels.map(
            (level, at) =>
              level !== null && (
                <Percent key={at} level={level} col={at % area.cols} row={Math.floor(at / area.cols)} side={side} />
              ),
          )}
        <View className="absolute -inset-0.5 z-10 rounded border-2 border-edge" />
        {holds(area, marked) && (
          <View
            className="absolute border-2 border-white"
            style={{
              left: (marked.col - area.col) * side,
              top: (marked.row - area.row) * side,
              width: side,
              height: side,
            }}
          />
        )}
      </View>
    </DragArea>
  );
}
