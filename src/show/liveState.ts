import type { EngineStatus, LiveCommand } from '../engine/messages';
import { slotOf } from '../model/address';

/** The switches and test values that are in force, so that a new engine can be given them. */
export function createLiveState() {
  const commands = new Map<string | number, LiveCommand>();

  return {
    note(command: LiveCommand): void {
      if (command.type === 'testSet') commands.set(slotOf(command.universe, command.address), command);
      else if (command.type === 'testRelease') {
        for (const [key, { type }] of commands) if (type.startsWith('test')) commands.delete(key);
      } else if ('on' in command || command.type === 'testChase') commands.set(command.type, command);
    },
    /** A clip that has ended switches Play off by itself. */
    hear({ playing }: EngineStatus): void {
      commands.set('play', { type: 'play', on: playing });
    },
    clear: (): void => commands.clear(),
    output: (): LiveCommand => commands.get('output') ?? { type: 'output', on: false },
    others: (): LiveCommand[] => [...commands.values()].filter(({ type }) => type !== 'output'),
  };
}
