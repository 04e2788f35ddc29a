import { UNWATCHED, type EngineCommand, type Resumption } from '../protocol/engine';
import { Sampler } from '../sampling/sampler';
import { Checkpoints } from './checkpoint';
import { createClock } from './clock';
import { LiveEvents } from './liveEvents';
import type { Engine, EnginePorts } from './ports';
import { Production, type Surroundings } from './production';

export function createEngine<Media>(ports: EnginePorts<Media>): Engine<Media> {
  const { transport, openFrames, sampler = new Sampler(), emit } = ports;
  const around: Surroundings = {
    transport,
    sampler,
    isWatched: false,
    previewId: null,
    tier: 'none',
    network: { interfaces: [], blocked: false },
  };
  const clock = createClock();
  let production = new Production(null, around);
  let live = new LiveEvents(UNWATCHED, production, emit);
  let checkpoints = new Checkpoints(production, transport, emit);
  let busy = false;
  /** Whether the last tick left the cells' means ready for this one. */
  let prepared = false;
  let pictureChanges = NaN;
  let time = 0;

  transport.onPacket((incoming) => production.input.hear(incoming, time, production.project?.sources ?? []));

  const deckOf = ({ sourceId }: { sourceId: string }) => production.picture.lineup.find(sourceId);

  function obey(command: EngineCommand<Media>): void {
    switch (command.type) {
      case 'change':
        return production.change(command.change);
      case 'watch':
        live = new LiveEvents(command.watch, production, emit);
        around.isWatched = live.needsPicture();
        around.previewId = command.watch.previewId ?? null;
        return;
      case 'blackout':
        production.output.blackout = command.on;
        return;
      case 'play':
        production.picture.playing = command.on;
        return;
      case 'backToOne':
        return production.picture.backToOne();
      case 'seek':
        return deckOf(command)?.seek(1000 * command.seconds);
      case 'takeControl':
        return production.input.takeControl();
      case 'findNodes':
        return transport.findNodes((found) => emit({ type: 'nodes', found }));
      case 'testStep':
        return production.test.step(command.by);

      // Each of the rest can change what is sent, or where.
      case 'load':
        production.end();
        production = new Production(command.project, around);
        live = new LiveEvents(live.watch, production, emit);
        checkpoints = new Checkpoints(production, transport, emit);
        if (command.resume) resume(command.resume);
        break;
      case 'tier':
        around.tier = command.tier;
        break;
      case 'network':
        around.network = command.network;
        break;
      case 'media':
        deckOf(command)?.open(openFrames(command.media), command);
        break;
      case 'sourceMissing':
        deckOf(command)?.lose('missing');
        break;
      case 'mediaClosed':
        deckOf(command)?.lose('closed');
        break;
      case 'output':
        production.outputOn = command.on;
        break;
      case 'testSet':
        production.test.set(command.universe, command.address, command.value);
        break;
      case 'testChase':
        production.test.setChase(command.chase);
        break;
      case 'identify':
        production.test.identify.set(command.ids);
        break;
      case 'testRelease':
        production.test.release();
        break;
    }
    production.settle();
  }

  function resume({ commands, checkpoint }: Resumption): void {
    production.settle();
    commands.forEach(obey);
    if (checkpoint) checkpoints.resume(checkpoint);
  }

  function handle(command: EngineCommand<Media>): void {
    const wasSending = production.sending;
    const { awaitsPicture } = production.output;
    const { wanted } = production.picture.lineup;
    obey(command);
    const { project, sending, picture, input, output } = production;
    // What was prepared before sending began may be black, or a locked generator's picture.
    if (command.type === 'load' || (sending && !wasSending) || output.awaitsPicture !== awaitsPicture) prepared = false;
    // The master and the grade return in the same frame.
    if (command.type === 'takeControl') prepared = false;
    if (command.type === 'media' && !picture.isReady()) prepared = false;
    // The next frame has been made, but a cut or a jump is worth making it again for.
    const jumps = command.type === 'backToOne' || command.type === 'seek' || picture.lineup.wanted !== wanted;
    if (prepared && jumps) production.prepare(clock.nextSlot());
    if (command.type !== 'change' || command.change.project?.master !== undefined) touch();

    busy = sending || live.needsPicture() || picture.needsTicks() || input.isListening();
    clock.setRate(project && busy ? project.output.fps : null);
  }

  function touch(): void {
    live.touchStatus();
    checkpoints.touch();
  }

  function tick(now: number): number {
    if (!clock.startTick(now)) return clock.deadline();
    const { input, picture, rig } = production;
    // A clip plays on while nothing is sent, because its preview follows it.
    const runs = production.sending || live.needsPicture() || picture.needsTicks();
    const { playing } = picture;
    const masterBefore = production.master();
    const awaited = input.awaited();

    time = now;
    transport.receive(now);
    const master = production.master();
    if (production.test.advance(now)) touch();
    if (runs && !prepared) production.prepare(clock.slot());
    else if (runs) production.collect();
    const { sending } = production;
    // Levels are made only while the wire or a screen wants them.
    const wanted = sending || live.needsPicture();
    if (wanted) rig.render(master);
    const sends = sending && clock.startFrame();
    if (sends) production.output.send(now);
    if (sends || (runs && !sending)) picture.noteFrame();
    if (picture.changes() !== pictureChanges) touch();
    pictureChanges = picture.changes();

    transport.maintain(now);
    input.expire(now);
    checkpoints.publish(now, busy);
    live.publish(now);
    if (input.awaited() !== awaited) production.settle();

    if (runs) production.prepare(clock.nextSlot());
    prepared = runs;
    // The next frame's levels are made now, unless a fade is under way and would only make them again.
    if (wanted && master === masterBefore) rig.render(master);
    if (picture.playing !== playing) touch();
    return clock.deadline();
  }

  /** Whatever is thrown ends this engine, so the next one is first left the state as it stands. */
  function guarded<Input, Result>(work: (input: Input) => Result, input: Input): Result {
    try {
      return work(input);
    } catch (error) {
      checkpoints.publishNow();
      throw error;
    }
  }

  return {
    // A load that fails halfway has less to save than the show already holds.
    command: (command) => (command.type === 'load' ? handle(command) : guarded(handle, command)),
    tick: (now) => guarded(tick, now),
    close() {
      production.end();
      production = new Production(null, around);
      transport.close();
    },
  };
}
