import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import { View } from 'react-native';

import { Notice } from '../../components/kit/Notice';
import { Alerts } from '../../components/shell/Alerts';
import { useAlerts } from '../../stores/alerts';
import { useProject } from '../../stores/project';

/** Whatever keeps the lamps from showing a picture, each with its remedy. */
export function Notices({ className }: { className?: string }) {
  const navigation = useNavigation();
  const needsSource = useProject(({ sources, fixtures }) => sources.length === 0 && fixtures.length > 0);
  if (useAlerts().every(({ isOnStage }) => isOnStage) && !needsSource) return null;
  return (
    <View className={clsx('gap-1.5', className)}>
      <Alerts forStage />
      {needsSource && (
        <Notice
          message="The picture is black until you choose a source."
          action={{ label: 'Source', onPress: () => navigation.navigate('Source') }}
        />
      )}
    </View>
  );
}
