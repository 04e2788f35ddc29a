import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Grade } from '../../colour/colour';
import type { PixelFrame } from '../../sampling/frame';
import { useIsCovered } from '../shell/cover';
import { watchGrade } from './watchGrade';
import { watchPicture, watchSourcePicture } from './watchPicture';

/** Hands a renderer a source's frames, by default the live one's, and the grade in force, while it is in sight. */
export function useLivePicture(
  renderer: { show(frame: PixelFrame): void; grade(grade: Grade): void } | undefined,
  sourceId?: string,
): void {
  const isCovered = useIsCovered();
  useFocusEffect(
    useCallback(() => {
      if (!renderer || isCovered) return;
      const stops = [
        watchGrade(renderer.grade),
        sourceId ? watchSourcePicture(sourceId, renderer.show) : watchPicture(renderer.show),
      ];
      return () => stops.forEach((stop) => stop());
    }, [renderer, sourceId, isCovered]),
  );
}
