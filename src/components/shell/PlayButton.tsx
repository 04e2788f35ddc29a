import { useProject } from '../../stores/project';
import { command, useShow } from '../../stores/show';
import { IconButton } from '../kit/Button';

export function PlayButton() {
  const hasSource = useProject(({ sources }) => sources.length > 0);
  const playing = useShow(({ status }) => status?.playing ?? false) && hasSource;
  return (
    <IconButton
      label={playing ? 'Pause' : 'Play'}
      icon={playing ? 'pause' : 'play'}
      disabled={!hasSource}
      onPress={() => command({ type: 'play', on: !playing })}
    />
  );
}
