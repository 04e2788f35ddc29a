import type { Aim } from './aim';
import type { Deck } from './deck';
import { UNATTENDED } from './footage';
import type { Lineup } from './lineup';
import type { Scene } from './player';

/** During a drag or a console's move, they would be sampled in vain. */
const STAND_MS = 300;

const isCueing = (deck: Deck) => deck.isCueing();

/** Keeps the resting sources ready for a cut. They are sampled one at a time, since each needs a decoder. */
export class Standby {
  private aim: Aim | null = null;
  private stoodMs = Infinity;
  private turn = 0;
  private scene: Scene | null = null;

  advance(elapsed: number): void {
    this.stoodMs += elapsed;
  }

  supply(lineup: Lineup, { fixtures, grade }: Scene): void {
    const { resting } = lineup;
    // The live source's aim changes whenever the scene does.
    const aim = lineup.fade.live().player?.aim ?? null;
    if (this.aim && aim !== this.aim) this.stoodMs = 0;
    this.aim = aim;
    let cueing = resting.find(isCueing);
    for (let at = 0; at < resting.length; at++) {
      const deck = resting[at];
      if (cueing && deck !== cueing) {
        deck.suspend();
      } else {
        deck.rest();
        cueing = deck.isCueing() ? deck : undefined;
      }
    }
    // A cut that is waiting for its decoder comes first.
    if (cueing || lineup.isChanging() || this.stoodMs < STAND_MS || resting.length === 0) return;
    const scene = (this.scene ??= { fixtures, grade, ...UNATTENDED });
    scene.fixtures = fixtures;
    scene.grade = grade;
    resting[this.turn++ % resting.length].supply(scene);
  }
}
