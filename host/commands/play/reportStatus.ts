import { Fault } from '../../../src/model/fault';
import { patchOf } from '../../../src/model/patch';
import type { Project } from '../../../src/model/types';
import { count } from '../../../src/model/words';
import type { EngineStatus } from '../../../src/protocol/engine';
import type { ShowState } from '../../../src/protocol/show';
import type { Show } from '../../../src/show';
import { alertsOf, type Alert } from '../../../src/show/alerts';
import { mediaAlert } from '../../../src/show/alerts/take';
import { didNotOpen } from '../../../src/show/media/phase';
import { say, showStatus } from '../../terminal';
import { nameProtocols } from './nameProtocols';

const lacksFirstFrame = (media: ShowState['media']) =>
  !!media && ['opening', 'missing', 'failed'].includes(media.phase);

/**
 * Keeps the status line up to date and prints each alert as it begins and ends. Resolves at the first frame on the
 * wire, or rejects if the network can't take it and nobody asked to wait.
 */
export function reportStatus(show: Show, project: Project, state: ShowState, wait: boolean): Promise<void> {
  let patch = patchOf(project, state.tier);
  let startedAt: number | null = null;
  let status: EngineStatus | null = null;
  let said = new Set<string>();
  let whileSending: Alert[] = [];

  function progress({ universes }: EngineStatus): string[] {
    if (startedAt === null) return ['Waiting'];
    const seconds = Math.floor((performance.now() - startedAt) / 1000);
    const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
    const rate = Math.round(universes[0]?.rate ?? 0);
    return [time, `${count(universes.length, 'universe')}${rate > 0 ? ` at ${rate} Hz` : ''}`];
  }

  function refresh() {
    if (!status) return;
    const { media } = state;
    // A clip that is opening is no news, and one that can't be opened is the command's own fault unless it waits.
    const isWaitingForClip = wait && didNotOpen(media?.phase);
    if (startedAt === null && !isWaitingForClip && (status.idle === 'noPicture' || lacksFirstFrame(media))) return;
    const alerts = [...alertsOf({ ...state, status, patch })];
    // Here no tile shows the fault of a source that is not running.
    for (const [id, source] of Object.entries(state.sources)) {
      const trouble = mediaAlert(source, id);
      if (!source || !trouble || alerts.some(({ sourceId }) => sourceId === id)) continue;
      const { detail } = trouble;
      alerts.push({ ...trouble, detail: detail.includes(source.name) ? detail : `${source.name}: ${detail}` });
    }
    for (const { title, detail } of alerts) if (!said.has(detail)) say(`${title}. ${detail}`);
    said = new Set(alerts.map(({ detail }) => detail));
    for (const { title, detail } of whileSending) {
      if (!said.has(detail) && !alerts.some((alert) => alert.title === title)) say(`Cleared: ${title}.`);
    }
    if (startedAt !== null) whileSending = alerts;
    showStatus([...progress(status), ...alerts.map(({ title }) => title)].join(' · '));
  }

  setInterval(refresh, 1000).unref();
  return new Promise((resolve, reject) =>
    show.subscribe((event) => {
      if (event.type === 'state') state = { ...state, ...event.state };
      else if (event.type === 'status') status = event.status.output ? event.status : null;
      else return;
      if (event.type === 'state' && event.state.tier) patch = patchOf(project, state.tier);

      if (status && startedAt === null) {
        const { idle, network, universes } = status;
        if (!idle && network.sendFault && !wait) return reject(new Fault(network.sendFault));
        if (!idle && !network.sendFault && !lacksFirstFrame(state.media)) {
          startedAt = performance.now();
          const protocol = nameProtocols(
            universes.map(({ universe }) => universe),
            project,
          );
          say(`Playing ${project.project.name}: ${count(universes.length, 'universe')} of ${protocol}.`);
          resolve();
        }
      }
      refresh();
    }),
  );
}
