import { checkGeneratorParams } from '../engine/generators';
import { findProfile } from '../fixtures/library';
import { parseProject } from '../model/projectFile';
import type { Profile, Project } from '../model/types';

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
