import { PATCH_FIELDS } from '../patch';
import type { Project } from '../types';

const LOCKED_FIELDS = [...PATCH_FIELDS, 'rect', 'rotation', 'wiring'] as const;

/** Whether Lock forbids going from one to the other: a fixture would move, go, or change its patch or its turn. */
export const breaksLock = (before: Project, after: Pick<Project, 'fixtures'>): boolean =>
  before.project.locked &&
  before.fixtures.some((fixture, at) => {
    const next = after.fixtures.at(at);
    return fixture !== next && LOCKED_FIELDS.some((field) => fixture[field] !== next?.[field]);
  });
