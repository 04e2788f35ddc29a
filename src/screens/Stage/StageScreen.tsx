import clsx from 'clsx';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Screen } from '../../components/shell/Screen';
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

export function StageScreen() {
  const { width, height } = useWindowDimensions();
  const name = useProject(({ project }) => project.name);
  const [optionsFor, setOptionsFor] = useState<string | null>(null);
  const isWide = width > height;
  return (
    <Screen title={width < NAMED_WIDTH ? 'Stage' : name} actions={<TopBar />} disc={<StageMenu />}>
      <View className={clsx('flex-1 px-4', isWide ? 'flex-row gap-3' : 'gap-1')}>
        <StageView maxHeight={isWide ? undefined : height * PICTURE_SHARE} onOptions={setOptionsFor} />
        <View className={isWide ? 'w-pane' : 'flex-1'}>
          <Panel onOptions={setOptionsFor} />
        </View>
      </View>
      {optionsFor && <FixtureOptions id={optionsFor} onClose={() => setOptionsFor(null)} />}
    </Screen>
  );
}
