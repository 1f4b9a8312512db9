import { mondayOf } from '@tercet/core';
import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { Moon } from '../../components/ui/icons.js';
import { Card, Figure, FigureRow, Icon, Ring, Stack, Text } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectWeekTotal } from '../../store/progress/index.js';
import { selectConsistency } from '../../store/training/index.js';
import { useColors, useIsTextLarge } from '../../theme/index.js';

export function WeekCard({ today }) {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  // The session that was marked is drawn first.
  const week = useDeferredValue(useSelector(state => selectWeekTotal(state, mondayOf(today))));
  const consistency = useDeferredValue(useSelector(selectConsistency));
  const { doneCount, plannedCount, doneS, plannedS } = week;
  return (
    <Card tint={doneCount > 0 && colors.success}>
      <Stack row={!isTextLarge} gap={16}>
        <Stack
          accessible
          role="img"
          aria-label={t('today.sessionsDone', { done: doneCount, planned: plannedCount })}
        >
          <Ring progress={doneCount / plannedCount} color={colors.success}>
            {plannedCount > 0 ? (
              <Text variant="figureSmall" maxFontSizeMultiplier={1}>
                {doneCount}/{plannedCount}
              </Text>
            ) : (
              <Icon of={Moon} size={26} color={colors.secondText} />
            )}
          </Ring>
        </Stack>
        <Stack grow={!isTextLarge} gap={8}>
          <Text variant="label" tone="second">
            {t('today.week')}
          </Text>
          <FigureRow>
            {plannedS + doneS > 0 && (
              <Figure
                size="small"
                label={t('today.timeDone')}
                value={format.hours(doneS).value}
                unit={`/ ${format.hours(plannedS).text}`}
              />
            )}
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
