import { useRef } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { clamp, round } from '../../colour/maths';
import { DragArea, type DragPoint } from '../../components/kit/DragArea';
import { nudgeProps } from '../../components/kit/keys';
import { RANGES } from '../../model/limits';
import { useTheme } from '../../theme/useTheme';
import { CENTRE_LINES, GRID_LINES, pathOf, project, type Turn } from './globe';

const RADIUS = 96;
const DEGREES_ACROSS = 150;

/** Pan wraps, as the picture does, and tilt stops at the poles. */
function turned({ pan, tilt }: Turn, right: number, up: number): Turn {
  return {
    pan: ((((pan + right + 180) % 360) + 360) % 360) - 180,
    tilt: clamp(tilt + up, RANGES.tilt.min, RANGES.tilt.max),
  };
}

interface Props {
  turn: Turn;
  size: number;
  onChange(turn: Turn, step?: object): void;
}

export function Trackball({ turn, size, onChange }: Props) {
  const { palette } = useTheme();
  const dragged = useRef(turn);
  const centre = project([0, 0], turn);
  const report = ({ pan, tilt }: Turn, step?: object) => onChange({ pan: round(pan, 1), tilt: round(tilt, 1) }, step);

  function onDrag({ dx, dy, first, step }: DragPoint) {
    dragged.current = first
      ? turn
      : turned(dragged.current, (dx / size) * DEGREES_ACROSS, (-dy / size) * DEGREES_ACROSS);
    if (!first) report(dragged.current, step);
  }

  return (
    <DragArea
      role="slider"
      aria-label="Trackball"
      aria-valuemin={RANGES.pan.min}
      aria-valuemax={RANGES.pan.max}
      aria-valuenow={Math.round(turn.pan)}
      aria-valuetext={`Pan ${turn.pan}°, tilt ${turn.tilt}°`}
      {...nudgeProps((right, up, step) => report(turned(turn, right, up), step))}
      onDrag={onDrag}
      className="rounded-full"
    >
      <View pointerEvents="none">
        <Svg width={size} height={size} viewBox="-100 -100 200 200">
          <Defs>
            <RadialGradient id="globe" cx="35%" cy="30%" r="80%" fx="35%" fy="30%">
              <Stop offset={0} stopColor={palette.accent} />
              <Stop offset={1} stopColor={palette.ink} />
            </RadialGradient>
          </Defs>
          <Circle r={RADIUS} fill="url(#globe)" stroke={palette.edge} strokeWidth={2} />
          <Path d={pathOf(GRID_LINES, turn, RADIUS)} fill="none" stroke={palette.white} strokeOpacity={0.4} />
          <Path d={pathOf(CENTRE_LINES, turn, RADIUS)} fill="none" stroke={palette.white} strokeWidth={2} />
          {centre.z >= 0 && (
            <Circle
              cx={centre.x * RADIUS}
              cy={centre.y * RADIUS}
              r={3 + 6 * centre.z}
              fill={palette.warning}
              stroke={palette.ink}
              strokeWidth={2}
            />
          )}
        </Svg>
      </View>
    </DragArea>
  );
}
