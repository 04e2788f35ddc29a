import { View } from 'react-native';

import { Button } from '../../components/kit/Button';
import { Notice } from '../../components/kit/Notice';
import { platform } from '../../services/platform';
import type { ClipImport, Origin } from './useClipImport';

interface Props {
  clips: ClipImport;
  /** The source that is to get the clip, or null for a new one. */
  replaces: string | null;
  labels: Record<Origin, string>;
  isMain: boolean;
}

/** The ways to pick a clip, under the reason why the last one was refused. */
export function ClipButtons({ clips: { start, opening, refusal }, replaces, labels, isMain }: Props) {
  const from = (origin: Origin) => ({
    label: labels[origin],
    className: 'flex-1',
    disabled: !!opening,
    busy: opening?.origin === origin && opening.replaces === replaces,
    onPress: () => start(origin, replaces),
  });
  return (
    <>
      {refusal && refusal.replaces === replaces && (
        <Notice kind="error" message={refusal.message} action={refusal.action} />
      )}
      <View className="flex-row gap-2">
        <Button icon="folder-open-outline" kind={isMain ? 'primary' : 'plain'} {...from('clip')} />
        {platform().files.by === 'system' && <Button icon="images-outline" {...from('libraryClip')} />}
      </View>
    </>
  );
}
