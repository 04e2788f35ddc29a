import { setTimeout as sleep } from 'node:timers/promises';

import { generatorOf, isLocked } from '../../src/engine/generators';
import type { EngineStatus } from '../../src/engine/messages';
import { Fault } from '../../src/model/fault';
import { tierLimitMessage, TIERS, type Tier } from '../../src/model/licence';
import { patchOf, type Withheld } from '../../src/model/patch';
import { liveSource } from '../../src/model/sources';
import type { Project } from '../../src/model/types';
import { count, PROTOCOL_NAMES, STOPPED_SENDING } from '../../src/model/words';
import type { Show } from '../../src/show';
import { alertsOf } from '../../src/show/alerts';
import type { ShowState } from '../../src/show/api';
import { dataFolder } from '../disk/storage';
import { readProjectFile } from '../files';
import { createMedia, runShow } from '../show';
import { say, showStatus } from '../terminal';

/** Names the fixtures that are left out, and refuses a project of which nothing would be sent. */
function checkPlayable(project: Project, tier: Tier): void {
  const { output, fixtures, mergeRules } = project;
  const source = liveSource(project);
  if (tier === 'none') throw new Fault('No licence, so nothing is sent. Buy one with "dapple licence buy TIER KIND".');
  if (isLocked(source, tier)) {
    throw new Fault(
      `${generatorOf(source)?.name} needs Pro, and this licence is ${TIERS[tier].name}. Nothing is sent.`,
    );
  }
  if (output.protocol === 'off') throw new Fault('output.protocol is "off". Make it "sacn" or "artnet" to send.');

  const patch = patchOf(project, tier);
  const nameWithheld = (reason: Withheld, heading: string) => {
    const names = fixtures.filter((_, at) => patch.fixtures[at].withheld === reason).map(({ name }) => name);
    if (names.length > 0) say(`${heading}. Not sent: ${names.join(', ')}`);
  };
  nameWithheld('tier', tierLimitMessage(tier));
  nameWithheld('unaddressable', `${PROTOCOL_NAMES[output.protocol]} can’t address every universe`);
  if (patch.universes.length === 0 && mergeRules.every(({ mode }) => mode === 'off')) {
    throw new Fault('Nothing to send: the project has no fixture that can be sent.');
  }
}

/** Keeps the status line up to date and prints each alert as it begins. Rejects if sending cannot start. */
function reportStatus(show: Show, { project, output }: Project, state: ShowState): Promise<never> {
  const startedAt = performance.now();
  let status: EngineStatus | null = null;
  let said = new Set<string>();

  function refresh() {
    if (!status) return;
    const alerts = [...alertsOf({ ...state, status })];
    for (const { title, detail } of alerts) if (!said.has(detail)) say(`${title}. ${detail}`);
    said = new Set(alerts.map(({ detail }) => detail));

    const { universes } = status;
    const seconds = Math.floor((performance.now() - startedAt) / 1000);
    const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
    const rate = Math.round(universes[0]?.rate ?? 0);
    const sending = `${count(universes.length, 'universe')}${rate > 0 ? ` at ${rate} Hz` : ''}`;
    showStatus([time, sending, ...alerts.map(({ title }) => title)].join(' · '));
  }

  setInterval(refresh, 1000).unref();
  return new Promise((_, reject) =>
    show.subscribe((event) => {
      if (event.type === 'state') state = { ...state, ...event.state };
      if (event.type !== 'status' || !event.status.output) return;
      if (!status) {
        const { idle, network, universes } = event.status;
        if (idle) return;
        if (network.sendFault) return reject(new Fault(network.sendFault));
        say(`Playing ${project.name}: ${count(universes.length, 'universe')} of ${PROTOCOL_NAMES[output.protocol]}.`);
      }
      status = event.status;
      refresh();
    }),
  );
}

export async function run(path: string, { seconds }: { seconds?: number }): Promise<void> {
  const home = dataFolder();
  await runShow(home, createMedia(home), async (show) => {
    show.subscribe((event) => event.type === 'notice' && say(event.message));
    const { state } = await show.requests.attach();
    // The engine's thread is starting meanwhile.
    const project = await readProjectFile(path);
    checkPlayable(project, state.tier);
    await show.play(project);
    const failure = reportStatus(show, project, state);
    await (seconds ? Promise.race([failure, show.settled().then(() => sleep(seconds * 1000))]) : failure);
  });
  say(STOPPED_SENDING);
}
