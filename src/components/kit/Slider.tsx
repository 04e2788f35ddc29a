import { memo, useLayoutEffect, useRef, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';

import { clamp, round } from '../../colour/maths';
import { FIXED } from '../../theme/tokens';
import { formatNumber, type NumberSpec } from '../keypad/entry';
import { useKeypadProps } from '../keypad/KeypadScope';
import { NumberButton } from '../keypad/NumberField';
import { IconButton } from './Button';
import { DragArea, finenessOf, type DragPoint } from './DragArea';
import { hapticTick } from './haptics';
import { nudgeProps } from './keys';
import { Text } from './Text';

/** Between a value and its place along the track, 0–1. */
export interface Scale {
  toPlace(value: number): number;
  toValue(place: number): number;
}

export interface SliderProps extends Omit<NumberSpec, 'onChange'> {
  /** What −, + and an arrow key add. */
  increment: number;
  /** `step` is the same object throughout one drag, or while one key is held. */
  onChange(value: number, step?: object): void;
  /** Takes −, + and the arrow keys in place of `onChange`, for a slider that stands for several values. */
  onStep?(steps: number, step?: object): void;
  scale?: Scale;
  /** Values that a drag catches on. */
  detents?: readonly number[];
  /** Paints the track, in place of the plain fill. */
  track?: ReactNode;
  /** Saves a line by writing the label inside the value's field. */
  compact?: boolean;
  /** The plain fill's colour. */
  fill?: string;
  /** Where a title above already names it. */
  hideLabel?: boolean;
}

const THUMB = 20;
const DETENT_REACH = 3;

interface StepperProps {
  label: string;
  by: 1 | -1;
  /** A ref, so that a drag does not draw the buttons again. */
  nudge: RefObject<(steps: number) => void>;
}

const Stepper = memo(function Stepper({ label, by, nudge }: StepperProps) {
  const press = () => nudge.current(by);
  return by > 0 ? (
    <IconButton label={`Increase ${label}`} icon="add" onPress={press} />
  ) : (
    <IconButton label={`Decrease ${label}`} icon="remove" className="-ml-2" onPress={press} />
  );
});

export function Slider({
  increment,
  onChange,
  onStep,
  scale,
  detents = [],
  track,
  fill = FIXED.accent,
  compact,
  hideLabel = compact,
  ...spec
}: SliderProps) {
  const { label, value, range, decimals } = spec;
  const { toPlace, toValue }: Scale = scale ?? {
    toPlace: (at) => (at - range.min) / (range.max - range.min),
    toValue: (place) => range.min + place * (range.max - range.min),
  };
  const dragged = useRef(0);

  function set(next: number, step?: object) {
    const taken = clamp(round(next, decimals), range.min, range.max);
    if (taken !== value || spec.display) onChange(taken, step);
  }

  const nudge = onStep ?? ((steps: number, step?: object) => set(value + steps * increment, step));
  const latestNudge = useRef(nudge);
  useLayoutEffect(() => void (latestNudge.current = nudge));

  function onDrag(point: DragPoint) {
    const { x, dx, width, first, step } = point;
    const length = width - THUMB;
    const fineness = finenessOf(point);
    dragged.current = first ? (x - THUMB / 2) / length : dragged.current + dx / length / fineness;
    const place = clamp(dragged.current, 0, 1);
    const detent = detents.find((at) => Math.abs(toPlace(at) - place) * length * fineness < DETENT_REACH);
    if (detent !== undefined && detent !== value) hapticTick();
    const exact = toValue(place);
    // Only a fine drag lands between the steps of − and +.
    set(detent ?? (fineness > 1 ? exact : Math.round(exact / increment) * increment), step);
  }

  const field = { ...spec, onChange: (typed: number) => onChange(typed) };
  const { onPress, ...typing } = useKeypadProps(field);
  const place = `${clamp(toPlace(value), 0, 1) * 100}%` as const;
  return (
    <View>
      {!hideLabel && (
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      )}
      <View className="flex-row items-center" {...typing}>
        <Stepper label={label} by={-1} nudge={latestNudge} />
        <DragArea
          sideways
          role="slider"
          aria-label={label}
          aria-valuemin={Math.floor(range.min)}
          aria-valuemax={Math.ceil(range.max)}
          aria-valuenow={Math.round(value)}
          aria-valuetext={formatNumber(spec)}
          {...nudgeProps((right, up, step) => nudge(right + up, step))}
          onDrag={onDrag}
          className="h-target flex-1 overflow-hidden rounded-field border-2 border-edge bg-well"
        >
          <View className="pointer-events-none absolute inset-0">
            {track ?? <View className="h-full" style={{ width: place, backgroundColor: fill }} />}
          </View>
          <View className="pointer-events-none mx-2 flex-1">
            <View
              className="absolute inset-y-0.5 -ml-1.5 w-3 rounded-full border-2 border-ink bg-white"
              style={{ left: place }}
            />
          </View>
        </DragArea>
        <Stepper label={label} by={1} nudge={latestNudge} />
        <NumberButton spec={field} named={compact} className="w-20" onPress={onPress} />
      </View>
    </View>
  );
}
