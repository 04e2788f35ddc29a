import type { Grade } from '../colour/colour';
import { applyChange, type ProjectChange } from '../model/change';
import { TIERS, type Tier } from '../model/licence';
import { patchOf, samePatch } from '../model/patch';
import { liveSource } from '../model/sources';
import { hasTarget, isAddressable } from '../model/target';
import type { Project } from '../model/types';
import { ChannelTest } from './channelTest';
import { ConsoleInput } from './console/consoleInput';
import type { EngineStatus, Idle } from './messages';
import { Output, type Route } from './output';
import { Picture } from './picture';
import { covers } from './playback/aim';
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
  /** Whether the first frame is no longer just on its way. */
  sourceMissing = false;

  private scene: Scene | null = null;
  private patchedTier: Tier | null = null;
  private patchPending = true;
  private unsettled = false;
  private idle: Idle | null = null;
  private hasBegun = false;

  constructor(
    public project: Project | null,
    private readonly around: Surroundings,
  ) {
    this.picture = new Picture(around.sampler);
    this.output = new Output(around.transport, this.test);
    if (project) this.picture.follow(liveSource(project));
  }

  change(change: ProjectChange): void {
    const before = this.project;
    if (!before) return;
    const project = (this.project = applyChange(before, change));
    if (liveSource(project) !== liveSource(before)) this.picture.follow(liveSource(project));
    if (project.output.artnetFirstUniverse !== before.output.artnetFirstUniverse) this.output.renumber();
    this.patchPending ||= !samePatch(before, project);
    if (!this.patchPending) this.rig.edit(project.fixtures);
    const isRenamed = project.project.name !== before.project.name;
    this.unsettled ||= this.patchPending || isRenamed || Boolean(change.input ?? change.mergeRules);
    // What a console overrides is shown against the app's grade.
    if (project.input.enabled && project.project.grade !== before.project.grade) this.input.changes++;
    // Patching is slow, so it waits until the next frame has gone, unless the edit may forbid that frame.
    if (!this.sending || project.output !== before.output || liveSource(project) !== liveSource(before)) this.settle();
  }

  /** Brings the patch, the streams and the transport into line with the project and the switches. */
  settle(): void {
    const { project } = this;
    if (!project) return;
    const { tier } = this.around;
    // Without a licence nothing is sent, but the screens still show every level.
    const shownTier = tier === 'none' ? 'pro' : tier;
    const sameTier = tier === this.patchedTier;
    if ((this.patchPending && this.hasMeansFor(project)) || !sameTier) {
      this.rig.repatch(project.fixtures, patchOf(project, shownTier));
      this.patchPending = false;
    }
    this.unsettled = false;
    this.patchedTier = tier;
    this.input.configure(project.input, project.mergeRules);
    this.configure(project, this.outputOn && tier !== 'none' && project.output.protocol !== 'off');

    const routes = this.routes(project, TIERS[shownTier].universes);
    const ready = this.ready(routes);
    this.idle = this.whyBarred(project) ?? this.whyWaiting(ready);
    const wasSending = this.sending;
    this.sending = this.outputOn && this.idle === null;
    // The last universe to go out of use still gets its dark frames.
    this.sending ||= wasSending && this.outputOn && ready.length === 0 && this.whyBarred(project) === null;
    if (wasSending && !this.sending) this.output.stop();
    const withheld = this.sending ? routes.filter((route) => !ready.includes(route)) : [];
    this.output.awaitsPicture = !this.picture.isReady() && !this.sourceMissing;
    this.output.route(this.sending ? ready : routes, withheld, sameTier);
  }

  /** Moves the playhead, and asks for the cells' means, for the tick at `time`. */
  prepare(time: number): void {
    const { project } = this;
    if (!project) return;
    if (this.unsettled || this.patchPending) this.settle();
    this.picture.advance(time, this.playback());
    this.supply(project);
    this.collect();
  }

  /** Gives the rig the newest means that have come. */
  collect(): void {
    if (this.picture.collect()) this.settle();
    const means = this.picture.means();
    if (means) this.rig.take(means);
  }

  /** The console's playback. A clip that is to be sent from its first frame stands there while Dapple waits to send. */
  playback(): EngineStatus['input']['playback'] {
    this.hasBegun ||= this.picture.isReady() && this.idle !== 'awaitingConsole';
    return this.hasBegun ? this.input.control.playback() : 'stop';
  }

  consoleGrade(): Grade | null {
    return this.project && this.input.control.gradeOver(this.project.project.grade);
  }

  status(): EngineStatus {
    const { tier, transport } = this.around;
    const liveId = (this.project && liveSource(this.project)?.id) ?? null;
    return {
      output: this.outputOn,
      idle: this.idle,
      blackout: this.output.blackout,
      playing: this.picture.playing,
      source: this.picture.health(),
      take: { wantedId: liveId, liveId, fadingIds: [] },
      universes: tier === 'none' ? [] : this.output.health(),
      network: transport.health(),
      ...this.input.status(this.project?.project.grade),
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

  private supply(project: Project): void {
    const grade = this.consoleGrade() ?? project.project.grade;
    const scene = (this.scene ??= { fixtures: [], grade, isAttended: false });
    scene.fixtures = project.fixtures;
    scene.grade = grade;
    scene.isAttended = this.around.isWatched || project.input.enabled;
    this.picture.supply(scene);
  }

  /** A fixture with new cells is patched only once they have been sampled, or it would send a black frame first. */
  private hasMeansFor(project: Project): boolean {
    const { picture } = this;
    if (!picture.isReady() || picture.health() === 'interrupted') return true;
    this.supply(project);
    picture.collect();
    const means = picture.means();
    return !means || covers(means.aim.layout, project.fixtures);
  }

  /** The fixtures' universes count against the tier first, then those of merges, then those of tests. */
  private routes({ output }: Project, allowed: number): Route[] {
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

  /** The routes whose levels are known. A merged universe that began before its console was heard would send zeros. */
  private ready(routes: Route[]): Route[] {
    const tested = new Set(this.test.universes());
    return routes.filter(({ universe, merge }) => {
      if (merge?.feed.awaited && !this.output.isStreaming(universe)) return false;
      return this.picture.isReady() || (this.sourceMissing && (merge !== null || tested.has(universe)));
    });
  }

  private whyBarred({ output }: Project): Idle | null {
    if (this.around.tier === 'none') return 'noLicence';
    if (output.protocol === 'off') return 'protocolOff';
    return this.picture.isLocked(this.around.tier) ? 'lockedGenerator' : null;
  }

  private whyWaiting(routes: Route[]): Idle | null {
    if (routes.length === 0 && !this.picture.isReady()) return 'noPicture';
    const isFirstFrame = !this.output.hasSent || routes.length === 0;
    if (this.outputOn && isFirstFrame && this.input.awaited() > 0) return 'awaitingConsole';
    return routes.length === 0 ? 'noUniverses' : null;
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
