// Identify follows the selection, and ends with it: no later tap may start lamps flashing by itself.
import { selectedIds, useSelection } from './selection';
import { command, useShow, type ShowStore } from './show';

const isIdentifying = ({ status }: ShowStore) => !!status?.test.identified;

/** The engine's status lags a tap, and a selection made meanwhile must go by the tap. */
let isWanted = false;

export const useIsIdentifying = (): boolean => useShow(isIdentifying);

export function identify(on: boolean): void {
  const ids = on ? [...selectedIds()] : [];
  isWanted = ids.length > 0;
  command({ type: 'identify', ids });
}

useSelection.subscribe(({ ids }, before) => isWanted && ids !== before.ids && identify(true));
useShow.subscribe((now, before) => {
  if (isIdentifying(now) !== isIdentifying(before)) isWanted = isIdentifying(now);
});
