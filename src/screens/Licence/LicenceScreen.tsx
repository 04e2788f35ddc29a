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
import { KIND_NAMES, LICENCE_KINDS, TIERS, type LicenceKind, type PaidTier } from '../../model/licence';
import { count } from '../../model/words';
import { show, useShow } from '../../stores/show';
import { toast, toastFailure } from '../../stores/toast';
import { CurrentLicence } from '../../components/CurrentLicence';
import { useIsTablet } from '../../theme/useIsTablet';
import { TierCard } from './TierCard';

const TERMS = LICENCE_KINDS.map((value) => ({ value, label: KIND_NAMES[value] }));

const listProducts = () => show().listProducts();

export function LicenceScreen() {
  const isTablet = useIsTablet();
  const currentTier = useShow(({ tier }) => tier);
  const isForLife = useShow(({ licence }) => licence.expiresAt === null);
  const { answer: products, fault, refresh } = useAnswer(listProducts);
  const [term, setTerm] = useState<LicenceKind>('year');
  const [waitingFor, setWaitingFor] = useState<PaidTier | 'restore' | null>(null);
  const [lower, setLower] = useState<PaidTier | null>(null);

  async function request(what: PaidTier | 'restore') {
    setWaitingFor(what);
    try {
      await (what === 'restore' ? show().restore() : show().purchase(what, term));
      const { tier } = useShow.getState();
      toast(tier === 'none' ? 'There is no purchase to restore.' : `Your tier is ${TIERS[tier].name}.`);
    } catch (error) {
      toastFailure(error);
    }
    setWaitingFor(null);
  }

  function buyButton(tier: PaidTier) {
    const owned = tier === currentTier && isForLife;
    return {
      label: owned ? 'Yours for life' : `${tier === currentTier ? 'Renew' : 'Get'} ${TIERS[tier].name}`,
      busy: waitingFor === tier,
      disabled: owned || waitingFor !== null,
      onPress: () => (TIERS[tier].universes < TIERS[currentTier].universes ? setLower(tier) : request(tier)),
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
          title={`Change to ${TIERS[lower].name}?`}
          message={`It sends ${count(TIERS[lower].universes, 'universe')}. Fixtures beyond them stay in your projects, but are not sent.`}
          confirm={{ label: 'Change', onPress: () => request(lower) }}
          onClose={() => setLower(null)}
        />
      )}
    </Screen>
  );
}
