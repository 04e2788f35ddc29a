import type { ProjectChange } from '../../src/model/change';
import { newId } from '../../src/model/schema/fields';
import type { Project } from '../../src/model/types';
import type { LiveCommand } from '../../src/protocol/engine';
import type { ShowEvent, ShowState, Snapshot } from '../../src/protocol/show';
import type { ShowClient } from '../../src/services/showClient';

/** Attaches to a show and works it as a page would, with no stores. */
export async function operate({ requests, subscribe }: ShowClient) {
  const events: ShowEvent[] = [];
  const state: Partial<ShowState> = {};
  let snapshot: Snapshot;
  subscribe((event) => {
    events.push(event);
    if (event.type === 'state') Object.assign(state, event.state);
    if (event.type === 'project') snapshot = event;
  });
  const attached = await requests.attach();
  snapshot = attached;
  Object.assign(state, attached.state);

  return {
    requests,
    subscribe,
    events,
    state,
    command: (command: LiveCommand) => void requests.command(command).catch(() => undefined),
    /** Edits the open project. */
    change: (change: ProjectChange) =>
      requests.edit({
        id: newId(),
        projectId: snapshot.project?.project.id ?? '',
        revision: snapshot.revision,
        change,
      }),
    openProject: (id: string) => requests.openProject(id).then(() => snapshot.project as Project),
  };
}
