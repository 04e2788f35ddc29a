import { useNavigation } from '@react-navigation/native';

import type { Remedy } from '../../show/alerts';
import { useAlerts } from '../../stores/alerts';
import { identify } from '../../stores/identify';
import { command } from '../../stores/show';
import { Notice } from '../kit/Notice';

const LABELS: Record<Remedy, string> = {
  Licence: 'Licence',
  Output: 'Set up',
  Input: 'Input',
  Source: 'Source',
  Library: 'Add',
  takeControl: 'Take control',
  testRelease: 'Release',
  endIdentify: 'Stop',
  endBlackout: 'End',
};

/** Everything that now keeps the lamps from showing the picture, each with its remedy. */
export function Alerts({ forStage, onRemedy }: { forStage?: boolean; onRemedy?(): void }) {
  const navigation = useNavigation();

  function apply(remedy: Remedy, sourceId?: string) {
    onRemedy?.();
    if (remedy === 'endBlackout') command({ type: 'blackout', on: false });
    else if (remedy === 'endIdentify') identify(false);
    else if (remedy === 'takeControl' || remedy === 'testRelease') command({ type: remedy });
    else if (remedy === 'Source' && sourceId) navigation.navigate(remedy, { sourceId });
    else navigation.navigate(remedy);
  }

  const alerts = useAlerts().filter(({ isOnStage }) => !(forStage && isOnStage));
  return alerts.map(({ title, detail, remedy, sourceId, isRoutine }) => (
    <Notice
      key={detail}
      kind={isRoutine ? 'info' : 'warning'}
      title={title}
      message={detail}
      action={remedy && { label: LABELS[remedy], onPress: () => apply(remedy, sourceId) }}
    />
  ));
}
