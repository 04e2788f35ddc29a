import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import type { NameRow } from '../../src/fixtures/tables';
import { Fault } from '../../src/model/fault';
import type { OflFixture, OflRedirect } from './format';

export interface SourceLamp extends NameRow {
  fixture: OflFixture;
  aliases: NameRow[];
}

const readJson = <T>(path: string) => JSON.parse(readFileSync(path, 'utf8')) as T;

/** Reads a checkout of the Open Fixture Library, or its `fixtures` folder. */
export function readEdition(path: string): { lamps: SourceLamp[]; licence: string } {
  const folder = [path, join(path, 'fixtures')].find((each) => existsSync(join(each, 'manufacturers.json')));
  if (!folder) throw new Fault(`${path} is not the Open Fixture Library: it has no manufacturers.json.`);
  const licenceFile = [join(folder, 'LICENSE'), join(folder, '..', 'LICENSE')].find(existsSync);
  if (!licenceFile) throw new Fault(`${path} has no LICENSE file, which must go with the data.`);

  const makers = readJson<Record<string, { name: string }>>(join(folder, 'manufacturers.json'));
  const files = readdirSync(folder)
    .filter((makerKey) => makerKey in makers)
    .sort()
    .flatMap((makerKey) =>
      readdirSync(join(folder, makerKey))
        .filter((file) => file.endsWith('.json'))
        .sort()
        .map((file) => {
          const content = readJson<OflFixture | OflRedirect>(join(folder, makerKey, file));
          const key = `${makerKey}/${basename(file, '.json')}`;
          return { names: { id: `ofl:${key}`, maker: makers[makerKey].name, name: content.name }, content };
        }),
    );

  const aliasesOf = (id: string) =>
    files
      .filter(({ content }) => 'redirectTo' in content && `ofl:${content.redirectTo}` === id)
      .map(({ names }) => names);
  const lamps = files.flatMap(({ names, content }) =>
    'redirectTo' in content ? [] : { ...names, fixture: content, aliases: aliasesOf(names.id) },
  );
  return { lamps, licence: readFileSync(licenceFile, 'utf8').trim() };
}
