// Runs each test file in a network namespace of its own, with only loopback. Its packets cannot leave the machine, and
// it has sACN's and Art-Net's ports to itself.
import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { ForksPoolWorker, type PoolRunnerInitializer, type WorkerRequest } from 'vitest/node';

import { closedNetwork } from '../../scripts/programs.mjs';

const [program, ...words] = closedNetwork();

class ClosedWorker extends ForksPoolWorker {
  override name = 'closed';
  private child!: ChildProcess;
  private ended!: Promise<unknown>;

  override async start() {
    this.child = fork(this.entrypoint, {
      execPath: program,
      execArgv: [...words, process.execPath, ...this.execArgv],
      env: this.env,
      stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
      serialization: 'advanced',
    });
    this.ended = once(this.child, 'exit');
  }

  override async stop() {
    this.child.kill('SIGKILL');
    await this.ended;
  }

  override send(message: WorkerRequest) {
    this.child.send(message);
  }

  override on(event: string, listener: (value: unknown) => void) {
    this.child.on(event, listener);
  }

  override off(event: string, listener: (value: unknown) => void) {
    this.child.off(event, listener);
  }
}

/** Undefined where the system has no network namespaces. */
export const closedPool: PoolRunnerInitializer | undefined = program
  ? { name: 'closed', createPoolWorker: (options) => new ClosedWorker(options) }
  : undefined;
