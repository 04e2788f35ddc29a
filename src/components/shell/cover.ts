import { createContext, useContext, useEffect } from 'react';
import { create } from 'zustand';

const useCovers = create(() => 0);

export const InLayer = createContext(false);

/** For a sheet that hides the whole screen under it. */
export function useCoverScreen(covers: boolean): void {
  useEffect(() => {
    if (!covers) return;
    useCovers.setState((count) => count + 1);
    return () => useCovers.setState((count) => count - 1);
  }, [covers]);
}

/** Whether a sheet hides this component, so that live drawing would be wasted. */
export function useIsCovered(): boolean {
  const isInLayer = useContext(InLayer);
  return useCovers((count) => count > 0 && !isInLayer);
}
