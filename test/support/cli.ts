import { spawn } from 'node:child_process';
import { mkdirSync, mkdtempSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';

import type { Licence, Tier } from '../../src/model/licence';
import { megabytesOf } from './processes';

const ROOT = join(__dirname, '../..');
export const BUILT_LAUNCHER = join(ROOT, 'dist/launcher.cjs');
/** Stand-ins come first, so that no test opens this computer's browser or changes its power settings. */
const PATH = `${join(__dirname, 'standIns')}${delimiter}${process.env.PATH}`;

interface RunOptions {
  /** The data folder. Without one, a fresh one with no licence. */
  home?: string;
  env?: Record<string, string>;
  /** Null leaves standard input open. */
  input?: string | null;
  cwd?: string;
  /** Runs the build whose LicenceService is scripted. */
  scripted?: boolean;
  /** A program and its arguments, which then run the command. */
  wrapper?: string[];
}

const leftovers: (() => void)[] = [];

/** Ends the processes and removes the folders that were made here. */
export function cleanUp(): void {
  for (const remove of leftovers.splice(0).reverse()) remove();
}
process.once('exit', cleanUp);

export function tempFolder(): string {
  const folder = realpathSync(mkdtempSync(join(tmpdir(), 'dapple-test-')));
  leftovers.push(() => rmSync(folder, { recursive: true, force: true, maxRetries: 5 }));
  return folder;
}

/** Writes text as it is and anything else as JSON, making the folder. Returns the path. */
export function putFile(path: string, content: unknown): string {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, typeof content === 'string' ? content : JSON.stringify(content));
  return path;
}

export function putLicence(home: string, licence: Partial<Licence> & Pick<Licence, 'tier'>): void {
  const kind = licence.expiresAt ? 'year' : 'lifetime';
  const verifiedAt = new Date().toISOString();
  putFile(join(home, 'licence.json'), { formatVersion: 1, kind, expiresAt: null, verifiedAt, ...licence });
}

export function homeWith(tier: Tier): string {
  const home = tempFolder();
  if (tier !== 'none') putLicence(home, { tier });
  return home;
}

/** Starts the built `dapple` command. `output` grows as it prints. */
export function spawnDapple(args: string[], options: RunOptions = {}) {
  const { home = tempFolder(), env, input, cwd, scripted, wrapper = [] } = options;
  const command = join(ROOT, scripted ? 'build/test-host' : 'dist', 'cli.cjs');
  const [program, ...words] = [...wrapper, process.execPath, command, ...args];
  const child = spawn(program, words, { cwd, env: { ...process.env, PATH, DAPPLE_HOME: home, ...env } });
  leftovers.push(() => child.kill('SIGKILL'));
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  child.stdin.on('error', () => null);
  if (input !== null) child.stdin.end(input);
  const ended = new Promise<typeof output & { status: number | null }>((resolve) =>
    child.once('close', (status) => resolve({ status, ...output })),
  );
  return {
    child,
    output,
    ended,
    megabytes: () => megabytesOf(child.pid),
    stop(signal: NodeJS.Signals = 'SIGINT') {
      child.kill(signal);
      return ended;
    },
  };
}

export const runDapple = (args: string[], options?: RunOptions) => spawnDapple(args, options).ended;

/** Starts the app's host on a free port, and resolves once it has printed its address. */
export async function startHost(options: RunOptions = {}, command = 'start') {
  const host = spawnDapple([command, '--no-open', '--port', '0'], options);
  const address = await new Promise<string>((resolve, reject) => {
    host.child.stdout.on('data', () => host.output.stdout.endsWith('\n') && resolve(host.output.stdout.trim()));
    void host.ended.then(({ stderr }) => reject(new Error(`The host did not start: ${stderr}`)));
  });
  return { ...host, address };
}
