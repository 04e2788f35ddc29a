import { View } from 'react-native';

import { IconButton } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Text } from '../../components/kit/Text';
import { hasTime } from '../../components/source/numbers';
import { generatorOf } from '../../engine/generators';
import { sourceName } from '../../model/sources';
import type { Source } from '../../model/types';
import { count } from '../../model/words';
import { useProject } from '../../stores/project';
import { useShow } from '../../stores/show';
import { GeneratorParams } from './GeneratorParams';
import { MediaControls } from './MediaControls';
import type { ClipImport } from './useClipImport';

function kindOf(source: Source, isOptimized: boolean): string {
  if (source.kind === 'generator') return source.name ? (generatorOf(source)?.name ?? '') : 'Generator';
  if (source.kind !== 'video') return 'Live input';
  if (!hasTime(source)) return 'Still picture';
  return isOptimized ? 'Optimized clip' : 'Clip';
}

interface Props {
  source: Source;
  clips: ClipImport;
  onRename(): void;
  onDelete(): void;
}

/** One source's name and settings. */
export function SourceCard({ source, clips, onRename, onDelete }: Props) {
  const isOptimized = useShow(({ sources }) => !!sources[source.id]?.isOptimized);
  const pins = useProject(({ fixtures }) => fixtures.filter(({ sourceId }) => sourceId === source.id).length);
  return (
    <Card role="region" aria-label="Source settings">
      <View className="-mr-2 -mt-1 flex-row items-center">
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
            {sourceName(source)}
          </Text>
          <Text variant="caption" tone="muted">
            {kindOf(source, isOptimized)}
            {pins > 0 && ` · ${count(pins, 'fixture')} pinned`}
          </Text>
        </View>
        <IconButton label="Rename source" icon="create-outline" onPress={onRename} />
        <IconButton label="Delete source" icon="trash-outline" onPress={onDelete} />
      </View>
      {source.kind === 'generator' ? (
        <GeneratorParams source={source} />
      ) : (
        <MediaControls source={source} clips={clips} />
      )}
    </Card>
  );
}
