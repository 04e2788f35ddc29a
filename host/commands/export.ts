import { dirname } from 'node:path';

import { writeShowFolder } from '../../src/show/handover/writeFolder';
import { pickPath, places } from '../disk/places';
import { readProjectFile } from '../files';
import { withProgress } from '../progress';
import { printResult } from '../terminal';

export async function run(projectPath: string, folder: string): Promise<void> {
  const project = await readProjectFile(projectPath);
  const { uri, name } = pickPath(folder);
  await withProgress((job) => writeShowFolder(places, project, { parent: pickPath(dirname(uri)), name }, job));
  printResult(folder);
}
