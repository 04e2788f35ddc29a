// Stands in for a worklet runtime and the native objects, inside Hermes. Time passes only when the engine sleeps.
globalThis.play = ({ startEngineThread }, { steps, until }) => {
  let now = 0;
  const jobs = [];
  const sockets = {};
  let lastDescriptor = 2;
  let picture = { serial: 1, rgb: [0, 0, 0] };
  const log = { sent: [], posted: [], answers: [], calls: [] };
  const note =
    (name) =>
    (...args) =>
      void log.calls.push([name].concat(args).join(' '));

  const udp = {
    outgoing: new ArrayBuffer(1500),
    incoming: new ArrayBuffer(1500),
    open(address, port) {
      sockets[++lastDescriptor] = { port, waiting: [], dead: false };
      return { descriptor: lastDescriptor, portInUse: false };
    },
    join: (descriptor, group) => !note('join')(group),
    setSendBuffer() {},
    send(descriptor, address, port, length) {
      if (sockets[descriptor].dead) return 'dead';
      log.sent.push({
        time: now,
        descriptor,
        to: address + ':' + port,
        bytes: Array.from(new Uint8Array(udp.outgoing, 0, length)),
      });
      return 'ok';
    },
    receive(descriptor) {
      const bytes = sockets[descriptor].waiting.shift();
      if (!bytes) return undefined;
      new Uint8Array(udp.incoming).set(bytes);
      return { length: bytes.length, sender: '10.0.0.9' };
    },
    close: (descriptor) => delete sockets[descriptor],
  };
  const clock = {
    nowMs: () => now,
    sleepUntil: (ms) => (now = Math.max(now, ms)),
    raisePriority: note('raisePriority'),
  };
  const frames = {
    analysisPixels: new ArrayBuffer(4),
    readAnalysis() {
      if (!picture) throw new Error('The decoder broke.');
      new Uint8Array(frames.analysisPixels).set(picture.rgb);
      return picture.serial;
    },
  };
  const player = { state: 'held', setPlayback: note('setPlayback'), rewind: note('rewind') };
  const media = { frames, player, sink: 1, analysis: { width: 1, height: 1 } };

  globalThis.setTimeout = (job) => jobs.push(job);
  const natives = { clock, udp, connectivity: { pin: (descriptor, name) => note('pin')(name) }, sharesGroups: false };
  const deliver = startEngineThread(natives, '00112233-4455-4677-8899-aabbccddeeff', (message) =>
    message.name ? log.posted.push(JSON.parse(JSON.stringify(message.args[0]))) : log.answers.push(message),
  );
  const send = (command) => deliver({ name: 'command', args: [command] });

  const actions = {
    send,
    ask: (name) => deliver({ name, args: [], id: 1 }),
    showClip(rgb) {
      picture = { serial: picture.serial + 1, rgb };
      if (picture.serial === 2) send({ type: 'media', media, aspect: 1 });
    },
    breakDecoder: () => (picture = null),
    arrive: (bytes) =>
      Object.values(sockets)
        .find((socket) => socket.port === 5568)
        .waiting.push(bytes),
    suspend(ms) {
      now += ms;
      Object.values(sockets).forEach((socket) => (socket.dead = true));
    },
  };
  do {
    while (steps.length > 0 && steps[0][0] <= now) {
      const step = steps.shift();
      actions[step[1]](step[2]);
    }
    jobs.shift()();
  } while (now < until && jobs.length > 0);
  return Object.assign(log, { openSockets: Object.keys(sockets).length, running: jobs.length > 0 });
};
