import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from './kit/Text';
import { endsSoon, KIND_NAMES, TIERS } from '../model/licence';
import { formatMoment } from '../model/words';
import { useShow, type ShowStore } from '../stores/show';

function describe({ licence, tier }: ShowStore): string {
  const { expiresAt, kind } = licence;
  if (tier !== 'none') {
    if (!expiresAt) return KIND_NAMES[kind];
    const until = `${KIND_NAMES[kind]}, until ${formatMoment(expiresAt)}.`;
    return endsSoon(licence, Date.now()) ? `${until} It ends within a week: renew it to keep sending.` : until;
  }
  const lapsed = expiresAt ? `${TIERS[licence.tier].name} ended on ${formatMoment(expiresAt)}. ` : '';
  return `${lapsed}Preview only: nothing is sent, and HDMI is watermarked.`;
}

/** The tier and its expiry, with a button beside them. */
export function CurrentLicence({ children }: PropsWithChildren) {
  const name = useShow(({ tier }) => TIERS[tier].name);
  return (
    <View className="flex-row items-center gap-3">
      <View role="status" aria-label="Current tier" className="flex-1">
        <Text variant="title">{name}</Text>
        <Text tone="muted">{useShow(describe)}</Text>
      </View>
      {children}
    </View>
  );
}
