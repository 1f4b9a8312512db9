import { mondayOf } from '@tercet/core';
import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { Moon } from '../../components/ui/icons.js';
import { Card, Figure, Icon, Ring, Stack, Text } from '../../components/ui/index.js';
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
        <Stack grow={!isTextLarge} gap={4}>
          <Text variant="label" tone="second">
            {t('today.week')}
          </Text>
          {plannedS + doneS > 0 ? (
            <Figure
              size="small"
              value={format.hours(doneS).value}
              unit={`/ ${format.hours(plannedS).text}`}
            />
          ) : (
            <Text variant="rowTitle">{t('training.week.noSession')}</Text>
          )}
          {consistency != null && (
            <Text variant="caption" tone="second" testID="consistency">
              {t('today.consistency', { share: format.percent(consistency) })}
            </Text>
          )}
        </Stack>
      </Stack>
    </Card>
  );
}
