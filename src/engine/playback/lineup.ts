import type { Tier } from '../../model/licence';
import { liveSource, pinnedIds } from '../../model/sources';
import type { Project, Source } from '../../model/types';
import { isLocked } from '../generators';
import type { Deck, Role } from './deck';
import { Fade, type Part } from './fade';

/** Each needs a decoder, and a phone has few. Any fainter ones fade out from the frame that they had reached. */
const MOST_CLIPS_PLAYING_OUT = 2;

/** It holds whole sources, since one that has been deleted may still be fading out. */
export interface SavedFade {
  parts: Part<Source | null>[];
  length: number;
  elapsed: number;
}

/** Decides each source's role: which is live, which are fading or pinned, and which wait. */
export class Lineup {
  /** The project's sources, and any that have left it but are still on the lamps. */
  decks: Deck[] = [];
  pinned: Deck[] = [];
  running: Deck[] = [];
  resting: Deck[] = [];
  previewed: Deck | null = null;
  wanted: Deck;
  readonly fade: Fade<Deck>;
  /** Counts the changes in any of these. */
  changes = 0;

  private listed = new Map<string | null, Deck>();
  private frozen: Deck[] = [];
  private appChoice: Deck;
  private consoleId: string | null = null;
  private previewId: string | null = null;
  private tier: Tier = 'pro';
  private isOutputOn = false;

  constructor(
    project: Project | null,
    private readonly createDeck: (source: Source | null) => Deck,
  ) {
    this.wanted = this.appChoice = this.list(project);
    this.fade = new Fade(this.wanted);
    this.cast();
  }

  find(id: string | null): Deck | undefined {
    return this.decks.find((deck) => deck.id() === id);
  }

  isLocked(deck: Deck): boolean {
    return isLocked(deck.generator && deck.generator.source, this.tier);
  }

  /** Whether another source is to go live as soon as it has means. */
  isChanging(): boolean {
    const { wanted } = this;
    return (
      wanted !== this.fade.live() && !this.isBarred(wanted) && !wanted.isMissing() && wanted.health !== 'interrupted'
    );
  }

  /** Whether it is fading out on a still frame, with no decoder. */
  isFrozen(deck: Deck): boolean {
    return this.frozen.includes(deck) && deck.means() !== null;
  }

  roleOf(deck: Deck): Role {
    if (this.running.includes(deck)) return 'running';
    if (deck === this.wanted && !this.isBarred(deck)) return 'waking';
    return deck === this.previewed ? 'previewed' : 'resting';
  }

  follow(project: Project): void {
    this.appChoice = this.list(project);
    this.cast();
  }

  /** A console's choice lies over the app's. */
  choose(consoleId: string | null, previewId: string | null): void {
    if (consoleId === this.consoleId && previewId === this.previewId) return;
    this.consoleId = consoleId;
    this.previewId = previewId;
    this.cast();
  }

  permit(tier: Tier, isOutputOn: boolean): void {
    if (tier === this.tier && isOutputOn === this.isOutputOn) return;
    this.tier = tier;
    this.isOutputOn = isOutputOn;
    this.cast();
  }

  /** Puts the wanted source live, if it is ready. With no picture to fade from, it cuts. */
  change(fadeMs: number): void {
    if (!this.isChanging() || !this.wanted.means() || this.running.some((deck) => deck.isResuming())) return;
    this.fade.start(this.wanted, this.fade.live().means() ? fadeMs : 0);
    this.cast();
  }

  advance(elapsed: number): void {
    if (!this.fade.isUnderWay()) return;
    this.fade.advance(elapsed);
    if (!this.fade.isUnderWay()) this.cast();
  }

  save(): SavedFade {
    const { parts, length, elapsed } = this.fade;
    return { parts: parts.map((part) => ({ ...part, source: part.source.source })), length, elapsed };
  }

  resume({ parts, length, elapsed }: SavedFade): void {
    const deckOf = (source: Source | null) => this.find(source && source.id) ?? this.add(source);
    Object.assign(this.fade, {
      parts: parts.map((part) => ({ ...part, source: deckOf(part.source) })),
      length,
      elapsed,
    });
    this.cast();
  }

  /** With Output off, a locked generator may go live, since it is only seen. */
  private isBarred(deck: Deck): boolean {
    return this.isOutputOn && this.isLocked(deck);
  }

  private add(source: Source | null): Deck {
    const deck = this.createDeck(source);
    this.decks.push(deck);
    return deck;
  }

  /** Returns the app's live source. */
  private list(project: Project | null): Deck {
    const listed = (this.listed = new Map<string | null, Deck>());
    for (const source of project?.sources ?? []) {
      const known = this.find(source.id);
      known?.follow(source);
      listed.set(source.id, known ?? this.add(source));
    }
    this.pinned = project ? pinnedIds(project).flatMap((id) => listed.get(id) ?? []) : [];
    return listed.get((project && liveSource(project)?.id) ?? null) ?? this.find(null) ?? this.add(null);
  }

  private cast(): void {
    const { listed } = this;
    this.wanted = listed.get(this.consoleId) ?? this.appChoice;
    this.previewed = listed.get(this.previewId) ?? null;
    this.running = [...new Set([...this.fade.parts.map(({ source }) => source), ...this.pinned])];
    this.frozen = this.fade.parts
      .slice(0, -1)
      .filter(({ source: deck }) => deck.source?.kind === 'video' && !this.pinned.includes(deck))
      .sort((a, b) => b.weight - a.weight)
      .slice(MOST_CLIPS_PLAYING_OUT)
      .map(({ source }) => source);
    const isKept = (deck: Deck) => listed.has(deck.id()) || deck === this.appChoice || this.running.includes(deck);
    for (const deck of this.decks) if (!isKept(deck)) deck.close();
    this.decks = this.decks.filter(isKept);
    this.resting = this.decks.filter((deck) => this.roleOf(deck) === 'resting');
    this.changes++;
  }
}
