import { View } from 'react-native';
import { faded, RADIUS, themedStyles, useColors, useIsTextLarge } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { Check } from './icons.js';
import { IconTile } from './IconTile.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** One large choice among several. */
export function OptionCard({ icon, tint, title, detail, chosen, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      style={[styles.card, chosen && styles.chosenCard]}
      {...props}
    >
      {icon && !isTextLarge && <IconTile icon={icon} tint={tint} size={40} />}
      <Stack gap={2} grow>
        <Text variant="button">{title}</Text>
        {detail && (
          <Text variant="caption" tone="second">
            {detail}
          </Text>
        )}
      </Stack>
      <View style={[styles.mark, chosen && styles.chosenMark]}>
        {chosen && <Icon of={Check} size={14} strokeWidth={3.5} color={colors.onAccent} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosenCard: {
    borderColor: colors.accentText,
    backgroundColor: faded(colors.accent, colors.isDark ? 0.24 : 0.06),
  },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: colors.track,
  },
  chosenMark: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
