import { RADIUS, themedStyles, useColors } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function IconButton({ icon, label, primary, style, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      style={[styles.base, primary && styles.primary, style]}
      {...props}
    >
      <Icon
        of={icon}
        size={20}
        strokeWidth={2.25}
        color={primary ? colors.onAccent : colors.text}
      />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  base: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.veil,
  },
  primary: { backgroundColor: colors.accent },
}));
