import { PATCH_FIELDS } from '../patch';
import type { Project } from '../types';

const LOCKED_FIELDS = [...PATCH_FIELDS, 'rect', 'rotation', 'wiring'] as const;

type Held = Pick<Project, 'fixtures' | 'sources'>;

const remaps = (before: Held, after: Held) =>
  before.fixtures.some((fixture, at) => {
    const next = after.fixtures.at(at);
    return fixture !== next && LOCKED_FIELDS.some((field) => fixture[field] !== next?.[field]);
  });

const trims = (before: Held, after: Held) =>
  before.sources.some((clip) => {
    const next = after.sources.find(({ id, videoUri }) => id === clip.id && videoUri === clip.videoUri);
    return next && (next.in !== clip.in || next.out !== clip.out);
  });

/** Whether Lock forbids going from one to the other: a fixture would move, go or be repatched, or a clip be trimmed. */
export const breaksLock = (before: Project, after: Held): boolean =>
  before.project.locked && (remaps(before, after) || trims(before, after));
