import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { afterEnd, endOf, endsSoon, KIND_NAMES, purchasesOf, tierAt, TIERS } from '../model/licence';
import { formatMoment } from '../model/words';
import { graceDetail } from '../show/alerts/tier';
import { useShow, type ShowStore } from '../stores/show';
import { Text } from './kit/Text';

function describe({ licence, tier, graceUntil }: ShowStore): string {
  if (graceUntil) return graceDetail(tier, graceUntil);
  const purchases = purchasesOf(licence);
  const current = purchases.find((purchase) => purchase.tier === tier);
  if (!current) {
    const [last] = purchases;
    const lapsed = last?.expiresAt ? `${TIERS[last.tier].name} ended on ${formatMoment(last.expiresAt)}. ` : '';
    return `${lapsed}Preview only: nothing is sent, and HDMI is watermarked.`;
  }
  if (!current.expiresAt) return KIND_NAMES[current.kind];
  const sentences = [`${KIND_NAMES[current.kind]}, until ${formatMoment(current.expiresAt)}.`];
  if (tierAt(licence, endOf(current)) !== 'none') sentences.push(afterEnd(licence, current));
  if (endsSoon(licence, Date.now()))
    sentences.push(`${TIERS[tier].name} ends within a week: renew it to keep sending.`);
  return sentences.join(' ');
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
