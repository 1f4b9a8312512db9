import { xor } from 'es-toolkit';
import { View } from 'react-native';
import { RADIUS, TOUCH_SIZE, themedStyles } from '../../theme/index.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * One choice among `options` (`{value, label, name?, disabled?}`, with `name` read aloud), or
 * several where `value` is an array. With `fill` the chips share the whole width.
 */
export function Chips({ label, options, value, onChange, fill }) {
  const styles = useStyles();
  const several = Array.isArray(value);
  return (
    <View
      role={several ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.chips, fill && styles.tight]}
    >
      {options.map(option => {
        const chosen = !option.disabled && [value].flat().includes(option.value);
        return (
          <Touchable
            key={option.value}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={chosen}
            aria-label={option.name}
            disabled={option.disabled}
            onPress={() => onChange(several ? xor(value, [option.value]) : option.value)}
            style={[styles.chip, fill && styles.filling, chosen && styles.chosen]}
          >
            <Text variant="rowTitle" tone={chosen ? 'onAccent' : 'main'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tight: { gap: 4 },
  chip: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: RADIUS.round,
    backgroundColor: colors.veil,
  },
  filling: { flexGrow: 1, minWidth: TOUCH_SIZE, paddingHorizontal: 4 },
  chosen: { backgroundColor: colors.accent },
}));
