import { pauseTimer, resumeTimer, stepBack, stepOn } from '@tercet/core';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Pause, Play, SkipBack, SkipForward } from '../../components/ui/icons.js';
import { Button, IconButton, Stack } from '../../components/ui/index.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { pressTimer } from '../../store/live/index.js';
import { useIsTextLarge } from '../../theme/index.js';
import { FinishButton } from './FinishButton.js';

export function Controls({ session, reading, onLeave }) {
  const t = useTranslate();
  const run = useRun();
  const { bottom } = useSafeAreaInsets();
  const { isPaused, isOver } = reading;
  const isTextLarge = useIsTextLarge();
  const isSwim = session.sport === 'swim';

  const press = change => run(pressTimer(change));
  const pause = (
    <Button
      grow
      variant={isPaused ? 'primary' : 'inverse'}
      icon={isPaused ? Play : Pause}
      label={t(isPaused ? 'live.resume' : 'live.pause')}
      style={!isSwim && styles.tall}
      onPress={() => press(isPaused ? resumeTimer : pauseTimer)}
    />
  );
  const finish = <FinishButton session={session} reading={reading} onLeave={onLeave} />;
  if (isSwim) {
    return (
      <Stack row wrap gap={8} style={{ paddingBottom: bottom }}>
        {pause}
        {finish}
      </Stack>
    );
  }

  const back = (
    <IconButton
      repeats
      icon={SkipBack}
      label={t('live.back')}
      style={styles.round}
      onPress={() => press(stepBack)}
    />
  );
  const next = (
    <IconButton
      repeats
      icon={SkipForward}
      label={t('live.next')}
      disabled={isOver}
      style={styles.round}
      onPress={() => press(stepOn)}
    />
  );
  const line = (button, hasArrows) => (
    <Stack row gap={8}>
      {hasArrows && back}
      {button}
      {hasArrows && next}
    </Stack>
  );
  return (
    <Stack gap={8} style={{ paddingBottom: bottom }}>
      {line(pause, !isTextLarge)}
      {line(finish, isTextLarge)}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: 60, borderRadius: 30 },
  round: { width: 60, height: 60 },
});
