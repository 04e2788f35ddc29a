import type { InputConfig, MergeRule } from '../../model/types';
import type { EngineStatus } from '../messages';
import type { IncomingLevels } from '../transport';
import { Control } from './control';
import { Merge } from './merge';

const INPUT_FIELDS = ['enabled', 'protocol', 'universe', 'startAddress'] as const;

/** Everything that consoles send: the control channels and the merged universes. */
export class ConsoleInput {
  control = new Control();
  /** In the order of their rules. */
  merges: Merge[] = [];
  /** Counts the changes that the screens would show. */
  changes = 0;

  private config: InputConfig | null = null;

  configure(config: InputConfig, rules: readonly MergeRule[]): void {
    const before = this.config;
    this.config = config;
    if (config.protocol !== before?.protocol) this.merges = [];
    if (INPUT_FIELDS.some((field) => config[field] !== before?.[field])) this.control = new Control();

    const modes = new Map(rules.map(({ universe, mode }) => [universe, mode]));
    this.merges = [...modes].flatMap(([universe, mode]) => {
      if (mode === 'off') return [];
      const merge = this.mergeOf(universe) ?? new Merge(universe);
      merge.setMode(mode);
      return [merge];
    });
    this.changes++;
  }

  isListening(): boolean {
    return this.config?.enabled === true || this.merges.length > 0;
  }

  universes(): number[] {
    const merged = this.merges.map(({ universe }) => universe);
    return this.config?.enabled ? [...new Set([this.config.universe, ...merged])] : merged;
  }

  mergeOf(universe: number): Merge | null {
    const { merges } = this;
    for (let at = 0; at < merges.length; at++) if (merges[at].universe === universe) return merges[at];
    return null;
  }

  hear(incoming: IncomingLevels, now: number): void {
    const { config, control } = this;
    if (config?.enabled && incoming.universe === config.universe) {
      if (control.take(incoming, config.startAddress)) this.changes++;
      if (control.feed.hear(incoming.sourceName, now)) this.changes++;
    }
    const merge = this.mergeOf(incoming.universe);
    merge?.take(incoming);
    if (merge?.feed.hear(incoming.sourceName, now)) this.changes++;
  }

  expire(now: number): void {
    if (this.control.feed.expire(now)) this.changes++;
    for (let at = 0; at < this.merges.length; at++) if (this.merges[at].feed.expire(now)) this.changes++;
  }

  /** Only what is lost is let go. A console that is still sending would be back a frame later, with a flash between. */
  takeControl(): void {
    if (this.control.feed.state === 'lost') this.control = new Control();
    for (const merge of this.merges) merge.release();
    this.changes++;
  }

  status(): Pick<EngineStatus, 'input' | 'merges'> {
    const { control } = this;
    return {
      input: {
        state: this.config?.enabled ? control.feed.state : 'off',
        sourceName: control.feed.sourceName,
        master: control.master(),
        playback: control.playback(),
      },
      merges: this.merges.map(({ universe, feed }) => ({ universe, state: feed.state, sourceName: feed.sourceName })),
    };
  }
}
