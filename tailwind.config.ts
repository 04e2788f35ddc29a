import type { Config } from 'tailwindcss';

import { FIXED, FONTS, RADII, SCHEMES, SIZES, TYPE } from './src/theme/tokens';

function each<T, U>(tokens: Record<string, T>, write: (value: T, name: string) => U): Record<string, U> {
  return Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, write(value, name)]));
}

const px = (size: number) => `${size}px`;

export default {
  content: ['./App.tsx', './{entry,src}/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...FIXED, ...each(SCHEMES.dark, (_, name) => `var(--${name})`) },
    fontFamily: FONTS,
    fontSize: each(TYPE, ([size, line]): [string, string] => [px(size), px(line)]),
    extend: { borderRadius: each(RADII, px), spacing: each(SIZES, px), borderWidth: { 3: '3px' } },
  },
} satisfies Config;
