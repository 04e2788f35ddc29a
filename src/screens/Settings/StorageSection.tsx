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

const REMOVALS = {
  unused: {
    message: 'Only Dapple’s own copies that no project uses are removed. Your original clips stay where they are.',
    remove: () => show().freeStorage(),
  },
  elsewhere: {
    message: 'Shows that you saved to other folders will lose these clips. Open and export any that you still need.',
    remove: () => show().freeSavedElsewhere(),
  },
};

const measure = () => show().measureStorage();

export function StorageSection() {
  const { answer: use, fault, refresh } = useAnswer(measure);
  const [asking, setAsking] = useState<keyof typeof REMOVALS | null>(null);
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
          onPress={() => setAsking('unused')}
        />
      )}
      {use && use.elsewhere > 0 && (
        <Notice
          message={`${formatBytes(use.elsewhere)} is kept only for shows saved elsewhere.`}
          action={{ label: 'Remove…', onPress: () => setAsking('elsewhere') }}
        />
      )}
      {use && asking && (
        <Dialog
          title={`Remove ${formatBytes(use[asking])} of copies?`}
          message={REMOVALS[asking].message}
          confirm={{
            label: 'Remove',
            kind: 'danger',
            onPress: () => REMOVALS[asking].remove().catch(toastFailure).finally(refresh),
          }}
          onClose={() => setAsking(null)}
        />
      )}
    </Section>
  );
}
