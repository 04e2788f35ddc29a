// The parts of the Open Fixture Library's file format that the converter reads.
import type { Capability } from '../../src/fixtures/rules/control';
import type { Setting } from '../../src/fixtures/rules/resting';

export interface OflCapability extends Capability {
  dmxRange?: [number, number];
  comment?: string;
}

export interface OflChannel {
  name?: string;
  fineChannelAliases?: string[];
  dmxValueResolution?: string;
  defaultValue?: number | string;
  capability?: OflCapability;
  capabilities?: OflCapability[];
}

export type OflPixelGroup = 'all' | string[] | Partial<Record<'x' | 'y' | 'z' | 'name', string[]>>;

export interface OflMatrix {
  pixelCount?: [number, number, number];
  pixelKeys?: (string | null)[][][];
  pixelGroups?: Record<string, OflPixelGroup>;
}

export interface OflInsert {
  repeatFor: string | string[];
  channelOrder: 'perPixel' | 'perChannel';
  templateChannels: (string | null)[];
}

export interface OflMode {
  name: string;
  shortName?: string;
  channels: (string | null | OflInsert)[];
}

export interface OflFixture {
  name: string;
  shortName?: string;
  categories: string[];
  matrix?: OflMatrix;
  wheels?: Setting['wheels'];
  availableChannels?: Record<string, OflChannel>;
  templateChannels?: Record<string, OflChannel>;
  modes: OflMode[];
}

export interface OflRedirect {
  name: string;
  redirectTo: string;
}
