import { useNavigation, useTheme } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, themedStyles, useColors } from '../../theme/index.js';
import { ClearOfToasts } from '../overlays/ClearOfToasts.js';
import { BackBar, ScreenHeader } from './ScreenHeader.js';
import { HasFieldsContext } from './TextField.js';

const TITLE_HEIGHT = 44;

/** The root navigator matches the status bar to the theme. A page that is always dark overrides it. */
function useLightStatusBar() {
  const navigation = useNavigation();
  const { dark: isThemeDark } = useTheme();
  const { isDark } = useColors();
  useLayoutEffect(() => {
    if (isDark && !isThemeDark) navigation.setOptions({ statusBarStyle: 'light' });
  }, [navigation, isDark, isThemeDark]);
}

/**
 * A page that scrolls, stays clear of the status bar and the keyboard, and pins `footer` below.
 * With `scroll={false}` the child is a list, and draws its own ScreenHeader. Where Back should take
 * over its title, the child is a function from the list's scroll props.
 */
export function Screen({
  title,
  label,
  actions,
  footer,
  backdrop,
  topBar,
  scroll = true,
  children,
  ...scrollProps
}) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const [hasFields, setHasFields] = useState(false);
  const scrolling = {
    scrollEventThrottle: 50,
    onScroll: event => setIsScrolled(event.nativeEvent.contentOffset.y > TITLE_HEIGHT),
  };
  const content = typeof children === 'function' ? children(scrolling) : children;
  useLightStatusBar();
  return (
    <HasFieldsContext value={setHasFields}>
      <KeyboardAvoidingView
        enabled={hasFields}
        behavior="padding"
        style={[styles.page, { paddingTop: top }]}
      >
        {backdrop}
        {topBar ?? <BackBar title={title} actions={actions} isScrolled={isScrolled} />}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            {...scrolling}
            {...scrollProps}
          >
            {title && <ScreenHeader title={title} label={label} actions={actions} />}
            {content}
          </ScrollView>
        ) : (
          content
        )}
        {footer && <ClearOfToasts style={styles.footer}>{footer}</ClearOfToasts>}
      </KeyboardAvoidingView>
    </HasFieldsContext>
  );
}

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: GUTTER, padding: GUTTER, paddingBottom: 2 * GUTTER },
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
