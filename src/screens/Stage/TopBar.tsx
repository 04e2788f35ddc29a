import clsx from 'clsx';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { UndoButtons } from '../../components/fixture/UndoButtons';
import { IconButton } from '../../components/kit/Button';
import { Icon } from '../../components/kit/Icon';
import { Sheet } from '../../components/kit/Sheet';
import { Text } from '../../components/kit/Text';
import { Touch } from '../../components/kit/Touch';
import { Alerts } from '../../components/shell/Alerts';
import { OutputSwitch } from '../../components/shell/OutputSwitch';
import { PlayButton } from '../../components/shell/PlayButton';
import { useSourceOnLamps } from '../../components/source/live';
import { hasTime } from '../../components/source/numbers';
import { UniverseHealthList } from '../../components/UniverseHealthList';
import { isSending } from '../../engine/status';
import { updateSource } from '../../model/edits';
import { unsentUniverses } from '../../show/alerts/tier';
import { useAlerts } from '../../stores/alerts';
import { usePatch } from '../../stores/patch';
import { edit, setLocked, useIsLocked } from '../../stores/project';
import { useShow } from '../../stores/show';

/** Only a clip has an end to loop from. */
function LoopSwitch() {
  const source = useSourceOnLamps();
  const isClip = source?.kind === 'video' && hasTime(source);
  const loop = source?.loop ?? true;
  return (
    <IconButton
      role="switch"
      aria-checked={loop}
      label="Loop"
      icon="repeat"
      kind={isClip && loop ? 'primary' : 'quiet'}
      disabled={!isClip}
      onPress={() => source && edit((project) => updateSource(project, source.id, { loop: !loop }))}
    />
  );
}

/** In a narrower window, the word "OK" would push Output off the bar. */
const WORDY_WIDTH = 360;

function Health() {
  const isTerse = useWindowDimensions().width < WORDY_WIDTH;
  const [isOpen, setOpen] = useState(false);
  const status = useShow((state) => state.status);
  const patch = usePatch();
  const isHeldBack = useAlerts().some(({ isAdvice }) => !isAdvice);
  const universes = status?.universes ?? [];
  const sending = isSending(status);
  const ok = universes.filter(({ result }) => result === 'ok').length;
  const wanted = universes.length + (status ? unsentUniverses(status, patch).length : 0);
  const isWell = ok === wanted && !isHeldBack;
  const reading = sending ? `${ok}/${wanted} OK` : 'Idle';
  const fill = isWell ? 'bg-on' : 'bg-warning';
  const tone = sending ? 'ink' : 'muted';
  return (
    <>
      <Touch
        aria-label={`Universe health: ${reading}`}
        onPress={() => setOpen(true)}
        className={clsx('items-center justify-center rounded-field px-1.5', sending ? fill : 'bg-page')}
      >
        <Icon name={sending && !isWell ? 'warning' : 'pulse'} tone={tone} size={16} />
        <Text variant="tag" tone={tone} maxFontSizeMultiplier={1}>
          {isTerse ? reading.replace(' OK', '') : reading}
        </Text>
      </Touch>
      {isOpen && (
        <Sheet title="Universe health" onClose={() => setOpen(false)}>
          <UniverseHealthList notices={<Alerts onRemedy={() => setOpen(false)} />} />
        </Sheet>
      )}
    </>
  );
}

function LockSwitch() {
  const locked = useIsLocked();
  return (
    <IconButton
      role="switch"
      aria-checked={locked}
      label="Lock"
      icon={locked ? 'lock-closed' : 'lock-open-outline'}
      kind={locked ? 'warning' : 'quiet'}
      onPress={() => setLocked(!locked)}
    />
  );
}

const DIVIDER = <View className="mx-2 h-6 w-px bg-outline" />;

/** With room, it also holds Undo and Redo, and rules part its controls. */
export function TopBar({ hasRoom }: { hasRoom: boolean }) {
  return (
    <>
      {hasRoom && <UndoButtons />}
      <LockSwitch />
      {hasRoom && DIVIDER}
      <PlayButton />
      <LoopSwitch />
      {hasRoom && DIVIDER}
      <Health />
      {hasRoom ? DIVIDER : <View className="w-1" />}
      <OutputSwitch />
    </>
  );
}
