import { useState } from 'react';

import { rgbColour } from '../../colour/adjust';
import type { Grade, Triple } from '../../colour/colour';
import { toByte } from '../../colour/convert';
import { gradeColour } from '../../colour/grade';
import { clamp } from '../../colour/maths';
import { map3 } from '../../colour/primaries';
import type { PixelFrame } from '../../sampling/frame';
import { Button } from '../kit/Button';
import { DragArea, type DragPoint } from '../kit/DragArea';
import { nudgeProps } from '../kit/keys';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { codesAt } from '../picture/codesAt';
import { LiveCard } from '../picture/LiveCard';
import { gradeTablesOf } from '../picture/gradeTables';
import { useLivePicture } from '../picture/useLivePicture';
import { useDraftColour, usePick } from './pick';
import { Thumb } from './Thumb';

const KEY_STEP = 0.01;

function createSampler(graded: boolean) {
  let frame: PixelFrame | undefined;
  let grade: Grade | undefined;
  let shift = [0, 0];
  return {
    show: (latest: PixelFrame) => void (frame = latest),
    grade(latest: Grade) {
      grade = latest;
      ({ shift } = gradeTablesOf(latest));
    },
    /** The bytes at a place on the Stage, 0–1 from the top left. */
    at(x: number, y: number): Triple | undefined {
      if (!frame || !grade) return;
      const { width, height } = frame;
      const column = (Math.min(Math.floor(x * width), width - 1) + Math.round((1 + shift[0]) * width)) % width;
      const row = clamp(Math.floor((y + shift[1]) * height), 0, height - 1);
      const codes = codesAt(frame, column, row);
      return map3(graded ? gradeColour(grade, codes) : codes, toByte);
    },
  };
}

export function Eyedropper({ graded, onClose }: { graded: boolean; onClose(): void }) {
  const { adjust } = usePick();
  const colour = useDraftColour();
  const [sampler] = useState(() => createSampler(graded));
  const [place, setPlace] = useState<{ x: number; y: number }>();
  const { x, y } = place ?? { x: 0.5, y: 0.5 };
  useLivePicture(sampler);

  function take(across: number, down: number) {
    const next = { x: clamp(across, 0, 1), y: clamp(down, 0, 1) };
    const rgb = sampler.at(next.x, next.y);
    if (!rgb) return;
    setPlace(next);
    adjust(() => rgbColour(rgb));
  }

  return (
    <Sheet
      title="Eyedropper"
      onClose={onClose}
      footer={<Button kind="primary" label="Back to the picker" className="flex-1" onPress={onClose} />}
    >
      <LiveCard>
        <DragArea
          role="slider"
          aria-label="Place on the picture"
          aria-valuenow={Math.round(100 * x)}
          aria-valuetext={`${Math.round(100 * x)}% across, ${Math.round(100 * y)}% down`}
          {...nudgeProps((right, up) => take(x + right * KEY_STEP, y - up * KEY_STEP))}
          onDrag={(point: DragPoint) => take(point.x / point.width, point.y / point.height)}
          className="absolute inset-0 web:cursor-crosshair"
        >
          {place && <Thumb {...place} colour={colour} />}
        </DragArea>
      </LiveCard>
      <Text tone="muted" className="text-center">
        Touch the picture to take its colour.
      </Text>
    </Sheet>
  );
}
