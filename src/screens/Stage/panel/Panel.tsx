import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { UndoButtons } from '../../../components/fixture/UndoButtons';
import { Button } from '../../../components/kit/Button';
import { DotTabs } from '../../../components/kit/DotTabs';
import { Notice } from '../../../components/kit/Notice';
import { Empty } from '../../../components/kit/Placeholder';
import { Text } from '../../../components/kit/Text';
import { Alerts } from '../../../components/shell/Alerts';
import { useProject } from '../../../stores/project';
import { useSelection } from '../../../stores/selection';
import { FixtureList } from './FixtureList';
import { Properties } from './Properties';

const TABS = [
  { value: false, label: 'Fixtures' },
  { value: true, label: 'Properties' },
];

/** From this height, a landscape window shows the list and the properties together. */
const STACKING_HEIGHT = 700;

function Notices() {
  const navigation = useNavigation();
  const hasSource = useProject(({ source }) => source !== null);
  return (
    <>
      <Alerts />
      {!hasSource && (
        <Notice message="No source yet" action={{ label: 'Source', onPress: () => navigation.navigate('Source') }} />
      )}
    </>
  );
}

function EmptyStage() {
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerClassName="grow gap-2">
      <Alerts />
      <Empty icon="bulb-outline" title="No fixtures yet" message="Add your lamps, then lay them over a picture.">
        <Button kind="primary" label="Add fixture" icon="add" onPress={() => navigation.navigate('Library')} />
        <Button label="Source" icon="film-outline" onPress={() => navigation.navigate('Source')} />
      </Empty>
    </ScrollView>
  );
}

/** The fixture list and the selection's properties. Where they take turns, selecting turns to the properties. */
export const Panel = memo(function Panel({ onOptions }: { onOptions(id: string): void }) {
  const { width, height } = useWindowDimensions();
  const { id } = useSelection();
  const isEmpty = useProject(({ fixtures }) => fixtures.length === 0);
  const [onProperties, setOnProperties] = useState(false);
  useEffect(() => useSelection.subscribe((selection) => setOnProperties(selection.id !== null)), []);
  const showsBoth = width > height && height >= STACKING_HEIGHT;

  return (
    <>
      <View className="flex-row items-center">
        <View className="flex-1 items-start">
          {showsBoth || isEmpty ? (
            <Text role="heading" aria-level={2} variant="heading">
              Fixtures
            </Text>
          ) : (
            <DotTabs label="Panel" options={TABS} value={onProperties} onChange={setOnProperties} />
          )}
        </View>
        <UndoButtons />
      </View>
      {isEmpty ? (
        <EmptyStage />
      ) : (
        <View className="flex-1 gap-3">
          {(showsBoth || !onProperties) && (
            <FixtureList header={<Notices />} onChoose={() => setOnProperties(true)} onOptions={onOptions} />
          )}
          {(showsBoth ? id !== null : onProperties) && (
            <ScrollView className={showsBoth ? 'max-h-[68%] grow-0' : 'flex-1'} contentContainerClassName="grow gap-2">
              {!showsBoth && <Notices />}
              {id ? (
                <Properties id={id} onOptions={onOptions} />
              ) : (
                <Empty icon="hand-left-outline" title="Nothing selected" message="Tap a fixture on the picture." />
              )}
            </ScrollView>
          )}
        </View>
      )}
    </>
  );
});
