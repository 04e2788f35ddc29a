import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { Dialog } from '../../components/kit/Dialog';
import { isSending } from '../../engine/status';
import { currentProject } from '../../stores/project';
import { show, useShow } from '../../stores/show';
import { toastFailure } from '../../stores/toast';
import { useOpenId } from './useOpenId';

interface Opening {
  /** Names the button or card that shows as busy. */
  control: string;
  /** Resolves to the id of the project to open. */
  store(): Promise<string>;
}

/** Opens projects on the Stage, asking first where that would stop live output. */
export function useOpener(onFailure: () => void) {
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
      await show().openProject(await store());
      navigation.navigate('Stage');
    } catch (error) {
      toastFailure(error);
      onFailure();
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
