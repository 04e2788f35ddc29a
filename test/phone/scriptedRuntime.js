// Stands in for a worklet runtime and the native objects, inside Hermes. Time passes only when the engine sleeps.
globalThis.play = ({ startEngineThread }, { steps, until }) => {
  let now = 0;
  const jobs = [];
  const sockets = {};
  let lastDescriptor = 2;
  let isBroken = false;
  const log = { sent: [], posted: [], answers: [], calls: [], shown: [] };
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
  // Each reader of a clip always has its next frames, 25 to a second, and all of the clip's one colour.
  const readers = [];
  const clipOf = (rgb) => ({
    clip: { reader: { read() {} }, seconds: 3600 },
    frames: {
      openReader: (capacity) => readers.push({ rgb, capacity, released: 0 }) - 1,
      stateOf() {
        if (isBroken) throw new Error('The decoder broke.');
        return 'reading';
      },
      countOf: (reader) => readers[reader].released + readers[reader].capacity,
      timeOf: (reader, frame) => 40 * frame,
      show: (reader, frame) => log.shown.push(frame),
      releaseBefore: (reader, frame) => (readers[reader].released = frame),
      closeReader() {},
      closeReaders() {},
    },
  });
  const queues = [];
  const pixelLoop = {
    createBuffer: (bytes) => new ArrayBuffer(bytes),
    sampleNow(rgba, size, grids, grade, means) {
      const corner = new Uint8Array(rgba);
      new Float64Array(means).forEach((mean, at, all) => (all[at] = corner[at % 3] / 255));
    },
    openQueue: () => queues.push([]) - 1,
    aim() {},
    sample: (queue, reader) => queues[queue].push(readers[reader].rgb.map((byte) => 257 * byte)),
    nextMeans(queue, into) {
      if (queues[queue].length === 0) return -1;
      new Uint16Array(into).set(queues[queue].shift());
      return 3;
    },
    closeQueue() {},
  };

  globalThis.setTimeout = (job) => jobs.push(job);
  const natives = {
    clock,
    udp,
    pixelLoop,
    connectivity: { pin: (descriptor, name) => note('pin')(name) },
    sharesGroups: false,
  };
  const deliver = startEngineThread(natives, '00112233-4455-4677-8899-aabbccddeeff', (message) =>
    message.name ? log.posted.push(JSON.parse(JSON.stringify(message.args[0]))) : log.answers.push(message),
  );
  const send = (command) => deliver({ name: 'command', args: [command] });

  const actions = {
    send,
    ask: (name) => deliver({ name, args: [], id: 1 }),
    showClip: (rgb) => send({ type: 'media', sourceId: 's0', media: clipOf(rgb), aspect: 1, seconds: 3600 }),
    breakDecoder: () => (isBroken = true),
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
