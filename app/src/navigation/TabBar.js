import { StyleSheet, View } from 'react-native';
import { Avatar } from '../components/account/Avatar.js';
import { CalendarDays, ChartNoAxesColumn, Route, Sun } from '../components/ui/icons.js';
import { Icon, Text, Touchable } from '../components/ui/index.js';
import { useTranslate } from '../hooks/useTranslate.js';
import { PALETTES } from '../theme/index.js';

const colors = PALETTES.dark;

const ICONS = {
  TodayTab: Sun,
  PlanTab: CalendarDays,
  ActivitiesTab: Route,
  ProgressTab: ChartNoAxesColumn,
};

function Tab({ name, routeKey, isOpen, navigation }) {
  const t = useTranslate();
  const color = isOpen ? colors.text : colors.secondText;

  function open() {
    // The open tab's stack hears this and returns to its first screen.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isOpen) navigation.navigate(name);
  }

  return (
    <Touchable role="tab" aria-selected={isOpen} onPress={open} style={styles.tab}>
      <View aria-hidden style={[styles.icon, isOpen && styles.openIcon]}>
        {ICONS[name] ? (
          <View style={!isOpen && styles.dimmed}>
            <Icon of={ICONS[name]} size={22} color={colors.text} />
          </View>
        ) : (
          <Avatar size={22} color={color} />
        )}
      </View>
      <Text numberOfLines={1} maxFontSizeMultiplier={1.1} style={[styles.label, { color }]}>
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name}
          routeKey={key}
          isOpen={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6 },
  icon: {
    width: 48,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    overflow: 'hidden',
  },
  dimmed: { opacity: 0.6 },
  openIcon: { backgroundColor: colors.accent },
  label: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
});
