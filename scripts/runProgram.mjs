import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const root = path.join(import.meta.dirname, '..');
export const EXPO = 'node_modules/expo/bin/cli';

/**
 * Runs a step of setting up, and exits if it fails. Its output goes to standard error, which leaves standard output to
 * the command that was asked for.
 * @param {string} program @param {string[]} args @param {import('node:child_process').SpawnSyncOptions} options
 */
export function step(program, args, options = {}) {
  const { status, error } = spawnSync(program, args, { cwd: root, stdio: ['inherit', 2, 2], ...options });
  if (status === 0) return;
  console.error(error?.message ?? `This step failed: ${[path.basename(program), ...args].join(' ')}`);
  process.exit(status ?? 1);
}

/** On Windows, npm is a batch file, which only a shell runs. @param {string[]} args */
export function npm(...args) {
  if (process.platform === 'win32') step(`npm "${args.join('" "')}"`, [], { shell: true });
  else step('npm', args);
}

/** @param {string} file */
const readJson = (file) => JSON.parse(readFileSync(path.join(root, file), 'utf8'));

/** Runs `npm ci` unless every library is there at its locked version. */
export function installLibraries() {
  const { packages } = readJson('package-lock.json');
  const isCurrent = Object.keys(packages[''].devDependencies).every((name) => {
    const manifest = `node_modules/${name}/package.json`;
    return (
      existsSync(path.join(root, manifest)) && readJson(manifest).version === packages[`node_modules/${name}`].version
    );
  });
  if (isCurrent) return;
  console.error('Installing libraries…');
  // The flags undo what a global install or a dry run passes down through the environment.
  npm('ci', '--ignore-scripts', '--include=dev', '--global=false', '--dry-run=false', '--prefix', '.');
}
