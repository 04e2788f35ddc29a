import { create } from 'zustand';

import type { Settings } from '../model/schema/settings';
import type { EngineStatus, LiveCommand } from '../protocol/engine';
import type { ShowRequests } from '../protocol/requests';
import type { ShowState } from '../protocol/show';
import { platform, type Connection } from '../services/platform';
import { INITIAL_STATE } from '../show/reporter';
import { toastFailure } from './toast';

export interface ShowStore extends ShowState {
  /** `connected` only once the show's state and open project have arrived. */
  connection: Connection;
  /** Null until the engine has reported. */
  status: EngineStatus | null;
}

/** The screens' copy of what the show and the engine report. */
export const useShow = create<ShowStore>(() => ({
  ...INITIAL_STATE,
  connection: { state: 'connecting' },
  status: null,
}));

export const show = (): ShowRequests => platform().show.requests;

export const command = (live: LiveCommand): void => void show().command(live).catch(toastFailure);

export function changeSettings(changed: Partial<Settings>): void {
  useShow.setState(({ settings }) => ({ settings: { ...settings, ...changed } }));
  show().changeSettings(changed).catch(toastFailure);
}
