/**
 * Two rows of a summed-area table, with red, green and blue for each column's left edge. They lie above and below the
 * picture's rows from `top` up to `bottom`, so the one less the other is those rows' running sum from left to right.
 */
export class Band {
  top = 0;
  bottom = 0;
  above = new Float64Array(0);
  below = new Float64Array(0);

  clear(columns: number): void {
    if (this.above.length !== 3 * columns) {
      this.above = new Float64Array(3 * columns);
      this.below = new Float64Array(3 * columns);
    }
    this.above.fill(0);
    this.below.fill(0);
  }

  moveTo(top: number, bottom: number): void {
    const { above, below } = this;
    this.top = top;
    this.bottom = bottom;
    this.above = below;
    this.below = above;
  }
}
