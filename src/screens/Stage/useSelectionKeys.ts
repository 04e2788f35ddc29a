import { useScreenKeys } from '../../components/kit/useScreenKeys';
import { currentProject } from '../../stores/project';
import { select } from '../../stores/selection';

/** Ctrl+A selects every fixture, and Escape none. */
export function useSelectionKeys(): void {
  useScreenKeys(({ key, ctrlKey, metaKey }) => {
    if (key === 'Escape') select([]);
    else if ((ctrlKey || metaKey) && key.toLowerCase() === 'a') select(currentProject().fixtures.map(({ id }) => id));
    else return false;
    return true;
  });
}
