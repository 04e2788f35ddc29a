import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { count, PROTOCOL_NAMES } from '../../model/words';
import { useAlerts } from '../../stores/alerts';
import { useProject } from '../../stores/project';
import { command, useShow } from '../../stores/show';
import { Icon } from '../kit/Icon';
import { Sheet } from '../kit/Sheet';
import { FittedText, Text } from '../kit/Text';
import { Touch } from '../kit/Touch';
import { useSurePress } from '../kit/useSurePress';
import { Alerts } from './Alerts';
import { OutputSwitch, useOutputOn } from './OutputSwitch';
import { PlayButton } from './PlayButton';

/** `apart` gives it an outline of its own, for use outside the pill. */
export function BlackoutSwitch({ apart, className }: { apart?: boolean; className?: string }) {
  const on = useShow(({ status }) => status?.blackout ?? false);
  const tone = on ? 'ink' : 'plain';
  const press = useSurePress(() => command({ type: 'blackout', on: !on }));
  return (
    <Touch
      role="switch"
      aria-checked={on}
      {...press}
      className={clsx(
        'items-center justify-center px-1',
        apart ? 'h-pill rounded-dialog border-2' : 'rounded-field',
        on ? 'border-warning bg-warning' : 'border-edge bg-card',
        className,
      )}
    >
      <Icon name={on ? 'moon' : 'moon-outline'} tone={tone} />
      <Text variant="caption" tone={tone} maxFontSizeMultiplier={1}>
        Blackout
      </Text>
    </Touch>
  );
}

/** Says whether Output is on, and what holds light back. */
export function PillStatus({ className }: { className: string }) {
  const navigation = useNavigation();
  const on = useOutputOn();
  const alerts = useAlerts();
  const alert = alerts.at(0);
  const warns = !!alert && !alert.isRoutine;
  const protocol = PROTOCOL_NAMES[useProject(({ output }) => output.protocol)];
  const summary = useShow(({ status, tier }) => {
    if (tier === 'none') return 'Preview only';
    return status?.output ? count(status.universes.length, 'universe') : protocol;
  });
  const [explaining, setExplaining] = useState(false);
  if (explaining && !alert) setExplaining(false);

  return (
    <>
      <Touch
        className={clsx('justify-center', className)}
        onPress={() => (alert ? setExplaining(true) : navigation.navigate('Output'))}
      >
        <FittedText variant="label" numberOfLines={1}>
          {on ? 'Output on' : 'Output off'}
        </FittedText>
        <FittedText variant={warns ? 'tag' : 'caption'} tone={warns ? 'alarm' : 'muted'} numberOfLines={2}>
          {alert?.title ?? summary}
          {alerts.length > 1 && ` +${alerts.length - 1}`}
        </FittedText>
      </Touch>
      {explaining && (
        <Sheet title="Status" onClose={() => setExplaining(false)}>
          <Alerts onRemedy={() => setExplaining(false)} />
        </Sheet>
      )}
    </>
  );
}

/** Holds the status and the controls that belong under the thumb. */
export function Pill({ className, children }: PropsWithChildren<{ className?: string }>) {
  const border = useAlerts().some(({ isRoutine }) => !isRoutine) ? 'border-warning' : 'border-edge';
  return (
    <View
      className={clsx('min-h-pill flex-1 flex-row items-center rounded-pill border-2 bg-card px-1', border, className)}
    >
      {children}
    </View>
  );
}

/** The pill of every screen but the Stage. */
export function ShowPill() {
  return (
    <Pill className="max-w-dialog">
      <OutputSwitch />
      <PillStatus className="flex-1 pl-2" />
      <BlackoutSwitch />
      <PlayButton />
    </Pill>
  );
}
