import type { CompiledFixture } from './fixtures/compiledFixture';
import type { Layout } from './playback/aim';
import type { Means } from './playback/means';

const BLACK = new Float64Array(3);
const ONE_CELL = { first: 0, cells: 1 };

interface Layer {
  /** Null is black. */
  means: Means | null;
  serial: number;
  weight: number;
  /** Where each fixture's cells lie among the means, as looked up for this layout and these fixtures. */
  places: ReturnType<Layout['get']>[];
  layout: Layout | null;
  compiled: readonly CompiledFixture[] | null;
}

/** Moves a fixture's means a share of the way to a layer's. Between equal values, that is exact. */
function lay(each: CompiledFixture, means: Means | null, place: typeof ONE_CELL, share: number): void {
  const values = means ? means.values : BLACK;
  const full = means ? means.full : 1;
  const { red, green, blue } = each.means;
  // While a decoder is down, a fixture with another number of cells takes the nearest of its old ones.
  const stretch = place.cells / each.cells;
  for (let cell = 0, cells = each.cells, at = 3 * place.first; cell < cells; cell++) {
    if (stretch !== 1) at = 3 * (place.first + Math.floor(cell * stretch));
    if (share === 1) {
      red[cell] = values[at++] / full;
      green[cell] = values[at++] / full;
      blue[cell] = values[at++] / full;
    } else {
      red[cell] += (values[at++] / full - red[cell]) * share;
      green[cell] += (values[at++] / full - green[cell]) * share;
      blue[cell] += (values[at++] / full - blue[cell]) * share;
    }
  }
}

/** The weighted means for the fixtures that have one `sourceId`: the live mix, or a pinned source. */
export class Blend {
  private readonly layers: Layer[] = [];
  private count = 0;
  private isNew = true;
  private rigVersion = NaN;

  constructor(private readonly sourceId: string | null) {}

  /** Starts the list of layers afresh. */
  begin(): void {
    this.count = 0;
  }

  add(means: Means | null, weight: number): void {
    const serial = means ? means.serial : 0;
    const layer = (this.layers[this.count++] ??= {
      means,
      serial: NaN,
      weight,
      places: [],
      layout: null,
      compiled: null,
    });
    this.isNew ||= means !== layer.means || serial !== layer.serial || weight !== layer.weight;
    layer.means = means;
    layer.serial = serial;
    layer.weight = weight;
  }

  /**
   * Gives its fixtures their cells' means. `rigVersion` changes whenever the fixtures or their pins do. Returns false, at no
   * cost, where they already have them.
   */
  pour(compiled: readonly CompiledFixture[], rigVersion: number): boolean {
    const { layers, count, sourceId } = this;
    if (!this.isNew && count === layers.length && rigVersion === this.rigVersion) return false;
    this.isNew = false;
    this.rigVersion = rigVersion;
    layers.length = count;
    for (let at = 0; at < count; at++) this.lookUp(layers[at], compiled);

    for (let index = 0, fixtures = compiled.length; index < fixtures; index++) {
      const each = compiled[index];
      if (each.fixture.sourceId !== sourceId) continue;
      for (let at = 0, total = 0; at < count; at++) {
        const { means, places, weight } = layers[at];
        const place = places[index];
        if (place && weight > 0) lay(each, means, place, weight / (total += weight));
      }
      each.stale = true;
    }
    return true;
  }

  /** Means lag an edit by a moment, so their fixtures may not be quite the rig's. */
  private lookUp(layer: Layer, compiled: readonly CompiledFixture[]): void {
    const layout = layer.means && layer.means.aim.layout;
    if (layout === layer.layout && compiled === layer.compiled) return;
    layer.layout = layout;
    layer.compiled = compiled;
    layer.places = placesIn(layout, compiled);
  }
}

const placesIn = (layout: Layout | null, compiled: readonly CompiledFixture[]) =>
  compiled.map(({ fixture }) => (layout ? layout.get(fixture.id) : ONE_CELL));
