import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { ChevronDown, Vibrate, VibrateOff, Volume2, VolumeX } from '../../components/ui/icons.js';
import { IconButton, Stack, Text } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { changeCueSettings, selectCueSettings } from '../../store/live/index.js';
import { GUTTER } from '../../theme/index.js';

function CueButtons() {
  const t = useTranslate();
  const run = useRun();
  const { voice, vibration } = useSelector(selectCueSettings);
  return (
    <>
      <IconButton
        icon={vibration ? Vibrate : VibrateOff}
        label={t(vibration ? 'live.vibrationOff' : 'live.vibrationOn')}
        onPress={() => run(changeCueSettings({ vibration: !vibration }))}
      />
      <IconButton
        icon={voice ? Volume2 : VolumeX}
        label={t(voice ? 'live.voiceOff' : 'live.voiceOn')}
        onPress={() =>
          run(changeCueSettings({ voice: !voice }), voice && vibration && t('live.muted'))
        }
      />
    </>
  );
}

/** The session's own time, and the way back to the rest of the app while it runs on. */
export function LiveBar({ session, reading, onLeave }) {
  const t = useTranslate();
  const format = useFormat();
  return (
    <Stack row gap={8} style={styles.bar}>
      <IconButton icon={ChevronDown} label={t('live.leave')} onPress={onLeave} />
      <Stack grow gap={0} accessible style={styles.time}>
        <Text variant="figureSmall" testID="elapsed">
          {format.clock(Math.floor(reading.elapsedMs / 1000))}
        </Text>
        <Text
          variant="caption"
          tone={reading.isPaused ? 'warning' : 'second'}
          maxFontSizeMultiplier={1.5}
        >
          {reading.isPaused
            ? t('live.paused')
            : t('live.ofPlanned', { time: format.clock(session.plannedDurationS) })}
        </Text>
      </Stack>
      {session.sport !== 'swim' && <CueButtons />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  time: { marginLeft: 4 },
});
