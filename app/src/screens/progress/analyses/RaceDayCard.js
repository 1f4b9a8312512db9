import { useSelector } from 'react-redux';
import { Flag } from '../../../components/ui/icons.js';
import { Text } from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { selectFitnessForecast } from '../../../store/progress/index.js';
import { useColors } from '../../../theme/index.js';
import { ProgressCard } from '../ProgressCard.js';
import { FormFigures } from './FormFigures.js';

const TERMS = ['forecast', 'form'];

export function RaceDayCard() {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const startLine = useSelector(selectFitnessForecast).at(-1);
  if (!startLine) return null;

  return (
    <ProgressCard
      testID="race-day"
      icon={Flag}
      tint={colors.success}
      title={t('progress.raceDay.title')}
      terms={TERMS}
    >
      <FormFigures name={format.date(startLine.date, 'dated')} day={startLine} />
      <Text variant="caption" tone="second">
        {t('progress.raceDay.hint')}
      </Text>
    </ProgressCard>
  );
}
