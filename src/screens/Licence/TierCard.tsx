import clsx from 'clsx';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../../components/kit/Button';
import { Icon } from '../../components/kit/Icon';
import { Text } from '../../components/kit/Text';
import { TIERS, type PaidTier } from '../../model/licence';
import { count } from '../../model/words';

function Feature({ name, included }: { name: string; included: boolean }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={included ? 'checkmark' : 'close'} tone={included ? 'link' : 'muted'} />
      <Text tone={included ? 'plain' : 'muted'} className="flex-1">
        {included ? name : `No ${name}`}
      </Text>
    </View>
  );
}

interface Props {
  tier: PaidTier;
  isCurrent: boolean;
  price: string | null;
  buy: ButtonProps;
  className?: string;
}

export function TierCard({ tier, isCurrent, price, buy, className }: Props) {
  const { name, universes } = TIERS[tier];
  return (
    <View
      className={clsx(
        'gap-3 rounded-card bg-card p-3',
        isCurrent ? 'border-3 border-accent' : 'border-2 border-outline',
        className,
      )}
    >
      <View>
        <View className="flex-row items-center justify-between">
          <Text role="heading" aria-level={2} variant="heading">
            {name}
          </Text>
          {isCurrent && (
            <Text variant="tag" tone="link">
              Your tier
            </Text>
          )}
        </View>
        <Text variant="readout">{count(universes, 'universe')}</Text>
      </View>
      <View className="grow gap-1">
        <Feature name="sACN and Art-Net" included />
        <Feature name="HDMI, no watermark" included />
        <Feature name="Reaction diffusion" included={tier === 'pro'} />
      </View>
      {!!price && <Text variant="title">{price}</Text>}
      <Button kind="primary" {...buy} />
    </View>
  );
}
