import { useWindowDimensions, View } from 'react-native';

import { useFixtureField } from '../../components/fixture/editFixture';
import { LiveCells } from '../../components/fixture/LiveCells';
import { SIZES } from '../../theme/tokens';

/** The part of the window's height that a grid takes. */
const SHARE = 0.11;

/** The fixture's live cells, as square as the room allows. */
export function Preview({ id }: { id: string }) {
  const columns = useFixtureField(id, 'pixelCols');
  const rows = useFixtureField(id, 'pixelRows');
  const height = Math.max(SIZES.target, useWindowDimensions().height * SHARE);
  const width = Math.max(SIZES.target, (height * columns) / rows);
  return (
    <View className="px-4">
      {columns === 1 || rows === 1 ? (
        <LiveCells fixtureId={id} />
      ) : (
        <LiveCells fixtureId={id} className="max-w-full self-center" style={{ height, width }} />
      )}
    </View>
  );
}
