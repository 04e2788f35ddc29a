import { useImperativeHandle, useRef } from 'react';

import { FILL } from '../picture/fill';
import type { MarkerProps } from './markerProps';

export function Marker({ ref, children }: MarkerProps) {
  const slide = useRef<HTMLDivElement>(null);
  useImperativeHandle(
    ref,
    () => ({ moveTo: (place) => slide.current?.style.setProperty('transform', `translateX(${100 * place}%)`) }),
    [],
  );
  return (
    <div ref={slide} style={FILL}>
      {children}
    </div>
  );
}
