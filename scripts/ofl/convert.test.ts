import { describe, expect, it } from 'vitest';

import { convertModes } from './convert';

const emitter = (color) => ({ capability: { type: 'ColorIntensity', color } });
const RGB = { Red: emitter('Red'), Green: emitter('Green'), Blue: emitter('Blue') };
const PIXELS = Object.fromEntries(Object.entries(RGB).map(([name, channel]) => [`${name} $pixelKey`, channel]));
const Dimmer = { capability: { type: 'Intensity' } };
const IDLE = { type: 'NoFunction' };
const shutter = (shutterEffect) => ({ type: 'ShutterStrobe', shutterEffect });

/** A channel from its ranges, each keyed by its first value. */
function stepped(ranges) {
  const starts = Object.keys(ranges).map(Number);
  return {
    capabilities: starts.map((from, at) => ({ dmxRange: [from, (starts[at + 1] ?? 256) - 1], ...ranges[from] })),
  };
}

function convert(availableChannels, { channels = Object.keys(availableChannels), ...rest } = {}) {
  return convertModes({ availableChannels, ...rest, modes: [{ name: 'Test', channels }] })[0];
}

const insert = (repeatFor, channelOrder = 'perPixel') => ({
  repeatFor,
  channelOrder,
  templateChannels: Object.keys(PIXELS),
});
const each = (mode, field) => mode.channels.map((channel) => channel[field]);

describe('resting values', () => {
  it.each([
    [
      'Shutter',
      stepped({ 0: shutter('Closed'), 20: shutter('Open'), 41: shutter('Strobe'), 250: shutter('Open') }),
      30,
    ],
    ['Control', { defaultValue: 255, ...stepped({ 0: IDLE, 10: { type: 'Maintenance' }, 200: IDLE }) }, 0],
    ['Program', stepped({ 0: { type: 'Effect', effectName: 'Chase' }, 200: IDLE }), 255],
    ['Curve', stepped({ 0: { type: 'Maintenance', comment: 'Linear' }, 200: IDLE }), 0],
    ['Iris', { capability: { type: 'Iris', openPercentStart: 'closed', openPercentEnd: 'open' } }, 255],
    ['Pan', { defaultValue: '50%', capability: { type: 'Pan' } }, 127],
    ['Crossfade', { capability: { type: 'Generic', comment: 'CCT to RGB' } }, 255],
    ['Crossfade', { capability: { type: 'EffectDuration', comment: 'Between colours' } }, 0],
  ])('rests %s', (name, channel, value) => {
    expect(convert({ [name]: channel, ...RGB }).channels[0].defaultValue).toBe(value);
  });

  it('runs a strobe’s flashes together, only where nothing else gives steady light', () => {
    const length = (durationEnd) => ({ type: 'StrobeDuration', durationStart: '0ms', durationEnd });
    const rate = (first) => stepped({ 0: first, 6: { ...shutter('Strobe'), speedStart: '0.5Hz', speedEnd: '25Hz' } });
    const strobe = { Length: stepped({ 0: length('650ms'), 255: { type: 'Effect' } }), Rate: rate(shutter('Closed')) };
    const held = (channels) => each(convert({ ...strobe, ...channels }), 'defaultValue').slice(0, 2);

    expect(held({ Dimmer })).toEqual([254, 255]);
    expect(held({})).toEqual([0, 0]);
    expect(held({ Dimmer, Rate: rate(shutter('Open')) })).toEqual([0, 0]);
    expect(held({ Dimmer, Length: { capability: length('20ms') } })).toEqual([0, 0]);
    expect(held({ ...RGB, 'Strobe Red': emitter('Red') })).toEqual([0, 0]);
  });

  it('turns a wheel to its open slot', () => {
    const Colour = stepped({ 0: { type: 'WheelSlot', slotNumber: 1 }, 128: { type: 'WheelSlot', slotNumber: 2 } });
    const wheels = { Colour: { slots: [{ type: 'Color' }, { type: 'Open' }] } };
    expect(each(convert({ Colour, Dimmer }, { wheels }), 'defaultValue')).toEqual([255, 0]);
  });

  it('picks the white preset only where nothing else gives colour', () => {
    const preset = (hex) => ({ type: 'ColorPreset', colors: [hex] });
    const Macro = stepped({ 0: IDLE, 10: preset('#ff0000'), 20: preset('#ffffff'), 31: preset('#0000ff') });
    expect(convert({ Macro, Dimmer, ...RGB }, { channels: ['Macro', 'Dimmer'] }).channels[0].defaultValue).toBe(25);
    expect(convert({ Macro, Dimmer, ...RGB }).channels[0].defaultValue).toBe(0);
  });

  it('opens nothing on a device that video could not black out', () => {
    expect(each(convert({ Shutter: stepped({ 0: shutter('Closed'), 20: shutter('Open') }) }), 'defaultValue')).toEqual([
      0,
    ]);
  });

  it('sets a trigger to the range that makes its channel a colour', () => {
    const switching = (to) => ({ type: 'Generic', switchChannels: { Either: to } });
    const Mode = stepped({ 0: switching('Speed'), 100: switching('Red'), 111: switching('Speed') });
    const mode = convert(
      { Mode, Speed: { capability: { type: 'Speed' } }, ...RGB },
      { channels: ['Mode', 'Either', 'Green', 'Blue'] },
    );
    expect(mode.channels.slice(0, 2)).toMatchObject([{ defaultValue: 105 }, { type: 'red' }]);
  });
});

describe('scales', () => {
  it('keeps a dimmer out of the strobe on its channel', () => {
    const combined = stepped({ 0: shutter('Closed'), 8: { type: 'Intensity' }, 135: shutter('Strobe') });
    expect(convert({ 'Dimmer / Strobe': combined, ...RGB }).channels[0]).toMatchObject({
      type: 'dimmer',
      bands: [
        { dmx: [0, 0], value: [0, 0] },
        { dmx: [8, 134], value: [0, 1] },
      ],
    });
  });

  it('reads a tint from its wording, at the width that the mode gives it', () => {
    const says = (comment) => ({ type: 'Generic', comment });
    const Tint = {
      fineChannelAliases: ['Fine'],
      dmxValueResolution: '8bit',
      ...stepped({ 0: says('-1.0 … -0.1'), 120: says('Neutral'), 137: says('0.1 … 1.0') }),
    };
    const CCT = {
      capability: { type: 'ColorTemperature', colorTemperatureStart: '6500K', colorTemperatureEnd: '2700K' },
    };
    const { channels } = convert({ Tint, CCT, Dimmer }, { channels: ['Fine', 'Dimmer', 'CCT', 'Tint'] });
    expect(channels).toMatchObject([
      { fineOf: 3, defaultValue: 128 },
      {},
      { kelvinRange: [6500, 2700] },
      { defaultValue: 128 },
    ]);
    expect(channels[3].bands.slice(1)).toEqual([
      { dmx: [0, 30719], value: [-100, -10] },
      { dmx: [35072, 65535], value: [10, 100] },
    ]);
  });
});

describe('mixing', () => {
  it('subtracts with cyan, magenta and yellow, and leaves a cyan emitter off', () => {
    const flags = { Cyan: emitter('Cyan'), Magenta: emitter('Magenta'), Yellow: emitter('Yellow') };
    expect(each(convert(flags), 'role')).toEqual(['cyan', 'magenta', 'yellow']);
    expect(convert({ Cyan: flags.Cyan, ...RGB }).channels[0]).toEqual({
      name: 'Cyan',
      type: 'generic',
      defaultValue: 0,
      fineOf: null,
    });
  });

  it('lets lime and indigo stand in for missing primaries', () => {
    expect(each(convert({ Red: RGB.Red, Mint: emitter('Lime'), Indigo: emitter('Indigo') }), 'type')).toEqual([
      'red',
      'green',
      'blue',
    ]);
  });
});

describe('cells', () => {
  const square = { matrix: { pixelCount: [2, 2, 1] }, templateChannels: PIXELS };

  it('lists even cells once', () => {
    const mode = convert({ Dimmer }, { ...square, channels: ['Dimmer', insert('eachPixelXYZ'), null] });
    expect(mode).toMatchObject({ pixelChannels: [1, 2, 3], cellCount: 4, cellCols: 2 });
    expect(each(mode, 'name')).toEqual(['Dimmer', 'Red', 'Green', 'Blue', 'Unused']);
  });

  it('numbers cells in reading order, however they are wired', () => {
    const mode = convert({}, { ...square, channels: [insert('eachPixelYXZ', 'perChannel')] });
    expect(each(mode, 'cell')).toEqual([0, 2, 1, 3, 0, 2, 1, 3, 0, 2, 1, 3]);
  });

  it('leaves a master colour dark, and makes cells of pixel groups', () => {
    const matrix = { pixelCount: [4, 1, 1], pixelGroups: { All: 'all', Even: { x: ['even'] }, Odd: { x: ['2n+1'] } } };
    const mode = convert({}, { matrix, templateChannels: PIXELS, channels: [insert('eachPixelGroup')] });
    expect(each(mode, 'type').slice(0, 4)).toEqual(['generic', 'generic', 'generic', 'red']);
    expect(each(mode, 'cell').slice(3)).toEqual([1, 1, 1, 0, 0, 0]);
  });
});
