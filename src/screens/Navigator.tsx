import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useBrowserBack } from '../components/shell/browserBack';
import type { Routes } from '../components/shell/routes';
import { useProjectStore } from '../stores/project';
import { useTheme } from '../theme/useTheme';
import { CsvImportScreen } from './CsvImport/CsvImportScreen';
import { FixtureEditorScreen } from './FixtureEditor/FixtureEditorScreen';
import { GradeScreen } from './Grade/GradeScreen';
import { InputScreen } from './Input/InputScreen';
import { LibraryScreen } from './Library/LibraryScreen';
import { LicenceScreen } from './Licence/LicenceScreen';
import { OutputScreen } from './Output/OutputScreen';
import { ProfileBuilderScreen } from './ProfileBuilder/ProfileBuilderScreen';
import { ProjectsScreen } from './Projects/ProjectsScreen';
import { SettingsScreen } from './Settings/SettingsScreen';
import { SourceScreen } from './Source/SourceScreen';
import { StageScreen } from './Stage/StageScreen';
import { TestScreen } from './Test/TestScreen';

const Stack = createNativeStackNavigator<Routes>();

const ON_STAGE = { routes: [{ name: 'Projects' }, { name: 'Stage' }] };
const WINDOW_TITLE = { formatter: () => 'Dapple' };

/** Starts on the Stage if the show already has a project open, as it has after a reload. */
export function Navigator() {
  const { scheme, palette } = useTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigation = useNavigationContainerRef<Routes>();
  useBrowserBack(navigation);
  return (
    <NavigationContainer
      ref={navigation}
      initialState={useProjectStore.getState().isOpen ? ON_STAGE : undefined}
      documentTitle={WINDOW_TITLE}
      theme={{ ...base, colors: { ...base.colors, background: palette.page } }}
    >
      {/* A swipe from anywhere but the edge belongs to sliders and the Stage. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        <Stack.Screen name="Stage" component={StageScreen} />
        <Stack.Screen name="Source" component={SourceScreen} />
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="FixtureEditor" component={FixtureEditorScreen} />
        <Stack.Screen name="ProfileBuilder" component={ProfileBuilderScreen} />
        <Stack.Screen name="CsvImport" component={CsvImportScreen} />
        <Stack.Screen name="Output" component={OutputScreen} />
        <Stack.Screen name="Input" component={InputScreen} />
        <Stack.Screen name="Grade" component={GradeScreen} />
        <Stack.Screen name="Test" component={TestScreen} />
        <Stack.Screen name="Licence" component={LicenceScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
