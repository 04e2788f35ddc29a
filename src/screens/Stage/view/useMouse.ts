import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

import { clamp } from '../../../colour/maths';
import type { Touches } from './touches';

/** The wheel's travel that doubles the picture. A trackpad's pinch comes as a far shorter one, with Ctrl. */
const DOUBLING = { wheel: 400, pinch: 70 };

const MIDDLE_BUTTON = 4;

/** The wheel zooms, and slides the picture when it is pressed or has Shift. The right button is a long press. */
export function useMouse(view: RefObject<View | null>, touches: Touches): void {
  useEffect(() => {
    const element = view.current;
    if (!(element instanceof HTMLElement)) return;
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false };
    const take = (event: MouseEvent) => {
      event.preventDefault();
      return { x: event.offsetX, y: event.offsetY };
    };
    const zoom = (event: WheelEvent) => {
      if (event.shiftKey) {
        event.preventDefault();
        return touches.surface.panBy({ x: -event.deltaX, y: -event.deltaY });
      }
      const doublings = -event.deltaY / (event.ctrlKey ? DOUBLING.pinch : DOUBLING.wheel);
      touches.surface.zoomBy(2 ** clamp(doublings, -1, 1), take(event));
    };
    const follow = ({ shiftKey, ctrlKey, metaKey, altKey, buttons, movementX, movementY }: PointerEvent) => {
      touches.reportKeys({ adds: shiftKey || ctrlKey || metaKey, snaps: !altKey });
      if (buttons === MIDDLE_BUTTON) touches.surface.panBy({ x: movementX, y: movementY });
    };
    element.addEventListener('pointerdown', follow, { ...options, capture: true });
    element.addEventListener('pointermove', follow, { ...options, capture: true });
    element.addEventListener('wheel', zoom, options);
    element.addEventListener('contextmenu', (event) => touches.hold(take(event)), options);
    return () => listening.abort();
  }, [view, touches]);
}
