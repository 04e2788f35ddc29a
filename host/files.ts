// The files that commands work on. Paths are as a person typed them.
import { dirname } from 'node:path';

import { hasNotes } from '../src/model/reading/keys';
import type { Profile, Project } from '../src/model/types';
import { keepAsWritten } from '../src/show/document/newFiles';
import { customProfilesIn } from '../src/show/preferences';
import { outsideText, readOutsideProject, readSheet } from '../src/show/projectText';
import { pickPath, places } from './disk/places';
import { createStorage, dataFolder } from './disk/storage';
import { say } from './terminal';

export const readSheetFile = (path: string): Promise<string> => readSheet(places, pickPath(path));

export async function readProjectFile(path: string): Promise<Project> {
  return (await readOutsideProject(places, pickPath(path))).project;
}

export async function changeProjectFile(path: string, recipe: (project: Project) => Project): Promise<void> {
  const file = pickPath(path);
  const { project, text } = await readOutsideProject(places, file);
  const changed = recipe(project);
  if (changed === project) return;
  if (hasNotes(text)) say(await keepAsWritten(places, pickPath(dirname(file.uri)), file, text));
  await places.write(file, outsideText(places, file, changed));
}

export async function readCustomProfiles(): Promise<Profile[]> {
  const { value, damage } = await customProfilesIn(createStorage(dataFolder())).read();
  if (damage) say(damage);
  return value?.profiles ?? [];
}
