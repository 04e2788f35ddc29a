import { checkGeneratorParams } from '../engine/generators';
import { MAX_SHEET_BYTES } from '../fixtures/csv/limits';
import { findProfile } from '../fixtures/library';
import { Fault, messageOf } from '../model/fault';
import { MAX_PROJECT_BYTES } from '../model/limits';
import { formatProject, parseProject } from '../model/projectFile';
import type { Profile, Project } from '../model/types';
import type { Picked } from '../protocol/show';
import type { Places } from './ports';

export const withDetails = (project: Project, details: Partial<Project['project']>): Project => ({
  ...project,
  project: { ...project.project, ...details },
});

/** Reads a project and looks up the profiles that it does not carry, in the library and among the user's `own`. */
export function readProject(text: string, own: readonly Profile[] = []): Project {
  const project = parseProject(text, (id) => findProfile(id) ?? own.find((profile) => profile.id === id));
  project.sources.forEach(checkGeneratorParams);
  return project;
}

export function withClips(project: Project, rename: (uri: string) => string): Project {
  const sources = project.sources.map((source) => {
    const { videoUri, optimizedUri } = source;
    return { ...source, videoUri: videoUri && rename(videoUri), optimizedUri: optimizedUri && rename(optimizedUri) };
  });
  return { ...project, sources };
}

export const notFound = ({ name }: Picked): Fault =>
  new Fault(`${name} was not found. Check its name and that its drive is connected.`);

async function readOutside(places: Places, file: Picked, maxBytes: number): Promise<string> {
  const text = await places.read(file, maxBytes);
  if (text === null) throw notFound(file);
  return text;
}

export const readSheet = (places: Places, file: Picked): Promise<string> => readOutside(places, file, MAX_SHEET_BYTES);

/** A project from outside Dapple's storage. Its `fileUri` is dropped: a file never chooses where Dapple writes. */
export async function readOutsideProject(
  places: Places,
  file: Picked,
  own?: readonly Profile[],
): Promise<{ project: Project; text: string }> {
  const text = await readOutside(places, file, MAX_PROJECT_BYTES);
  try {
    const project = withClips(readProject(text, own), (written) => places.resolveClip(file, written));
    const isNamed = !/^\s*(Untitled)?$/.test(project.project.name);
    const name = isNamed ? project.project.name : file.name.replace(/\.\w+$/, '');
    return { project: withDetails(project, { name, fileUri: null }), text };
  } catch (error) {
    throw new Fault(`${file.name} can’t be opened. ${messageOf(error)}`);
  }
}

export function outsideText(places: Places, file: Picked, project: Project): string {
  return formatProject(withClips(withDetails(project, { fileUri: null }), (uri) => places.referToClip(file, uri)));
}
