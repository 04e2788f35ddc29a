import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';

import { Dialog } from '../../components/kit/Dialog';

/** Asks before unsaved work is left behind. `leave` goes back without asking, and `question` goes among the children. */
export function useLeaving(isUnsaved: boolean): { leave(): void; question: ReactNode } {
  const navigation = useNavigation();
  const isFinished = useRef(false);
  const [wanted, setWanted] = useState<NavigationAction | null>(null);
  usePreventRemove(isUnsaved, ({ data }) =>
    isFinished.current ? navigation.dispatch(data.action) : setWanted(data.action),
  );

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
