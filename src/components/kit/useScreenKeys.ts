import { useIsFocused } from '@react-navigation/native';

import { useHardwareKeys } from './useHardwareKeys';

/** A screen's shortcuts. A text field, an open sheet or a screen in front keeps the keys to itself. */
export function useScreenKeys(onKey: (event: KeyboardEvent) => boolean): void {
  const isFocused = useIsFocused();
  useHardwareKeys((event) => isFocused && !document.querySelector('input:focus, [aria-modal]') && onKey(event));
}
