import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../kit/Button';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { TextField } from '../kit/TextField';
import { pasteColour, takeText } from './clipboard';
import { usePick } from './pick';

const EXAMPLES = {
  White: '3200K +10  ·  4300K -1/8  ·  3200K 1/2 CTB',
  Meter: 'xy 0.4369 0.4041  ·  5600K duv -0.003',
  Colour: '#FFB46B  ·  255 180 107  ·  hsi 30 58 100',
};

export function TypeSheet({ onClose }: { onClose(): void }) {
  const pick = usePick();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const settle = (problem: string | null) => (problem ? setError(problem) : onClose());
  const submit = () => settle(takeText(pick, text));
  const footer = (
    <>
      <Button
        icon="clipboard-outline"
        label="Paste"
        className="flex-1"
        onPress={() => pasteColour(pick).then(settle)}
      />
      <Button kind="primary" label="Set" disabled={!text.trim()} className="flex-1" onPress={submit} />
    </>
  );
  return (
    <Sheet title="Paste or type" onClose={onClose} footer={footer}>
      <TextField
        label="Colour"
        value={text}
        error={error}
        autoFocus
        autoCapitalize="none"
        returnKeyType="done"
        blurOnSubmit={false}
        onSubmitEditing={submit}
        onChangeText={(typed) => {
          setText(typed);
          setError(null);
        }}
      />
      <View className="gap-1">
        {Object.entries(EXAMPLES).map(([kind, examples]) => (
          <View key={kind} className="flex-row gap-1">
            <Text variant="tag" className="min-w-14">
              {kind}
            </Text>
            <Text variant="caption" tone="muted" className="flex-1">
              {examples}
            </Text>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
