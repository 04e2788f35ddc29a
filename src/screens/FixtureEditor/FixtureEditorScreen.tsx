import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { View } from 'react-native';

import { FixturePickerHost } from '../../components/ColourPicker/FixturePickerHost';
import { useFixtureField } from '../../components/fixture/editFixture';
import { UndoButtons } from '../../components/fixture/UndoButtons';
import { Button } from '../../components/kit/Button';
import { DotTabs } from '../../components/kit/DotTabs';
import { Empty } from '../../components/kit/Placeholder';
import type { Routes } from '../../components/shell/routes';
import { Screen } from '../../components/shell/Screen';
import { usePatch } from '../../stores/patch';
import { useIsShort } from '../../theme/useIsShort';
import { CellsTab } from './cells/CellsTab';
import { ColourTab } from './ColourTab';
import { CurvesTab } from './curves/CurvesTab';
import { PatchTab } from './PatchTab';
import { Preview } from './Preview';

const TABS = { Patch: PatchTab, Cells: CellsTab, Curves: CurvesTab, Colour: ColourTab };
type TabName = keyof typeof TABS;
const OPTIONS = (Object.keys(TABS) as TabName[]).map((name) => ({ value: name, label: name }));

export function FixtureEditorScreen({ route, navigation }: NativeStackScreenProps<Routes, 'FixtureEditor'>) {
  const { fixtureId } = route.params;
  const name = useFixtureField(fixtureId, 'name');
  const patched = usePatch(({ byId }) => byId.get(fixtureId));
  const [tab, setTab] = useState<TabName>('Patch');
  const isShort = useIsShort();
  const Tab = TABS[tab];
  return (
    <Screen title={name || 'Fixture Editor'} actions={<UndoButtons />}>
      {patched ? (
        <>
          <View className={isShort ? 'flex-row items-center pb-1 pr-4' : 'flex-col'}>
            <View className={isShort ? 'flex-1' : 'grow-0'}>
              <Preview id={fixtureId} />
            </View>
            <DotTabs label="Fixture Editor" options={OPTIONS} value={tab} onChange={setTab} />
          </View>
          <Tab patched={patched} />
        </>
      ) : (
        <Empty icon="bulb-outline" title="This fixture has gone" message="It is no longer in the project.">
          <Button label="Back to the Stage" onPress={() => navigation.goBack()} />
        </Empty>
      )}
      <FixturePickerHost />
    </Screen>
  );
}
