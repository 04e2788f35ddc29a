import type { Project } from '../../src/model/types';
import type { EngineCommand } from '../../src/protocol/engine';
import { startScriptedEngine } from '../support/scriptedEngine';

/** A command, a console's packet, or a number of ticks. */
export type Step = EngineCommand | { type: 'packet'; port: number; bytes: number[] } | number;

function written(value: unknown): unknown {
  // JavaScript engines may differ in the last digits of a power.
  if (value instanceof Float64Array) return value.map((each) => Math.round(each * 1000)).join();
  return value instanceof Uint8Array || value instanceof Uint32Array ? value.join() : value;
}

/** Returns a line for each packet and each event, in order. */
export function playScript({ project, steps }: { project: Project; steps: Step[] }): string[] {
  const lines: string[] = [];
  const { engine, arrive } = startScriptedEngine(project, {
    onSend: (address, port, packet) => lines.push(`${address}:${port} ${packet.join()}`),
    emit: (event) => lines.push(JSON.stringify(event, (_, value) => written(value))),
  });
  let now = 0;
  for (const step of steps) {
    if (typeof step === 'number') for (let tick = 0; tick < step; tick++) now = engine.tick(now);
    else if (step.type === 'packet') arrive(step.port, new Uint8Array(step.bytes));
    else engine.command(step);
  }
  engine.close();
  return lines;
}
