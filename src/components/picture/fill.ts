/** Lays a canvas over the whole of its parent, leaving touches to the parent. */
export const FILL = {
  position: 'absolute',
  left: 0,
  top: 0,
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
} as const;
