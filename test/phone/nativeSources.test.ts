import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';

import { putFile } from '../support/cli';
import { root, run, scratchFolder, tool } from './run';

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

const ofKind = (kind: string) => ({ rule: { kind } });
const childrenOf = (node, kind: RegExp) => node.children().filter((child) => kind.test(child.kind()));
const nameOf = (node) => childrenOf(node, /^(simple_identifier|type_identifier)$/)[0]?.text();
const isMarked = (node, modifier: string) =>
  childrenOf(node, /^modifiers$/)[0]
    ?.children()
    .some((each) => each.text() === modifier);
const parametersOf = (node) =>
  (childrenOf(node, /^function_value_parameters$/)[0] ?? node)
    .children()
    .filter((child) => child.kind() === 'parameter')
    .map((parameter) => ({ name: nameOf(parameter), type: parameter.text().replace(/^[^:]+: /, '') }));

/** The members of the types with this name: each property's name, and each function's with its parameters. */
function membersOf(language: string, text: string, type: string): string[] {
  const types = childrenOf(parse(language, text).root(), /_declaration$/).filter((node) => nameOf(node) === type);
  return types
    .flatMap((node) => childrenOf(node, /_body$/))
    .flatMap((body) => childrenOf(body, /(function|property)_declaration$/))
    .filter((member) => !isMarked(member, 'private'))
    .map((member) => {
      const [property] = childrenOf(member, /^(pattern|variable_declaration)$/);
      if (property) return property.find(ofKind('simple_identifier')).text();
      // A callback's type can be written in several ways.
      const parameters = parametersOf(member).map(({ name, type }) =>
        type.includes('->') ? name : `${name}: ${type}`,
      );
      return `${nameOf(member)}(${parameters.join(', ')})`;
    });
}

it.each(['dmx-transport', 'video'])("nitrogen's output for %s is current", async (name) => {
  await tool('nitrogen/lib/index.js', ['specs', '--out', path.join(scratch, name)], { cwd: path.join(modules, name) });
  expect(filesUnder(path.join(modules, name, 'nitrogen/generated'))).toEqual(filesUnder(path.join(scratch, name)));
});

describe.each([
  {
    language: 'swift',
    broken: ['func a() { b(1 }', 'class A { func a() {}', 'let = 3'],
  },
  {
    language: 'kt',
    broken: ['fun a() { b(1 }', 'class A { fun a() {}', 'val = 3'],
  },
])('.$language files', ({ language, broken }) => {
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
      const name = path.basename(file, `Spec.${language}`);
      const wanted = membersOf(language, spec, language === 'swift' ? `${name}Spec_protocol` : `${name}Spec`);
      const [, text] = own.find(([each]) => path.basename(each) === `${name}.${language}`)!;
      const present = [...membersOf(language, text, name), 'toString()', 'createCxxPart()'];
      expect(wanted.length).toBeGreaterThan(1);
      expect(
        wanted.filter((member) => !present.includes(member)),
        file,
      ).toEqual([]);
    }
  });
});

it("compiles and links the JNI functions against Kotlin's external ones", async () => {
  const android = path.join(modules, 'video/android/src');
  const jniType = (type = 'Unit') =>
    ({ Unit: 'void', String: 'jstring' })[type] ??
    (/^(Boolean|Byte|Short|Int|Long|Float|Double)(Array)?$/.test(type)
      ? `j${type[0].toLowerCase()}${type.slice(1)}`
      : 'jobject');

  const declarations = Object.values(filesUnder(android, '.kt')).flatMap((text) => {
    const file = parse('kt', text).root();
    return file
      .findAll(ofKind('function_declaration'))
      .filter((node) => isMarked(node, 'external'))
      .map((node) => {
        const owner = `${file.find(ofKind('package_header')).child(1).text()}.${nameOf(node.parent().parent())}`;
        const name = `Java_${owner.replaceAll('.', '_')}_${nameOf(node)}`;
        const types = ['JNIEnv*', 'jobject', ...parametersOf(node).map(({ type }) => jniType(type.replace('?', '')))];
        const result = jniType(childrenOf(node, /^(user|nullable)_type$/)[0]?.text());
        // Hidden, so that the linker insists on its definition.
        return `extern "C" [[gnu::visibility("hidden")]] ${result} ${name}(${types});\nauto* used_${name} = ${name};`;
      });
  });
  expect(declarations).not.toEqual([]);

  const sources = Object.keys(filesUnder(android, 'Jni.cpp')).map((file) => `#include "${path.join(android, file)}"`);
  const lines = ['#include <jni.h>', '#undef JNIEXPORT', '#define JNIEXPORT', ...declarations, ...sources];
  const folders = [
    'node_modules/react-native/ReactAndroid/src/main/jni/first-party/jni-hack/real',
    'modules/video/cpp',
  ];
  const options = ['-std=c++20', '-Wall', '-Wmissing-declarations', '-Werror', '-shared', '-fPIC'];
  if (process.platform === 'darwin') options.push('-undefined', 'dynamic_lookup');
  const source = putFile(path.join(scratch, 'jni.cpp'), lines.join('\n'));
  const linking = run('g++', [...options, ...folders.map((folder) => `-I${folder}`), source, '-o', `${source}.so`]);
  await expect(linking).resolves.toBe('');
});
