import { hasTestValues, testedUniverses, universesWithoutTarget } from '../../engine/status';
import type { Patch } from '../../model/patch';
import { nameUniverses, noTargetTakes } from '../../model/universeList';
import { count } from '../../model/words';
import type { EngineStatus, Idle } from '../../protocol/engine';
import type { ShowState } from '../../protocol/show';
import { mediaAlert, otherSourceAlerts, takeAlerts } from './take';
import { targetAlerts } from './targets';
import { licenceAlert, withheldAlerts } from './tier';

/** The screen or command that deals with an alert. */
export type Remedy =
  'Licence' | 'Output' | 'Input' | 'Source' | 'Library' | 'takeControl' | 'testRelease' | 'endIdentify' | 'endBlackout';

/** Something that keeps the lamps from showing the picture, or the project from being saved, for as long as it lasts. */
export interface Alert {
  title: string;
  detail: string;
  remedy?: Remedy;
  /** The source that it is about. */
  sourceId?: string;
  /** It holds no light back, so the universe health stays green. */
  isAdvice?: boolean;
  /** A control on the Stage shows it already, so it needs no notice there. */
  isOnStage?: boolean;
  /** It is how the crew set the show up, so it is stated with no warning colour. */
  isRoutine?: boolean;
}

const IDLE: Record<Idle, Alert> = {
  noLicence: { title: 'No licence', detail: 'Dapple previews but sends nothing without a licence.', remedy: 'Licence' },
  protocolOff: { title: 'Protocol is Off', detail: 'Choose sACN or Art-Net to send.', remedy: 'Output' },
  lockedGenerator: {
    title: 'Source needs Pro',
    detail: 'This generator previews, but sends only with Pro.',
    remedy: 'Licence',
  },
  noPicture: { title: 'No picture yet', detail: 'Nothing is sent until the first frame is ready.', remedy: 'Source' },
  awaitingConsole: {
    title: 'Waiting for the console',
    detail: 'Sending starts once its levels are heard, or in a few seconds without them.',
    remedy: 'Input',
  },
  noUniverses: { title: 'Nothing to send', detail: 'Add a fixture, or switch one’s Send on.', remedy: 'Library' },
};

function* consoleAlerts({ input, merges, playing }: EngineStatus): Generator<Alert> {
  if (input.state === 'lost' || merges.some(({ state }) => state === 'lost')) {
    yield { title: 'Input lost', detail: 'The console’s last values are held.', remedy: 'takeControl' };
  }
  if (input.master < 1) {
    const title = `Console master ${Math.floor(input.master * 100)}%`;
    yield { title, detail: 'A console holds the master down.', remedy: 'Input' };
  }
  if (input.overrides.length > 0) {
    const title = `Console sets ${input.overrides.length > 2 ? 'the grade' : input.overrides.join(' and ')}`;
    yield { title, detail: `A console’s values replace the app’s: ${input.overrides.join(', ')}.`, remedy: 'Input' };
  }
  if (input.playback === 'play' && !playing) {
    yield { title: 'Console on Play', detail: 'Pause waits until the console hands playback back.', remedy: 'Input' };
  }
  if (input.playback === 'cue' || input.playback === 'stop') {
    const title = input.playback === 'cue' ? 'Cued by console' : 'Stopped by console';
    yield { title, detail: 'A console holds the picture still.', remedy: 'Input' };
  }
}

function* mergeAlerts({ merges }: EngineStatus): Generator<Alert> {
  const heard = merges.flatMap(({ universe, state }) => (state === 'live' ? universe : []));
  if (heard.length === 0) return;
  const detail = `A console’s levels are merged into ${nameUniverses(heard)}.`;
  yield { title: 'Console merge', detail, isAdvice: true, isOnStage: true, isRoutine: true };
}

type Watched = Pick<ShowState, 'media' | 'sources' | 'saveFault' | 'licence' | 'tier' | 'graceUntil'> & {
  status: EngineStatus | null;
  patch?: Patch;
};

/** Most urgent first. */
export function* alertsOf(watched: Watched): Generator<Alert> {
  const { status, media, saveFault, tier, patch } = watched;
  if (!status) return;
  const { network } = status;
  const trouble = mediaAlert(media, status.take.liveId);
  if (trouble && status.idle === 'noPicture') yield trouble;
  else if (status.idle && (status.output || status.idle === 'lockedGenerator')) yield IDLE[status.idle];
  if (network.sendFault && (status.output || network.needsTarget)) {
    yield { title: network.needsTarget ? 'Add a target' : 'Not sending', detail: network.sendFault, remedy: 'Output' };
  }
  if (status.blackout) yield { title: 'Blackout', detail: 'Every light channel is at 0.', remedy: 'endBlackout' };
  if (status.test.identified > 0) {
    const lamps = `${count(status.test.identified, 'fixture')} flashing`;
    const detail = status.output
      ? `${lamps}, with the first cell red.`
      : `${lamps} on the Stage. Lamps need Output on.`;
    yield { title: 'Identify', detail, remedy: 'endIdentify' };
  }
  yield* consoleAlerts(status);
  yield* takeAlerts(status);
  if (network.receiveFault) yield { title: 'Not receiving', detail: network.receiveFault, remedy: 'Input' };
  if (trouble && status.idle !== 'noPicture') yield trouble;
  yield* otherSourceAlerts(status, watched.sources);
  if (saveFault) yield { title: 'Save problem', detail: saveFault, isAdvice: true };
  if (hasTestValues(status)) {
    const detail = `Test values lie over the picture in ${nameUniverses(testedUniverses(status))}.`;
    yield { title: 'Test values', detail, remedy: 'testRelease' };
  }
  if (patch) yield* withheldAlerts(status, patch, tier);
  const untaken = universesWithoutTarget(status);
  if (untaken.length > 0) yield { title: 'Universe has no target', detail: noTargetTakes(untaken), remedy: 'Output' };
  if (status.output) yield* targetAlerts(network);
  if (status.output && network.warning) yield { title: 'Network warning', detail: network.warning, remedy: 'Output' };
  const ending = licenceAlert(watched);
  if (ending) yield ending;
  yield* mergeAlerts(status);
}
