import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/kit/Button';
import { Icon } from '../../components/kit/Icon';
import { Sheet } from '../../components/kit/Sheet';
import { Text } from '../../components/kit/Text';
import { Touch } from '../../components/kit/Touch';

const TILES = [
  { label: 'Add fixture', icon: 'add-circle-outline', route: 'Library' },
  { label: 'Source', icon: 'film-outline', route: 'Source' },
  { label: 'Grade', icon: 'color-filter-outline', route: 'Grade' },
  { label: 'Test', icon: 'flask-outline', route: 'Test' },
  { label: 'Output', icon: 'radio-outline', route: 'Output' },
  { label: 'Input Control', icon: 'options-outline', route: 'Input' },
  { label: 'Licence', icon: 'ribbon-outline', route: 'Licence' },
  { label: 'Settings', icon: 'settings-outline', route: 'Settings' },
] as const;

export function StageMenu() {
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton kind="primary" label="Menu" icon="add" className="h-pill w-pill" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Menu" onClose={() => setOpen(false)}>
          <View className="flex-row flex-wrap gap-2">
            {TILES.map(({ label, icon, route }) => {
              const isMain = route === 'Library';
              const tone = isMain ? 'white' : 'plain';
              return (
                <Touch
                  key={route}
                  className={clsx(
                    'grow basis-1/5 items-center justify-center gap-1 rounded-card border-2 px-1 py-3',
                    isMain ? 'border-action bg-action' : 'border-edge bg-well',
                  )}
                  onPress={() => {
                    setOpen(false);
                    navigation.navigate(route);
                  }}
                >
                  <Icon name={icon} tone={tone} size={24} />
                  <Text variant="tag" tone={tone} className="text-center">
                    {label}
                  </Text>
                </Touch>
              );
            })}
          </View>
        </Sheet>
      )}
    </>
  );
}
