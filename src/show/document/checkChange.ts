import * as z from 'zod';

import { checkGeneratorParams } from '../../engine/generators';
import { checkCellCap } from '../../model/cells';
import { applyChange, type ProjectChange } from '../../model/change';
import { Fault } from '../../model/fault';
import { checkChannelCap } from '../../model/footprint';
import { profileAndMode, samePatch } from '../../model/patch';
import { readFields } from '../../model/reading/wording';
import { fixtureSchema } from '../../model/schema/fixture';
import { projectSchema } from '../../model/schema/project';
import { checkSourceIds } from '../../model/sources';
import type { Project } from '../../model/types';

const sectionsSchema = projectSchema.extend({
  fixtures: z.array(z.looseObject({ id: z.string() })).optional(),
  order: z.array(z.string()).optional(),
});

/** Checks only the fields that are given. Filling in the others would be most of the cost of a drag on many fixtures. */
function readGiven<T extends object>({ shape }: z.ZodObject, given: T): T {
  const fields: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(given)) {
    if (!Object.hasOwn(shape, key)) continue;
    const { success, data } = shape[key].safeParse(value);
    // Read again as part of an object, it throws the fault that names it.
    fields[key] = success ? data : readFields(z.object({ [key]: shape[key] }), given)[key];
  }
  return fields as T;
}

/** Makes a change, unless it would make a project that cannot run, or whose file could not be opened again. */
export function applyChecked(before: Project, given: ProjectChange): Project {
  const change = readGiven(sectionsSchema, given);
  if (given.project) change.project = readGiven(projectSchema.shape.project.unwrap(), given.project);
  if (change.fixtures) {
    const known = new Set(before.fixtures.map(({ id }) => id));
    change.fixtures = change.fixtures.map((fields) =>
      known.has(fields.id) ? readGiven(fixtureSchema, fields) : readFields(fixtureSchema, fields),
    );
  }
  if (change.order && new Set(change.order).size < change.order.length) throw new Fault('Two fixtures have one id.');

  const project = applyChange(before, change);
  change.sources?.forEach(checkGeneratorParams);
  checkSourceIds(project);
  if (!samePatch(before, project)) {
    checkCellCap(project.fixtures);
    for (const fixture of project.fixtures) checkChannelCap(profileAndMode(project.profiles, fixture).mode, fixture);
  }
  return project;
}
