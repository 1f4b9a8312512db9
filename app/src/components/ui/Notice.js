import { StyleSheet } from 'react-native';
import { faded, RADIUS, useColors, useIsTextLarge } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { CircleAlert, CircleCheck, Info, TriangleAlert } from './icons.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

const ICONS = { accent: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

/** A tinted remark within a page. Children, such as a button, follow the message. */
export function Notice({ tone = 'accent', title, message, children }) {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  return (
    <Stack
      row={!isTextLarge}
      gap={10}
      align="stretch"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: faded(colors[tone], colors.isDark ? 0.16 : 0.1) }]}
    >
      <Icon of={ICONS[tone]} size={20} color={colors[`${tone}Text`]} />
      <Stack gap={6} grow={!isTextLarge}>
        {title && <Text variant="rowTitle">{title}</Text>}
        <Text>{message}</Text>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 14, borderRadius: RADIUS.field },
});
