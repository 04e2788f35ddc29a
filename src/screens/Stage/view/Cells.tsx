import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useLayoutEffect, useRef } from 'react';

import { useIsCovered } from '../../../components/shell/cover';
import { watchCells, type CellsOf } from '../../../stores/live';
import { CellCanvas } from './CellCanvas';
import { cellRows, type CellCanvasHandle } from './cellRows';
import { useGuides } from './drags';
import type { LayerProps } from './viewport';

/** The more rows there are to paint, the less often, so that a crowd of fixtures never holds up a finger. */
const REST_MS_PER_ROW = { usual: 0.08, whileCarried: 0.3 };

/** Fixtures' cells in live colour. New colours repaint them without a render. */
export const Cells = memo(function Cells({ fixtures, picture, size }: LayerProps) {
  const canvas = useRef<CellCanvasHandle>(null);
  const cellsOf = useRef<CellsOf>(null);
  const paint = useRef<() => void>(null);
  const last = useRef({ time: 0, rows: 0 });
  const isFocused = useIsFocused();
  const isCovered = useIsCovered();

  useLayoutEffect(() => {
    paint.current = () => {
      if (!cellsOf.current) return;
      const drawing = cellRows(fixtures, picture, cellsOf.current);
      if (drawing.rows.length + last.current.rows > 0) canvas.current?.draw(drawing);
      last.current = { time: performance.now(), rows: drawing.rows.length };
    };
    paint.current();
  });

  useEffect(() => {
    if (!isFocused || isCovered) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = watchCells((latest) => {
      cellsOf.current = latest;
      const perRow = REST_MS_PER_ROW[useGuides.getState().carried ? 'whileCarried' : 'usual'];
      const rest = last.current.time + perRow * last.current.rows - performance.now();
      timer ??= setTimeout(
        () => {
          timer = undefined;
          paint.current?.();
        },
        Math.max(0, rest),
      );
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [isFocused, isCovered]);

  return <CellCanvas ref={canvas} {...size} />;
});
