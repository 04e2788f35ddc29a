import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { DAYLIGHT, hsiOf } from '../../colour/adjust';
import type { HsiColour } from '../../colour/colour';
import { round } from '../../colour/maths';
import { FIXED } from '../../theme/tokens';
import { DragArea, type DragPoint } from '../kit/DragArea';
import { nudgeProps } from '../kit/keys';
import { Painting } from './Painting';
import { HUE, nudged, SATURATION } from './parts';
import { useDraftColour, usePick } from './pick';
import { KELVIN_PRESETS, KELVIN_SCALE } from './scales';
import { Thumb } from './Thumb';

const DEGREE = Math.PI / 180;
const LINE_SPANS = 32;

const turned = (hue: number) => (hue + 360) % 360;

/** Red is at the top, and hue runs clockwise. */
const colourAt = (x: number, y: number): HsiColour => ({
  model: 'hsi',
  hue: turned(Math.atan2(x - 0.5, 0.5 - y) / DEGREE),
  saturation: Math.min(1, 2 * Math.hypot(x - 0.5, y - 0.5)),
  intensity: 1,
});

const placeOf = ({ hue, saturation }: HsiColour) => ({
  x: (1 + saturation * Math.sin(hue * DEGREE)) / 2,
  y: (1 - saturation * Math.cos(hue * DEGREE)) / 2,
});

/** The wheel's colours, and through them the line of whites with a dot at each preset. */
const Face = memo(function Face({ size }: { size: number }) {
  function pointOf(kelvin: number) {
    const { x, y } = placeOf(hsiOf({ ...DAYLIGHT, kelvin }));
    return { cx: x * size, cy: y * size };
  }
  const line = Array.from({ length: LINE_SPANS + 1 }, (_, at) => pointOf(KELVIN_SCALE.toValue(at / LINE_SPANS)));
  return (
    <View aria-hidden className="pointer-events-none flex-1 overflow-hidden rounded-full">
      <Painting columns={64} rows={64} colourAt={colourAt} />
      <View className="absolute inset-0">
        <Svg width={size} height={size} opacity={0.7}>
          <Polyline
            points={line.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
            fill="none"
            stroke={FIXED.ink}
            strokeWidth={1.5}
          />
          {KELVIN_PRESETS.map((kelvin) => (
            <Circle key={kelvin} {...pointOf(kelvin)} r={2.5} fill={FIXED.ink} />
          ))}
        </Svg>
      </View>
      <View className="absolute inset-0 rounded-full border-2 border-edge" />
    </View>
  );
});

export function HueWheel({ size }: { size: number }) {
  const { adjust, step } = usePick();
  const hsi = hsiOf(useDraftColour());

  function onDrag({ x, y }: DragPoint) {
    const touched = colourAt(x / size, y / size);
    const saturation = round(touched.saturation, 2);
    adjust((colour) => ({ ...hsiOf(colour), saturation, ...(saturation > 0 && { hue: round(touched.hue) }) }));
  }

  function nudge(right: number, up: number) {
    step(HUE, (colour) =>
      up ? nudged(colour, SATURATION, up) : HUE.write(colour, turned(round(hsiOf(colour).hue) + right)),
    );
  }

  return (
    <DragArea
      role="slider"
      aria-label="Hue and saturation wheel"
      aria-valuemin={HUE.range.min}
      aria-valuemax={HUE.range.max}
      aria-valuenow={round(hsi.hue)}
      aria-valuetext={`Hue ${round(hsi.hue)}°, saturation ${round(100 * hsi.saturation)}%`}
      {...nudgeProps(nudge)}
      onDrag={onDrag}
      className="my-1.5 self-center rounded-full web:cursor-crosshair"
      style={{ width: size, height: size }}
    >
      <Face size={size} />
      <Thumb {...placeOf(hsi)} colour={{ ...hsi, intensity: 1 }} />
    </DragArea>
  );
}
