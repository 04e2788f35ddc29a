import clsx from 'clsx';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { FixturePickerHost } from '../../components/ColourPicker/FixturePickerHost';
import { Alerts } from '../../components/shell/Alerts';
import { Screen } from '../../components/shell/Screen';
import { useAlerts } from '../../stores/alerts';
import { useProject } from '../../stores/project';
import { FixtureOptions } from './FixtureOptions';
import { Panel } from './panel/Panel';
import { StageMenu } from './StageMenu';
import { TopBar } from './TopBar';
import { StageView } from './view/StageView';

/** The most of an upright window that the picture takes. */
const PICTURE_SHARE = 0.4;
/** A narrower window has no room for the project's name beside the top bar. */
const NAMED_WIDTH = 480;
const ROOMY_HEIGHT = 700;

function AlertStrip() {
  if (useAlerts().length === 0) return null;
  return (
    <ScrollView className="mt-2 max-h-36 grow-0" contentContainerClassName="gap-2">
      <Alerts />
    </ScrollView>
  );
}

export function StageScreen() {
  const { width, height } = useWindowDimensions();
  const name = useProject(({ project }) => project.name);
  const [optionsFor, setOptionsFor] = useState<string | null>(null);
  const isWide = width > height;
  const isRoomy = isWide && height >= ROOMY_HEIGHT;
  return (
    <Screen title={width < NAMED_WIDTH ? 'Stage' : name} actions={<TopBar />} disc={<StageMenu />}>
      <View className={clsx('flex-1 px-4', isWide ? 'flex-row gap-3' : 'gap-1')}>
        <View className={clsx(isWide && 'flex-1')}>
          <StageView maxHeight={isWide ? undefined : height * PICTURE_SHARE} onOptions={setOptionsFor} />
          {isRoomy && <AlertStrip />}
        </View>
        <View className={isWide ? 'w-pane' : 'flex-1'}>
          <Panel isRoomy={isRoomy} onOptions={setOptionsFor} />
        </View>
      </View>
      {optionsFor && <FixtureOptions id={optionsFor} onClose={() => setOptionsFor(null)} />}
      <FixturePickerHost />
    </Screen>
  );
}
