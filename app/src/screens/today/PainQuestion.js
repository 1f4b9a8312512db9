import { TimeOffButton } from '../../components/debrief/TimeOffButton.js';
import { BriefcaseMedical } from '../../components/ui/icons.js';
import { Button, Stack } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { painQuestionOf } from '../../store/debrief/index.js';
import { acknowledgeChange } from '../../store/training/index.js';
import { useColors } from '../../theme/index.js';
import { Caution } from './Caution.js';

export function PainQuestion({ session }) {
  const t = useTranslate();
  const run = useRun();
  const tint = useColors().danger;
  const date = useFormat().date(session.date, 'long');
  return (
    <Caution
      testID="pain-question"
      icon={BriefcaseMedical}
      tint={tint}
      title={t('ease.offers.pain.title')}
      message={`${t('ease.offers.pain.message', { date })} ${t('feel.painAdvice')}`}
    >
      <Stack row wrap gap={8}>
        <TimeOffButton grow session={session} />
        <Button
          small
          grow
          variant="secondary"
          label={t('ease.painGone')}
          onPress={() => run(acknowledgeChange(painQuestionOf(session)))}
        />
      </Stack>
    </Caution>
  );
}
