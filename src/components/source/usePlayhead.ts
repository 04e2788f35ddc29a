import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { watchPlayheads } from '../../stores/live';
import { useIsCovered } from '../shell/cover';
import { formatTime } from './time';

/** Tells `listener` where a source stands, in seconds, while the component is in sight. */
export function usePlayhead(sourceId: string, listener: (seconds: number) => void): void {
  const isCovered = useIsCovered();
  useFocusEffect(
    useCallback(() => {
      if (isCovered) return;
      return watchPlayheads(({ [sourceId]: seconds }) => seconds !== undefined && listener(seconds));
    }, [sourceId, listener, isCovered]),
  );
}

/** A source's time, which renders again only when its figures change. */
export function useReadout(sourceId: string): number {
  const [shown, setShown] = useState(0);
  usePlayhead(
    sourceId,
    useCallback((seconds) => setShown((last) => (formatTime(last) === formatTime(seconds) ? last : seconds)), []),
  );
  return shown;
}
