import { catalogue } from '../../src/fixtures/catalogue';
import { guessColumns } from '../../src/fixtures/csv/columns';
import { createLampMatcher } from '../../src/fixtures/csv/lamps';
import { describeRow, describeRows, fixturesOf, previewRows, type PreviewRow } from '../../src/fixtures/csv/preview';
import { readPatchSheet } from '../../src/fixtures/csv/sheet';
import { importFixtures } from '../../src/model/edits';
import { Fault } from '../../src/model/fault';
import { count, plainText } from '../../src/model/words';
import { changeProjectFile, readCustomProfiles, readSheetFile } from '../files';
import { say } from '../terminal';

function asJson({ line, name, universe, address, lamp, modeName, errors }: PreviewRow) {
  return { line, name, universe, address, profileId: lamp?.id ?? null, modeName, errors };
}

const asLines = (row: PreviewRow) => [
  `Line ${row.line}: ${row.name} · ${describeRow(row)}`,
  ...row.errors.map(({ message }) => `  Error: ${message}`),
];

async function preview(csvPath: string): Promise<PreviewRow[]> {
  const sheet = readPatchSheet(await readSheetFile(csvPath));
  const matchLamp = createLampMatcher(catalogue(await readCustomProfiles()));
  const columns = guessColumns(sheet, matchLamp);
  if (columns.address === null) {
    throw new Fault(
      'No column of this file is named as DMX addresses. If it is a patch sheet, head that column "Address".',
    );
  }
  return previewRows(sheet, columns, matchLamp);
}

async function addRows(rows: PreviewRow[], projectPath: string): Promise<string> {
  const fixtures = fixturesOf(rows, true);
  await changeProjectFile(projectPath, (project) =>
    fixtures.length > 0 ? importFixtures(project, fixtures) : project,
  );
  return `Added ${count(fixtures.length, 'fixture')} to ${projectPath}.`;
}

export async function run(csvPath: string, { into, json }: { into?: string; json?: boolean }): Promise<void> {
  const rows = await preview(csvPath);
  const outcome = into === undefined ? null : await addRows(rows, into);
  console.log(json ? JSON.stringify({ rows: rows.map(asJson) }) : rows.flatMap(asLines).map(plainText).join('\n'));
  if (!json) say(`${describeRows(rows)}.`);
  if (outcome) say(outcome);
}
