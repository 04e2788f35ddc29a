import { useEffect } from 'react';
import { Platform } from 'react-native';

import { dismissToast, toast, useToast } from '../../stores/toast';
import { useHardwareKeys } from '../kit/useHardwareKeys';
import { copyColour, takeText } from './clipboard';
import type { ColourPick } from './pick';

const isInField = ({ target }: Event) => target instanceof HTMLInputElement;

/** A computer's copy and paste keys act on the colour, unless a text field has them. */
export function useClipboardKeys(pick: ColourPick): void {
  useHardwareKeys((event) => {
    const isCopy = event.key === 'c' && (event.ctrlKey || event.metaKey) && !isInField(event);
    if (isCopy) void copyColour(pick);
    return isCopy;
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    let problem: string | null = null;
    // The event carries the text, so the browser need not ask for leave to read the clipboard.
    function paste(event: ClipboardEvent) {
      if (isInField(event) || pick.store.getState().metering) return;
      if (problem === useToast.getState().toast?.message) dismissToast();
      problem = takeText(pick, event.clipboardData?.getData('text') ?? '');
      if (problem) toast(problem);
    }
    window.addEventListener('paste', paste);
    return () => window.removeEventListener('paste', paste);
  }, [pick]);
}
