// The files that commands work on. Paths are as a person typed them.
import type { Profile, Project } from '../src/model/types';
import { customProfilesIn } from '../src/show/preferences';
import { outsideText, readOutsideProject, readSheet } from '../src/show/projectText';
import { pickPath, places } from './disk/places';
import { createStorage, dataFolder } from './disk/storage';
import { say } from './terminal';

export const readSheetFile = (path: string): Promise<string> => readSheet(places, pickPath(path));

export async function readProjectFile(path: string): Promise<Project> {
  return (await readOutsideProject(places, pickPath(path))).project;
}

export function writeProjectFile(path: string, project: Project): Promise<void> {
  const file = pickPath(path);
  return places.write(file, outsideText(places, file, project));
}

export async function readCustomProfiles(): Promise<Profile[]> {
  const { value, damage } = await customProfilesIn(createStorage(dataFolder())).read();
  if (damage) say(damage);
  return value?.profiles ?? [];
}
