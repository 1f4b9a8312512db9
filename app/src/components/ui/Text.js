import { Text as NativeText } from 'react-native';
import { TYPE, themedStyles } from '../../theme/index.js';

const HEADINGS = ['title', 'sheetTitle', 'section'];

const LONG_WORD = /[^\s\d-]{12}/;

/** Type that is large already grows less, as the platforms' own titles do. */
function largestScale(variant, words) {
  if (TYPE[variant].fontSize <= 20) return 2;
  const wouldBreakAWord = HEADINGS.includes(variant) && LONG_WORD.test(words);
  return wouldBreakAWord ? 1 : 1.3;
}

/** `tone` is main, second, accent, danger, success, warning or onAccent. */
export function Text({ variant = 'body', tone = 'main', center, grow, style, ...props }) {
  const styles = useStyles();
  return (
    <NativeText
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={largestScale(variant, props.children)}
      style={[
        styles.base,
        styles[variant],
        styles[tone],
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = themedStyles(colors => ({
  ...TYPE,
  base: { flexShrink: 1 },
  main: { color: colors.text },
  second: { color: colors.secondText },
  accent: { color: colors.accentText },
  danger: { color: colors.dangerText },
  success: { color: colors.successText },
  warning: { color: colors.warningText },
  onAccent: { color: colors.onAccent },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
}));
