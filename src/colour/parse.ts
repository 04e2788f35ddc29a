import { rgbColour, whiteOf, withGel } from './adjust';
import { DUV_LIMIT, KELVIN_LIMITS, LEAST_Y, type Colour, type Triple } from './colour';
import { addMireds } from './kelvin';
import { round } from './maths';
import { map3 } from './primaries';
import { isVisible } from './readout';
import { duvOf, GELS, TINT_RANGE } from './tint';

type Parsed = { colour: Colour } | { problem: string };

const MAX_LENGTH = 200;
const NO_COLOUR =
  'That is not a colour. Try 3200K, 4300K -1/8, 3200K 1/2 CTB, #FFB46B, 255 180 107 or xy 0.4369 0.4041.';
const XY_OR_RGB = 'Those fractions could be xy or RGB. Start an xy with “xy”, and give RGB from 0 to 255.';

class Refusal extends Error {}

function within(name: string, text: string, min: number, max: number): number {
  const value = Number(text) + 0;
  if (value >= min && value <= max) return value;
  throw new Refusal(`${name} must be from ${min} to ${max}, not ${text}.`);
}

const percent = (name: string, text: string) => round(within(name, text, 0, 100) / 100, 12);

const hexColour = (digits: string) => rgbColour(map3([0, 2, 4], (at) => parseInt(digits.slice(at, at + 2), 16)));

function xyColour(xText: string, yText: string, intensity: number): Colour {
  const x = within('x', xText, 0, 1);
  const y = within('y', yText, LEAST_Y, round(1 - x, 12));
  if (!isVisible([x, y])) throw new Refusal(`There is no such colour as xy ${x} ${y}.`);
  return { model: 'xy', xy: [x, y], intensity };
}

/** How far from 1 a meter's x, y and z may add up, each being rounded. */
const XYZ_SLACK = 0.002;

const FRACTION = String.raw`(0?\.\d+|\d\.\d+e-\d+)`;
/** To three places or more, as meters give x and y. */
const COORDINATE = String.raw`(0?\.\d{3,}|\d\.\d{2,}e-\d+)`;
const NUMBER = String.raw`([+-]?(?:\d+(?:\.\d+)?|\.\d+)(?:e[+-]?\d+)?)`;
const STRENGTH = `(${GELS.map(({ typed }) => typed).join('|')})`;
const GEL = `([+-])${STRENGTH}`;
/** "1/2 CTB", "+1/2 CTB" or "CTB 1/2". */
const KELVIN_GEL = new RegExp(`(?: \\+?|\\+)(?:${STRENGTH} ?(ct[ob])|(ct[ob]) ?${STRENGTH})(?=$|[ +-])`, 'g');
/** Under 0.05, a bare number after the Kelvin is a meter's Duv: as a tint it would be too small to send. */
const DUV = String.raw`(?:duv ?|(?=[+-]?0?\.0[0-4]\d*(?: |$)))${NUMBER}`;
/** A signed percentage is a tint, as lamps show it, so an intensity has no sign. */
const INTENSITY = String.raw`(?: (?:at )?(\d+(?:\.\d+)?)%)?`;

interface Form {
  pattern: RegExp;
  example: string;
  read(parts: string[], intensity: number): Colour;
}

const FORMS: Form[] = [
  {
    // Without its #, six digits could be anything.
    pattern: /^(?:#|0x|(?=.{6}$)(?=.*[a-f]))([\da-f]{6}|[\da-f]{3})$/,
    example: '#FFB46B',
    read: ([digits]) => hexColour(digits.length === 3 ? digits.replace(/./g, '$&$&') : digits),
  },
  {
    // A meter's x and y, and then its z or its brightness.
    pattern: new RegExp(`^((?:cie )?x ?y ?[yz]? ?)?${COORDINATE} ${COORDINATE} ${NUMBER}$`),
    example: 'xy 0.4369 0.4041 or rgb 255 180 107',
    read([name, x, y, third], intensity) {
      const isZ = Math.abs(Number(x) + Number(y) + Number(third) - 1) <= XYZ_SLACK;
      if (!name && !isZ && Number(third) <= 1) throw new Refusal(XY_OR_RGB);
      return xyColour(x, y, intensity);
    },
  },
  {
    pattern: new RegExp(`^${FRACTION} ${FRACTION}$`),
    example: 'xy 0.4369 0.4041',
    read: ([x, y], intensity) => xyColour(x, y, intensity),
  },
  {
    pattern: new RegExp(`^(rgb ?)?${NUMBER} ${NUMBER} ${NUMBER}$`),
    example: '255, 180, 107',
    read([name, r, g, b]) {
      const rgb: Triple = [within('Red', r, 0, 255), within('Green', g, 0, 255), within('Blue', b, 0, 255)];
      if (!name && Math.max(...rgb) <= 1 && /\./.test(r + g + b)) throw new Refusal(XY_OR_RGB);
      return rgbColour(rgb);
    },
  },
  {
    pattern: new RegExp(`^hs[ivb] ?${NUMBER}°? ${NUMBER}%? ${NUMBER}%?$`),
    example: 'hsi 30 58 100',
    read: ([hue, saturation, intensity]) => ({
      model: 'hsi',
      hue: within('Hue', hue, 0, 360),
      saturation: percent('Saturation', saturation),
      intensity: percent('Intensity', intensity),
    }),
  },
  {
    pattern: new RegExp(
      `^(?:cct )?${NUMBER} ?°?k(?:elvin)?(?: ?(?:${DUV}|(?:tint ?)?(?:${GEL}|${NUMBER}%?)))??${INTENSITY}$`,
    ),
    example: '3200K +10',
    read([kelvin, duv, gelSign, gelName, tint = '0', level], intensity) {
      const gel = GELS.find(({ typed }) => typed === gelName);
      return {
        model: 'cct',
        kelvin: within('Kelvin', kelvin, KELVIN_LIMITS.min, KELVIN_LIMITS.max),
        duv: duv
          ? within('Duv', duv, -DUV_LIMIT, DUV_LIMIT)
          : duvOf(within('Tint', gel ? gelSign + gel.tint : tint, TINT_RANGE.min, TINT_RANGE.max)),
        intensity: level ? percent('Intensity', level) : intensity,
      };
    },
  },
  {
    pattern: new RegExp(`^(?:cie )?x(?: ?y)? ?${NUMBER} (?:y ?)?${NUMBER}${INTENSITY}$`),
    example: 'xy 0.4369 0.4041',
    read: ([x, y, level], intensity) => xyColour(x, y, level ? percent('Intensity', level) : intensity),
  },
];

const STRENGTH_WORDS: Record<string, string> = { eighth: '1/8', quarter: '1/4', half: '1/2' };

/** Lower case, with one space between the parts, whatever separated them. */
const tidy = (text: string) =>
  text
    .replace(/[⅛¼½]/g, (sign) => ` ${GELS.find((gel) => gel.sign === sign)?.typed}`)
    .toLowerCase()
    .replace(/[−–—]/g, '-')
    .replace(/[δ∆⊿]uv/, 'duv')
    .replace(/[\s;:=()|"'@]+/g, ' ')
    .trim()
    // 3,200 K, 3.200 K and 3 200 K are all thousands: no Kelvin is as low as 3.2.
    .replace(/^((?:cct )?\d\d?)[,. ](\d{3}(?:\.\d+)? ?°?k)/, '$1$2')
    .replace(/^([1-9]\d?)[,.](\d{3})$/, '$1$2')
    // A decimal comma, where it cannot be a separator: in a fraction of xy, or after a sign.
    .replace(/^(?:cie )?x.*|^0,\d+,? 0,\d.*|duv.*/, (fractions) =>
      fractions.replace(/(^|[^\d.])0,(?=\d+(?![\d.]))/g, '$1.'),
    )
    // Only a Kelvin has four or five digits.
    .replace(/^(?:cct )?\d{4,5}(?:\.\d+)?(?=$|[+-]|,? (?!°?k))/, '$&k')
    .replace(/(k.*[+-] ?\d+),(\d)(?![\d%])/, '$1.$2')
    .replace(/[, ]+/g, ' ')
    // A gel as it is called on set, and as the readouts write it.
    .replace(/\b(?:eighth|quarter|half)\b/g, (word) => STRENGTH_WORDS[word])
    .replace(/(\S+) (plus|minus) ?green/, (_, gel, way) => `${way === 'plus' ? '+' : '-'}${gel}`)
    .replace(/([+#-]) | (?=%)/g, '$1')
    .trim();

function behindGels(colour: Colour, mireds: number): Colour {
  if (mireds === 0) return colour;
  const white = whiteOf(colour);
  if (!white) throw new Refusal('CTO and CTB need a colour that has a Kelvin.');
  const { min, max } = KELVIN_LIMITS;
  const kelvin = addMireds(white.kelvin, mireds);
  if (kelvin < min || kelvin > max) throw new Refusal(`Those gels go past ${kelvin < min ? min : max} K.`);
  return withGel(colour, mireds);
}

/** Reads a typed or pasted colour. A Kelvin or an xy that names no intensity takes `intensity`. */
export function parseColour(text: string, intensity = 1): Parsed {
  let mireds = 0;
  const bare = (text.length > MAX_LENGTH ? '' : tidy(text)).replace(KELVIN_GEL, (words) => {
    mireds += GELS.find(({ typed }) => words.includes(typed))?.[words.includes('cto') ? 'CTO' : 'CTB'] ?? 0;
    return '';
  });
  for (const { pattern, example, read } of FORMS) {
    const parts = pattern.exec(bare)?.slice(1);
    if (!parts) continue;
    try {
      return { colour: behindGels(read(parts, intensity), mireds) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { problem: `${error.message} Try ${example}.` };
    }
  }
  return { problem: NO_COLOUR };
}

/** Exactly six hex digits, with or without their #. Three could be a number, a word or half of the six. */
export function parseHex(text: string): Colour | undefined {
  const digits = /^#?([\da-f]{6})$/i.exec(text.trim())?.[1];
  return digits ? hexColour(digits) : undefined;
}
