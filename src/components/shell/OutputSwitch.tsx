import { STOPPED_SENDING } from '../../model/words';
import { useProjectStore } from '../../stores/project';
import { command, useShow } from '../../stores/show';
import { dismissToast, toast, useToast } from '../../stores/toast';
import { IconButton } from '../kit/Button';
import { useSurePress } from '../kit/useSurePress';

export const useOutputOn = (): boolean => useShow(({ status }) => status?.output ?? false);

export function switchOutput(on: boolean): void {
  command({ type: 'output', on });
  if (!on && !useShow.getState().status?.idle) toast(STOPPED_SENDING);
  if (on && useToast.getState().toast?.message === STOPPED_SENDING) dismissToast();
}

/** One tap, never confirmed or disabled. It shows wherever a project is open. */
export function OutputSwitch({ onlyWhenOn = false }) {
  const on = useOutputOn();
  const isOpen = useProjectStore((store) => store.isOpen);
  const press = useSurePress(() => switchOutput(!on));
  if (!on && (onlyWhenOn || !isOpen)) return null;
  return <IconButton role="switch" aria-checked={on} label="Output" icon="power" kind={on ? 'on' : 'off'} {...press} />;
}
