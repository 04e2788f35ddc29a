import { useWindowDimensions, View } from 'react-native';

import { clamp } from '../../colour/maths';
import { useFixtureField } from '../../components/fixture/editFixture';
import { LiveCells } from '../../components/fixture/LiveCells';
import { SIZES } from '../../theme/tokens';

/** The most of the window's height that a grid of many rows takes. */
const SHARE = 0.11;

/** The fixture's live cells, as square as the room allows. */
export function Preview({ id }: { id: string }) {
  const columns = useFixtureField(id, 'pixelCols');
  const rows = useFixtureField(id, 'pixelRows');
  const height = clamp(useWindowDimensions().height * SHARE, SIZES.target, rows * SIZES.target);
  const width = Math.max(SIZES.target, (height * columns) / rows);
  return (
    <View className="items-center px-4">
      <LiveCells fixtureId={id} className="max-w-full" style={{ height, width: rows === 1 ? '100%' : width }} />
    </View>
  );
}
