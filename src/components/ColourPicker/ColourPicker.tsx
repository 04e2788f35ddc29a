import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Reach } from '../../colour/reach';
import { useProject, useProjectStore } from '../../stores/project';
import { dismissToast, toast, useToast } from '../../stores/toast';
import { useIsShort } from '../../theme/useIsShort';
import { Button, IconButton } from '../kit/Button';
import { MenuSheet, type MenuItem } from '../kit/MenuSheet';
import { Sheet } from '../kit/Sheet';
import { SheetFooter } from '../shell/SheetFrame';
import { copyColour } from './clipboard';
import { Eyedropper } from './Eyedropper';
import { EnterHex } from './HexField';
import { PickContext, useDraft, usePick, type ColourPick } from './pick';
import { Readouts } from './Readouts';
import { rememberColour } from './swatchLists';
import { Tabs } from './Tabs';
import { Tool } from './Tool';
import { TypeSheet } from './TypeSheet';
import { useClipboardKeys } from './useClipboardKeys';

interface Props {
  title: string;
  pick: ColourPick;
  /** The whites that can be made; the pad shades the rest. */
  reach: Reach;
  /** The colour is part of the picture, so the grade is still to come. */
  ofPicture?: boolean;
  /** A fixture's live cells and bytes, above and under the readouts. */
  strip?: ReactNode;
  channels?: ReactNode;
  notes: ReactNode;
  /** In the footer, before Blind. */
  tools?: ReactNode;
  onClose(): void;
}

const SNUG = { paddingHorizontal: 6 };

function BlindTool() {
  const { setBlind } = usePick();
  const blind = useDraft((draft) => draft.blind);
  return (
    <Tool
      role="switch"
      aria-checked={blind}
      icon={blind ? 'eye-off' : 'eye-off-outline'}
      label="Blind"
      lit={blind}
      onPress={() => setBlind(!blind)}
    />
  );
}

/** The offer ends with the project's next change, which keeping the colour could overwrite. */
function offerToKeep(keep: () => void): void {
  toast('The old colour is back.', { label: 'Keep new', run: keep });
  const stop = useProjectStore.subscribe(() => {
    stop();
    if (useToast.getState().toast?.action?.run === keep) dismissToast();
  });
}

export function ColourPicker({ title, pick, reach, ofPicture, strip, channels, notes, tools, onClose }: Props) {
  const [over, setOver] = useState<'menu' | 'type' | 'eyedropper'>();
  const closeOver = () => setOver(undefined);
  const hasSource = useProject(({ sources }) => sources.length > 0);
  const isShort = useIsShort();
  const enterHex = useRef<() => boolean>(null);
  useClipboardKeys(pick);

  function keep() {
    const { colour, isSet, isChanged } = pick.store.getState();
    pick.commit();
    if (isSet && isChanged) rememberColour(colour);
  }

  function done() {
    if (enterHex.current?.() === false) return;
    keep();
    onClose();
  }

  function leave(mayRegret: boolean) {
    pick.cancel();
    onClose();
    if (mayRegret) offerToKeep(keep);
  }

  // A meter's reading is slow to take again, and a swipe or Escape may be a slip, so those can still be kept.
  const cancel = () => leave(pick.store.getState().matches.size > 0);
  const dismiss = () => leave(pick.store.getState().isChanged);

  const menu: MenuItem[] = [
    {
      icon: 'eyedrop-outline',
      label: 'Eyedropper',
      detail: hasSource ? 'Take a colour from the video' : 'The project has no source yet',
      disabled: !hasSource,
      onPress: () => setOver('eyedropper'),
    },
    {
      icon: 'create-outline',
      label: 'Paste or type',
      detail: 'Kelvin, a meter’s xy, hex, RGB or HSI',
      onPress: () => setOver('type'),
    },
    {
      icon: 'copy-outline',
      label: 'Copy',
      detail: 'As text that pastes back exactly',
      onPress: () => copyColour(pick),
    },
  ];
  // Nothing here is cut short: with large text, Cancel and Done take a row of their own.
  const footer = (
    <View className="flex-1 flex-row flex-wrap gap-1">
      <View className="-ml-2 grow flex-row">
        {tools}
        <BlindTool />
      </View>
      <View className="grow flex-row gap-2">
        <Button label="Cancel" className="grow" style={SNUG} onPress={cancel} />
        <Button kind="primary" label="Done" className="grow" style={SNUG} onPress={done} />
      </View>
    </View>
  );

  return (
    <PickContext value={pick}>
      <Sheet full scroll={false} title={title} footer={!isShort && footer} onClose={dismiss}>
        <View className={isShort ? 'flex-1 flex-row' : 'flex-1'}>
          <View className={isShort ? 'flex-1 justify-between border-r border-outline' : 'grow-0'}>
            <View className="px-3 pt-2">
              {strip}
              <Readouts onType={() => setOver('type')} />
              {channels}
              <View className="mt-1.5 gap-0.5">{notes}</View>
            </View>
            {isShort && <SheetFooter>{footer}</SheetFooter>}
          </View>
          <EnterHex value={enterHex}>
            <Tabs reach={reach}>
              <IconButton label="Eyedropper, paste and copy" icon="eyedrop-outline" onPress={() => setOver('menu')} />
            </Tabs>
          </EnterHex>
        </View>
        {over === 'menu' && <MenuSheet title="Other ways in" items={menu} onClose={closeOver} />}
        {over === 'type' && <TypeSheet onClose={closeOver} />}
        {over === 'eyedropper' && <Eyedropper graded={!ofPicture} onClose={closeOver} />}
      </Sheet>
    </PickContext>
  );
}
