import type { ChannelType } from '../model/channel';

export type Scheme = 'dark' | 'light';

const DARK = {
  page: '#111827',
  card: '#1f2937',
  well: '#374151',
  outline: '#4b5563',
  edge: '#9ca3af',
  plain: '#ffffff',
  muted: '#d1d5db',
  link: '#93c5fd',
  alarm: '#fca5a5',
};

/** `edge` outlines controls. `plain`, `muted`, `link` and `alarm` are text colours that pass on page, card and well. */
export const SCHEMES: Record<Scheme, typeof DARK> = {
  dark: DARK,
  light: {
    page: '#f9fafb',
    card: '#ffffff',
    well: '#f3f4f6',
    outline: '#1e293b',
    edge: '#1e293b',
    plain: '#111827',
    muted: '#4b5563',
    link: '#2563eb',
    alarm: '#b91c1c',
  },
};

/** The same in both schemes. `action` and `off` go under white; `on`, `warning` and `danger` under ink. */
export const FIXED = {
  accent: '#3b82f6',
  action: '#2563eb',
  on: '#10b981',
  warning: '#f59e0b',
  danger: '#ef4444',
  off: '#6b7280',
  ink: '#111827',
  white: '#ffffff',
  black: '#000000',
};

export type Palette = typeof DARK & typeof FIXED;
export type Tone = 'plain' | 'muted' | 'link' | 'alarm' | 'ink' | 'white';

export const FONTS = {
  regular: 'Montserrat_400Regular',
  strong: 'Montserrat_600SemiBold',
  heavy: 'Montserrat_700Bold',
};

/** Size and line height. */
export const TYPE = {
  caption: [12, 16],
  body: [14, 20],
  heading: [16, 22],
  title: [18, 24],
  readout: [24, 30],
  keypad: [32, 40],
} as const;

export const RADII = { field: 8, card: 12, dialog: 16, sheet: 20, pill: 28 };

export const SIZES = { target: 44, key: 56, pill: 56, pane: 360, dialog: 400, column: 720, tablet: 768 };

export const CHIPS: Record<ChannelType, { name: string; label: string; fill: string; tone: Tone }> = {
  red: { name: 'Red', label: 'R', fill: '#dc2626', tone: 'white' },
  green: { name: 'Green', label: 'G', fill: '#22c55e', tone: 'ink' },
  blue: { name: 'Blue', label: 'B', fill: '#2563eb', tone: 'white' },
  white: { name: 'White', label: 'W', fill: '#f9fafb', tone: 'ink' },
  amber: { name: 'Amber', label: 'A', fill: '#f59e0b', tone: 'ink' },
  lime: { name: 'Lime', label: 'L', fill: '#a3e635', tone: 'ink' },
  dimmer: { name: 'Dimmer', label: 'Dim', fill: '#fde047', tone: 'ink' },
  dimmerFine: { name: 'Dimmer Fine', label: 'DimF', fill: '#854d0e', tone: 'white' },
  cct: { name: 'CCT', label: 'CCT', fill: '#fed7aa', tone: 'ink' },
  tint: { name: 'Tint', label: 'Tint', fill: '#d8b4fe', tone: 'ink' },
  gel: { name: 'Gel', label: 'Gel', fill: '#f472b6', tone: 'ink' },
  gelFine: { name: 'Gel Fine', label: 'GelF', fill: '#9d174d', tone: 'white' },
  fan: { name: 'Fan', label: 'Fan', fill: '#22d3ee', tone: 'ink' },
  fx: { name: 'Fx', label: 'Fx', fill: '#9333ea', tone: 'white' },
  reserved: { name: 'Reserved', label: 'Res', fill: '#374151', tone: 'white' },
  generic: { name: 'Generic', label: 'Gen', fill: '#9ca3af', tone: 'ink' },
};
