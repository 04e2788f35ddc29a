import { memo } from 'react';
import { View } from 'react-native';

import { useProjectUnderPicker } from '../../../components/ColourPicker/FixturePickerHost';
import { Text } from '../../../components/kit/Text';
import { numberPlaces } from './numberPlaces';
import type { LayerProps } from './viewport';

const Tag = memo(function Tag({ number, x, y, width }: ReturnType<typeof numberPlaces>[number]) {
  return (
    <View
      className="absolute -mt-2 h-4 items-center rounded bg-ink/80"
      style={{ width, transform: [{ translateX: x - width / 2 }, { translateY: y }] }}
    >
      <Text variant="tag" tone="white" maxFontSizeMultiplier={1}>
        {number}
      </Text>
    </View>
  );
});

/** Each fixture's place in the list, on its rectangle. */
export function Numbers({ picture, size }: Omit<LayerProps, 'fixtures'>) {
  const fixtures = useProjectUnderPicker((project) => project.fixtures);
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 web:select-none web:will-change-transform">
      {numberPlaces(fixtures, picture, size).map((place) => (
        <Tag key={place.number} {...place} />
      ))}
    </View>
  );
}
