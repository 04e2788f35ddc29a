// Film lamps from unmerged submissions to the Open Fixture Library.
import { execFileSync } from 'node:child_process';

import type { TableLamp } from '../lampTables';
import { convertModes } from '../ofl/convert';
import type { OflFixture } from '../ofl/format';
import {
  ARRI_TINT,
  cct,
  CIE_X,
  CIE_Y,
  CREAMSOURCE_TINT,
  CROSSFADE,
  described,
  DIMMER,
  fineHalves,
  HUE,
  modeByChannel,
  numberedZones,
  pixelsOfEffectsTwin,
  repeatedPixels,
  SATURATION,
  STROBE,
  WIDE_ARRI_TINT,
  type Repair,
} from './repairs';
import { wordsOf } from '../../src/fixtures/spelling';

interface Submission {
  lamp: [maker: string, name: string];
  /** `COMMIT:MAKER/KEY` in the library's history. */
  file: string;
  repairs?: Repair[];
  /** Modes that src/fixtures/bundled already has, that only choose a gel, or that are plainly mistyped. */
  without?: RegExp;
}

const NANLITE = [described({ 'Cross Fade': CROSSFADE })];

const SUBMISSIONS: Submission[] = [
  {
    lamp: ['Aputure', 'INFINIBAR'],
    file: 'ea3cd71f5:aputure/infinibar',
    // The Kelvin and xy ranges are those of 0ca5c68b9, another submission of this lamp.
    repairs: [
      described({ Dim: DIMMER, 'CTC|Base CCT': cct(2000, 10000), Tint: ARRI_TINT, 'Color Crossfade': CROSSFADE }),
      described({ H: HUE, S: SATURATION, X: CIE_X, Y: CIE_Y, Strobe1: STROBE }),
      described({ R: { name: 'Red' }, G: { name: 'Green' }, B: { name: 'Blue' } }),
      repeatedPixels,
    ],
    without: /^Mode 1 /,
  },
  { lamp: ['Aputure', 'LS 600c Pro'], file: 'c985406a5:aputure/ls-600c-pro' },
  {
    lamp: ['Aputure', 'MC Pro'],
    file: 'be1b00db0:aputure/mc-pro',
    repairs: [described({ 'MINUS GREEN': ARRI_TINT, 'CCT-RGB': CROSSFADE })],
  },
  {
    lamp: ['Aputure', 'Nova P600c'],
    file: '6019aabd8:aputure/nova-p600c',
    repairs: [
      described({ 'Green/Magenta Point 2': WIDE_ARRI_TINT, 'Green/Magenta': ARRI_TINT }),
      described({ 'CCT \\S+ (RGB|HSI)': CROSSFADE, 'HSI Base CCT': cct(2000, 10000) }),
      fineHalves,
    ],
    without: /GEL/,
  },
  {
    lamp: ['Aputure', 'STORM 400x'],
    file: '7d5ffbabb:nanlux/storm-400x',
    repairs: [described({ Crossfade: CROSSFADE, 'X Coord': CIE_X, 'Y Coord': CIE_Y })],
  },
  {
    lamp: ['Creamsource', 'Vortex4'],
    file: '34e432100:creamsource/vortex-4',
    repairs: [
      described({ CCT: cct(2200, 15000), 'Green/Magenta': CREAMSOURCE_TINT, X: CIE_X, Y: CIE_Y }),
      numberedZones,
    ],
    without: /GEL|FLEX|^53/,
  },
  { lamp: ['Creamsource', 'Vortex8'], file: 'dcb70a5d7:creamsource/vortex8', without: /^P01|Gels/ },
  { lamp: ['Kino Flo', 'FreeStyle'], file: 'c985406a5:kino-flo/freestyle' },
  {
    lamp: ['Litepanels', 'Gemini 2x1'],
    file: '9bc233553:litepanels/gemini-2x1',
    repairs: [described({ 'Green Offset': ARRI_TINT }), modeByChannel],
  },
  { lamp: ['Nanlite', 'PavoTube II 15X'], file: '7f82ffbad:nanlite/pavotube-ii-15x', repairs: NANLITE },
  {
    lamp: ['Nanlite', 'PavoTube II 30X'],
    file: '7f82ffbad:nanlite/pavotube-ii-30x',
    repairs: NANLITE,
    without: /^CCT & RGBW 8bit/,
  },
  { lamp: ['Nanlux', 'Evoke 900C'], file: '871058727:nanlux/evoke-900c', repairs: NANLITE },
  {
    lamp: ['Quasar Science', 'Double Rainbow'],
    file: 'd75145d65:quasar-science/double-rainbow-rr',
    repairs: [described({ Tint: ARRI_TINT, Hue: HUE, Saturation: SATURATION })],
  },
  // Both were submitted in 9c6a5f5fd. This later commit mends their Kelvin range.
  {
    lamp: ['Quasar Science', 'Rainbow 2 Q100R2'],
    file: '0fb5ccc34:quasar-science/rainbow-2-q100r2',
    repairs: [pixelsOfEffectsTwin],
  },
  {
    lamp: ['Quasar Science', 'Rainbow 2 Q50R2'],
    file: '0fb5ccc34:quasar-science/rainbow-2-q50r2',
    repairs: [pixelsOfEffectsTwin],
    without: /^CCT & RGB 8-bit/,
  },
];

export function submittedLamps(clone: string): Omit<TableLamp, 'categories'>[] {
  return SUBMISSIONS.map(({ lamp, file, repairs = [], without }) => {
    const text = execFileSync('git', ['-C', clone, 'show', `${file.replace(':', ':fixtures/')}.json`], {
      encoding: 'utf8',
    });
    const submitted = JSON.parse(text) as OflFixture;
    const wanted = { ...submitted, modes: submitted.modes.filter(({ name }) => !without?.test(name)) };
    const modes = convertModes(repairs.reduce((fixture, repair) => repair(fixture), wanted));
    const [maker, name] = lamp;
    return { id: `bundled:${lamp.map((each) => wordsOf(each).join('-')).join('/')}`, maker, name, modes };
  });
}
