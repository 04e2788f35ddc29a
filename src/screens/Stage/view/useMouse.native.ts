/** A tablet's pointer arrives as ordinary gestures. */
export function useMouse(): void {}
