import { StyleSheet, View } from 'react-native';
import { useDrawAhead } from '../../hooks/useDrawAhead.js';

/** One of several views in the same place. Unless shown it waits out of sight, ready drawn. */
export function Page({ isShown, style, children }) {
  if (!useDrawAhead(isShown)) return null;
  return (
    <View
      testID="page"
      aria-hidden={!isShown}
      collapsable={false}
      style={[style, isShown ? styles.shown : styles.waiting]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { transform: [{ translateX: 0 }] },
  waiting: { position: 'absolute', top: 0, width: '100%', transform: [{ translateX: -20_000 }] },
});
