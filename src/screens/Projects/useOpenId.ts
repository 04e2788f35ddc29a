import { useProjectStore } from '../../stores/project';

/** The project that keeps running behind this screen. */
export const useOpenId = (): string | null =>
  useProjectStore(({ isOpen, project }) => (isOpen ? project.project.id : null));
