import { fineTypeOf } from '../../src/fixtures/channels';
import type { Channel, Mode } from '../../src/model/types';
import { kelvinBands } from './bands';
import { arrangeCells, type Part } from './cells';
import { describe } from './channel';
import { meaningsOf, sized, type KeyMeaning } from './controls';
import { joinedFlashes } from './flashes';
import { foldCells } from './fold';
import type { OflFixture, OflMode } from './format';
import { channelKeys } from './matrix';
import { chooseMixing, hasAny, hasLevel } from './mixing';
import { isEmitter, purposeOf, type Purpose } from './purpose';
import { restingValue, type Setting } from './resting';
import { slotsOf, type Slot } from './slots';

interface Conversion {
  fixture: OflFixture;
  meanings: Map<string, KeyMeaning>;
  /** What its controls do, across all of its modes. */
  purposes: Set<Purpose>;
}

function partsOf(slots: Slot[]): Part[] {
  const controls = new Set(slots.flatMap((slot) => slot?.control ?? []));
  return chooseMixing([...controls].map((control) => ({ control, purpose: purposeOf(control) })));
}

/**
 * Studio lamps, known by a tint or hue control, mix their colours around the CCT channel's white. On other lamps any
 * value but 0 replaces the colour, and so does a correction filter, which starts cool.
 */
function isWhitePoint(part: Part, parts: Part[], { purposes }: Conversion): boolean {
  if (part.purpose !== 'cct' || !(purposes.has('tint') || purposes.has('hue'))) return false;
  const isFadedOut = hasAny(
    parts.slice(parts.indexOf(part)).filter(({ cell }) => cell === part.cell),
    ['crossfade'],
  );
  const [start, end] = kelvinBands(part.control)[0].value;
  return hasAny(parts, ['red', 'hue']) && !isFadedOut && start <= end;
}

function valueOf(part: Part, parts: Part[], lamp: Conversion, setting: Setting): number {
  const { control, purpose } = part;
  if (purpose === 'dimmer' || isEmitter(purpose)) return 0;
  // Nothing could black this lamp out again, and it may be a laser or a flame, so it is left as it comes.
  if (!hasLevel(parts)) return control.defaultValue ?? 0;
  if (control.ranges.every(({ type, switchChannels }) => type.endsWith('Intensity') && !switchChannels)) return 0;
  return restingValue(control, { ...setting, purpose, isWhitePoint: isWhitePoint(part, parts, lamp) });
}

const BYTE_SUFFIXES = ['', ' fine', ' finest'];
const UNUSED: Channel = { name: 'Unused', type: 'reserved', defaultValue: 0, fineOf: null };

function convertMode(mode: OflMode, lamp: Conversion): Mode {
  const keys = channelKeys(mode, lamp.fixture.matrix);
  const plain = { wheels: lamp.fixture.wheels, mixesColour: lamp.purposes.has('red') };
  const needsColour = partsOf(slotsOf(keys, lamp.meanings, plain)).every(
    ({ purpose }) => !purpose || purpose === 'dimmer' || purpose === 'crossfade',
  );
  const setting = { ...plain, needsColour };
  const slots = slotsOf(keys, lamp.meanings, setting);
  const { parts, ...cells } = arrangeCells(partsOf(slots));
  const flashes = joinedFlashes(hasLevel(parts) ? parts : []);

  const channels = slots.map((slot): Channel => {
    const part = parts.find(({ control }) => control === slot?.control);
    if (!slot || !part) return UNUSED;
    const { control, byte } = slot;
    const place = { name: control.name + BYTE_SUFFIXES[byte], cell: part.cell };
    if (byte > 1) return { ...UNUSED, ...place };
    const description = describe(part);
    const value = flashes.get(control) ?? valueOf(part, parts, lamp, setting);
    if (byte === 0)
      return { ...place, ...description, defaultValue: control.top > 255 ? value >> 8 : value, fineOf: null };
    const fineOf = slots.findIndex((other) => other?.control === control && other.byte === 0);
    return { ...place, type: fineTypeOf(description.type), defaultValue: value & 255, fineOf };
  });
  const plainNames = slots.map((slot) => (slot ? slot.control.plainName + BYTE_SUFFIXES[slot.byte] : UNUSED.name));
  return foldCells({ name: mode.name, channels, pixelChannels: [], ...cells }, plainNames);
}

export function convertModes(fixture: OflFixture): Mode[] {
  const meanings = meaningsOf(fixture);
  const purposes = new Set(
    [...meanings.values()].map((meaning) => ('control' in meaning ? purposeOf(sized(meaning.control)) : null)),
  );
  return fixture.modes.map((mode) => convertMode(mode, { fixture, meanings, purposes }));
}
