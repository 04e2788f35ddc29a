import { findSource } from '../../model/sources';
import type { InputConfig, MergeRule, Project, Source } from '../../model/types';
import type { EngineStatus } from '../../protocol/engine';
import type { IncomingLevels } from '../transport';
import { Control, type SavedControl } from './control';
import type { Feed } from './feed';
import { Merge, type SavedMerge } from './merge';

/** A console that stands still repeats sACN within a second. An Art-Net one may first have to find Dapple by a poll. */
const WAIT_MS = { sacn: 1200, artnet: 4500 };

/** Time enough for the app's master and grade to reach the levels once a console's have been released. */
const HANDOVER_MS = 250;

export interface SavedInput {
  control: SavedControl;
  merges: SavedMerge[];
}

/** How a console can reach Dapple. */
interface Reach {
  /** That of the interface in use. */
  address: string | null;
  answersPolls: boolean;
}

/** Everything that consoles send: the control channels and the merged universes. */
export class ConsoleInput {
  control = new Control();
  /** In the order of their rules. */
  merges: Merge[] = [];
  /** Counts the changes that the screens would show. */
  changes = 0;

  private config: InputConfig | null = null;
  private feeds: Feed[] = [];
  private address: string | null = null;
  private waitMs = Infinity;
  /** When the control channels were released, for as long as the handover lasts. NaN until the next tick. */
  private releasedAt: number | null = null;

  configure(config: InputConfig, rules: readonly MergeRule[]): void {
    const before = this.config;
    this.config = config;
    if (before?.enabled && !config.enabled) {
      this.control = new Control();
      this.handOver(NaN);
    }
    this.control.listenAt(config);

    const modes = new Map(rules.map(({ universe, mode }) => [universe, mode]));
    this.merges = [...modes].flatMap(([universe, mode]) => {
      if (mode === 'off') return [];
      const merge = this.mergeOf(universe) ?? new Merge(universe, mode);
      merge.setMode(mode);
      return [merge];
    });
    this.feeds = [...(config.enabled ? [this.control] : []), ...this.merges].map(({ feed }) => feed);
    this.changes++;
  }

  /** Silence proves that there is no console only for as long as one could have reached Dapple in the same way. */
  setReach({ address, answersPolls }: Reach): void {
    const protocol = this.config?.protocol ?? 'sacn';
    const waitMs = protocol === 'artnet' && !answersPolls ? Infinity : WAIT_MS[protocol];
    if (address !== this.address || waitMs !== this.waitMs) for (const feed of this.feeds) feed.waitAgain();
    this.address = address;
    this.waitMs = waitMs;
  }

  isListening(): boolean {
    return this.feeds.length > 0;
  }

  /** How many universes have neither been heard nor been listened to for long enough. */
  awaited(): number {
    let count = 0;
    for (let at = 0; at < this.feeds.length; at++) if (this.feeds[at].awaited) count++;
    return count;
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

  hear(incoming: IncomingLevels, now: number, sources: readonly Source[]): void {
    const { config, control } = this;
    if (config?.enabled && incoming.universe === config.universe && incoming.length >= config.startAddress) {
      if (!control.feed.isPartial(incoming) && control.take(incoming, config, sources)) this.changes++;
      if (control.feed.hear(incoming, now)) this.changes++;
    }
    const merge = this.mergeOf(incoming.universe);
    if (!merge) return;
    if (!merge.feed.isPartial(incoming)) merge.take(incoming);
    if (merge.feed.hear(incoming, now)) this.changes++;
  }

  /** After each tick's frame. */
  expire(now: number): void {
    this.control.catchUp();
    if (this.releasedAt !== null) {
      const since = Number.isNaN(this.releasedAt) ? now : this.releasedAt;
      this.handOver(now - since < HANDOVER_MS ? since : null);
    }
    for (let at = 0; at < this.feeds.length; at++) if (this.feeds[at].advance(now, this.waitMs)) this.changes++;
  }

  /** Lets go of what is lost. A console that is still sending keeps its levels. */
  takeControl(): void {
    if (this.control.feed.state === 'lost') {
      this.control.release();
      this.handOver(NaN);
    }
    for (const merge of this.merges) if (merge.feed.state === 'lost') merge.release();
    this.changes++;
  }

  status(project: Project | null): Pick<EngineStatus, 'input' | 'merges'> {
    const { control } = this;
    return {
      input: {
        state: this.config?.enabled ? control.feed.state : 'off',
        sourceName: control.feed.sourceName,
        master: control.master(),
        playback: control.playback(),
        overrides: project ? control.overridden(project.project.grade) : [],
        sourceId: (project && findSource(project, control.sourceId)?.id) ?? null,
        speed: control.speed(),
        fade: control.fade(),
      },
      merges: this.merges.map(({ universe, feed }) => ({ universe, state: feed.state, sourceName: feed.sourceName })),
    };
  }

  /** Differs from the last tick's whenever `save` would. */
  version(): number {
    let version = this.changes;
    for (let at = 0; at < this.merges.length; at++) version += this.merges[at].changes;
    return version;
  }

  save(): SavedInput {
    return { control: this.control.save(), merges: this.merges.map((merge) => merge.save()) };
  }

  resume({ control, merges }: SavedInput): void {
    if (this.config?.enabled) this.control.resume(control);
    for (const saved of merges) this.mergeOf(saved.universe)?.resume(saved);
    const wasSwitchedOff = !this.config?.enabled && control.feed.state !== 'waiting';
    if (wasSwitchedOff) this.handOver(NaN);
  }

  /** What releasing the master and grade does to Dapple's own levels takes no LTP channel from a console. */
  private handOver(releasedAt: number | null): void {
    this.releasedAt = releasedAt;
    for (const merge of this.merges) merge.keepChannels();
  }
}
