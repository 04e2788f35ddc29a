import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { messageOf } from '../../model/fault';
import type { ProjectSummary } from '../../show/api';
import { useProjectStore } from '../../stores/project';
import { show } from '../../stores/show';

/** The stored projects, read again whenever the screen comes back. */
export function useProjectList() {
  const [listing, setListing] = useState<{ projects?: ProjectSummary[]; error?: string }>({});
  const reload = useCallback(() => {
    show()
      .listProjects()
      .then(
        (projects) => setListing({ projects }),
        (cause) => setListing({ error: messageOf(cause) }),
      );
  }, []);
  useFocusEffect(reload);
  return { ...listing, reload };
}

/** The project that keeps running behind this screen. */
export const useOpenId = (): string | null =>
  useProjectStore(({ isOpen, project }) => (isOpen ? project.project.id : null));
