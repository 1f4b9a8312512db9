import { compact } from 'es-toolkit';
import Sigma from 'lucide-react-native/icons/sigma';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Figure, FigureRow } from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { selectTotals } from '../../../store/progress/index.js';
import { PeriodChips } from '../PeriodChips.js';
import { ProgressCard } from '../ProgressCard.js';
import { SportShare } from '../SportShare.js';

const TERMS = ['totals'];

export function TotalsCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const [period, setPeriod] = useState('month');
  const shownPeriod = useDeferredValue(period);
  const totals = useSelector(state => selectTotals(state, shownPeriod));

  const detailOf = ({ sport, count, distanceM, elevationM }) =>
    compact([
      t('progress.totals.workouts', { count }),
      distanceM && format.distance(distanceM, sport).text,
      elevationM && `↑\u00a0${format.elevation(elevationM).text}`,
    ]).join(' · ');

  return (
    <ProgressCard testID="totals" icon={Sigma} title={t('progress.totals.title')} terms={TERMS}>
      <PeriodChips value={period} onChange={setPeriod} />
      <FigureRow>
        <Figure label={t('progress.totals.time')} {...format.duration(totals.durationS)} />
        <Figure label={t('progress.totals.count')} value={format.number(totals.count)} />
      </FigureRow>
      {totals.sports.map(total => (
        <SportShare
          key={total.sport}
          testID={`total-${total.sport}`}
          sport={total.sport}
          share={total.durationS / totals.durationS}
          value={format.duration(total.durationS).text}
          detail={detailOf(total)}
        />
      ))}
    </ProgressCard>
  );
}
