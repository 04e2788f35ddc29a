import { isSameName } from '../model/words';
import type { ProjectSummary } from '../protocol/show';

/** Why the project with this id cannot be renamed so. */
export const refuseProjectName = (projects: readonly ProjectSummary[], id: string, name: string): string | null =>
  projects.some((other) => other.id !== id && isSameName(other.name, name)) ? 'Another project has this name.' : null;
