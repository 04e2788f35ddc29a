// A group is known by its place in the project's list.
import { Fault } from '../fault';
import { MAX_GROUPS } from '../limits';
import type { Fixture, Group, Project } from '../types';
import { isSameName } from '../words';

/** Why a group cannot have this name. `own` is its place, if it exists already. */
export const refuseGroupName = ({ groups }: Project, name: string, own?: number): string | null =>
  groups.some((group, at) => at !== own && isSameName(group.name, name)) ? 'Another group has this name.' : null;

export function addGroup(project: Project, name: string, ids: readonly string[]): Project {
  if (project.groups.length >= MAX_GROUPS) throw new Fault(`A project holds at most ${MAX_GROUPS} groups.`);
  return { ...project, groups: [...project.groups, { name, fixtureIds: [...ids] }] };
}

export const updateGroup = (project: Project, place: number, fields: Partial<Group>): Project => ({
  ...project,
  groups: project.groups.map((group, at) => (at === place ? { ...group, ...fields } : group)),
});

export const removeGroup = (project: Project, place: number): Project => ({
  ...project,
  groups: project.groups.filter((_, at) => at !== place),
});

/** The groups with only these fixtures in them, each once. A group goes with its last fixture. */
export function groupsAmong(groups: Group[], fixtures: readonly Fixture[]): Group[] {
  const known = new Set(fixtures.map(({ id }) => id));
  const kept = groups.flatMap((group) => {
    const fixtureIds = [...new Set(group.fixtureIds)].filter((id) => known.has(id));
    if (fixtureIds.length === 0) return [];
    return fixtureIds.length === group.fixtureIds.length ? group : { ...group, fixtureIds };
  });
  return kept.length === groups.length && kept.every((group, at) => group === groups[at]) ? groups : kept;
}

/** Puts restored fixtures back into the groups that they were in `earlier`, and revives those that went with them. */
export function rejoined(groups: Group[], earlier: readonly Group[], restored: ReadonlySet<string>): Group[] {
  const result = [...groups];
  earlier.forEach(({ name, fixtureIds: before }, place) => {
    const stayed = before.filter((id) => !restored.has(id));
    if (stayed.length === before.length) return;
    const isRenamed = (group: Group) =>
      group.fixtureIds.join() === stayed.join() && earlier.every((old) => old.name !== group.name);
    const at = result.findIndex((group) => isSameName(group.name, name) || isRenamed(group));
    if (at >= 0) {
      const now = new Set(result[at].fixtureIds);
      const fixtureIds = [...new Set([...before.filter((id) => now.has(id) || restored.has(id)), ...now])];
      result[at] = { ...result[at], fixtureIds };
    } else if (stayed.length === 0 && result.length < MAX_GROUPS) result.splice(place, 0, { name, fixtureIds: before });
  });
  return result;
}
