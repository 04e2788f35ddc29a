import { useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { nudgeByKey, nudgeProps } from '../../../components/kit/keys';
import { noteTouch, useTouchGuard, type Admit } from '../../../components/kit/touchGuard';
import { useScreenKeys } from '../../../components/kit/useScreenKeys';
import { moved } from '../../../model/edits/place';
import { selectedIds } from '../../../stores/selection';
import { placeSelection } from '../placeSelection';
import { Touches, type Surface } from './touches';
import { useMouse } from './useMouse';

/** A finger that strays less than this is still tapping or holding. */
const SLOP = 6;

function gestureFor(touches: Touches, admit: Admit) {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(SLOP)
    .onBegin((at) => {
      noteTouch(at);
      if (admit()) touches.press(at);
    })
    .onStart((to) => touches.dragTo(to))
    .onChange((to) => touches.dragTo(to))
    .onFinalize((_, finished) => (finished ? touches.release() : touches.abandon()));
  const hold = Gesture.LongPress()
    .runOnJS(true)
    .maxDistance(SLOP)
    .onStart((at) => admit() && touches.hold(at));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SLOP)
    .onStart((at) => admit() && touches.tap(at));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => touches.abandon())
    .onChange(({ scaleChange, focalX, focalY }) => touches.surface.zoomBy(scaleChange, { x: focalX, y: focalY }));
  const slide = Gesture.Pan()
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .onStart(() => touches.abandon())
    .onChange(({ changeX, changeY }) => touches.surface.panBy({ x: changeX, y: changeY }));
  return Gesture.Race(Gesture.Simultaneous(drag, pinch, slide, hold), tap);
}

/** Lies over the Stage and takes its touches, mouse and arrow keys. */
export function TouchSurface(surface: Surface) {
  const view = useRef<View>(null);
  const [touches] = useState(() => new Touches(surface));
  const admit = useTouchGuard();
  const [gesture] = useState(() => gestureFor(touches, admit));
  useLayoutEffect(() => touches.report(surface));
  useMouse(view, touches);

  function nudge(right: number, up: number, step?: object) {
    placeSelection((fixtures) => moved(fixtures, surface.picture, { x: right, y: -up }), step);
  }

  // A fixture that was selected by its row or a group's chip has left the focus there.
  useScreenKeys((event) => {
    const isTaken =
      event.altKey || event.metaKey || document.activeElement?.closest('[role=slider], [data-takes-digits]');
    return !isTaken && selectedIds().length > 0 && nudgeByKey(event, nudge);
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={view}
        collapsable={false}
        role="group"
        aria-label="Stage"
        className="absolute inset-0"
        {...nudgeProps(nudge)}
      />
    </GestureDetector>
  );
}
