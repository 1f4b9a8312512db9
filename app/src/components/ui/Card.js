import { View } from 'react-native';
import { DarkTheme, faded, GUTTER, RADIUS, themedStyles } from '../../theme/index.js';
import { Touchable } from './Touchable.js';

// An inner shadow that reaches in from the top alone needs no view of its own, as a gradient does.
const GLOW = { inset: true, offsetX: 0, offsetY: 96, blurRadius: 52, spreadDistance: -54 };

export function Card({ tint, glow = 0.09, onPress, style, ...props }) {
  const styles = useStyles();
  const Surface = onPress ? Touchable : View;
  const tinted = tint && { boxShadow: [{ ...GLOW, color: faded(tint, glow) }] };
  return <Surface onPress={onPress} style={[styles.card, tinted, style]} {...props} />;
}

/** The one card on a screen that matters most: dark in both themes. */
export function HeroCard({ style, ...props }) {
  const styles = useStyles();
  return (
    <DarkTheme>
      <Card glow={0.22} style={[styles.hero, style]} {...props} />
    </DarkTheme>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    gap: 12,
    padding: GUTTER,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  hero: { gap: 16 },
}));
