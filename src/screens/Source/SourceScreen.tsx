import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { View } from 'react-native';

import { ColourFieldHost } from '../../components/ColourPicker/ColourField';
import { Notice } from '../../components/kit/Notice';
import { Empty } from '../../components/kit/Placeholder';
import { Panes } from '../../components/shell/Panes';
import type { Routes } from '../../components/shell/routes';
import { Screen } from '../../components/shell/Screen';
import { useSourceOnLamps } from '../../components/source/live';
import { SourceStrip } from '../../components/source/SourceStrip';
import { MAX_SOURCES } from '../../model/limits';
import { findSource, pinnedIds, TOO_MANY_SOURCES } from '../../model/sources';
import type { Source } from '../../model/types';
import { useProject } from '../../stores/project';
import { useIsShort } from '../../theme/useIsShort';
import { useIsTablet } from '../../theme/useIsTablet';
import { AddSource, type Tab } from './AddSource';
import { OptimizeProgress } from './OptimizeProgress';
import { Preview } from './Preview';
import { SourceCard } from './SourceCard';
import { DeleteDialog, RenameDialog } from './SourceDialogs';
import { useClipImport } from './useClipImport';

const tabOf = (kind: Source['kind'] = 'video'): Tab => (kind === 'uvc' ? 'camera' : kind);

const NO_SETTINGS = <Empty icon="options-outline" title="No settings yet" message="Each source keeps its own here." />;

/** Adds, previews and tunes sources. Only Go live changes which of them the lamps follow. */
export function SourceScreen({ route, navigation }: NativeStackScreenProps<Routes, 'Source'>) {
  const liveId = useSourceOnLamps()?.id ?? null;
  // The screen stays on the source that it opened on, also if a console makes another live.
  const [openedOn] = useState(liveId);
  const source = useProject((project) => findSource(project, route.params ? route.params.sourceId : openedOn));
  const hasSources = useProject(({ sources }) => sources.length > 0);
  const isFull = useProject(({ sources }) => sources.length >= MAX_SOURCES);
  const isPinned = useProject((project) => !!source && pinnedIds(project).includes(source.id));
  const [tab, setTab] = useState(tabOf(source?.kind));
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const [isTablet, isShort] = [useIsTablet(), useIsShort()];
  const isRoomy = isTablet && !isShort;
  const isPictureBeside = isShort && !isTablet && !!source;
  const turnTo = (sourceId: string | null) => navigation.setParams({ sourceId });
  const clips = useClipImport(turnTo);

  // The progress lies over the picture's foot, and the taller of the two sets the height.
  const picture = (
    <View className="flex-row items-end">
      <View className="w-full">{(source || !isShort) && <Preview source={source} />}</View>
      <View className="ml-[-100%] w-full">
        <OptimizeProgress />
      </View>
    </View>
  );
  const tiles = hasSources && (
    <View className="flex-row">
      <SourceStrip
        currentId={source?.id ?? null}
        isLarge={isRoomy}
        onPress={({ id }) => turnTo(id)}
        onAdd={() => turnTo(null)}
      />
    </View>
  );
  const settings = source && (
    <SourceCard {...{ source, clips }} onRename={() => setDialog('rename')} onDelete={() => setDialog('delete')} />
  );

  return (
    <Screen title="Source">
      <Panes
        sideFirst
        subject={source?.id}
        preview={isPictureBeside && <Preview source={source} />}
        side={settings ?? (isTablet && NO_SETTINGS)}
        pinned={
          <View className="gap-2">
            {!isShort && picture}
            {tiles}
            {isPictureBeside && <OptimizeProgress />}
          </View>
        }
      >
        {isShort && !isPictureBeside && picture}
        {isFull && <Notice message={TOO_MANY_SOURCES} />}
        {!isFull && (isRoomy || !source) && <AddSource clips={clips} tab={tab} onTab={setTab} onAdded={turnTo} />}
      </Panes>
      {source && dialog === 'rename' && <RenameDialog source={source} onClose={() => setDialog(null)} />}
      {source && dialog === 'delete' && <DeleteDialog source={source} onClose={() => setDialog(null)} />}
      {clips.sheets}
      <ColourFieldHost isOnLamps={source?.id === liveId || isPinned} />
    </Screen>
  );
}
