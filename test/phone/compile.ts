import path from 'node:path';

import { run } from './run';

export const STRICT = ['-std=c++20', '-Wall', '-Wextra', '-Werror'];

/** Builds the test program of that name, with a module's C++ and the sanitizers. */
export function compile(program: string, module: string, sources: string[], options: string[] = []) {
  const cpp = `modules/${module}/cpp`;
  const files = [`test/phone/cpp/${path.basename(program)}.cpp`, ...sources.map((name) => `${cpp}/${name}.cpp`)];
  const sanitizers = ['-fsanitize=address,undefined', '-fno-sanitize-recover=all'];
  // A position-independent program can land on the sanitizer's own memory, and then never starts.
  if (process.platform === 'linux') sanitizers.push('-no-pie');
  return run('g++', [...STRICT, ...sanitizers, '-pthread', '-I', cpp, ...files, ...options, '-o', program]);
}
