import { useRef } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';

import type { CurvePoint } from '../../../colour/colour';
import { splineThrough } from '../../../colour/curve';
import { useSize } from '../../../components/kit/useSize';
import { DragArea, type DragPoint } from '../../../components/kit/DragArea';
import { nudgeProps } from '../../../components/kit/keys';
import { SIZES } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

interface Line {
  points: readonly CurvePoint[];
  colour: string;
}

interface Props extends Line {
  label: string;
  height: number;
  /** The other colours' curves, drawn faintly. */
  others: Line[];
  selected: number;
  onSelect(index: number): void;
  onMove(index: number, to: CurvePoint, step?: object): void;
  /** Returns the new point's index, unless it was refused. */
  onAdd(point: CurvePoint, step?: object): number | undefined;
}

/** A touch holds a point, at the distance at which it took it, or may yet turn out to be a tap that adds one. */
type Hold = { index: number; offset: CurvePoint } | { tap: DragPoint };

const INSET = 16;
const REACH = SIZES.target / 2;
const TAP_SLOP = 8;
const SAMPLES = 160;
const QUARTERS = [0, 0.25, 0.5, 0.75, 1];
const NUDGE = 0.01;

export function CurvePad({ label, height, points, colour, others, selected, onSelect, onMove, onAdd }: Props) {
  const { palette } = useTheme();
  const [size, measure] = useSize();
  const hold = useRef<Hold>(null);
  /** Where the touch began, until it turns out to be a drag. */
  const tapAt = useRef<DragPoint>(null);
  const [across, down] = [(size?.width ?? 0) - 2 * INSET, height - 2 * INSET];
  const xOf = (x: number) => INSET + x * across;
  const yOf = (y: number) => INSET + (1 - y) * down;
  const valueAt = ({ x, y }: DragPoint) => ({ x: (x - INSET) / across, y: 1 - (y - INSET) / down });

  function take(touch: DragPoint): Hold | null {
    const value = valueAt(touch);
    const holding = (index: number, { x, y }: CurvePoint) => ({ index, offset: { x: x - value.x, y: y - value.y } });
    const distanceTo = ({ x, y }: CurvePoint) => Math.hypot(xOf(x) - touch.x, yOf(y) - touch.y);
    const distances = points.map(distanceTo);
    const nearest = distances.indexOf(Math.min(...distances));
    if (distances[nearest] <= REACH) {
      onSelect(nearest);
      return holding(nearest, points[nearest]);
    }
    // A swipe that starts away from the curve was meant to scroll, and must not change the lamps.
    const onCurve = { x: value.x, y: splineThrough(points)(value.x) };
    if (distanceTo(onCurve) > REACH) return { tap: touch };
    const index = onAdd(onCurve, touch.step);
    return index === undefined ? null : holding(index, onCurve);
  }

  function onDrag(touch: DragPoint) {
    const held = hold.current;
    if (touch.first) {
      tapAt.current = touch;
      hold.current = take(touch);
      return;
    }
    // A finger rolls a little as it taps, and selecting a point must not move it.
    if (tapAt.current && Math.hypot(touch.x - tapAt.current.x, touch.y - tapAt.current.y) <= TAP_SLOP) return;
    tapAt.current = null;
    if (held && 'index' in held) {
      const { x, y } = valueAt(touch);
      onMove(held.index, { x: x + held.offset.x, y: y + held.offset.y }, touch.step);
    } else hold.current = null;
  }

  function trace(curve: readonly CurvePoint[]) {
    const spline = splineThrough(curve);
    return Array.from({ length: SAMPLES + 1 }, (_, at) => `${xOf(at / SAMPLES)},${yOf(spline(at / SAMPLES))}`).join(
      ' ',
    );
  }

  const { x, y } = points[selected];
  return (
    <View className="overflow-hidden rounded-card border-2 border-edge bg-card">
      <DragArea
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * y)}
        aria-valuetext={`Point ${selected + 1} of ${points.length}: in ${Math.round(100 * x)}%, out ${Math.round(100 * y)}%`}
        {...nudgeProps((right, up, step) => onMove(selected, { x: x + right * NUDGE, y: y + up * NUDGE }, step))}
        onDrag={onDrag}
        onRelease={() => hold.current && 'tap' in hold.current && onAdd(valueAt(hold.current.tap))}
        onLayout={measure}
        style={{ height }}
      >
        {size && (
          <View aria-hidden className="pointer-events-none absolute inset-0">
            <Svg width={size.width} height={height}>
              <Path
                d={QUARTERS.map((at) => `M${xOf(at)} ${INSET}v${down}M${INSET} ${yOf(at)}h${across}`).join('')}
                stroke={palette.edge}
                strokeOpacity={0.3}
              />
              {others.map((line) => (
                <Polyline
                  key={line.colour}
                  points={trace(line.points)}
                  fill="none"
                  stroke={line.colour}
                  opacity={0.7}
                />
              ))}
              <Polyline points={trace(points)} fill="none" stroke={colour} strokeWidth={3} strokeLinejoin="round" />
              {points.map((point, index) => (
                <Circle
                  key={index}
                  cx={xOf(point.x)}
                  cy={yOf(point.y)}
                  r={index === selected ? 9 : 6}
                  fill={index === selected ? palette.accent : palette.card}
                  stroke={palette.plain}
                  strokeWidth={2}
                />
              ))}
            </Svg>
          </View>
        )}
      </DragArea>
    </View>
  );
}
