import { HeroCard, Pill, Stack, Text } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { isWeekOfReturn } from '../../store/plans/index.js';
import { useColors } from '../../theme/index.js';
import { SeasonBars } from './SeasonBars.js';

/** The phase of the week in view, over the whole season's volume. */
export function SeasonCard({ plan, weeks, week, onChange }) {
  const t = useTranslate();
  const format = useFormat();
  const tint = useColors().phase[week.phase];
  const last = weeks.at(-1);
  const position = week.number
    ? t('training.week.number', { number: week.number, total: last.number })
    : t('training.week.leadIn');
  const isLight = week.kind === 'recovery' || week.kind === 'tuneUp';
  const theme =
    (week === last && !plan.noRace && 'race') ||
    (isWeekOfReturn(week) && 'comeback') ||
    (isLight ? week.kind : week.phase);

  return (
    <HeroCard tint={tint}>
      <Stack gap={2}>
        <Text
          variant="label"
          tone="second"
        >{`${format.raceName(plan)} · ${format.date(plan.raceDate, 'dated')}`}</Text>
        <Stack row wrap gap={8} justify="space-between">
          <Text variant="sheetTitle">{t(`phases.${week.phase}`)}</Text>
          <Pill label={position} dot={tint} />
        </Stack>
        <Text variant="caption" tone="second">
          {t(`training.plan.purposes.${theme}`)}
        </Text>
      </Stack>
      <SeasonBars weeks={weeks} week={week} position={position} onChange={onChange} />
    </HeroCard>
  );
}
