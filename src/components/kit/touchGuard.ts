// One gesture does one thing: neither the second tap of a double tap, nor the finger that ends a long press, reaches a
// control that has just come under it. Every control asks here before it acts on a finger or the mouse.
import { useEffect, useLayoutEffect, useState } from 'react';
import { Platform, type GestureResponderEvent } from 'react-native';

/** A touch is a double tap's second if it lands this near the first, and this soon after the controls changed. */
const DOUBLE_TAP = { reach: 32, ms: 350 };

interface TouchDown {
  x: number;
  y: number;
  time: number;
}

/** Whether the latest touch may act on the control that owns this function. */
export type Admit = () => boolean;

let latest: TouchDown = { x: 0, y: 0, time: 0 };
/** The last touch that acted, its control for as long as that lasts, and when any control first came or went after it. */
let acted: { touch: TouchDown; control?: Admit; changedAt?: number } | undefined;

function noteChange(control: Admit): void {
  if (!acted) return;
  acted.changedAt ??= performance.now();
  if (acted.control === control) acted.control = undefined;
}

function isStray(): boolean {
  if (acted?.changedAt === undefined) return false;
  const { touch, changedAt } = acted;
  const isNear = Math.hypot(latest.x - touch.x, latest.y - touch.y) < DOUBLE_TAP.reach;
  return latest === touch || (isNear && latest.time < changedAt + DOUBLE_TAP.ms);
}

function createAdmit(): Admit {
  return function admit() {
    if (acted?.control !== admit && isStray()) return false;
    acted = { touch: latest, control: admit };
    return true;
  };
}

/** A control whose `meaning` changes counts as a new one. */
export function useTouchGuard(meaning?: string): Admit {
  const [admit] = useState(createAdmit);
  useLayoutEffect(() => {
    noteChange(admit);
    return () => noteChange(admit);
  }, [admit, meaning]);
  return admit;
}

// A browser reports every touch in one place, with the time at which it landed however busy the page was.
const IS_WEB = Platform.OS === 'web';
if (IS_WEB) {
  const note = ({ clientX: x, clientY: y, timeStamp: time }: PointerEvent) => (latest = { x, y, time });
  window.addEventListener('pointerdown', note, true);

  // A browser moves the focus at `mousedown`. For a finger that comes after it has lifted, and a sheet may have closed.
  const keepFocus = (event: MouseEvent) => {
    const isOnItsControl = latest === acted?.touch && !!acted.control;
    if (isStray() && !isOnItsControl) event.preventDefault();
  };
  window.addEventListener('mousedown', keepFocus, true);

  // Enter closes a keypad or dialog and hands the focus back, so its repeats would press what opened that.
  let keyTarget: EventTarget | null = null;
  const dropRepeat = (event: KeyboardEvent) => {
    if (!event.repeat) keyTarget = event.target;
    if (event.key !== 'Enter' || event.target === keyTarget) return;
    event.preventDefault();
    event.stopImmediatePropagation();
  };
  window.addEventListener('keydown', dropRepeat, true);
}

/** A phone's text field takes the focus without asking, so one that a touch has brought is out of reach at first. */
export function useIsInReach(): boolean {
  const [isInReach, setInReach] = useState(IS_WEB || !acted);
  useEffect(() => {
    if (isInReach) return;
    const timer = setTimeout(() => setInReach(true), DOUBLE_TAP.ms);
    return () => clearTimeout(timer);
  }, [isInReach]);
  return isInReach;
}

/** On a phone each control reports its own touches. A gesture does so as it begins. */
export function noteTouch({ absoluteX: x, absoluteY: y }: { absoluteX: number; absoluteY: number }): void {
  if (!IS_WEB) latest = { x, y, time: performance.now() };
}

/** The props with which a view reports its touches. */
export const NOTES_TOUCHES = !IS_WEB && {
  onStartShouldSetResponderCapture({ nativeEvent }: GestureResponderEvent) {
    noteTouch({ absoluteX: nativeEvent.pageX, absoluteY: nativeEvent.pageY });
    return false;
  },
};

interface Press {
  nativeEvent?: { changedTouches?: unknown; type?: string; detail?: number };
}

/** A key or a screen reader has no touches and counts no clicks. */
function isByPointer(event: Press | undefined): boolean {
  const { changedTouches, type, detail } = event?.nativeEvent ?? {};
  return !!changedTouches || type === 'pointerup' || !!detail;
}

/** The handler, deaf to touches that `admit` refuses. */
export function guarded<E extends Press>(admit: Admit, handler: ((event: E) => void) | null | undefined) {
  if (!handler) return undefined;
  return (event: E) => {
    if (!isByPointer(event) || admit()) handler(event);
  };
}
