import { View } from 'react-native';

import { PRIMARIES } from '../../colour/colour';
import { formatMatch, PRIMARIES_NAMES } from '../../colour/format';
import { FixtureSwatch } from '../../components/ColourPicker/FixtureSwatch';
import { editFixture, useFixtureField } from '../../components/fixture/editFixture';
import { FixtureChannels } from '../../components/fixture/FixtureChannels';
import { Button } from '../../components/kit/Button';
import { Section } from '../../components/kit/Section';
import { Segments } from '../../components/kit/Segments';
import { Text } from '../../components/kit/Text';
import { Panes } from '../../components/shell/Panes';
import { drivesOf } from '../../model/drive';
import type { PatchedFixture } from '../../model/patch';

const GAMUTS = PRIMARIES.map((value) => ({ value, label: PRIMARIES_NAMES[value] }));

const WHITE_MIXES = [
  { value: 'add', label: 'Adds to RGB' },
  { value: 'replace', label: 'Replaces RGB' },
] as const;

export function ColourTab({ patched: { id, mode } }: { patched: PatchedFixture }) {
  const primaries = useFixtureField(id, 'primaries');
  const whiteMix = useFixtureField(id, 'whiteMix');
  const match = useFixtureField(id, 'match');
  const fields = (
    <>
      <Section title="Picked colour" icon="color-palette-outline">
        <View className="flex-row items-center gap-3">
          <FixtureSwatch fixtureId={id} />
          <Text tone="muted" className="flex-1">
            Tap the swatch to pick a colour by Kelvin and tint, HSI or RGB.
          </Text>
        </View>
        {match && (
          <View className="flex-row items-center gap-3">
            <Text className="flex-1">Matched to a meter: {formatMatch(match)}.</Text>
            <Button label="Clear match" onPress={() => editFixture(id, { match: null })} />
          </View>
        )}
      </Section>
      <Section title="Lamp" icon="bulb-outline">
        <Segments
          captioned
          label="Output primaries"
          options={GAMUTS}
          value={primaries}
          onChange={(chosen) => editFixture(id, { primaries: chosen })}
        />
        {drivesOf(mode).includes('white') && (
          <Segments
            captioned
            label="White channel"
            options={WHITE_MIXES}
            value={whiteMix}
            onChange={(chosen) => editFixture(id, { whiteMix: chosen })}
          />
        )}
      </Section>
    </>
  );
  return (
    <Panes sideFirst side={fields}>
      <Section title="Channels" icon="apps-outline">
        <FixtureChannels fixtureId={id} />
      </Section>
    </Panes>
  );
}
