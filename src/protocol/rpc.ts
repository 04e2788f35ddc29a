import { Fault, messageOf } from '../model/fault';

/** A call, which has an id if it wants an answer, or the answer to one. */
export type Message = { name: string; args: unknown[]; id?: number } | { id: number; value?: unknown; fault?: string };

/** One direction of a pipe: a WebSocket, a worker's port or a worklet's queue. It keeps messages in order. */
export type Send = (message: Message) => void;

type Functions<T> = { [Name in keyof T]: (...args: never[]) => unknown };
type Answered<T extends Functions<T>> = {
  [Name in keyof T]: (...args: Parameters<T[Name]>) => Promise<Awaited<ReturnType<T[Name]>>>;
};

/**
 * One end of a pipe: it offers the `local` functions, and calls the other end's. A plain function runs and is answered
 * as its message arrives. RPC libraries go through promises for that, which a worklet runtime runs up to a frame late.
 */
export function createRpc<Remote extends Functions<Remote>, Local extends Functions<Local>>(send: Send, local: Local) {
  const unanswered = new Map<number, { resolve(value: unknown): void; reject(error: Error): void }>();
  let lastId = 0;

  const ask = (name: string, args: unknown[]) =>
    new Promise((resolve, reject) => {
      unanswered.set(++lastId, { resolve, reject });
      send({ name, args, id: lastId });
    });

  function run(name: string, args: unknown[]): unknown {
    if (!Object.prototype.hasOwnProperty.call(local, name)) throw new Error(`There is no request named ${name}.`);
    return Reflect.apply(local[name as keyof Local], local, args);
  }

  function answer(id: number, name: string, args: unknown[]): void {
    const succeed = (value: unknown) => send({ id, value });
    const fail = (error: unknown) => send({ id, fault: messageOf(error) });
    try {
      const result = run(name, args);
      if (result instanceof Promise) result.then(succeed, fail);
      else succeed(result);
    } catch (error) {
      fail(error);
    }
  }

  return {
    /** The other end's functions. A failure there rejects with a Fault here. */
    ask: new Proxy({} as Answered<Remote>, {
      // With a `then`, it would be taken for a promise.
      get: (_, name: string) => (name === 'then' ? undefined : (...args: unknown[]) => ask(name, args)),
    }),
    /** Calls the other end, and wants no answer. */
    tell: <Name extends keyof Remote & string>(name: Name, ...args: Parameters<Remote[Name]>) => send({ name, args }),
    receive(message: Message): void {
      if ('name' in message) {
        if (message.id === undefined) run(message.name, message.args);
        else answer(message.id, message.name, message.args);
        return;
      }
      const request = unanswered.get(message.id);
      unanswered.delete(message.id);
      if (message.fault === undefined) request?.resolve(message.value);
      else request?.reject(new Fault(message.fault));
    },
    /** The pipe has broken, so no answer will come. */
    giveUp(error: Error): void {
      unanswered.forEach(({ reject }) => reject(error));
      unanswered.clear();
    },
  };
}
