import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { useScreenKeys } from '../../../components/kit/useScreenKeys';
import { togglePlay } from '../../../components/shell/PlayButton';
import type { Source } from '../../../model/types';
import { currentProject } from '../../../stores/project';
import { backToOne } from './Transport';

/** Props for a view whose numbers are set during a take. After a click on one, the next digit is still a cue. */
export const KEEPS_CUES = Platform.OS === 'web' ? { dataSet: { keepsCues: true } } : {};

/** Whether the focused control is being worked by keys. A click leaves the focus on one too, but means nothing by it. */
function useIsByKeys() {
  const isByKeys = useRef(false);
  useScreenKeys(({ key }) => {
    if (key === 'Tab' || key === 'Enter') isByKeys.current = true;
    return false;
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const forget = () => (isByKeys.current = false);
    window.addEventListener('pointerdown', forget, true);
    return () => window.removeEventListener('pointerdown', forget, true);
  }, []);
  return isByKeys;
}

const isFocusIn = (selector: string) => !!document.activeElement?.closest(selector);

/** On a computer: Space plays and pauses, Home goes back to one, and 1 to 8 make a source live. */
export function useTakeKeys(choose: (source: Source) => void): void {
  const isByKeys = useIsByKeys();

  function actionOf(key: string): (() => void) | null {
    if (key === 'Home') return backToOne;
    if (key === ' ') return isByKeys.current && isFocusIn('[role=button], [aria-checked]') ? null : togglePlay;
    const isAtNumber = isFocusIn('[data-takes-digits]') && (isByKeys.current || !isFocusIn('[data-keeps-cues]'));
    if (!/^\d$/.test(key) || isAtNumber) return null;
    // A digit with no source is taken too, or a slip would open a keypad, which then swallows the real cue.
    const source = currentProject().sources[Number(key) - 1];
    return () => source && choose(source);
  }

  useScreenKeys(({ key, repeat, ctrlKey, metaKey, altKey }) => {
    const action = !(ctrlKey || metaKey || altKey) && actionOf(key);
    if (action && !repeat) action();
    return !!action;
  });
}
