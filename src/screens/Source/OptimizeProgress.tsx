import { View } from 'react-native';

import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Meter } from '../../components/kit/Meter';
import { Notice } from '../../components/kit/Notice';
import { Text } from '../../components/kit/Text';
import { show, useShow } from '../../stores/show';
import { toastFailure } from '../../stores/toast';

const cancel = () => show().cancelOptimize().catch(toastFailure);

export function OptimizeProgress() {
  const progress = useShow(({ optimizing }) => optimizing);
  const failure = useShow(({ optimizeFault }) => optimizeFault);
  if (failure) return <Notice kind="error" message={failure} action={{ label: 'Dismiss', onPress: cancel }} />;
  if (progress === 1) return <Notice message="The copy is ready, and takes over in a moment." />;
  if (progress === null) return null;
  return (
    <Card className="flex-row items-center">
      <View className="flex-1 gap-2">
        <Text variant="label">Pre-optimizing {Math.round(progress * 100)}%</Text>
        <Meter label="Pre-optimizing" value={progress} />
      </View>
      <Button label="Cancel" onPress={cancel} />
    </Card>
  );
}
