import clsx from 'clsx';
import { View } from 'react-native';

import { useKeypadProps } from '../../../components/keypad/KeypadScope';
import { NumberButton } from '../../../components/keypad/NumberField';
import { Button, IconButton } from '../../../components/kit/Button';
import { Icon, type IconName } from '../../../components/kit/Icon';
import { Text } from '../../../components/kit/Text';
import { hasTime, speedSpec, trimSpec, type Clip } from '../../../components/source/numbers';
import { Scrubber } from '../../../components/source/Scrubber';
import { formatTime } from '../../../components/source/time';
import { useReadout } from '../../../components/source/usePlayhead';
import { isCamera, pinnedIds } from '../../../model/sources';
import type { Source } from '../../../model/types';
import { explainLock, useIsLocked, useProject } from '../../../stores/project';
import { command, useShow } from '../../../stores/show';
import { SharedNumber } from './TakeNumber';

export const backToOne = (): void => command({ type: 'backToOne' });

const BACK_TO_ONE = { kind: 'plain', label: 'Back to one', icon: 'play-skip-back', onPress: backToOne } as const;

/** Stands in the scrub bar's place, so that the tiles never move when another source goes live. */
function NoBar({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-1 flex-row items-center justify-center gap-2 rounded-field border-2 border-outline bg-card px-2">
      <Icon name={icon} tone="muted" />
      <Text variant="label" tone="muted" numberOfLines={1} className="shrink">
        {text}
      </Text>
    </View>
  );
}

const GeneratorTime = ({ id }: { id: string }) => <NoBar icon="infinite" text={formatTime(useReadout(id))} />;

function ClipTime({ hasRoom, ...clip }: Clip & { hasRoom: boolean }) {
  const isLocked = useIsLocked();
  const specs = { in: trimSpec(clip, 'in'), out: trimSpec(clip, 'out') };
  const keypads = { in: useKeypadProps(specs.in), out: useKeypadProps(specs.out) };
  return (
    <>
      <Scrubber {...clip} onTapHandle={(end) => keypads[end].onPress()} />
      {hasRoom &&
        (['in', 'out'] as const).map((end) => (
          <NumberButton
            key={end}
            named
            spec={{ ...specs[end], display: formatTime(specs[end].value) }}
            className="w-16"
            {...(isLocked ? { onPress: explainLock } : keypads[end])}
          />
        ))}
    </>
  );
}

interface Props {
  source: Source;
  /** For In and Out as numbers too. */
  hasRoom: boolean;
}

function Time({ source, hasRoom }: Props) {
  const length = useShow(({ sources }) => sources[source.id]?.seconds);
  const phase = useShow(({ sources }) => sources[source.id]?.phase ?? 'opening');
  if (isCamera(source)) return <NoBar icon="videocam-outline" text="Live input" />;
  if (!hasTime(source)) return <NoBar icon="image-outline" text="Still picture" />;
  if (source.kind === 'generator') return <GeneratorTime id={source.id} />;
  if (!length) return <NoBar icon="film-outline" text={phase === 'opening' ? 'Opening…' : 'Not playing'} />;
  return <ClipTime {...{ source, length, hasRoom }} />;
}

/** In a narrow pane the scrub bar has a row to itself, over Back to one and Speed. */
export function Transport({ source, hasRoom, isNarrow }: Props & { isNarrow: boolean }) {
  const speed = useShow(({ status }) => status?.input.speed ?? null);
  const pinsMove = useProject((project) => {
    const pinned = pinnedIds(project);
    return project.sources.some((each) => pinned.includes(each.id) && hasTime(each));
  });
  const canGoBack = hasTime(source) || pinsMove;
  return (
    <View role="group" aria-label="Transport" className="flex-row flex-wrap gap-1">
      {canGoBack && !isNarrow && <IconButton {...BACK_TO_ONE} />}
      <View className={clsx('min-h-target flex-row gap-1', isNarrow ? 'w-full' : 'flex-1')}>
        <Time key={source.id} source={source} hasRoom={hasRoom} />
      </View>
      {isNarrow && <View className="min-h-target flex-1">{canGoBack && <Button {...BACK_TO_ONE} />}</View>}
      {hasTime(source) && (
        <SharedNumber spec={speedSpec(source)} channel="Speed" fromConsole={speed === null ? null : 100 * speed} />
      )}
    </View>
  );
}
