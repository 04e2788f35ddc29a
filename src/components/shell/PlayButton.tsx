import { isPlaying } from '../../engine/status';
import { useProject } from '../../stores/project';
import { command, useShow } from '../../stores/show';
import { toast } from '../../stores/toast';
import { IconButton } from '../kit/Button';

/** Shows what the picture is doing. While a console has playback, a tap says so and changes nothing for later. */
export function PlayButton() {
  const hasSource = useProject(({ sources }) => sources.length > 0);
  const playing = useShow(({ status }) => !!status && isPlaying(status)) && hasSource;
  const isConsoles = useShow(({ status }) => !!status && status.input.playback !== 'app');
  function press() {
    if (isConsoles) toast('A console has playback. Set its Playback channel to 0, or switch Input Control off.');
    else command({ type: 'play', on: !playing });
  }
  return (
    <IconButton
      label={playing ? 'Pause' : 'Play'}
      icon={playing ? 'pause' : 'play'}
      kind={isConsoles ? 'warning' : 'quiet'}
      disabled={!hasSource}
      onPress={press}
    />
  );
}
