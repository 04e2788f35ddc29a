import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/kit/Button';
import { Sheet } from '../../components/kit/Sheet';
import { Tile } from './Tile';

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
            {TILES.map(({ route, ...tile }) => (
              <Tile
                key={route}
                {...tile}
                isMain={route === 'Library'}
                onPress={() => {
                  setOpen(false);
                  navigation.navigate(route);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
