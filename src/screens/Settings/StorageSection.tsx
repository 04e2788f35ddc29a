import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/kit/Button';
import { Dialog } from '../../components/kit/Dialog';
import { Notice } from '../../components/kit/Notice';
import { Busy } from '../../components/kit/Placeholder';
import { Section } from '../../components/kit/Section';
import { Text } from '../../components/kit/Text';
import { useAnswer } from '../../components/kit/useAnswer';
import { formatBytes } from '../../model/words';
import { show } from '../../stores/show';
import { toastFailure } from '../../stores/toast';

const LINES = [
  ['projects', 'Projects'],
  ['clips', 'Clips'],
  ['optimized', 'Optimized copies'],
  ['unused', 'Used by no project'],
] as const;

const measure = () => show().measureStorage();

export function StorageSection() {
  const { answer: use, fault, refresh } = useAnswer(measure);
  const [asking, setAsking] = useState(false);
  return (
    <Section title="Storage" icon="server-outline">
      {!!fault && <Notice kind="error" message={fault} action={{ label: 'Try again', onPress: refresh }} />}
      {!fault && !use && <Busy label="Measuring" />}
      {use &&
        LINES.map(([key, label]) => (
          <View key={key} className="flex-row justify-between gap-2">
            <Text>{label}</Text>
            <Text variant="label">{formatBytes(use[key])}</Text>
          </View>
        ))}
      {use && (
        <Button
          label="Remove unused copies"
          icon="trash-outline"
          disabled={use.unused === 0}
          onPress={() => setAsking(true)}
        />
      )}
      {use && asking && (
        <Dialog
          title={`Remove ${formatBytes(use.unused)} of copies?`}
          message="Only Dapple’s own copies that no project uses are removed. Your original clips stay where they are."
          confirm={{
            label: 'Remove',
            kind: 'danger',
            onPress: () => show().freeStorage().catch(toastFailure).finally(refresh),
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </Section>
  );
}
