import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { Button } from '../../components/kit/Button';
import { Section } from '../../components/kit/Section';
import { Text } from '../../components/kit/Text';
import { toast } from '../../stores/toast';
import { diagnosticText } from './diagnostics';

export function DiagnosticsSection() {
  const [shown, setShown] = useState('');

  async function copy() {
    const text = diagnosticText();
    setShown(text);
    const copied = await setStringAsync(text).catch(() => false);
    toast(copied ? 'Diagnostics copied' : 'Dapple may not use the clipboard. Select the text to copy it.');
  }

  return (
    <Section title="Diagnostics" icon="pulse-outline">
      <Text tone="muted">
        The device, its network and recent faults, to paste into a report. Nothing is sent anywhere.
      </Text>
      <Button label="Copy diagnostics" icon="copy-outline" onPress={copy} />
      {!!shown && (
        <Text tone="muted" selectable>
          {shown}
        </Text>
      )}
    </Section>
  );
}
