import { findFixture } from '../../model/edits';
import { count } from '../../model/words';
import { useProject } from '../../stores/project';

/** Whether `ids` are just those that are selected, in any order. */
export const isSelection = (ids: readonly string[], selected: ReadonlySet<string>): boolean =>
  ids.length === selected.size && ids.every((id) => selected.has(id));

/** The fixture's name, the group's, or "4 fixtures". */
export function useSelectionName(ids: readonly string[]): string {
  const groups = useProject((project) => project.groups);
  const own = useProject((project) => (ids.length === 1 ? findFixture(project, ids[0])?.name : undefined));
  const selected = new Set(ids);
  return (
    own ?? groups.find(({ fixtureIds }) => isSelection(fixtureIds, selected))?.name ?? count(ids.length, 'fixture')
  );
}
