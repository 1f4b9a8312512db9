import { RADIUS, themedStyles } from '../../theme/index.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, grow, children }) {
  return (
    <Stack gap={8} grow={grow}>
      <Text variant="label" tone="second">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text variant="caption" tone="second">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

export function FieldBox({ error, focused, children }) {
  const styles = useStyles();
  return (
    <Stack row gap={8} style={[styles.box, focused && styles.focused, error && styles.wrong]}>
      {children}
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    minHeight: 52,
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.accentText },
  wrong: { borderColor: colors.danger },
}));
