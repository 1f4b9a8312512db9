import { useState } from 'react';
import { useSelector } from 'react-redux';
import { SeasonArtwork } from '../../components/charts/index.js';
import { Button, PageGlow, Screen, Text, useToast } from '../../components/ui/index.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { buyPremium, restorePremium, selectIsPaymentPending } from '../../store/premium/index.js';
import { ArchiveInstead } from './ArchiveInstead.js';
import { Benefits } from './Benefits.js';
import { Offers, offerTerms } from './Offers.js';
import { SmallPrint } from './SmallPrint.js';
import { useOffers } from './useOffers.js';

export function SalesPage({ reason = 'any', planId, onUnlocked }) {
  const t = useTranslate();
  const run = useRun();
  const toast = useToast();
  const { offers, retry } = useOffers();
  const [plan, setPlan] = useState('yearly');
  const isPending = useSelector(selectIsPaymentPending);
  const offer = offers?.find(each => each.plan === plan) ?? offers?.[0];

  async function subscribe() {
    const { result } = await run(buyPremium(offer.plan));
    if (result !== 'purchased') return;
    toast({ message: t('premium.welcome') });
    onUnlocked();
  }

  async function restore() {
    const { ok } = await run(restorePremium(), t('premium.restored'));
    if (ok) onUnlocked();
  }

  const footer = offer && (
    <>
      {isPending && (
        <Text role="alert" variant="caption" tone="warning" center>
          {t('premium.pending')}
        </Text>
      )}
      <Button label={t('premium.subscribe')} onPress={subscribe} />
      <Text variant="caption" tone="second" center>
        {offerTerms(offer, t)}
      </Text>
    </>
  );

  return (
    <Screen
      label={t('premium.name')}
      title={t(`premium.headlines.${reason}`)}
      backdrop={<PageGlow />}
      footer={footer}
    >
      <SeasonArtwork height={64} />
      <Benefits />
      <Offers offers={offers} chosen={offer} onChoose={setPlan} onRetry={retry} />
      {reason === 'plans' && <ArchiveInstead keptPlanId={planId} onAgreed={onUnlocked} />}
      <Button variant="secondary" label={t('premium.restore')} onPress={restore} />
      <SmallPrint />
    </Screen>
  );
}
