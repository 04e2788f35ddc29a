import { Fault } from './fault';
import type { Project, Source } from './types';

/** The source that the Stage shows. Without one, the picture is black. */
export const liveSource = ({ sources, project }: Pick<Project, 'sources' | 'project'>): Source | null =>
  sources.find(({ id }) => id === project.sourceId) ?? sources[0] ?? null;

/** Replaces the source that has this id, or adds it. */
export function putSource(project: Project, source: Source): Project {
  const { sources } = project;
  const isKnown = sources.some(({ id }) => id === source.id);
  return {
    ...project,
    sources: isKnown ? sources.map((each) => (each.id === source.id ? source : each)) : [...sources, source],
  };
}

export function updateLiveSource(project: Project, fieldsOf: (source: Source) => Partial<Source>): Project {
  const source = liveSource(project);
  return source ? putSource(project, { ...source, ...fieldsOf(source) }) : project;
}

export function checkSourceIds({ sources, project }: Project): void {
  const ids = sources.map(({ id }) => id);
  const repeated = ids.find((id, at) => ids.indexOf(id) < at);
  if (repeated) throw new Fault(`Two sources have the id "${repeated}". Remove or change one of them.`);
  if (project.sourceId !== null && !ids.includes(project.sourceId)) {
    throw new Fault(`project.sourceId "${project.sourceId}" is not the id of any of the sources.`);
  }
}
