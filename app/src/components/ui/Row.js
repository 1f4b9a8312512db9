import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { GUTTER, useColors, useIsTextLarge } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { ChevronRight } from './icons.js';
import { IconTile } from './IconTile.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A line of a Group. Children stand at its end; one that opens something shows a chevron. */
export function Row({
  icon,
  tint,
  leading,
  title,
  titleLines,
  tone,
  detail,
  value,
  onPress,
  chevron = Boolean(onPress),
  children,
  ...props
}) {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const Surface = onPress ? Touchable : View;
  const words = (
    <Stack gap={1} grow={value == null} style={styles.words}>
      <Text variant="rowTitle" tone={tone} numberOfLines={titleLines} ellipsizeMode="middle">
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="caption" tone="second">
          {detail}
        </Text>
      )}
    </Stack>
  );
  return (
    <Surface onPress={onPress} style={styles.row} {...props}>
      {icon && !isTextLarge ? <IconTile icon={icon} tint={tint} /> : leading}
      {value == null ? (
        words
      ) : (
        <Stack row={!isTextLarge} wrap={!isTextLarge} grow gap={4}>
          {words}
          <Text tone="second">{value}</Text>
        </Stack>
      )}
      {children}
      {chevron && <Icon of={ChevronRight} size={18} color={colors.secondText} />}
    </Surface>
  );
}

/** A tap anywhere on the row flips the switch; a screen reader meets only the switch. */
export function SwitchRow({ value, onChange, disabled, ...row }) {
  const colors = useColors();
  return (
    <Row tone={disabled ? 'second' : 'main'} {...row}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={StyleSheet.absoluteFill}
      />
      <Switch
        accessibilityLabel={row.title}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        style={disabled && styles.disabled}
        trackColor={{ false: colors.track, true: colors.accent }}
        thumbColor={colors.onAccent}
        activeThumbColor={colors.onAccent}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  disabled: { opacity: 0.45 },
  words: { flexGrow: 1, flexShrink: 1 },
});
