import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useState, type PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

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

function SourcePrompt() {
  const navigation = useNavigation();
  const hasSource = useProject(({ sources }) => sources.length > 0);
  if (hasSource) return null;
  return (
    <Notice
      message="The picture is black until you choose a source."
      action={{ label: 'Source', onPress: () => navigation.navigate('Source') }}
    />
  );
}

function EmptyStage({ children }: PropsWithChildren) {
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerClassName="grow gap-2">
      {children}
      <Empty icon="bulb-outline" title="No fixtures yet" message="Add lamps and lay them over a picture.">
        <Button kind="primary" label="Add fixture" icon="add" onPress={() => navigation.navigate('Library')} />
        <Button label="Source" icon="film-outline" onPress={() => navigation.navigate('Source')} />
      </Empty>
    </ScrollView>
  );
}

interface Props {
  /** Whether the list and the properties show together, with the alerts elsewhere. */
  isRoomy: boolean;
  onOptions(id: string): void;
}

/** The fixture list and the selection's properties. Where they take turns, selecting turns to the properties. */
export const Panel = memo(function Panel({ isRoomy, onOptions }: Props) {
  const [id = null] = useSelection().ids;
  const isEmpty = useProject(({ fixtures }) => fixtures.length === 0);
  const [onProperties, setOnProperties] = useState(false);
  useEffect(() => useSelection.subscribe((selection) => setOnProperties(selection.ids.length > 0)), []);
  const alerts = !isRoomy && <Alerts />;

  return (
    <>
      <View className="flex-row items-center">
        <View className="flex-1 items-start">
          {isRoomy || isEmpty ? (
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
        <EmptyStage>{alerts}</EmptyStage>
      ) : (
        <View className="flex-1 gap-3">
          {(isRoomy || !onProperties) && (
            <FixtureList
              header={
                <>
                  {alerts}
                  <SourcePrompt />
                </>
              }
              onChoose={() => setOnProperties(true)}
              onOptions={onOptions}
            />
          )}
          {(isRoomy ? id !== null : onProperties) && (
            <ScrollView className={isRoomy ? 'max-h-[68%] grow-0' : 'flex-1'} contentContainerClassName="grow gap-2">
              {alerts}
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
