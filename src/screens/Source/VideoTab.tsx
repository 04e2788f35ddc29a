import { useState } from 'react';
import { View } from 'react-native';

import { useFilePicker } from '../../components/files/useFilePicker';
import { Button } from '../../components/kit/Button';
import { Dialog } from '../../components/kit/Dialog';
import { Notice } from '../../components/kit/Notice';
import { Text } from '../../components/kit/Text';
import { messageOf } from '../../model/fault';
import { platform } from '../../services/platform';
import { UNPLAYABLE } from '../../show/media/service';
import { show, useShow } from '../../stores/show';
import { preOptimize, sourcePlace, useIsOptimizing } from './chooseSource';

type Origin = 'clip' | 'libraryClip';

type Step =
  | { at: 'opening'; origin: Origin }
  | { at: 'prompt'; videoUri: string }
  | { at: 'refused'; message: string; videoUri?: string };

/** One frame gains nothing by pre-optimizing. */
const STILL = /\.(png|jpe?g)$/i;

export function VideoTab() {
  const { pick, sheet } = useFilePicker();
  const [step, setStep] = useState<Step | null>(null);
  const isMissing = useShow(({ media }) => media?.phase === 'missing');
  const isOptimizing = useIsOptimizing();

  async function importFrom(origin: Origin): Promise<void> {
    try {
      const file = await pick(origin);
      if (!file) return;
      setStep({ at: 'opening', origin });
      const clip = await show().importClip(sourcePlace(), file);
      if (clip?.fault) setStep({ at: 'refused', message: clip.fault, ...clip });
      else setStep(clip && !STILL.test(clip.videoUri) ? { at: 'prompt', ...clip } : null);
    } catch (error) {
      setStep({ at: 'refused', message: messageOf(error) });
    }
  }

  const optimizeAction = (videoUri: string) => ({
    label: 'Pre-optimize',
    disabled: isOptimizing,
    onPress() {
      setStep(null);
      void preOptimize(videoUri);
    },
  });
  const importButton = (origin: Origin) => ({
    className: 'flex-1',
    disabled: step?.at === 'opening',
    busy: step?.at === 'opening' && step.origin === origin,
    onPress: () => importFrom(origin),
  });

  return (
    <>
      {step?.at === 'refused' && (
        <Notice
          kind="error"
          message={step.message}
          action={step.videoUri && step.message.startsWith(UNPLAYABLE) ? optimizeAction(step.videoUri) : undefined}
        />
      )}
      <View className="gap-1">
        <View className="flex-row gap-2">
          <Button
            label={isMissing ? 'Find the clip' : 'Choose from Files'}
            icon="folder-open-outline"
            kind="primary"
            {...importButton('clip')}
          />
          {platform().files.by === 'system' && (
            <Button label="Photo library" icon="images-outline" {...importButton('libraryClip')} />
          )}
        </View>
        <Text variant="caption" tone="muted" className="text-center">
          ProRes, H.264 or H.265, in .mov, .mp4 or .m4v
          {platform().files.by === 'system' ? '\nAlso PNG and JPEG' : '\nAlso PNG, JPEG, GIF, WebM and MPEG-TS'}
        </Text>
      </View>
      {sheet}
      {step?.at === 'prompt' && (
        <Dialog
          title="Pre-optimize this clip?"
          message="Dapple makes a copy that is lighter to play, which helps most with 4K and H.265. The original stays as it is."
          cancelLabel="Not now"
          confirm={optimizeAction(step.videoUri)}
          onClose={() => setStep(null)}
        />
      )}
    </>
  );
}
