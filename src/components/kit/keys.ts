import type { KeyboardEvent } from 'react';
import { Platform, type AccessibilityActionEvent } from 'react-native';

const ARROWS: Partial<Record<string, [right: number, up: number]>> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, 1],
  ArrowDown: [0, -1],
};

const SHIFT_STEPS = 10;
const ADJUST = [{ name: 'increment' }, { name: 'decrement' }];

let keyStep = {};

type Nudge = (right: number, up: number, step?: object) => void;

/** False for any key but an arrow. */
export function nudgeByKey(
  { key, shiftKey, repeat }: Pick<KeyboardEvent, 'key' | 'shiftKey' | 'repeat'>,
  nudge: Nudge,
) {
  const arrow = ARROWS[key];
  if (!arrow) return false;
  const steps = shiftKey ? SHIFT_STEPS : 1;
  if (!repeat) keyStep = {};
  nudge(arrow[0] * steps, arrow[1] * steps, keyStep);
  return true;
}

/**
 * View props that let arrow keys, or a phone's screen reader, move a control by whole steps. `step` is the same object
 * for as long as a key is held, for `edit` to make one undo step of.
 */
export function nudgeProps(nudge: Nudge) {
  if (Platform.OS !== 'web') {
    return {
      accessible: true,
      accessibilityActions: ADJUST,
      onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
        nudge(nativeEvent.actionName === 'increment' ? 1 : -1, 0),
    };
  }
  return {
    tabIndex: 0 as const,
    onKeyDown(event: KeyboardEvent) {
      if (nudgeByKey(event, nudge)) event.preventDefault();
    },
  };
}
