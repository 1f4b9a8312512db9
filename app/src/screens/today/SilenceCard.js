import { useNavigation } from '@react-navigation/native';
import { TIME_OFF_REASONS } from '@tercet/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { TIME_OFF_ICONS } from '../../components/training/timeOffLook.js';
import { MessageCircle } from '../../components/ui/icons.js';
import { Button, Stack } from '../../components/ui/index.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { dismissSilence, selectSessionsBetween } from '../../store/training/index.js';
import { useColors } from '../../theme/index.js';
import { Caution } from './Caution.js';
import { UnloggedSheet } from './UnloggedSheet.js';

export function SilenceCard({ silence: { days, ...dates } }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const run = useRun();
  const [isMarking, setIsMarking] = useState(false);
  const sessions = useSelector(state =>
    selectSessionsBetween(state, dates.startDate, dates.endDate),
  );
  const missed = sessions.filter(({ status }) => status === 'missed');
  const trained = () =>
    missed.length ? setIsMarking(true) : run(dismissSilence(), t('training.silence.markedNone'));

  return (
    <Caution
      testID="silence"
      icon={MessageCircle}
      tint={useColors().warning}
      title={t('training.silence.title')}
      detail={t('training.silence.days', { days })}
      message={t('training.silence.message', { days })}
    >
      <Stack row wrap gap={8}>
        {TIME_OFF_REASONS.map(reason => (
          <Button
            key={reason}
            small
            grow
            variant="secondary"
            style={styles.reason}
            icon={TIME_OFF_ICONS[reason]}
            label={t(`training.timeOff.reasons.${reason}`)}
            onPress={() => navigation.navigate('TimeOff', { reason, ...dates })}
          />
        ))}
      </Stack>
      <Button small variant="plain" label={t('training.silence.trained')} onPress={trained} />
      {isMarking && <UnloggedSheet missed={missed} onClose={() => setIsMarking(false)} />}
    </Caution>
  );
}

const styles = StyleSheet.create({ reason: { minWidth: '45%' } });
