import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';

import { useShow } from '../stores/show';
import { ThemeContext, THEMES } from './useTheme';

export function ThemeRoot({ children }: PropsWithChildren) {
  const chosen = useShow(({ settings }) => settings.theme);
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = THEMES[chosen === 'system' ? system : chosen];

  useEffect(() => void setBackgroundColorAsync(theme.palette.page), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <View style={theme.variables} className="flex-1 bg-page">
        {children}
      </View>
    </ThemeContext>
  );
}
