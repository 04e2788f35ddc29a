import { View } from 'react-native';

import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Meter } from '../../components/kit/Meter';
import { Text } from '../../components/kit/Text';
import { show, useShow } from '../../stores/show';
import { toastFailure } from '../../stores/toast';

export function OptimizeProgress() {
  const progress = useShow(({ optimizing }) => optimizing);
  if (progress === null) return null;
  return (
    <Card className="flex-row items-center">
      <View className="flex-1 gap-2">
        <Text variant="label">Pre-optimizing {Math.round(progress * 100)}%</Text>
        <Meter label="Pre-optimizing" value={progress} />
      </View>
      <Button label="Cancel" onPress={() => show().cancelOptimize().catch(toastFailure)} />
    </Card>
  );
}
