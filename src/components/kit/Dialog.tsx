import { useState, type PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { Layer } from '../shell/Layer';
import { OutputSwitch } from '../shell/OutputSwitch';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { TextField } from './TextField';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  confirm: Pick<ButtonProps, 'label' | 'kind' | 'disabled'> & { onPress(): void };
  cancelLabel?: string;
  /** Called on cancelling, and also before `confirm.onPress`. */
  onClose(): void;
}

/** A question, open for as long as it is rendered. */
export function Dialog({ title, message, confirm, cancelLabel = 'Cancel', onClose, children }: DialogProps) {
  return (
    <Layer label={title} dim onClose={onClose} className="items-center justify-center p-4">
      <ScrollView
        className="w-full max-w-dialog grow-0 rounded-dialog border-2 border-outline bg-card"
        contentContainerClassName="gap-3 p-4"
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row items-center gap-2">
          <Text role="heading" aria-level={2} variant="title" className="flex-1" numberOfLines={3}>
            {title}
          </Text>
          <OutputSwitch onlyWhenOn />
        </View>
        {!!message && <Text tone="muted">{message}</Text>}
        {children}
        <View className="flex-row gap-2">
          <Button label={cancelLabel} onPress={onClose} className="flex-1" />
          <Button
            kind="primary"
            {...confirm}
            className="flex-1"
            onPress={() => {
              onClose();
              confirm.onPress();
            }}
          />
        </View>
      </ScrollView>
    </Layer>
  );
}

interface NameDialogProps extends Pick<DialogProps, 'title' | 'onClose'> {
  name: string;
  /** A reason why a name cannot be taken. */
  refuse?(name: string): string | null;
  onSave(name: string): void;
}

export function NameDialog({ title, name, refuse, onSave, onClose }: NameDialogProps) {
  const [text, setText] = useState(name);
  const typed = text.trim();
  const error = refuse?.(typed);
  const disabled = !typed || !!error;
  return (
    <Dialog title={title} onClose={onClose} confirm={{ label: 'Save', disabled, onPress: () => onSave(typed) }}>
      <TextField
        label="Name"
        value={text}
        error={error}
        onChangeText={setText}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        blurOnSubmit={false}
        onSubmitEditing={() => {
          if (disabled) return;
          onClose();
          onSave(typed);
        }}
      />
    </Dialog>
  );
}
