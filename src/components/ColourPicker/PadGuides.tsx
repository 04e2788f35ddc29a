import { View } from 'react-native';
import Svg, { Defs, Line, Path, Pattern } from 'react-native-svg';

import { canMake, type Reach } from '../../colour/reach';
import { duvOf } from '../../colour/tint';
import { FIXED } from '../../theme/tokens';
import { FittedText } from '../kit/Text';
import { KELVIN_PRESETS, KELVIN_SCALE, TINT_SCALE } from './scales';

const LABELLED_KELVINS = [2000, 3200, 5600];
/** Under this height the Kelvins move up, clear of the word "Magenta". */
const LOW_PAD = 104;
const ROWS = 20;
/** A lamp with no tint makes only a line of the pad. This much is left clear above and below, so that it shows. */
const LINE_MARGIN = 0.06;

/** Where a row's colours enter a gamut. Every gamut holds the cool half of the pad. */
function warmEdge(y: number, reach: Reach): number {
  const duv = duvOf(TINT_SCALE.toValue(1 - y));
  let edge = 0;
  for (let stride = 0.25; stride > 0.001; stride /= 2) {
    if (!canMake({ kelvin: KELVIN_SCALE.toValue(edge + stride), duv }, reach)) edge += stride;
  }
  return edge;
}

/** The corners of what the lamp can make, 0–1 from the pad's top left. */
function outlineOf(reach: Reach): number[][] {
  if ('primaries' in reach) {
    const edge = Array.from({ length: ROWS + 1 }, (_, row) => [warmEdge(row / ROWS, reach), row / ROWS]);
    return [...edge, [1, 1], [1, 0]];
  }
  if (!reach.kelvin) return [];
  const [left, right] = [reach.kelvin.min, reach.kelvin.max].map(KELVIN_SCALE.toPlace);
  const top = reach.hasTint ? 0 : 0.5 - LINE_MARGIN;
  return [
    [left, top],
    [left, 1 - top],
    [right, 1 - top],
    [right, top],
  ];
}

interface Props {
  reach: Reach;
  width: number;
  height: number;
}

/** The pad's zero line and preset marks, and hatching over what the lamp cannot make. */
export function PadGuides({ reach, width, height }: Props) {
  const clear = outlineOf(reach).map(([x, y], at) => `${at ? 'L' : 'M'}${x * width} ${y * height}`);
  const shaded = `M0 0H${width}V${height}H0Z${clear.join('')}`;
  const marks = KELVIN_PRESETS.map((kelvin) => `M${KELVIN_SCALE.toPlace(kelvin) * width} ${height / 2 - 5}v10`);
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width={width} height={height}>
        <Defs>
          <Pattern id="hatch" width={6} height={6} patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
            <Line x1={3} x2={3} y1={0} y2={6} stroke={FIXED.ink} strokeOpacity={0.35} strokeWidth={1.5} />
          </Pattern>
        </Defs>
        <Path d={shaded} fillRule="evenodd" fill={FIXED.ink} fillOpacity={0.12} />
        <Path d={shaded} fillRule="evenodd" fill="url(#hatch)" />
        <Path d={`M0 ${height / 2}H${width}${marks.join('')}`} stroke={FIXED.ink} strokeOpacity={0.6} />
      </Svg>
      {LABELLED_KELVINS.map((kelvin) => (
        <FittedText
          key={kelvin}
          variant="caption"
          tone="ink"
          className="absolute top-1/2 -ml-8 w-16 text-center"
          style={{ left: KELVIN_SCALE.toPlace(kelvin) * width, marginTop: height < LOW_PAD ? 5 : 14 }}
        >
          {kelvin}
        </FittedText>
      ))}
      <FittedText variant="caption" tone="ink" className="absolute right-2 top-1">
        Green
      </FittedText>
      <FittedText variant="caption" tone="ink" className="absolute bottom-1 right-2">
        Magenta
      </FittedText>
    </View>
  );
}
