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

const fieldsSchema = fixtureSchema.partial();
const sectionsSchema = projectSchema.extend({
  fixtures: z.array(z.looseObject({ id: z.string() })).optional(),
  order: z.array(z.string()).optional(),
});

/** Checks the fields that are given, without filling in the defaults of the others. */
function readGiven<T extends object>(schema: z.ZodType<object>, given: T): T {
  return Object.fromEntries(Object.entries(readFields(schema, given)).filter(([key]) => key in given)) as T;
}

/** Makes a change, unless it would make a project that cannot run, or whose file could not be opened again. */
export function applyChecked(before: Project, given: ProjectChange): Project {
  const change = readGiven(sectionsSchema, given);
  if (given.project) change.project = readGiven(projectSchema.shape.project, given.project);
  if (change.fixtures) {
    const known = new Set(before.fixtures.map(({ id }) => id));
    change.fixtures = change.fixtures.map((fields) =>
      known.has(fields.id) ? readGiven(fieldsSchema, fields) : readFields(fixtureSchema, fields),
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
