// Writes small GDTF files.
import { strToU8, zipSync } from 'fflate';

type Attributes = Record<string, string | number>;

export function element(tag: string, attributes: Attributes = {}, ...children: string[]): string {
  const written = Object.entries(attributes).map(([name, value]) => ` ${name}="${value}"`);
  return `<${tag}${written.join('')}>${children.join('\n')}</${tag}>`;
}

/** `sets` gives each named set by its first value. */
export function does(Attribute: string, attributes: Attributes = {}, sets: Record<number, string> = {}): string {
  const children = Object.entries(sets).map(([from, Name]) => element('ChannelSet', { Name, DMXFrom: `${from}/1` }));
  const usual = { Name: `${Attribute} 1`, DMXFrom: '0/1', Default: '0/1', PhysicalFrom: 0, PhysicalTo: 1 };
  return element('ChannelFunction', { Attribute, ...usual, ...attributes }, ...children);
}

/** At an offset on the geometry "Beam", or with the attributes given. */
export function channel(place: number | string | Attributes, ...functions: string[]): string {
  const Attribute = /Attribute="(.*?)"/.exec(functions[0])?.[1] ?? '';
  const attributes = { Geometry: 'Beam', ...(typeof place === 'object' ? place : { Offset: place }) };
  return element('DMXChannel', attributes, element('LogicalChannel', { Attribute }, ...functions));
}

export const rgb = (first: number, Geometry = 'Beam'): string[] =>
  [...'RGB'].map((letter, at) =>
    channel({ Geometry, Offset: first + at }, does(`ColorAdd_${letter}`, { Default: '255/1' })),
  );

export const mode = (Name: string, channels: string[], ...more: string[]): string =>
  element('DMXMode', { Name, Geometry: 'Body' }, element('DMXChannels', {}, ...channels), ...more);

/** Repeats a geometry at a DMX offset, and at a place in metres. */
export function reference(Geometry: string, DMXOffset: number, x = 0, y = 0): string {
  const Position = `{1,0,0,${x}}{0,1,0,${y}}{0,0,1,0}{0,0,0,1}`;
  const attributes = { Name: `${Geometry} at ${DMXOffset}`, Geometry, Position };
  return element('GeometryReference', attributes, element('Break', { DMXBreak: 1, DMXOffset }));
}

export const BEAM = element('Beam', { Name: 'Beam' });
export const body = (...parts: string[]): string => element('Geometry', { Name: 'Body' }, ...parts);

export function description(modes: string[], geometries = [body(BEAM)], names: Attributes = {}): string {
  const parts = [element('Geometries', {}, ...geometries), element('DMXModes', {}, ...modes)];
  const lamp = element('FixtureType', { Name: 'Glowworm', Manufacturer: 'Norrowick', ...names }, ...parts);
  return `<?xml version="1.0" encoding="UTF-8"?>\n${element('GDTF', { DataVersion: '1.2' }, lamp)}`;
}

export const zipped = (xml: string, name = 'description.xml'): Uint8Array =>
  zipSync({ [name]: strToU8(xml) }, { level: 1 });

/** A two-pixel tube with one mode that Dapple can patch and one that it can't. */
export const GLOWWORM = description(
  [
    mode('Pixels', rgb(1)),
    mode('Split', [...rgb(1), channel({ Geometry: 'Body', Offset: 1, DMXBreak: 2 }, does('Dimmer'))]),
  ],
  [body(reference('Beam', 1, -0.1), reference('Beam', 4, 0.1)), BEAM],
);
