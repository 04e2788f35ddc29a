import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Empty } from '../../components/kit/Placeholder';
import { Sheet } from '../../components/kit/Sheet';
import { Text } from '../../components/kit/Text';
import type { Routes } from '../../components/shell/routes';
import { Screen } from '../../components/shell/Screen';
import { fullName } from '../../fixtures/catalogue';
import { newProfileId } from '../../fixtures/draft';
import { libraryIdOf } from '../../model/edits';
import { useProject } from '../../stores/project';
import { useIsShort } from '../../theme/useIsShort';
import { useIsTablet } from '../../theme/useIsTablet';
import { AddLamp, type Choices } from './AddLamp';
import { LampList } from '../../components/library/LampList';
import { useCatalogue } from '../../components/library/useCatalogue';

export function LibraryScreen({ route, navigation }: NativeStackScreenProps<Routes, 'Library'>) {
  const isShort = useIsShort();
  const hasPane = useIsTablet() && !isShort;
  const isFocused = useIsFocused();
  const lamps = useCatalogue();
  const replacing = useProject(({ fixtures }) => fixtures.find(({ id }) => id === route.params?.replaceFor));
  const [lampId, setLampId] = useState(replacing && libraryIdOf(replacing.profileId));
  const [choices, setChoices] = useState<Choices>({});
  const [builtId, setBuiltId] = useState<string>();

  function pick(id: string | undefined) {
    if (id !== lampId) setChoices({});
    setLampId(id);
  }

  /** Once it is saved, the new profile is the chosen lamp, in a list that no earlier search hides. */
  function buildProfile() {
    const profileId = newProfileId();
    pick(profileId);
    setBuiltId(profileId);
    navigation.navigate('ProfileBuilder', { profileId });
  }

  const lamp = lamps.find(({ id }) => id === lampId);
  const close = () => pick(undefined);
  const modes = lamp && (
    <AddLamp
      key={lamp.id}
      lamp={lamp}
      choices={choices}
      onChoose={(changed) => setChoices((old) => ({ ...old, ...changed }))}
      replacing={replacing}
      onLeave={close}
    />
  );
  const footer = (
    <>
      <Button label="New profile" icon="construct-outline" onPress={buildProfile} className="flex-1" />
      {!replacing && (
        <Button
          label="Import CSV"
          icon="document-text-outline"
          onPress={() => navigation.navigate('CsvImport')}
          className="flex-1"
        />
      )}
    </>
  );

  return (
    <Screen title={replacing ? `Profile for ${replacing.name}` : 'Fixture library'} footer={footer}>
      <View className="flex-1 flex-row gap-4 px-4">
        <LampList key={builtId} lamps={lamps} chosenId={lampId} onPick={pick} />
        {hasPane && (
          <View className="w-pane">
            {lamp ? (
              <Card className="shrink">
                <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
                  {fullName(lamp)}
                </Text>
                {modes}
              </Card>
            ) : (
              <Empty icon="bulb-outline" title="Choose a lamp" message="Its modes and channels show here." />
            )}
          </View>
        )}
      </View>
      {lamp && !hasPane && isFocused && (
        <Sheet full={isShort} scroll={false} title={lamp.name} onClose={close}>
          <View className="shrink p-3">{modes}</View>
        </Sheet>
      )}
    </Screen>
  );
}
