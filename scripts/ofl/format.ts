// The parts of the Open Fixture Library's file format that the converter reads.

/** What a run of DMX values does. A quantity such as `brightness` is given whole, or as `…Start` and `…End`. */
export interface OflCapability {
  type: string;
  dmxRange?: [number, number];
  comment?: string;
  color?: string;
  shutterEffect?: string;
  wheel?: string | string[];
  switchChannels?: Record<string, string | null>;
  [quantity: string]: unknown;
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
  wheels?: Record<string, { slots: { type: string; name?: string }[] }>;
  availableChannels?: Record<string, OflChannel>;
  templateChannels?: Record<string, OflChannel>;
  modes: OflMode[];
}

export interface OflRedirect {
  name: string;
  redirectTo: string;
}
