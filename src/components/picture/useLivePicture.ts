import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Grade } from '../../colour/colour';
import type { Frame } from '../../engine/frameSource';
import { useIsCovered } from '../shell/cover';
import { watchGrade } from './watchGrade';
import { watchPicture } from './watchPicture';

/** Hands a renderer the source's frames and the grade in force, while it is in sight. */
export function useLivePicture(renderer: { show(frame: Frame): void; grade(grade: Grade): void } | undefined): void {
  const isCovered = useIsCovered();
  useFocusEffect(
    useCallback(() => {
      const stops = renderer && !isCovered ? [watchGrade(renderer.grade), watchPicture(renderer.show)] : [];
      return () => stops.forEach((stop) => stop());
    }, [renderer, isCovered]),
  );
}
