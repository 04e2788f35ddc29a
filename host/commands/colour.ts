import { createInterface } from 'node:readline';

import { PRIMARIES, type Colour, type Primaries } from '../../src/colour/colour';
import {
  DASH,
  explainWhite,
  formatHex,
  formatHsi,
  formatKelvin,
  formatTint,
  formatXy,
  PRIMARIES_NAMES,
} from '../../src/colour/format';
import { round } from '../../src/colour/maths';
import { parseColour } from '../../src/colour/parse';
import { shortfallOf } from '../../src/colour/reach';
import { hsiOf } from '../../src/colour/adjust';
import { readoutOf } from '../../src/colour/readout';
import { tintOf } from '../../src/colour/tint';
import { Fault } from '../../src/model/fault';

type Writer = (colour: Colour, primaries: Primaries) => string;

const asJson: Writer = (colour, primaries) => {
  const { rgb, xy, white, inGamut } = readoutOf(colour, primaries);
  return JSON.stringify({
    rgb,
    hex: formatHex(rgb),
    xy: xy && xy.map((part) => round(part, 4)),
    kelvin: white && white.kelvin,
    duv: white && white.duv,
    tint: white && tintOf(white.duv),
    inGamut,
  });
};

const asTable: Writer = (colour, primaries) => {
  const readout = readoutOf(colour, primaries);
  const { rgb, xy, white } = readout;
  const rows = {
    Kelvin: white ? formatKelvin(white.kelvin) : `${DASH} (${explainWhite(readout)})`,
    Tint: white ? `${formatTint(white.duv)} (${explainWhite(readout)})` : DASH,
    RGB: rgb.join(' '),
    Hex: formatHex(rgb),
    HSI: formatHsi(hsiOf(colour, primaries)),
    'CIE xy': formatXy(xy),
    Gamut: shortfallOf(colour, { primaries }) ?? `Inside ${PRIMARIES_NAMES[primaries]}.`,
  };
  return Object.entries(rows)
    .map(([name, value]) => name.padEnd(8) + value)
    .join('\n');
};

export async function run(text: string | undefined, options: { primaries?: string; json?: boolean }): Promise<void> {
  const primaries = PRIMARIES.find((name) => name === (options.primaries ?? '709').toUpperCase());
  if (!primaries) throw new Fault(`--primaries must be one of ${PRIMARIES.join(', ')}.`);
  // Unknown options arrive as text, so that a tint such as -1/8 can.
  const stray = text?.match(/--[a-z]\S*/i);
  if (stray) throw new Fault(`${stray[0]} is not an option. Use --primaries or --json.`);

  const describe = (entry: string, place = '') => {
    const parsed = parseColour(entry);
    if ('problem' in parsed) throw new Fault(place + parsed.problem);
    return (options.json ? asJson : asTable)(parsed.colour, primaries);
  };

  if (text !== undefined) return console.log(describe(text));
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber++;
    // A spreadsheet saves an empty row as its separators.
    if (/^[\s,;"]*$/.test(line)) continue;
    console.log(describe(line, `Line ${lineNumber}: `) + (options.json ? '' : '\n'));
  }
}
