import { View } from 'react-native';
import { RADIUS, TOUCH_SIZE, themedStyles } from '../../theme/index.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** Chooses what a screen or a card shows. What the athlete answers is chosen with Chips. */
export function Segments({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {chosen && <View style={styles.thumb} />}
            <Text variant="rowTitle" center style={!chosen && styles.quiet}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: TOUCH_SIZE / 2,
    backgroundColor: colors.veil,
  },
  segment: { flexGrow: 1, minHeight: TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 10 },
  quiet: { opacity: 0.72 },
  thumb: {
    position: 'absolute',
    inset: 3,
    borderRadius: RADIUS.round,
    backgroundColor: colors.raised,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.16)',
  },
}));
