import { useNavigation } from '@react-navigation/native';
import { ENDURANCE_SPORTS } from '@tercet/core';
import { CoachCard } from '../../components/training/CoachCard.js';
import { TIME_OFF_ICONS, timeOffDates } from '../../components/training/timeOffLook.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { endTimeOff } from '../../store/training/index.js';

export function TimeOffCard({ timeOff }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const format = useFormat();
  const run = useRun();
  const { id, reason, blockedSports } = timeOff;
  const extent = blockedSports.length < ENDURANCE_SPORTS.length ? 'somePaused' : 'allPaused';
  const sports = blockedSports.map(sport => t(`sports.${sport}`)).join(', ');

  return (
    <CoachCard
      testID="time-off"
      icon={TIME_OFF_ICONS[reason]}
      tone="warning"
      label={timeOffDates(timeOff, { t, format })}
      title={t(`training.timeOff.headings.${reason}`)}
      message={t(`training.timeOff.${extent}`, { sports })}
      answers={[
        {
          label: t('training.timeOff.back'),
          onPress: () => run(endTimeOff(timeOff), t('training.timeOff.welcomeBack')),
        },
        { label: t('common.edit'), onPress: () => navigation.navigate('TimeOff', { id }) },
      ]}
    />
  );
}
