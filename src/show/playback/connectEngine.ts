import type { EngineListener, EngineRequests } from '../../engine/thread';
import { messageOf } from '../../model/fault';
import type { EngineCommand } from '../../protocol/engine';
import { createRpc } from '../../protocol/rpc';
import type { StartThread } from '../ports';

export type EngineConnection<Media> = ReturnType<typeof connectEngine<Media>>;

/** Starts an engine's thread, and returns the show's end of the pipe to it. */
export function connectEngine<Media>(startThread: StartThread, cid: string, listener: EngineListener) {
  let hasFailed = false;

  function onFailure(message: string): void {
    if (hasFailed) return;
    hasFailed = true;
    rpc.giveUp(new Error(message));
    // The next engine needs this one's ports.
    if (thread.end) void thread.end().then(() => listener.onFailure(message));
    else listener.onFailure(message);
  }

  const rpc = createRpc<EngineRequests<Media>, EngineListener>((message) => thread.send(message), {
    ...listener,
    onFailure,
  });
  const thread = startThread(cid, rpc.receive, (error) => onFailure(messageOf(error)));

  /** A failed engine has nothing left to finish. */
  async function finish(request: 'catchUp' | 'close'): Promise<void> {
    if (!hasFailed) await rpc.ask[request]().catch(() => undefined);
  }

  return {
    command: (command: EngineCommand<Media>): void => rpc.tell('command', command),
    renewSockets: (): void => rpc.tell('renewSockets'),
    /** Resolves once the engine has obeyed every command so far, or has failed. */
    settled: (): Promise<void> => finish('catchUp'),
    /** Resolves once the goodbye packets have left. */
    async close(): Promise<void> {
      await finish('close');
      await thread.end?.();
    },
  };
}
