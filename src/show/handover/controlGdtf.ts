// Dapple's control channels as a fixture for a console, in GDTF 1.2 (DIN SPEC 15800).
import { strToU8, zipSync } from 'fflate';

import { ALL_CONTROL_CHANNELS, CONTROL_CHANNELS, MAX_SOURCES, RANGES, type Range } from '../../model/limits';

/** Consoles know the fixture type by this, so it never changes. */
const FIXTURE_TYPE_ID = '7D1A6E52-3C0B-4F8E-9A47-5568DA991E01';
const GEOMETRY = 'Dapple';

/** A run of DMX values with one meaning, up to the next one's `from`. */
interface Run {
  name: string;
  from: number;
  range?: Range;
}

interface Control {
  /** Its name in the standard's Annex B, which has none for lift, gamma and gain. */
  attribute: string;
  pretty: string;
  feature: string;
  unit?: string;
  bytes?: 2;
  /** The value that leaves the show as the app has it. It lies in the first run. */
  standard: number;
  runs: Run[];
}

const APPS_OWN: Run = { name: 'App', from: 0 };

const perColour = (name: string, range: Range): Control[] =>
  ['R', 'G', 'B'].map((colour) => ({
    attribute: `Video${name}_${colour}`,
    pretty: `${name} ${colour}`,
    feature: 'Color.ColorCorrection',
    standard: 128,
    runs: [{ name, from: 0, range }],
  }));

const angle = (name: string, range: Range): Control => ({
  attribute: name,
  pretty: name[0],
  feature: 'Position.PanTilt',
  unit: 'Angle',
  bytes: 2,
  standard: 32768,
  runs: [{ name, from: 0, range }],
});

const CONTROLS: Control[] = [
  {
    attribute: 'Playmode',
    pretty: 'Playmode',
    feature: 'Gobo.Media',
    standard: 0,
    runs: ['App', 'Cue', 'Stop', 'Play'].map((name, at) => ({ name, from: at * 64 })),
  },
  { attribute: 'Dimmer', pretty: 'Dim', feature: 'Dimmer.Dimmer', standard: 255, runs: [{ name: 'Master', from: 0 }] },
  ...perColour('Lift', RANGES.lift),
  // Gamma is 4 to the power of this, and a GDTF's ranges are straight.
  ...perColour('Gamma', { min: -1, max: 1 }),
  ...perColour('Gain', RANGES.gain),
  {
    attribute: 'VideoSaturation',
    pretty: 'S',
    feature: 'Color.HSBC_Shift',
    unit: 'Percent',
    standard: 128,
    runs: [{ name: 'Saturation', from: 0, range: { min: 0, max: 200 } }],
  },
  angle('Pan', RANGES.pan),
  angle('Tilt', RANGES.tilt),
  {
    attribute: 'InputSource',
    pretty: 'ISrc',
    feature: 'Video.Video',
    standard: 0,
    runs: [
      APPS_OWN,
      ...Array.from({ length: MAX_SOURCES }, (_, at) => ({ name: `Source ${at + 1}`, from: at + 1 })),
      { name: 'No change', from: MAX_SOURCES + 1 },
    ],
  },
  {
    attribute: 'PlaySpeed',
    pretty: 'Play Speed',
    feature: 'Gobo.Media',
    unit: 'Percent',
    standard: 0,
    runs: [APPS_OWN, { name: 'Speed', from: 1, range: { min: 100 / 128, max: 25500 / 128 } }],
  },
  {
    attribute: 'VideoFade',
    pretty: 'Fade',
    feature: 'Video.Video',
    unit: 'Time',
    standard: 0,
    runs: [APPS_OWN, { name: 'Fade', from: 1, range: { min: 0, max: 25.4 } }],
  },
];

/** All text here is Dapple's own, and needs no escaping. */
function element(tag: string, attributes: Record<string, string | number | undefined> = {}, children: string[] = []) {
  const pairs = Object.entries(attributes).flatMap(([key, value]) => (value === undefined ? [] : ` ${key}="${value}"`));
  const opening = `<${tag}${pairs.join('')}`;
  return children.length === 0 ? `${opening}/>` : `${opening}>\n${children.join('\n').replace(/^/gm, '  ')}\n</${tag}>`;
}

function attributeDefinitions(): string {
  const features = [...new Set(CONTROLS.map(({ feature }) => feature))].map((feature) => feature.split('.'));
  const groups = [...new Set(features.map(([group]) => group))].map((Name) => {
    const members = features.filter(([group]) => group === Name).map((each) => element('Feature', { Name: each[1] }));
    return element('FeatureGroup', { Name, Pretty: Name }, members);
  });
  const attributes = CONTROLS.map(({ attribute, pretty, feature, unit }) =>
    element('Attribute', {
      Name: attribute,
      Pretty: pretty,
      ActivationGroup: unit === 'Angle' ? 'PanTilt' : undefined,
      Feature: feature,
      PhysicalUnit: unit ?? 'None',
    }),
  );
  return element('AttributeDefinitions', {}, [
    element('ActivationGroups', {}, [element('ActivationGroup', { Name: 'PanTilt' })]),
    element('FeatureGroups', {}, groups),
    element('Attributes', {}, attributes),
  ]);
}

function channel({ attribute: Attribute, bytes, standard, runs }: Control, offset: number): string {
  const dmx = (value: number) => `${value}/${bytes ?? 1}`;
  const functions = runs.map(({ name, from, range = RANGES.unit }) =>
    element('ChannelFunction', {
      Name: name,
      Attribute,
      DMXFrom: dmx(from),
      Default: dmx(Math.max(from, standard)),
      PhysicalFrom: range.min,
      PhysicalTo: range.max,
    }),
  );
  // A cue that faded from source 1 to 4 would play 2 and 3 on its way.
  const logical = {
    Attribute,
    Snap: runs.length > 1 ? 'Yes' : 'No',
    Master: Attribute === 'Dimmer' ? 'Grand' : 'None',
  };
  const place = { DMXBreak: 1, Offset: bytes ? `${offset},${offset + 1}` : offset, Geometry: GEOMETRY };
  const InitialFunction = `${GEOMETRY}_${Attribute}.${Attribute}.${runs[0].name}`;
  return element('DMXChannel', { ...place, InitialFunction }, [element('LogicalChannel', logical, functions)]);
}

function mode(size: number): string {
  const channels: string[] = [];
  let offset = 1;
  for (const control of CONTROLS) {
    if (offset <= size) channels.push(channel(control, offset));
    offset += control.bytes ?? 1;
  }
  return element('DMXMode', { Name: `${size} channels`, Geometry: GEOMETRY }, [element('DMXChannels', {}, channels)]);
}

export function controlGdtf(): Uint8Array {
  const fixtureType = element(
    'FixtureType',
    {
      Name: 'Dapple',
      ShortName: 'Dapple',
      LongName: 'Dapple Input Control',
      Manufacturer: 'Dapple',
      Description: 'Playback, master and grade of the Dapple pixel mapper',
      FixtureTypeID: FIXTURE_TYPE_ID,
      CanHaveChildren: 'No',
    },
    [
      attributeDefinitions(),
      element('Geometries', {}, [element('Geometry', { Name: GEOMETRY })]),
      element('DMXModes', {}, [CONTROL_CHANNELS, ALL_CONTROL_CHANNELS].map(mode)),
    ],
  );
  const xml = `<?xml version="1.0" encoding="UTF-8"?>\n${element('GDTF', { DataVersion: '1.2' }, [fixtureType])}\n`;
  return zipSync({ 'description.xml': strToU8(xml) });
}
