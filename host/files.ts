// The files that commands work on. Paths are as a person typed them.
import { dirname } from 'node:path';

import { hasNotes } from '../src/model/reading/keys';
import type { Profile, Project } from '../src/model/types';
import { customProfilesIn } from '../src/show/customProfiles';
import { keepAsWritten } from '../src/show/document/newFiles';
import { outsideText, readGdtfFile, readOutsideProject, readSheet } from '../src/show/outsideFiles';
import { pickPath, places } from './disk/places';
import { createStorage, dataFolder } from './disk/storage';
import { say } from './terminal';

export const readSheetFile = (path: string): Promise<string> => readSheet(places, pickPath(path));

export async function readProjectFile(path: string): Promise<Project> {
  return (await readOutsideProject(places, pickPath(path), await readCustomProfiles())).project;
}

export async function changeProjectFile(path: string, recipe: (project: Project) => Project): Promise<void> {
  const file = pickPath(path);
  const { project, text } = await readOutsideProject(places, file, await readCustomProfiles());
  const changed = recipe(project);
  if (changed === project) return;
  if (hasNotes(text)) say(await keepAsWritten(places, pickPath(dirname(file.uri)), file, text));
  await places.write(file, outsideText(places, file, changed));
}

const customProfiles = () => customProfilesIn(createStorage(dataFolder()));

let own: Promise<Profile[]> | undefined;

/** A command goes on without them if they can't be read, and says so once. */
export const readCustomProfiles = (): Promise<Profile[]> => (own ??= customProfiles().read(say));

export async function addGdtfFile(path: string): Promise<Profile> {
  const profile = await readGdtfFile(places, pickPath(path));
  await customProfiles().save(profile);
  return profile;
}
