// One pass, in whole numbers, from a frame as it arrived to graded RGBA. Having the browser convert the planes first,
// and reading them back, takes twice as long.
import { clamp } from '../../colour/maths';
import { matrixOf } from '../../sampling/matrix';
import type { PageFrame } from '../../services/previewWire';
import type { GradeTables } from './gradeTables';

/** YUV can give codes beyond 0–255, so a table starts this far below black and ends this far above white. */
const MARGIN = 256;
const ENTRIES = 256 + 2 * MARGIN;
/** The bits after the point in a table's two halves. */
const POINT = 6;

/** For red, green and blue in turn: a code's share of the grey in the high 16 bits, and its own part in the low 16. */
const PARTS = new Int32Array(3 * ENTRIES);

function fillParts({ tones, saturation, grey }: GradeTables): void {
  for (let at = 0; at < PARTS.length; at++) {
    const colour = Math.floor(at / ENTRIES);
    const tone = tones[4 * clamp((at % ENTRIES) - MARGIN, 0, 255) + colour] << POINT;
    PARTS[at] = (Math.round(tone * grey[colour]) << 16) | Math.round(tone * saturation + 2 ** (POINT - 1));
  }
}

/** Clips a code with no branch, since grain makes one unpredictable. */
const BYTES = Uint8Array.from({ length: ENTRIES }, (_, at) => clamp(at - MARGIN, 0, 255));

/** A little-endian RGBA pixel from three entries of PARTS. */
function mix(ofRed: number, ofGreen: number, ofBlue: number): number {
  const grey = (ofRed + ofGreen + ofBlue) >> 16;
  const red = (grey + (ofRed & 0xffff)) >> POINT;
  const green = (grey + (ofGreen & 0xffff)) >> POINT;
  const blue = (grey + (ofBlue & 0xffff)) >> POINT;
  return BYTES[MARGIN + red] | (BYTES[MARGIN + green] << 8) | (BYTES[MARGIN + blue] << 16) | (255 << 24);
}

function gradeRgbaRow({ width, pixels }: PageFrame, row: number, into: Int32Array): void {
  for (let x = 0, at = 4 * row * width; x < width; x++, at += 4) {
    const ofRed = PARTS[MARGIN + pixels[at]];
    into[x] = mix(ofRed, PARTS[MARGIN + ENTRIES + pixels[at + 1]], PARTS[MARGIN + 2 * ENTRIES + pixels[at + 2]]);
  }
}

const MATRIX = matrixOf({ layout: 'yuv420', bits: 8, matrix: 'rec709', fullRange: true });
const [RED_V, GREEN_U, GREEN_V, BLUE_U] = [MATRIX.redV, MATRIX.greenU, MATRIX.greenV, MATRIX.blueU].map((share) =>
  Math.round(255 * share * 0x10000),
);

function gradeI420Row({ width, height, pixels }: PageFrame, row: number, into: Int32Array): void {
  const chromaSize = (width * height) >> 2;
  let chroma = width * height + (row >> 1) * (width >> 1);
  for (let x = 0, at = row * width; x < width; chroma++) {
    const u = pixels[chroma] - 128;
    const v = pixels[chroma + chromaSize] - 128;
    const red = MARGIN + ((Math.imul(v, RED_V) + 0x8000) >> 16);
    const green = MARGIN + ENTRIES + ((Math.imul(u, GREEN_U) + Math.imul(v, GREEN_V) + 0x8000) >> 16);
    const blue = MARGIN + 2 * ENTRIES + ((Math.imul(u, BLUE_U) + 0x8000) >> 16);
    const left = pixels[at++];
    const right = pixels[at++];
    into[x++] = mix(PARTS[red + left], PARTS[green + left], PARTS[blue + left]);
    into[x++] = mix(PARTS[red + right], PARTS[green + right], PARTS[blue + right]);
  }
}

/** Fills `into` with the frame under its grade, pan and tilt. */
export function gradeFrame(frame: PageFrame, tables: GradeTables, into: Int32Array): void {
  const { width, height } = frame;
  const [across, down] = tables.shift;
  const cut = Math.round(across * width) % width;
  const gradeRow = frame.isI420 ? gradeI420Row : gradeRgbaRow;
  const graded = new Int32Array(width);
  const [left, right] = [graded.subarray(0, cut), graded.subarray(cut)];
  fillParts(tables);
  for (let row = 0; row < height; row++) {
    gradeRow(frame, clamp(row + Math.round(down * height), 0, height - 1), graded);
    into.set(right, row * width);
    into.set(left, (row + 1) * width - cut);
  }
}
