import { useSelector } from 'react-redux';
import { CalendarCheck } from '../../../components/ui/icons.js';
import { Ring, Stack, Text } from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { selectRecentTally } from '../../../store/progress/index.js';
import { useColors, useIsTextLarge } from '../../../theme/index.js';
import { ProgressCard } from '../ProgressCard.js';

const TERMS = ['consistency'];

export function ConsistencyCard() {
  const t = useTranslate();
  const format = useFormat();
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const { consistency, done, missed, verdict } = useSelector(selectRecentTally);
  const tint = verdict === 'low' ? colors.warning : colors.success;

  return (
    <ProgressCard
      testID="progress-consistency"
      icon={CalendarCheck}
      tint={tint}
      title={t('progress.consistency.title')}
      terms={TERMS}
    >
      <Stack row={!isTextLarge} gap={16}>
        <Ring progress={consistency} size={104} color={tint}>
          <Text variant="figureSmall">{format.percent(consistency)}</Text>
        </Ring>
        <Stack gap={2} grow={!isTextLarge}>
          <Text variant="caption" tone="second">
            {t('progress.consistency.window')}
          </Text>
          <Text variant="button">{t(`progress.consistency.verdicts.${verdict}`)}</Text>
          {verdict !== 'none' && (
            <Text variant="caption" tone="second">
              {t('progress.consistency.tally', { done, missed })}
            </Text>
          )}
        </Stack>
      </Stack>
    </ProgressCard>
  );
}
