import { memo, useState } from 'react';
import { View } from 'react-native';

import { DAYLIGHT, whiteOf, withWhite } from '../../colour/adjust';
import type { Colour } from '../../colour/colour';
import { formatKelvin, formatTint } from '../../colour/format';
import type { Reach } from '../../colour/reach';
import { duvOf, tintOf } from '../../colour/tint';
import { DragArea, type DragPoint } from '../kit/DragArea';
import { hapticTick } from '../kit/haptics';
import { nudgeProps } from '../kit/keys';
import { PadGuides } from './PadGuides';
import { Painting } from './Painting';
import { KELVIN, TINT } from './parts';
import { useDraftColour, usePick } from './pick';
import { KELVIN_PRESETS, KELVIN_RANGE, KELVIN_SCALE, TINT_SCALE } from './scales';
import { Thumb } from './Thumb';

const DETENT_REACH = 3;

const colourAt = (x: number, y: number): Colour => ({
  ...DAYLIGHT,
  kelvin: KELVIN_SCALE.toValue(x),
  duv: duvOf(TINT_SCALE.toValue(1 - y)),
});

const Face = memo(function Face(props: { reach: Reach; width: number; height: number }) {
  return (
    <View className="pointer-events-none flex-1 overflow-hidden rounded-card">
      <Painting columns={64} rows={16} colourAt={colourAt} />
      {props.width > 0 && <PadGuides {...props} />}
      <View className="absolute inset-0 rounded-card border-2 border-edge" />
    </View>
  );
});

/** Kelvin across and tint up and down. */
export function WhitePad({ reach, height }: { reach: Reach; height: number }) {
  const { adjust, nudge } = usePick();
  const white = whiteOf(useDraftColour());
  const { kelvin, duv } = white ?? DAYLIGHT;
  const [width, setWidth] = useState(0);

  function onDrag({ x, y }: DragPoint) {
    const preset = KELVIN_PRESETS.find((at) => Math.abs(KELVIN_SCALE.toPlace(at) * width - x) < DETENT_REACH);
    const isNeutral = Math.abs(y - height / 2) < DETENT_REACH;
    if ((preset && preset !== kelvin) || (isNeutral && duv !== 0)) hapticTick();
    adjust((colour) =>
      withWhite(colour, {
        kelvin: preset ?? KELVIN_SCALE.toValue(x / width),
        duv: isNeutral ? 0 : duvOf(TINT_SCALE.toValue(1 - y / height)),
      }),
    );
  }

  return (
    <DragArea
      role="slider"
      aria-label="Kelvin and tint pad"
      aria-valuemin={KELVIN_RANGE.min}
      aria-valuemax={KELVIN_RANGE.max}
      aria-valuenow={Math.round(kelvin)}
      aria-valuetext={white ? `${formatKelvin(kelvin)}, tint ${formatTint(duv)}` : 'No Kelvin'}
      {...nudgeProps((right, up) => nudge(right ? KELVIN : TINT, right + up))}
      onDrag={onDrag}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className="rounded-card web:cursor-crosshair"
      style={{ height }}
    >
      <Face reach={reach} width={width} height={height} />
      {white && (
        <Thumb
          x={KELVIN_SCALE.toPlace(kelvin)}
          y={1 - TINT_SCALE.toPlace(tintOf(duv))}
          colour={{ ...DAYLIGHT, ...white }}
        />
      )}
    </DragArea>
  );
}
