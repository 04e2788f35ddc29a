import type { Grade } from '../colour/colour';
import { applyChange, changesSources, type ProjectChange } from '../model/change';
import { TIERS, type Tier } from '../model/licence';
import { patchOf, samePatch } from '../model/patch';
import { hasTarget, isAddressable } from '../model/target';
import type { Project } from '../model/types';
import type { EngineStatus, Idle } from '../protocol/engine';
import { ChannelTest } from './channelTest';
import { ConsoleInput } from './console/consoleInput';
import { Output, type UniverseUse } from './output';
import { Picture } from './picture';
import { UNATTENDED } from './playback/footage';
import type { Scene } from './playback/player';
import type { FrameSampler } from './ports';
import { Rig } from './rig';
import type { DmxTransport, NetworkView } from './transport';

/** What outlasts a project. */
export interface Surroundings {
  readonly transport: DmxTransport;
  readonly sampler: FrameSampler;
  /** Whether a screen shows live values. */
  isWatched: boolean;
  previewId: string | null;
  tier: Tier;
  network: NetworkView;
}

/** One project, from `load` to the next: its picture, its fixtures, its console and its streams. */
export class Production {
  readonly picture: Picture;
  readonly rig = new Rig();
  readonly input = new ConsoleInput();
  readonly test = new ChannelTest(this.rig);
  readonly output: Output;
  outputOn = false;
  sending = false;

  private scene: Scene | null = null;
  private patchedTier: Tier | null = null;
  private patchPending = true;
  private unsettled = false;
  private idle: Idle | null = null;
  private hasBegun = false;
  private pictureChanges = NaN;
  private settledPicture = '';

  constructor(
    public project: Project | null,
    private readonly around: Surroundings,
  ) {
    this.picture = new Picture(project, around.sampler);
    this.output = new Output(around.transport, this.test);
  }

  change(change: ProjectChange): void {
    const before = this.project;
    if (!before) return;
    const project = (this.project = applyChange(before, change));
    const changesLineup = changesSources(change) || change.order !== undefined;
    if (changesLineup) this.picture.lineup.follow(project);
    if (project.output.artnetFirstUniverse !== before.output.artnetFirstUniverse) this.output.renumber();
    this.patchPending ||= !samePatch(before, project);
    if (!this.patchPending) this.rig.edit(project.fixtures);
    const isRenamed = project.project.name !== before.project.name;
    this.unsettled ||= this.patchPending || isRenamed || Boolean(change.input ?? change.mergeRules);
    // What a console overrides is shown against the app's grade.
    if (project.input.enabled && project.project.grade !== before.project.grade) this.input.changes++;
    // Patching is slow, so it waits until the next frame has gone, unless the edit may forbid that frame.
    if (!this.sending || project.output !== before.output) this.settle();
    else this.followPicture();
  }

  /** Brings the patch, the streams and the transport into line with the project and the switches. */
  settle(): void {
    const { project } = this;
    if (!project) return;
    const { tier } = this.around;
    // Without a licence nothing is sent, but the screens still show every level.
    const shownTier = tier === 'none' ? 'pro' : tier;
    const sameTier = tier === this.patchedTier;
    this.picture.lineup.permit(shownTier, this.outputOn);
    this.choose();
    if ((this.patchPending && this.hasMeansFor(project)) || !sameTier) {
      this.rig.repatch(project.fixtures, patchOf(project, shownTier));
      this.patchPending = false;
    }
    this.unsettled = false;
    this.settledPicture = this.pictureState();
    this.patchedTier = tier;
    this.input.configure(project.input, project.mergeRules);
    this.configure(project, this.outputOn && tier !== 'none' && project.output.protocol !== 'off');

    const uses = this.universesInUse(project, TIERS[shownTier].universes);
    const ready = this.ready(uses);
    this.idle = this.whyBarred(project) ?? this.whyWaiting(ready);
    const wasSending = this.sending;
    this.sending = this.outputOn && this.idle === null;
    // The last universe to go out of use still gets its dark frames.
    this.sending ||= wasSending && this.outputOn && ready.length === 0 && this.whyBarred(project) === null;
    if (wasSending && !this.sending) this.output.stop();
    const withheld = this.sending ? uses.filter((use) => !ready.includes(use)) : [];
    this.output.awaitsPicture = this.picture.isOpening();
    this.output.setUses(this.sending ? ready : uses, withheld, sameTier);
  }

  /** Moves the playheads, and asks for the cells' means, for the tick at `time`. */
  prepare(time: number): void {
    const { project } = this;
    if (!project) return;
    if (this.unsettled || this.patchPending) this.settle();
    this.choose();
    this.picture.advance(time, this.playback(), this.input.control.speed());
    this.supply(project);
    this.collect();
  }

  /** Gives the rig the newest means that have come. */
  collect(): void {
    this.picture.collect();
    this.picture.change(this.fadeMs());
    this.followPicture();
    this.picture.light(this.rig, this.sending);
  }

  /** The app's and the console's together. */
  master(): number {
    return (this.project?.project.master ?? 1) * this.input.control.master();
  }

  /** The console's playback. A clip that is to be sent from its first frame stands there while Dapple waits to send. */
  playback(): EngineStatus['input']['playback'] {
    this.hasBegun ||= this.picture.isReady() ? this.idle !== 'awaitingConsole' : this.idle === null;
    return this.hasBegun ? this.input.control.playback() : 'stop';
  }

  consoleGrade(): Grade | null {
    return this.project && this.input.control.gradeOver(this.project.project.grade);
  }

  status(): EngineStatus {
    const { tier, transport } = this.around;
    return {
      output: this.outputOn,
      idle: this.idle,
      blackout: this.output.blackout,
      playing: this.picture.playing,
      master: this.project?.project.master ?? 1,
      take: this.picture.status(),
      universes: tier === 'none' ? [] : this.output.health(),
      network: transport.health(),
      ...this.input.status(this.project),
      test: this.test.status(),
    };
  }

  /** Ends its streams and stops listening. */
  end(): void {
    const { project } = this;
    if (!project) return;
    this.picture.close();
    this.input.configure({ ...project.input, enabled: false }, []);
    this.configure(project, false);
    this.output.stop();
  }

  /** All that `settle` asks of the picture. A cut in mid-show changes none of it. */
  private pictureState(): string {
    const { picture } = this;
    return [
      picture.isOpening(),
      picture.isReady(),
      picture.isLocked(),
      picture.litPins(),
      this.awaitsConsoleSource(),
    ].join();
  }

  private followPicture(): void {
    if (this.picture.changes() === this.pictureChanges) return;
    this.pictureChanges = this.picture.changes();
    if (this.pictureState() !== this.settledPicture) this.settle();
  }

  private awaitsConsoleSource(): boolean {
    return !this.output.hasSent && this.input.control.sourceId !== null && this.picture.lineup.isChanging();
  }

  private choose(): void {
    this.picture.lineup.choose(this.input.control.sourceId, this.around.previewId);
  }

  /** A console's source that is heard before the first frame is on from that frame. */
  private fadeMs(): number {
    return this.idle === 'awaitingConsole' ? 0 : 1000 * (this.input.control.fade() ?? this.project?.project.fade ?? 0);
  }

  private supply(project: Project): void {
    const grade = this.consoleGrade() ?? project.project.grade;
    const scene = (this.scene ??= { fixtures: [], grade, ...UNATTENDED });
    scene.fixtures = project.fixtures;
    scene.grade = grade;
    scene.hasConsole = project.input.enabled;
    scene.isAttended = this.around.isWatched || scene.hasConsole;
    this.picture.supply(scene);
  }

  /** A fixture with new cells is patched only once they have been sampled, or it would send a black frame first. */
  private hasMeansFor(project: Project): boolean {
    const { picture } = this;
    if (picture.isOpening()) return true;
    this.supply(project);
    picture.collect();
    return picture.covers(project.fixtures);
  }

  /** The fixtures' universes count against the tier first, then those of merges, then those of tests. */
  private universesInUse({ output }: Project, allowed: number): UniverseUse[] {
    const merged = this.input.merges.map(({ universe }) => universe);
    return [...new Set([...this.rig.universes, ...merged, ...this.test.universes()])]
      .flatMap((universe) => {
        if (!isAddressable(universe, output)) return [];
        const channels = this.rig.channelsOf(universe);
        return [{ universe, hasTarget: hasTarget(universe, output), channels, merge: this.input.mergeOf(universe) }];
      })
      .slice(0, allowed)
      .sort((a, b) => a.universe - b.universe);
  }

  /** The universes whose levels are known. A merged one that began before its console was heard would send zeros. */
  private ready(uses: UniverseUse[]): UniverseUse[] {
    const { picture } = this;
    const isWhole = picture.isReady() && !picture.isLocked();
    const pins: (string | null)[] = isWhole ? [] : picture.litPins();
    const pinned = pins.length > 0 ? this.rig.compiled.filter(({ fixture }) => pins.includes(fixture.sourceId)) : [];
    const lit = new Set([...this.test.universes(), ...pinned.flatMap(({ patched }) => patched.universes)]);
    return uses.filter(({ universe, merge }) => {
      if (merge?.feed.awaited && !this.output.isStreaming(universe)) return false;
      return isWhole || (!picture.isOpening() && (merge !== null || lit.has(universe)));
    });
  }

  private whyBarred({ output }: Project): Idle | null {
    if (this.around.tier === 'none') return 'noLicence';
    if (output.protocol === 'off') return 'protocolOff';
    return this.picture.isLocked() && this.picture.litPins().length === 0 ? 'lockedGenerator' : null;
  }

  private whyWaiting(uses: UniverseUse[]): Idle | null {
    if (uses.length === 0 && !this.picture.isReady()) return 'noPicture';
    const isFirstFrame = !this.output.hasSent || uses.length === 0;
    if (this.outputOn && isFirstFrame && this.input.awaited() > 0) return 'awaitingConsole';
    if (this.outputOn && !this.sending && this.awaitsConsoleSource()) return 'awaitingConsole';
    return uses.length === 0 ? 'noUniverses' : null;
  }

  private configure({ project, output, input }: Project, active: boolean): void {
    const { transport, network } = this.around;
    const listen = { protocol: input.protocol, universes: this.input.universes() };
    transport.configure({ active, sourceName: `Dapple: ${project.name}`, output, listen, network });
    const address = network.blocked ? null : (transport.health().nic?.address ?? null);
    this.input.setReach({ address, answersPolls: active });
    if (!active) this.output.hasSent = false;
  }
}
