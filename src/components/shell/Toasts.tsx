import { useEffect, useId, useLayoutEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { create } from 'zustand';

import { dismissToast, useToast } from '../../stores/toast';
import { Button } from '../kit/Button';
import { Text } from '../kit/Text';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Where the toast shows. The visible screen and each layer have one, and the newest of them draws it. */
export function Toasts({ className }: { className: string }) {
  const id = useId();
  useLayoutEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  const isNewest = useHosts(({ ids }) => ids.at(-1) === id);
  const { toast } = useToast();
  useEffect(() => {
    if (toast && isNewest) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast, isNewest]);
  if (!toast || !isNewest) return null;

  const { message, action } = toast;
  return (
    <View pointerEvents="box-none" className={`absolute inset-x-4 items-center ${className}`}>
      <View
        role="alert"
        pointerEvents={action ? 'auto' : 'none'}
        className="min-h-target max-w-full flex-row items-center gap-2 rounded-card border-2 border-edge bg-well px-3"
      >
        <Text className="max-w-dialog shrink py-2">{message}</Text>
        {action && (
          <Button
            kind="link"
            label={action.label}
            onPress={() => {
              dismissToast();
              action.run();
            }}
          />
        )}
      </View>
    </View>
  );
}
