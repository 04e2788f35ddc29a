import { placeFixtures, findFixtures } from '../../model/edits';
import type { Fixture } from '../../model/types';
import { edit } from '../../stores/project';
import { selectedIds } from '../../stores/selection';

/** Gives the selected fixtures the places that `place` works out for them, as one edit. */
export function placeSelection(place: (fixtures: Fixture[]) => Fixture[], step?: object): void {
  const ids = selectedIds();
  if (ids.length > 0) edit((project) => placeFixtures(project, place(findFixtures(project, ids))), step);
}
