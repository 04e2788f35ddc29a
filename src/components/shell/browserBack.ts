// Makes a browser's Back button do what Android's does: close the top sheet or dialog, or else leave the screen.
import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { Routes } from './routes';

/** Marks the one history entry that the app adds, so that Back has something to leave other than the page. */
const SPARE_ENTRY = 'spare';

/** What closes each open layer, the topmost last. */
const layers = new Set<() => void>();

export function useCloseOnBack(onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const layer = () => close();
    layers.add(layer);
    return () => void layers.delete(layer);
  }, []);
}

export function useBrowserBack(navigation: NavigationContainerRef<Routes>): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;

    function addSpareEntry() {
      if (history.state !== SPARE_ENTRY) history.pushState(SPARE_ENTRY, '');
    }

    function onHistoryMove() {
      if (history.state === SPARE_ENTRY) return;
      const goBack = [...layers].at(-1) ?? (navigation.canGoBack() && navigation.goBack);
      if (!goBack) return history.back();
      history.forward();
      goBack();
    }

    // Browsers skip an entry that no click led to. So it waits for one, and is returned to instead of added again.
    window.addEventListener('click', addSpareEntry, true);
    window.addEventListener('popstate', onHistoryMove);
    return () => {
      window.removeEventListener('click', addSpareEntry, true);
      window.removeEventListener('popstate', onHistoryMove);
    };
  }, [navigation]);
}
