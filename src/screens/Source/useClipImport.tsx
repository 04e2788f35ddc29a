import { useState } from 'react';

import { useFilePicker } from '../../components/files/useFilePicker';
import { Dialog } from '../../components/kit/Dialog';
import { messageOf } from '../../model/fault';
import { newId } from '../../model/schema/fields';
import { UNPLAYABLE } from '../../show/media/service';
import { isStill } from '../../show/media/clipRules';
import { show } from '../../stores/show';
import { placeOf, preOptimize, useIsOptimizing } from './chooseSource';

export type Origin = 'clip' | 'libraryClip';

/** `replaces` is the source that is to get the clip, or null for a new one. */
type Step =
  | { at: 'opening'; replaces: string | null; origin: Origin }
  | { at: 'prompt'; replaces: string | null; sourceId: string; videoUri: string }
  | { at: 'refused'; replaces: string | null; sourceId: string; videoUri?: string; message: string };

export type ClipImport = ReturnType<typeof useClipImport>;

/** Picks and opens a clip, and offers to pre-optimize it. The screen holds it, since its buttons come and go. */
export function useClipImport(onChosen: (sourceId: string) => void) {
  const { pick, sheet } = useFilePicker();
  const [step, setStep] = useState<Step | null>(null);
  const isOptimizing = useIsOptimizing();

  async function start(origin: Origin, replaces: string | null): Promise<void> {
    const about = { replaces, sourceId: replaces ?? newId() };
    try {
      const file = await pick(origin);
      if (!file) return;
      setStep({ at: 'opening', replaces, origin });
      const clip = await show().importClip(placeOf(about.sourceId), file);
      if (clip?.fault) return setStep({ at: 'refused', message: clip.fault, ...about, ...clip });
      setStep(clip && !isStill(clip.videoUri) ? { at: 'prompt', ...about, ...clip } : null);
      if (clip) onChosen(about.sourceId);
    } catch (error) {
      setStep({ at: 'refused', message: messageOf(error), ...about });
    }
  }

  const optimizeAction = (sourceId: string, videoUri: string) => ({
    label: 'Pre-optimize',
    disabled: isOptimizing,
    onPress() {
      setStep(null);
      void preOptimize(sourceId, videoUri);
    },
  });

  return {
    start,
    opening: step?.at === 'opening' ? step : null,
    refusal: step?.at === 'refused' && {
      replaces: step.replaces,
      message: step.message,
      action:
        step.videoUri && step.message.startsWith(UNPLAYABLE) ? optimizeAction(step.sourceId, step.videoUri) : undefined,
    },
    /** Go among the screen's children. */
    sheets: (
      <>
        {sheet}
        {step?.at === 'prompt' && (
          <Dialog
            title="Pre-optimize this clip?"
            message="Dapple makes a copy that is lighter to play and to scrub, which helps most with 4K and H.265. The original stays as it is."
            cancelLabel="Not now"
            confirm={optimizeAction(step.sourceId, step.videoUri)}
            onClose={() => setStep(null)}
          />
        )}
      </>
    ),
  };
}
