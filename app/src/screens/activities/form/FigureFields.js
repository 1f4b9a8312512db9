import { ENDURANCE_SPORTS, HOUR_S, believableSpeedMps, entryFieldsOf } from '@tercet/core';
import { StyleSheet, View } from 'react-native';
import { Notice, Stack, TextField } from '../../../components/ui/index.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { useTranslate } from '../../../hooks/useTranslate.js';
import { useIsTextLarge } from '../../../theme/index.js';

export function FigureFields({ form }) {
  const t = useTranslate();
  const format = useFormat();
  const isTextLarge = useIsTextLarge();
  const { sport, durationS, distanceM } = form.entry;
  const velocity =
    durationS > 0 && distanceM > 0 && format.velocity(distanceM / durationS, sport).text;
  const isTooFast = velocity && ENDURANCE_SPORTS.includes(sport) && !believableSpeedMps(form.entry);
  const optional = {
    distanceM: { unit: form.distanceUnit.name, keyboardType: 'decimal-pad', hint: velocity },
    elevationM: { unit: form.elevationUnit.name },
    avgPowerW: { unit: t('units.W') },
    avgHr: { unit: t('units.bpm') },
    calories: { unit: t('units.kcal') },
  };
  const durationField = form.textField('durationS');
  const readAs = () =>
    `${format.clock(durationS)}\u00a0${t(durationS < HOUR_S ? 'units.min' : 'units.h')}`;
  return (
    <>
      <TextField
        label={t('activities.form.durationS')}
        hint={
          durationS
            ? t('activities.form.readAs', { duration: readAs() })
            : t('activities.form.durationHint')
        }
        keyboardType="numbers-and-punctuation"
        {...durationField}
      />
      <Stack row wrap gap={16} align="flex-start">
        {entryFieldsOf(sport)
          .filter(field => optional[field])
          .map(field => (
            <View key={field} style={isTextLarge ? styles.whole : styles.half}>
              <TextField
                label={t(`activities.form.${field}`)}
                placeholder={t('activities.form.optional')}
                keyboardType="number-pad"
                {...optional[field]}
                {...form.textField(field)}
              />
            </View>
          ))}
      </Stack>
      {isTooFast && <Notice tone="warning" message={t('activities.form.tooFast', { velocity })} />}
    </>
  );
}

const styles = StyleSheet.create({
  whole: { width: '100%' },
  half: { flexGrow: 1, flexBasis: 130 },
});
