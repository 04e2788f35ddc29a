// The files that commands work on. Paths are as a person typed them.
import { dirname } from 'node:path';

import { messageOf } from '../src/model/fault';
import { hasNotes } from '../src/model/reading/keys';
import type { Profile, Project } from '../src/model/types';
import { keepAsWritten } from '../src/show/document/newFiles';
import { customProfilesIn, readGdtfFile, withProfile } from '../src/show/preferences';
import { outsideText, readOutsideProject, readSheet } from '../src/show/projectText';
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
export function readCustomProfiles(): Promise<Profile[]> {
  return (own ??= customProfiles()
    .read()
    .catch((error) => ({ value: null, damage: messageOf(error) }))
    .then(({ value, damage }) => {
      if (damage) say(damage);
      return value?.profiles ?? [];
    }));
}

export async function addGdtfFile(path: string): Promise<Profile> {
  const profile = await readGdtfFile(places, pickPath(path));
  await customProfiles().update((stored) => ({ profiles: withProfile(stored?.profiles ?? [], profile) }));
  return profile;
}
