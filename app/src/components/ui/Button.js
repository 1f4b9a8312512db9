import { ActivityIndicator } from 'react-native';
import { usePendingPress } from '../../hooks/usePendingPress.js';
import { RADIUS, TOUCH_SIZE, faded, themedStyles, useColors } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const INKS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'dangerText',
  plain: 'accentText',
  inverse: 'page',
};

/** While a promise from `onPress` is pending, the button spins and takes no second press. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  Drawing = Icon,
  small,
  grow,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const color = useColors()[INKS[variant]];
  const [press, busy] = usePendingPress(onPress);

  return (
    <Touchable
      onPress={press}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.base, styles[variant], small && styles.small, grow && styles.grow, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Drawing of={icon} size={small ? 16 : 20} strokeWidth={2.5} color={color} />
      )}
      <Text variant={small ? 'rowTitle' : 'button'} center style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  base: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    // A pill with one line, whose ends don't cut into several.
    borderRadius: RADIUS.sheet,
  },
  small: { minHeight: TOUCH_SIZE, paddingHorizontal: 16, maxWidth: '100%' },
  grow: { flexGrow: 1, flexShrink: 1 },
  primary: {
    backgroundColor: colors.accent,
    boxShadow: `0 4px 14px ${faded(colors.accent, 0.35)}`,
  },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.track },
  danger: { backgroundColor: faded(colors.danger, 0.12) },
  inverse: { backgroundColor: colors.text },
}));
