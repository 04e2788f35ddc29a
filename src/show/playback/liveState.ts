import type { Checkpoint } from '../../engine/checkpoint';
import { slotOf } from '../../model/address';
import type { LiveCommand, Resumption } from '../../protocol/engine';

/** What a new engine needs beside the project: the switches and test values in force, and the last checkpoint. */
export function createLiveState() {
  const commands = new Map<string | number, LiveCommand>();
  let checkpoint: Checkpoint | null = null;

  return {
    note(command: LiveCommand): void {
      if (command.type === 'testSet') {
        const slot = slotOf(command.universe, command.address);
        if (command.value === null) commands.delete(slot);
        else commands.set(slot, command);
      } else if (command.type === 'testRelease') {
        for (const [key, { type }] of commands) if (type.startsWith('test')) commands.delete(key);
      } else if ('on' in command || command.type === 'testChase' || command.type === 'identify') {
        commands.set(command.type, command);
      }
    },
    keep(latest: Checkpoint): void {
      checkpoint = latest;
    },
    clear(): void {
      commands.clear();
      checkpoint = null;
    },
    resumption: (): Resumption => ({ commands: [...commands.values()], checkpoint }),
  };
}
