import type { Fixture, Project } from '../model/types';
import type { EngineStatus, TakeStatus } from '../protocol/engine';
import { Blend } from './blend';
import { covers } from './playback/aim';
import { Deck, type SavedPlayhead } from './playback/deck';
import { Lineup, type SavedFade } from './playback/lineup';
import type { Scene } from './playback/player';
import { elapsedIn, type Playback } from './playback/playhead';
import { Standby } from './playback/standby';
import type { FrameSampler } from './ports';
import type { Rig } from './rig';

const CONSOLE_PLAYBACK = { cue: 'cue', stop: 'hold', play: 'play' } as const;

export interface SavedPicture {
  fade: SavedFade;
  playheads: { id: string | null; playhead: SavedPlayhead | null }[];
}

const hasEnded = (deck: Deck) => deck.player !== null && deck.player.playhead.ended;
const hasCome = (deck: Deck) => deck.player !== null || deck.isMissing();
const idsOf = (decks: readonly Deck[]) => decks.flatMap((deck) => deck.id() ?? []);
const isMedia = (deck: Deck) => deck.isMedia();

/** Plays the project's sources, and gives the rig what each fixture is to show. */
export class Picture {
  readonly lineup: Lineup;
  /** The app's own Play. */
  playing = true;

  private readonly standby = new Standby();
  private readonly blends = new Map<string | null, Blend>();
  private playback: Playback | null = null;
  private time = NaN;
  /** Whether the sources that were running at the start have all given a frame, or are known to have none. */
  private hasOpened = false;
  private takeovers = 0;
  private healthChanges = 0;

  constructor(project: Project | null, sampler: FrameSampler) {
    const onReplace = (deck: Deck, joins: boolean) => {
      this.takeovers++;
      if (!joins && deck.role === 'running') this.playing ||= this.hasRunOut();
    };
    this.lineup = new Lineup(project, (source) => new Deck(source, sampler, onReplace));
  }

  /** Differs from the last tick's whenever `status` may. */
  changes(): number {
    return this.lineup.changes + this.takeovers + this.healthChanges;
  }

  isOpening(): boolean {
    this.hasOpened ||= this.lineup.running.every(hasCome);
    return !this.hasOpened;
  }

  /** Whether the live source has a frame. */
  isReady(): boolean {
    return !this.isOpening() && this.lineup.fade.live().player !== null;
  }

  isLocked(): boolean {
    return this.lineup.isLocked(this.lineup.fade.live());
  }

  /** The pinned sources that can be sent. */
  litPins(): string[] {
    const { lineup } = this;
    return idsOf(lineup.pinned.filter((deck) => deck.player && !lineup.isLocked(deck)));
  }

  /** Whether it has work to do even while nothing is sent or shown. */
  needsTicks(): boolean {
    const { lineup } = this;
    return lineup.decks.some(isMedia) || lineup.isChanging() || lineup.fade.isUnderWay();
  }

  /** Whether no running source has yet to sample a cell of these fixtures, apart from those that cannot. */
  covers(fixtures: readonly Fixture[]): boolean {
    return this.lineup.running.every((deck) => {
      const means = deck.means();
      return (
        !means || deck.health === 'interrupted' || this.lineup.isFrozen(deck) || covers(means.aim.layout, fixtures)
      );
    });
  }

  backToOne(): void {
    for (const deck of this.lineup.running) deck.backToOne();
  }

  noteFrame(): void {
    const { running } = this.lineup;
    for (let at = 0; at < running.length; at++) running[at].noteFrame();
  }

  /** Moves the playheads and the fade for the tick at `time`. */
  advance(time: number, fromConsole: EngineStatus['input']['playback'], consoleSpeed: number | null): void {
    const { lineup } = this;
    const elapsed = elapsedIn(time - this.time);
    // A fade that was under way when an engine failed stands still until its sources are back.
    this.time = this.isOpening() ? NaN : time;
    lineup.advance(elapsed);
    this.standby.advance(elapsed);

    const playback = fromConsole !== 'app' ? CONSOLE_PLAYBACK[fromConsole] : this.playing ? 'play' : 'hold';
    const isStarting = playback === 'play' && this.playback !== 'play';
    const { decks, fade, wanted } = lineup;
    for (let at = 0; at < decks.length; at++) {
      const deck = decks[at];
      const role = lineup.roleOf(deck);
      // One that is fading out keeps the speed that it had.
      if (deck === fade.live() || deck === wanted) deck.consoleSpeed = consoleSpeed;
      else if (!fade.has(deck)) deck.consoleSpeed = null;
      if (role === 'running' && isStarting && (this.playback === 'cue' || hasEnded(deck))) deck.backToOne();
      deck.advance(time, role, playback === 'play' && lineup.isFrozen(deck) ? 'hold' : playback);
    }
    this.playback = playback;
    if (playback !== 'play' || !this.hasRunOut()) return;
    this.playing = false;
    // So that a Play before the next tick still starts the clip again.
    if (fromConsole === 'app') this.playback = null;
  }

  supply(scene: Scene): void {
    const { lineup } = this;
    const { decks, resting } = lineup;
    for (let at = 0; at < decks.length; at++) {
      if (lineup.isFrozen(decks[at])) decks[at].suspend();
      else if (!resting.includes(decks[at])) decks[at].supply(scene);
    }
    this.standby.supply(lineup, scene);
  }

  /** Takes the decoders' answers. */
  collect(): void {
    const { decks } = this.lineup;
    for (let at = 0; at < decks.length; at++) {
      const { health } = decks[at];
      decks[at].collect();
      if (decks[at].health !== health) this.healthChanges++;
    }
  }

  /** Puts the wanted source live, if it is ready. */
  change(fadeMs: number): void {
    const { lineup } = this;
    const { fade } = lineup;
    if (!lineup.isChanging()) return;
    const [live, hadRunOut] = [fade.live(), this.hasRunOut()];
    lineup.change(fadeMs);
    if (!hadRunOut || fade.live() === live) return;
    // Only a Pause carries over to a new source. The end of the last clip does not, and that clip stays at its end.
    this.playing = true;
    this.playback = 'play';
  }

  /** Fixtures hold while their source is on its way. One that is missing is black, as is a locked one that is sent. */
  light(rig: Rig, isSending: boolean): void {
    const { fade, pinned } = this.lineup;
    const mix = this.blendFor(null);
    let isWhole = true;
    for (let at = 0; at < fade.parts.length && isWhole; at++) {
      isWhole = this.addTo(mix, fade.parts[at].source, fade.parts[at].weight, isSending);
    }
    if (isWhole) rig.take(mix);
    for (let at = 0; at < pinned.length; at++) {
      const blend = this.blendFor(pinned[at].id());
      if (this.addTo(blend, pinned[at], 1, isSending)) rig.take(blend);
    }
  }

  status(): TakeStatus {
    const { lineup } = this;
    const { wanted, fade, decks, pinned } = lineup;
    return {
      wantedId: wanted.id(),
      liveId: fade.live().id(),
      fadingIds: idsOf(fade.parts.slice(0, -1).map(({ source }) => source)),
      pinnedIds: idsOf(pinned),
      lockedIds: idsOf(decks.filter((deck) => lineup.isLocked(deck))),
      health: Object.fromEntries(
        decks.filter(({ health }) => health !== 'ready').map((deck) => [deck.id(), deck.health]),
      ),
    };
  }

  /** With each playhead where it will stand in `lead` milliseconds. */
  save(lead: number): SavedPicture {
    const { lineup } = this;
    const isPlaying = this.playback === 'play';
    const playheads = lineup.running.map((deck) => ({ id: deck.id(), playhead: deck.save(lead, isPlaying) }));
    return { fade: lineup.save(), playheads };
  }

  resume({ fade, playheads }: SavedPicture): void {
    this.lineup.resume(fade);
    for (const { id, playhead } of playheads) this.lineup.find(id)?.resume(playhead);
    this.hasOpened = false;
  }

  close(): void {
    for (const deck of this.lineup.decks) deck.close();
  }

  /** A clip that ends switches Play off only if nothing else is still running. */
  private hasRunOut(): boolean {
    return this.lineup.running.every(hasEnded);
  }

  private blendFor(sourceId: string | null): Blend {
    const blend = this.blends.get(sourceId) ?? new Blend(sourceId);
    this.blends.set(sourceId, blend);
    blend.begin();
    return blend;
  }

  private addTo(blend: Blend, deck: Deck, weight: number, isSending: boolean): boolean {
    const means = deck.means();
    blend.add(isSending && this.lineup.isLocked(deck) ? null : means, weight);
    return means !== null || deck.isMissing();
  }
}
