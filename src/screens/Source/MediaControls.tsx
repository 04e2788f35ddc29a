import { View } from 'react-native';

import { NumberField } from '../../components/keypad/NumberField';
import { Button } from '../../components/kit/Button';
import { Notice } from '../../components/kit/Notice';
import { SwitchRow } from '../../components/kit/Row';
import { Text } from '../../components/kit/Text';
import { Lockable } from '../../components/Lockable';
import { hasTime, trimSpec, type Clip } from '../../components/source/numbers';
import { Scrubber } from '../../components/source/Scrubber';
import { updateSource } from '../../model/edits';
import type { Source } from '../../model/types';
import type { MediaState } from '../../protocol/show';
import { didNotOpen } from '../../show/media/phase';
import { edit } from '../../stores/project';
import { useShow } from '../../stores/show';
import { playOriginal, preOptimize, useIsOptimizing } from './chooseSource';
import { ClipButtons } from './ClipButtons';
import { SpeedSlider } from './SpeedSlider';
import type { ClipImport } from './useClipImport';

const FIND = { clip: 'Find the clip', libraryClip: 'Find in Photos' };
const REPLACE = { clip: 'Replace file', libraryClip: 'Replace from Photos' };

function formatLength(seconds: number): string {
  if (seconds < 60) return `${Number(seconds.toFixed(seconds < 1 ? 2 : 1))} s`;
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)} min ${whole % 60} s`;
}

function factsOf(source: Source, { name, phase, size, seconds }: MediaState): string {
  if (phase === 'opening') return `${name} · Opening…`;
  if (didNotOpen(phase) || !size) return `${name} · Not playing`;
  const length = seconds !== null && hasTime(source) ? ` · ${formatLength(seconds)}` : '';
  return `${name} · ${size.width} × ${size.height}${length}`;
}

function Trim(clip: Clip) {
  return (
    <>
      <View className="flex-row">
        <Scrubber {...clip} />
      </View>
      <Lockable className="flex-row gap-2">
        <NumberField {...trimSpec(clip, 'in')} className="flex-1" />
        <NumberField {...trimSpec(clip, 'out')} className="flex-1" />
      </Lockable>
    </>
  );
}

function ClipControls({ source, media }: { source: Source; media?: MediaState }) {
  const { id, videoUri, loop } = source;
  const canOptimize = !useIsOptimizing() && media?.phase !== 'missing';
  return (
    <>
      {!!media?.seconds && <Trim source={source} length={media.seconds} />}
      <SpeedSlider source={source} />
      <SwitchRow
        label="Loop"
        value={loop}
        onChange={(on) => edit((project) => updateSource(project, id, { loop: on }))}
      />
      {media?.isOptimized ? (
        <Button label="Play the original" icon="arrow-undo-outline" onPress={() => playOriginal(source)} />
      ) : (
        canOptimize &&
        !!videoUri && <Button label="Pre-optimize" icon="flash-outline" onPress={() => preOptimize(id, videoUri)} />
      )}
    </>
  );
}

/** A clip's or a camera's facts, trouble and controls. */
export function MediaControls({ source, clips }: { source: Source; clips: ClipImport }) {
  const media = useShow(({ sources }) => sources[source.id]);
  const isMissing = media?.phase === 'missing';
  const picker = source.kind === 'video' && (
    <ClipButtons clips={clips} replaces={source.id} labels={isMissing ? FIND : REPLACE} isMain={isMissing} />
  );
  return (
    <>
      {!!media?.message && (
        <Notice
          kind={media.phase === 'slow' || media.phase === 'interrupted' ? 'warning' : 'error'}
          message={media.message}
        />
      )}
      {hasTime(source) && !isMissing && <ClipControls source={source} media={media} />}
      {picker}
      {media && !isMissing && (
        <Text variant="caption" tone="muted">
          {factsOf(source, media)}
        </Text>
      )}
    </>
  );
}
