import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Share } from '../../../components/ui/icons.js';
import { Button, Screen, Segments } from '../../../components/ui/index.js';
import { useRun } from '../../../hooks/useRun.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { selectTotals, shareProgressImage } from '../../../store/progress/index.js';
import { PALETTES, RADIUS, useColors } from '../../../theme/index.js';
import { PeriodSegments } from '../PeriodSegments.js';
import { usePeriod } from '../usePeriod.js';
import { Poster } from './Poster.js';

const { light, dark } = PALETTES;

const POSTER_LOOKS = {
  cobalt: { ground: light.accent, ink: light.onAccent, strokes: light.onAccent },
  night: { ground: dark.page, ink: dark.text, strokes: dark.sport.swim },
  paper: { ground: light.card, ink: light.text, strokes: light.accent },
};

export function ShareScreen() {
  const t = useTranslate();
  const run = useRun();
  const colors = useColors();
  const poster = useRef(null);
  const hasWeek = useSelector(state => selectTotals(state, 'week').count > 0);
  const { chosen, shown, choose } = usePeriod(hasWeek ? 'week' : 'month');
  const [look, setLook] = useState('cobalt');
  const looks = Object.keys(POSTER_LOOKS).map(value => ({
    value,
    label: t(`progress.share.looks.${value}`),
  }));

  return (
    <Screen
      title={t('progress.share.title')}
      footer={
        <Button
          icon={Share}
          label={t('progress.share.action')}
          disabled={shown !== chosen}
          onPress={() => run(shareProgressImage(poster))}
        />
      }
    >
      <View style={[styles.frame, { borderColor: colors.hairline }]}>
        <Poster ref={poster} period={shown} look={POSTER_LOOKS[look]} />
      </View>
      <View style={styles.choices}>
        <PeriodSegments value={chosen} onChange={choose} />
        <Segments
          label={t('progress.share.look')}
          options={looks}
          value={look}
          onChange={setLook}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADIUS.card, borderWidth: 1 },
  choices: { gap: 8 },
});
