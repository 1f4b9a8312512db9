import { keyBy, sortBy } from 'es-toolkit';
import { ActivityIndicator } from 'react-native';
import { Button, Notice, OptionCard, Pill, Stack } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { useColors } from '../../theme/index.js';

const priceText = ({ plan, displayPrice }, t) => t(`premium.prices.${plan}`, { displayPrice });
const trialText = ({ trial }, t) => t(`premium.trialLengths.${trial.unit}`, { count: trial.count });

export const offerTerms = (offer, t) =>
  offer.trial
    ? t('premium.termsWithTrial', { trial: trialText(offer, t), price: priceText(offer, t) })
    : t('premium.termsWithoutTrial', { price: priceText(offer, t) });

/** Rounded down, so that it never promises more than it gives. */
const yearlySaving = ({ yearly, monthly }) =>
  Math.floor(100 - (100 * yearly?.price) / (12 * monthly?.price)) / 100;

export function Offers({ offers, chosen, onChoose, onRetry }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();

  if (!offers)
    return <ActivityIndicator aria-label={t('premium.loadingPrices')} color={colors.text} />;
  if (!chosen) {
    return (
      <Notice tone="warning" message={t('refusals.storeUnreachable')}>
        <Button small variant="secondary" label={t('common.retry')} onPress={onRetry} />
      </Notice>
    );
  }

  const saving = yearlySaving(keyBy(offers, offer => offer.plan));
  const detailOf = ({ plan }) =>
    plan === 'yearly' && saving > 0
      ? t('premium.yearlySaving', { saving: format.percent(saving) })
      : t(`premium.plans.${plan}`);

  return (
    <Stack gap={8}>
      <Stack row>
        {chosen.trial ? (
          <Pill tone="success" label={t('premium.trialOffered', { trial: trialText(chosen, t) })} />
        ) : (
          <Pill label={t('premium.noTrial')} />
        )}
      </Stack>
      <Stack gap={8} role="radiogroup" aria-label={t('premium.billingPeriod')}>
        {sortBy(offers, [offer => -offer.price]).map(offer => (
          <OptionCard
            key={offer.plan}
            title={priceText(offer, t)}
            detail={detailOf(offer)}
            chosen={offer === chosen}
            onPress={() => onChoose(offer.plan)}
          />
        ))}
      </Stack>
    </Stack>
  );
}
