/** A source's part in the mix. The weights add up to 1. */
export interface Part<Source> {
  source: Source;
  weight: number;
  /** Its weight when the fade began. */
  from: number;
}

/** The live source, and those that are fading out from under it. Times are in milliseconds. */
export class Fade<Source> {
  /** The live source comes last. */
  parts: Part<Source>[];
  length = 0;
  elapsed = 0;

  constructor(source: Source) {
    this.parts = [{ source, weight: 1, from: 1 }];
  }

  live(): Source {
    return this.parts[this.parts.length - 1].source;
  }

  isUnderWay(): boolean {
    return this.parts.length > 1;
  }

  has(source: Source): boolean {
    for (let at = 0; at < this.parts.length; at++) if (this.parts[at].source === source) return true;
    return false;
  }

  /** Starts from the mix as it stands, so that a change in mid-fade makes no jump. */
  start(source: Source, length: number): void {
    const own = this.parts.find((part) => part.source === source)?.weight ?? 0;
    const others = this.parts.filter((part) => part.source !== source && part.weight > 0);
    this.parts = [...others, { source, weight: own }].map((part) => ({ ...part, from: part.weight }));
    this.length = length;
    this.elapsed = 0;
    this.advance(0);
  }

  advance(elapsed: number): void {
    const { parts } = this;
    const last = parts.length - 1;
    this.elapsed += elapsed;
    const done = this.elapsed < this.length ? this.elapsed / this.length : 1;
    for (let at = 0; at <= last; at++) parts[at].weight = parts[at].from * (1 - done) + (at === last ? done : 0);
    if (done === 1) parts.splice(0, last);
  }
}
