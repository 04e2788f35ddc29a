import { formatPatchSheet } from '../../fixtures/csv/ownSheet';
import { withDetails } from '../../model/details';
import { Fault } from '../../model/fault';
import { freeName } from '../../model/freeName';
import { formatProject, PROJECT_EXTENSION } from '../../model/projectFile';
import type { Project } from '../../model/types';
import { fileNameOf } from '../../model/words';
import type { Picked } from '../../protocol/show';
import { fileStem } from '../document/newFiles';
import { withClips } from '../projectText';
import { stopIfCancelled, type Job } from '../waiting';
import { controlGdtf } from './controlGdtf';
import type { ClipCopy, ShowFolders } from './port';

/** Not `clips`: a phone that opened the project file alone would take those paths for clips of its own. */
const MEDIA = { videoUri: 'media', optimizedUri: 'media-optimized' } as const;

/** Each file once. A source that has lost either its clip or its optimized copy goes with the other. */
async function planCopies(places: ShowFolders, project: Project) {
  const copies: (ClipCopy & { bytes: number })[] = [];
  async function plan(videoUri: string | null, folder: string): Promise<string | null> {
    if (videoUri === null || copies.some((copy) => copy.videoUri === videoUri)) return videoUri;
    const bytes = await places.sizeOfClip(videoUri);
    if (bytes === null) return null;
    const [, stem, extension] = /^([^]*?)(\.\w{1,8})?$/.exec(fileNameOf(videoUri)) ?? [];
    const taken = copies.filter((copy) => copy.folder === folder).map(({ name }) => name);
    copies.push({ videoUri, folder, bytes, name: freeName(taken, fileStem(stem), extension) });
    return videoUri;
  }

  const sources = [];
  for (const source of project.sources) {
    const clip = await plan(source.videoUri, MEDIA.videoUri);
    const optimized = await plan(source.optimizedUri, MEDIA.optimizedUri);
    if (source.kind === 'video' && !clip && !optimized) {
      throw new Fault(`${fileNameOf(source.videoUri ?? '')} is missing. Find that clip, or remove its source.`);
    }
    sources.push({ ...source, videoUri: clip ?? optimized, optimizedUri: clip && optimized });
  }
  return { copies, whole: withDetails({ ...project, sources }, { fileUri: null }) };
}

/** Writes a folder that plays anywhere. If that fails or is cancelled, nothing of it is left. */
export async function writeShowFolder(
  places: ShowFolders,
  project: Project,
  { parent, name }: { parent: Picked; name: string },
  { onProgress, signal }: Job,
): Promise<void> {
  const { copies, whole } = await planCopies(places, project);
  const total = copies.reduce((sum, { bytes }) => sum + bytes, 0);
  const folder = await places.startFolder(parent, name, total);
  const writeText = (file: string, text: string) => folder.write(file, new TextEncoder().encode(text));
  try {
    const paths = new Map<string, string>();
    let done = 0;
    for (const copy of copies) {
      stopIfCancelled(signal);
      const onShare = (share: number) => onProgress((done + share * copy.bytes) / (total + 1));
      const copyName = await folder.copyClip(copy, { onProgress: onShare, signal });
      paths.set(copy.videoUri, `${copy.folder}/${copyName}`);
      done += copy.bytes;
    }
    await folder.write('Dapple.gdtf', controlGdtf());
    await writeText('patch.csv', formatPatchSheet(project));
    // The project comes last, so that a folder cut short by a power failure cannot be opened as a show.
    const text = formatProject(withClips(whole, (uri) => paths.get(uri) ?? uri));
    await writeText(fileStem(project.project.name) + PROJECT_EXTENSION, text);
    stopIfCancelled(signal);
    await folder.finish();
  } catch (error) {
    await folder.discard().catch(() => null);
    throw error;
  }
  onProgress(1);
}
