import clsx from 'clsx';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { FixturePickerHost } from '../../components/ColourPicker/FixturePickerHost';
import { KeypadScope } from '../../components/keypad/KeypadScope';
import { Screen } from '../../components/shell/Screen';
import { useProject } from '../../stores/project';
import { useShow } from '../../stores/show';
import { useIsShort } from '../../theme/useIsShort';
import { Dock } from './Dock';
import { Notices } from './Notices';
import { Panel } from './panel/Panel';
import { SelectionSheets } from './sheets/SelectionSheets';
import { Take } from './take/Take';
import { TopBar } from './TopBar';
import { useSelectionKeys } from './useSelectionKeys';
import { StageView } from './view/StageView';

/** The most of an upright window that the picture takes. */
const PICTURE_SHARE = 0.36;
/** The widths from which the top bar has room for a word, for the project's name, and for Undo too. */
const BAR = { titled: 380, named: 480, roomy: 700 };
/** How much wider "12/12 OK" is than "8/8 OK". */
const LONG_HEALTH = 20;
/** In a narrower window the dock gives up its margins, so that "Output on" stays whole. */
const DOCK_WIDTH = 350;
/** From this height, two panes leave room for notices under the picture. */
const ROOMY_HEIGHT = 780;

/** The same parts in the same order at every size, so that turning the device closes and resets nothing. */
export function StageScreen() {
  const { width, height, fontScale } = useWindowDimensions();
  const name = useProject(({ project }) => project.name);
  const hasLongHealth = useShow(({ status }) => !!status && status.universes.length > 9);
  const isWide = width > height;
  // On a phone held sideways the dock lies under the panel alone, and the picture has the whole height.
  const isLow = useIsShort() && isWide;
  const isRoomy = isWide && height >= ROOMY_HEIGHT;
  const barHasRoom = width >= BAR.roomy;
  useSelectionKeys();
  return (
    <Screen
      ownsPill
      // A toast lies over the picture: anywhere else it would cover a control.
      toastPlace={clsx('top-1 px-1', isWide ? 'mr-pane pr-4' : 'mr-0')}
      title={width < BAR.named ? 'Stage' : name}
      hideTitle={width - (hasLongHealth ? LONG_HEALTH : 0) < BAR.titled * fontScale}
      actions={<TopBar hasRoom={barHasRoom} />}
    >
      <View className={clsx('flex-1 px-4', isWide ? 'flex-row gap-3' : 'gap-1')}>
        <View className={clsx(isRoomy ? 'gap-2' : 'gap-1', isWide && 'flex-1', isLow && 'pb-1')}>
          <StageView maxHeight={isWide ? height : height * PICTURE_SHARE} />
          {/* The keypad's Next stays among the take's numbers, or among the selection's. */}
          <KeypadScope>
            <Take hasRoom={barHasRoom && height >= ROOMY_HEIGHT} isNarrow={isWide && !barHasRoom} />
          </KeypadScope>
          {isRoomy && (
            <ScrollView className="min-h-16 flex-1">
              <Notices />
            </ScrollView>
          )}
        </View>
        <View className={clsx(isWide ? 'w-pane' : 'flex-1', isLow && 'pb-16')}>
          <KeypadScope>
            <Panel hasNotices={!isRoomy} hasUndo={!barHasRoom} />
          </KeypadScope>
        </View>
      </View>
      <Dock
        spansPanes={isWide && !isLow}
        className={isLow ? 'absolute bottom-1 right-4 w-pane' : clsx('my-2', width < DOCK_WIDTH ? 'mx-1' : 'mx-4')}
      />
      <SelectionSheets />
      <FixturePickerHost />
    </Screen>
  );
}
