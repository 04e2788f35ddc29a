/** scripts/packWorklet.mjs writes the module, whose one worklet evaluates to engineThread.ts's exports. */
export function loadEngine(): typeof import('../engineThread');
