import { View } from 'react-native';

import { version } from '../../../package.json';
import { Section } from '../../components/kit/Section';
import { Text } from '../../components/kit/Text';
import { LIBRARY_CREDIT } from '../../fixtures/credit';

function Paragraph({ title, children }: { title: string; children: string }) {
  return (
    <View className="gap-1">
      <Text variant="label">{title}</Text>
      <Text tone="muted" selectable>
        {children}
      </Text>
    </View>
  );
}

export function AboutSection() {
  return (
    <>
      <Section title="About" icon="information-circle-outline">
        <Paragraph title="Version">{`Dapple ${version}`}</Paragraph>
        <Paragraph title="Privacy">
          Dapple collects no data. It has no accounts and no analytics. Your projects, clips and camera picture stay
          with you, and only lighting data goes to your own network.
        </Paragraph>
      </Section>
      <Section title="Credits" icon="heart-outline" startFolded>
        <Paragraph title={LIBRARY_CREDIT.name}>
          {[LIBRARY_CREDIT.notice, LIBRARY_CREDIT.url, LIBRARY_CREDIT.licence].join('\n\n')}
        </Paragraph>
        <Paragraph title="Kelvin and tint">
          Computed from “Colour-matching functions of CIE 1931 standard colorimetric observer”, International Commission
          on Illumination (CIE), 2019, DOI 10.25039/CIE.DS.xvudnb9b, licensed CC BY-SA 4.0.
        </Paragraph>
        <Paragraph title="ProRes on Android">Mediabunny and its ProRes decoder (MPL 2.0).</Paragraph>
        <Paragraph title="Look">
          Montserrat (SIL Open Font Licence 1.1) and Ionicons (MIT), in a style that follows Kolori (MIT).
        </Paragraph>
      </Section>
    </>
  );
}
