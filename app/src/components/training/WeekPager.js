import { addDays } from '@tercet/core';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { ChevronLeft, ChevronRight } from '../ui/icons.js';
import { IconButton, Stack, Text } from '../ui/index.js';

/** A week's dates between two arrows, which go as far as the Mondays `first` and `last`. */
export function WeekPager({ monday, first, last, detail, onChange }) {
  const t = useTranslate();
  const format = useFormat();
  return (
    <Stack row gap={8}>
      <IconButton
        repeats
        icon={ChevronLeft}
        label={t('training.week.previous')}
        disabled={monday <= first}
        onPress={() => onChange(addDays(monday, -7))}
      />
      <Stack gap={0} grow aria-live="polite">
        <Text variant="section" center>
          {format.week(monday)}
        </Text>
        {Boolean(detail) && (
          <Text testID="week-detail" variant="caption" tone="second" center>
            {detail}
          </Text>
        )}
      </Stack>
      <IconButton
        repeats
        icon={ChevronRight}
        label={t('training.week.next')}
        disabled={monday >= last}
        onPress={() => onChange(addDays(monday, 7))}
      />
    </Stack>
  );
}
