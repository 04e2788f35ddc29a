import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Grade } from '../../colour/colour';
import type { Frame } from '../../engine/frameSource';
import { watchGrade } from './watchGrade';
import { watchPicture } from './watchPicture';

/** Hands a renderer the source's frames and the grade in force, while its screen is in front. */
export function useLivePicture(renderer: { show(frame: Frame): void; grade(grade: Grade): void } | undefined): void {
  useFocusEffect(
    useCallback(() => {
      const stops = renderer ? [watchGrade(renderer.grade), watchPicture(renderer.show)] : [];
      return () => stops.forEach((stop) => stop());
    }, [renderer]),
  );
}
