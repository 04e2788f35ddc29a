// A closed lighting network of two Linux network namespaces, where multicast and broadcast can reach nothing real.
//
//   app  eth0  10.77.0.1 ---- 10.77.0.2  eth0  rig
//        wlan0 10.78.0.1 ---- 10.78.0.2  wlan0
import { spawn, spawnSync, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

const IS_ROOT = process.getuid?.() === 0;
const NEW_NETWORK = ['unshare', '--net', ...(IS_ROOT ? [] : ['--map-root-user'])];
/** So that nothing outlives a test run that is killed. */
const DIE_WITH_PARENT = ['setpriv', '--pdeathsig', 'KILL'];

export const APP = '10.77.0.1';
export const RIG = '10.77.0.2';
export const BROADCAST = '10.77.0.255';

export const NO_LAB = 'Skipped: this needs Linux network namespaces, which cannot be made here.';

export function canMakeLab(): boolean {
  const [command, ...options] = NEW_NETWORK;
  return spawnSync(command, [...options, 'ip', 'link', 'add', 'type', 'veth']).status === 0;
}

/** For a command that refuses to run as root. The root of a user namespace has no other user to become. */
export function asNobody(command: string[]): string[] {
  const nobody = ['--reuid=65534', '--regid=65534', '--clear-groups'];
  const canChangeUser = IS_ROOT && spawnSync('setpriv', [...nobody, 'true']).status === 0;
  return [...(canChangeUser ? ['setpriv', ...nobody] : ['unshare', '--user']), ...DIE_WITH_PARENT, ...command];
}

export interface Program {
  child: ChildProcessWithoutNullStreams;
  stderr: string;
  /** Resolves to the exit status, which is null after a signal. */
  ended: Promise<number | null>;
  /** Resolves when standard error holds this text, and rejects if the program ends first. */
  said(text: string): Promise<void>;
  stop(signal?: NodeJS.Signals): Promise<unknown>;
}

export interface Side {
  start(command: string[], env?: Record<string, string>): Program;
  /** Runs a command whose words hold no spaces. Returns its output, and rejects if it fails. */
  run(line: string): Promise<string>;
}

export interface Lab {
  app: Side;
  rig: Side;
  /** Ends every program in the lab, which removes the namespaces. */
  close(): Promise<unknown>;
}

export function startProgram([command, ...words]: string[], env?: Record<string, string>): Program {
  const child = spawn(command, words, { env: { ...process.env, ...env } });
  const program: Program = {
    child,
    stderr: '',
    ended: once(child, 'close').then(() => child.exitCode),
    said: (text) =>
      new Promise((resolve, reject) => {
        const check = () => program.stderr.includes(text) && resolve();
        child.stderr.on('data', check);
        check();
        program.ended.then(() => reject(new Error(`${words.join(' ')} ended: ${program.stderr}`)), reject);
      }),
    stop(signal = 'SIGINT') {
      child.kill(signal);
      return program.ended;
    },
  };
  child.stderr.on('data', (chunk) => (program.stderr += chunk));
  // Writing to a program that has just ended is no fault.
  child.stdin.on('error', () => {});
  return program;
}

export async function openLab(): Promise<Lab> {
  const programs: Program[] = [];

  /** A namespace lives for as long as a process is in it. */
  async function openSide(unshare: string[]) {
    const holder = startProgram([...unshare, 'sh', '-c', 'ip link set lo up && echo ready >&2 && exec cat']);
    programs.push(holder);
    await holder.said('ready');
    const { pid } = holder.child;
    const enter = ['nsenter', `--target=${pid}`, '--net', ...(IS_ROOT ? [] : ['--user', '--preserve-credentials'])];
    const side: Side = {
      start(command, env) {
        const program = startProgram([...enter, ...DIE_WITH_PARENT, ...command], env);
        programs.push(program);
        return program;
      },
      async run(line) {
        const program = side.start(line.split(' '));
        const output = await program.child.stdout.toArray();
        if ((await program.ended) !== 0) throw new Error(`${line} failed: ${program.stderr}`);
        return output.join('');
      },
    };
    return { ...side, pid, enter };
  }

  const app = await openSide(NEW_NETWORK);
  const rig = await openSide([...app.enter, 'unshare', '--net']);
  for (const [name, subnet] of Object.entries({ wlan0: '10.78.0', eth0: '10.77.0' })) {
    await app.run(`ip link add ${name} type veth peer name ${name} netns ${rig.pid}`);
    for (const [at, side] of [app, rig].entries()) {
      await side.run(`ip address add ${subnet}.${at + 1}/24 broadcast + dev ${name}`);
      await side.run(`ip link set ${name} up`);
    }
  }
  // A link counts as running only a moment after it is set up.
  for (const side of [app, rig]) {
    while ((await side.run('ip -brief link')).match(/ UP /g)?.length !== 2) await setTimeout(20);
  }
  return { app, rig, close: () => Promise.all(programs.map((program) => program.stop('SIGKILL'))) };
}

/** The command that runs a TypeScript file in one process. */
export const script = (path: string, ...words: string[]): string[] => [
  process.execPath,
  '--import',
  'tsx',
  path,
  ...words,
];
