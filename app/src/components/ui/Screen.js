import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, themedStyles, useColors } from '../../theme/index.js';
import { ClearOfToasts } from '../overlays/ClearOfToasts.js';
import { BackBar, ScreenHeader } from './ScreenHeader.js';

const TITLE_HEIGHT = 44;

function ScreenStatusBar() {
  const { isDark } = useColors();
  return useIsFocused() && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}

/**
 * A page that scrolls, stays clear of the status bar and the keyboard, and pins `footer` below.
 * With `scroll={false}` the child is a list, and draws its own ScreenHeader.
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
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <ScreenStatusBar />
      {backdrop}
      {topBar ?? <BackBar title={title} actions={actions} isScrolled={isScrolled} />}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          scrollEventThrottle={50}
          onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > TITLE_HEIGHT)}
          {...scrollProps}
        >
          {title && <ScreenHeader title={title} label={label} actions={actions} />}
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && <ClearOfToasts style={styles.footer}>{footer}</ClearOfToasts>}
    </KeyboardAvoidingView>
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
