import clsx from 'clsx';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { FixturePickerHost } from '../../components/ColourPicker/FixturePickerHost';
import { Screen } from '../../components/shell/Screen';
import { useProject } from '../../stores/project';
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
/** From this height, two panes leave room for notices under the picture. */
const ROOMY_HEIGHT = 780;

/** The same parts in the same order at every size, so that turning the device closes and resets nothing. */
export function StageScreen() {
  const { width, height, fontScale } = useWindowDimensions();
  const name = useProject(({ project }) => project.name);
  const isWide = width > height;
  // On a phone held sideways the dock lies under the panel alone, and the picture has the whole height.
  const isLow = useIsShort() && isWide;
  const isRoomy = isWide && height >= ROOMY_HEIGHT;
  const barHasRoom = width >= BAR.roomy;
  useSelectionKeys();
  return (
    <Screen
      ownsPill
      title={width < BAR.named ? 'Stage' : name}
      hideTitle={width < BAR.titled * fontScale}
      actions={<TopBar hasRoom={barHasRoom} />}
    >
      <View className={clsx('flex-1 px-4', isWide ? 'flex-row gap-3' : 'gap-1')}>
        <View className={clsx(isRoomy ? 'gap-2' : 'gap-1', isWide && 'flex-1', isLow && 'pb-1')}>
          <StageView maxHeight={isWide ? height : height * PICTURE_SHARE} />
          <Take hasRoom={barHasRoom && height >= ROOMY_HEIGHT} />
          {isRoomy && (
            <ScrollView className="min-h-16 flex-1">
              <Notices />
            </ScrollView>
          )}
        </View>
        <View className={clsx(isWide ? 'w-pane' : 'flex-1', isLow && 'pb-16')}>
          <Panel hasNotices={!isRoomy} hasUndo={!barHasRoom} />
        </View>
      </View>
      <Dock spansPanes={isWide && !isLow} className={isLow ? 'absolute bottom-1 right-4 w-pane' : 'mx-4 my-2'} />
      <SelectionSheets />
      <FixturePickerHost />
    </Screen>
  );
}
