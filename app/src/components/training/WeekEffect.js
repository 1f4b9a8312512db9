import { sumBy } from 'es-toolkit';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { Stack, Text } from '../ui/index.js';

/** What a change does to a week, from its sessions before and after. */
export function WeekEffect({ before, after }) {
  const t = useTranslate();
  const format = useFormat();
  const measures = {
    time: sessions => format.hours(sumBy(sessions, each => each.plannedDurationS)).text,
    sessions: sessions => format.number(sessions.length),
    hard: sessions => format.number(sessions.filter(each => each.intensity === 'hard').length),
  };
  return (
    <Stack row wrap gap={8} justify="space-between" testID="week-effect" aria-live="polite">
      {Object.entries(measures).map(([name, measure]) => {
        const [from, to] = [before, after].map(all => measure(all.filter(each => !each.excused)));
        return (
          <Stack key={name} gap={0} accessible>
            <Text variant="caption" tone="second" maxFontSizeMultiplier={1.3}>
              {t(`weekEffect.${name}`)}
            </Text>
            <Text
              variant="button"
              tone={from === to ? 'main' : 'accent'}
              maxFontSizeMultiplier={1.3}
            >
              {from === to ? to : `${from} → ${to}`}
            </Text>
          </Stack>
        );
      })}
    </Stack>
  );
}
