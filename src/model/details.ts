import type { Project } from './types';

/** Sets fields of the project's own section, such as its name, grade or master. */
export const withDetails = (project: Project, details: Partial<Project['project']>): Project => ({
  ...project,
  project: { ...project.project, ...details },
});
