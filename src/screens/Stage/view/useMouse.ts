import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

import { clamp } from '../../../colour/maths';
import type { Touches } from './touches';

/** The wheel's travel that doubles the picture. A trackpad's pinch comes as a far shorter one, with Ctrl. */
const DOUBLING = { wheel: 400, pinch: 70 };

/** The wheel zooms, and the right button does what a long press does. */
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
      const doublings = -event.deltaY / (event.ctrlKey ? DOUBLING.pinch : DOUBLING.wheel);
      touches.surface.zoomBy(2 ** clamp(doublings, -1, 1), take(event));
    };
    element.addEventListener('wheel', zoom, options);
    element.addEventListener('contextmenu', (event) => touches.hold(take(event)), options);
    return () => listening.abort();
  }, [view, touches]);
}
