import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';

import type { Size } from '../../../components/fixture/useSize';
import { watchCells, type CellsOf } from '../../../stores/live';
import { currentProject, useProjectStore } from '../../../stores/project';
import { CellCanvas } from './CellCanvas';
import { cellRows, type CellCanvasHandle } from './cellRows';
import type { PictureBox } from './viewport';

/** Every fixture's cells in live colour. New colours and edits repaint it, once a frame, without a render. */
export function Cells({ picture, size }: { picture: PictureBox; size: Size }) {
  const canvas = useRef<CellCanvasHandle>(null);
  const cellsOf = useRef<CellsOf>(null);
  const isFocused = useIsFocused();
  const paint = useEffectEvent(() => {
    if (cellsOf.current) canvas.current?.draw(cellRows(currentProject().fixtures, picture, cellsOf.current));
  });

  useLayoutEffect(() => paint(), [picture, size]);
  useEffect(() => {
    if (!isFocused) return;
    let frame = 0;
    const repaint = () => {
      frame ||= requestAnimationFrame(() => {
        frame = 0;
        paint();
      });
    };
    const stopEdits = useProjectStore.subscribe(repaint);
    const stopCells = watchCells((latest) => {
      cellsOf.current = latest;
      repaint();
    });
    return () => {
      stopEdits();
      stopCells();
      cancelAnimationFrame(frame);
    };
  }, [isFocused]);

  return <CellCanvas ref={canvas} {...size} />;
}
