import { withDetails } from '../../model/details';
import { Fault, messageOf } from '../../model/fault';
import { freeName } from '../../model/freeName';
import type { ShowRequests } from '../../protocol/requests';
import type { Picked } from '../../protocol/show';
import type { Document } from '../document/document';
import { fileStem } from '../document/newFiles';
import type { Shelf } from '../document/shelf';
import { readOutsideProject } from '../outsideFiles';
import type { ShowPorts } from '../ports';
import type { Reporter } from '../reporter';
import type { Job } from '../waiting';
import { addWithClips, projectFileIn } from './openFolder';
import { writeShowFolder } from './writeFolder';

interface Parts extends Pick<ShowPorts<unknown>, 'places' | 'storage'>, Pick<ShowRequests, 'importProject'> {
  document: Document;
  shelf: Shelf;
  reporter: Reporter;
}

/** Exports shows and opens exported ones, one at a time. Each runs to its end, whatever pages do meanwhile. */
export function handoverRequests({ places, storage, document, shelf, reporter, importProject }: Parts) {
  let running: { cancel: AbortController; done: Promise<unknown> } | null = null;

  /** Resolves to null if it was cancelled. */
  function start<T>(title: string, work: (job: Job) => Promise<T>): Promise<T | null> {
    if (running) throw new Fault('Another show is being copied. Wait for it, or cancel it.');
    const cancel = new AbortController();
    function onProgress(exact: number) {
      const progress = Math.floor(exact * 100) / 100;
      if (progress > (reporter.state().handover?.progress ?? 1)) reporter.setState({ handover: { title, progress } });
    }
    reporter.setState({ handover: { title, progress: 0 }, exportFault: null });
    const done = work({ onProgress, signal: cancel.signal })
      .catch((error) => (cancel.signal.aborted ? null : Promise.reject(error)))
      .finally(() => {
        running = null;
        reporter.setState({ handover: null });
      });
    running = { cancel, done };
    return done;
  }

  async function exportInto(id: string, parent: Picked, job: Job): Promise<void> {
    const project = await document.read(id);
    const name = freeName(await places.namesIn(parent), fileStem(project.project.name));
    await writeShowFolder(places, project, { parent, name }, job);
    reporter.notice(`Exported to the folder “${name}”, in ${parent.name}.`);
  }

  return {
    async exportProject(id, parent) {
      await start('Exporting', (job) => exportInto(id, parent, job)).catch((error) => {
        reporter.setState({ exportFault: messageOf(error) });
        reporter.notice('The export failed.');
      });
    },
    async importFolder(folder) {
      const file = await projectFileIn(places, folder);
      if (!places.keepClip) return importProject(file);
      const { project } = await readOutsideProject(places, file, reporter.state().customProfiles);
      const named = withDetails(project, { name: await shelf.freeName(project.project.name) });
      return start('Copying the clips', (job) => addWithClips({ places, storage, shelf }, folder, named, job));
    },
    async cancelHandover() {
      running?.cancel.abort();
      await running?.done;
      reporter.setState({ exportFault: null });
    },
  } satisfies Partial<ShowRequests>;
}
