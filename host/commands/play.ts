import { setTimeout as sleep } from 'node:timers/promises';

import { generatorOf, isLocked } from '../../src/engine/generators';
import { formatSlot } from '../../src/model/address';
import { Fault } from '../../src/model/fault';
import { tierLimitMessage, TIERS, type Tier } from '../../src/model/licence';
import { patchOf, type Patch, type Withheld } from '../../src/model/patch';
import { liveSource, sourceName } from '../../src/model/sources';
import { hasTarget, protocolsFor } from '../../src/model/target';
import type { Project } from '../../src/model/types';
import { count, PROTOCOL_NAMES, STOPPED_SENDING } from '../../src/model/words';
import type { EngineStatus } from '../../src/protocol/engine';
import type { ShowState } from '../../src/protocol/show';
import type { Show } from '../../src/show';
import { alertsOf, type Alert } from '../../src/show/alerts';
import { mediaAlert } from '../../src/show/alerts/take';
import { didNotOpen } from '../../src/show/media/phase';
import { MissingClip, MissingDevice } from '../../src/show/media/service';
import { dataFolder } from '../disk/storage';
import { readProjectFile } from '../files';
import { createMedia, runShow } from '../show';
import { say, showStatus } from '../terminal';

function nameOverlaps({ fixtures }: Project, patch: Patch): void {
  const named = patch.fixtures.flatMap(({ overlaps, firstSlot }, at) =>
    overlaps ? `${fixtures[at].name} (${formatSlot(firstSlot)})` : [],
  );
  if (named.length > 0) say(`These fixtures overlap, and the later in the list wins: ${named.join(', ')}`);
}

function nameProtocols(universes: number[], { output }: Project): string {
  const taken = universes.filter((universe) => hasTarget(universe, output));
  const protocols = new Set(
    (taken.length > 0 ? taken : universes).flatMap((universe) => protocolsFor(universe, output)),
  );
  return [...protocols].map((protocol) => PROTOCOL_NAMES[protocol]).join(' and ');
}

/** Names the fixtures that are left out or overlap, and refuses a project of which nothing would be sent. */
function checkPlayable(project: Project, tier: Tier): void {
  const { output, fixtures, mergeRules } = project;
  const source = liveSource(project);
  if (tier === 'none') throw new Fault('No licence, so nothing is sent. Buy one with "dapple licence buy TIER KIND".');
  if (isLocked(source, tier)) {
    throw new Fault(
      `${generatorOf(source)?.name} needs Pro, and this licence is ${TIERS[tier].name}. Nothing is sent.`,
    );
  }
  for (const other of project.sources.filter((each) => isLocked(each, tier))) {
    say(`${sourceName(other)} needs Pro, and is not sent.`);
  }
  if (output.protocol === 'off') throw new Fault('output.protocol is "off". Make it "sacn" or "artnet" to send.');

  const patch = patchOf(project, tier);
  const nameWithheld = (reason: Withheld, heading: string) => {
    const names = fixtures.filter((_, at) => patch.fixtures[at].withheld === reason).map(({ name }) => name);
    if (names.length > 0) say(`${heading}. Not sent: ${names.join(', ')}`);
  };
  const tooHigh = patch.fixtures.flatMap(({ withheld, universes }) => (withheld === 'unaddressable' ? universes : []));
  nameWithheld('tier', tierLimitMessage(tier));
  nameWithheld('unaddressable', `${nameProtocols(tooHigh, project)} can’t address every universe`);
  nameOverlaps(project, patch);
  if (patch.universes.length === 0 && mergeRules.every(({ mode }) => mode === 'off')) {
    throw new Fault('Nothing to send: the project has no fixture that can be sent.');
  }
}

const lacksFirstFrame = (media: ShowState['media']) =>
  !!media && ['opening', 'missing', 'failed'].includes(media.phase);

/**
 * Keeps the status line up to date and prints each alert as it begins and ends. Resolves at the first frame on the
 * wire, or rejects if the network can't take it and nobody asked to wait.
 */
function reportStatus(show: Show, project: Project, state: ShowState, wait: boolean): Promise<void> {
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

export async function run(
  path: string,
  { seconds, wait = false }: { seconds?: number; wait?: boolean },
): Promise<void> {
  const home = dataFolder();
  await runShow(home, createMedia(home), async (show) => {
    show.subscribe((event) => event.type === 'notice' && say(event.message));
    const { state } = await show.requests.attach();
    // The engine's thread is starting meanwhile.
    const project = await readProjectFile(path);
    checkPlayable(project, state.tier);
    await Promise.all([
      reportStatus(show, project, state, wait),
      show.play(project).catch((error) => {
        // The show keeps looking for a clip or camera that is missing.
        if (!(wait && (error instanceof MissingClip || error instanceof MissingDevice))) throw error;
      }),
    ]);
    await (seconds ? sleep(seconds * 1000) : new Promise(() => null));
  });
  say(STOPPED_SENDING);
}
