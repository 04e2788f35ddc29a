import { generatorOf, isLocked } from '../../../src/engine/generators';
import { formatSlot } from '../../../src/model/address';
import { Fault } from '../../../src/model/fault';
import { tierLimitMessage, TIERS, type Tier } from '../../../src/model/licence';
import { patchOf, type Patch, type Withheld } from '../../../src/model/patch';
import { liveSource, sourceName } from '../../../src/model/sources';
import type { Project } from '../../../src/model/types';
import { say } from '../../terminal';
import { nameProtocols } from './nameProtocols';

function nameOverlaps({ fixtures }: Project, patch: Patch): void {
  const named = patch.fixtures.flatMap(({ overlaps, firstSlot }, at) =>
    overlaps ? `${fixtures[at].name} (${formatSlot(firstSlot)})` : [],
  );
  if (named.length > 0) say(`These fixtures overlap, and the later in the list wins: ${named.join(', ')}`);
}

/** Names the fixtures that are left out or overlap, and refuses a project of which nothing would be sent. */
export function checkPlayable(project: Project, tier: Tier): void {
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
