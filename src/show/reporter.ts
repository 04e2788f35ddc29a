import { settingsSchema } from '../model/schema/settings';
import type { ShowEvent, ShowState } from '../protocol/show';
import { NO_LICENCE } from './licenceService';
import { createListeners } from './listeners';

export const INITIAL_STATE: ShowState = {
  licence: NO_LICENCE,
  tier: 'none',
  graceUntil: null,
  settings: settingsSchema.parse({}),
  customProfiles: [],
  network: { interfaces: [], blocked: false },
  media: null,
  sources: {},
  thumbnails: {},
  optimizing: null,
  optimizeFault: null,
  handover: null,
  exportFault: null,
  displayConnected: false,
  links: {},
  saveFault: null,
};

/** The show's state, and its way to the screens. */
export interface Reporter {
  state(): ShowState;
  setState(state: Partial<ShowState>): void;
  notice(message: string): void;
  emit(event: ShowEvent): void;
  subscribe(listener: (event: ShowEvent) => void): () => void;
  /** Notices wait while no screen is there to show them. */
  setAttended(attended: boolean): void;
}

export function createReporter(): Reporter {
  const { emit, subscribe } = createListeners<ShowEvent>();
  const unseen = new Set<string>();
  let state = INITIAL_STATE;
  let isAttended = false;

  function showNotices() {
    if (!isAttended || unseen.size === 0) return;
    emit({ type: 'notice', message: [...unseen].join(' ') });
    unseen.clear();
  }

  return {
    emit,
    state: () => state,
    setState(changed) {
      state = { ...state, ...changed };
      emit({ type: 'state', state: changed });
    },
    notice(message) {
      unseen.add(message);
      showNotices();
    },
    subscribe,
    setAttended(attended) {
      isAttended = attended;
      showNotices();
    },
  };
}
