import { useFocusEffect, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, themedStyles, useColors } from '../../theme/index.js';
import { ToastLiftContext } from '../overlays/Toasts.js';
import { IconButton } from './IconButton.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

function ScreenStatusBar() {
  const { isDark } = useColors();
  return useIsFocused() && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}

function Footer({ children }) {
  const liftToasts = useContext(ToastLiftContext);
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      liftToasts(height);
      return () => liftToasts(0);
    }, [liftToasts, height]),
  );
  return (
    <View style={useStyles().footer} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {children}
    </View>
  );
}

/** The title, under a back button on every screen but a tab's first. `actions` are IconButtons. */
export function ScreenHeader({ title, label, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFirst = navigation.getState().routes[0].key === useRoute().key;
  const buttons = (
    <Stack row gap={8}>
      {actions}
    </Stack>
  );
  return (
    <Stack>
      {!isFirst && (
        <Stack row justify="space-between">
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
          {buttons}
        </Stack>
      )}
      <Stack row>
        <Stack gap={4} grow>
          {label && (
            <Text variant="label" tone="second">
              {label}
            </Text>
          )}
          <Text variant="title">{title}</Text>
        </Stack>
        {isFirst && buttons}
      </Stack>
    </Stack>
  );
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
  scroll = true,
  children,
  ...scrollProps
}) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <ScreenStatusBar />
      {backdrop}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          {...scrollProps}
        >
          {title && <ScreenHeader title={title} label={label} actions={actions} />}
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && <Footer>{footer}</Footer>}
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
