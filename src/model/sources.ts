import { round } from '../colour/maths';
import { Fault } from './fault';
import { MAX_PINNED_SOURCES, MAX_SOURCES } from './limits';
import type { Project, Source } from './types';
import { fileNameOf, shorten } from './words';

export const findSource = ({ sources }: Pick<Project, 'sources'>, id: string | null | undefined): Source | null =>
  sources.find((source) => source.id === id) ?? null;

/** The source that the app has made live. Without one, the picture is black. */
export const liveSource = (project: Pick<Project, 'sources' | 'project'>): Source | null =>
  findSource(project, project.project.sourceId) ?? project.sources[0] ?? null;

/** The sources that fixtures are pinned to. */
export function pinnedIds({ fixtures }: Pick<Project, 'fixtures'>): string[] {
  const ids = new Set<string>();
  for (const { sourceId } of fixtures) if (sourceId) ids.add(sourceId);
  return [...ids];
}

/** A UVC input counts as a camera. */
export const isCamera = ({ kind }: Source): boolean => kind === 'camera' || kind === 'uvc';

export function sourceName({ name, kind, videoUri, generatorType }: Source): string {
  if (name) return name;
  if (kind === 'video') return fileNameOf(videoUri ?? '').replace(/(.)\.\w+$/, '$1');
  if (kind !== 'generator') return kind === 'uvc' ? 'UVC input' : 'Camera';
  const words = (generatorType ?? '').replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** What to say if a clip of this length, in seconds, has nothing to play from its In. */
export const inPastEnd = (source: Source, length: number | null): string | null =>
  length && source.in >= length
    ? `In (${source.in} s) is past the end of ${sourceName(source)}, which is ${round(length, 2)} s long. Set an earlier In.`
    : null;

export const TOO_MANY_SOURCES = `A project holds at most ${MAX_SOURCES} sources. Delete one to make room.`;

/** Replaces the source that has this id, or adds it. */
export function putSource(project: Project, source: Source): Project {
  const { sources } = project;
  const isKnown = sources.some(({ id }) => id === source.id);
  if (!isKnown && sources.length >= MAX_SOURCES) throw new Fault(TOO_MANY_SOURCES);
  return {
    ...project,
    sources: isKnown ? sources.map((each) => (each.id === source.id ? source : each)) : [...sources, source],
  };
}

export function checkSourceIds({ sources, project, fixtures }: Project): void {
  const ids = sources.map(({ id }) => id);
  const repeated = ids.find((id, at) => ids.indexOf(id) < at);
  if (repeated) throw new Fault(`Two sources have the id "${repeated}". Remove or change one of them.`);
  if (project.sourceId !== null && !ids.includes(project.sourceId)) {
    throw new Fault(`project.sourceId "${project.sourceId}" is not the id of any of the sources.`);
  }
  const pinned = pinnedIds({ fixtures });
  const unknown = pinned.find((id) => !ids.includes(id));
  if (unknown) {
    const at = fixtures.findIndex(({ sourceId }) => sourceId === unknown);
    const fixture = `Fixture ${at + 1} ("${shorten(fixtures[at].name)}")`;
    throw new Fault(`${fixture}: sourceId "${shorten(unknown)}" is not the id of any of the sources.`);
  }
  if (pinned.length > MAX_PINNED_SOURCES) {
    const names = sources.filter(({ id }) => pinned.includes(id)).map((source) => shorten(sourceName(source)));
    throw new Fault(
      `At most ${MAX_PINNED_SOURCES} sources can be pinned, not ${pinned.length} (${names.join(', ')}). Let the fixtures on one of them follow the live source.`,
    );
  }
}
