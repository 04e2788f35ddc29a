import type { Settings } from '../../model/schema/settings';
import { changeSettings, useShow } from '../../stores/show';

type Added = Settings['lastAdded'][number];

const LAMPS_REMEMBERED = 20;

/** How this lamp was last added. One that is new takes only Keep pixels whole, which belongs to the rig's controller. */
export function useLastAdded(lampId: string): Partial<Added> {
  const added = useShow(({ settings }) => settings.lastAdded);
  const wholePixels = added.find((each) => each.wholePixels !== undefined)?.wholePixels;
  return { wholePixels, ...added.find((each) => each.lampId === lampId) };
}

export function rememberAdded(added: Added): void {
  const others = useShow.getState().settings.lastAdded.filter(({ lampId }) => lampId !== added.lampId);
  changeSettings({ lastAdded: [added, ...others].slice(0, LAMPS_REMEMBERED) });
}
