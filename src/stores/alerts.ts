import { useShallow } from 'zustand/shallow';

import { alertsOf, type Alert } from '../show/alerts';
import { useShow, type ShowStore } from './show';

const watched = ({ status, media, saveFault, licence }: ShowStore) => ({ status, media, saveFault, licence });

export const useAlerts = (): Alert[] => [...alertsOf(useShow(useShallow(watched)))];
