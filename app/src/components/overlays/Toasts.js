import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DarkTheme, GUTTER, PALETTES, RADIUS, useIsTextLarge } from '../../theme/index.js';
import { Button } from '../ui/Button.js';
import { Icon } from '../ui/Icon.js';
import { CircleAlert, CircleCheck } from '../ui/icons.js';
import { Text } from '../ui/Text.js';

const SHOWN_MS = 6000;
export const ABOVE_TAB_BAR = 72;
const colors = PALETTES.dark;

const ToastContext = createContext(null);

/** Takes the height of what a screen pins below, so that toasts don't cover it. */
export const ToastLiftContext = createContext(null);

/** `toast({message, isError?, action?: {label, onPress}})` */
export const useToast = () => useContext(ToastContext);

function Toast({ toast, setToast, lift }) {
  const { message, isError, action } = toast;
  const { bottom } = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();
  const icon = isError ? CircleAlert : CircleCheck;

  useEffect(() => {
    // The keyboard would cover the reason why a form wasn't saved.
    if (toast.isError) Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(toast.message);
    // The next toast may be set already, though not yet drawn.
    const hide = () => setToast(latest => (latest === toast ? null : latest));
    const timer = setTimeout(hide, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  function act() {
    setToast(null);
    action.onPress();
  }

  return (
    <View
      role={isError ? 'alert' : 'status'}
      testID="toast"
      style={[
        styles.toast,
        isTextLarge && styles.stacked,
        { bottom: bottom + ABOVE_TAB_BAR + lift },
      ]}
    >
      <View style={styles.message}>
        <Icon of={icon} size={20} color={isError ? colors.dangerText : colors.successText} />
        <Text grow>{message}</Text>
      </View>
      {action && <Button small variant="plain" label={action.label} onPress={act} />}
    </View>
  );
}

export function Toasts({ children }) {
  const [toast, setToast] = useState(null);
  const [lift, setLift] = useState(0);
  return (
    <ToastContext value={setToast}>
      <ToastLiftContext value={setLift}>{children}</ToastLiftContext>
      <DarkTheme>{toast && <Toast toast={toast} setToast={setToast} lift={lift} />}</DarkTheme>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)',
    pointerEvents: 'box-none',
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    pointerEvents: 'none',
  },
});
