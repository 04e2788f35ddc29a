import type { ChannelType } from '../../src/model/channel';
import type { Band, Channel } from '../../src/model/types';
import { kelvinBands, levelBands, statedBands, tintBands } from './bands';
import type { Part } from './cells';
import type { SizedControl } from './controls';

type Description = Pick<Channel, 'type' | 'role' | 'inverted' | 'bands' | 'kelvinRange'>;

/** The ends of the one ramp that fills the channel, if that is all there is. */
function wholeRamp([first, ...rest]: Band[], top: number): [number, number] | undefined {
  return first && rest.length === 0 && first.dmx[0] === 0 && first.dmx[1] === top ? first.value : undefined;
}

const listed = (bands: Band[]) => (bands.length > 0 ? { bands } : {});

function levelScale(control: SizedControl): Partial<Description> {
  const bands = levelBands(control);
  const ramp = wholeRamp(bands, control.top);
  if (!ramp) return listed(bands);
  return ramp[0] > ramp[1] ? { inverted: true } : {};
}

function kelvinScale(control: SizedControl): Partial<Description> {
  const bands = kelvinBands(control);
  const kelvinRange = wholeRamp(bands, control.top);
  return kelvinRange ? { kelvinRange } : { bands };
}

function chipOfUndriven({ plainName, ranges }: SizedControl): ChannelType {
  if (/\bfan\b/i.test(plainName)) return 'fan';
  if (/\bgel\b|colou?r (wheel|macro|preset)/i.test(plainName)) return 'gel';
  if (/strobe|effect|\be?fx|program|macro|pattern/i.test(plainName)) return 'fx';
  if (ranges.every(({ type, switchChannels }) => type === 'NoFunction' && !switchChannels)) return 'reserved';
  return ranges.some(({ type }) => /^(Effect|ShutterStrobe|Strobe)/.test(type)) ? 'fx' : 'generic';
}

/** A control's chip, and what the engine needs to drive it. */
export function describe({ control, purpose }: Part): Description {
  switch (purpose) {
    case null:
    case 'violet':
      return { type: chipOfUndriven(control) };
    case 'warm':
    case 'cool':
      return { type: 'white', role: purpose, ...levelScale(control) };
    case 'cyan':
    case 'magenta':
    case 'yellow':
      return { type: 'generic', role: purpose, ...levelScale(control) };
    case 'hue':
    case 'saturation':
      return { type: 'generic', role: purpose, ...listed(statedBands(control, purpose === 'hue' ? 1 : 0.01)) };
    case 'crossfade':
      return { type: 'generic', role: purpose };
    case 'cct':
      return { type: purpose, ...kelvinScale(control) };
    case 'tint':
      return { type: purpose, ...listed(tintBands(control)) };
    default:
      return { type: purpose, ...levelScale(control) };
  }
}
