import { View } from 'react-native';

import { Button } from '../../components/kit/Button';
import { SwitchRow } from '../../components/kit/Row';
import { Section } from '../../components/kit/Section';
import { Text } from '../../components/kit/Text';
import { putSource } from '../../model/sources';
import type { Source } from '../../model/types';
import type { MediaState } from '../../show/api';
import { edit } from '../../stores/project';
import { useShow } from '../../stores/show';
import { toastFailure } from '../../stores/toast';
import { chooseSource, preOptimize, useIsOptimizing } from './chooseSource';

function formatLength(seconds: number): string {
  if (seconds < 60) return `${Number(seconds.toFixed(seconds < 1 ? 2 : 1))} s`;
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)} min ${whole % 60} s`;
}

function factsOf({ phase, size, seconds }: MediaState): string {
  if (phase === 'opening') return 'Opening…';
  if (phase === 'missing' || phase === 'failed' || !size) return 'Not playing';
  return `${size.width} × ${size.height} · ${seconds === null ? 'Live' : formatLength(seconds)}`;
}

function ClipControls({ source, videoUri }: { source: Source; videoUri: string }) {
  const isOptimizing = useIsOptimizing();
  const isOptimized = useShow(({ media }) => media?.isOptimized);
  const canOptimize = useShow(({ media }) => media?.phase !== 'missing') && !isOptimizing;
  const setLoop = (loop: boolean) => edit((project) => putSource(project, { ...source, loop }));
  const playOriginal = () => chooseSource({ kind: 'video', videoUri }).catch(toastFailure);
  return (
    <>
      <SwitchRow label="Loop" value={source.loop} onChange={setLoop} />
      {isOptimized ? (
        <Button label="Play the original" icon="arrow-undo-outline" onPress={playOriginal} />
      ) : (
        canOptimize && <Button label="Pre-optimize" icon="flash-outline" onPress={() => preOptimize(videoUri)} />
      )}
    </>
  );
}

/** The project's clip or camera. */
export function MediaSection({ source }: { source: Source }) {
  const media = useShow((state) => state.media);
  const videoUri = source.kind === 'video' ? source.videoUri : null;
  const clipTitle = media?.isOptimized ? 'Optimized clip' : 'Clip';
  return (
    <Section title={videoUri ? clipTitle : 'Live input'} icon={videoUri ? 'film-outline' : 'videocam-outline'}>
      {media && (
        <View>
          <Text variant="label" numberOfLines={2}>
            {media.name}
          </Text>
          <Text variant="caption" tone="muted">
            {factsOf(media)}
          </Text>
        </View>
      )}
      {!!videoUri && <ClipControls source={source} videoUri={videoUri} />}
    </Section>
  );
}
