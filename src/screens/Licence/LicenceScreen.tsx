import clsx from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Dialog } from '../../components/kit/Dialog';
import { Notice } from '../../components/kit/Notice';
import { Busy } from '../../components/kit/Placeholder';
import { Segments } from '../../components/kit/Segments';
import { useAnswer } from '../../components/kit/useAnswer';
import { Column } from '../../components/shell/Panes';
import { Screen } from '../../components/shell/Screen';
import {
  afterFall,
  isBelow,
  KIND_NAMES,
  LICENCE_KINDS,
  purchaseAt,
  tierAt,
  TIERS,
  type Licence,
  type LicenceKind,
  type PaidTier,
} from '../../model/licence';
import { formatMoment } from '../../model/words';
import { pause } from '../../show/waiting';
import { show, useShow } from '../../stores/show';
import { toast, toastFailure } from '../../stores/toast';
import { CurrentLicence } from '../../components/CurrentLicence';
import { useIsTablet } from '../../theme/useIsTablet';
import { TierCard } from './TierCard';

const TERMS = LICENCE_KINDS.map((value) => ({ value, label: KIND_NAMES[value] }));

/** Renewals add up, so the buttons stay busy for long enough that a double tap buys once. */
const DOUBLE_TAP_MS = 500;

const listProducts = () => show().listProducts();

function underHigherTier(licence: Licence, tier: PaidTier): string | null {
  const higher = purchaseAt(licence, Date.now());
  if (!higher?.expiresAt || !isBelow(tier, higher.tier)) return null;
  const applies = `${TIERS[higher.tier].name} applies until ${formatMoment(higher.expiresAt)}`;
  return `${applies}, and the time on ${TIERS[tier].name} runs meanwhile. For any that is left, ${afterFall(higher.tier, tier)}`;
}

export function LicenceScreen() {
  const isTablet = useIsTablet();
  const currentTier = useShow(({ tier }) => tier);
  const licence = useShow((state) => state.licence);
  const tierForLife = tierAt(licence, Number.MAX_VALUE);
  const { answer: products, fault, refresh } = useAnswer(listProducts);
  const [term, setTerm] = useState<LicenceKind>('year');
  const [waitingFor, setWaitingFor] = useState<PaidTier | 'restore' | null>(null);
  const [lower, setLower] = useState<{ tier: PaidTier; message: string } | null>(null);

  async function request(what: PaidTier | 'restore') {
    setWaitingFor(what);
    try {
      await (what === 'restore' ? show().restore() : show().purchase(what, term));
      const { tier } = useShow.getState();
      toast(tier === 'none' ? 'There is no purchase to restore.' : `Your tier is ${TIERS[tier].name}.`);
    } catch (error) {
      toastFailure(error);
    }
    await pause(DOUBLE_TAP_MS);
    setWaitingFor(null);
  }

  /** A tier below the one that applies changes nothing yet, so the buyer is asked first. */
  function buy(tier: PaidTier) {
    const message = underHigherTier(licence, tier);
    if (message) setLower({ tier, message });
    else void request(tier);
  }

  function buyButton(tier: PaidTier) {
    const isOwned = !isBelow(tierForLife, tier);
    const owned = tier === tierForLife ? 'Yours for life' : `Included in ${TIERS[tierForLife].name}`;
    return {
      label: isOwned ? owned : `${tier === currentTier ? 'Renew' : 'Get'} ${TIERS[tier].name}`,
      busy: waitingFor === tier,
      disabled: isOwned || waitingFor !== null,
      onPress: () => buy(tier),
    };
  }

  return (
    <Screen title="Licence" outsideProject>
      <Column>
        <Card>
          <CurrentLicence>
            <Button
              label="Restore"
              busy={waitingFor === 'restore'}
              disabled={waitingFor !== null}
              onPress={() => request('restore')}
            />
          </CurrentLicence>
        </Card>
        {!!fault && <Notice kind="error" message={fault} action={{ label: 'Try again', onPress: refresh }} />}
        {!fault && !products && <Busy label="Asking the store" />}
        {products?.every(({ price }) => price === null) && (
          <Notice message="No payment is taken: this build keeps its licence on the device." />
        )}
        {products && <Segments label="Term" options={TERMS} value={term} onChange={setTerm} />}
        <View className={clsx('gap-3', isTablet && 'flex-row')}>
          {products
            ?.filter(({ kind }) => kind === term)
            .map(({ tier, price }) => (
              <TierCard
                key={tier}
                tier={tier}
                price={price}
                isCurrent={tier === currentTier}
                buy={buyButton(tier)}
                className={clsx(isTablet && 'flex-1')}
              />
            ))}
        </View>
      </Column>
      {lower && (
        <Dialog
          title={`Get ${TIERS[lower.tier].name} as well?`}
          message={lower.message}
          confirm={{ label: 'Get', onPress: () => request(lower.tier) }}
          onClose={() => setLower(null)}
        />
      )}
    </Screen>
  );
}
