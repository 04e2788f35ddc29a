import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/kit/Button';
import { Icon, type IconName } from '../../components/kit/Icon';
import { Text } from '../../components/kit/Text';
import { useSize } from '../../components/kit/useSize';
import { PictureView } from '../../components/picture/PictureView';
import { aspectOfMedia } from '../../components/picture/usePictureAspect';
import { useMakeLive } from '../../components/source/live';
import { StateBadge } from '../../components/source/StateBadge';
import { useSourceStates } from '../../components/source/states';
import type { Source } from '../../model/types';
import type { Size } from '../../show/media/sizes';
import { useProject } from '../../stores/project';
import { useShow } from '../../stores/show';

/** The most of the window's height that the picture takes. */
const SHARE = { upright: 0.24, sideways: 0.36 };

function NoPicture({ icon, title, message }: { icon: IconName; title: string; message?: string }) {
  return (
    <View className="absolute inset-0 items-center justify-center gap-1 bg-card px-4">
      <Icon name={icon} tone="muted" size={32} />
      <Text variant="heading">{title}</Text>
      {!!message && (
        <Text variant="caption" tone="muted" className="text-center">
          {message}
        </Text>
      )}
    </View>
  );
}

function Picture({ source, room }: { source: Source; room: Size }) {
  const states = useSourceStates(source);
  const aspect = useShow(({ sources }) => aspectOfMedia(sources[source.id]));
  const makeLive = useMakeLive();
  const isLive = states.includes('live');
  const isLost = states.includes('missing') || states.includes('failed');
  const isOnLamps = states.some((state) => state === 'live' || state === 'pinned' || state === 'fading');
  const width = Math.min(room.width, room.height * aspect);
  return (
    <>
      <View style={{ width, height: width / aspect }}>
        <PictureView sourceId={isLive ? undefined : source.id} />
      </View>
      {isLost && <NoPicture icon="film-outline" title="No picture" />}
      <View className="absolute left-2 top-2 flex-row gap-1">
        {!isOnLamps && !isLost && <StateBadge state="preview" shows="both" />}
        {states.map((state) => (
          <StateBadge key={state} state={state} shows="both" />
        ))}
      </View>
      {!isLive && !isLost && (
        <Button kind="primary" label="Go live" className="absolute right-2 top-2" onPress={() => makeLive(source)} />
      )}
    </>
  );
}

/** The source that is being edited, live or not. It keeps its height, so that the tiles under it never move. */
export function Preview({ source }: { source: Source | null }) {
  const window = useWindowDimensions();
  const [size, measure] = useSize();
  const isFirst = useProject(({ sources }) => sources.length === 0);
  const most = window.height * (window.width > window.height ? SHARE.sideways : SHARE.upright);
  return (
    <View className="overflow-hidden rounded-card border-2 border-outline bg-black">
      <View onLayout={measure} className="items-center justify-center" style={{ height: Math.round(most) }}>
        {source && size && <Picture key={source.id} source={source} room={size} />}
        {!source && (
          <NoPicture
            icon="add-circle-outline"
            title={isFirst ? 'No source yet' : 'New source'}
            message={`Choose a clip, a camera or a generator. ${isFirst ? 'Until then the picture is black.' : 'The lamps stay as they are.'}`}
          />
        )}
      </View>
    </View>
  );
}
