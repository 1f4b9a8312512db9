import { AppleButton as SystemButton } from '@invertase/react-native-apple-authentication';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePendingPress } from '../hooks/usePendingPress.js';
import { useColors } from '../theme/index.js';

const HEIGHT = 52;

/** App Review accepts only the system's own button. It speaks the phone's language. */
export function AppleButton({ label, onPress }) {
  const colors = useColors();
  const [press, busy] = usePendingPress(onPress);
  return (
    <View>
      <SystemButton
        accessible
        accessibilityRole="button"
        accessibilityLabel={label}
        buttonType={SystemButton.Type.CONTINUE}
        buttonStyle={SystemButton.Style.WHITE}
        cornerRadius={HEIGHT / 2}
        onPress={press}
        style={styles.button}
      />
      {busy && <ActivityIndicator color={colors.page} style={styles.spinner} />}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { height: HEIGHT },
  spinner: { position: 'absolute', left: 20, height: HEIGHT },
});
