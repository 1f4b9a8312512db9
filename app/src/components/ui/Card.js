import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { DarkTheme, GUTTER, RADIUS, themedStyles } from '../../theme/index.js';
import { Touchable } from './Touchable.js';

function Glow({ color, strength }) {
  const id = useId();
  return (
    <View aria-hidden style={useStyles().glow}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={strength} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

export function Card({ tint, glow = 0.09, onPress, style, children, ...props }) {
  const styles = useStyles();
  const Surface = onPress ? Touchable : View;
  return (
    <Surface onPress={onPress} style={[styles.card, style]} {...props}>
      {tint && <Glow color={tint} strength={glow} />}
      {children}
    </Surface>
  );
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
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 88, pointerEvents: 'none' },
}));
