import { useNavigation } from '@react-navigation/native';
import { HistoryCard } from '../../components/goal/HistoryCard.js';
import { Button } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { declineHistory, restartFromHistory } from '../../store/onboarding/index.js';

export function HistoryOffer({ plan }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const { navigate } = useNavigation();

  async function accept(habits) {
    const texts = {
      raceName: plan.raceName ?? '',
      targetTimeText: plan.targetTime ? format.clock(plan.targetTime) : '',
    };
    const { ok, result: params } = await run(restartFromHistory(plan, habits, texts));
    if (ok) navigate('Onboarding', params);
  }
  return (
    <HistoryCard goal={plan}>
      {habits => (
        <>
          {habits && (
            <Button small label={t('history.useForPlan')} onPress={() => accept(habits)} />
          )}
          <Button
            small
            variant="plain"
            label={t('history.decline')}
            onPress={() => run(declineHistory())}
          />
        </>
      )}
    </HistoryCard>
  );
}
