import { useState } from 'react';
import { View } from 'react-native';

import { ColourFieldHost } from '../../components/ColourPicker/ColourField';
import { DotTabs } from '../../components/kit/DotTabs';
import { Notice } from '../../components/kit/Notice';
import { Empty } from '../../components/kit/Placeholder';
import { LiveCard } from '../../components/picture/LiveCard';
import { Panes } from '../../components/shell/Panes';
import { Screen } from '../../components/shell/Screen';
import { liveSource } from '../../model/sources';
import type { Source } from '../../model/types';
import { useProject } from '../../stores/project';
import { useShow } from '../../stores/show';
import { useIsTablet } from '../../theme/useIsTablet';
import { CameraTab } from './CameraTab';
import { GeneratorParams } from './GeneratorParams';
import { GeneratorTiles } from './GeneratorTiles';
import { MediaSection } from './MediaSection';
import { OptimizeProgress } from './OptimizeProgress';
import { VideoTab } from './VideoTab';

const TABS = [
  { value: 'video', label: 'Video', Choices: VideoTab },
  { value: 'camera', label: 'Camera', Choices: CameraTab },
  { value: 'generator', label: 'Generators', Choices: GeneratorTiles },
] as const;

const tabOf = (kind: Source['kind'] = 'video') => (kind === 'uvc' ? 'camera' : kind);

function SourceTrouble() {
  const media = useShow((state) => state.media);
  if (!media?.message) return null;
  return (
    <Notice
      kind={media.phase === 'slow' || media.phase === 'interrupted' ? 'warning' : 'error'}
      message={media.message}
    />
  );
}

function SourceControls() {
  const source = useProject(liveSource);
  if (!source) {
    return (
      <Empty
        icon="film-outline"
        title="No source yet"
        message="Choose a clip, a camera or a generator. Until then the picture is black."
      />
    );
  }
  return source.kind === 'generator' ? <GeneratorParams /> : <MediaSection source={source} />;
}

export function SourceScreen() {
  const playingTab = useProject((project) => tabOf(liveSource(project)?.kind));
  const [tab, setTab] = useState(playingTab);
  const isTablet = useIsTablet();
  return (
    <Screen title="Source">
      <Panes
        preview={
          // The progress lies over the picture's foot, and the taller of the two sets the height.
          <View className="flex-row items-end">
            <View className="w-full">
              <LiveCard />
            </View>
            <View className="ml-[-100%] w-full">
              <OptimizeProgress />
            </View>
          </View>
        }
        pinned={<DotTabs label="Kind of source" options={TABS} value={tab} onChange={setTab} />}
        side={(isTablet || tab === playingTab) && <SourceControls />}
      >
        <SourceTrouble />
        {TABS.map(({ value, Choices }) => value === tab && <Choices key={value} />)}
      </Panes>
      <ColourFieldHost />
    </Screen>
  );
}
