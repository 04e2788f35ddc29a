import type { Colour, Triple, White } from '../../colour/colour';
import { codesOf, linearOf } from '../../colour/convert';
import { measureWhite } from '../../colour/kelvin';
import { cellCount } from '../../model/cells';
import { usesOwnWhite } from '../../model/drive';
import type { PatchedFixture } from '../../model/patch';
import type { Fixture, Mode } from '../../model/types';
import type { Lattice } from '../sampling/lattice';
import { createPlanes, type Planes } from '../sampling/planes';
import type { Trace } from '../sampling/trace';
import { programOf, writeRuns, writeSettings, type Program } from './channels';
import { lookOf, shade, type Look } from './look';
import { FILLS, type Cells, type Signal, type Track } from './signals';
import { wiresOf, type Wire } from './wiring';

const PLACE_FIELDS = ['rect', 'rotation', 'pixelCols'] as const;
const WIRE_FIELDS = ['wiring', 'pixelCols', 'wholePixels', 'startAddress'] as const;
const LOOK_FIELDS = ['colour', 'dimmer', 'cellDimmers', 'curves', 'primaries'] as const;
const PROGRAM_FIELDS = ['whiteMix', 'channelValues'] as const;

/** A colour with no Kelvin gets 0 K, which every lamp takes as its warm end. */
function whiteOf(colour: Colour): White {
  if (colour.model === 'cct') return colour;
  const white = { kelvin: 0, duv: 0 };
  measureWhite(...linearOf(colour), white);
  return white;
}

function appendMean({ red, green, blue }: Planes, cells: number): void {
  let r = 0;
  let g = 0;
  let b = 0;
  for (let cell = 0; cell < cells; cell++) {
    r += red[cell];
    g += green[cell];
    b += blue[cell];
  }
  red[cells] = r / cells;
  green[cells] = g / cells;
  blue[cells] = b / cells;
}

/** A fixture, compiled. It lasts as long as its mode's name and number of cells do, and so do the values that it holds. */
export class Lamp implements Cells {
  readonly cells: number;
  readonly means: Planes;
  readonly colours: Planes;
  mode: Mode;
  wires: Wire[];
  look: Look;
  /** The look in Rec.709, for the screens, where that is not what the lamp is sent. */
  screenLook: Look | null = null;
  picked: Triple = [1, 1, 1];
  ownWhite: White | null = null;
  master = 1;
  /** Null until the fixture is next sampled. */
  lattice: Lattice | null = null;
  /** Whether its means are those of its lattice. */
  sampled = false;
  /** Null until it is first sampled at a slant. */
  trace: Trace | null = null;
  /** The place of its first channel among the rig's levels, or −1 if it is not sent. */
  origin = -1;
  /** Whether its levels are out of date. */
  stale = true;
  signals = new Map<Signal, Track>();

  private tracks: Track[] = [];
  private program: Program = { runs: [], settings: [] };
  private settingsWritten = false;
  private sharesColour = false;
  private sharesWhite = false;

  constructor(
    public fixture: Fixture,
    public patched: PatchedFixture,
  ) {
    this.cells = cellCount(fixture);
    this.means = createPlanes(this.cells + 1);
    this.colours = createPlanes(this.cells + 1);
    this.mode = patched.mode;
    this.wires = wiresOf(fixture, patched);
    this.look = this.compileLook();
    this.compileProgram();
  }

  /** Compiles again only the parts that the edit touched. */
  edit(fixture: Fixture, patched = this.patched): void {
    const before = this.fixture;
    const newMode = patched.mode !== this.mode;
    this.patched = patched;
    if (fixture === before && !newMode) return;

    const touches = (fields: readonly (keyof Fixture)[]) => fields.some((field) => fixture[field] !== before[field]);
    const whiteBefore = this.ownWhite;
    const rewired = newMode || touches(WIRE_FIELDS);
    this.fixture = fixture;
    this.mode = patched.mode;
    if (touches(PLACE_FIELDS)) this.lattice = null;
    if (rewired) this.wires = wiresOf(fixture, patched);
    if (newMode || touches(LOOK_FIELDS)) this.look = this.compileLook();
    if (rewired || this.ownWhite !== whiteBefore || touches(PROGRAM_FIELDS)) this.compileProgram();
  }

  moveTo(origin: number): void {
    this.origin = origin;
    this.stale = true;
    this.settingsWritten = false;
  }

  render(master: number, levels: Uint8Array): void {
    const { tracks, program, origin } = this;
    this.master = master;
    this.stale = false;
    shade(this.look, this.means, master, this.colours);
    if (this.sharesColour) appendMean(this.colours, this.cells);
    if (this.sharesWhite) appendMean(this.means, this.cells);
    for (let at = 0, count = tracks.length; at < count; at++) tracks[at].fill(this, tracks[at]);
    if (origin < 0) return;

    writeRuns(program.runs, levels, origin);
    if (this.settingsWritten) return;
    writeSettings(program.settings, levels, origin);
    // An overlapping fixture writes over them on every frame.
    this.settingsWritten = this.patched.overlaps === null;
  }

  private compileLook(): Look {
    const { fixture } = this;
    const { colour } = fixture;
    this.ownWhite = colour && usesOwnWhite(this.mode, colour) ? whiteOf(colour.value) : null;
    this.picked = colour ? codesOf(colour.value) : [1, 1, 1];
    const look = lookOf(fixture, this.picked, this.ownWhite !== null);
    this.screenLook = look.matrix && lookOf(fixture, this.picked, false, '709');
    this.stale = true;
    return look;
  }

  private compileProgram(): void {
    const held = this.signals;
    this.signals = new Map();
    this.sharesColour = this.sharesWhite = false;
    this.program = programOf(this, (signal, { first, slots }) => {
      const readsMean = first === this.cells && signal !== 'open';
      if (signal === 'kelvin' || signal === 'tint') this.sharesWhite ||= readsMean;
      else this.sharesColour ||= readsMean;
      if (signal === 'red' || signal === 'green' || signal === 'blue') return this.colours[signal];
      const values = (this.signals.get(signal) ?? held.get(signal))?.values ?? new Float64Array(this.cells + 1);
      const track = this.signals.get(signal) ?? { values, first, end: 0, fill: FILLS[signal] };
      track.first = Math.min(track.first, first);
      track.end = Math.max(track.end, first + slots.length);
      this.signals.set(signal, track);
      return values;
    });
    this.tracks = [...this.signals.values()];
    this.moveTo(this.origin);
  }
}
