import { WEEKDAYS } from '@tercet/core';
import { upperFirst, xor } from 'es-toolkit';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat.js';
import { RADIUS, themedStyles, TOUCH_SIZE } from '../../theme/index.js';
import { Field, Text, Touchable } from '../ui/index.js';

/** One weekday, or several where `value` is an array. Days outside `allowed` can't be chosen. */
export function WeekdayField({ label, allowed = WEEKDAYS, value, onChange }) {
  const format = useFormat();
  const styles = useStyles();
  const several = Array.isArray(value);
  return (
    <Field label={label}>
      <View role={several ? 'group' : 'radiogroup'} aria-label={label} style={styles.week}>
        {WEEKDAYS.map(day => {
          const chosen = allowed.includes(day) && [value].flat().includes(day);
          return (
            <Touchable
              key={day}
              role={several ? 'checkbox' : 'radio'}
              aria-checked={chosen}
              aria-label={format.weekday(day)}
              disabled={!allowed.includes(day)}
              onPress={() => onChange(several ? xor(value, [day]) : day)}
              style={styles.day}
            >
              <View style={[styles.disc, chosen && styles.chosen]}>
                <Text
                  variant="rowTitle"
                  tone={chosen ? 'onAccent' : 'main'}
                  center
                  maxFontSizeMultiplier={1.5}
                >
                  {upperFirst(format.weekday(day).slice(0, 2))}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = themedStyles(colors => ({
  // On the narrowest phones, seven thumbs' widths reach into the gutters.
  week: { flexDirection: 'row', alignSelf: 'center', width: '100%', minWidth: 7 * TOUCH_SIZE },
  day: { flex: 1, paddingHorizontal: 2 },
  disc: {
    height: TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.veil,
  },
  chosen: { backgroundColor: colors.accent },
}));
