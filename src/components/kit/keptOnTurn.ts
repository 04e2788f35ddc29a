// Turning the device moves parts of a screen between panes. React makes a moved part anew, without its state.
import { useLayoutEffect, useRef } from 'react';
import { Dimensions, useWindowDimensions } from 'react-native';

/** A part that moves into a sheet appears a little later on iOS. */
const WAIT_MS = 1000;

/** Makes the hook with which a part that goes in a turn hands its state to the part of the same name that comes. */
export function keptOnTurn<State>() {
  /** In order, so that parts with one name each get their own. */
  const waiting = new Map<string, (State | undefined)[]>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  return function useKept(name: string, keep: () => State | undefined, restore: (state: State) => void): void {
    const part = { name, keep, restore, width: useWindowDimensions().width };
    const drawn = useRef(part);
    useLayoutEffect(() => void (drawn.current = part));
    useLayoutEffect(() => {
      const state = waiting.get(drawn.current.name)?.shift();
      if (state !== undefined) drawn.current.restore(state);
      return () => {
        const last = drawn.current;
        if (Dimensions.get('window').width === last.width) return;
        waiting.set(last.name, [...(waiting.get(last.name) ?? []), last.keep()]);
        clearTimeout(timer);
        timer = setTimeout(() => waiting.clear(), WAIT_MS);
      };
    }, []);
  };
}
