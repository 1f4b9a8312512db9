import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslate } from '../../hooks/useTranslate.js';
import { GUTTER, themedStyles } from '../../theme/index.js';
import { IconButton } from './IconButton.js';
import { ChevronLeft } from './icons.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

const useIsFirstScreen = () => useNavigation().getState().routes[0].key === useRoute().key;

/** Pinned above every screen but a tab's first. It takes over a title that has scrolled away. */
export function BackBar({ title, actions, isScrolled }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const styles = useStyles();
  if (useIsFirstScreen()) return null;
  return (
    <Stack row gap={8} style={[styles.bar, isScrolled && styles.ruled]}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
      <Text
        aria-hidden
        variant="button"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        grow
        style={styles.smallTitle}
      >
        {isScrolled && title}
      </Text>
      {actions}
    </Stack>
  );
}

/** The large title. On a tab's first screen, which has no BackBar, `actions` stand beside it. */
export function ScreenHeader({ title, label, actions }) {
  const styles = useStyles();
  const isFirst = useIsFirstScreen();
  return (
    <Stack row wrap gap={8} style={isFirst ? styles.tabTitle : styles.underBar}>
      <Stack gap={4} style={styles.words}>
        {label && (
          <Text variant="label" tone="second">
            {label}
          </Text>
        )}
        <Text variant="title">{title}</Text>
      </Stack>
      {isFirst && actions && (
        <Stack row gap={8}>
          {actions}
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: 'transparent',
  },
  ruled: { borderColor: colors.hairline },
  smallTitle: { marginLeft: 4 },
  tabTitle: { minHeight: 48, alignContent: 'center' },
  underBar: { marginTop: -12 },
  words: { flexGrow: 1, flexShrink: 1 },
}));
