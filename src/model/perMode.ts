import type { Mode } from './types';

/** Works something out once for each mode. A mode is never changed in place. */
export function perMode<T>(workOut: (mode: Mode) => T): (mode: Mode) => T {
  const known = new WeakMap<Mode, T>();
  return (mode) => {
    let result = known.get(mode);
    if (result === undefined) known.set(mode, (result = workOut(mode)));
    return result;
  };
}
