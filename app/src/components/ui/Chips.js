import { RADIUS, TOUCH_SIZE, themedStyles } from '../../theme/index.js';
import { Choices } from './Choices.js';
import { Text } from './Text.js';

/** Choices whose options each show a `label`. With `fill` the chips share the whole width. */
export function Chips({ fill, ...choices }) {
  const styles = useStyles();
  return (
    <Choices
      {...choices}
      style={[styles.chips, fill && styles.tight]}
      optionStyle={chosen => [styles.chip, fill && styles.filling, chosen && styles.chosen]}
    >
      {({ label }, chosen) => (
        <Text variant="rowTitle" tone={chosen ? 'onAccent' : 'main'} center>
          {label}
        </Text>
      )}
    </Choices>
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
