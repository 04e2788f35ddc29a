import { isPlaying } from '../../engine/status';
import { currentProject, useProject } from '../../stores/project';
import { command, useShow } from '../../stores/show';
import { IconButton } from '../kit/Button';
import { explainConsole } from '../source/live';

/** While a console has playback, this says so and changes nothing for later. */
export function togglePlay(): void {
  const { status } = useShow.getState();
  if (!status || currentProject().sources.length === 0) return;
  if (status.input.playback === 'app') command({ type: 'play', on: !status.playing });
  else explainConsole('Playback');
}

/** Shows what the picture is doing. */
export function PlayButton() {
  const hasSource = useProject(({ sources }) => sources.length > 0);
  const playing = useShow(({ status }) => !!status && isPlaying(status)) && hasSource;
  const isConsoles = useShow(({ status }) => !!status && status.input.playback !== 'app');
  return (
    <IconButton
      label={playing ? 'Pause' : 'Play'}
      icon={playing ? 'pause' : 'play'}
      kind={isConsoles ? 'warning' : 'quiet'}
      disabled={!hasSource}
      onPress={togglePlay}
    />
  );
}
