import { View } from 'react-native';

import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Meter } from '../../components/kit/Meter';
import { Notice } from '../../components/kit/Notice';
import { Text } from '../../components/kit/Text';
import { show, useShow } from '../../stores/show';
import { toastFailure } from '../../stores/toast';

const cancel = () => void show().cancelHandover().catch(toastFailure);

/** The export or the opening of a folder that is running, or why the last export failed. */
export function HandoverProgress() {
  const handover = useShow((state) => state.handover);
  const fault = useShow((state) => state.exportFault);
  if (!handover && !fault) return null;
  return (
    <View className="px-4 pb-1.5">
      {handover && (
        <Card className="flex-row items-center">
          <View className="flex-1 gap-1.5">
            <Text variant="label">
              {handover.title} · {Math.round(handover.progress * 100)}%
            </Text>
            <Meter label={handover.title} value={handover.progress} />
          </View>
          <Button label="Cancel" onPress={cancel} />
        </Card>
      )}
      {fault && (
        <Notice
          kind="error"
          title="Nothing was exported"
          message={fault}
          action={{ label: 'Dismiss', onPress: cancel }}
        />
      )}
    </View>
  );
}
