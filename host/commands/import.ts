import { catalogue } from '../../src/fixtures/catalogue';
import { guessColumns } from '../../src/fixtures/csv/columns';
import { createLampMatcher } from '../../src/fixtures/csv/lamps';
import { numberingOf, usuallyCountsFromZero } from '../../src/fixtures/csv/numbering';
import { withOwnColumns } from '../../src/fixtures/csv/ownSheet';
import { describeRow, fixturesOf, previewRows } from '../../src/fixtures/csv/preview';
import { describeRows, reviewRows, withLeftOut, type ReviewedRow } from '../../src/fixtures/csv/review';
import { readPatchSheet } from '../../src/fixtures/csv/sheet';
import { importFixtures } from '../../src/model/edits';
import { Fault } from '../../src/model/fault';
import type { Project } from '../../src/model/types';
import { count, plainText } from '../../src/model/words';
import { changeProjectFile, readCustomProfiles, readSheetFile } from '../files';
import { say } from '../terminal';

interface Options {
  into?: string;
  json?: boolean;
  again?: boolean;
  firstUniverse?: number;
}

function asJson({ line, name, universe, address, lamp, modeName, errors, warnings, twin }: ReviewedRow) {
  const remarks = { warnings: warnings.length > 0 ? warnings : undefined, alreadyInShow: twin && true };
  return { line, name, universe, address, profileId: lamp?.id ?? null, modeName, errors, ...remarks };
}

const asLines = (row: ReviewedRow) => [
  `Line ${row.line}: ${row.name} · ${describeRow(row)}`,
  ...row.errors.map(({ message }) => `  Error: ${message}`),
  ...(row.twin ? ['  Already in the show.'] : []),
  ...row.warnings.map((message) => `  Check: ${message}`),
];

/** Reads the sheet, and returns the function that holds its rows against a project. */
async function openSheet(csvPath: string, { again, firstUniverse }: Options) {
  const sheet = withOwnColumns(readPatchSheet(await readSheetFile(csvPath)));
  const matchLamp = createLampMatcher(catalogue(await readCustomProfiles()));
  const columns = guessColumns(sheet, matchLamp);
  if (columns.address === null) {
    throw new Fault(
      'No column of this file is named as DMX addresses. If it is a patch sheet, head that column "Address".',
    );
  }
  return (project?: Project) => {
    const countsFromZero = firstUniverse === undefined ? usuallyCountsFromZero(project) : firstUniverse === 0;
    const read = previewRows(sheet, columns, matchLamp, { countsFromZero });
    const ticks = again ? new Map(read.map(({ key }) => [key, true])) : undefined;
    return { rows: reviewRows(read, project, ticks), numbering: numberingOf(read, countsFromZero) };
  };
}

export async function run(csvPath: string, options: Options): Promise<void> {
  const { into, json, firstUniverse } = options;
  const review = await openSheet(csvPath, options);
  let reviewed: ReturnType<typeof review> | undefined;
  if (into !== undefined) {
    await changeProjectFile(into, (project) => {
      reviewed = review(project);
      return importFixtures(
        project,
        fixturesOf(
          reviewed.rows.filter(({ isTicked }) => isTicked),
          true,
        ),
      );
    });
  }

  const { rows, numbering } = reviewed ?? review();
  console.log(json ? JSON.stringify({ rows: rows.map(asJson) }) : rows.flatMap(asLines).map(plainText).join('\n'));
  if (numbering && firstUniverse === undefined) {
    const other = Number(numbering.countsFromZero);
    say(`${numbering.message} If the sheet counts from ${other}, add --first-universe ${other}.`);
  }
  const added = count(rows.filter(({ isTicked }) => isTicked).length, 'fixture');
  if (into !== undefined) say(withLeftOut(`Added ${added} to ${into}.`, rows));
  else if (!json) say(`${describeRows(rows)}.`);
}
