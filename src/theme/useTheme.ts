import { vars } from 'nativewind';
import { createContext, useContext } from 'react';

import { FIXED, SCHEMES, type Palette, type Scheme } from './tokens';

function themeOf(scheme: Scheme) {
  const palette: Palette = { ...SCHEMES[scheme], ...FIXED };
  const variables = vars(Object.fromEntries(Object.entries(SCHEMES[scheme]).map(([name, hex]) => [`--${name}`, hex])));
  return { scheme, palette, variables };
}

export const THEMES = { dark: themeOf('dark'), light: themeOf('light') };

export const ThemeContext = createContext(THEMES.dark);

/** `palette` is for what classes cannot style, such as SVG. `variables` styles the root of each window or modal. */
export const useTheme = () => useContext(ThemeContext);
