// Multicasts from the lab's rig: each of universes 1–40 has its own number on channel 4, and 41 has the master at a fifth.
import { controlLevels, startConsole } from '../support/console';
import { RIG } from '../support/lab';

void startConsole({ from: RIG, to: 'multicast' }).then(({ hold }) => {
  for (let universe = 1; universe <= 40; universe++) hold(universe, [0, 0, 0, universe]);
  hold(41, controlLevels({ master: 51 }));
  process.stdin.resume();
});
