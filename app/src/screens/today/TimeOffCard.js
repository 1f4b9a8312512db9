import { useNavigation } from '@react-navigation/native';
import { ENDURANCE_SPORTS } from '@tercet/core';
import { TIME_OFF_ICONS, timeOffDates } from '../../components/training/timeOffLook.js';
import { Button, Card, CardHeader, Stack, Text } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { endTimeOff } from '../../store/training/index.js';
import { useColors } from '../../theme/index.js';

export function TimeOffCard({ timeOff }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const format = useFormat();
  const { warning } = useColors();
  const run = useRun();
  const { id, reason, blockedSports } = timeOff;
  const extent = blockedSports.length < ENDURANCE_SPORTS.length ? 'somePaused' : 'allPaused';
  const sports = blockedSports.map(sport => t(`sports.${sport}`)).join(', ');

  return (
    <Card testID="time-off" tint={warning}>
      <CardHeader
        icon={TIME_OFF_ICONS[reason]}
        tint={warning}
        label={timeOffDates(timeOff, { t, format })}
      />
      <Stack gap={4}>
        <Text variant="section">{t(`training.timeOff.headings.${reason}`)}</Text>
        <Text tone="second">{t(`training.timeOff.${extent}`, { sports })}</Text>
      </Stack>
      <Stack row wrap gap={8}>
        <Button
          small
          grow
          label={t('training.timeOff.back')}
          onPress={() => run(endTimeOff(timeOff), t('training.timeOff.welcomeBack'))}
        />
        <Button
          small
          grow
          variant="secondary"
          label={t('common.edit')}
          onPress={() => navigation.navigate('TimeOff', { id })}
        />
      </Stack>
    </Card>
  );
}
