import { View } from 'react-native';

import { DragArea } from '../../../components/kit/DragArea';
import { Shades } from './Shades';
import { levelsIn, nearestCell, type Area, type Sheet } from './sheet';

interface Props {
  dimmers: number[];
  sheet: Sheet;
  area: Area;
  onCentre(cell: number): void;
}

const share = (part: number, whole: number) => `${(100 * part) / whole}%` as const;

/** Every cell in small, with a frame around those that the pad shows. Dragging moves the frame. */
export function Overview({ dimmers, sheet, area, onCentre }: Props) {
  const { cols, rows } = sheet;
  return (
    <DragArea
      role="img"
      aria-label="All cells"
      className="h-16 flex-1 overflow-hidden rounded border-2 border-edge"
      onDrag={({ x, y, width, height }) =>
        onCentre(nearestCell(sheet, { col: Math.floor((cols * x) / width), row: Math.floor((rows * y) / height) }))
      }
    >
      <Shades levels={levelsIn(dimmers, sheet, { col: 0, row: 0, cols, rows })} cols={cols} />
      <View
        className="pointer-events-none absolute z-10 border-2 border-white"
        style={{
          left: share(area.col, cols),
          top: share(area.row, rows),
          width: share(area.cols, cols),
          height: share(area.rows, rows),
        }}
      />
    </DragArea>
  );
}
