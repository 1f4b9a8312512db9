import { useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectToday } from '../../store/device/selectors.js';
import { acknowledgeChange, describeChange, keepOriginalWeek } from '../../store/training/index.js';
import {
  CalendarCog,
  Footprints,
  Medal,
  RotateCcw,
  Sprout,
  TrendingDown,
  TrendingUp,
  TriangleAlert,
} from '../ui/icons.js';
import { Figure, Pill, Stack } from '../ui/index.js';
import { CoachCard } from './CoachCard.js';

const ICONS = {
  cut: TrendingDown,
  raise: TrendingUp,
  withdrawn: RotateCcw,
  tooMuch: TriangleAlert,
  growth: Footprints,
  tuneUpOff: Medal,
  comeback: Sprout,
  schedule: CalendarCog,
  restart: RotateCcw,
};

export function ChangeCard({ change, label }) {
  const t = useTranslate();
  const format = useFormat();
  const run = useRun();
  const today = useSelector(selectToday);
  const { reason, weekStart, figures, seen, keepOriginal } = change;
  const { title, message } = describeChange(change, { t, format, today });
  const canChoose = Boolean(weekStart) && change.until >= today;
  const choice = keepOriginal ? 'adapt' : 'keep';

  return (
    <CoachCard
      testID="plan-change"
      glow={seen ? 0 : undefined}
      icon={ICONS[reason]}
      label={label}
      badge={keepOriginal && <Pill label={t('training.change.kept')} />}
      title={title}
      message={message}
      answers={[
        !seen && {
          label: t('training.change.accept'),
          onPress: () => run(acknowledgeChange(change)),
        },
        canChoose && {
          label: t(`training.change.${choice}`),
          onPress: () =>
            run(keepOriginalWeek(change, !keepOriginal), t(`training.change.${choice}Toast`)),
        },
      ]}
    >
      {weekStart && (
        <Stack row wrap gap={24}>
          <Figure
            size="small"
            tone={keepOriginal ? 'main' : 'second'}
            label={t('training.change.original')}
            {...format.hours(figures.beforeS)}
          />
          <Figure
            size="small"
            tone={keepOriginal ? 'second' : 'main'}
            label={t('training.change.adapted')}
            {...format.hours(figures.afterS)}
          />
        </Stack>
      )}
    </CoachCard>
  );
}
