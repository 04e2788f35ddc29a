import type { PropsWithChildren, Ref } from 'react';

export interface MarkerHandle {
  /** `place` runs from 0 to 1 across the parent. */
  moveTo(place: number): void;
}

/** Slides its children across its parent without a render. It takes no touches. */
export type MarkerProps = PropsWithChildren<{ ref: Ref<MarkerHandle> }>;
