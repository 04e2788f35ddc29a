import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';

import { root, scratchFolder, tool } from './run';

registerDynamicLanguage({ swift, kt: kotlin });

const scratch = scratchFolder();
const modules = path.join(root, 'modules');

function filesUnder(folder: string, ending = ''): Record<string, string> {
  const files = readdirSync(folder, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
  const paths = files.map((file) => path.join(file.parentPath, file.name)).filter((file) => file.endsWith(ending));
  return Object.fromEntries(paths.map((file) => [path.relative(folder, file), readFileSync(file, 'utf8')]));
}

/** The parser mends a fault by skipping text as an ERROR, or by adding a token that has no text. */
function syntaxFaults(language: string, text: string): string[] {
  const faultsIn = (node) =>
    node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')
      ? [`line ${node.range().start.line + 1}: ${node.text() || `no ${node.kind()}`}`]
      : node.children().flatMap(faultsIn);
  return faultsIn(parse(language, text).root());
}

it.each(['dmx-transport', 'video'])("nitrogen's output for %s is current", async (name) => {
  await tool('nitrogen/lib/index.js', ['specs', '--out', path.join(scratch, name)], { cwd: path.join(modules, name) });
  expect(filesUnder(path.join(modules, name, 'nitrogen/generated'))).toEqual(filesUnder(path.join(scratch, name)));
});

describe.each([
  {
    language: 'swift',
    broken: ['func a() { b(1 }', 'class A { func a() {}', 'let = 3'],
    member: /^ {2}(func \w+\(|var \w+)/gm,
  },
  {
    language: 'kt',
    broken: ['fun a() { b(1 }', 'class A { fun a() {}', 'val = 3'],
    member: /abstract (fun \w+\(|va[lr] \w+)/g,
  },
])('.$language files', ({ language, broken, member }) => {
  const all = Object.entries(filesUnder(modules, `.${language}`));
  const own = all.filter(([file]) => !file.includes('generated'));

  it('parse', () => {
    for (const text of broken) expect(syntaxFaults(language, text), text).not.toEqual([]);
    expect(own.length).toBeGreaterThan(10);
    expect(own.flatMap(([file, text]) => syntaxFaults(language, text).map((fault) => `${file} ${fault}`))).toEqual([]);
  });

  it('have every member of their generated specs', () => {
    const specs = all.filter(([file]) => /Hybrid\w+Spec\.\w+$/.test(file));
    expect(specs.length).toBeGreaterThan(4);
    for (const [file, spec] of specs) {
      const [, text] = own.find(([name]) => path.basename(name) === path.basename(file).replace('Spec', ''))!;
      const members = [...spec.matchAll(member)].map(([, name]) => name).filter((name) => !name.includes('toString'));
      expect(members.length).toBeGreaterThan(2);
      const missing = members.filter((name) => !text.includes(name) && !text.includes(name.replace('val ', 'var ')));
      expect(missing, file).toEqual([]);
    }
  });
});

it("has a JNI function, with the same parameters, for each of Kotlin's external ones", () => {
  const JNI_TYPES = { Int: 'jint', ByteBuffer: 'jobject', FloatArray: 'jfloatArray' };
  const texts = (ending: string) => Object.values(filesUnder(path.join(modules, 'video/android/src'), ending));
  const declared = texts('.kt').flatMap((text) =>
    [...text.matchAll(/external fun (\w+)\((.*)\)(?:: (\w+))?/g)].map(([, name, parameters, result]) => {
      const owner = `${/^package (.+)/.exec(text)[1]}.${/^object (\w+)/m.exec(text)[1]}`.replaceAll('.', '_');
      const types = [...parameters.matchAll(/: (\w+)/g)].map(([, type]) => JNI_TYPES[type]);
      return `${JNI_TYPES[result] ?? 'void'} Java_${owner}_${name} JNIEnv*,jobject,${types}`;
    }),
  );
  const defined = [
    ...texts('.cpp')
      .join()
      .matchAll(/extern "C" JNIEXPORT (\w+) JNICALL (\w+)\(([^)]*)\)/g),
  ].map(
    ([, result, name, parameters]) =>
      `${result} ${name} ${parameters.split(',').map((text) => text.trim().split(' ')[0])}`,
  );
  expect(declared).not.toEqual([]);
  expect(defined.sort()).toEqual(declared.sort());
});
