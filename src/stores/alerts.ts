import { useShallow } from 'zustand/shallow';

import { alertsOf, type Alert } from '../show/alerts';
import { usePatch } from './patch';
import { useShow, type ShowStore } from './show';

const watched = ({ status, media, sources, saveFault, licence, tier, graceUntil }: ShowStore) => ({
  status,
  media,
  sources,
  saveFault,
  licence,
  tier,
  graceUntil,
});

export const useAlerts = (): Alert[] => [...alertsOf({ ...useShow(useShallow(watched)), patch: usePatch() })];
