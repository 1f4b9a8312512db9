import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Sigma } from '../../../components/ui/icons.js';
import { Figure, FigureGrid, Stack } from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { selectTotals } from '../../../store/progress/index.js';
import { PeriodSegments } from '../PeriodSegments.js';
import { ProgressCard } from '../ProgressCard.js';
import { SportShare } from '../SportShare.js';
import { totalDistance, totalTime } from '../totalFigures.js';
import { usePeriod } from '../usePeriod.js';

const TERMS = ['totals'];

export function TotalsCard() {
  const t = useTranslate();
  const format = useFormat();
  const { chosen, shown, choose } = usePeriod('month');
  const isBusy = shown !== chosen;
  const totals = useSelector(state => selectTotals(state, shown));

  const detailOf = total =>
    compact([
      t('progress.totals.workouts', { count: total.count }),
      total.distanceM && totalDistance(total, format).text,
      total.elevationM && `↑\u00a0${format.elevation(total.elevationM).text}`,
    ]).join(' · ');

  return (
    <ProgressCard testID="totals" icon={Sigma} title={t('progress.totals.title')} terms={TERMS}>
      <PeriodSegments value={chosen} onChange={choose} />
      <Stack aria-busy={isBusy} style={isBusy && styles.stale}>
        <FigureGrid columns={2}>
          <Figure label={t('progress.totals.time')} {...totalTime(totals, format)} />
          <Figure label={t('progress.totals.count')} value={format.number(totals.count)} />
        </FigureGrid>
        {totals.sports.map(total => (
          <SportShare
            key={total.sport}
            testID={`total-${total.sport}`}
            sport={total.sport}
            share={total.durationS / totals.durationS}
            value={totalTime(total, format).text}
            detail={detailOf(total)}
          />
        ))}
      </Stack>
    </ProgressCard>
  );
}

const styles = StyleSheet.create({
  stale: { opacity: 0.3 },
});
