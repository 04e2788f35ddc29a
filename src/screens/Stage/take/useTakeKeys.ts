import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { useHardwareKeys } from '../../../components/kit/useHardwareKeys';
import { useScreenKeys } from '../../../components/kit/useScreenKeys';
import { togglePlay } from '../../../components/shell/PlayButton';
import type { Source } from '../../../model/types';
import { currentProject } from '../../../stores/project';
import { backToOne } from './Transport';

export const TAKE_LABEL = 'Take';

/** Whether the focus was last moved by Tab. A click also leaves it on a control, but not in order to work that by keys. */
function useWasTabbed() {
  const wasTabbed = useRef(false);
  useHardwareKeys(({ key }) => {
    if (key === 'Tab') wasTabbed.current = true;
    return false;
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const forget = () => (wasTabbed.current = false);
    window.addEventListener('pointerdown', forget, true);
    return () => window.removeEventListener('pointerdown', forget, true);
  }, []);
  return wasTabbed;
}

const isFocusIn = (selector: string) => !!document.activeElement?.closest(selector);

/** On a computer: Space plays and pauses, Home goes back to one, and 1 to 8 make a source live. */
export function useTakeKeys(choose: (source: Source) => void): void {
  const wasTabbed = useWasTabbed();

  function actionOf(key: string): (() => void) | null {
    if (key === 'Home') return backToOne;
    if (key === ' ') return wasTabbed.current && isFocusIn('[role=button], [aria-checked]') ? null : togglePlay;
    // Digits typed at a number open its keypad. After a click on Fade or Speed, though, the next digit is the cue.
    const isAtNumber =
      isFocusIn('[data-takes-digits]') && (wasTabbed.current || !isFocusIn(`[aria-label=${TAKE_LABEL}]`));
    const source = /^[1-9]$/.test(key) && !isAtNumber && currentProject().sources.at(Number(key) - 1);
    return source ? () => choose(source) : null;
  }

  useScreenKeys(({ key, repeat, ctrlKey, metaKey, altKey }) => {
    const action = !(ctrlKey || metaKey || altKey) && actionOf(key);
    if (action && !repeat) action();
    return !!action;
  });
}
