import './global.css';

import { Montserrat_400Regular } from '@expo-google-fonts/montserrat/400Regular';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConnectionGate } from './src/components/shell/ConnectionGate';
import { CrashGuard } from './src/components/shell/CrashGuard';
import { Navigator } from './src/screens/Navigator';
import { connectStores } from './src/stores/connect';
import { ThemeRoot } from './src/theme/ThemeRoot';

const FACES = { Montserrat_400Regular, Montserrat_600SemiBold, Montserrat_700Bold, ...Ionicons.font };

export function App() {
  const [fontsLoaded, fontError] = useFonts(FACES);
  useEffect(() => connectStores(), []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeRoot>
          {(fontsLoaded || !!fontError) && (
            <ConnectionGate>
              <CrashGuard>
                <Navigator />
              </CrashGuard>
            </ConnectionGate>
          )}
        </ThemeRoot>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
