import { localDateOf } from '@tercet/core';
import { useSelector } from 'react-redux';
import { Sparkles } from '../../components/ui/icons.js';
import {
  Button,
  Card,
  CardHeader,
  Figure,
  PageGlow,
  Pill,
  Screen,
  Text,
} from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { manageSubscription, selectPremiumStatus } from '../../store/premium/index.js';
import { Benefits } from './Benefits.js';
import { SmallPrint } from './SmallPrint.js';
import { useStoreName } from './useStoreName.js';

export function Membership() {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const { plan, store, trial, renews, premiumUntil } = useSelector(selectPremiumStatus);
  const isManagedHere = useStoreName() === store;
  const nextPayment = trial ? t('premium.firstPayment') : t('premium.renews');

  return (
    <Screen label={t('premium.name')} title={t('premium.memberTitle')} backdrop={<PageGlow />}>
      <Card>
        <CardHeader icon={Sparkles} label={t(`premium.plans.${plan}`)}>
          <Pill tone="success" label={trial ? t('premium.onTrial') : t('premium.active')} />
        </CardHeader>
        <Figure
          label={renews ? nextPayment : t('premium.ends')}
          value={format.date(localDateOf(premiumUntil), 'dated')}
        />
        {isManagedHere ? (
          <Button
            variant="secondary"
            label={t('premium.manage')}
            onPress={() => run(manageSubscription(plan))}
          />
        ) : (
          <Text tone="second">
            {t('premium.managedElsewhere', { store: t(`premium.stores.${store}`) })}
          </Text>
        )}
      </Card>
      <Card>
        <Benefits />
      </Card>
      <SmallPrint store={store} />
    </Screen>
  );
}
