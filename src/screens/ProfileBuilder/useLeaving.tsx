import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Dialog } from '../../components/kit/Dialog';

/** Asks before unsaved work is left behind. `leave` goes back without asking, and `question` goes among the children. */
export function useLeaving(isUnsaved: boolean): { leave(): void; question: ReactNode } {
  const navigation = useNavigation();
  const isFinished = useRef(false);
  const [wanted, setWanted] = useState<NavigationAction | null>(null);
  usePreventRemove(isUnsaved, ({ data }) =>
    isFinished.current ? navigation.dispatch(data.action) : setWanted(data.action),
  );

  // A reload or a closed tab passes the navigator by, so the browser asks.
  useEffect(() => {
    if (!isUnsaved || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isUnsaved]);

  return {
    leave() {
      isFinished.current = true;
      navigation.goBack();
    },
    question: wanted && (
      <Dialog
        title="Discard your changes?"
        message="This profile has not been saved."
        cancelLabel="Keep editing"
        confirm={{ label: 'Discard', kind: 'danger', onPress: () => navigation.dispatch(wanted) }}
        onClose={() => setWanted(null)}
      />
    ),
  };
}
