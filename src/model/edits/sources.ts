import { clamp, round } from '../../colour/maths';
import { withDetails } from '../details';
import { Fault } from '../fault';
import { sourceSchema } from '../schema/project';
import { checkSourceIds, findSource, inPastEnd, liveSource, putSource, sourceName } from '../sources';
import type { Project, Source } from '../types';
import { count } from '../words';
import { checked } from './check';
import { updateFixtures } from './update';

const withLive = (project: Project, sourceId: string | null): Project =>
  sourceId === project.project.sourceId ? project : withDetails(project, { sourceId });

export const goLive = (project: Project, id: string): Project =>
  findSource(project, id) ? withLive(project, id) : project;

export function updateSource(project: Project, id: string, fields: Partial<Omit<Source, 'id'>>): Project {
  const source = findSource(project, id);
  if (!source) return project;
  checked(sourceSchema, { ...source, ...fields }, sourceName(source));
  return putSource(project, { ...source, ...fields });
}

/** An empty name goes back to the clip's or the generator's own. */
export const renameSource = (project: Project, id: string, name: string): Project =>
  updateSource(project, id, { name: name.trim() || null });

/** In seconds. `length` is the clip's, where it is known. An Out at or past it is the clip's end. */
export function trimSource(
  project: Project,
  id: string,
  trim: Partial<Pick<Source, 'in' | 'out'>>,
  length: number | null,
): Project {
  const source = findSource(project, id);
  if (!source) return project;
  const { in: from, out } = { ...source, ...trim };
  const fields = { in: round(from, 3), out: out === null || out >= (length || Infinity) ? null : round(out, 3) };
  const fault = inPastEnd({ ...source, ...fields }, length);
  if (fault) throw new Fault(fault);
  if (fields.out !== null && fields.in >= fields.out) {
    throw new Fault(`In (${fields.in} s) must come before Out (${fields.out} s).`);
  }
  return updateSource(project, id, fields);
}

/** With null, the fixtures follow the live source. */
export function pinFixtures(project: Project, ids: readonly string[], sourceId: string | null): Project {
  const pinned = updateFixtures(project, ids, { sourceId });
  checkSourceIds(pinned);
  return pinned;
}

const pinnedTo = ({ fixtures }: Project, id: string | null) =>
  fixtures.filter(({ sourceId }) => sourceId === id).map((fixture) => fixture.id);

type CanPlay = (source: Source) => boolean;

/** Its fixtures follow the live source. If it was live, the next that can play takes over, or else the nearest before. */
export function removeSource(project: Project, id: string, canPlay: CanPlay = () => true): Project {
  const at = project.sources.findIndex((source) => source.id === id);
  if (at < 0) return project;
  const sources = project.sources.filter((source) => source.id !== id);
  const live = liveSource(project);
  const heirs = [...sources.slice(at), ...sources.slice(0, at).reverse()];
  const next = live?.id === id ? (heirs.find(canPlay) ?? heirs[0]) : live;
  const unpinned = updateFixtures(project, pinnedTo(project, id), { sourceId: null });
  return withLive({ ...unpinned, sources }, next?.id ?? null);
}

/** Puts a deleted source back as it was in `earlier`, with its pins, and leaves the edits made since. */
export function restoreSource(project: Project, earlier: Project, id: string): Project {
  const source = findSource(earlier, id);
  if (!source || findSource(project, id) || project.project.id !== earlier.project.id) return project;
  const placed = reorderSource(putSource(project, source), id, earlier.sources.indexOf(source));
  const following = new Set(pinnedTo(project, null));
  const pins = pinnedTo(earlier, id).filter((fixtureId) => following.has(fixtureId));
  const pinned = pinFixtures(placed, pins, id);
  return keepLive(project, liveSource(earlier) === source ? goLive(pinned, id) : pinned);
}

/** What deleting a source will do to the lamps, or null if nothing. */
export function removalWarning(project: Project, id: string, canPlay: CanPlay = () => true): string | null {
  const next = liveSource(removeSource(project, id, canPlay));
  const pins = pinnedTo(project, id).length;
  const instead = next
    ? `${sourceName(next)} will go live${canPlay(next) ? '' : ' once it can be played'}`
    : 'the picture will go black';
  const effects = [
    ...(liveSource(project)?.id === id ? [`It is live, so ${instead}.`] : []),
    ...(pins > 0 ? [`${count(pins, 'fixture')} pinned to it will follow the live source.`] : []),
  ];
  return effects.join(' ') || null;
}

/** Moves a source to a place in the list, counted from 0. The live one stays live. */
export function reorderSource(project: Project, id: string, place: number): Project {
  const source = findSource(project, id);
  if (!source) return project;
  const sources = project.sources.filter((each) => each !== source);
  sources.splice(clamp(place, 0, sources.length), 0, source);
  if (sources.every((each, at) => each === project.sources[at])) return project;
  return withLive({ ...project, sources }, liveSource(project)?.id ?? null);
}

/**
 * Settles which source is live once Undo or Redo has put `restored` in place of `now`. The live one stays so, unless the
 * step takes it away, or brings back a deleted one that it only stood in for.
 */
export function keepLive(now: Project, restored: Project): Project {
  if (restored.sources === now.sources) return withLive(restored, now.project.sourceId);
  const [liveId, earlierId] = [now, restored].map((project) => liveSource(project)?.id ?? null);
  const stoodIn =
    earlierId !== null && !findSource(now, earlierId) && liveSource(removeSource(restored, earlierId))?.id === liveId;
  return stoodIn || !findSource(restored, liveId) || liveId === earlierId ? restored : withLive(restored, liveId);
}
