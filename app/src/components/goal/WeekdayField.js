import { WEEKDAYS } from '@tercet/core';
import { upperFirst } from 'es-toolkit';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat.js';
import { RADIUS, themedStyles, TOUCH_SIZE } from '../../theme/index.js';
import { Choices, Field, Text } from '../ui/index.js';

/** One weekday, or several where `value` is an array. Days outside `allowed` can't be chosen. */
export function WeekdayField({ label, allowed = WEEKDAYS, value, onChange }) {
  const format = useFormat();
  const styles = useStyles();
  const options = WEEKDAYS.map(day => ({
    value: day,
    name: format.weekday(day),
    disabled: !allowed.includes(day),
  }));
  return (
    <Field label={label}>
      <Choices
        label={label}
        options={options}
        value={value}
        onChange={onChange}
        style={styles.week}
        optionStyle={() => styles.day}
      >
        {({ name }, chosen) => (
          <View style={[styles.disc, chosen && styles.chosen]}>
            <Text
              variant="rowTitle"
              tone={chosen ? 'onAccent' : 'main'}
              center
              maxFontSizeMultiplier={1.2}
            >
              {upperFirst(name.slice(0, 2))}
            </Text>
          </View>
        )}
      </Choices>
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
