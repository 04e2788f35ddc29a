import { createContext, memo, useContext, useLayoutEffect, useState } from 'react';
import { Platform, View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { noteTouch, useTouchGuard, type Admit } from './touchGuard';

/** Where a finger or the mouse is, in points from the area's top left. It may lie outside the area. */
export interface DragPoint {
  x: number;
  y: number;
  /** The movement since the last point; both are 0 on the first. */
  dx: number;
  dy: number;
  /** Where the touch landed. A sideways drag's first point lies a little way on. */
  start: { x: number; y: number };
  width: number;
  height: number;
  first: boolean;
  /** The same object for the whole drag, for `edit` to make one undo step of. */
  step: object;
}

interface Handlers extends Pick<ViewProps, 'onLayout'> {
  onDrag(point: DragPoint): void;
  onRelease?(): void;
}

interface Props extends ViewProps, Handlers {
  /** Leaves upright swipes to the scroll view around it, so that scrolling past never changes a value. */
  sideways?: boolean;
}

const SLOP = 4;
const FINE_DISTANCE = 44;

/** By how much a sideways drag is slowed: the further the finger strays from the track, the finer it moves. */
export const finenessOf = ({ y, height }: DragPoint): number =>
  1 + 4 * Math.max(0, Math.abs(y - height / 2) / FINE_DISTANCE - 1);

function createTracker(sideways: boolean, admit: Admit) {
  // The worklets Babel plugin copies the variables that a gesture callback uses, so what changes lives in an object.
  const now: { handlers?: Handlers; last?: DragPoint; start: DragPoint['start']; width: number; height: number } = {
    start: { x: 0, y: 0 },
    width: 1,
    height: 1,
  };

  const land = (point: { x: number; y: number; absoluteX: number; absoluteY: number }) => {
    noteTouch(point);
    now.start = { x: point.x, y: point.y };
  };
  const move = ({ x, y }: { x: number; y: number }) => {
    const { last, start, width, height } = now;
    if (!last && !admit()) return;
    now.last = {
      x,
      y,
      dx: x - (last?.x ?? x),
      dy: y - (last?.y ?? y),
      start,
      width,
      height,
      first: !last,
      step: last?.step ?? {},
    };
    now.handlers?.onDrag(now.last);
  };
  const release = () => {
    if (now.last) now.handlers?.onRelease?.();
    now.last = undefined;
  };

  const pan = Gesture.Pan().runOnJS(true).maxPointers(1).onUpdate(move).onFinalize(release);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SLOP * 2)
    .onStart((point) => {
      move(point);
      release();
    });
  return {
    gesture: sideways
      ? Gesture.Race(
          pan
            .activeOffsetX([-SLOP, SLOP])
            .failOffsetY([-SLOP * 3, SLOP * 3])
            .onBegin(land)
            .onStart(move),
          tap,
        )
      : pan.minDistance(0).onBegin((point) => {
          land(point);
          move(point);
        }),
    report: (latest: Handlers) => void (now.handlers = latest),
    measure(event: LayoutChangeEvent) {
      now.width = event.nativeEvent.layout.width;
      now.height = event.nativeEvent.layout.height;
      now.handlers?.onLayout?.(event);
    },
    /** Chromium ends a quick drag with an unseen fling, which swallows the next tap, unless its moves were taken. */
    takeMoves(view: View | null) {
      if (Platform.OS !== 'web' || !(view instanceof HTMLElement)) return;
      const take = (event: TouchEvent) => now.last && event.cancelable && event.preventDefault();
      view.addEventListener('touchmove', take, { passive: false });
    },
  };
}

interface Tracked {
  tracker: ReturnType<typeof createTracker>;
}

/** The view's props go round the detector, which would set its gesture up again on every frame of a drag. */
const SurfaceProps = createContext<ViewProps>({});

function Surface({ tracker: { takeMoves, measure } }: Tracked) {
  return <View ref={takeMoves} collapsable={false} onLayout={measure} {...useContext(SurfaceProps)} />;
}

const Detector = memo(function Detector({ tracker, sideways }: Tracked & Pick<Props, 'sideways'>) {
  return (
    <GestureDetector gesture={tracker.gesture} touchAction={sideways ? 'pan-y' : 'none'}>
      <Surface tracker={tracker} />
    </GestureDetector>
  );
});

/** The surface of a slider, pad, wheel or curve. A tap is a drag of one point. */
export function DragArea({ onDrag, onRelease, sideways = false, onLayout, ...props }: Props) {
  const admit = useTouchGuard();
  const [tracker] = useState(() => createTracker(sideways, admit));
  useLayoutEffect(() => tracker.report({ onDrag, onRelease, onLayout }));
  return (
    <SurfaceProps value={props}>
      <Detector tracker={tracker} sideways={sideways} />
    </SurfaceProps>
  );
}
