import { rgbColour } from './adjust';
import { DUV_LIMIT, KELVIN_LIMITS, LEAST_Y, type Colour } from './colour';
import { round } from './maths';
import { map3 } from './primaries';
import { duvOf, GELS, TINT_RANGE } from './tint';

type Parsed = { colour: Colour } | { problem: string };

const MAX_LENGTH = 200;
const NO_COLOUR = 'That is not a colour. Try 3200K, 4300K -1/8, #FFB46B, 255 180 107 or xy 0.4369 0.4041.';

class OutOfRange extends Error {}

function within(name: string, text: string, min: number, max: number): number {
  const value = Number(text) + 0;
  if (value >= min && value <= max) return value;
  throw new OutOfRange(`${name} must be from ${min} to ${max}, not ${text}.`);
}

const percent = (name: string, text: string) => round(within(name, text, 0, 100) / 100, 12);

const hexColour = (digits: string) => rgbColour(map3([0, 2, 4], (at) => parseInt(digits.slice(at, at + 2), 16)));

const NUMBER = String.raw`([+-]?(?:\d+(?:\.\d+)?|\.\d+)(?:e[+-]?\d+)?)`;
const GEL = `([+-])(${GELS.map(({ typed }) => typed).join('|')})`;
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
    pattern: new RegExp(`^(?:rgb ?)?${NUMBER} ${NUMBER} ${NUMBER}$`),
    example: '255, 180, 107',
    read: ([r, g, b]) => rgbColour([within('Red', r, 0, 255), within('Green', g, 0, 255), within('Blue', b, 0, 255)]),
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
      `^(?:cct )?${NUMBER} ?°?k(?:elvin)?(?: ?(?:duv ?${NUMBER}|(?:tint ?)?(?:${GEL}|${NUMBER}%?)))??${INTENSITY}$`,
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
    read([xText, yText, level], intensity) {
      const x = within('x', xText, 0, 1);
      const y = within('y', yText, LEAST_Y, round(1 - x, 12));
      return { model: 'xy', xy: [x, y], intensity: level ? percent('Intensity', level) : intensity };
    },
  },
];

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
    // A decimal comma, where it cannot be a separator: in a fraction of xy, or after a sign.
    .replace(/^(?:cie )?x.*|duv.*/, (fractions) => fractions.replace(/(^|[^\d.])0,(?=\d+(?![\d.]))/g, '$1.'))
    .replace(/(k.*[+-] ?\d+),(\d)(?![\d%])/, '$1.$2')
    .replace(/[, ]+/g, ' ')
    // A gel as it is called on set, and as the readouts write it.
    .replace(/(\S+) (plus|minus) ?green/, (_, gel, way) => `${way === 'plus' ? '+' : '-'}${gel}`)
    .replace(/([+#-]) | (?=%)/g, '$1')
    .trim();

/** Reads a typed or pasted colour. A Kelvin or an xy that names no intensity takes `intensity`. */
export function parseColour(text: string, intensity = 1): Parsed {
  const tidied = text.length > MAX_LENGTH ? '' : tidy(text);
  for (const { pattern, example, read } of FORMS) {
    const parts = pattern.exec(tidied)?.slice(1);
    if (!parts) continue;
    try {
      return { colour: read(parts, intensity) };
    } catch (error) {
      if (!(error instanceof OutOfRange)) throw error;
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
