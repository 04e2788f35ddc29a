const SECONDS_JUDGED = 6;
const SLOW_SECONDS = 3;
const WAIT_ALLOWED_MS = 30;

/** A decoder is slow once the playhead has waited for it in several of the last seconds, and until it has in none. */
export class Lateness {
  isSlow = false;

  private readonly late = new Uint8Array(SECONDS_JUDGED);
  private lateSeconds = 0;
  private seconds = 0;
  private counted = 0;
  private waited = 0;

  note(elapsed: number, hasWaited: boolean): void {
    this.counted += elapsed;
    if (hasWaited) this.waited += elapsed;
    if (this.counted < 1000) return;

    const at = this.seconds++ % SECONDS_JUDGED;
    const late = this.waited > WAIT_ALLOWED_MS ? 1 : 0;
    this.lateSeconds += late - this.late[at];
    this.late[at] = late;
    this.counted = this.waited = 0;
    this.isSlow = this.lateSeconds >= (this.isSlow ? 1 : SLOW_SECONDS);
  }
}
