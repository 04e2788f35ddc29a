import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { Dialog } from '../../components/kit/Dialog';
import { isSending } from '../../engine/status';
import { currentProject } from '../../stores/project';
import { show, useShow } from '../../stores/show';
import { toast, toastFailure } from '../../stores/toast';
import { useOpenId } from './useOpenId';

interface Opening {
  /** Names the button or card that shows as busy. */
  control: string;
  /** Resolves to the id of the project to open, or to null if that was cancelled. */
  store(): Promise<string | null>;
}

/** Opens projects on the Stage, asking first where that would stop live output. */
export function useOpener(onChanged: () => void) {
  const navigation = useNavigation();
  const openId = useOpenId();
  const [busy, setBusy] = useState<string | null>(null);
  const [asked, setAsked] = useState<Opening | null>(null);
  const isRunning = useRef(false);

  async function run({ control, store }: Opening) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(control);
    try {
      const wasSending = isSending(useShow.getState().status);
      const id = await store();
      // Copying a folder's clips can take minutes, and a take may have started since.
      if (id && !wasSending && isSending(useShow.getState().status)) {
        toast('The show is ready under Projects.');
        onChanged();
      } else if (id) {
        await show().openProject(id);
        navigation.navigate('Stage');
      }
    } catch (error) {
      toastFailure(error);
      onChanged();
    }
    isRunning.current = false;
    setBusy(null);
  }

  function openNew(control: string, store: Opening['store']) {
    // The system can hand over a file while any screen is showing.
    navigation.navigate('Projects', undefined, { pop: true });
    const { status } = useShow.getState();
    if (isSending(status)) setAsked({ control, store });
    else void run({ control, store });
  }

  return {
    busy,
    openNew,
    open(id: string) {
      if (id === openId) navigation.navigate('Stage');
      else openNew(id, async () => id);
    },
    question: asked && (
      <Dialog
        title="Stop live output?"
        message={`“${currentProject().project.name}” is sending to the lamps. Another project opens with Output off.`}
        confirm={{ label: 'Stop and open', kind: 'warning', onPress: () => run(asked) }}
        onClose={() => setAsked(null)}
      />
    ),
  };
}
