import { View } from 'react-native';

import { DotTabs } from '../../components/kit/DotTabs';
import { Text } from '../../components/kit/Text';
import { platform } from '../../services/platform';
import { CameraTab } from './CameraTab';
import { ClipButtons } from './ClipButtons';
import { GeneratorTiles } from './GeneratorTiles';
import type { ClipImport } from './useClipImport';

const TABS = [
  { value: 'video', label: 'Video' },
  { value: 'camera', label: 'Camera' },
  { value: 'generator', label: 'Generators' },
] as const;

export type Tab = (typeof TABS)[number]['value'];

function VideoTab({ clips }: { clips: ClipImport }) {
  const labels = { clip: 'Choose from Files', libraryClip: 'Photo library' };
  return (
    <>
      <ClipButtons isMain clips={clips} replaces={null} labels={labels} />
      <Text variant="caption" tone="muted" className="text-center">
        ProRes, H.264 or H.265, in .mov, .mp4 or .m4v
        {platform().files.by === 'system' ? '\nAlso PNG and JPEG' : '\nAlso PNG, JPEG, GIF, WebM and MPEG-TS'}
      </Text>
    </>
  );
}

interface Props {
  clips: ClipImport;
  tab: Tab;
  onTab(tab: Tab): void;
  onAdded(sourceId: string): void;
}

/** Every choice here becomes a new source, so none can spoil one that is tuned or live. */
export function AddSource({ clips, tab, onTab, onAdded }: Props) {
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between">
        <Text role="heading" aria-level={2} variant="heading">
          Add a source
        </Text>
        <DotTabs label="Kind of source" options={TABS} value={tab} onChange={onTab} />
      </View>
      {tab === 'video' && <VideoTab clips={clips} />}
      {tab === 'camera' && <CameraTab onAdded={onAdded} />}
      {tab === 'generator' && <GeneratorTiles onAdded={onAdded} />}
    </View>
  );
}
