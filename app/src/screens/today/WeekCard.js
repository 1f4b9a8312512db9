import { mondayOf } from '@tercet/core';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card, Figure, FigureRow, Ring, Stack, Text } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { selectConsistency, selectWeek } from '../../store/training/index.js';
import { useColors } from '../../theme/index.js';

export function WeekCard({ today }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const { doneCount, plannedCount, doneS, plannedS } = useSelector(state =>
    selectWeek(state, mondayOf(today)),
  );
  const consistency = useSelector(selectConsistency);
  return (
    <Card tint={colors.success}>
      <Stack row gap={16}>
        <Stack
          accessible
          role="img"
          aria-label={t('today.sessionsDone', { done: doneCount, planned: plannedCount })}
        >
          <Ring progress={doneCount / plannedCount} color={colors.success}>
            <Text variant="figureSmall" maxFontSizeMultiplier={1}>
              {doneCount}/{plannedCount}
            </Text>
          </Ring>
        </Stack>
        <Stack grow gap={8}>
          <Text variant="label" tone="second">
            {t('today.week')}
          </Text>
          <FigureRow>
            <Figure
              size="small"
              label={t('today.timeDone')}
              value={format.hours(doneS).value}
              unit={`/ ${format.hours(plannedS).text}`}
            />
            <Figure
              size="small"
              testID="consistency"
              label={t('today.consistency')}
              value={format.percent(consistency)}
            />
          </FigureRow>
        </Stack>
      </Stack>
    </Card>
  );
}
