import { catalogue } from '../../src/fixtures/catalogue';
import { guessColumns } from '../../src/fixtures/csv/columns';
import { createLampMatcher } from '../../src/fixtures/csv/lamps';
import { withOwnColumns } from '../../src/fixtures/csv/ownSheet';
import { fixturesOf, previewRows, type Choices, type PreviewRow } from '../../src/fixtures/csv/preview';
import { reviewRows } from '../../src/fixtures/csv/review';
import { readPatchSheet } from '../../src/fixtures/csv/sheet';
import { importFixtures } from '../../src/model/edits';
import { projectSchema } from '../../src/model/schema/project';
import type { Project } from '../../src/model/types';

const matchLamp = createLampMatcher(catalogue());

/** A sheet's rows with the guessed columns, on a device with no custom profiles. */
export function previewSheet(text: string, choices?: Choices): PreviewRow[] {
  const sheet = withOwnColumns(readPatchSheet(text));
  return previewRows(sheet, guessColumns(sheet, matchLamp), matchLamp, choices);
}

export function importSheet(text: string, project = projectSchema.parse({})): Project {
  const ticked = reviewRows(previewSheet(text), project).filter(({ isTicked }) => isTicked);
  return importFixtures(project, fixturesOf(ticked, true));
}
