import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '../../components/kit/Button';
import { SwitchRow } from '../../components/kit/Row';
import { Section } from '../../components/kit/Section';
import { Segments } from '../../components/kit/Segments';
import { Column } from '../../components/shell/Panes';
import { Screen } from '../../components/shell/Screen';
import { changeSettings, useShow } from '../../stores/show';
import { CurrentLicence } from '../../components/CurrentLicence';
import { AboutSection } from './AboutSection';
import { DiagnosticsSection } from './DiagnosticsSection';
import { StorageSection } from './StorageSection';

const THEMES = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
] as const;

export function SettingsScreen() {
  const navigation = useNavigation();
  const settings = useShow((store) => store.settings);
  return (
    <Screen title="Settings" outsideProject>
      <Column>
        <View className="w-full max-w-column gap-3 self-center">
          <Section title="Appearance" icon="contrast-outline">
            <Segments
              captioned
              label="Theme"
              options={THEMES}
              value={settings.theme}
              onChange={(theme) => changeSettings({ theme })}
            />
            <SwitchRow
              label="Haptics"
              detail="A light tick on keys and detents"
              value={settings.haptics}
              onChange={(haptics) => changeSettings({ haptics })}
            />
          </Section>
          <StorageSection />
          <Section title="Licence" icon="ribbon-outline">
            <CurrentLicence>
              <Button label="See tiers" onPress={() => navigation.navigate('Licence')} />
            </CurrentLicence>
          </Section>
          <DiagnosticsSection />
          <AboutSection />
        </View>
      </Column>
    </Screen>
  );
}
