import type { ProjectChange } from '../model/change';
import { Fault, messageOf } from '../model/fault';
import type { Project } from '../model/types';
import { checkChange } from './checkChange';
import type { Links } from './links';
import type { Player } from './player';
import { withDetails } from './projectText';
import type { Reporter } from './reporter';
import { startSaving, type Saving } from './saving';
import type { Shelf } from './shelf';

export type Session = ReturnType<typeof createSession>;

interface Open {
  project: Project;
  saving: Saving;
  /** Every clip that it has used since it was opened: Undo can bring any of them back. */
  clips: Set<string>;
}

function noteClips({ project: { sources }, clips }: Open): void {
  for (const uri of sources.flatMap((source) => [source.videoUri, source.optimizedUri])) if (uri) clips.add(uri);
}

/** The stored project that is open. Each edit goes to the player and is saved. */
export function createSession(parts: { shelf: Shelf; links: Links; player: Player; reporter: Reporter }) {
  const { shelf, player, reporter } = parts;
  let open: Open | null = null;

  async function stopSaving() {
    const closing = open;
    open = null;
    await closing?.saving.stop();
    reporter.setState({ savedTo: null, saveFault: null });
  }

  /** Rejects rather than let edits be lost. */
  async function flush() {
    const fault = await open?.saving.flush();
    if (fault) throw new Fault(`The latest edits to ${open?.project.project.name} could not be saved. ${fault}`);
  }

  return {
    current: (): Readonly<Open> | null => open,
    flush,
    async open(id: string): Promise<Project> {
      if (open?.project.project.id === id) return open.project;
      const project = await shelf.read(id);
      await flush();
      await stopSaving();
      open = { project, saving: await startSaving(project, parts), clips: new Set() };
      noteClips(open);
      // A project whose clip is missing still opens, and the state says what is wrong.
      player.load(project).catch(() => null);
      return project;
    },
    /** Closes the project without saving it. */
    async discard(): Promise<void> {
      await Promise.all([stopSaving(), player.load(null)]);
    },
    change(given: ProjectChange): void {
      if (!open) return;
      let checked;
      try {
        checked = checkChange(open.project, given);
      } catch (error) {
        reporter.emit({ type: 'project', project: open.project });
        return reporter.notice(`That edit could not be made. ${messageOf(error)}`);
      }
      const { id, createdAt } = open.project.project;
      open.project = withDetails(checked.project, { id, createdAt, updatedAt: new Date().toISOString() });
      noteClips(open);
      open.saving.save(open.project);
      player.change(checked.change, open.project);
    },
  };
}
