// Projects, patch sheets and GDTF files outside Dapple's storage.
import { MAX_SHEET_BYTES } from '../fixtures/csv/limits';
import { readGdtf } from '../fixtures/gdtf';
import { MAX_GDTF_BYTES } from '../fixtures/gdtf/limits';
import { withDetails } from '../model/details';
import { Fault, messageOf } from '../model/fault';
import { MAX_PROJECT_BYTES } from '../model/limits';
import { formatProject } from '../model/projectFile';
import type { Profile, Project } from '../model/types';
import type { Picked } from '../protocol/show';
import type { Places } from './ports';
import { readProject, withClips } from './projectText';

export const stemOf = ({ name }: Picked): string => name.replace(/\.\w+$/, '');

export const notFound = ({ name }: Picked): Fault =>
  new Fault(`${name} was not found. Check its name and that its drive is connected.`);

async function readOutside(places: Places, file: Picked, maxBytes: number): Promise<string> {
  const text = await places.read(file, maxBytes);
  if (text === null) throw notFound(file);
  return text;
}

export const readSheet = (places: Places, file: Picked): Promise<string> => readOutside(places, file, MAX_SHEET_BYTES);

export async function readGdtfFile(places: Places, file: Picked): Promise<Profile> {
  const bytes = await places.readBytes(file, MAX_GDTF_BYTES);
  if (!bytes) throw notFound(file);
  try {
    return readGdtf(bytes);
  } catch (error) {
    throw new Fault(`${file.name} can’t be imported. ${messageOf(error)}`);
  }
}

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
    const name = isNamed ? project.project.name : stemOf(file);
    return { project: withDetails(project, { name, fileUri: null }), text };
  } catch (error) {
    throw new Fault(`${file.name} can’t be opened. ${messageOf(error)}`);
  }
}

export function outsideText(places: Places, file: Picked, project: Project): string {
  return formatProject(withClips(withDetails(project, { fileUri: null }), (uri) => places.referToClip(file, uri)));
}
