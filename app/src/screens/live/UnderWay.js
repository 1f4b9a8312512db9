import { pauseTimer, resumeTimer, stepBack, stepOn } from '@tercet/core';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Button, IconButton, Screen, Stack } from '../../components/ui/index.js';
import { useRun } from '../../hooks/useRun.js';
import { useServices } from '../../hooks/useServices.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { pressTimer, selectLiveSteps } from '../../store/live/index.js';
import { FinishButton } from './FinishButton.js';
import { LiveBar } from './LiveBar.js';
import { PoolCard } from './PoolCard.js';
import { StepFace } from './StepFace.js';
import { useReading } from './useReading.js';

export function UnderWay({ session, timer, onLeave }) {
  const t = useTranslate();
  const run = useRun();
  const { keepScreenOn } = useServices();
  const { bottom } = useSafeAreaInsets();
  const steps = useSelector(selectLiveSteps);
  const reading = useReading(timer, steps);
  const { isPaused, isOver, index } = reading;
  const isSwim = session.sport === 'swim';
  useEffect(() => (isOver ? undefined : keepScreenOn()), [keepScreenOn, isOver]);

  const press = change => run(pressTimer(change));
  const pause = (
    <Button
      grow
      repeats
      variant={isPaused ? 'primary' : 'inverse'}
      icon={isPaused ? Play : Pause}
      label={t(isPaused ? 'live.resume' : 'live.pause')}
      style={!isSwim && styles.tall}
      onPress={() => press(isPaused ? resumeTimer : pauseTimer)}
    />
  );
  const footer = (
    <Stack row={isSwim} wrap={isSwim} gap={8} style={{ paddingBottom: bottom }}>
      {isSwim ? (
        pause
      ) : (
        <Stack row gap={8}>
          <IconButton
            repeats
            icon={SkipBack}
            label={t('live.back')}
            style={styles.round}
            onPress={() => press(stepBack)}
          />
          {pause}
          <IconButton
            repeats
            icon={SkipForward}
            label={t('live.next')}
            primary={steps[index]?.waits}
            disabled={isOver}
            style={styles.round}
            onPress={() => press(stepOn)}
          />
        </Stack>
      )}
      <FinishButton session={session} reading={reading} onLeave={onLeave} />
    </Stack>
  );

  return (
    <Screen
      topBar={<LiveBar session={session} reading={reading} onLeave={onLeave} />}
      footer={footer}
      contentContainerStyle={styles.page}
    >
      {isSwim ? (
        <PoolCard session={session} place={index} />
      ) : (
        <StepFace session={session} steps={steps} reading={reading} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: 12, paddingHorizontal: 16, paddingBottom: 12 },
  tall: { minHeight: 60, borderRadius: 30 },
  round: { width: 60, height: 60 },
});
