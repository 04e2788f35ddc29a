import type { App } from './app';

export const TOUR_PROJECT = {
  project: { name: 'Night drive, scene 42, the long way round the harbour' },
  source: { generatorType: 'noiseFire' },
  fixtures: [
    {
      name: 'Titan over the driver’s side window',
      profileId: 'ofl:astera/fp1-titan-tube',
      modeName: '43: RGBW RGBW 16pix',
      rect: { x: 0.1, y: 0.3, w: 0.6, h: 0.08 },
      rotation: 10,
    },
    { name: 'Key', profileId: 'ofl:arri/skypanel-s60c', startAddress: 60, rect: { x: 0.7, y: 0.6, w: 0.2, h: 0.3 } },
  ],
  input: { enabled: true },
  mergeRules: [{ universe: 1 }],
};

/** Each stop, and the controls that lead to it from the one before. */
const STOPS: Record<string, (string | RegExp)[]> = {
  Stage: ['Output'],
  Picker: [/^Colour of Key/],
  Properties: ['Cancel', /^Titan over/],
  'Editor, Patch': ['Edit'],
  Keypad: [/^Universe: /],
  'Editor, Cells': ['Close', 'Cells'],
  'Editor, Curves': ['Curves'],
  'Editor, Colour': ['Colour'],
  Menu: ['Back', 'Menu'],
  Source: ['Source'],
  Grade: ['Back', 'Menu', 'Grade'],
  Test: ['Back', 'Menu', 'Test'],
  Output: ['Back', 'Menu', 'Output'],
  Input: ['Back', 'Menu', 'Input Control'],
  Library: ['Back', 'Menu', 'Add fixture'],
  'Profile builder': ['New profile'],
  'CSV import': ['Back', 'Import CSV'],
  Projects: ['Back', 'Back', 'Back'],
  Licence: ['Licence'],
  Settings: ['Back', 'Settings'],
};

/** Visits every screen, starting on the Stage of `TOUR_PROJECT`, and yields each one's name. */
export async function* tour(app: App): AsyncGenerator<string> {
  for (const [name, controls] of Object.entries(STOPS)) {
    for (const control of controls) await app.press(control);
    yield name;
  }
}
