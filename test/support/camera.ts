import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** What the stand-in camera and dongle show, as RGB. */
export const CAMERA_COLOUR = [200, 120, 40];
export const DONGLE_COLOUR = [40, 160, 220];

const hex = (rgb: number[]) => Buffer.from(rgb).toString('hex');

// It answers as ffmpeg's Video4Linux input does, with one of ffmpeg's own sources where the device would be. The real
// programs do everything else.
const script = (real: string, state: string) => `#!/bin/bash
real='${real}' state='${state}'
[[ " $* " == *" v4l2 "* ]] || exec "$real" "$@"
refuse() { echo "[video4linux2,v4l2 @ 0x55d0] Cannot open video device $1: $2" >&2; }

if [[ " $* " == *" -sources "* ]]; then
  echo 'Auto-detected sources for video4linux2,v4l2:'
  [ -e "$state/video0" ] && printf '  /dev/video%s [Test camera: Test camera]\\n' 1 0
  [ -e "$state/video2" ] && printf '  /dev/video%s [USB Video: USB Video]\\n' 3 2
  exit 0
fi

args=()
while [ $# -gt 0 ]; do
  case $1 in
    -input_format) shift ;;
    v4l2) args+=(lavfi) ;;
    /dev/video0) device=video0 args+=('color=0x${hex(CAMERA_COLOUR)}:s=640x480:r=15,realtime') ;;
    /dev/video2) device=video2 args+=('color=0x${hex(DONGLE_COLOUR)}:s=1024x576:r=15,realtime') ;;
    *) args+=("$1") ;;
  esac
  shift
done
[ -e "$state/$device" ] || { refuse "/dev/$device" 'No such file or directory'; exit 1; }
[ -e "$state/denied" ] && { refuse "/dev/$device" 'Permission denied'; exit 1; }
(while kill -0 $$; do [ -e "$state/$device" ] || { kill -9 $$; break; }; sleep 0.1; done) <&- >&- 2>&- 3>&- 4>&- &
exec "$real" "\${args[@]}"
`;

/** A camera, "Test camera", and an unplugged dongle, "USB Video", for any Dapple on Linux that is given `env`. */
export function fakeCamera(folder: string) {
  const state = join(folder, 'camera');
  mkdirSync(state, { recursive: true });
  for (const program of ['ffmpeg', 'ffprobe']) {
    const real = execFileSync('sh', ['-c', `command -v ${program}`], { encoding: 'utf8' }).trim();
    writeFileSync(join(state, program), script(real, state), { mode: 0o755 });
  }
  const set = (flag: string) => writeFileSync(join(state, flag), '');
  const clear = (flag: string) => rmSync(join(state, flag), { force: true });
  set('video0');
  return {
    env: { PATH: `${state}${delimiter}${process.env.PATH}` },
    deny: () => set('denied'),
    allow: () => clear('denied'),
    plug: () => set('video0'),
    unplug: () => clear('video0'),
    plugDongle: () => set('video2'),
    unplugDongle: () => clear('video2'),
  };
}
